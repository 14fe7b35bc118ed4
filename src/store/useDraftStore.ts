import { create } from 'zustand';

import type { Draft } from '../types/userData';

/** A slider in mid-drag lives here, where only the graph and the sound see it and nothing is stored. */
interface DraftStore {
    draft: Draft | null;
}

export const useDraftStore = create<DraftStore>()(() => ({ draft: null }));

export const setDraft = (draft: Draft | null): void => useDraftStore.setState({ draft });

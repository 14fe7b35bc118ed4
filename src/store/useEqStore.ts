import { nanoid } from 'nanoid/non-secure';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { curveOfPreset, curveWithBand, INITIAL_EQ, withoutPreset, withSavedPreset } from '../rules/eq';
import { tidyName } from '../rules/names';
import { canSavePreset, isPresetLocked } from '../rules/presets';
import { EQ_SHAPE } from '../rules/stored/shapes';
import { clockService } from '../services/ClockService';
import type { EqState, Preset } from '../types/eq';
import { isoOf } from '../utils/time';
import { storedAs } from './persistence/storage';
import { byUser } from './plan/cause';
import { currentAccess } from './useAccessStore';
import { setDraft } from './useDraftStore';

interface EqStore extends EqState {
    slide: (change: Partial<EqState>) => void;
    change: (change: Partial<EqState>) => void;
    slideBand: (band: number, gainDb: number) => void;
    setBand: (band: number, gainDb: number) => void;
    /** These two give false, and change nothing, where Pro is needed. */
    choosePreset: (preset: Preset) => boolean;
    savePreset: (name: string) => boolean;
    deletePreset: (id: string) => void;
}

export const useEqStore = create<EqStore>()(
    persist(
        (set, get) => {
            const edit = byUser<Partial<EqStore>>(set);
            return {
                ...INITIAL_EQ,
                slide: (change) => setDraft({ eq: change }),
                change: (change) => {
                    edit(change);
                    setDraft(null);
                },
                slideBand: (band, gainDb) => get().slide(curveWithBand(get(), currentAccess(), band, gainDb)),
                setBand: (band, gainDb) => get().change(curveWithBand(get(), currentAccess(), band, gainDb)),
                choosePreset: (preset) => {
                    if (isPresetLocked(preset, get().presets, currentAccess())) return false;
                    edit(curveOfPreset(preset));
                    return true;
                },
                savePreset: (name) => {
                    if (!canSavePreset(get().presets, currentAccess())) return false;
                    const saved = { id: nanoid(), name: tidyName(name), created_at: isoOf(clockService.nowMs()) };
                    edit(withSavedPreset(get(), currentAccess(), saved));
                    return true;
                },
                deletePreset: (id) => edit(withoutPreset(get(), currentAccess(), id)),
            };
        },
        storedAs<EqState, EqStore>('eq', EQ_SHAPE),
    ),
);

import { create } from 'zustand';

/** Nothing is written unless this is `ready`. */
export type LoadStatus = 'loading' | 'ready' | 'newer' | 'unreadable';

interface StorageStore {
    status: LoadStatus;
    /** Some stored data was damaged, and a copy of it was kept. */
    hasSetAside: boolean;
    hasUnsaved: boolean;
    acknowledgeSetAside: () => void;
}

export const useStorageStore = create<StorageStore>()((set) => ({
    status: 'loading',
    hasSetAside: false,
    hasUnsaved: false,
    acknowledgeSetAside: () => set({ hasSetAside: false }),
}));

import { create } from 'zustand';

/** Nothing is written unless this is `ready`. */
export type LoadStatus = 'loading' | 'ready' | 'newer' | 'unreadable';

interface StorageStore {
    status: LoadStatus;
    /** Damaged data was replaced by its last good copy. */
    hasRestored: boolean;
    /** Damaged data had no good copy, so only what could be read of it was loaded. */
    hasSetAside: boolean;
    hasUnsaved: boolean;
    acknowledgeDamage: () => void;
}

export const useStorageStore = create<StorageStore>()((set) => ({
    status: 'loading',
    hasRestored: false,
    hasSetAside: false,
    hasUnsaved: false,
    acknowledgeDamage: () => set({ hasRestored: false, hasSetAside: false }),
}));

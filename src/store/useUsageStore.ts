import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { INITIAL_USAGE, withHeard } from '../rules/headphones/slots';
import { USAGE_SHAPE } from '../rules/stored/shapes';
import type { Usage } from '../types/library';
import { storedAs } from './persistence/storage';

interface UsageStore extends Usage {
    noteHeard: (id: string) => void;
}

export const useUsageStore = create<UsageStore>()(
    persist(
        (set, get) => ({
            ...INITIAL_USAGE,
            noteHeard: (id) => {
                if (get().heard_ids[0] !== id) set(withHeard(get(), id));
            },
        }),
        storedAs<Usage, UsageStore>('usage', USAGE_SHAPE),
    ),
);

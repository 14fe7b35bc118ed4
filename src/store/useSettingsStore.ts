import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { INITIAL_SETTINGS } from '../rules/settings';
import { SETTINGS_SHAPE } from '../rules/stored/shapes';
import type { Settings } from '../types/settings';
import { storedAs } from './persistence/storage';
import { byUser } from './plan/cause';
import { useAudioStore } from './useAudioStore';

interface SettingsStore extends Settings {
    change: (change: Partial<Settings>) => void;
    finishOnboarding: () => Promise<void>;
}

export const useSettingsStore = create<SettingsStore>()(
    persist(
        (set) => {
            const edit = byUser<Partial<SettingsStore>>(set);
            return {
                ...INITIAL_SETTINGS,
                change: (change) => edit(change),
                finishOnboarding: () => {
                    edit({ is_onboarded: true });
                    // The sound starts flat, so switching on changes nothing until a headphone is picked.
                    return useAudioStore.getState().setEnabled(true);
                },
            };
        },
        storedAs<Settings, SettingsStore>('settings', SETTINGS_SHAPE),
    ),
);

import { create } from 'zustand';

import type { SceneCause } from '../types/plan';
import type { SoundVariant } from '../types/sound';

/** The plan's choice for the present output and time, which the service makes the same way. */
export interface PlayingStore extends SoundVariant {
    headphoneId: string | null;
    isBypassed: boolean;
    sceneCause: SceneCause;
    triggerCount: number;
}

export const usePlayingStore = create<PlayingStore>()(() => ({
    headphoneId: null,
    isBypassed: true,
    scene: 'everyday',
    sceneCause: 'own',
    loudnessStep: 0,
    triggerCount: 0,
}));

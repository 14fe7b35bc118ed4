import { useShallow } from 'zustand/shallow';

import { usePlayingStore } from '../store/usePlayingStore';
import type { SoundVariant } from '../types/sound';

export const useSoundVariant = (): SoundVariant =>
    usePlayingStore(useShallow(({ scene, loudnessStep }) => ({ scene, loudnessStep })));

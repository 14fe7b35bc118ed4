import { useShallow } from 'zustand/shallow';

import { usePlayingStore } from '../store/usePlayingStore';
import type { Moment } from '../types/sound';

export const useMoment = (): Moment =>
    usePlayingStore(useShallow(({ scene, loudnessStep }) => ({ scene, loudnessStep })));

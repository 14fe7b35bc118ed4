// What the page and the audio thread agree on.
import type { Effect } from '../../../types/sound';
import type { EffectCommand } from '../ports';

export const SAMPLE_RATE = 48_000;
export const CHANNEL_COUNT = 2;
export const PROCESSOR_NAME = 'headphone-effect';

export interface WorkletOptions {
    /** In force from the first sample. */
    effect: Effect | null;
}

export type WorkletMessage = EffectCommand | { kind: 'stop' };

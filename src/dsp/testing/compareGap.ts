import type { Sound } from '../../types/sound';
import { comparisonSound } from '../levels/compare';
import { render } from './render';
import { kWeightedDb } from './signals';

/** How much louder a clip is in Compare than with the sound itself. */
export const compareGapDb = (sound: Sound, clip: Float32Array): number =>
    kWeightedDb(render(comparisonSound(sound).effect, clip)) - kWeightedDb(render(sound.effect, clip));

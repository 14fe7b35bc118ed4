import type { Sound } from '../../types/sound';
import { roundDb } from '../curves/decibels';
import { withFlatEq } from '../effect/flatEq';

/**
 * The untouched tone at this sound's loudness, so that a listener judges tone and not volume. Cutoffs and balance stay,
 * so switching needs no duck. It needs no limiter: a flat gain moves peaks and loudness alike, and no sound is louder
 * than its own peaks allow.
 */
export const comparisonSound = ({ effect, preampDb, levelDb }: Sound): Sound => {
    const [leftDb, rightDb] = effect.inputGainDb.map((db) => roundDb(db - preampDb + levelDb));
    return {
        effect: { ...withFlatEq(effect), inputGainDb: [leftDb, rightDb], limiter: null },
        preampDb: levelDb,
        levelDb,
    };
};

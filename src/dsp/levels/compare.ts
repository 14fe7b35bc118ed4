import type { Sound } from '../../types/sound';
import { roundDb } from '../curves/decibels';
import { withFlatEq } from '../effect/flatEq';

/**
 * The untouched tone at this sound's loudness, so that a listener judges tone and not volume. Cutoffs and balance stay,
 * so switching needs no duck, and so does the limiter, which takes as much from a hot master on both sides. It cannot
 * clip: a flat gain moves peaks and loudness alike, and no sound is louder than the untouched signal.
 */
export const comparisonSound = ({ effect, preampDb, levelDb }: Sound): Sound => {
    const matchedDb = roundDb(levelDb - (effect.limiter?.postGainDb ?? 0));
    const [leftDb, rightDb] = effect.inputGainDb.map((db) => roundDb(db - preampDb + matchedDb));
    return {
        effect: { ...withFlatEq(effect), inputGainDb: [leftDb, rightDb] },
        preampDb: matchedDb,
        levelDb,
    };
};

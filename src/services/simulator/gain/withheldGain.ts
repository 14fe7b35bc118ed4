// WithheldGain.kt does the same, and the shared vectors hold both to it.
import type { Sound } from '../../../types/sound';
import { broadbandGainDb, largestRiseDb, speechGainDb } from './gains';
import { bypassOf, type Goal } from './ramp';

/**
 * The level alone understates a rise: when a boost ends, all that lay outside it gains the whole preamp. So speech
 * counts too, and the preamp given back, as far as some frequency really rises by it.
 */
const riseDb = (from: Goal, to: Goal): number => {
    const givenBackDb = broadbandGainDb(to.effect) - broadbandGainDb(from.effect);
    const heardDb = Math.max(to.levelDb - from.levelDb, speechGainDb(to.effect) - speechGainDb(from.effect));
    // Comparing band by band is slow, and this runs at every tick.
    if (givenBackDb <= heardDb) return heardDb;
    return Math.max(heardDb, Math.min(givenBackDb, largestRiseDb(from.effect, to.effect)));
};

/**
 * The attenuation (0 or less) to keep when the plan's sound changes while something plays. A null sound is bypass.
 *
 * An automatic change is held to what was heard before it. The user's own change adds no hold and keeps the old one,
 * less the attenuation that the new sound brings by itself. The driver resets the hold to 0 when playback pauses, the
 * volume is touched, the route changes or the effect is switched off.
 */
export const withheldAfter = (
    withheldDb: number,
    before: Sound | null,
    after: Sound | null,
    isAutomatic: boolean,
): number => {
    const either = before ?? after;
    if (either === null || (withheldDb === 0 && !isAutomatic)) return withheldDb;
    const from = before ?? bypassOf(either.effect);
    const to = after ?? bypassOf(either.effect);
    return Math.min(0, isAutomatic ? withheldDb - riseDb(from, to) : withheldDb + Math.max(0, riseDb(to, from)));
};

// What an effect's settings do to a quiet signal on its louder side. Gains.kt is the twin.
import type { Effect, EqBand } from '../../../types/sound';

/** The third-octave centres of the telephone band. */
const SPEECH_HZ = [315, 400, 500, 630, 800, 1000, 1250, 1600, 2000, 2500, 3150];

/** The preamp and what the limiter holds back. */
export const broadbandGainDb = ({ inputGainDb, limiter }: Effect): number =>
    Math.max(...inputGainDb) + (limiter?.postGainDb ?? 0);

const stageGainDb = (bands: EqBand[], hz: number): number =>
    (bands.find(([cutoffHz]) => hz <= cutoffHz) ?? bands.at(-1))?.[1] ?? 0;

const gainDbAt = (effect: Effect, hz: number): number =>
    broadbandGainDb(effect) + stageGainDb(effect.preEq, hz) + stageGainDb(effect.postEq, hz);

export const speechGainDb = (effect: Effect): number =>
    10 * Math.log10(SPEECH_HZ.reduce((sum, hz) => sum + 10 ** (gainDbAt(effect, hz) / 10), 0) / SPEECH_HZ.length);

/** The most that any frequency rises. */
export const largestRiseDb = (from: Effect, to: Effect): number => {
    const bands = [...from.preEq, ...from.postEq, ...to.preEq, ...to.postEq];
    return Math.max(...bands.map(([hz]) => gainDbAt(to, hz) - gainDbAt(from, hz)));
};

import type { CompressorBand, Effect, EqBand, LimiterSettings } from '../../../types/sound';
import { shifted } from './levels';
import { changedParts } from './writes';
import type { Write } from './writes';

/** A stage that is switched off neither compresses nor adds gain. */
const quieterLimiter = <Stage extends LimiterSettings>(stage: Stage, other: Stage | undefined): Stage => ({
    ...stage,
    ratio: Math.max(stage.ratio, other?.ratio ?? 1),
    thresholdDb: Math.min(stage.thresholdDb, other?.thresholdDb ?? 0),
    postGainDb: Math.min(stage.postGainDb, other?.postGainDb ?? 0),
});

const quieterCompressor = (bands: CompressorBand[], others: CompressorBand[] | null): CompressorBand[] =>
    bands.map((band, index) => ({
        ...quieterLimiter(band, others?.[index]),
        // The pre-gain feeds only the detector, so more of it compresses sooner.
        preGainDb: Math.max(band.preGainDb, (others?.[index] ?? band).preGainDb),
    }));

const hasSameCutoffs = (from: EqBand[], to: EqBand[]): boolean =>
    from.every(([cutoffHz], index) => cutoffHz === to[index][0]);

const lowerEdge = (bands: EqBand[], index: number): number => (index === 0 ? 0 : bands[index - 1][0]);

/** The most that a half-written stage can exceed the finished one: old or new, a band may start at either edge. */
const overshootDb = (from: EqBand[], to: EqBand[]): number => {
    const excessDb = ([cutoffHz, gainDb]: EqBand, index: number): number => {
        const lowHz = Math.min(lowerEdge(from, index), lowerEdge(to, index));
        const covered = to.filter(([edgeHz], other) => edgeHz > lowHz && lowerEdge(to, other) < cutoffHz);
        return gainDb - Math.min(...covered.map((band) => band[1]));
    };
    return Math.max(0, ...from.map(excessDb), ...to.map(excessDb));
};

const lowerBands = (from: EqBand[], to: EqBand[]): EqBand[] =>
    from.map(([cutoffHz, gainDb], index) => [cutoffHz, Math.min(gainDb, to[index][1])]);

/**
 * The state to pass through between two effects. Every write on the way in lowers the first, and every state on the
 * way out is at most the second, so nothing in between is louder than both.
 */
const valleyBetween = (from: Effect, to: Effect): Effect => {
    const isMoving = !hasSameCutoffs(from.preEq, to.preEq) || !hasSameCutoffs(from.postEq, to.postEq);
    const duckDb = isMoving ? overshootDb(from.preEq, to.preEq) + overshootDb(from.postEq, to.postEq) : 0;
    const [left, right] = shifted(to, [-duckDb, -duckDb]).inputGainDb;
    return {
        frameMs: from.frameMs,
        inputGainDb: [Math.min(from.inputGainDb[0], left), Math.min(from.inputGainDb[1], right)],
        preEq: isMoving ? from.preEq : lowerBands(from.preEq, to.preEq),
        postEq: isMoving ? from.postEq : lowerBands(from.postEq, to.postEq),
        mbc: from.mbc ? quieterCompressor(from.mbc, to.mbc) : to.mbc && quieterCompressor(to.mbc, null),
        limiter: from.limiter
            ? quieterLimiter(from.limiter, to.limiter ?? undefined)
            : to.limiter && quieterLimiter(to.limiter, undefined),
    };
};

export const writesBetween = (from: Effect, to: Effect): Write[] => {
    const valley = valleyBetween(from, to);
    return [...changedParts(from, valley), ...changedParts(valley, to)];
};

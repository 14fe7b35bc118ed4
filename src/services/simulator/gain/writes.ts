import type { CompressorBand, Effect, EqBand, LimiterSettings } from '../../../types/sound';
import { isSameJson } from '../../../utils/isSameJson';

export type EqStage = 'preEq' | 'postEq';

/** One change to a live effect. The audio can be heard between any two. */
export type Write =
    | { kind: 'band'; stage: EqStage; index: number; band: EqBand }
    | { kind: 'mbc'; mbc: CompressorBand[] | null }
    | { kind: 'limiter'; limiter: LimiterSettings | null }
    | { kind: 'inputGain'; inputGainDb: Effect['inputGainDb'] };

export const applyWrites = (effect: Effect, writes: Write[]): Effect => {
    const next = { ...effect, preEq: [...effect.preEq], postEq: [...effect.postEq] };
    for (const write of writes) {
        if (write.kind === 'band') next[write.stage][write.index] = write.band;
        else if (write.kind === 'mbc') next.mbc = write.mbc;
        else if (write.kind === 'limiter') next.limiter = write.limiter;
        else next.inputGainDb = write.inputGainDb;
    }
    return next;
};

/** Rising cutoffs go from the top down and the others from the bottom up, so that they ascend throughout. */
const bandWrites = (from: Effect, to: Effect, stage: EqStage): Write[] => {
    const rising: Write[] = [];
    const others: Write[] = [];
    to[stage].forEach((band, index) => {
        const old = from[stage][index];
        if (band[0] === old[0] && band[1] === old[1]) return;
        (band[0] > old[0] ? rising : others).push({ kind: 'band', stage, index, band });
    });
    return [...rising.reverse(), ...others];
};

/** Only what differs. The input gain comes last, so that a duck lasts until the bands are in place. */
export const changedParts = (from: Effect, to: Effect): Write[] => {
    const writes = [...bandWrites(from, to, 'preEq'), ...bandWrites(from, to, 'postEq')];
    if (!isSameJson(from.mbc, to.mbc)) writes.push({ kind: 'mbc', mbc: to.mbc });
    if (!isSameJson(from.limiter, to.limiter)) writes.push({ kind: 'limiter', limiter: to.limiter });
    if (!isSameJson(from.inputGainDb, to.inputGainDb)) writes.push({ kind: 'inputGain', inputGainDb: to.inputGainDb });
    return writes;
};

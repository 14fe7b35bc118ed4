import type { CompressorBand, Effect, EqBand, LimiterSettings } from '../../../types/sound';

export type EqStage = 'preEq' | 'postEq';

/** One change to a live effect. The audio can be heard between any two. */
export type Write =
    | { kind: 'band'; stage: EqStage; index: number; band: EqBand }
    | { kind: 'mbc'; mbc: CompressorBand[] | null }
    | { kind: 'limiter'; limiter: LimiterSettings | null }
    | { kind: 'inputGain'; inputGainDb: Effect['inputGainDb'] };

export const applyWrite = (effect: Effect, write: Write): Effect => {
    switch (write.kind) {
        case 'band':
            return {
                ...effect,
                [write.stage]: effect[write.stage].map((band, index) => (index === write.index ? write.band : band)),
            };
        case 'mbc':
            return { ...effect, mbc: write.mbc };
        case 'limiter':
            return { ...effect, limiter: write.limiter };
        case 'inputGain':
            return { ...effect, inputGainDb: write.inputGainDb };
    }
};

const isSame = (a: unknown, b: unknown): boolean => {
    if (typeof a !== 'object' || typeof b !== 'object' || a === null || b === null) return a === b;
    return Object.entries(a).every(([key, value]) => isSame(value, b[key as keyof typeof b]));
};

/** Rising cutoffs go from the top down and the others from the bottom up, so that they ascend throughout. */
const bandWrites = (from: Effect, to: Effect, stage: EqStage): Write[] => {
    const changed = to[stage]
        .map((band, index) => ({ kind: 'band' as const, stage, index, band }))
        .filter(({ band, index }) => !isSame(band, from[stage][index]));
    const isRising = ({ band, index }: (typeof changed)[number]): boolean => band[0] > from[stage][index][0];
    return [...changed.filter(isRising).reverse(), ...changed.filter((write) => !isRising(write))];
};

/** Only what differs. The input gain comes last, so that a duck lasts until the bands are in place. */
export const changedParts = (from: Effect, to: Effect): Write[] => {
    const writes = [...bandWrites(from, to, 'preEq'), ...bandWrites(from, to, 'postEq')];
    if (!isSame(from.mbc, to.mbc)) writes.push({ kind: 'mbc', mbc: to.mbc });
    if (!isSame(from.limiter, to.limiter)) writes.push({ kind: 'limiter', limiter: to.limiter });
    if (!isSame(from.inputGainDb, to.inputGainDb)) writes.push({ kind: 'inputGain', inputGainDb: to.inputGainDb });
    return writes;
};

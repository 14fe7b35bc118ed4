import type { Effect, EqBand } from '../../types/sound';

const flatten = (bands: EqBand[]): EqBand[] => bands.map(([cutoffHz]) => [cutoffHz, 0]);

/** The effect with no tone of its own. Its cutoffs stay, so reaching it needs no duck. */
export const withFlatEq = (effect: Effect): Effect => ({
    ...effect,
    preEq: flatten(effect.preEq),
    postEq: flatten(effect.postEq),
    mbc: null,
});

import type { Effect, EngineTarget, SoundTable } from '../../types/sound';
import { binWidthHz, lastBinOf } from '../effect/bins';
import { ENGINES } from '../effect/engines';
import type { Engine } from '../effect/engines';

/**
 * The two EQ stages seen as one run of flat steps over the FFT bins. With two stages, pre-EQ carries the lower half
 * and post-EQ the upper, and each spends one band at 0 dB on the other's half. So no frequency depends on both stages,
 * and a write that lands between the two cannot stack their gains.
 */
export interface Staircase {
    binHz: number;
    /** Rising. The last step ends at Nyquist, because bins above the last cutoff would miss the preamp too. */
    lastBins: number[];
}

export interface Steps {
    staircase: Staircase;
    stepsDb: number[];
}

type Cutoffs = Pick<SoundTable, 'preCutoffsHz' | 'postCutoffsHz'>;

/** Where bin 0 ends, in bins: a cutoff of 0 Hz might be refused. */
const LOWEST_CUTOFF_BINS = 0.25;

export const stepCountOf = ({ preEqBands, postEqBands }: Engine): number =>
    postEqBands === 0 ? preEqBands : preEqBands + postEqBands - 2;

const joinStages = <Band>(pre: Band[], post: Band[]): Band[] =>
    post.length === 0 ? pre : [...pre.slice(0, -1), ...post.slice(1)];

/** One value a step becomes one a band: pre-EQ's, then post-EQ's. */
export const toBandGains = (stepsDb: number[], { preEqBands, postEqBands }: Engine): number[] =>
    postEqBands === 0 ? stepsDb : [...stepsDb.slice(0, preEqBands - 1), 0, 0, ...stepsDb.slice(preEqBands - 1)];

/** Cutoffs sit on bin centres, so they still land close by if the phone runs at another rate than planned. */
export const toCutoffs = ({ binHz, lastBins }: Staircase, { preEqBands, postEqBands }: Engine): Cutoffs => {
    const cutoffsHz = lastBins.map((bin) => Math.round(Math.max(bin, LOWEST_CUTOFF_BINS) * binHz));
    if (postEqBands === 0) return { preCutoffsHz: cutoffsHz, postCutoffsHz: [] };
    return {
        preCutoffsHz: [...cutoffsHz.slice(0, preEqBands - 1), cutoffsHz[cutoffsHz.length - 1]],
        postCutoffsHz: cutoffsHz.slice(preEqBands - 2),
    };
};

const staircaseAt = (cutoffsHz: number[], binHz: number): Staircase => ({
    binHz,
    lastBins: cutoffsHz.map((hz) => lastBinOf(hz, binHz)),
});

/** Null when the table was made for another engine or sample rate. */
export const staircaseOfTable = (table: SoundTable, { engine, sampleRate }: EngineTarget): Staircase | null => {
    const cutoffsHz = joinStages(table.preCutoffsHz, table.postCutoffsHz);
    const isSameTarget =
        table.frameMs === ENGINES[engine].frameMs && cutoffsHz[cutoffsHz.length - 1] === Math.round(sampleRate / 2);
    return isSameTarget ? staircaseAt(cutoffsHz, binWidthHz(table.frameMs, sampleRate)) : null;
};

/** Reads the steps back from settings that were made from a staircase. */
export const stepsOfEffect = (effect: Effect, sampleRate: number): Steps => {
    const bands = joinStages(effect.preEq, effect.postEq);
    const cutoffsHz = bands.map((band) => band[0]);
    return {
        staircase: staircaseAt(cutoffsHz, binWidthHz(effect.frameMs, sampleRate)),
        stepsDb: bands.map((band) => band[1]),
    };
};

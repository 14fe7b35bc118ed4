import { solveBanded } from './bandedSystem';
import { clamp } from './curve';
import { DB_PER_NEPER } from './decibels';
import { MAX_SHARES, deliveredGains, toLinearGains } from './leakage';
import type { Samples } from './samples';

/**
 * How firmly each step is tied to the plain mean of the curve over it. Undoing all the leakage takes steps that swing
 * widely, which adds block artefacts and rings on a phone that leaks less than the model.
 */
const RIDGE = 0.02;

/** The linear model of a pass only holds this far. */
const MAX_MOVE_DB = 6;
const SETTLED_DB = 0.3;
const MAX_PASSES = 8;

interface StepMeans {
    meansDb: Float64Array;
    octaves: Float64Array;
}

const stepMeansOf = (samples: Samples, wantedDb: Float64Array): StepMeans => {
    const { steps, stepCount, octaves: sampleOctaves } = samples;
    const meansDb = new Float64Array(stepCount);
    const octaves = new Float64Array(stepCount);
    for (let row = 0; row < steps.length; row++) {
        meansDb[steps[row]] += sampleOctaves[row] * wantedDb[row];
        octaves[steps[row]] += sampleOctaves[row];
    }
    for (let step = 0; step < stepCount; step++) meansDb[step] /= octaves[step];
    return { meansDb, octaves };
};

/** One Gauss-Newton pass: how far each step should move. A tone feels few steps, so the system is banded. */
const movesDb = (samples: Samples, wantedDb: Float64Array, means: StepMeans, stepsDb: Float64Array): Float64Array => {
    const { stepCount, octaves, leakage } = samples;
    const { firstSteps, counts, shares } = leakage;
    const gains = toLinearGains(stepsDb);
    const delivered = deliveredGains(leakage, gains);
    const normal = new Float64Array(stepCount * MAX_SHARES);
    const right = new Float64Array(stepCount);
    const slopes = new Float64Array(MAX_SHARES);
    for (let row = 0; row < delivered.length; row++) {
        const first = firstSteps[row];
        const gain = delivered[row];
        const weight = octaves[row];
        const errorDb = wantedDb[row] - DB_PER_NEPER * Math.log(gain);
        for (let count = counts[row], own = count - 1; own >= 0; own--) {
            const step = first + own;
            slopes[own] = (shares[row * MAX_SHARES + own] * gains[step]) / gain;
            const weighted = weight * slopes[own];
            right[step] += weighted * errorDb;
            for (let other = own, place = step * MAX_SHARES; other < count; other++) {
                normal[place++] += weighted * slopes[other];
            }
        }
    }
    for (let step = 0; step < stepCount; step++) {
        const tie = RIDGE * means.octaves[step];
        normal[step * MAX_SHARES] += tie;
        right[step] += tie * (means.meansDb[step] - stepsDb[step]);
    }
    return solveBanded(normal, MAX_SHARES, right);
};

/** The steps whose delivered curve, leakage included, has the least squared error in dB on a log frequency axis. */
export const fitSteps = (samples: Samples, wantedDb: Float64Array): Float64Array => {
    const means = stepMeansOf(samples, wantedDb);
    const stepsDb = means.meansDb.slice();
    for (let pass = 0; pass < MAX_PASSES; pass++) {
        const moves = movesDb(samples, wantedDb, means, stepsDb);
        let largestDb = 0;
        for (let step = 0; step < moves.length; step++) largestDb = Math.max(largestDb, Math.abs(moves[step]));
        const scale = clamp(MAX_MOVE_DB / largestDb, 0, 1);
        for (let step = 0; step < moves.length; step++) stepsDb[step] += scale * moves[step];
        if (largestDb < SETTLED_DB) break;
    }
    return stepsDb;
};

import { bassAliases } from './aliasing';
import type { Alias } from './aliasing';
import { solveBanded } from './bandedSystem';
import { DB_PER_NEPER } from '../curves/decibels';
import { hasWideBins } from '../effect/bins';
import { MAX_SHARES, deliveredGains, toLinearGains } from './leakage';
import type { FitPoints } from './fitPoints';

/**
 * How firmly each step is tied to the plain mean of the curve over it, and the swing at which that tie doubles. Undoing
 * all the leakage takes steps that swing widely, which adds block artefacts and rings on a phone that leaks less.
 */
const RIDGE = 0.002;
const WIDE_SWING_DB = 6;

/** A step below hearing has no audible width to scale its tie by, so it counts as this wide. */
const INAUDIBLE_STEP_OCTAVES = 0.02;

/**
 * Whatever rises over the curve's top costs volume, because the preamp must cover it. So beyond a slack, which is a
 * share of the highest boost, it is resisted with this many times a sample's usual weight, and ever more steeply.
 */
const ROOF_WEIGHT = 60;
const ROOF_DOUBLING_DB = 0.15;
const ROOF_SLACK = 0.1;
const MAX_ROOF_SLACK_DB = 0.45;

/** A sample outside hearing has no width, but the roof holds there too. */
const INAUDIBLE_SAMPLE_OCTAVES = 0.004;

/**
 * Errors beyond a share of the worst one, and beyond this size, weigh steeply more. The fit then gives up a little
 * around a narrow peak instead of a lot on it. Wide bins can draw no such peak in the bass, so they try less.
 */
const OUTLIER_SHARE = { narrowBins: 0.7, wideBins: 1 };
const OUTLIER_DB = 0.33;

/**
 * What a bass tone's aliases weigh, in octaves of error of the same size. They count most between the two amplitudes:
 * fainter ones are not worth any accuracy, and stronger ones come with a steep curve however it is fitted.
 */
const ALIAS_OCTAVES = 50;
const FAINT_ALIAS = 0.022;
const STRONG_ALIAS = 0.03;

/** The linear model of a pass only holds this far. */
const MAX_MOVE_DB = 6;
const SETTLED_DB = 0.1;
const MAX_PASSES = 10;

interface Problem {
    points: FitPoints;
    wantedDb: Float64Array;
    /** By step: the plain mean of the curve, and the firmness of the tie to it. */
    meansDb: Float64Array;
    ties: Float64Array;
    /** The curve's highest boost, or 0. */
    topDb: number;
    hasWideBins: boolean;
}

const problemOf = (points: FitPoints, wantedDb: Float64Array): Problem => {
    const { staircase, steps, octaves } = points;
    const stepCount = staircase.lastBins.length;
    const meansDb = new Float64Array(stepCount);
    const ties = new Float64Array(stepCount);
    let topDb = 0;
    for (let step = 0, row = 0; step < stepCount; step++) {
        const firstRow = row;
        let sumDb = 0;
        let width = 0;
        for (; steps[row] === step; row++) {
            sumDb += wantedDb[row];
            width += octaves[row];
            if (wantedDb[row] > topDb) topDb = wantedDb[row];
        }
        meansDb[step] = sumDb / (row - firstRow);
        ties[step] = RIDGE * (width || INAUDIBLE_STEP_OCTAVES);
    }
    return { points, wantedDb, meansDb, ties, topDb, hasWideBins: hasWideBins(staircase.binHz) };
};

/** By sample: the first and second derivative of its cost with respect to its gain in dB, downhill positive. */
interface Forces {
    pulls: Float64Array;
    stiffnesses: Float64Array;
}

const forcesOn = (problem: Problem, delivered: Float64Array, isFirstPass: boolean): Forces => {
    const { points, wantedDb, topDb, hasWideBins } = problem;
    const { octaves } = points;
    const rowCount = delivered.length;
    const errorsDb = new Float64Array(rowCount);
    let worstSquare = 0;
    for (let row = 0; row < rowCount; row++) {
        const errorDb = wantedDb[row] - DB_PER_NEPER * Math.log(delivered[row]);
        if (octaves[row] > 0 && errorDb * errorDb > worstSquare) worstSquare = errorDb * errorDb;
        errorsDb[row] = errorDb;
    }

    // The first pass is plain least squares: far from the answer, the steep terms would only slow it down.
    const outlierShare = hasWideBins ? OUTLIER_SHARE.wideBins : OUTLIER_SHARE.narrowBins;
    const outlierSquare = isFirstPass ? Infinity : Math.max(OUTLIER_DB ** 2, outlierShare ** 2 * worstSquare);
    const roofDb = isFirstPass ? Infinity : topDb + Math.min(MAX_ROOF_SLACK_DB, topDb * ROOF_SLACK);
    const pulls = new Float64Array(rowCount);
    const stiffnesses = new Float64Array(rowCount);
    for (let row = 0; row < rowCount; row++) {
        const errorDb = errorsDb[row];
        const width = octaves[row];
        const relative = (errorDb * errorDb) / outlierSquare;
        const outlying = relative * relative * relative * relative;
        pulls[row] = width * (1 + outlying) * errorDb;
        stiffnesses[row] = width * (1 + 9 * outlying);

        const overDb = wantedDb[row] - errorDb - roofDb;
        if (overDb <= 0) continue;
        const roofWeight = ROOF_WEIGHT * (width || INAUDIBLE_SAMPLE_OCTAVES);
        const steepening = (overDb / ROOF_DOUBLING_DB) ** 2;
        pulls[row] -= roofWeight * (1 + steepening) * overDb;
        stiffnesses[row] += roofWeight * (1 + 3 * steepening);
    }
    return { pulls, stiffnesses };
};

/** Adds the cost of bass distortion to a pass's equations. */
const resistAliases = (aliases: Alias[], normal: Float64Array, right: Float64Array): void => {
    const power = aliases.reduce((sum, { size }) => sum + size * size, 0);
    const weight = (ALIAS_OCTAVES * power) / (power + FAINT_ALIAS ** 2) / (1 + power / STRONG_ALIAS ** 2) ** 2;
    for (const { size, slopes } of aliases) {
        for (let step = 0; step < MAX_SHARES; step++) {
            right[step] -= weight * slopes[step] * size * DB_PER_NEPER;
            for (let other = step; other < MAX_SHARES; other++) {
                normal[step * MAX_SHARES + other - step] += weight * slopes[step] * slopes[other];
            }
        }
    }
};

/** One Gauss-Newton pass: how far the lowest `freeCount` steps should move. A tone feels few steps, so it is banded. */
const movesDb = (problem: Problem, stepsDb: Float64Array, freeCount: number, isFirstPass: boolean): Float64Array => {
    const { points, meansDb, ties } = problem;
    const { leakage } = points;
    const stepCount = stepsDb.length;
    const { firstSteps, counts, shares } = leakage;
    const gains = toLinearGains(stepsDb);
    let rowCount = 0;
    while (firstSteps[rowCount] < freeCount) rowCount++;
    const delivered = deliveredGains(leakage, gains, rowCount);
    const { pulls, stiffnesses } = forcesOn(problem, delivered, isFirstPass);

    const normal = new Float64Array(stepCount * MAX_SHARES);
    const right = new Float64Array(stepCount);
    const slopes = new Float64Array(MAX_SHARES);
    for (let row = 0; row < rowCount; row++) {
        const first = firstSteps[row];
        const gain = delivered[row];
        const pull = pulls[row];
        const stiffness = stiffnesses[row];
        for (let count = counts[row], own = count - 1; own >= 0; own--) {
            const step = first + own;
            const slope = (shares[row * MAX_SHARES + own] * gains[step]) / gain;
            slopes[own] = slope;
            right[step] += pull * slope;
            for (let other = own, place = step * MAX_SHARES; other < count; other++) {
                normal[place++] += stiffness * slope * slopes[other];
            }
        }
    }
    for (let step = 0; step < freeCount; step++) {
        const swingDb = meansDb[step] - stepsDb[step];
        const relative = (swingDb * swingDb) / (WIDE_SWING_DB * WIDE_SWING_DB);
        normal[step * MAX_SHARES] += ties[step] * (1 + 3 * relative);
        right[step] += ties[step] * (1 + relative) * swingDb;
    }
    if (problem.hasWideBins) resistAliases(bassAliases(points.staircase, gains), normal, right);
    return solveBanded(normal, MAX_SHARES, right.subarray(0, freeCount));
};

/** The steps whose delivered curve, leakage included, comes closest in dB on a log frequency axis. */
export const fitSteps = (points: FitPoints, wantedDb: Float64Array): Float64Array => {
    const problem = problemOf(points, wantedDb);
    const stepsDb = problem.meansDb.slice();
    let freeCount = stepsDb.length;
    for (let pass = 0; pass < MAX_PASSES && freeCount > 0; pass++) {
        const moves = movesDb(problem, stepsDb, freeCount, pass === 0);
        let largestDb = 0;
        freeCount = 0;
        for (let step = 0; step < moves.length; step++) {
            const sizeDb = Math.abs(moves[step]);
            if (sizeDb > largestDb) largestDb = sizeDb;
            // The treble settles at once, so later passes stop just above the highest step that still moves.
            if (sizeDb > SETTLED_DB) freeCount = Math.min(stepsDb.length, step + MAX_SHARES);
        }
        const scale = Math.min(1, MAX_MOVE_DB / largestDb);
        for (let step = 0; step < moves.length; step++) stepsDb[step] += scale * moves[step];
    }
    return stepsDb;
};

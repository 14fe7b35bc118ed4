import type { Correction } from '../../types/correction';
import type { EngineTarget } from '../../types/sound';
import { blockSizeOf } from '../effect/bins';
import { correctionDb } from '../curves/correction';
import { HIGHEST_HZ, LOWEST_HZ } from '../curves/curve';
import { ENGINES } from '../effect/engines';
import { stepCountOf } from './staircase';
import type { Staircase } from './staircase';

/**
 * Steps are placed as if an unknown curve of this slope lay on top of the correction. That leaves room for the user's
 * bands and the scenes, so that cutoffs, which the service can only move under a duck, never depend on them.
 */
const SPARE_DB_PER_OCTAVE = 1.5;

/** The squared error left by one flat step over the bins from `from` up to, but without, `to`. */
type StepCost = (from: number, to: number) => number;

/** Running sums make any step's cost, a variance weighted by 1/frequency, a few subtractions. */
const stepCostOf = (correction: Correction, binHz: number, binCount: number): StepCost => {
    const hz = new Float64Array(binCount);
    for (let bin = 0; bin < binCount; bin++) hz[bin] = Math.max(LOWEST_HZ, bin * binHz);
    // Without the target's bass, so that its slider moves no cutoff.
    const curveDb = correctionDb({ ...correction, targetBassDb: 0 }, 1, hz);
    const [weights, corrections, spares, squares] = [0, 0, 0, 0].map(() => new Float64Array(binCount + 1));
    for (let bin = 0; bin < binCount; bin++) {
        const weight = 1 / hz[bin];
        const db = curveDb[bin];
        const spareDb = SPARE_DB_PER_OCTAVE * Math.log2(hz[bin]);
        weights[bin + 1] = weights[bin] + weight;
        corrections[bin + 1] = corrections[bin] + weight * db;
        spares[bin + 1] = spares[bin] + weight * spareDb;
        squares[bin + 1] = squares[bin] + weight * (db * db + spareDb * spareDb);
    }
    return (from, to) => {
        const sum = corrections[to] - corrections[from];
        const spare = spares[to] - spares[from];
        return squares[to] - squares[from] - (sum * sum + spare * spare) / (weights[to] - weights[from]);
    };
};

/** Starts with a step for each bin and keeps removing the edge that is missed least. */
export const mergeBins = (cost: StepCost, binCount: number, stepCount: number): number[] => {
    const edges = Array.from({ length: binCount + 1 }, (_, bin) => bin);
    const lossWithout = (edge: number): number => {
        if (edge === 0 || edge === edges.length - 1) return Infinity;
        const from = edges[edge - 1];
        const to = edges[edge + 1];
        return cost(from, to) - cost(from, edges[edge]) - cost(edges[edge], to);
    };
    const losses = edges.map(lossWithout);
    while (edges.length > stepCount + 1) {
        const edge = losses.indexOf(Math.min.apply(null, losses));
        edges.splice(edge, 1);
        losses.splice(edge, 1);
        losses[edge - 1] = lossWithout(edge - 1);
        losses[edge] = lossWithout(edge);
    }
    return edges;
};

/** Spends the engine's bands where the correction moves most. */
export const placeSteps = (correction: Correction, { engine, sampleRate }: EngineTarget): Staircase => {
    const blockSize = blockSizeOf(ENGINES[engine].frameMs, sampleRate);
    const binHz = sampleRate / blockSize;
    const nyquistBin = blockSize / 2;
    const binCount = Math.min(nyquistBin, Math.floor(HIGHEST_HZ / binHz) + 1);
    const cost = stepCostOf(correction, binHz, binCount);
    const edges = mergeBins(cost, binCount, stepCountOf(ENGINES[engine]));
    return { binHz, lastBins: [...edges.slice(1, -1).map((edge) => edge - 1), nyquistBin] };
};

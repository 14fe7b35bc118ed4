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
const SPARE_DB_PER_OCTAVE = 1;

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
        const variance = squares[to] - squares[from] - (sum * sum + spare * spare) / (weights[to] - weights[from]);
        // Leakage smooths about a bin of every step into its neighbours.
        return variance - variance / (to - from);
    };
};

/**
 * A first guess at the edges. On a slope, a step's cost grows with the cube of its width, so the total is least when
 * all steps hold equal shares of the cube root of the cost from bin to bin.
 */
const evenEdges = (cost: StepCost, binCount: number, stepCount: number): number[] => {
    const needs = new Float64Array(binCount + 1);
    for (let bin = 0; bin < binCount; bin++) {
        needs[bin + 1] = needs[bin] + Math.cbrt(cost(Math.max(0, bin - 1), Math.min(binCount, bin + 2)));
    }
    const edges = [0];
    for (let left = stepCount, edge = 0; left > 1; left--) {
        const goal = needs[edge] + (needs[binCount] - needs[edge]) / left;
        do edge++;
        while (edge <= binCount - left && needs[edge] + needs[edge + 1] < 2 * goal);
        edges.push(edge);
    }
    return [...edges, binCount];
};

/** The edges of least total cost, each between its neighbours' guesses, by dynamic programming. */
const cheapestEdges = (cost: StepCost, guesses: number[]): number[] => {
    const last = guesses.length - 1;
    // For one edge, by place from `lowest` up: the least cost of all steps below it, and the edge before that gives it.
    const choices = [{ lowest: 0, totals: [0], froms: [0] }];
    for (let edge = 1; edge <= last; edge++) {
        const { lowest: lowestFrom, totals: before } = choices[edge - 1];
        const lowest = edge === last ? guesses[last] : guesses[edge - 1] + 1;
        const highest = guesses[Math.min(last, edge + 1)];
        const totals: number[] = [];
        const froms: number[] = [];
        for (let to = lowest; to <= highest; to++) {
            let least = Infinity;
            let best = 0;
            for (let from = lowestFrom, end = Math.min(to, lowestFrom + before.length); from < end; from++) {
                const total = before[from - lowestFrom] + cost(from, to);
                if (total < least) {
                    least = total;
                    best = from;
                }
            }
            totals.push(least);
            froms.push(best);
        }
        choices.push({ lowest, totals, froms });
    }
    const edges = [...guesses];
    for (let edge = last; edge > 0; edge--) edges[edge - 1] = choices[edge].froms[edges[edge] - choices[edge].lowest];
    return edges;
};

/** Spends the engine's bands where the correction moves most. */
export const placeSteps = (correction: Correction, { engine, sampleRate }: EngineTarget): Staircase => {
    const blockSize = blockSizeOf(ENGINES[engine].frameMs, sampleRate);
    const binHz = sampleRate / blockSize;
    const nyquistBin = blockSize / 2;
    const binCount = Math.min(nyquistBin, Math.floor(HIGHEST_HZ / binHz) + 1);
    const cost = stepCostOf(correction, binHz, binCount);
    const edges = cheapestEdges(cost, evenEdges(cost, binCount, stepCountOf(ENGINES[engine])));
    return { binHz, lastBins: [...edges.slice(1, -1).map((edge) => edge - 1), nyquistBin] };
};

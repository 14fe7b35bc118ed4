import { clamp } from '../../utils/numbers';
import { HIGHEST_HZ, LOWEST_HZ } from '../curves/curve';
import { leakageAt } from './leakage';
import type { Leakage } from './leakage';
import type { Staircase } from './staircase';

/** An odd count puts one on the step's centre, where a narrow step peaks. */
const POINTS_PER_STEP = 3;
const POINTS_PER_OCTAVE = 12;

/** Rumble is inaudible but can still clip, so the preamp watches from here. */
export const RUMBLE_HZ = 10;

/** The frequencies at which a staircase is fitted and measured: a few on each step, however narrow. */
export interface FitPoints {
    staircase: Staircase;
    /** Held within 20 Hz to 20 kHz, so that a curve read here is flat outside. */
    hz: Float64Array;
    /** How much of the audible range each sample stands for. Zero outside it. */
    octaves: Float64Array;
    /** The step that each lies on. Every step has at least one. */
    steps: number[];
    leakage: Leakage;
}

export const fitPointsOf = (staircase: Staircase): FitPoints => {
    const { binHz, lastBins } = staircase;
    const frequenciesHz: number[] = [];
    const octaves: number[] = [];
    const steps: number[] = [];
    const add = (step: number, hz: number, width: number): void => {
        frequenciesHz.push(hz);
        octaves.push(width);
        steps.push(step);
    };
    lastBins.forEach((lastBin, step) => {
        const startHz = step === 0 ? 0 : (lastBins[step - 1] + 0.5) * binHz;
        const endHz = (lastBin + 0.5) * binHz;
        if (startHz < LOWEST_HZ) {
            for (const hz of [RUMBLE_HZ, (RUMBLE_HZ + LOWEST_HZ) / 2, LOWEST_HZ]) add(step, hz, 0);
        }
        const fromHz = Math.max(startHz, LOWEST_HZ);
        const width = Math.log2(Math.min(endHz, HIGHEST_HZ) / fromHz);
        const count = width > 0 ? Math.max(POINTS_PER_STEP, Math.ceil(width * POINTS_PER_OCTAVE)) : 0;
        const ratio = 2 ** (width / count);
        for (let index = 0, hz = fromHz * Math.sqrt(ratio); index < count; index++, hz *= ratio) {
            add(step, hz, width / count);
        }
        if (endHz > HIGHEST_HZ) add(step, endHz, 0);
    });
    return {
        staircase,
        hz: new Float64Array(frequenciesHz.map((hz) => clamp(hz, LOWEST_HZ, HIGHEST_HZ))),
        octaves: new Float64Array(octaves),
        steps,
        leakage: leakageAt(staircase, frequenciesHz),
    };
};

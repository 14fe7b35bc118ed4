import { HIGHEST_HZ, LOWEST_HZ, clamp } from './curve';
import { leakageAt } from './leakage';
import type { Leakage } from './leakage';
import type { Staircase } from './staircase';

/** An odd count puts one on the step's centre, where a narrow step peaks. */
const SAMPLES_PER_STEP = 3;
const SAMPLES_PER_OCTAVE = 12;

/** Below hearing the curve is held flat, so that rumble gets no boost that the preamp does not know of. */
const RUMBLE_HZ = 5;
const RUMBLE_WEIGHT = 0.02;

/** The frequencies at which a staircase is fitted and measured: a few on each step, however narrow. */
export interface Samples {
    stepCount: number;
    /** Held within 20 Hz to 20 kHz, so that a curve read here is flat outside. */
    hz: Float64Array;
    /** How much of the audible range each sample stands for. */
    octaves: Float64Array;
    /** The step that each lies on. */
    steps: number[];
    leakage: Leakage;
}

export const samplesOf = (staircase: Staircase): Samples => {
    const { binHz, lastBins } = staircase;
    const frequenciesHz: number[] = [];
    const octaves: number[] = [];
    const steps: number[] = [];
    const cover = (step: number, fromHz: number, toHz: number, weight: number): void => {
        if (toHz <= fromHz) return;
        const width = Math.log2(toHz / fromHz);
        const count = Math.max(SAMPLES_PER_STEP, Math.ceil(width * SAMPLES_PER_OCTAVE * weight));
        const ratio = 2 ** (width / count);
        for (let index = 0, hz = fromHz * Math.sqrt(ratio); index < count; index++, hz *= ratio) {
            frequenciesHz.push(hz);
            octaves.push((weight * width) / count);
            steps.push(step);
        }
    };
    lastBins.forEach((lastBin, step) => {
        const fromHz = step === 0 ? RUMBLE_HZ : (lastBins[step - 1] + 0.5) * binHz;
        const toHz = (lastBin + 0.5) * binHz;
        cover(step, fromHz, Math.min(toHz, LOWEST_HZ), RUMBLE_WEIGHT);
        cover(step, Math.max(fromHz, LOWEST_HZ), Math.min(toHz, HIGHEST_HZ), 1);
        cover(step, Math.max(fromHz, HIGHEST_HZ), toHz, RUMBLE_WEIGHT);
    });
    return {
        stepCount: lastBins.length,
        hz: new Float64Array(frequenciesHz.map((hz) => clamp(hz, LOWEST_HZ, HIGHEST_HZ))),
        octaves: new Float64Array(octaves),
        steps,
        leakage: leakageAt(staircase, frequenciesHz),
    };
};

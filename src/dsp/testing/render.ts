import type { Effect } from '../../types/sound';
import { gainToDb, powerToDb } from '../curves/decibels';
import { EffectProcessor } from '../effect/EffectProcessor';
import { BEAT_SAMPLES, PILOT_HZ, bassLine } from './harshSignals';
import { TEST_RATE, sine } from './signals';

/** Runs whole channels through the effect. The output lines up with the input and is not clamped. */
export const renderChannels = (effect: Effect, inputs: Float32Array[], sampleRate = TEST_RATE): Float32Array[] => {
    const processor = new EffectProcessor(effect, sampleRate, inputs.length);
    const padded = inputs.map((input) => {
        const samples = new Float32Array(input.length + processor.delaySamples);
        samples.set(input);
        return samples;
    });
    processor.process(padded, padded);
    return padded.map((samples) => samples.subarray(processor.delaySamples));
};

/** The left channel alone. */
export const render = (effect: Effect, input: Float32Array, sampleRate = TEST_RATE): Float32Array =>
    renderChannels(effect, [input], sampleRate)[0];

const productOf = (a: Float32Array, b: Float32Array): number => a.reduce((sum, value, at) => sum + value * b[at], 0);

/** A settled tone's gain at its own frequency, and the share of the output's power that lies elsewhere. */
const renderTone = (effect: Effect, hz: number, levelDb: number): { gain: number; strayShare: number } => {
    const whole = sine(hz, levelDb, TEST_RATE * 0.75);
    const [input, output] = [whole, render(effect, whole)].map((all) =>
        all.subarray(TEST_RATE * 0.4, TEST_RATE * 0.65),
    );
    const shared = productOf(input, output);
    const gain = shared / productOf(input, input);
    return { gain, strayShare: Math.abs(1 - (gain * shared) / productOf(output, output)) };
};

export const toneGainDb = (effect: Effect, hz: number, levelDb = -60): number =>
    gainToDb(renderTone(effect, hz, levelDb).gain);

/** What the blocks add to the worst of three bass tones, in dB against the output. */
export const bassDistortionDb = (effect: Effect): number =>
    powerToDb(Math.max(...[40, 64, 100].map((hz) => renderTone(effect, hz, -60).strayShare)));

/** Whole cycles of the pilot, and short enough to follow a limiter. */
const PILOT_WINDOW = TEST_RATE / 40;
const TAPERED_PILOT = sine(PILOT_HZ, 0, PILOT_WINDOW).map(
    (sample, at) => sample * Math.sin((Math.PI * at) / PILOT_WINDOW) ** 2,
);

/** How far the rest of a mix swings over the worst of three bass lines, after the first beat and before the last. */
export const pumpingDb = (effect: Effect): number => {
    const swingsDb = [41, 55, 82].map((hz) => {
        const output = render(effect, bassLine(hz)).subarray(BEAT_SAMPLES, -BEAT_SAMPLES);
        const levelsDb = Array.from({ length: output.length / PILOT_WINDOW }, (_, at) =>
            gainToDb(productOf(TAPERED_PILOT, output.subarray(at * PILOT_WINDOW))),
        );
        return Math.max(...levelsDb) - Math.min(...levelsDb);
    });
    return Math.max(...swingsDb);
};

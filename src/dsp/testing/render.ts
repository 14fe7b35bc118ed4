import type { Effect } from '../../types/sound';
import { gainToDb } from '../curves/decibels';
import { EffectProcessor } from '../effect/EffectProcessor';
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

/** The gain that a settled tone gets at its own frequency, so without the artefacts that blocks add. */
export const toneGainDb = (effect: Effect, hz: number, levelDb = -60): number => {
    const input = sine(hz, levelDb, TEST_RATE * 0.75);
    const output = render(effect, input);
    let shared = 0;
    let own = 0;
    for (let index = TEST_RATE * 0.4; index < TEST_RATE * 0.65; index++) {
        shared += output[index] * input[index];
        own += input[index] * input[index];
    }
    return gainToDb(shared / own);
};

import FFT from 'fft.js';

import { HIGHEST_HZ, LOWEST_HZ } from '../curves/curve';
import { dbToGain, gainToDb } from '../curves/decibels';

export const TEST_RATE = 48000;

/** Repeatable numbers from 0 to 1, from a linear congruential generator. */
export const seededRandom = (seed: number): (() => number) => {
    let state = Math.imul(seed + 1, 2654435761);
    return () => {
        state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
        return state / 2 ** 32;
    };
};

export const peakDb = (samples: Float32Array): number =>
    gainToDb(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0));

export const rmsDb = (samples: Float32Array): number =>
    gainToDb(Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length));

export const amplify = (samples: Float32Array, db: number): Float32Array => {
    const gain = dbToGain(db);
    return samples.map((sample) => sample * gain);
};

/** Eases both ends over 50 ms, because a sudden start is a click with a spectrum of its own. */
export const fadeEnds = (samples: Float32Array): Float32Array =>
    samples.map((sample, index) => {
        const along = Math.min(index, samples.length - 1 - index) / (TEST_RATE / 20);
        return along < 1 ? (sample * (1 - Math.cos(Math.PI * along))) / 2 : sample;
    });

/** `levelDb` is the peak. */
export const sine = (hz: number, levelDb = 0, length = TEST_RATE / 2): Float32Array =>
    amplify(
        new Float32Array(length).map((_, index) => Math.sin((2 * Math.PI * hz * index) / TEST_RATE)),
        levelDb,
    );

/** Noise from 20 Hz to 20 kHz with the given power per octave. `levelDb` is its RMS. */
export const shapedNoise = (
    seed: number,
    powerAt: (hz: number) => number,
    levelDb: number,
    length: number,
): Float32Array => {
    const random = seededRandom(seed);
    const size = 2 ** Math.ceil(Math.log2(length));
    const spectrum = new Float64Array(2 * size);
    for (let bin = 1; bin < size / 2; bin++) {
        const hz = (bin * TEST_RATE) / size;
        const amplitude = hz < LOWEST_HZ || hz > HIGHEST_HZ ? 0 : Math.sqrt(powerAt(hz) / hz);
        const phase = 2 * Math.PI * random();
        spectrum[2 * bin] = amplitude * Math.cos(phase);
        spectrum[2 * bin + 1] = amplitude * Math.sin(phase);
    }
    const complex = new Float64Array(2 * size);
    new FFT(size).inverseTransform(complex, spectrum);
    const noise = new Float32Array(length).map((_, index) => complex[2 * index] * size);
    return amplify(noise, levelDb - rmsDb(noise));
};

export const pinkNoise = (seed: number, levelDb = -20, length = 2 ** 16): Float32Array =>
    shapedNoise(seed, () => 1, levelDb, length);

export const biquadFiltered = (samples: Float32Array, [b0, b1, b2, a1, a2]: number[]): Float32Array => {
    let first = 0;
    let second = 0;
    return samples.map((input) => {
        const output = b0 * input + first;
        first = b1 * input - a1 * output + second;
        second = b2 * input - a2 * output;
        return output;
    });
};

/** The two filters of ITU-R BS.1770 at 48 kHz. */
const K_FILTERS = [
    [1.53512485958697, -2.69169618940638, 1.19839281085285, -1.69065929318241, 0.73248077421585],
    [1, -2, 1, -1.99004745483398, 0.99007225036621],
];

export const kWeightedDb = (samples: Float32Array): number => rmsDb(K_FILTERS.reduce(biquadFiltered, samples));

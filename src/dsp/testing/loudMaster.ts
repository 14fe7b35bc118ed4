import { dbToGain } from '../curves/decibels';
import { TEST_RATE, amplify, fadeEnds, peakDb, rmsDb, shapedNoise } from './signals';

/** A fast mastering limiter looks about this far ahead and lets go as quickly. */
const LOOK_AHEAD_SAMPLES = TEST_RATE / 1000;
const MAX_DRIVE_DB = 24;

/** The highest magnitude within `radius` samples of each one. */
const nearbyPeaks = (samples: Float32Array, radius: number): Float32Array =>
    samples.map((_, centre) => {
        let peak = 0;
        const end = Math.min(samples.length - 1, centre + radius);
        for (let index = Math.max(0, centre - radius); index <= end; index++) {
            peak = Math.max(peak, Math.abs(samples[index]));
        }
        return peak;
    });

/** Applies the drive, less whatever keeps nearby peaks at full scale, averaged so that the gain does not jump. */
const limit = (samples: Float32Array, peaks: Float32Array, driveDb: number): Float32Array => {
    const drive = dbToGain(driveDb);
    const allowed = (index: number): number =>
        Math.min(drive, 1 / peaks[Math.min(samples.length - 1, Math.max(0, index))]);
    let sum = 0;
    for (let index = -LOOK_AHEAD_SAMPLES - 1; index < LOOK_AHEAD_SAMPLES; index++) sum += allowed(index);
    return samples.map((sample, index) => {
        sum += allowed(index + LOOK_AHEAD_SAMPLES) - allowed(index - LOOK_AHEAD_SAMPLES - 1);
        return (sample * sum) / (2 * LOOK_AHEAD_SAMPLES + 1);
    });
};

/** Drives a clip into a peak limiter until it is as loud as `levelDb` RMS, with its peaks at full scale. */
export const masterLoud = (clip: Float32Array, levelDb: number): Float32Array => {
    const normalised = amplify(clip, -peakDb(clip));
    const peaks = nearbyPeaks(normalised, 2 * LOOK_AHEAD_SAMPLES);
    let master = normalised;
    for (let driveDb = 0.5; driveDb <= MAX_DRIVE_DB && rmsDb(master) < levelDb; driveDb += 0.5) {
        master = limit(normalised, peaks, driveDb);
    }
    return fadeEnds(master);
};

/** Noise mastered like loud commercial releases: a bass-heavy, a balanced and a bright one. */
export const loudProgramme = (seed: number, length = 2 ** 16): Float32Array[] =>
    [
        { bassHz: 38, fallDbPerOctave: 2.5, levelDb: -8 },
        { bassHz: 50, fallDbPerOctave: 1.3, levelDb: -9 },
        { bassHz: 70, fallDbPerOctave: 0, levelDb: -10 },
    ].map(({ bassHz, fallDbPerOctave, levelDb }, index) => {
        const powerAt = (hz: number): number =>
            hz ** (-fallDbPerOctave / 3) / (1 + (bassHz / hz) ** 4) / (1 + (hz / 13000) ** 4);
        return masterLoud(shapedNoise(3 * seed + index, powerAt, -20, length), levelDb);
    });

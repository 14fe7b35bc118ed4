// What is hardest on a limiter that reads RMS: peaks that it cannot see, and bass that it sees too well.
import { clamp } from '../../utils/numbers';
import { TEST_RATE, amplify, biquadFiltered, fadeEnds, peakDb, rmsDb, seededRandom } from './signals';

/** A prime, so that snaps fall at every place in a block. */
const SNAP_SAMPLES = 3001;
const SNAP_DECAY_SAMPLES = 0.002 * TEST_RATE;
const SNAP_Q = 2;
const SNAP_COUNT = 20;
const LONGEST_HOP = 1024;

/** Full-scale bursts of noise that ring at `hz` for a few milliseconds, like finger snaps or a wood block. */
const snaps = (seed: number, hz: number): Float32Array => {
    const random = seededRandom(seed);
    const angle = (2 * Math.PI * hz) / TEST_RATE;
    const radius = Math.exp(-angle / (2 * SNAP_Q));
    const resonator = [1, 0, 0, -2 * radius * Math.cos(angle), radius * radius];
    const train = new Float32Array(SNAP_COUNT * SNAP_SAMPLES);
    for (let snap = 0; snap < SNAP_COUNT; snap++) {
        const burst = new Float32Array(SNAP_SAMPLES).map(
            (_, at) => (random() - 0.5) / Math.exp(at / SNAP_DECAY_SAMPLES),
        );
        const ringing = biquadFiltered(burst, resonator);
        train.set(amplify(ringing, -peakDb(ringing)), snap * SNAP_SAMPLES);
    }
    return train;
};

const hardClipped = (samples: Float32Array, driveDb: number): Float32Array =>
    amplify(samples, driveDb).map((sample) => clamp(sample, -1, 1));

/** Snaps that were squared off before they reach the effect, one a clip, so that the limiter meets each unwarned. */
export const clippedSnaps = (seed: number): Float32Array[] =>
    [
        { hz: 1400, driveDb: 18 },
        { hz: 2800, driveDb: 12 },
        { hz: 5600, driveDb: 6 },
    ].flatMap(({ hz, driveDb }) => {
        const train = hardClipped(snaps(seed + hz, hz), driveDb);
        return Array.from({ length: SNAP_COUNT }, (_, snap) => {
            const clip = new Float32Array(SNAP_SAMPLES);
            const start = (snap * SNAP_SAMPLES) % LONGEST_HOP;
            clip.set(train.subarray(snap * SNAP_SAMPLES, (snap + 1) * SNAP_SAMPLES - start), start);
            return clip;
        });
    });

const CLIPPED_LEVEL_DB = -6;
const MAX_CLIPPING_DB = 30;

/** The master, hard-clipped until it reaches −6 dB RMS. */
const clippedMaster = (master: Float32Array): Float32Array => {
    let clipped = master;
    for (let driveDb = 0.25; driveDb <= MAX_CLIPPING_DB && rmsDb(clipped) < CLIPPED_LEVEL_DB; driveDb += 0.25) {
        clipped = hardClipped(master, driveDb);
    }
    return clipped;
};

export const harshProgramme = (seed: number, masters: Float32Array[]): Float32Array[] => [
    ...[1000, 2000, 4000, 7000].map((hz) => snaps(seed + hz, hz)),
    ...masters.map(clippedMaster),
];

export const BEAT_SAMPLES = TEST_RATE / 2;
export const PILOT_HZ = 3000;
const PILOT_GAIN = 0.04;
const BEATS = 6;
const NOTE_DECAY_SECONDS = 0.5;

/** A plucked bass note on every beat, all but at full scale, under a quiet steady tone that shows any pumping. */
export const bassLine = (hz: number): Float32Array =>
    fadeEnds(
        new Float32Array(BEATS * BEAT_SAMPLES).map((_, index) => {
            const along = index % BEAT_SAMPLES;
            const seconds = along / TEST_RATE;
            const edges = Math.min(1, along / 240, (BEAT_SAMPLES - along) / 720);
            const note = edges * Math.exp(-seconds / NOTE_DECAY_SECONDS) * Math.sin(2 * Math.PI * hz * seconds);
            return (1 - PILOT_GAIN) * note + PILOT_GAIN * Math.sin((2 * Math.PI * PILOT_HZ * index) / TEST_RATE);
        }),
    );

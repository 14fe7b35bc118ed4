// Each instrument renders one note as mono samples.
import { SAMPLE_RATE } from './protocol';

const TURN = 2 * Math.PI;
const RELEASE_SECONDS = 0.03;

/** A multiple of the pitch, its level, and the seconds in which it falls to 1/e. */
type Overtone = [multiple: number, level: number, decaySeconds: number];

const hzOf = (midiNote: number): number => 440 * 2 ** ((midiNote - 69) / 12);

/** Fades both ends, so that no note starts or stops with a click. */
const shaped = (seconds: number, attackSeconds: number, sampleAt: (time: number) => number): Float32Array => {
    const samples = new Float32Array(Math.round(seconds * SAMPLE_RATE));
    const releaseSeconds = Math.max(attackSeconds, RELEASE_SECONDS);
    for (let index = 0; index < samples.length; index++) {
        const time = index / SAMPLE_RATE;
        samples[index] = sampleAt(time) * Math.min(1, time / attackSeconds, (seconds - time) / releaseSeconds);
    }
    return samples;
};

/** A two-pole resonator rings as a decaying sine, at a fraction of the cost of `Math.sin`. */
const ringing = (hz: number, [multiple, level, decaySeconds]: Overtone): (() => number) => {
    const step = (TURN * hz * multiple) / SAMPLE_RATE;
    const decay = Math.exp(-1 / (decaySeconds * SAMPLE_RATE));
    const feedback = 2 * decay * Math.cos(step);
    let now = 0;
    let before = (-level * Math.sin(step)) / decay;
    return () => {
        const next = feedback * now - decay * decay * before;
        before = now;
        return (now = next);
    };
};

const pitched =
    (attackSeconds: number, overtones: Overtone[]) =>
    (midiNote: number, seconds: number): Float32Array => {
        const rings = overtones.map((overtone) => ringing(hzOf(midiNote), overtone));
        return shaped(seconds, attackSeconds, () => rings.reduce((sum, ring) => sum + ring(), 0));
    };

/** Seeded, so that the loop is the same every time. A brightness of 1 favours the treble, and −1 the bass. */
const tiltedNoise = (brightness: number): (() => number) => {
    let state = 1;
    let last = 0;
    return () => {
        state = (Math.imul(state, 1664525) + 1013904223) | 0;
        const white = state / 2 ** 31;
        const tilted = white - brightness * last;
        last = white;
        return tilted;
    };
};

export const bass = pitched(0.008, [
    [1, 1, 1.2],
    [2, 0.45, 0.6],
    [3, 0.22, 0.3],
    [4, 0.1, 0.2],
]);

export const keys = pitched(0.004, [
    [1, 1, 1.1],
    [2, 0.4, 0.7],
    [3, 0.3, 0.6],
    [4, 0.28, 0.5],
    [6, 0.22, 0.45],
    [8, 0.18, 0.35],
    [12, 0.12, 0.25],
]);

export const bell = pitched(0.002, [
    [1, 1, 0.3],
    [2, 0.6, 0.25],
    [3, 0.55, 0.22],
    [4, 0.4, 0.18],
    [6, 0.35, 0.14],
    [8, 0.25, 0.1],
]);

/** Falls from 130 to 45 Hz. */
export const kick = (): Float32Array =>
    shaped(0.35, 0.001, (time) => {
        const turns = 45 * time + 85 * 0.025 * (1 - Math.exp(-time / 0.025));
        return Math.sin(TURN * turns) * Math.exp(-time / 0.12);
    });

export const snare = (): Float32Array => {
    const noise = tiltedNoise(-1);
    return shaped(0.3, 0.001, (time) => (0.5 * noise() + 0.5 * Math.sin(TURN * 185 * time)) * Math.exp(-time / 0.06));
};

export const hiHat = (): Float32Array => {
    const noise = tiltedNoise(0.5);
    return shaped(0.15, 0.001, (time) => noise() * Math.exp(-time / 0.03));
};

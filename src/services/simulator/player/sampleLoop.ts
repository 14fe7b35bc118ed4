import { dbToGain } from '../../../dsp/curves/decibels';
import { bass, bell, hiHat, keys, kick, snare } from './instruments';
import { SAMPLE_RATE } from './protocol';

const BEAT_SECONDS = 60 / 100;
const BAR_BEATS = 4;
const MASTER_RMS_DB = -10;
const MASTER_CEILING_DB = -0.3;
const MASTERING_PASSES = 4;

/** Fmaj9, G6, Em7 and Am9 as MIDI notes, one a bar. */
const CHORDS = [
    { root: 29, notes: [57, 60, 64, 67] },
    { root: 31, notes: [59, 62, 64, 67] },
    { root: 28, notes: [55, 59, 62, 67] },
    { root: 33, notes: [55, 60, 64, 71] },
];
/** Which note of the chord the bell takes on each half beat. */
const BELL_PATTERN = [0, 2, 1, 3, 2, 0, 3, 1];
const OCTAVE = 12;
const FIFTH = 7;

/** `pan` runs from −1 (left) to 1. */
type Part = [samples: Float32Array, beat: number, level: number, pan: number];

const barOf = ({ root, notes }: (typeof CHORDS)[number]): Part[] => [
    ...[0, 1.5, 2].map((beat): Part => [kick(), beat, 0.65, 0]),
    ...[1, 3].map((beat): Part => [snare(), beat, 0.5, 0.1]),
    [bass(root + OCTAVE, 1.4 * BEAT_SECONDS), 0, 0.36, 0],
    [bass(root, 1.4 * BEAT_SECONDS), 1.5, 0.22, 0],
    [bass(root + OCTAVE + FIFTH, 0.9 * BEAT_SECONDS), 3, 0.3, 0],
    ...notes.flatMap((note, voice): Part[] => {
        const samples = keys(note, 2.4 * BEAT_SECONDS);
        const pan = (voice / (notes.length - 1) - 0.5) * 0.8;
        return [0, 2.5].map((beat) => [samples, beat + voice * 0.02, beat === 0 ? 0.17 : 0.13, pan]);
    }),
    ...BELL_PATTERN.flatMap((voice, half): Part[] => [
        [bell(notes[voice] + OCTAVE, 1.5 * BEAT_SECONDS), half / 2, 0.17, half % 2 ? 0.5 : -0.5],
        [hiHat(), half / 2, half % 2 ? 0.18 : 0.11, -0.3],
    ]),
];

const rmsOf = (channels: Float32Array[], shape: (sample: number) => number): number => {
    let energy = 0;
    for (const samples of channels)
        for (let index = 0; index < samples.length; index++) energy += shape(samples[index]) ** 2;
    return Math.sqrt(energy / (channels.length * channels[0].length));
};

/** Rounds the peaks off, and drives the mix into that until it is as loud as a commercial master. */
const master = (channels: Float32Array[]): Float32Array[] => {
    const ceiling = dbToGain(MASTER_CEILING_DB);
    let drive = 1;
    // Nearly straight up to half of full scale, so that only the drum hits are bent.
    const shape = (sample: number): number => {
        const driven = sample * drive;
        return (ceiling * driven) / Math.sqrt(Math.sqrt(1 + driven * driven * driven * driven));
    };
    for (let pass = 0; pass < MASTERING_PASSES; pass++) drive *= dbToGain(MASTER_RMS_DB) / rmsOf(channels, shape);
    return channels.map((samples) => samples.map(shape));
};

/** Four bars of drums, bass, keys and bells, as left and right samples that loop without a seam. */
export const renderSampleLoop = (): Float32Array[] => {
    const beatFrames = BEAT_SECONDS * SAMPLE_RATE;
    const length = Math.round(CHORDS.length * BAR_BEATS * beatFrames);
    const [left, right] = [new Float32Array(length), new Float32Array(length)];
    CHORDS.forEach((chord, bar) => {
        for (const [samples, beat, level, pan] of barOf(chord)) {
            const start = Math.round((bar * BAR_BEATS + beat) * beatFrames);
            const [leftGain, rightGain] = [level * Math.sqrt(1 - pan), level * Math.sqrt(1 + pan)];
            for (let index = 0; index < samples.length; index++) {
                // A note that outlasts the loop rings on into its start.
                const frame = (start + index) % length;
                left[frame] += leftGain * samples[index];
                right[frame] += rightGain * samples[index];
            }
        }
    });
    return master([left, right]);
};

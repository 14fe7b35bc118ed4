// Searched on rendered music, for the least loss of volume and the fewest overs. See docs/signal-path.md.
import { hasWideBins } from '../effect/bins';
import { spectrumOf, tiltedPower } from './zones';
import type { Spectrum } from './zones';

/** One kind of full-scale peak that a master may hold. */
export interface PeakKind {
    /** Where most of its power lies. */
    body: Spectrum;
    /** Where an uneven gain changes its shape. */
    spread: Spectrum;
    /** What an uneven gain adds to it, for each unit of deviation. */
    peakPerDeviation: number;
    /** How fast that falls off for large deviations, whose peaks coincide less with the master's own. */
    saturation: number;
    /** What the limiter can be trusted to read at such a peak, on a flat curve. */
    levelDb: number;
}

export interface LimiterCalibration {
    peakKinds: PeakKind[];
    /** The threshold on an all but flat curve. */
    thresholdDb: number;
    /** The threshold falls by this share of the level that a master with this spectrum loses to the curve. */
    thresholdShare: number;
    masterSpectrum: Spectrum;
    /** The slope is the share of any excess over the threshold that is taken away. */
    slopePerDeviation: number;
    maxSlope: number;
}

const tilted = (bassHz: number, fallDbPerOctave: number): Spectrum =>
    spectrumOf((hz) => tiltedPower(hz, bassHz, fallDbPerOctave));

const around = (centreHz: number, widthOctaves: number): Spectrum =>
    spectrumOf((hz) => Math.exp(-((Math.log2(hz / centreHz) / widthOctaves) ** 2) / 2));

type PeakKindRow = [body: Spectrum, peakPerDeviation: number, saturation: number, levelDb: number, spread?: Spectrum];

const peakKindsOf = (...rows: PeakKindRow[]): PeakKind[] =>
    rows.map(([body, peakPerDeviation, saturation, levelDb, spread = body]) => ({
        body,
        spread,
        peakPerDeviation,
        saturation,
        levelDb,
    }));

// The kinds run from bass, through the whole mix and snaps, to cymbals.

/** The detector sees much of a transient, and reads deep bass too high. */
const SHORT_BLOCKS: LimiterCalibration = {
    peakKinds: peakKindsOf(
        [around(190, 0.96), 1.45, 0.13, -3],
        [around(810, 2.44), 2.25, 0.81, -5.7],
        [around(2000, 2.07), 2.94, 0.41, -3],
        [around(2940, 0.96), 3.65, 0.84, -3],
        [around(3650, 1.06), 3.12, 1.41, -9.3],
        [around(5430, 0.45), 2.34, 0.68, -8.3],
        [around(11400, 3), 2.35, 0.8, -12.5],
        [around(11400, 0.7), 2.21, 0.28, -5.5],
    ),
    thresholdDb: -6.5,
    thresholdShare: 0.825,
    masterSpectrum: tilted(39, 2.65),
    slopePerDeviation: 0.79,
    maxSlope: 0.277,
};

const LONG_BLOCKS: LimiterCalibration = {
    peakKinds: peakKindsOf(
        [around(150, 1.88), 1.79, 0.33, -6, around(120, 1.07)],
        [around(725, 1.77), 2.36, 0.63, -9, around(620, 1.06)],
        [around(1890, 1.47), 2.58, 1.14, -17.4, around(1420, 1.56)],
        [around(2810, 0.83), 3.34, 1.11, -9.2, around(2750, 0.63)],
        [around(3500, 1.57), 2.52, 0, -3, around(1190, 2.75)],
        [around(5380, 0.56), 2.36, 0.7, -12.7, around(5810, 0.47)],
        [around(6170, 0.88), 1.65, 0.79, -15, around(8700, 3.39)],
        [around(10900, 0.7), 1.94, 0.23, -11.3, around(16000, 0.84)],
    ),
    thresholdDb: -6.1,
    thresholdShare: 0.873,
    masterSpectrum: tilted(42, 3.05),
    slopePerDeviation: 1.54,
    maxSlope: 0.32,
};

export const limiterCalibrationOf = (binHz: number): LimiterCalibration =>
    hasWideBins(binHz) ? SHORT_BLOCKS : LONG_BLOCKS;

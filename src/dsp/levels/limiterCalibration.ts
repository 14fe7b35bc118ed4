// Searched on rendered music, for the least loss of volume and the fewest overs. See docs/signal-path.md.
import { hasWideBins } from '../effect/bins';
import { spectrumOf, tiltedPower } from './zones';
import type { Spectrum } from './zones';

/** One kind of peak that a master may hold. */
export interface PeakKind {
    /** Where most of its power lies. */
    body: Spectrum;
    /** Where an uneven gain changes its shape. */
    spread: Spectrum;
    /** What an uneven gain adds to it, for each unit of deviation. */
    peakPerDeviation: number;
    /** How fast that falls off for large deviations, whose peaks coincide less with the master's own. */
    saturation: number;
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

const peakKind = (body: Spectrum, peakPerDeviation: number, saturation: number, spread = body): PeakKind => ({
    body,
    spread,
    peakPerDeviation,
    saturation,
});

// The kinds are the whole mix, snaps and cymbals.
const SNAPS_HZ = [1500, 3000, 6000];
const CYMBAL_HZ = 12000;

/** The detector sees much of a transient, and reads deep bass too high. */
const SHORT_BLOCKS: LimiterCalibration = {
    peakKinds: [
        peakKind(tilted(36, -0.17), 3, 0.56),
        ...SNAPS_HZ.map((hz) => peakKind(around(hz, 0.9), 3.08, 1.53, around(hz, 0.75))),
        peakKind(around(CYMBAL_HZ, 0.3), 3.23, 3.32),
    ],
    thresholdDb: -9.1,
    thresholdShare: 0.36,
    masterSpectrum: tilted(50, 3.8),
    slopePerDeviation: 1.1,
    maxSlope: 0.19,
};

const LONG_BLOCKS: LimiterCalibration = {
    peakKinds: [
        peakKind(tilted(36, 0.18), 3.5, 0.96),
        ...SNAPS_HZ.map((hz) => peakKind(around(hz, 0.27), 2.81, 3.98, around(2440, 1.88))),
        peakKind(around(CYMBAL_HZ, 0.42), 3.2, 2.85),
    ],
    thresholdDb: -6.0,
    thresholdShare: 0.85,
    masterSpectrum: tilted(50, 2.4),
    slopePerDeviation: 2.7,
    maxSlope: 0.31,
};

export const limiterCalibrationOf = (binHz: number): LimiterCalibration =>
    hasWideBins(binHz) ? SHORT_BLOCKS : LONG_BLOCKS;

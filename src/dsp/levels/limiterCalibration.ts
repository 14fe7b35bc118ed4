// Searched for the least volume given up with no peak over the ceiling, on rendered music. See docs/signal-path.md.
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

/** The detector sees much of a transient, so the slope does more of the work. */
const SHORT_BLOCKS: LimiterCalibration = {
    peakKinds: [
        peakKind(tilted(36, -0.12), 2.7, 0.41),
        ...SNAPS_HZ.map((hz) => peakKind(around(hz, 0.72), 2.72, 2, around(hz, 0.8))),
        peakKind(around(CYMBAL_HZ, 0.7), 1.2, 4.4),
    ],
    thresholdDb: -10.3,
    thresholdShare: 0.53,
    masterSpectrum: tilted(50, 3.2),
    slopePerDeviation: 1,
    maxSlope: 0.2,
};

const LONG_BLOCKS: LimiterCalibration = {
    peakKinds: [
        peakKind(tilted(36, 0.26), 3.3, 0.62),
        ...SNAPS_HZ.map((hz) => peakKind(around(hz, 0.25), 2.45, 1.87, around(1660, 1.8))),
        peakKind(around(CYMBAL_HZ, 0.44), 2.9, 2),
    ],
    thresholdDb: -5.9,
    thresholdShare: 0.88,
    masterSpectrum: tilted(50, 2.3),
    slopePerDeviation: 3,
    maxSlope: 0.28,
};

export const limiterCalibrationOf = (binHz: number): LimiterCalibration =>
    hasWideBins(binHz) ? SHORT_BLOCKS : LONG_BLOCKS;

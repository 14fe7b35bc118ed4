// Searched for the least volume given up with no peak over the ceiling, on rendered music. See docs/signal-path.md.
import { hasWideBins } from '../effect/bins';
import { spectrumOf, tiltedPower } from './zones';
import type { Spectrum } from './zones';

/** One kind of peak that a master may hold. */
export interface PeakKind {
    spectrum: Spectrum;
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

const TRANSIENTS_HZ = [3000, 6000, 12000];

/** Snaps and cymbals, which stand out of the mix in one register. */
const transientSpectra = (mix: Spectrum, ownShare: number, widthOctaves: number): Spectrum[] =>
    TRANSIENTS_HZ.map((centreHz) =>
        spectrumOf((hz) => Math.exp(-((Math.log2(hz / centreHz) / widthOctaves) ** 2) / 2)).map(
            (share, zone) => ownShare * share + (1 - ownShare) * mix[zone],
        ),
    );

const SHORT_BLOCK_MIX = tilted(47, 0.36);

/** The detector sees much of a transient, and reads deep bass too high. */
const SHORT_BLOCKS: LimiterCalibration = {
    peakKinds: [
        { spectrum: SHORT_BLOCK_MIX, peakPerDeviation: 2.35, saturation: 0 },
        ...transientSpectra(SHORT_BLOCK_MIX, 0.86, 0.8).map((spectrum) => ({
            spectrum,
            peakPerDeviation: 2.1,
            saturation: 0.7,
        })),
    ],
    thresholdDb: -8.6,
    thresholdShare: 0.45,
    masterSpectrum: tilted(50, 3),
    slopePerDeviation: 1.4,
    maxSlope: 0.21,
};

const LONG_BLOCK_MIX = tilted(39, 0.55);

const LONG_BLOCKS: LimiterCalibration = {
    peakKinds: [
        { spectrum: LONG_BLOCK_MIX, peakPerDeviation: 3, saturation: 0.3 },
        ...transientSpectra(LONG_BLOCK_MIX, 0.93, 0.41).map((spectrum) => ({
            spectrum,
            peakPerDeviation: 2.9,
            saturation: 2.7,
        })),
    ],
    thresholdDb: -7.1,
    thresholdShare: 0.78,
    masterSpectrum: tilted(50, 2),
    slopePerDeviation: 2.25,
    maxSlope: 0.28,
};

export const limiterCalibrationOf = (binHz: number): LimiterCalibration =>
    hasWideBins(binHz) ? SHORT_BLOCKS : LONG_BLOCKS;

import { LOWEST_HZ } from '../curves/curve';

/** Music is described by its power in third-octave zones from 20 Hz up. */
const ZONES_PER_OCTAVE = 3;
export const ZONE_COUNT = 30;
export const ZONE_HZ = Array.from(
    { length: ZONE_COUNT },
    (_, zone) => LOWEST_HZ * 2 ** ((zone + 0.5) / ZONES_PER_OCTAVE),
);

export const zoneOf = (hz: number): number =>
    Math.min(ZONE_COUNT - 1, Math.floor(ZONES_PER_OCTAVE * Math.log2(hz / LOWEST_HZ)));

/** By zone: the mean of the linear gain, and the mean of its square. */
export interface ZoneGains {
    means: Float64Array;
    squares: Float64Array;
}

/**
 * The peak that a small deviation adds, per unit of deviation, and how fast that falls off for large ones, whose peaks
 * coincide less with the master's own. Both are calibrated on rendered music mastered at −9 dB RMS, with a margin.
 */
const PEAK_PER_DEVIATION = 1.9;
const SATURATION = 0.7;

/** Real music often has most of its power around one register, from a bass line to a lead voice. */
const REGISTERS_HZ = [57, 113, 226, 453, 905, 1810, 3620];
const REGISTER_SHARE = 0.6;
const REGISTER_WIDTH_OCTAVES = 0.7;

/** A choir or a solo line with no bass under it is more concentrated still. */
const MELODY_REGISTERS_HZ = [640, 1280];
const MELODY_SHARE = 0.75;

const TREBLE_ROLL_OFF_HZ = 12000;

/** Each zone's share of the power. */
const spectrumOf = (powerAt: (hz: number) => number): number[] => {
    const powers = ZONE_HZ.map(powerAt);
    const total = powers.reduce((sum, power) => sum + power);
    return powers.map((power) => power / total);
};

const broadSpectrum = (bassHz: number, fallDbPerOctave: number): number[] =>
    spectrumOf((hz) => hz ** (-fallDbPerOctave / 3) / (1 + (bassHz / hz) ** 4) / (1 + (hz / TREBLE_ROLL_OFF_HZ) ** 4));

const TYPICAL_SPECTRUM = broadSpectrum(45, 1.2);
const BRIGHT_SPECTRUM = broadSpectrum(60, 0);

const registerSpectrum = (centreHz: number, ownShare: number): number[] =>
    spectrumOf((hz) => Math.exp(-((Math.log2(hz / centreHz) / REGISTER_WIDTH_OCTAVES) ** 2) / 2)).map(
        (share, zone) => ownShare * share + (1 - ownShare) * TYPICAL_SPECTRUM[zone],
    );

const SPECTRA = [
    ...REGISTERS_HZ.map((hz) => registerSpectrum(hz, REGISTER_SHARE)),
    ...MELODY_REGISTERS_HZ.map((hz) => registerSpectrum(hz, MELODY_SHARE)),
    BRIGHT_SPECTRUM,
];

/**
 * Estimates the output peak, as a linear gain, of a loud master whose own peaks are at full scale. The output is the
 * master at the EQ's mean gain, plus a remainder that no mastering limiter has tamed, sized by the gain's deviation
 * from that mean. Both depend on where the music's power lies, so the worst of several spectra counts.
 */
export const loudPeakGain = ({ means, squares }: ZoneGains): number => {
    let worst = 0;
    for (const spectrum of SPECTRA) {
        let mean = 0;
        let square = 0;
        for (let zone = 0; zone < ZONE_COUNT; zone++) {
            mean += spectrum[zone] * means[zone];
            square += spectrum[zone] * squares[zone];
        }
        const deviation = Math.sqrt(Math.max(0, square - mean * mean));
        worst = Math.max(worst, mean + (PEAK_PER_DEVIATION * deviation) / (1 + (SATURATION * deviation) / mean));
    }
    return worst;
};

// Music is described by its power in third-octave zones from 20 Hz up.
import { LOWEST_HZ } from '../curves/curve';

const ZONES_PER_OCTAVE = 3;
export const ZONE_COUNT = 30;
export const ZONE_HZ = Array.from(
    { length: ZONE_COUNT },
    (_, zone) => LOWEST_HZ * 2 ** ((zone + 0.5) / ZONES_PER_OCTAVE),
);

export const zoneOf = (hz: number): number =>
    Math.min(ZONE_COUNT - 1, Math.floor(ZONES_PER_OCTAVE * Math.log2(hz / LOWEST_HZ)));

/** By zone: the mean of the linear gain, the mean of its square with the blocks' artefacts, and the heard power gain. */
export interface ZoneGains {
    means: Float64Array;
    squares: Float64Array;
    powers: Float64Array;
}

/** Each zone's share of the power. */
export type Spectrum = number[];

export const spectrumOf = (powerAt: (hz: number, zone: number) => number): Spectrum => {
    const powers = ZONE_HZ.map(powerAt);
    const total = powers.reduce((sum, power) => sum + power);
    return powers.map((power) => power / total);
};

/** Pink noise, tilted down and cut below `bassHz`. */
export const tiltedPower = (hz: number, bassHz: number, fallDbPerOctave: number): number =>
    hz ** (-fallDbPerOctave / 3) / (1 + (bassHz / hz) ** 4);

export const meanUnder = (spectrum: Spectrum, byZone: ArrayLike<number>): number => {
    let mean = 0;
    for (let zone = 0; zone < ZONE_COUNT; zone++) mean += spectrum[zone] * byZone[zone];
    return mean;
};

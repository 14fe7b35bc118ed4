import { LOWEST_HZ } from './curve';

/** Music is described by its power in third-octave zones from 20 Hz up. */
export const ZONES_PER_OCTAVE = 3;
export const ZONE_COUNT = 30;
export const ZONE_HZ = Array.from(
    { length: ZONE_COUNT },
    (_, zone) => LOWEST_HZ * 2 ** ((zone + 0.5) / ZONES_PER_OCTAVE),
);

const DEVIATIONS = 1.4;

const spectrumOf = (lowHz: number, fallDbPerOctave: number): number[] => {
    const powers = ZONE_HZ.map(
        (hz) => hz ** (-fallDbPerOctave / 3) / (1 + (lowHz / hz) ** 4) / (1 + (hz / 12000) ** 4),
    );
    const total = powers.reduce((sum, power) => sum + power);
    return powers.map((power) => power / total);
};

const SPECTRA = [spectrumOf(35, 3), spectrumOf(50, 1.5), spectrumOf(60, 0), spectrumOf(200, 1.5)];

export const loudPeakGain = (means: Float64Array, squares: Float64Array): number => {
    let worst = 0;
    for (const spectrum of SPECTRA) {
        let mean = 0;
        let square = 0;
        for (let zone = 0; zone < ZONE_COUNT; zone++) {
            mean += spectrum[zone] * means[zone];
            square += spectrum[zone] * squares[zone];
        }
        worst = Math.max(worst, mean + DEVIATIONS * Math.sqrt(Math.max(0, square - mean * mean)));
    }
    return worst;
};

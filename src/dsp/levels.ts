import { filterResponseDb } from './biquad';
import { LOWEST_HZ } from './curve';
import { gainToDb } from './decibels';
import { highestGain } from './highestGain';
import { deliveredGains, toLinearGains } from './leakage';
import { loudPeakGain, ZONE_COUNT, ZONE_HZ, ZONES_PER_OCTAVE } from './loudPeak';
import type { Samples } from './samples';

/** What a fitted curve does to level, before any preamp. */
export interface Levels {
    /** The highest gain at any frequency. */
    topDb: number;
    /** The estimated output peak of a loud master that reaches full scale. */
    loudPeakDb: number;
    /** The change in loudness of K-weighted pink noise. */
    loudnessDb: number;
}

/** K-weighting (ITU-R BS.1770) is this shelf and a critically damped high-pass. */
const K_SHELF_DB = filterResponseDb([{ kind: 'HSC', fc_hz: 1500, gain_db: 4, q: Math.SQRT1_2 }], ZONE_HZ);
const K_HIGH_PASS_HZ = 38;
const K_POWERS = ZONE_HZ.map((hz, zone) => 10 ** (K_SHELF_DB[zone] / 10) / (1 + (K_HIGH_PASS_HZ / hz) ** 2) ** 2);

/** Prepares to measure many sets of gains on one staircase. */
export const levelMeterOf = (samples: Samples): ((stepsDb: ArrayLike<number>) => Levels) => {
    const { hz, octaves, leakage } = samples;
    const zones = hz.map((at) => Math.min(ZONE_COUNT - 1, Math.floor(ZONES_PER_OCTAVE * Math.log2(at / LOWEST_HZ))));
    const zoneOctaves = new Float64Array(ZONE_COUNT);
    zones.forEach((zone, row) => (zoneOctaves[zone] += octaves[row]));

    return (stepsDb) => {
        const stepGains = toLinearGains(stepsDb);
        const delivered = deliveredGains(leakage, stepGains);
        const means = new Float64Array(ZONE_COUNT);
        const squares = new Float64Array(ZONE_COUNT);
        const top = highestGain(samples, stepGains, delivered);
        for (let row = 0; row < delivered.length; row++) {
            const gain = delivered[row];
            const zone = zones[row];
            const weighted = (gain * octaves[row]) / zoneOctaves[zone];
            means[zone] += weighted;
            squares[zone] += weighted * gain;
        }
        let power = 0;
        let plainPower = 0;
        for (let zone = 0; zone < ZONE_COUNT; zone++) {
            const weight = K_POWERS[zone] * zoneOctaves[zone];
            power += weight * squares[zone];
            plainPower += weight;
        }
        return {
            topDb: gainToDb(top),
            loudPeakDb: gainToDb(Math.max(top, loudPeakGain(means, squares))),
            loudnessDb: gainToDb(power / plainPower) / 2,
        };
    };
};

import { filterResponseDb } from '../curves/biquad';
import { gainToDb } from '../curves/decibels';
import { highestGain } from './highestGain';
import { deliveredGains, toLinearGains } from '../fit/leakage';
import { ZONE_COUNT, ZONE_HZ, loudPeakGain, zoneOf } from './loudPeak';
import type { ZoneGains } from './loudPeak';
import type { FitPoints } from '../fit/fitPoints';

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
const K_TOTAL = K_POWERS.reduce((sum, power) => sum + power);

/** How much of the blocks' artefact power is left once they overlap, as measured on rendered noise. */
const HEARD_ARTEFACT_SHARE = 0.1;

/** Pink noise has the same power in every zone. */
const loudnessDbOf = (zonePowers: Float64Array): number =>
    gainToDb(K_POWERS.reduce((sum, power, zone) => sum + power * zonePowers[zone], 0) / K_TOTAL) / 2;

const squared = (gains: Float64Array): Float64Array => gains.map((gain) => gain * gain);

/** Prepares to measure many sets of gains on one staircase. */
export const levelMeterOf = (points: FitPoints): ((stepsDb: ArrayLike<number>) => Levels) => {
    const { hz, octaves, leakage } = points;
    const zones = hz.map(zoneOf);
    const zoneOctaves = new Float64Array(ZONE_COUNT);
    for (let row = 0; row < zones.length; row++) zoneOctaves[zones[row]] += octaves[row];

    const zoneMeans = (bySample: Float64Array): Float64Array => {
        const sums = new Float64Array(ZONE_COUNT);
        for (let row = 0, rowCount = zones.length; row < rowCount; row++)
            sums[zones[row]] += octaves[row] * bySample[row];
        // At low sample rates the top zones lie above Nyquist. They repeat the last real one.
        for (let zone = 0; zone < ZONE_COUNT; zone++) {
            sums[zone] = zoneOctaves[zone] > 0 ? sums[zone] / zoneOctaves[zone] : sums[zone - 1];
        }
        return sums;
    };

    return (stepsDb) => {
        const stepGains = toLinearGains(stepsDb);
        const delivered = deliveredGains(leakage, stepGains);
        const top = highestGain(points, stepGains, delivered);
        // Squaring before the leakage counts each block's artefacts. They make peaks, but add little loudness.
        const powers = deliveredGains(leakage, squared(stepGains));
        const gains: ZoneGains = { means: zoneMeans(delivered), squares: zoneMeans(powers) };
        const heard = zoneMeans(squared(delivered)).map(
            (power, zone) => power + HEARD_ARTEFACT_SHARE * (gains.squares[zone] - power),
        );
        return {
            topDb: gainToDb(top),
            loudPeakDb: gainToDb(Math.max(top, loudPeakGain(gains))),
            loudnessDb: loudnessDbOf(heard),
        };
    };
};

import { floorDb, gainToDb } from '../curves/decibels';
import type { FitPoints } from '../fit/fitPoints';
import { deliveredGains, toLinearGains } from '../fit/leakage';
import { highestGain } from './highestGain';
import { limiterCalibrationOf } from './limiterCalibration';
import { loudPeakOf, tonePeaksOf } from './loudPeak';
import type { LoudPeak } from './loudPeak';
import { ZONE_COUNT, zoneOf } from './zones';

/** The preamp that a fitted curve needs, and what the curve does to level. */
export interface Levels {
    /** Minus the highest gain at any frequency, or 0. */
    preampDb: number;
    /** After the preamp: tones at the highest gain, and each kind of peak in a loud master. */
    peaks: LoudPeak[];
    /** How uneven the curve is, as a share of its highest gain. */
    deviation: number;
    /** The power gain in each zone, without the preamp. */
    zonePowers: Float64Array;
}

/** How much of the blocks' artefact power is left once they overlap, as measured on rendered noise. */
const HEARD_ARTEFACT_SHARE = 0.1;

const squared = (gains: Float64Array): Float64Array => gains.map((gain) => gain * gain);

/** Prepares to measure many sets of gains on one staircase. */
export const levelMeterOf = (points: FitPoints): ((stepsDb: ArrayLike<number>) => Levels) => {
    const { hz, octaves, leakage, staircase } = points;
    const { peakKinds } = limiterCalibrationOf(staircase.binHz);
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
        const squares = zoneMeans(deliveredGains(leakage, squared(stepGains)));
        const powers = zoneMeans(squared(delivered)).map(
            (power, zone) => power + HEARD_ARTEFACT_SHARE * (squares[zone] - power),
        );
        const gains = { means: zoneMeans(delivered), squares, powers };
        const topDb = gainToDb(top);
        const preampDb = floorDb(Math.min(0, -topDb));
        const peaks = [...tonePeaksOf(preampDb + topDb), ...peakKinds.map((kind) => loudPeakOf(kind, gains, preampDb))];
        return {
            preampDb,
            peaks,
            deviation: Math.max(...peaks.map(({ deviation }) => deviation)) / top,
            zonePowers: powers,
        };
    };
};

import { gainToDb, powerToDb } from '../curves/decibels';
import { SINE_CREST_DB, reductionDb } from '../effect/reduction';
import type { Slope } from '../effect/reduction';
import type { PeakKind } from './limiterCalibration';
import { meanUnder } from './zones';
import type { ZoneGains } from './zones';

/** A full-scale peak as it reaches the limiter. */
export interface LoudPeak {
    peakDb: number;
    /** What the limiter reads meanwhile. */
    levelDb: number;
    /** How uneven the linear gain is around it: the standard deviation. 0 on a flat curve. */
    deviation: number;
}

/** A block that holds a swelling tone's first full crest reads lower than the steady tone. */
const SWELL_DB = 1.5;

/** A burst need only stay under full scale, 0.1 dB over the ceiling, and its edges overshoot by half of that. */
const BURST_ALLOWANCE_DB = 0.05;

/** A tone that lasts, and a burst of it too short for the limiter to see. */
export const tonePeaksOf = (gainDb: number): LoudPeak[] => [
    { peakDb: gainDb, levelDb: gainDb - SINE_CREST_DB - SWELL_DB, deviation: 0 },
    { peakDb: gainDb - BURST_ALLOWANCE_DB, levelDb: -Infinity, deviation: 0 },
];

/**
 * The output is the master at the EQ's mean gain, plus a remainder that no mastering limiter has tamed, sized by the
 * gain's deviation from its mean. Both depend on where the peak's power lies.
 */
export const loudPeakOf = (kind: PeakKind, { means, squares, powers }: ZoneGains, preampDb: number): LoudPeak => {
    const { body, spread, peakPerDeviation, saturation, levelDb } = kind;
    const mean = meanUnder(body, means);
    const deviation = Math.sqrt(Math.abs(meanUnder(spread, squares) - meanUnder(spread, means) ** 2));
    const remainder = (peakPerDeviation * deviation) / (1 + (saturation * deviation) / mean);
    return {
        peakDb: preampDb + gainToDb(mean + remainder),
        levelDb: preampDb + levelDb + powerToDb(meanUnder(body, powers)),
        deviation,
    };
};

/** The highest of these peaks, once the limiter's slope has taken what it can see of each. */
export const highestPeakDb = (peaks: LoudPeak[], slope: Slope | null): number =>
    Math.max(...peaks.map(({ peakDb, levelDb }) => peakDb + (slope ? reductionDb(slope, levelDb) : 0)));

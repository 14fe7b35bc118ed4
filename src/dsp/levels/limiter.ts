import type { LimiterSettings, SceneId } from '../../types/sound';
import { floorDb, powerToDb, roundDb } from '../curves/decibels';
import type { Levels } from './levels';
import { limiterCalibrationOf } from './limiterCalibration';
import { highestPeakDb } from './loudPeak';
import { meanUnder } from './zones';

const ATTACK_MS = 1;

/** Both releases outlast a beat, so that a bass line does not swing the mix. */
const USUAL_LIMIT = { ceilingDb: -0.1, releaseMs: 1500 };
const TIGHT_LIMIT = { ceilingDb: -1, releaseMs: 1000 };

const limitOf = (scene: SceneId): typeof USUAL_LIMIT => (scene === 'run' ? TIGHT_LIMIT : USUAL_LIMIT);

export const ceilingDbOf = (scene: SceneId): number => limitOf(scene).ceilingDb;

/**
 * The platform's limiter reads RMS and cannot see peaks. So a gentle slope takes from whatever is hot enough to be
 * seen, and the post-gain holds back what each kind of peak still needs. A flat curve raises no peak, and gets no slope.
 */
export const limiterOf = (scene: SceneId, levels: Levels, binHz: number): LimiterSettings => {
    const { preampDb, peaks, deviation, zonePowers } = levels;
    const { ceilingDb, releaseMs } = limitOf(scene);
    const { thresholdDb, thresholdShare, masterSpectrum, slopePerDeviation, maxSlope } = limiterCalibrationOf(binHz);
    const masterGainDb = preampDb + powerToDb(meanUnder(masterSpectrum, zonePowers));
    const slope = {
        ratio: Number((1 / (1 - Math.min(maxSlope, slopePerDeviation * deviation))).toFixed(3)),
        thresholdDb: roundDb(thresholdDb + thresholdShare * masterGainDb),
    };
    // Peaks were only calibrated near the usual ceiling, so a lower one turns everything down by the difference.
    const reserveDb = Math.max(0, highestPeakDb(peaks, slope) - USUAL_LIMIT.ceilingDb);
    const postGainDb = floorDb(ceilingDb - USUAL_LIMIT.ceilingDb - reserveDb);
    return { attackMs: ATTACK_MS, releaseMs, ...slope, postGainDb };
};

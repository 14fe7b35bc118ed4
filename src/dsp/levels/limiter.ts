import type { LimiterSettings, SceneId } from '../../types/sound';
import { floorDb, powerToDb, roundDb } from '../curves/decibels';
import type { Levels } from './levels';
import { limiterCalibrationOf } from './limiterCalibration';
import { meanUnder } from './zones';

const ATTACK_MS = 1;

/** Both releases outlast a beat, so that a bass line does not swing the mix. */
const USUAL_LIMIT = { ceilingDb: -0.1, releaseMs: 1500 };
const TIGHT_LIMIT = { ceilingDb: -1, releaseMs: 1000 };

const limitOf = (scene: SceneId): typeof USUAL_LIMIT => (scene === 'run' ? TIGHT_LIMIT : USUAL_LIMIT);

export const ceilingDbOf = (scene: SceneId): number => limitOf(scene).ceilingDb;

/**
 * The platform's limiter reads RMS and cannot see peaks. So its post-gain holds back what any master's peaks need, and
 * a gentle slope takes more from hot masters alone, which it can see. A flat curve raises no peak, so it gets no slope.
 */
export const limiterOf = (scene: SceneId, levels: Levels, binHz: number): LimiterSettings => {
    const { preampDb, loudPeakDb, deviation, zonePowers } = levels;
    const { ceilingDb, releaseMs } = limitOf(scene);
    const { thresholdDb, thresholdShare, masterSpectrum, slopePerDeviation, maxSlope } = limiterCalibrationOf(binHz);
    const masterGainDb = preampDb + powerToDb(meanUnder(masterSpectrum, zonePowers));
    const slope = Math.min(maxSlope, slopePerDeviation * deviation);
    return {
        attackMs: ATTACK_MS,
        releaseMs,
        ratio: Number((1 / (1 - slope)).toFixed(3)),
        thresholdDb: roundDb(thresholdDb + thresholdShare * masterGainDb),
        postGainDb: floorDb(Math.min(0, ceilingDb - loudPeakDb - preampDb)),
    };
};

import type { CompressorBand, LimiterSettings, SceneId } from '../../types/sound';
import { clamp } from '../../utils/numbers';
import { lastBinOf } from '../effect/bins';
import { floorDb, roundDb } from '../curves/decibels';
import { BASS_TUNER_HZ } from '../curves/layers';
import { deliveredDb } from '../fit/leakage';
import type { Levels } from './levels';
import type { Steps } from '../fit/staircase';

/** The effect's detectors read RMS, which for a sine lies this far under its peak. */
const SINE_CREST_DB = 3.01;

/** Between uneven bins a tone's level flutters from block to block, so its peaks stand higher over its RMS. */
const MAX_FLUTTER_DB = 0.7;

const LIMITER_RATIO = 50;
const LIMITER_ATTACK_MS = 1;
const USUAL_LIMIT = { ceilingDb: -0.1, releaseMs: 120 };
const TIGHT_LIMIT = { ceilingDb: -1, releaseMs: 50 };

const BASS_RATIO = 2;
const BASS_ATTACK_MS = 20;
const BASS_RELEASE_MS = 120;

/** The effect overruns a buffer if a compressor's cutoff lies above Nyquist. Bins above the last one pass untouched. */
const IDLE_BAND_HZ = 240;

/** Deep bass, where the Bass Tuner's shelf is at its full height. */
const DEEP_BASS_HZ = 40;

/** The threshold follows the loudest of these, or a cut in the deep bass would squash quiet notes above it. */
const COMPRESSED_HZ = [30, DEEP_BASS_HZ, 55, 70, 85, 100, BASS_TUNER_HZ];

/** The detector counts bin 0 twice, so where bins are wide enough for deep bass to fall in it, it reads this high. */
const BIN_ZERO_EXCESS_DB = 3.5;

const limitOf = (scene: SceneId): typeof USUAL_LIMIT => (scene === 'run' ? TIGHT_LIMIT : USUAL_LIMIT);

export const ceilingDbOf = (scene: SceneId): number => limitOf(scene).ceilingDb;

/** Minus the highest boost, or 0. */
export const preampDbOf = (topDb: number): number => floorDb(Math.min(0, -topDb));

/**
 * The platform's limiter reads RMS and cannot see peaks. So its threshold only catches sustained tones, and its
 * post-gain holds back whatever a loud master's peaks would exceed the ceiling by.
 */
export const limiterOf = (scene: SceneId, { topDb, loudPeakDb, loudnessDb }: Levels): LimiterSettings => {
    const { ceilingDb, releaseMs } = limitOf(scene);
    // The top stands out from the average only on an uneven curve, so a flat one gets no allowance.
    const flutterDb = clamp(topDb - loudnessDb, 0, MAX_FLUTTER_DB);
    return {
        attackMs: LIMITER_ATTACK_MS,
        releaseMs,
        ratio: LIMITER_RATIO,
        thresholdDb: roundDb(ceilingDb - SINE_CREST_DB - flutterDb),
        postGainDb: floorDb(Math.min(0, ceilingDb - loudPeakDb - preampDbOf(topDb))),
    };
};

/**
 * The threshold lies the Bass Tuner's amount under the level at which full-scale bass reaches the compressor. At 2:1
 * that bass loses half the lift, while quiet bass keeps all of it. The upper band is left alone.
 */
export const bassCompressorOf = (amountDb: number, steps: Steps, preampDb: number): CompressorBand[] | null => {
    if (amountDb === 0) return null;
    const { binHz } = steps.staircase;
    const bassGainDb = Math.max(...deliveredDb(steps, COMPRESSED_HZ));
    const misreadDb = lastBinOf(DEEP_BASS_HZ, binHz) === 0 ? BIN_ZERO_EXCESS_DB : 0;
    const fullScaleDb = preampDb + bassGainDb - SINE_CREST_DB + misreadDb;
    const thresholdDb = roundDb(Math.min(0, fullScaleDb - amountDb));
    const common = { attackMs: BASS_ATTACK_MS, releaseMs: BASS_RELEASE_MS, kneeDb: 0, preGainDb: 0, postGainDb: 0 };
    return [
        { ...common, cutoffHz: BASS_TUNER_HZ, ratio: BASS_RATIO, thresholdDb },
        { ...common, cutoffHz: IDLE_BAND_HZ, ratio: 1, thresholdDb: 0 },
    ];
};

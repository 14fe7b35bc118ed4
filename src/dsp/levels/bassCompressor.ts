import type { CompressorBand } from '../../types/sound';
import { lastBinOf } from '../effect/bins';
import { SINE_CREST_DB } from '../effect/reduction';
import { roundDb } from '../curves/decibels';
import { BASS_TUNER_HZ } from '../curves/layers';
import { deliveredDb } from '../fit/leakage';
import type { Steps } from '../fit/staircase';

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

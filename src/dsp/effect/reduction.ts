import type { LimiterSettings } from '../../types/sound';

export type Slope = Pick<LimiterSettings, 'ratio' | 'thresholdDb'>;

/** The effect's detectors read RMS, which for a sine lies this far under its peak. */
export const SINE_CREST_DB = 3.01;

/** The gain change, 0 or less, when a compressor or the limiter reads this level. It eases in across the knee. */
export const reductionDb = ({ ratio, thresholdDb }: Slope, levelDb: number, kneeDb = 0): number => {
    const overDb = levelDb - thresholdDb;
    if (overDb <= -kneeDb / 2) return 0;
    const easedDb = overDb >= kneeDb / 2 ? overDb : (overDb + kneeDb / 2) ** 2 / (2 * kneeDb);
    return easedDb / ratio - easedDb;
};

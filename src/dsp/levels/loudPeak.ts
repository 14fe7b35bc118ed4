import type { PeakKind } from './limiterCalibration';
import { ZONE_COUNT, meanUnder } from './zones';
import type { Spectrum, ZoneGains } from './zones';

export interface LoudPeak {
    /** The output peak, where the input's is 1. */
    gain: number;
    /** How uneven the linear gain is: its mean distance from its mean. 0 on a flat curve. */
    deviation: number;
}

const deviationUnder = (spectrum: Spectrum, { means, squares }: ZoneGains): number => {
    const mean = meanUnder(spectrum, means);
    let deviation = 0;
    for (let zone = 0; zone < ZONE_COUNT; zone++) {
        deviation += spectrum[zone] * Math.sqrt(Math.abs(squares[zone] - mean * (2 * means[zone] - mean)));
    }
    return deviation;
};

/**
 * Estimates the output peak of a master whose own peaks are at full scale. The output is the master at the EQ's mean
 * gain, plus a remainder that no mastering limiter has tamed, sized by the gain's deviation from that mean. Both depend
 * on where a peak's power lies, so the worst kind counts.
 */
export const loudPeakOf = (gains: ZoneGains, kinds: PeakKind[]): LoudPeak => {
    const worst: LoudPeak = { gain: 0, deviation: 0 };
    for (const { body, spread, peakPerDeviation, saturation } of kinds) {
        const mean = meanUnder(body, gains.means);
        const deviation = deviationUnder(spread, gains);
        const gain = mean + (peakPerDeviation * deviation) / (1 + (saturation * deviation) / mean);
        worst.gain = Math.max(worst.gain, gain);
        worst.deviation = Math.max(worst.deviation, deviation);
    }
    return worst;
};

import { deliveredGains, leakageAt } from '../fit/leakage';
import { RUMBLE_HZ } from '../fit/fitPoints';
import type { FitPoints } from '../fit/fitPoints';

/** Where a crest is searched, in bins from the sample that hints at it. */
const SEARCH_OFFSETS = Array.from({ length: 17 }, (_, index) => (index - 8) / 16);

/** 0.004 dB, less than the preamp is rounded to. */
const NEGLIGIBLE = 1.0005;

/**
 * The highest linear gain that any tone gets. A sharp crest can lie between two samples, so wherever the samples bend
 * enough to hide a new top, the neighbourhood is searched closely.
 */
export const highestGain = ({ staircase, hz }: FitPoints, stepGains: Float64Array, delivered: Float64Array): number => {
    const lastRow = delivered.length - 1;
    let top = 0;
    for (let row = 0; row <= lastRow; row++) if (delivered[row] > top) top = delivered[row];

    const suspectsHz: number[] = [];
    for (let row = 1; row < lastRow; row++) {
        const gain = delivered[row];
        if (gain < delivered[row - 1] || gain < delivered[row + 1]) continue;
        const bend = 2 * gain - delivered[row - 1] - delivered[row + 1];
        if (gain + bend / 2 < top * NEGLIGIBLE) continue;
        for (const offset of SEARCH_OFFSETS) suspectsHz.push(Math.max(RUMBLE_HZ, hz[row] + offset * staircase.binHz));
    }
    return Math.max(top, ...deliveredGains(leakageAt(staircase, suspectsHz), stepGains));
};

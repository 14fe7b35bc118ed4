import * as fc from 'fast-check';

import {
    BAND_CENTRES_HZ,
    FIVE_BAND_INDICES,
    bandCurveDb,
    foldToFiveBands,
    snapBandGain,
    spreadFiveBands,
} from './bands';
import { logGrid } from './curve';
import { anyBands } from '../testing/arbitraries';

const fiveOf = (ten: number[]) => FIVE_BAND_INDICES.map((band) => ten[band]);

it.each([
    [15, 12],
    [-15, -12],
    [3.3, 3.5],
    [-0.2, 0],
])('snaps %d dB to %d', (db, snapped) => {
    expect(snapBandGain(db)).toBe(snapped);
});

it('draws a curve through the sliders that never overshoots its two neighbours and is flat outside', () => {
    const grid = logGrid(300);
    fc.assert(
        fc.property(anyBands, (bands) => {
            bandCurveDb(bands, false, BAND_CENTRES_HZ).forEach((db, band) => expect(db).toBeCloseTo(bands[band], 9));
            const strays = bandCurveDb(bands, false, grid).filter((db, point) => {
                const below = BAND_CENTRES_HZ.filter((hz) => hz <= grid[point]).length - 1;
                const ends = [bands[Math.max(0, below)], bands[Math.min(9, below + 1)]];
                return db < Math.min(...ends) - 1e-9 || db > Math.max(...ends) + 1e-9;
            });
            expect(strays).toHaveLength(0);
        }),
        { seed: 1 },
    );
});

it('shapes a five-band curve by its five bands alone', () => {
    const grid = logGrid(50);
    expect(bandCurveDb([9, 4, -9, 0, 9, 2, -9, 0, 9, -4], true, grid)).toEqual(
        bandCurveDb([0, 4, 0, 0, 0, 2, 0, 0, 0, -4], true, grid),
    );
});

it('spreads five bands to the ones between', () => {
    expect(spreadFiveBands([-9, 6, -9, 0, -9, 0, -9, 4, -9, 4])).toEqual([6, 6, 3, 0, 0, 0, 2, 4, 4, 4]);
});

it('folds each band into the one of five that is nearest in Hz', () => {
    const folded = foldToFiveBands([3, 6, 12, 2, 4, -1, -2.5, 0, 8, -5]);
    expect(fiveOf(folded)).toEqual([7, 3, -1.5, 4, -5]);
    expect(folded).toEqual(spreadFiveBands(folded));
});

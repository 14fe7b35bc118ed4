import { filterResponseDb } from './biquad';
import { logGrid, resampleCurve, smoothCurve } from './curve';

describe('resampleCurve', () => {
    const points: [number, number][] = [
        [100, 0],
        [400, 8],
        [1600, 4],
    ];

    it('is straight on log frequency and flat outside, in any order of asking', () => {
        const curve = resampleCurve(points, [800, 200, 10, 400, 20000]);
        [6, 4, 0, 8, 4].forEach((db, index) => expect(curve[index]).toBeCloseTo(db, 9));
    });

    it('is zero without points', () => {
        expect([...resampleCurve([], [100])]).toEqual([0]);
    });
});

describe('smoothCurve', () => {
    it('has no corner at a point on a slope', () => {
        const [before, at, after] = smoothCurve(
            [
                [100, 0],
                [200, 2],
                [400, 10],
            ],
            [200 / 1.0001, 200, 200 * 1.0001],
        );
        expect(at - before).toBeGreaterThan(0);
        expect((after - at) / (at - before)).toBeCloseTo(1, 2);
    });
});

describe('filterResponseDb', () => {
    it.each([60, 1000, 15000])('gives a peak at %d Hz its whole gain there and none far away', (fc_hz) => {
        const [centre, low, high] = filterResponseDb([{ kind: 'PK', fc_hz, gain_db: -7, q: 2 }], [fc_hz, 1, 22000]);
        expect(centre).toBeCloseTo(-7, 6);
        expect(low).toBeCloseTo(0, 2);
        expect(high).toBeCloseTo(0, 2);
    });

    it('gives a peak half its gain one bandwidth apart', () => {
        const goldenRatio = (1 + Math.sqrt(5)) / 2;
        const edges = filterResponseDb(
            [{ kind: 'PK', fc_hz: 100, gain_db: 10, q: 1 }],
            [100 / goldenRatio, 100 * goldenRatio],
        );
        edges.forEach((db) => expect(db).toBeCloseTo(5, 2));
    });

    it.each([
        ['LSC', [6, 3, 0]],
        ['HSC', [0, 3, 6]],
    ] as const)('gives a %s half its gain at the corner', (kind, expected) => {
        const response = filterResponseDb([{ kind, fc_hz: 1000, gain_db: 6, q: 0.7 }], [5, 1000, 22000]);
        expected.forEach((db, index) => expect(response[index]).toBeCloseTo(db, 2));
    });

    it('cancels a filter with its opposite, also above the design rate', () => {
        const filter = { kind: 'HSC', fc_hz: 10000, gain_db: 9, q: 0.7 } as const;
        const response = filterResponseDb([filter, { ...filter, gain_db: -9 }], [...logGrid(50), 48000]);
        response.forEach((db) => expect(db).toBeCloseTo(0, 6));
    });
});

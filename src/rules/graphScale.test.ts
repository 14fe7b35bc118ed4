import { GRAPH_HZ } from '../dsp/curves/graphCurves';
import { dbLinesOf, dbRangeOf, pathOf, pointAtX, regionMeans, xOfHz } from './graphScale';

const PLOT = { left: 30, top: 10, width: 300, height: 200, lowDb: -10, highDb: 10 };
const curveOf = (dbAt: (hz: number) => number) => Array.from(GRAPH_HZ, dbAt);
const rangeOf = (dbAt: (hz: number) => number) =>
    dbRangeOf({ measuredDb: curveOf(dbAt), targetDb: null, resultDb: curveOf(() => 0) });

test('each decade from 20 Hz to 20 kHz takes a third of the width', () => {
    [30, 130, 230, 330].forEach((x, decade) => expect(xOfHz(PLOT, 20 * 10 ** decade)).toBeCloseTo(x));
    expect([pointAtX(PLOT, -50), pointAtX(PLOT, 999)]).toEqual([0, GRAPH_HZ.length - 1]);
});

test('a dive at the extremes does not stretch the range, but one in the middle does', () => {
    expect(rangeOf((hz) => (hz < 30 || hz > 15000 ? -45 : 0))).toEqual({ lowDb: -10, highDb: 10 });
    expect(rangeOf((hz) => (hz < 1000 ? 17 : -21))).toEqual({ lowDb: -25, highDb: 20 });
});

test('the result stays in view when the lowest or the highest band is cut', () => {
    for (const isCut of [(hz: number) => hz < 33, (hz: number) => hz > 15000]) {
        const resultDb = curveOf((hz) => (isCut(hz) ? -22 : 0));
        expect(dbRangeOf({ measuredDb: null, targetDb: null, resultDb }).lowDb).toBe(-25);
    }
});

test('the grid thins out over a wide range, and keeps its zero', () => {
    expect(dbLinesOf(PLOT)).toEqual([-10, -5, 0, 5, 10]);
    expect(dbLinesOf({ ...PLOT, height: 120, lowDb: -25, highDb: 20 })).toEqual([-20, -10, 0, 10, 20]);
    expect(dbLinesOf({ ...PLOT, height: 100, lowDb: -35, highDb: 25 })).toEqual([-20, 0, 20]);
});

test('a path runs from edge to edge at its level', () => {
    expect(
        pathOf(
            PLOT,
            curveOf(() => 5),
        ),
    ).toMatch(/^M30 60L.*L330 60$/);
});

test('the spoken summary measures against the target', () => {
    expect(
        regionMeans(
            curveOf((hz) => (hz < 250 ? -3 : 1)),
            curveOf(() => 1),
        ),
    ).toEqual({ bass: -4, mids: 0, treble: 0 });
});

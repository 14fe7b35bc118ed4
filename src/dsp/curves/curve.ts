import type { CurvePoint } from '../../types/catalogue';

export const LOWEST_HZ = 20;
export const HIGHEST_HZ = 20000;

/** `count` frequencies from 20 Hz to 20 kHz, evenly spaced on a log axis. */
export const logGrid = (count: number): number[] =>
    Array.from({ length: count }, (_, index) => LOWEST_HZ * (HIGHEST_HZ / LOWEST_HZ) ** (index / (count - 1)));

/** The sum of curves that share a grid. There must be at least one. */
export const addCurves = (curves: ArrayLike<number>[]): Float64Array => {
    const sum = new Float64Array(curves[0].length);
    for (const curve of curves) {
        for (let index = 0; index < sum.length; index++) sum[index] += curve[index];
    }
    return sum;
};

/** Joins rising points with `between`, which gets a segment and how far along it is in log frequency. Flat outside. */
const interpolate = (
    points: CurvePoint[],
    frequenciesHz: ArrayLike<number>,
    between: (segment: number, along: number) => number,
): Float64Array => {
    const curve = new Float64Array(frequenciesHz.length);
    if (points.length === 0) return curve;
    const [firstHz, firstDb] = points[0];
    const [lastHz, lastDb] = points[points.length - 1];
    let segment = 0;
    for (let index = 0; index < curve.length; index++) {
        const hz = frequenciesHz[index];
        if (hz <= firstHz) curve[index] = firstDb;
        else if (hz >= lastHz) curve[index] = lastDb;
        else {
            while (hz < points[segment][0]) segment--;
            while (hz >= points[segment + 1][0]) segment++;
            const fromHz = points[segment][0];
            curve[index] = between(segment, Math.log(hz / fromHz) / Math.log(points[segment + 1][0] / fromHz));
        }
    }
    return curve;
};

/** Straight lines on log frequency between rising points, flat outside them. */
export const resampleCurve = (points: CurvePoint[], frequenciesHz: ArrayLike<number>): Float64Array =>
    interpolate(
        points,
        frequenciesHz,
        (segment, along) => points[segment][1] + along * (points[segment + 1][1] - points[segment][1]),
    );

/**
 * A smooth curve through rising points that never overshoots them, flat outside. It is a cubic on log frequency whose
 * slope at a point is the harmonic mean of the slopes on either side, and zero at a turn or an end.
 */
export const smoothCurve = (points: CurvePoint[], frequenciesHz: ArrayLike<number>): Float64Array => {
    const widths = points.slice(1).map(([hz], index) => Math.log(hz / points[index][0]));
    const rises = points.slice(1).map(([, db], index) => db - points[index][1]);
    const slopes = points.map((_, index) => {
        if (index === 0 || index === widths.length || rises[index - 1] * rises[index] <= 0) return 0;
        return 2 / (widths[index - 1] / rises[index - 1] + widths[index] / rises[index]);
    });
    return interpolate(points, frequenciesHz, (segment, along) => {
        const rest = 1 - along;
        const bend = widths[segment] * along * rest * (slopes[segment] * rest - slopes[segment + 1] * along);
        return points[segment][1] + rises[segment] * along * along * (3 - 2 * along) + bend;
    });
};

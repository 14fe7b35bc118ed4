import { warp } from '../../dsp/curves/biquad';
import { addCurves, HIGHEST_HZ, logGrid, LOWEST_HZ, resampleCurve } from '../../dsp/curves/curve';
import type { CurvePoint } from '../../types/catalogue';
import { IMPORT_LIMITS } from '../../types/correction';
import { partsOfKind } from './parts';
import type { Part, PassFilter } from './parts';
import { Refused } from './Refused';

const LEVEL_HZ = logGrid(100).filter((hz) => hz >= 100 && hz <= 10000);

const PASS_FILTER_HZ = logGrid(480);
/** Ever closer to a filter's centre, where a notch falls without end. */
const CENTRE_OFFSETS = Array.from({ length: 48 }, (_, step) => 0.25 * 2 ** (-step / 4));

/** Tried in turn, until the curve fits the points that can be stored. */
const TOLERANCES_DB = [0.02, 0.06, 0.2];

const toHundredths = (value: number): number => Math.round(value * 100) / 100 + 0;

/** The cookbook's responses share a denominator, and each keeps other terms of it. */
const passFilterDb = ({ kind, fc_hz, q }: PassFilter, warped: number[]): number[] => {
    const centre = warp(fc_hz);
    return warped.map((frequency) => {
        const square = (frequency * frequency) / (centre * centre);
        const outer = (1 - square) * (1 - square);
        const middle = square / (q * q);
        const kept = kind === 'lowPass' ? 1 : kind === 'highPass' ? square * square : kind === 'notch' ? outer : middle;
        return 10 * Math.log10(kept / (outer + middle));
    });
};

const passFiltersDb = (filters: PassFilter[], frequenciesHz: number[]): Float64Array => {
    const warped = frequenciesHz.map(warp);
    const sumDb = addCurves(filters.map((filter) => passFilterDb(filter, warped)));
    return sumDb.map((db) => Math.max(db, -IMPORT_LIMITS.cutDb));
};

/** A `GraphicEQ` has its preamp in every point. Its mean level stands for that. */
export const bakedPreampDb = (parts: Part[]): number =>
    partsOfKind(parts, 'graphicEq')
        .flatMap(({ points }) => Array.from(resampleCurve(points, LEVEL_HZ)))
        .reduce((sum, db) => sum + db, 0) / LEVEL_HZ.length;

/** Every frequency at which the sum can bend, rising. */
const bendsHz = (graphicEqs: CurvePoint[][], filters: PassFilter[]): number[] => {
    const all = Float64Array.from(
        [LOWEST_HZ, HIGHEST_HZ]
            .concat(
                ...graphicEqs.map((points) => points.map((point) => point[0])),
                ...filters.map(({ fc_hz }) => CENTRE_OFFSETS.flatMap((by) => [fc_hz * (1 - by), fc_hz * (1 + by)])),
                filters.map(({ fc_hz }) => fc_hz),
                filters.length > 0 ? PASS_FILTER_HZ : [],
            )
            .map(toHundredths),
    ).sort();
    return Array.from(all).filter((hz, index) => hz >= LOWEST_HZ && hz <= HIGHEST_HZ && hz !== all[index - 1]);
};

/** The indices to keep so that straight lines between them pass every other point within the tolerance. */
const neededIndices = (logHz: number[], curveDb: Float64Array, toleranceDb: number): number[] => {
    const kept = [0];
    let from = 0;
    let leastSlope = -Infinity;
    let mostSlope = Infinity;
    for (let index = 1; index < logHz.length && kept.length <= IMPORT_LIMITS.storedPoints;) {
        const run = logHz[index] - logHz[from];
        const slope = (curveDb[index] - curveDb[from]) / run;
        if (slope < leastSlope || slope > mostSlope) {
            from = index - 1;
            kept.push(from);
            leastSlope = -Infinity;
            mostSlope = Infinity;
        } else {
            leastSlope = Math.max(leastSlope, slope - toleranceDb / run);
            mostSlope = Math.min(mostSlope, slope + toleranceDb / run);
            index++;
        }
    }
    return [...kept, logHz.length - 1];
};

/** Draws the `GraphicEQ` lines and the pass filters as one curve, in few enough points to store. */
export const drawCurves = (parts: Part[]): CurvePoint[] => {
    const drawn = partsOfKind(parts, 'graphicEq', 'passFilter');
    if (drawn.length === 0) return [];
    if (drawn.length > IMPORT_LIMITS.curves) throw new Refused('tooManyCurves', drawn[IMPORT_LIMITS.curves].line);

    const graphicEqs = partsOfKind(drawn, 'graphicEq').map(({ points }) => points);
    const filters = partsOfKind(drawn, 'passFilter').map(({ filter }) => filter);
    const frequenciesHz = bendsHz(graphicEqs, filters);
    const curveDb = addCurves([
        ...graphicEqs.map((points) => resampleCurve(points, frequenciesHz)),
        ...(filters.length > 0 ? [passFiltersDb(filters, frequenciesHz)] : []),
    ]);
    const bakedDb = bakedPreampDb(drawn);
    const pointAt = (index: number): CurvePoint => [frequenciesHz[index], toHundredths(curveDb[index] - bakedDb)];
    if (frequenciesHz.length <= IMPORT_LIMITS.storedPoints) return frequenciesHz.map((_, index) => pointAt(index));

    const logHz = frequenciesHz.map(Math.log);
    for (const toleranceDb of TOLERANCES_DB) {
        const needed = neededIndices(logHz, curveDb, toleranceDb);
        if (needed.length <= IMPORT_LIMITS.storedPoints) return needed.map(pointAt);
    }
    throw new Refused('tooDetailed', drawn[0].line);
};

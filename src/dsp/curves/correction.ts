import type { Filter } from '../../types/catalogue';
import type { Correction } from '../../types/correction';
import { filterResponseDb } from './biquad';
import { resampleCurve } from './curve';

/** The shelf with which AutoEq sets a target's bass. */
export const targetBassFilter = (gainDb: number): Filter => ({ kind: 'LSC', fc_hz: 105, gain_db: gainDb, q: 0.7 });

const filtersAtStrength = (filters: Filter[], strength: number): Filter[] =>
    filters.map((filter) => ({ ...filter, gain_db: filter.gain_db * strength }));

export const correctionDb = (
    { filters, points, targetBassDb }: Correction,
    strength: number,
    frequenciesHz: ArrayLike<number>,
): Float64Array => {
    const all = targetBassDb === 0 ? filters : [...filters, targetBassFilter(targetBassDb)];
    const curveDb = filterResponseDb(filtersAtStrength(all, strength), frequenciesHz);
    if (points.length === 0) return curveDb;
    const pointsDb = resampleCurve(points, frequenciesHz);
    return curveDb.map((db, index) => db + strength * pointsDb[index]);
};

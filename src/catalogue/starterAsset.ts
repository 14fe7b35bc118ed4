import profiles from '../../assets/starter/profiles.json';
import { resampleCurve } from '../dsp/curves/curve';
import type { CurvePoint, Filter, HeadphoneType } from '../types/catalogue';
import { CURVE_HZ } from './figures';
import { packCatalogue } from './packCatalogue';
import type { CatalogueEntry } from './rankEntries';
import { shapeTarget } from './target';

type FilterRow = [kind: Filter['kind'], hz: number, db: number, q: number];

const targetCurves: Record<string, number[]> = profiles.targets;

// The file keeps every seventh point of AutoEq's own grid.
const toPoints = (curveDb: number[]): CurvePoint[] => curveDb.map((db, step) => [20 * 1.01 ** (7 * step), db]);

const entries = profiles.models.map((model): CatalogueEntry => ({
    name: model.name,
    type: model.type as HeadphoneType,
    source: model.source,
    target: shapeTarget(model.target, toPoints(targetCurves[model.target]), model.bass_db),
    rig: '',
    rank: 0,
    preampDb: model.preamp_db,
    filters: (model.filters as FilterRow[]).map(([kind, fc_hz, gain_db, q]) => ({ kind, fc_hz, gain_db, q })),
    measuredDb: Array.from(resampleCurve(toPoints(model.measured_db), CURVE_HZ)),
}));

// The default export, like that of the generated JSON file which takes this module's place.
export default packCatalogue(entries, 'starter');

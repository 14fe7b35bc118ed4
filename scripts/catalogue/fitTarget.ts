import { CURVE_HZ } from '../../src/catalogue/figures';
import { levelTarget, type Target } from '../../src/catalogue/target';
import { filterResponseDb } from '../../src/dsp/curves/biquad';
import type { Filter } from '../../src/types/catalogue';

// AutoEq boosts by no more than this, and follows the measurement closely only below the treble.
const MAX_BOOST_DB = 6;
const FITTED_STEPS = CURVE_HZ.flatMap((hz, step) => (hz <= 6000 ? [step] : []));

// A headphone with little bass calls for the greatest boost under either target, so a near tie shows nothing.
const CLEAR_LEAD_DB = 0.18;

const misfitDb = (target: Target, measuredDb: number[], filters: Filter[]): number => {
    const targetDb = levelTarget(target.db, measuredDb);
    const correctionDb = filterResponseDb(filters, CURVE_HZ);
    const errors = FITTED_STEPS.map(
        (step) => correctionDb[step] - Math.min(MAX_BOOST_DB, targetDb[step] - measuredDb[step]),
    );
    return Math.hypot(...errors) / Math.sqrt(errors.length);
};

/** `usual`, unless the published filters were clearly made for `other`. */
export const fitTarget = (usual: Target, other: Target, measuredDb: number[], filters: Filter[]): Target =>
    misfitDb(other, measuredDb, filters) + CLEAR_LEAD_DB < misfitDb(usual, measuredDb, filters) ? other : usual;

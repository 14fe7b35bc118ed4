import type { ModelSummary } from '../../types/catalogue';
import { isMisfiled, isSameVersion } from './versions';

const OVER_EAR: ModelSummary = { id: 'Zyxo 1', name: 'Zyxo 1', type: 'over-ear', source: 'Bench', estimated: false };
const IN_EAR: ModelSummary = { ...OVER_EAR, type: 'in-ear' };

test('an id that has passed to another measurement is not the stored version', () => {
    const versions = [{ ...OVER_EAR }, IN_EAR, { ...OVER_EAR, source: 'Another' }, { ...OVER_EAR, id: 'Zyxo 1 (ANC)' }];
    expect(versions.map((version) => isSameVersion(OVER_EAR, version))).toEqual([true, false, false, false]);
});

test('only an over-ear copy of a listed earphone is misfiled', () => {
    expect(isMisfiled(OVER_EAR, [IN_EAR])).toBe(true);
    expect(isMisfiled(OVER_EAR, [OVER_EAR, IN_EAR])).toBe(false);
    expect(isMisfiled(OVER_EAR, [])).toBe(false);
    expect(isMisfiled(IN_EAR, [IN_EAR])).toBe(false);
});

import { appliedOf } from './applied';
import type { ServiceFacts } from './applied';

const RUNNING: ServiceFacts = {
    status: 'on',
    isPlayingUntuned: false,
    isComparing: false,
    planProblem: null,
    hasFailedCheck: false,
};
const CORRECTED = { headphoneId: 'a', isBypassed: false };
const NOTHING = { isEqApplied: false, headphoneId: null };

describe('appliedOf', () => {
    it('gives the planned headphone while the service runs, even if it could not save the plan', () => {
        const applied = { isEqApplied: true, headphoneId: 'a' };
        expect(appliedOf(RUNNING, CORRECTED)).toEqual(applied);
        expect(appliedOf({ ...RUNNING, planProblem: 'unsaved' }, CORRECTED)).toEqual(applied);
    });

    it('gives the EQ alone on an unknown output, and nothing on a bypassed one', () => {
        expect(appliedOf(RUNNING, { headphoneId: null, isBypassed: false })).toEqual({ ...NOTHING, isEqApplied: true });
        expect(appliedOf(RUNNING, { headphoneId: null, isBypassed: true })).toEqual(NOTHING);
    });

    it.each<Partial<ServiceFacts>>([
        { status: 'off' },
        { status: 'stopped' },
        { status: 'no-control' },
        { status: 'no-effect' },
        { isPlayingUntuned: true },
        { isComparing: true },
        { hasFailedCheck: true },
        { planProblem: 'damaged' },
        { planProblem: 'newer' },
    ])('gives nothing under %j', (change) => {
        expect(appliedOf({ ...RUNNING, ...change }, CORRECTED)).toEqual(NOTHING);
    });
});

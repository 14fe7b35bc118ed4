import * as fc from 'fast-check';

import { bluetooth, WIRED } from '../testing/records';
import { appliedOf } from './applied';
import { appLabelsOf, statusOf } from './status';
import type { StatusFacts } from './status';

const session = (app_label: string, session_id = 1) => ({ session_id, package: app_label, app_label });

const WORKING: StatusFacts = {
    status: 'on',
    route: WIRED,
    sessions: [session('Spotify')],
    isCompatMode: false,
    isCompatRefused: false,
    isPlayingUntuned: false,
    isComparing: false,
    withheldDb: 0,
    planProblem: null,
    hasFailed: false,
    isPlanUnsent: false,
    isBypassed: false,
    notice: null,
    hasCorrection: true,
    isChecking: false,
    hasFailedCheck: false,
    hasSeenQuieterNote: true,
    missingPermissions: [],
};
const UNTUNED = { sessions: [], isPlayingUntuned: true };
const ON_SPEAKER = { notice: 'speaker', isBypassed: true } as const;

describe('statusOf', () => {
    it.each<[Partial<StatusFacts>, string]>([
        [{}, 'working correcting.apps check check'],
        [{ sessions: [] }, 'working correcting.ready ready'],
        [{ sessions: [], isCompatMode: true }, 'working correcting.wholePhone check check'],
        [{ hasSeenQuieterNote: false }, 'working correcting.apps quieter gotIt'],
        [{ hasSeenQuieterNote: false, hasCorrection: false }, 'working tuning.apps check check'],
        [{ hasSeenQuieterNote: false, withheldDb: -6 }, 'working correcting.apps withheld'],
        [{ missingPermissions: ['bluetooth'] }, 'working correcting.apps check check'],
        [{ missingPermissions: ['bluetooth', 'notifications'] }, 'working correcting.apps notifications notifications'],
        [
            { missingPermissions: ['bluetooth'], route: bluetooth('Buds'), notice: 'unknown' },
            'idle unknown bluetooth bluetooth',
        ],
        [{ missingPermissions: ['notifications'], notice: 'unknown' }, 'idle unknown unknown choose'],
        [{ notice: 'manual' }, 'idle manual manual apply'],
        [{ notice: 'locked' }, 'idle locked locked unlock'],
        [{ notice: 'locked', withheldDb: -6 }, 'idle locked withheld unlock'],
        [{ notice: 'loudspeaker' }, 'idle loudspeaker eqOnly'],
        [{ ...ON_SPEAKER, ...UNTUNED }, 'idle speaker speaker'],
        [{ ...ON_SPEAKER, status: 'off' }, 'idle off off turnOn'],
        [UNTUNED, 'problem untuned untuned compatMode'],
        [{ ...UNTUNED, isCompatRefused: true }, 'problem untuned untunedAnyway'],
        [{ ...UNTUNED, isCompatMode: true }, 'problem untuned untunedAnyway'],
        [{ ...UNTUNED, status: 'no-control' }, 'problem no-control no-control'],
        [{ status: 'no-effect' }, 'problem no-effect no-effect'],
        [{ status: 'stopped' }, 'problem stopped stopped restart'],
        [{ status: 'off', hasFailed: true }, 'problem failed failed retry'],
        [{ planProblem: 'newer' }, 'problem newer newer'],
        [{ isPlanUnsent: true }, 'problem unsaved unsaved'],
        [{ isComparing: true }, 'idle comparing comparing'],
        [{ isComparing: true, isChecking: true }, 'idle checking checking'],
        [{ hasFailedCheck: true }, 'problem ignored ignored check'],
    ])('under %j says "%s"', (change, expected) => {
        const { state, headline, detail, action } = statusOf({ ...WORKING, ...change });
        expect([state, headline, detail, action].join(' ').trim()).toBe(expected);
    });

    it('says that it works exactly when the correction is applied', () => {
        const services = fc.record({
            status: fc.constantFrom('on', 'off', 'stopped', 'no-control', 'no-effect'),
            planProblem: fc.constantFrom(null, 'damaged', 'newer'),
            isPlayingUntuned: fc.boolean(),
            isComparing: fc.boolean(),
            hasFailedCheck: fc.boolean(),
            isCompatMode: fc.boolean(),
        });
        const property = fc.property(services, (service) => {
            const { isEqApplied } = appliedOf(service, { headphoneId: 'a', isBypassed: false });
            expect(statusOf({ ...WORKING, ...service }).state === 'working').toBe(isEqApplied);
        });
        fc.assert(property, { numRuns: 1000 });
    });
});

test('an app with two sessions is named once', () => {
    expect(appLabelsOf([session('Spotify', 1), session('VLC', 2), session('Spotify', 3)])).toEqual(['Spotify', 'VLC']);
});

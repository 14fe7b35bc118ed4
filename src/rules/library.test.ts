import { withRunTrigger } from './library';
import { outputNotice } from './outputNotice';
import { bluetooth, DONGLE, libraryOf, SPEAKER, WIRED } from './testing/records';
import type { Route } from '../types/plan';

const THREE = libraryOf({ a: WIRED, b: DONGLE, c: bluetooth('C') });

test('one headphone at most is the Run trigger', () => {
    expect(withRunTrigger(withRunTrigger(THREE, 'a'), 'b').headphones.map(({ run_trigger }) => run_trigger)).toEqual([
        false,
        true,
        false,
    ]);
});

test('an uncorrected output is told why', () => {
    const why = (route: Route, isBypassed = false) =>
        outputNotice(route, THREE.headphones, THREE.headphones.slice(1), isBypassed).kind;
    expect([why(WIRED), why(DONGLE), why(bluetooth('D'))]).toEqual(['locked', 'manual', 'unknown']);
    expect([why(SPEAKER, true), why(SPEAKER), why({ ...SPEAKER, kind: 'other' })]).toEqual([
        'speaker',
        'speakerEq',
        'untouched',
    ]);
});

import type { Route } from '../types/plan';
import type { Library } from '../types/library';
import {
    canAddHeadphone,
    movableHeadphones,
    unlockedHeadphones,
    withDismissal,
    withHeardHeadphone,
    withPickedHeadphone,
    withRunTrigger,
} from './library';
import { outputNotice } from './outputNotice';
import { bluetooth, DONGLE, FREE, libraryOf, NOON_MS, PRO, SPEAKER, WIRED } from './testing/records';

const THREE = libraryOf({ a: WIRED, b: DONGLE, c: bluetooth('C') });
const links = ({ headphones }: Library) => headphones.map(({ link_key }) => link_key);
const unlockedIds = ({ headphones }: Library) => unlockedHeadphones(headphones, FREE).map(({ id }) => id);
const pick = (library: Library, id: string, route: Route) =>
    withPickedHeadphone(library, id, { route, connection: 9, nowMs: NOON_MS });

test('the free tier holds two headphones', () => {
    expect(canAddHeadphone(libraryOf({ a: WIRED }), FREE)).toBe(true);
    expect(canAddHeadphone(libraryOf({ a: WIRED, b: DONGLE }), FREE)).toBe(false);
    expect(canAddHeadphone(THREE, PRO)).toBe(true);
});

test('after a lapse the two most recently used stay unlocked, even if the clock was set back', () => {
    expect(unlockedIds(THREE)).toEqual(['b', 'c']);
    expect(unlockedIds(withHeardHeadphone(THREE, 'a', 0))).toEqual(['a', 'c']);
    expect(unlockedHeadphones(THREE.headphones, PRO)).toHaveLength(3);
});

test('a port keeps its latest pick', () => {
    expect(links(libraryOf({ a: WIRED, b: WIRED }))).toEqual([null, 'wired']);
    expect(links(pick(THREE, 'a', DONGLE))).toEqual(['usb:Dongle', null, 'bluetooth:C']);
});

test('adding a headphone does not take the Bluetooth device that is being worn', () => {
    const library = libraryOf({ a: WIRED, worn: bluetooth('C'), spare: bluetooth('C') });
    expect(links(library)).toEqual(['wired', 'bluetooth:C', null]);
    expect(library.active_headphone_id).toBe('worn');
    expect(unlockedIds(library)).toEqual(['a', 'worn']);
});

test('a new output is offered the unlinked headphones, then those on other ports', () => {
    const { headphones } = libraryOf({ jack: WIRED, buds: bluetooth('C'), spare: SPEAKER });
    expect(movableHeadphones(headphones).map(({ id }) => id)).toEqual(['spare', 'jack']);
});

test('a pick on the speaker links nothing', () => {
    expect(libraryOf({ a: SPEAKER })).toMatchObject({
        headphones: [{ link_kind: 'none' }],
        active_headphone_id: 'a',
        picked_connection: null,
    });
});

test('a device known only by name is one device with the one at its address', () => {
    const byName = { ...bluetooth('C'), key: 'name:C' };
    expect(links(pick(THREE, 'a', byName))).toEqual(['name:C', 'usb:Dongle', null]);
});

test('a device is dismissed once, and a pick takes that back', () => {
    const dismissed = withDismissal(withDismissal(THREE, bluetooth('D'), NOON_MS), bluetooth('D'), NOON_MS);
    expect(dismissed.dismissed).toHaveLength(1);
    expect(pick(dismissed, 'a', bluetooth('D')).dismissed).toEqual([]);
});

test('one headphone at most is the Run trigger', () => {
    expect(withRunTrigger(withRunTrigger(THREE, 'a'), 'b').headphones.map(({ run_trigger }) => run_trigger)).toEqual([
        false,
        true,
        false,
    ]);
});

test('an uncorrected output is told why', () => {
    const why = (route: Route, isBypassed = false) => outputNotice(route, THREE.headphones, FREE, isBypassed).kind;
    expect([why(WIRED), why(DONGLE), why(bluetooth('D'))]).toEqual(['locked', 'manual', 'unknown']);
    expect([why(SPEAKER, true), why(SPEAKER), why({ ...SPEAKER, kind: 'other' })]).toEqual([
        'speaker',
        'speakerEq',
        'untouched',
    ]);
});

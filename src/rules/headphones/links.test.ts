import type { Library } from '../../types/library';
import type { Route } from '../../types/plan';
import { withNewHeadphone } from '../library';
import { bluetooth, DONGLE, libraryOf, NOON_MS, SPEAKER, WIRED } from '../testing/records';
import { withDismissal, withLink, withoutDismissal, withoutLink } from './links';

const CANS = bluetooth('Cans');
const CAR: Route = { ...bluetooth('Car'), mayAsk: false, isLoudspeaker: true };
const TWO = libraryOf({ jack: WIRED, cans: CANS });

const on = (route: Route) => ({ route, connection: 9, nowMs: NOON_MS });
const byName = (route: Route): Route => ({ ...route, key: `name:${route.name}` });
const keys = ({ headphones }: Library) => headphones.map(({ links }) => links.map(({ key }) => key).join());
const link = (library: Library, id: string, route: Route) => withLink(library, id, route, on(route));
const add = (library: Library, route: Route, output?: Route) =>
    withNewHeadphone(library, { id: 'new', label: 'New', model: null, output }, on(route));

describe('a new headphone', () => {
    test('takes a present output that nobody has', () => {
        expect(keys(add(TWO, DONGLE))).toEqual(['wired', 'bluetooth:Cans', 'usb:Dongle']);
    });

    const dismissed = withDismissal(TWO, bluetooth('Van'), NOON_MS);
    test.each(
        Object.entries({
            'a linked jack': WIRED,
            'a linked Bluetooth device': CANS,
            'that device with its address hidden': byName(CANS),
            'a dismissed device': bluetooth('Van'),
            'that one with its address hidden': byName(bluetooth('Van')),
            'a car': CAR,
            'the speaker': SPEAKER,
        }),
    )('does not take %s', (_, route) => {
        const library = add(dismissed, route);
        expect(keys(library)).toEqual(['wired', 'bluetooth:Cans', '']);
        expect([library.picked, library.dismissed]).toEqual([dismissed.picked, dismissed.dismissed]);
    });

    test('does not take a nameless output that another was picked for', () => {
        const nameless = { ...DONGLE, key: null, name: null };
        expect(add(link(TWO, 'jack', nameless), nameless).picked).toEqual({ headphone_id: 'jack', connection: 9 });
    });

    test('takes the output that it was picked for after that dropped, and not the one that is left', () => {
        const library = add(TWO, DONGLE, bluetooth('Buds'));
        expect(keys(library)[2]).toBe('bluetooth:Buds');
        expect(library.picked).toEqual(TWO.picked);
    });
});

describe('linking', () => {
    test('keeps the other links of both headphones', () => {
        const library = link(link(TWO, 'jack', DONGLE), 'cans', WIRED);
        expect(keys(library)).toEqual(['usb:Dongle', 'bluetooth:Cans,wired']);
    });

    test('adds a second address, and never the same output twice', () => {
        const second = { ...CANS, key: 'bluetooth:LE' };
        const library = [second, second, byName(CANS)].reduce((before, route) => link(before, 'cans', route), TWO);
        expect(keys(library)[1]).toBe('bluetooth:Cans,bluetooth:LE');
    });

    test('treats a device known only by name as the one at its address', () => {
        expect(keys(link(TWO, 'jack', byName(CANS)))).toEqual(['wired,name:Cans', '']);
    });

    test('works by hand in a car, and never on the speaker', () => {
        expect(keys(link(TWO, 'jack', CAR))[0]).toBe('wired,bluetooth:Car');
        expect(link(TWO, 'jack', SPEAKER)).toBe(TWO);
    });
});

test('unlinking drops one link, and ends the pick only if that output is playing', () => {
    const library = link(TWO, 'cans', DONGLE);
    const [wireless, dongle] = library.headphones[1].links;
    expect(withoutLink(library, 'cans', wireless, DONGLE)).toMatchObject({
        headphones: [{}, { links: [dongle] }],
        picked: library.picked,
    });
    expect(withoutLink(library, 'cans', dongle, DONGLE).picked).toBeNull();
});

test('a device is dismissed once, until that is cleared or it is linked', () => {
    const library = [DONGLE, DONGLE, CAR].reduce((before, route) => withDismissal(before, route, NOON_MS), TWO);
    expect(library.dismissed).toHaveLength(2);
    expect(link(library, 'jack', DONGLE).dismissed).toMatchObject([{ device_name: 'Car' }]);
    expect(withoutDismissal(library, 'bluetooth:Car').dismissed).toMatchObject([{ device_name: 'Dongle' }]);
});

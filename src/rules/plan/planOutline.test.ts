import { planWording } from '../../i18n/planWording';
import { UNCORRECTED } from '../../types/plan';
import type { Conditions, Route } from '../../types/plan';
import type { UserData } from '../../types/userData';
import { HOUR_MS, isoOf } from '../../utils/time';
import { withUnlock } from '../access';
import { INITIAL_EQ } from '../eq';
import { withDismissal } from '../headphones/links';
import { withAutoSwitch, withHeadphoneChange, withoutHeadphone, withRunTrigger } from '../library';
import { outlinePlan } from './planOutline';
import { INITIAL_SCENES } from '../scenes';
import { lookUp, NO_TRIGGERS } from './lookUp';
import { engineInUse, INITIAL_SETTINGS } from '../settings';
import { bluetooth, dataOf, DONGLE, libraryOf, LIFETIME, NOON_MS, SPEAKER, WIRED } from '../testing/records';

const BUDS = bluetooth('Buds');
const library = libraryOf({ hd600: DONGLE, buds: BUDS });
const grants = { entitlement: LIFETIME, unlocks: [] };
const scenes = { ...INITIAL_SCENES, schedule: { ...INITIAL_SCENES.schedule, enabled: true } };
const at = (hour: number) => NOON_MS + (hour - 12) * HOUR_MS;

const outline = (data: Partial<UserData>) =>
    outlinePlan(dataOf(data), NOON_MS, planWording(data.settings?.notification_style ?? 'detailed'));

/** What the service would do, later and on its own, with a plan made at noon. */
const choose = (data: Partial<UserData>, route: Route, changes: Partial<Conditions> = {}) =>
    lookUp(outline({ library, ...data }).rules, {
        nowMs: NOON_MS,
        utcOffsetMinutes: 0,
        route,
        connection: 99,
        volumeDb: 0,
        trigger: NO_TRIGGERS,
        ...changes,
    });

describe('outputs', () => {
    test('a known device applies its headphone on the free tier, with a toast', () => {
        expect(choose({}, BUDS)).toMatchObject({
            owner: 'buds',
            output: { appliedMessage: 'Applied buds' },
            statusText: 'buds · Everyday',
        });
        expect(choose({}, DONGLE).owner).toBe('hd600');
    });

    test('an unknown device gets no correction and is asked about until dismissed', () => {
        expect(choose({}, WIRED)).toMatchObject({ owner: UNCORRECTED, shouldAsk: true });
        expect(choose({ library: withDismissal(library, WIRED, NOON_MS) }, WIRED)).toMatchObject({
            owner: UNCORRECTED,
            shouldAsk: false,
        });
    });

    test('the speaker is bypassed, and gets the EQ alone when that is set', () => {
        expect(choose({}, SPEAKER).owner).toBeNull();
        const settings = { ...INITIAL_SETTINGS, speaker_eq: true };
        expect(choose({ settings }, SPEAKER).owner).toBe(UNCORRECTED);
        expect(outline({ library, settings }).recipes.get(UNCORRECTED)![0].soundSettings.filters).toEqual([]);
    });

    test('without the Bluetooth permission nothing is asked, and a pick by hand holds', () => {
        const hidden = { ...bluetooth('Cans'), key: 'name:Cans', mayAsk: false };
        expect(choose({}, hidden).shouldAsk).toBe(false);
        expect(choose({ library: libraryOf({ cans: hidden }) }, hidden).owner).toBe('cans');
    });

    test('with auto off, a headphone stays for this connection and not for the next', () => {
        const manual = { library: withAutoSwitch(library, 'buds', false, 7) };
        expect(choose(manual, BUDS, { connection: 7 }).owner).toBe('buds');
        expect(choose(manual, BUDS, { connection: 9 })).toMatchObject({ owner: UNCORRECTED, shouldAsk: false });
    });

    test('deleting the active headphone leaves no correction', () => {
        expect(choose({ library: withoutHeadphone(library, 'buds') }, BUDS, { connection: 1 }).owner).toBe(UNCORRECTED);
    });

    test('a locked headphone gets no correction and no question', () => {
        const three = libraryOf({ oldest: WIRED, hd600: DONGLE, buds: BUDS });
        expect(choose({ library: three }, WIRED)).toMatchObject({ owner: UNCORRECTED, shouldAsk: false });
    });

    test('a name with markup or placeholders stays text, unless the notification is discreet', () => {
        const label = '<b>$& {{label}} $t(common.ok)</b>';
        const named = withHeadphoneChange(library, 'buds', { label });
        expect(choose({ library: named }, BUDS)).toMatchObject({
            statusText: `${label} · Everyday`,
            output: { appliedMessage: `Applied ${label}` },
        });
        const settings = { ...INITIAL_SETTINGS, notification_style: 'discreet' as const };
        expect(choose({ library: named, settings }, BUDS).statusText).toBe('Tuning your sound');
    });
});

describe('scenes', () => {
    test('the night crosses midnight, every day', () => {
        const sceneAt = (hour: number) => choose({ grants, scenes }, BUDS, { nowMs: at(hour) }).scene;
        expect([21.99, 22, 27, 30, 47].map(sceneAt)).toEqual(['everyday', 'night', 'night', 'everyday', 'night']);
    });

    test('the Run trigger beats the scene on connect, which beats the schedule', () => {
        const commuting = withHeadphoneChange(library, 'buds', { scene_on_connect: 'commute' });
        const atNight = { nowMs: at(23) };
        expect(choose({ grants, scenes, library: commuting }, BUDS, atNight).scene).toBe('commute');
        expect(choose({ grants, scenes, library: withRunTrigger(commuting, 'buds') }, BUDS, atNight).scene).toBe('run');
    });

    test('a choice holds until the next trigger', () => {
        const chosen = { ...scenes, scene_id: 'commute' as const, hold: { since: isoOf(at(23)), trigger_count: 0 } };
        const data = { grants, scenes: chosen, library: withRunTrigger(library, 'buds') };
        expect([24, 31, 46].map((hour) => choose(data, DONGLE, { nowMs: at(hour) }).scene)).toEqual([
            'commute',
            'commute',
            'night',
        ]);
        expect(choose(data, BUDS, { nowMs: at(24) }).scene).toBe('run');
    });

    test('without Pro no trigger fires, and a locked choice gives Everyday', () => {
        const data = { scenes: { ...scenes, scene_id: 'night' as const }, library: withRunTrigger(library, 'buds') };
        expect(choose(data, BUDS, { nowMs: at(23) }).scene).toBe('everyday');
    });
});

describe('expiries', () => {
    const eq = { ...INITIAL_EQ, bass_tuner_db: 9, night_loudness: true };
    const unlocked = withUnlock(withUnlock(dataOf().grants, 'bass', NOON_MS - 1000), 'night', NOON_MS);

    test('the plan carries the sound that follows each unlock', () => {
        const { rules, recipes } = outline({ library, eq, grants: unlocked });
        expect(rules.eras.map(({ untilMs }) => untilMs)).toEqual([at(13) - 1000, at(13), null]);
        const soundSettingsList = rules.eras.map(({ toneIndex }) => recipes.get('buds')![toneIndex].soundSettings);
        expect(soundSettingsList.map(({ bassTunerDb, hasLoudness }) => [bassTunerDb, hasLoudness])).toEqual([
            [9, true],
            [0, true],
            [0, false],
        ]);
    });

    test('an unlock that changes no tone costs no fit', () => {
        expect(outline({ library, grants: unlocked }).recipes.get('buds')).toHaveLength(1);
    });
});

test('a phone that refuses the full engine gets the basic one', () => {
    const phone = { defaultEngine: 'basic', isFullEngineRefused: false } as const;
    expect([engineInUse('auto', phone), engineInUse('full', phone)]).toEqual(['basic', 'full']);
    expect(engineInUse('full', { ...phone, isFullEngineRefused: true })).toBe('basic');
});

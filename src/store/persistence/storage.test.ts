import { toneGainDb } from '../../dsp/testing/render';
import { modelOf } from '../../rules/testing/records';
import { appRig } from '../testing/appRig';
import { FORMAT_1, format1Texts } from '../testing/format1';
import { FORMAT_2, format2Texts } from '../testing/format2';

const { headphones: LIBRARY, ...OTHERS } = FORMAT_1;
const setAside = (texts: Map<string, string>) =>
    [...texts].filter(([key]) => key.startsWith('set-aside/')).map(([, text]) => text);

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

test('stored format 1 migrates whole, and is rewritten only once', async () => {
    const [desk, buds] = LIBRARY.headphones.map(
        ({ model_id, link_kind, link_key, device_name, last_used_at, ...kept }) => ({
            ...kept,
            imported: null,
            target_bass_db: 0,
        }),
    );
    const migrated = {
        ...OTHERS,
        library: {
            headphones: [
                { ...desk, links: [{ kind: 'wired', key: 'wired', name: null }] },
                { ...buds, links: [{ kind: 'bluetooth', key: 'bluetooth:00:11:22:AA:BB:CC', name: 'Sport Buds' }] },
            ],
            dismissed: LIBRARY.dismissed,
            picked: { headphone_id: desk.id, connection: 3 },
        },
        usage: { heard_ids: [desk.id, buds.id] },
    };
    const rig = appRig(format1Texts());
    for (const isFirst of [true, false]) {
        rig.disk.writeCount = 0;
        const app = rig.launch();
        await app.loadUserData();
        await rig.pass();
        expect(app.readUserData()).toMatchObject(migrated);
        expect(app.storage()).toMatchObject({ status: 'ready', hasSetAside: false, hasRestored: false });
        expect(rig.disk.writeCount > 0).toBe(isFirst);
    }
});

test.each([1, 2, 3])('a migration cut off after %d writes keeps the order of use', async (writeCount) => {
    const rig = appRig(format1Texts());
    const { setItem } = rig.disk;
    rig.disk.setItem = (key, text) => (rig.disk.writeCount < writeCount ? setItem(key, text) : new Promise(() => {}));
    await rig.launch().loadUserData();
    await rig.pass();

    const app = rig.launch();
    await app.loadUserData();
    expect(app.readUserData().usage.heard_ids).toEqual(LIBRARY.headphones.map(({ id }) => id));
});

test('stored format 2 opens whole, and is not rewritten', async () => {
    const { headphones: library, ...others } = FORMAT_2;
    const rig = appRig(format2Texts());
    const app = rig.launch();
    await app.loadUserData();
    await rig.pass();
    expect(app.readUserData()).toMatchObject({ library, ...others });
    expect(Object.fromEntries(rig.disk.texts)).toEqual(format2Texts());
});

test('an unlinked format-1 headphone gets no link, and a format-1 "last heard" is no pick', async () => {
    const spare = { ...LIBRARY.headphones[0], link_kind: 'none', link_key: null };
    const state = { ...LIBRARY, headphones: [spare], picked_connection: null };
    const app = await appRig({ headphones: JSON.stringify({ state, version: 1 }) }).open();
    expect(app.library()).toMatchObject({ headphones: [{ links: [] }], picked: null });
    expect(app.storage().hasSetAside).toBe(false);
});

test('hearing another headphone leaves the library as it is', async () => {
    const rig = appRig();
    const app = await rig.install();
    const wired = app.library().add('Wired', modelOf('hd600'));
    rig.phoneState.connect({ kind: 'bluetooth', name: 'Buds' });
    await rig.pass();
    const buds = app.library().add('Buds', modelOf('wh1000xm4'));
    await rig.pass();

    const [library, setItem, sendPlan] = [
        app.library(),
        jest.spyOn(rig.disk, 'setItem'),
        jest.spyOn(rig.service, 'sendPlan'),
    ];
    rig.phoneState.connect({ kind: 'wired' });
    await rig.pass();
    expect(app.readUserData().usage.heard_ids).toEqual([wired, buds]);
    expect(app.library()).toBe(library);
    expect(setItem.mock.calls.map(([key]) => key)).toEqual(['usage', 'last-good/usage']);
    expect(sendPlan).not.toHaveBeenCalledWith(expect.anything(), 'user');
});

describe('the last good copy', () => {
    const DAMAGE = {
        'a lost brace': (text: string) => text.slice(1),
        'a lost sign, which still parses': (text: string) => text.replace('"gain_db":-4', '"gain_db":4'),
        'a write cut short': (text: string) => text.slice(0, 200),
    };

    test.each(Object.entries(DAMAGE))('undoes %s, with the latest edit, and says so once', async (_, damage) => {
        const rig = appRig(format1Texts());
        const before = await rig.open();
        before.library().rename(LIBRARY.headphones[0].id, 'Renamed');
        await rig.pass();
        const damaged = damage(rig.disk.texts.get('headphones')!);
        rig.disk.texts.set('headphones', damaged);

        const after = await rig.open();
        expect(after.library().headphones).toEqual(before.library().headphones);
        expect(after.storage()).toMatchObject({ hasRestored: true, hasSetAside: false });
        expect(setAside(rig.disk.texts)).toEqual([damaged]);
        expect((await rig.open()).storage().hasRestored).toBe(false);
    });

    test('is passed over when it is damaged too', async () => {
        const rig = appRig(format2Texts());
        const text = rig.disk.texts.get('eq')!;
        rig.disk.texts.set('eq', text.replace('"limiter"', '"limitr"'));
        rig.disk.texts.set('last-good/eq', text.slice(0, 50));
        const app = await rig.open();
        expect(app.eq().presets).toEqual(FORMAT_2.eq.presets);
        expect(app.storage()).toMatchObject({ hasRestored: false, hasSetAside: true });
    });

    test('is itself mended at the next start, and then stands in for a lost key', async () => {
        const rig = appRig(format1Texts());
        await rig.open();
        rig.disk.texts.set('last-good/headphones', '{"sta');
        expect((await rig.open()).storage().hasRestored).toBe(false);
        rig.disk.texts.delete('headphones');
        expect((await rig.open()).library().headphones).toHaveLength(2);
    });
});

test('a headphone whose model is in no catalogue keeps its correction', async () => {
    const rig = appRig({ headphones: format1Texts().headphones });
    await rig.install();
    const effect = rig.phone.settledEffect()!;
    expect(toneGainDb(effect, 3000) - toneGainDb(effect, 700)).toBeCloseTo(-4 * 0.75, 0);
});

test('everything that the user set survives a restart', async () => {
    const rig = appRig();
    const before = await rig.install();
    await before.grants().purchase('lifetime');
    before.library().setStrength(before.library().add('Mine', modelOf('hd600'))!, 0.4);
    before.eq().setBand(2, 3);
    before.eq().savePreset('Warm');
    before.scenes().chooseScene('night');
    before.settings().change({ speaker_eq: true });
    await rig.pass();

    const after = await rig.open();
    const [was, is] = [before, after].map((app) => JSON.parse(JSON.stringify(app.readUserData())));
    expect(is).toEqual(was);
    expect(after.audio().status).toBe('on');
    expect(after.storage().hasSetAside).toBe(false);
});

test('one damaged record takes no other with it, and is set aside once', async () => {
    const texts = format1Texts();
    const damaged = texts.headphones.replace('"strength":0.75', '"strength":"loud"');
    const rig = appRig({ ...texts, headphones: damaged });
    const app = await rig.open();
    expect(app.library()).toMatchObject({ headphones: [{ label: 'Running buds' }], dismissed: LIBRARY.dismissed });
    expect(app.storage().hasSetAside).toBe(true);

    expect((await rig.open()).storage().hasSetAside).toBe(false);
    expect(setAside(rig.disk.texts)).toEqual([damaged]);
});

test('a damaged field takes its default, and the presets beside it stay', async () => {
    const texts = format1Texts();
    const app = await appRig({ ...texts, eq: texts.eq.replace('"bass_tuner_db":4.5', '"bass_tuner_db":90') }).open();
    expect(app.eq()).toMatchObject({ ...FORMAT_1.eq, bass_tuner_db: 0 });
});

test.each(['', 'null', '[]', '{"state":{"pres', '{"version":1,"state":7}', '{"version":"1"}'])(
    '%j is set aside whole',
    async (eq) => {
        const rig = appRig({ ...format1Texts(), eq });
        const app = await rig.open();
        expect(setAside(rig.disk.texts)).toEqual([eq]);
        expect(app.eq().preset_id).toBe('flat');
        expect(app.library().headphones).toHaveLength(2);
    },
);

test('damage that cannot be set aside is not written over', async () => {
    const rig = appRig({ eq: '{"state":{"pres' });
    rig.disk.isFull = true;
    const app = await rig.open();
    rig.disk.isFull = false;
    app.eq().setBand(1, 3);
    await rig.pass(10_000);
    expect(app.storage().status).toBe('unreadable');
    expect(rig.disk.texts.get('eq')).toBe('{"state":{"pres');
});

test('data from a newer version is never written over, and no plan is made from it', async () => {
    const stored = { ...format1Texts(), eq: '{"state":{"future":true},"version":3}' };
    const rig = appRig(stored);
    const sendPlan = jest.spyOn(rig.service, 'sendPlan');
    const app = await rig.open();
    app.eq().setBand(1, 3);
    app.library().clearDismissal('usb:Car dock');
    await rig.pass(10_000);
    expect(app.storage().status).toBe('newer');
    expect(Object.fromEntries(rig.disk.texts)).toEqual(stored);
    expect(sendPlan).not.toHaveBeenCalled();
});

test('nothing is written before loading has finished, and a failed load can be retried', async () => {
    const rig = appRig(format1Texts());
    const app = rig.launch();
    app.library().clearDismissal('usb:Car dock');
    rig.disk.isUnreadable = true;
    expect(await app.startUp()).toBe(false);
    await rig.pass();
    expect(rig.disk.writeCount).toBe(0);

    rig.disk.isUnreadable = false;
    expect(await app.startUp()).toBe(true);
    expect(app.library().dismissed).toEqual(LIBRARY.dismissed);
});

test('a failed write is shown, and retried until it lands', async () => {
    const rig = appRig();
    const app = await rig.install();
    rig.disk.isFull = true;
    app.eq().savePreset('Kept');
    await rig.pass(12_000);
    expect(app.storage().hasUnsaved).toBe(true);

    rig.disk.isFull = false;
    await rig.pass(6000);
    expect(app.storage().hasUnsaved).toBe(false);
    expect((await rig.open()).eq().presets).toMatchObject([{ name: 'Kept' }]);
});

test('"Delete all data" leaves the entitlement and nothing else, in the app and in the service', async () => {
    const rig = appRig({ ...format1Texts(), 'set-aside/eq/2027': 'Late jazz' });
    const app = await rig.install();
    await app.deleteAllData();
    await rig.pass();

    const { texts } = rig.phone.storage as unknown as { texts: Map<string, string> };
    expect([...rig.disk.texts.values(), ...texts.values()].join()).not.toMatch(/Desk|Late jazz|Car dock|Sport Buds/);
    const reopened = await rig.open();
    expect(reopened.grants()).toMatchObject({ entitlement: FORMAT_1.grants.entitlement, unlocks: [] });
    expect([reopened.audio().status, reopened.settings().is_onboarded]).toEqual(['off', false]);
});

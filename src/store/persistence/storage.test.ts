import { toneGainDb } from '../../dsp/testing/render';
import { modelOf } from '../../rules/testing/records';
import { appRig } from '../testing/appRig';
import { FORMAT_1, format1Texts } from '../testing/format1';

const { headphones: LIBRARY, ...OTHERS } = FORMAT_1;
const setAside = (texts: Map<string, string>) =>
    [...texts].filter(([key]) => key.startsWith('set-aside/')).map(([, text]) => text);

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

test('stored format 1 opens whole, and is not rewritten', async () => {
    const rig = appRig(format1Texts());
    // Within the hour of its unlock, which is dropped once it has ended.
    rig.phoneState.set({ clockOffsetMs: Date.parse('2027-01-06T09:30Z') - rig.phoneState.nowMs() });
    const app = await rig.open();
    expect(app.readUserData()).toMatchObject(OTHERS);
    expect(app.storage()).toMatchObject({ status: 'ready', hasSetAside: false });
    expect(rig.disk.texts.get('headphones')).toBe(format1Texts().headphones);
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
    app.library().clearDismissed();
    await rig.pass(10_000);
    expect(app.storage().status).toBe('newer');
    expect(Object.fromEntries(rig.disk.texts)).toEqual(stored);
    expect(sendPlan).not.toHaveBeenCalled();
});

test('nothing is written before loading has finished, and a failed load can be retried', async () => {
    const rig = appRig(format1Texts());
    const app = rig.launch();
    app.library().clearDismissed();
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

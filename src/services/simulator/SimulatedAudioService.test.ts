// What only the simulated phone does. The scenarios cover what it shares with the Kotlin service.
import { planWith } from '../../rules/testing/vectors';
import { memoryStorage, phoneRig } from './testing/phoneRig';

const DONGLE = { kind: 'usb', name: 'Dongle' } as const;

const planAt = (db: number) => planWith({ 'sounds.hd600.0.mixes.0.inputGainDb': [db, db] });

const playingPhone = async () => {
    const phone = phoneRig();
    phone.phoneState.requestPermission('notifications');
    await phone.service.sendPlan(planAt(-6), 'user');
    await phone.service.setEnabled(true);
    phone.phoneState.connect(DONGLE);
    phone.setPlaying(true);
    phone.pass(1000);
    return phone;
};

test('a change of sound updates the live effect, and only a change of engine replaces it', async () => {
    const { service, commands, settledEffect } = await playingPhone();
    const creations = () => commands.filter(({ kind }) => kind === 'create').length;
    await service.sendPlan(planAt(-8), 'user');
    expect([settledEffect()?.inputGainDb, creations()]).toEqual([[-8, -8], 1]);
    await service.sendPlan(planWith({ 'sounds.hd600.0.frameMs': 40 }), 'user');
    expect([settledEffect()?.frameMs, creations()]).toEqual([40, 2]);
});

test('a flood of plans becomes one update in 50 ms, and the last one wins', async () => {
    const { service, commands, settledEffect } = await playingPhone();
    commands.length = 0;
    for (const db of [-7, -8, -9, -10]) await service.sendPlan(planAt(db), 'slide');
    expect(commands).toHaveLength(1);
    expect(settledEffect()?.inputGainDb).toEqual([-10, -10]);
});

test('without the notification permission it runs and shows nothing', async () => {
    const { service, phoneState, settledEffect } = await playingPhone();
    expect(service.surfaces.getState().status?.text).toBe('HD 600 · Everyday');
    phoneState.refusePermission('notifications', true);
    expect(phoneState.requestPermission('notifications')).toBe('denied');
    expect(settledEffect()?.inputGainDb).toEqual([-6, -6]);
    expect(service.surfaces.getState().status).toBeNull();
});

test('a toast goes after two seconds', async () => {
    const { service, pass } = await playingPhone();
    pass(1399);
    expect(service.surfaces.getState().toast).toBe('Applied HD 600');
    pass(1);
    expect(service.surfaces.getState().toast).toBeNull();
});

test('a phone that ignores the effect reports nothing amiss', async () => {
    const { service, phoneState, settledEffect } = await playingPhone();
    const before = await service.read();
    phoneState.set({ ignoresEffect: true });
    expect(settledEffect()).toBeNull();
    expect(await service.read()).toEqual(before);
});

test('a phone stored in format 1 keeps the headphone that was picked for its connection', async () => {
    const storage = memoryStorage();
    const documents = {
        handset: { device: DONGLE, connection: 7 },
        service: { isOn: true, isCompatMode: false, trigger: { key: null, count: 4 }, isPending: false },
        plan: planWith({ 'eras.1.outputs.1.isAuto': false, 'eras.1.pick': { headphoneId: 'hd600', connection: 7 } }),
    };
    for (const [name, json] of Object.entries(documents))
        storage.setItem(`simulated-phone/${name}`, JSON.stringify(json));
    const { service, settledEffect } = phoneRig(storage);
    expect(settledEffect()?.inputGainDb).toEqual([-6, -6]);
    expect(await service.read()).toMatchObject({ connection: 7, trigger: { count: 4 }, planProblem: null });
});

import { CORRECTIONS } from '../../dsp/testing/soundSettings';
import { speechGainDb } from './gain/gains';
import type { Plan } from '../../types/plan';
import { HOUR_MS } from '../../utils/time';
import { memoryStorage, NOON_MS, phoneRig } from './testing/phoneRig';
import { CORRECTED, periodOf, FLAT, HALF_CORRECTED, planOf, soundIn, tableOf } from './testing/plans';

const BUDS = { kind: 'bluetooth', name: 'Buds' } as const;

const playingPhone = async (plan = planOf(), storage = memoryStorage()) => {
    const phone = phoneRig(storage);
    phone.phoneState.requestPermission('bluetooth');
    phone.phoneState.requestPermission('notifications');
    await phone.service.sendPlan(plan, 'user');
    await phone.service.setEnabled(true);
    phone.setPlaying(true);
    return phone;
};

type Phone = Awaited<ReturnType<typeof playingPhone>>;

const expectUncorrected = ({ settledEffect }: Phone) =>
    expect(Math.max(...settledEffect()!.preEq.map(([, gainDb]) => Math.abs(gainDb)))).toBe(0);

afterEach(() => jest.restoreAllMocks());

describe('on and off', () => {
    test('starts Off on a wired output, with no effect and no question', async () => {
        const { service, commands } = phoneRig();
        await service.sendPlan(planOf({ eras: [periodOf({ outputs: [] })] }), 'user');
        expect(await service.read()).toMatchObject({
            status: 'off',
            route: { kind: 'wired', key: 'wired' },
            defaultEngine: 'full',
            pendingRoute: null,
        });
        expect(commands).toEqual([]);
    });

    test('Off gives the level back over about a second, and only then releases the effect', async () => {
        const { service, commands, settledEffect } = await playingPhone();
        expect(settledEffect()).toEqual(soundIn(CORRECTED).effect);
        await service.setEnabled(false);
        expect(service.surfaces.getState()).toMatchObject({ status: null, isTileOn: false, tileLabel: 'Off' });
        expect(settledEffect()).toBeNull();
        const [, firstWrite] = commands;
        expect(commands.at(-1)!.atMs - firstWrite.atMs).toBeGreaterThanOrEqual(900);
    });

    test('a change of sound updates the live effect, and only a change of engine replaces it', async () => {
        const { service, commands, settledEffect } = await playingPhone();
        const creations = () => commands.filter(({ kind }) => kind === 'create').length;
        await service.sendPlan(planOf({ sounds: { hd600: [HALF_CORRECTED] } }), 'user');
        expect(settledEffect()).toEqual(soundIn(HALF_CORRECTED).effect);
        expect(creations()).toBe(1);

        const full = tableOf({ filters: CORRECTIONS.hd600 }, 'full');
        await service.sendPlan(planOf({ sounds: { hd600: [full] } }), 'user');
        expect(settledEffect()).toEqual(soundIn(full).effect);
        expect(creations()).toBe(2);
    });

    test('a flood of plans becomes one update in 50 ms, and the last one wins', async () => {
        const { service, commands, settledEffect } = await playingPhone();
        for (const table of [FLAT, CORRECTED, FLAT, HALF_CORRECTED]) {
            await service.sendPlan(planOf({ sounds: { hd600: [table] } }), 'slide');
        }
        expect(commands.filter(({ kind }) => kind === 'write')).toHaveLength(1);
        expect(settledEffect()).toEqual(soundIn(HALF_CORRECTED).effect);
    });

    test('without the notification permission it runs and shows nothing', async () => {
        const { service, phoneState, settledEffect } = await playingPhone();
        expect(service.surfaces.getState().status?.text).toBe('HD 600 · Everyday');
        phoneState.refusePermission('notifications', true);
        expect(service.surfaces.getState().status).toBeNull();
        expect(settledEffect()).toEqual(soundIn(CORRECTED).effect);
    });
});

describe('routes', () => {
    test('an unknown output loses the correction and is asked about until it leaves', async () => {
        const phone = await playingPhone();
        const { service, phoneState } = phone;
        phoneState.connect(BUDS);
        expectUncorrected(phone);
        expect(await service.read()).toMatchObject({ connection: 1, pendingRoute: { name: 'Buds' } });
        expect(service.surfaces.getState().question).not.toBeNull();

        phoneState.connect({ kind: 'wired' });
        expect((await service.read()).pendingRoute).toBeNull();
        expect(service.surfaces.getState()).toMatchObject({ question: null, toast: 'Applied HD 600' });
        phone.pass(4000);
        expect(service.surfaces.getState().toast).toBeNull();
    });

    test('a closed or answered question comes back only with a new connection', async () => {
        const { service, phoneState } = await playingPhone();
        const pending = async () => (await service.read()).pendingRoute;
        phoneState.connect(BUDS);
        await service.clearPendingRoute();
        expect(await pending()).toBeNull();

        phoneState.connect(BUDS);
        await service.sendPlan(planOf({ silentKeys: [(await pending())!.key!] }), 'user');
        expect(await pending()).toBeNull();
        await service.sendPlan(planOf(), 'user');
        expect(await pending()).toBeNull();
    });

    test('the question waits in the notification while the panel covers the app', async () => {
        const { service, phoneState } = await playingPhone();
        phoneState.set({ isPanelOpen: true });
        phoneState.connect(BUDS);
        expect((await service.read()).pendingRoute).toBeNull();
        phoneState.set({ isPanelOpen: false });
        expect((await service.read()).pendingRoute).toMatchObject(BUDS);
    });

    test('without the Bluetooth permission the address is hidden and nothing is asked', async () => {
        const { service, phoneState } = await playingPhone();
        phoneState.refusePermission('bluetooth', true);
        expect(phoneState.requestPermission('bluetooth')).toBe('denied');
        phoneState.connect(BUDS);
        expect(await service.read()).toMatchObject({ route: { key: 'name:Buds', mayAsk: false }, pendingRoute: null });

        phoneState.refusePermission('bluetooth', false);
        expect(phoneState.requestPermission('bluetooth')).toBe('granted');
        expect((await service.read()).pendingRoute?.key).toMatch(/^bluetooth:/);
    });

    test('no toast shows while Off', async () => {
        const { service, phoneState } = await playingPhone();
        await service.setEnabled(false);
        phoneState.connect({ kind: 'wired' });
        expect(service.surfaces.getState().toast).toBeNull();
    });

    test('a change of route ends a comparison', async () => {
        const { service, phoneState, settledEffect } = await playingPhone();
        await service.compare(soundIn(HALF_CORRECTED));
        expect(settledEffect()).toEqual(soundIn(HALF_CORRECTED).effect);
        phoneState.connect({ kind: 'wired' });
        expect(settledEffect()).toEqual(soundIn(CORRECTED).effect);
    });
});

describe('sessions', () => {
    test('a player that announces no session is reached only in Compatibility mode', async () => {
        const { service, phoneState, settledEffect } = await playingPhone();
        expect((await service.read()).sessions).toHaveLength(1);
        phoneState.set({ isPlayerUnannounced: true });
        expect(await service.read()).toMatchObject({ sessions: [], isPlayingUntuned: true });
        expect(settledEffect()).toBeNull();

        await service.setCompatMode(true);
        expect(await service.read()).toMatchObject({ isCompatMode: true, isPlayingUntuned: false, sessions: [] });
        expect(settledEffect()).toEqual(soundIn(CORRECTED).effect);
    });

    test('a refused global effect leaves Compatibility mode off and the session tuned', async () => {
        const { service, phoneState, settledEffect } = await playingPhone();
        phoneState.set({ refusesGlobalEffect: true });
        await service.setCompatMode(true);
        expect(await service.read()).toMatchObject({ isCompatMode: false, isCompatRefused: true });
        expect(settledEffect()).toEqual(soundIn(CORRECTED).effect);
    });
});

describe('automatic changes', () => {
    const expiring = planOf({
        eras: [periodOf({ untilMs: NOON_MS + HOUR_MS }), periodOf({ toneIndex: 1 })],
        sounds: { hd600: [CORRECTED, FLAT] },
    });
    const riseDb = speechGainDb(soundIn(FLAT).effect) - speechGainDb(soundIn(CORRECTED).effect);

    test.each<[string, (phone: Phone) => void]>([
        ['a pause', ({ setPlaying }) => setPlaying(false)],
        ['a volume touch', ({ phoneState }) => phoneState.set({ volumeDb: -30 })],
        ['a change of route', ({ phoneState }) => phoneState.connect({ kind: 'wired' })],
    ])('an expiry keeps speech at its old level until %s', async (_, release) => {
        const phone = await playingPhone(expiring);
        phone.pass(HOUR_MS);
        phone.service.tick();
        expect(riseDb).toBeGreaterThan(3);
        expect(phone.settledEffect()!.inputGainDb[0]).toBeCloseTo(-riseDb);
        release(phone);
        expect(phone.settledEffect()).toEqual(soundIn(FLAT).effect);
    });

    test("an expiry that is due when the user's plan arrives is still held", async () => {
        const { service, pass } = await playingPhone(expiring);
        pass(HOUR_MS);
        await service.sendPlan(planOf({ sounds: { hd600: [FLAT] } }), 'user');
        expect((await service.read()).withheldDb).toBeCloseTo(-riseDb);
    });

    test('setting the clock starts the schedule', async () => {
        const night = { startMinute: 22 * 60, endMinute: 6 * 60 };
        const { service, phoneState } = await playingPhone(planOf({ eras: [periodOf({ night })] }));
        phoneState.setClock(NOON_MS + 11 * HOUR_MS);
        expect(service.surfaces.getState().status?.text).toBe('HD 600 · Night');
    });
});

describe('storage', () => {
    test('a restart brings back the state and the last saved plan, but not a slide', async () => {
        const { service, phoneState, storage } = await playingPhone();
        await service.setCompatMode(true);
        await service.sendPlan(planOf({ sounds: { hd600: [HALF_CORRECTED] } }), 'slide');
        expect(phoneRig(storage).settledEffect()).toEqual(soundIn(CORRECTED).effect);

        phoneState.connect(BUDS);
        expect(await phoneRig(storage).service.read()).toEqual({ ...(await service.read()), sessions: [] });
    });

    test.each([
        ['damaged', { ...planOf(), eras: [] }],
        ['newer', { version: 2 }],
    ])('a %s plan is reported and changes nothing', async (problem, plan) => {
        const { service, settledEffect } = await playingPhone();
        await expect(service.sendPlan(plan as Plan, 'user')).rejects.toThrow(problem);
        expect((await service.read()).planProblem).toBe(problem);
        expect(settledEffect()).toEqual(soundIn(CORRECTED).effect);
    });

    test('unreadable storage gives a new phone and reports the plan', async () => {
        const storage = memoryStorage();
        await playingPhone(planOf(), storage);
        for (const key of storage.texts.keys()) storage.setItem(key, '{"cut off');
        expect(await phoneRig(storage).service.read()).toMatchObject({ status: 'off', planProblem: 'damaged' });
    });

    test('a plan that cannot be saved applies, and is reported until one can', async () => {
        const { service, storage, settledEffect } = await playingPhone();
        jest.spyOn(console, 'warn').mockImplementation();
        jest.spyOn(storage, 'setItem').mockImplementationOnce(() => {
            throw new Error('Full');
        });
        const plan = planOf({ sounds: { hd600: [HALF_CORRECTED] } });
        await expect(service.sendPlan(plan, 'user')).rejects.toThrow('would not save');
        expect((await service.read()).planProblem).toBe('unsaved');
        expect(settledEffect()).toEqual(soundIn(HALF_CORRECTED).effect);
        await service.sendPlan(plan, 'automatic');
        expect((await service.read()).planProblem).toBeNull();
    });

    test('erasing switches off and leaves no headphone in storage', async () => {
        const storage = memoryStorage();
        const { service, settledEffect } = await playingPhone(planOf(), storage);
        await service.erase();
        expect(settledEffect()).toBeNull();
        expect([...storage.texts.values()].join()).not.toContain('hd600');
        expect((await phoneRig(storage).service.read()).status).toBe('off');
    });
});

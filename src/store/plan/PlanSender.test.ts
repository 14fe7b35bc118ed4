import { soundAt } from '../../dsp/effect/soundAt';
import { toneGainDb } from '../../dsp/testing/render';
import { CORRECTIONS, soundOf, soundSettingsOf } from '../../dsp/testing/soundSettings';
import { modelOf } from '../../rules/testing/records';
import { HOUR_MS } from '../../utils/time';
import { appRig } from '../testing/appRig';
import type { App } from '../testing/appRig';

const EVERYDAY = { scene: 'everyday', loudnessStep: 0 } as const;
const BUDS = { kind: 'bluetooth', name: 'Buds' } as const;

/** An HD 600 on the jack, which is playing, and a second headphone on Bluetooth. */
const listening = async () => {
    const rig = appRig();
    const app = await rig.install();
    rig.phoneState.connect(BUDS);
    await rig.pass();
    const buds = app.library().add('Buds', modelOf('wh1000xm4'))!;
    rig.phoneState.connect({ kind: 'wired' });
    await rig.pass();
    const wired = app.library().add('HD 600', modelOf('hd600'))!;
    rig.phone.setPlaying(true);
    await rig.pass();
    const sendPlan = jest.spyOn(rig.service, 'sendPlan');
    const sent = () => sendPlan.mock.calls.map(([{ sounds }, cause]) => [cause, ...Object.keys(sounds)]);
    const gainDb = (hz: number) => toneGainDb(rig.phone.settledEffect()!, hz);
    return { ...rig, app, buds, wired, sendPlan, sent, gainDb };
};

test('the sound now playing goes first, and the others follow together', async () => {
    const { app, pass, sent, wired, buds } = await listening();
    app.eq().setBand(5, 6);
    await pass();
    expect(sent()).toEqual([
        ['user', wired],
        ['automatic', 'uncorrected', buds],
    ]);
});

test('only what changed is fitted and sent again', async () => {
    const { app, pass, sent, wired, phoneState } = await listening();
    phoneState.set({ volumeDb: -30 });
    await pass(120_000);
    expect(sent()).toEqual([]);
    app.library().setStrength(wired, 0.5);
    await pass();
    expect(sent()).toEqual([['user', wired]]);
});

test('a relaunch sends no tables that the service already holds', async () => {
    const { open, sent } = await listening();
    await open();
    expect(sent()).toEqual([['automatic']]);
});

test('a relaunch sends the tables that a killed app left unsent', async () => {
    const { app, pass, open, sent, wired, buds } = await listening();
    app.eq().setBand(5, 6);
    await pass(100);
    app.library().slideStrength(wired, 0.2);
    await pass(100);
    await open();
    expect(sent().slice(2)).toEqual([
        ['automatic', wired],
        ['automatic', 'uncorrected', buds],
    ]);
});

test.each([44100, 96000])('an output at %d Hz gets tables fitted for that rate', async (sampleRate) => {
    const { app, pass, service, sendPlan, wired } = await listening();
    jest.spyOn(service, 'read').mockResolvedValue({ ...app.audio(), sampleRate });
    await app.audio().refresh();
    await pass();
    const fitted = (rate: number) => soundOf(soundSettingsOf({ filters: CORRECTIONS.hd600 }), 'full', EVERYDAY, rate);
    const sound = soundAt(sendPlan.mock.calls[0][0].sounds[wired][0], EVERYDAY);
    expect(sound).toEqual(fitted(sampleRate));
    expect(sound).not.toEqual(fitted(48000));
});

test("a connection and a lapse are never sent as the user's doing", async () => {
    const { app, pass, phoneState, sendPlan, sent } = await listening();
    await app.grants().purchase('monthly');
    app.library().add('Third', modelOf('earPods'));
    app.eq().change({ bass_tuner_db: 12 });
    await pass();
    sendPlan.mockClear();

    phoneState.connect(BUDS);
    await pass();
    await app.billing.lapse();
    await app.enterForeground();
    await pass();
    phoneState.connect({ kind: 'wired' });
    await pass();
    expect(new Set(sent().map(([cause]) => cause))).toEqual(new Set(['automatic']));
});

test.each([
    ['a band', (app: App) => app.eq().setBand(5, 6)],
    ['a scene', (app: App) => app.scenes().chooseScene('commute')],
    ['a drag', (app: App) => app.library().slideStrength(app.playing().headphoneId!, 0.5)],
])('%s ends Compare', async (_, change) => {
    const { app, pass, gainDb } = await listening();
    await app.audio().compare(soundOf(soundSettingsOf(), 'full'));
    await pass();
    expect(app.audio().isComparing).toBe(true);
    change(app);
    await pass();
    expect(app.audio().isComparing).toBe(false);
    expect(gainDb(30) - gainDb(500)).toBeGreaterThan(1);
});

test('a drag is heard at up to 20 steps a second, with fixed cutoffs and no write to storage', async () => {
    const { app, pass, sendPlan, wired, disk, gainDb, phone } = await listening();
    const cutoffs = () => phone.settledEffect()!.preEq.map(([hz]) => hz);
    const [cutoffsBefore, writesBefore] = [cutoffs(), disk.writeCount];
    for (let step = 99; step >= 0; step--) {
        app.library().slideStrength(wired, step / 100);
        await pass(10);
    }
    await pass(50);

    expect(sendPlan.mock.calls.map(([, cause]) => cause)).toEqual(Array(20).fill('slide'));
    expect(gainDb(40) - gainDb(1000)).toBeCloseTo(0, 1);
    expect([cutoffs(), disk.writeCount]).toEqual([cutoffsBefore, writesBefore]);
    app.library().setStrength(wired, 0);
    await pass();
    // The key, and its last good copy.
    expect(disk.writeCount).toBe(writesBefore + 2);
});

test('a drag that ends where it began restores the whole table', async () => {
    const { app, pass, sent, wired } = await listening();
    app.library().slideStrength(wired, 0.2);
    await pass();
    app.library().setStrength(wired, 1);
    await pass();
    expect(sent()).toEqual([
        ['slide', wired],
        ['user', wired],
    ]);
});

test('leaving the front finishes every fit at once', async () => {
    const { app, kill, phoneState, gainDb } = await listening();
    app.eq().setBand(5, -12);
    app.leaveForeground();
    kill();
    phoneState.connect(BUDS);
    expect(gainDb(1000) - gainDb(4000)).toBeLessThan(-8);
});

test.each(['open', 'closed'])(
    'an unlock that ends with the app %s is no louder until the volume is turned up',
    async (state) => {
        const { app, pass, kill, phoneState, gainDb } = await listening();
        await app.grants().watchVideo('bass');
        app.eq().change({ bass_tuner_db: 12 });
        await pass();
        const [midsDb, tiltDb] = [gainDb(1000), gainDb(40) - gainDb(1000)];
        if (state === 'closed') kill();

        phoneState.setClock(phoneState.nowMs() + HOUR_MS);
        await pass();
        expect(tiltDb - (gainDb(40) - gainDb(1000))).toBeGreaterThan(10);
        expect(gainDb(1000) - midsDb).toBeLessThan(0.5);
        phoneState.set({ volumeDb: -20 });
        expect(gainDb(1000) - midsDb).toBeLessThan(0.5);
        phoneState.set({ volumeDb: -16 });
        expect(gainDb(1000) - midsDb).toBeCloseTo(4, 0);
    },
);

test('a plan that the service refuses is shown and sent again', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { app, pass, sendPlan, gainDb } = await listening();
    sendPlan.mockRejectedValue(new Error('refused'));
    app.eq().setBand(5, -12);
    await pass();
    expect(app.plan().failures).toBeGreaterThan(0);

    sendPlan.mockRestore();
    await pass(11_000);
    expect(app.plan().failures).toBe(0);
    expect(gainDb(1000) - gainDb(250)).toBeLessThan(-8);
});

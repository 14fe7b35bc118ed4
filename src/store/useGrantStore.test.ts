import { DAY_MS, HOUR_MS, MINUTE_MS } from '../utils/time';
import { appRig } from './testing/appRig';

test('offline, nothing is bought or granted and the last entitlement stays', async () => {
    const rig = appRig();
    const app = await rig.install();
    await app.grants().purchase('monthly');
    await app.billing.lapse();
    rig.phoneState.set({ isOffline: true });

    const { loadOffers, purchase, restore, watchVideo } = app.grants();
    expect(await Promise.all([loadOffers(), purchase('lifetime'), restore(), watchVideo('bass')])).toEqual([
        null,
        null,
        'unavailable',
        'unavailable',
    ]);
    expect((await rig.open()).grants()).toMatchObject({ entitlement: { pro: true, kind: 'monthly' }, unlocks: [] });

    rig.phoneState.set({ isOffline: false });
    expect((await rig.open()).access().isPro).toBe(false);
});

test.each(['closed', 'unavailable'] as const)('a video that is %s grants nothing', async (result) => {
    const app = await appRig().install();
    app.ads.setNextResult(result);
    expect(await app.grants().watchVideo('bass')).toBe(result);
    expect(app.access().access.bass).toBe(false);
});

test('an unlock ends on the second while the app stays open', async () => {
    const rig = appRig();
    const app = await rig.install();
    await app.grants().watchVideo('bass');
    await rig.pass(HOUR_MS - 1000);
    expect(app.access().access.bass).toBe(true);
    await rig.pass(1000);
    expect(app.access().access.bass).toBe(false);
});

describe('setting the clock', () => {
    const start = async () => {
        const rig = appRig();
        const moveClock = async (byMs: number) => {
            rig.phoneState.set({ clockOffsetMs: rig.phoneState.state.clockOffsetMs + byMs });
            await rig.pass();
        };
        return { rig, app: await rig.install(), moveClock };
    };

    test('back does not revive an unlock, even after a restart', async () => {
        const { rig, app, moveClock } = await start();
        await app.grants().watchVideo('bass');
        await moveClock(61 * MINUTE_MS);
        await moveClock(-30 * MINUTE_MS);
        expect(app.access().access.bass).toBe(false);
        expect((await rig.open()).access().access.bass).toBe(false);
    });

    test.each([
        ['past the hour and back into it', [61 * MINUTE_MS, -30 * MINUTE_MS], false],
        ['back by a year', [-365 * DAY_MS], true],
    ])('%s, with the app closed, ends the sound of an unlock', async (_, movesMs, hasTimeLeft) => {
        const { rig, app, moveClock } = await start();
        const flat = rig.phone.settledEffect();
        await app.grants().watchVideo('bass');
        app.eq().change({ bass_tuner_db: 6 });
        await rig.pass();
        expect(rig.phone.settledEffect()?.mbc).not.toEqual(flat?.mbc);
        rig.kill();
        for (const byMs of movesMs) await moveClock(byMs);
        expect(rig.phone.settledEffect()?.mbc).toEqual(flat?.mbc);

        const reopened = await rig.open();
        expect(reopened.access().access.bass).toBe(hasTimeLeft);
        await reopened.grants().watchVideo('night');
        expect(reopened.access().access.night).toBe(true);
    });

    test('back does not revive a trial', async () => {
        const { rig, app, moveClock } = await start();
        await app.grants().purchase('yearly');
        await moveClock(4 * DAY_MS);
        await moveClock(-3 * DAY_MS);
        expect((await rig.open()).access().isPro).toBe(false);
    });

    test.each([30 * MINUTE_MS, 365 * DAY_MS])('back by %d ms leaves an unlock the time that it had', async (backMs) => {
        const { rig, app, moveClock } = await start();
        await app.grants().watchVideo('bass');
        await moveClock(40 * MINUTE_MS);
        rig.kill();
        await moveClock(-backMs);
        const reopened = await rig.open();
        await moveClock(19 * MINUTE_MS);
        expect(reopened.access().access.bass).toBe(true);
        await moveClock(2 * MINUTE_MS);
        expect(reopened.access().access.bass).toBe(false);
    });
});

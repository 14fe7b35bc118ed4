import { HOUR_MS } from '../utils/time';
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
        null,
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

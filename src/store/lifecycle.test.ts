import { toneGainDb } from '../dsp/testing/render';
import { modelOf } from '../rules/testing/records';
import { appRig } from './testing/appRig';

/** An HD 600 on the jack, with its strength slider held at 0%. */
const dragging = async () => {
    const rig = appRig();
    const app = await rig.install();
    const bassDb = () => toneGainDb(rig.phone.settledEffect()!, 40) - toneGainDb(rig.phone.settledEffect()!, 1000);
    rig.phoneState.connect({ kind: 'usb', name: 'Dongle' });
    await rig.pass();
    app.library().add('Spare', modelOf('hd600'));
    rig.phoneState.connect({ kind: 'wired' });
    await rig.pass();
    const id = app.library().add('HD 600', modelOf('hd600'))!;
    await rig.pass();
    const correctedDb = bassDb();
    app.library().slideStrength(id, 0);
    await rig.pass();
    expect(correctedDb - bassDb()).toBeGreaterThan(3);
    return { ...rig, app, id, bassDb, correctedDb };
};

test('leaving the front in mid-drag restores the stored sound, and the next change is heard', async () => {
    const { app, id, pass, bassDb, correctedDb } = await dragging();
    app.leaveForeground();
    expect(bassDb()).toBeCloseTo(correctedDb, 1);
    await app.enterForeground();
    app.library().remove(id);
    await pass();
    expect(bassDb()).toBeCloseTo(0, 1);
});

test('a drag follows a change of output, and leaves the strength of that headphone alone', async () => {
    const { app, id, pass, phoneState, service, bassDb, correctedDb } = await dragging();
    phoneState.connect({ kind: 'usb', name: 'Dongle' });
    await pass();
    const sendPlan = jest.spyOn(service, 'sendPlan');
    app.library().slideStrength(id, 0.1);
    await pass();
    expect(sendPlan.mock.calls.map(([{ sounds }]) => Object.keys(sounds))).toEqual([[app.library().headphones[0].id]]);
    expect(bassDb()).toBeCloseTo(correctedDb, 0);
});

test('after "Delete all data" the service gets its tables again, even those that did not change', async () => {
    const rig = appRig();
    const app = await rig.install();
    await app.deleteAllData();
    await app.settings().finishOnboarding();
    await rig.pass();
    expect(Object.keys((await rig.service.read()).fitKeys)).toEqual(['uncorrected']);
});

import { modelOf } from '../rules/testing/records';
import { appRig } from './testing/appRig';

test('a locked headphone cannot take an output', async () => {
    const rig = appRig();
    const app = await rig.install();
    await app.grants().purchase('monthly');
    const [, locked] = ['Heard', 'Locked', 'Newest'].map((label) => app.library().add(label, modelOf('hd600'))!);
    await app.billing.lapse();
    await app.grants().refreshEntitlement();
    const library = app.library();
    expect(library.pick(locked)).toBe(false);
    expect(app.library()).toBe(library);
});

test('switching automatic switching off keeps the correction until the next connection', async () => {
    const rig = appRig();
    const app = await rig.install();
    const id = app.library().add('HD 600', modelOf('hd600'))!;
    const replug = async () => {
        for (const kind of ['speaker', 'wired'] as const) {
            rig.phoneState.connect({ kind });
            await rig.pass();
        }
    };
    await replug();
    app.library().setAutoSwitch(id, false);
    expect(app.playing().headphoneId).toBe(id);
    await replug();
    expect(app.playing().headphoneId).toBeNull();
});

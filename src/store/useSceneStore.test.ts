import { modelOf } from '../rules/testing/records';
import { HOUR_MS } from '../utils/time';
import { appRig } from './testing/appRig';

/** With Pro, at noon. */
const proApp = async () => {
    const rig = appRig();
    const app = await rig.install();
    await app.grants().purchase('lifetime');
    const sceneAfter = async (hours: number) => {
        await rig.pass();
        rig.phoneState.setClock(rig.phoneState.nowMs() + hours * HOUR_MS);
        await rig.pass();
        return app.playing().scene;
    };
    return { rig, app, sceneAfter };
};

test('Night chosen before the schedule is on ends in the morning, and switching the schedule off does not revive it', async () => {
    const { app, sceneAfter } = await proApp();
    app.scenes().chooseScene('night');
    expect(await sceneAfter(48)).toBe('night');
    app.scenes().changeSchedule({ enabled: true });
    expect([await sceneAfter(0), await sceneAfter(17), await sceneAfter(1)]).toEqual(['night', 'night', 'everyday']);
    app.scenes().changeSchedule({ enabled: false });
    expect(await sceneAfter(0)).toBe('everyday');
});

test('Run chosen before the trigger is set ends when the earbuds disconnect, and can be chosen again', async () => {
    const { rig, app, sceneAfter } = await proApp();
    rig.phoneState.connect({ kind: 'bluetooth', name: 'Buds' });
    await rig.pass();
    const id = app.library().add('Buds', modelOf('earPods'));
    app.scenes().chooseScene('run');
    app.library().setRunTrigger(id);
    expect(await sceneAfter(0)).toBe('run');
    rig.phoneState.connect({ kind: 'wired' });
    expect(await sceneAfter(0)).toBe('everyday');
    app.scenes().chooseScene('run');
    expect(await sceneAfter(24)).toBe('run');
});

test('at night a changed schedule ends a choice by hand, and the same times saved again do not', async () => {
    const { app, sceneAfter } = await proApp();
    app.scenes().changeSchedule({ enabled: true });
    expect(await sceneAfter(11)).toBe('night');
    app.scenes().chooseScene('commute');
    app.scenes().changeSchedule({ night_start: '22:00' });
    expect(await sceneAfter(0)).toBe('commute');
    app.scenes().changeSchedule({ night_start: '21:00' });
    expect(await sceneAfter(0)).toBe('night');
});

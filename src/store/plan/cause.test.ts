import { modelOf } from '../../rules/testing/records';
import { HOUR_MS } from '../../utils/time';
import { appRig } from '../testing/appRig';
import type { App } from '../testing/appRig';

type Act = (app: App, rig: ReturnType<typeof appRig>) => unknown;

const BUDS = { kind: 'bluetooth', name: 'Buds' } as const;

/** The service refuses every plan here, so each change sends one, even a change that it could do without. */
const causesOf = async (act: Act) => {
    jest.spyOn(console, 'warn').mockImplementation();
    const rig = appRig();
    const app = await rig.install();
    for (const device of [BUDS, { kind: 'wired' }] as const) {
        rig.phoneState.connect(device);
        await rig.pass();
        app.library().add(device.kind, modelOf('hd600'));
    }
    await app.grants().watchVideo('bass');
    const sendPlan = jest.spyOn(rig.service, 'sendPlan').mockRejectedValue(new Error('refused'));
    app.eq().change({ bass_tuner_db: 12 });
    await rig.pass();
    sendPlan.mockClear();

    await act(app, rig);
    await rig.pass(2000);
    return [...new Set(sendPlan.mock.calls.map(([, cause]) => cause))];
};

test.each<[string, Act]>([
    ['a known headphone connecting', (_, { phoneState }) => phoneState.connect(BUDS)],
    ['a change of volume', (_, { phoneState }) => phoneState.set({ volumeDb: -30 })],
    ['an unlock ending', (_, { phoneState }) => phoneState.setClock(phoneState.nowMs() + HOUR_MS)],
])('%s is automatic', async (_, act) => {
    expect(await causesOf(act)).toEqual(['automatic']);
});

test.each<[string, Act]>([
    ['a scene', (app) => app.scenes().chooseScene('commute')],
    ['a setting', (app) => app.settings().change({ speaker_eq: true })],
    [
        'a band, with a report from the phone in the same turn',
        (app, { phoneState }) => {
            app.eq().setBand(5, 6);
            phoneState.set({ volumeDb: -30 });
        },
    ],
])("%s is the user's doing", async (_, act) => {
    expect(await causesOf(act)).toEqual(['user', 'automatic']);
});

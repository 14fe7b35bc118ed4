// ScenariosTest.kt runs the same files on the Kotlin service. Their README gives the format.
import { listShared, planWith, readShared } from '../../rules/testing/vectors';
import type { AudioSnapshot, PlanCause } from '../../types/audio';
import type { Effect } from '../../types/sound';
import { PlanError } from './PlanError';
import { memoryStorage, phoneRig } from './testing/phoneRig';

const LEVEL_TOLERANCE_DB = 0.15;
const STORAGE_KEYS = { plan: 'simulated-phone/plan', state: 'simulated-phone/service' };

const setup = readShared('scenarios/setup.json');

const january = (dayAndTime: string) => Date.parse(`2027-01-${dayAndTime}Z`);

const gainDb = (effect: Effect | null, hz: number, ear: number) =>
    effect
        ? [effect.preEq, effect.postEq].reduce(
              (sumDb, bands) => sumDb + (bands.find(([cutoffHz]) => hz <= cutoffHz)?.[1] ?? 0),
              effect.inputGainDb[ear] + (effect.limiter?.postGainDb ?? 0),
          )
        : 0;

const run = async (steps: object[]) => {
    const storage = memoryStorage();
    const settings = {
        device: setup.devices.sony,
        volumeDb: -8,
        bluetooth: 'granted',
        notifications: 'granted',
    } as const;
    let rig = phoneRig(storage, january('06T12:00:00'), settings);
    let published: AudioSnapshot | null = null;
    const nothingYet = () => ({ toasts: [] as string[], refusals: [] as string[], publishedCount: 0 });
    let recent = nothingYet();

    const listen = () => {
        rig.service.surfaces.subscribe(
            ({ toast }, before) => toast && toast !== before.toast && recent.toasts.push(toast),
        );
        rig.service.subscribe((snapshot) => {
            published = snapshot;
            recent.publishedCount++;
        });
    };

    const check = async ({ bassDb, midDb, rightMidDb, snapshot, fitKeys, ...others }: Record<string, never>) => {
        const effect = rig.effectNow();
        const { status, question, isTileOn, tileLabel } = rig.service.surfaces.getState();
        const notice = { notification: status?.text ?? null, notificationTitle: status?.title };
        const shade = { ...notice, isAsking: question !== null, isTileOn, tileLabel };
        expect({ ...recent, ...shade, published, hasEffect: effect !== null }).toMatchObject({
            refusals: [],
            ...others,
        });
        for (const [wantedDb, hz, ear] of [
            [bassDb, 50, 0],
            [midDb, 800, 0],
            [rightMidDb, 800, 1],
        ]) {
            if (wantedDb !== undefined)
                expect(gainDb(effect, hz, ear)).toBeCloseTo(wantedDb, -Math.log10(2 * LEVEL_TOLERANCE_DB));
        }
        if (snapshot) expect(await rig.service.read()).toMatchObject(snapshot);
        if (fitKeys) expect(Object.values((await rig.service.read()).fitKeys).sort()).toEqual(fitKeys);
        recent = nothingYet();
    };

    const send = (cause: PlanCause) => (changes: object) =>
        rig.service.sendPlan(planWith({ ...setup.plan, ...changes }), cause);

    const events: Record<string, (value: never) => unknown> = {
        plan: send('user'),
        automaticPlan: send('automatic'),
        slide: send('slide'),
        enable: (isOn) => rig.service.setEnabled(isOn),
        compatMode: (isOn) => rig.service.setCompatMode(isOn),
        compare: (name) => rig.service.compare(name && setup.sounds[name]),
        dip: () => rig.service.dip(),
        closeQuestion: () => rig.service.clearPendingRoute(),
        erase: () => rig.service.erase(),
        inFront: (isInFront) => rig.phoneState.set({ isPanelOpen: !isInFront }),
        playing: (isPlaying) => rig.setPlaying(isPlaying),
        bluetoothPermission: (isGranted) => rig.phoneState.set({ bluetooth: isGranted ? 'granted' : 'refused' }),
        connect: (name) => rig.phoneState.connect(setup.devices[name]),
        volumeDb: (volumeDb) => rig.phoneState.set({ volumeDb }),
        clock: (dayAndTime) => rig.phoneState.setClock(january(dayAndTime)),
        quirks: (quirks) => rig.phoneState.set(quirks),
        wait: (ms) => rig.pass(ms),
        storageFull: (isFull) => (storage.isFull = isFull),
        damage: (name) => storage.texts.set(STORAGE_KEYS[name], '{"cut off'),
        restart: () => {
            const { playing, clockOffsetMs } = rig.phoneState.state;
            rig = phoneRig(storage, rig.phoneState.nowMs() - clockOffsetMs, { playing, isPanelOpen: true });
            listen();
        },
        expect: check,
    };

    listen();
    for (const [event, value] of steps.flatMap((step) => Object.entries(step))) {
        try {
            await events[event](value as never);
        } catch (error) {
            if (!(error instanceof PlanError)) throw error;
            recent.refusals.push(error.problem);
        }
    }
};

beforeAll(() => jest.spyOn(console, 'warn').mockImplementation());

describe.each(listShared('scenarios/cases'))('%s', (file) => {
    test.each<{ start?: string; steps: object[] }>(readShared(file))('$name', ({ start = 'playing', steps }) =>
        run([...setup.starts[start], ...steps]),
    );
});

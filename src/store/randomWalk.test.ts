import { effectRefusals } from '../dsp/testing/effectRefusals';
import { seededRandom } from '../dsp/testing/signals';
import { CORRECTIONS, soundOf } from '../dsp/testing/soundSettings';
import { accessAt, FEATURES } from '../rules/access';
import { sliderBands } from '../rules/eq';
import { BUILT_IN_PRESETS } from '../rules/presets';
import { modelOf } from '../rules/testing/records';
import { soundSettingsOf } from '../rules/plan/soundSettings';
import type { Device } from '../services/simulator/devices';
import type { OutputLink } from '../types/library';
import { SCENE_IDS } from '../types/sound';
import type { Effect } from '../types/sound';
import { clamp } from '../utils/numbers';
import { HOUR_MS, MINUTE_MS } from '../utils/time';
import { appRig } from './testing/appRig';
import { SceneModel } from './testing/SceneModel';

const STEPS = 1000;
const DEVICES: Device[] = [
    { kind: 'wired' },
    { kind: 'speaker' },
    ...['Dongle', 'Dock'].map((name): Device => ({ kind: 'usb', name })),
    ...['Buds', 'Cans', 'Car <b>'].map((name): Device => ({ kind: 'bluetooth', name })),
];
const MODELS = Object.keys(CORRECTIONS) as (keyof typeof CORRECTIONS)[];

const gainsOf = ({ preEq, postEq }: Effect) => [...preEq, ...postEq].map(([, db]) => db);

test.each([1, 2, 3])(`${STEPS} random actions keep every promise (seed %d)`, async (seed) => {
    const random = seededRandom(seed);
    const any = <Item>(items: readonly Item[]): Item => items[Math.floor(random() * items.length)];
    const coin = () => random() < 0.5;
    const rig = appRig();
    const { phoneState } = rig;
    let app = await rig.install();
    let isOpen = true;
    const seen = new Set<string>();
    const sureScenes: string[] = [];
    let sceneModel = new SceneModel();

    const withHeadphone = (act: (id: string, links: OutputLink[]) => void) => () => {
        const headphone = any(app.library().headphones);
        if (headphone) act(headphone.id, headphone.links);
    };
    const addHeadphone = () => {
        const isAtLimit = app.library().headphones.length >= 2 && !app.access().access.headphones;
        expect(app.library().add('Mine', modelOf(any(MODELS))) === null).toBe(isAtLimit);
    };
    const onThePhone = [
        ...Array(4).fill(() => phoneState.connect(any(DEVICES))),
        () => phoneState.set({ volumeDb: -Math.floor(random() * 60) }),
        () =>
            phoneState.setClock(
                phoneState.nowMs() + any([5 * MINUTE_MS, HOUR_MS, 7 * HOUR_MS, 80 * HOUR_MS, -HOUR_MS / 2]),
            ),
        () => phoneState.set({ isOffline: random() < 0.2 }),
        () => rig.phone.setPlaying(coin()),
    ];
    const inTheApp = [
        addHeadphone,
        addHeadphone,
        withHeadphone((id) => app.library().pick(id)),
        withHeadphone((id) => app.library().remove(id)),
        withHeadphone((id, links) => links.length > 0 && app.library().unlink(id, any(links))),
        withHeadphone((id) => app.library().setAutoSwitch(id, random() < 0.7)),
        withHeadphone((id) => app.library().setRunTrigger(coin() ? id : null)),
        withHeadphone((id) => app.library().setSceneOnConnect(id, any([null, ...SCENE_IDS]))),
        withHeadphone(async (id) => {
            app.library().slideStrength(id, random());
            jest.advanceTimersByTime(60);
            app.library().setStrength(id, any([0.3, 0.6, 1]));
        }),
        withHeadphone((id) => app.library().setTargetBass(id, any([-6, 0, 3]))),
        () => app.library().dismissRoute(app.audio().route),
        () => app.eq().setBand(any(sliderBands(app.access().access)), random() * 30 - 15),
        () => app.eq().choosePreset(any([...BUILT_IN_PRESETS, ...app.eq().presets])),
        () => {
            const isAtLimit = app.eq().presets.length >= 3 && !app.access().access.presets;
            expect(app.eq().savePreset(`${random()}`)).toBe(!isAtLimit);
        },
        () => app.eq().deletePreset(any(app.eq().presets)?.id ?? 'none'),
        () =>
            app.eq().change({
                bass_tuner_db: any([0, 6, 12]),
                night_loudness: coin(),
                limiter: coin(),
                balance: any([0, -1, 0.5]),
            }),
        ...SCENE_IDS.map((scene) => () => app.scenes().chooseScene(scene) && sceneModel.tap(scene)),
        () => {
            app.scenes().changeSchedule({ enabled: !app.scenes().schedule.enabled });
            sceneModel.release();
        },
        () => app.settings().change({ speaker_eq: coin(), engine: any(['basic', 'basic', 'full'] as const) }),
        () => app.grants().watchVideo(any(FEATURES)),
        () => (coin() ? app.grants().purchase(any(['lifetime', 'yearly', 'monthly'] as const)) : undefined),
        () => app.billing.lapse().then(app.enterForeground),
        async () => {
            if (random() > 0.1) return;
            await app.deleteAllData().then(app.settings().finishOnboarding);
            sceneModel = new SceneModel();
        },
    ];

    const checkSound = async () => {
        const snapshot = await rig.service.read();
        const { route, connection } = snapshot;
        const data = app.readUserData();
        const nowMs = phoneState.nowMs();
        const { volumeDb } = phoneState.state;
        const access = accessAt(data.grants, nowMs);
        const { headphones, picked } = data.library;

        // Worked out here from the records, not by the rules under test.
        const ids = headphones.map(({ id }) => id).reverse();
        const recentIds = [...new Set([...data.usage.heard_ids.filter((id) => ids.includes(id)), ...ids])].slice(0, 2);
        const known = headphones.find(
            ({ id, links }) =>
                links.some(({ key }) => key === route.key) && (access.headphones || recentIds.includes(id)),
        );
        const isPicked = known?.id === picked?.headphone_id && picked?.connection === connection;
        const due = known?.auto || isPicked ? known : undefined;
        const started = known?.run_trigger ? 'run' : known?.scene_on_connect;
        const scenes = sceneModel.scenesIn({
            nowMs,
            hasProScenes: access.scenes,
            schedule: data.scenes.schedule,
            trigger: known && started && access.scenes ? { id: known.id, scene: started } : null,
        });
        if (scenes.length === 1) sureScenes.push(scenes[0]);
        const loudnessStep = clamp(Math.floor((data.eq.reference_volume_db - volumeDb) / 3), 0, 6);
        if (isOpen) {
            expect(app.playing().headphoneId).toBe(due?.id ?? null);
            expect(scenes).toContain(app.playing().scene);
        }

        const effect = rig.phone.settledEffect();
        if (route.kind === 'speaker' && !data.settings.speaker_eq) {
            expect(effect ? gainsOf(effect).filter((db) => db !== 0) : []).toEqual([]);
            return seen.add('bypass');
        }
        const engine = data.settings.engine === 'basic' ? 'basic' : 'full';
        const settings = soundSettingsOf(due ?? null, data.eq, access);
        const errorsDb = scenes.map((scene) => {
            const wanted = soundOf(settings, engine, { scene, loudnessStep }).effect;
            expect(effect!.preEq.map(([hz]) => hz)).toEqual(wanted.preEq.map(([hz]) => hz));
            const wantedDb = gainsOf(wanted);
            return Math.max(...gainsOf(effect!).map((db, band) => Math.abs(db - wantedDb[band])));
        });
        expect(Math.min(...errorsDb)).toBeLessThan(0.05);
        expect(effectRefusals(effect!, engine)).toEqual([]);
        return seen.add(`${due ? 'corrected' : 'uncorrected'}, app ${isOpen ? 'open' : 'closed'}`);
    };

    for (let step = 0; step < STEPS; step++) {
        if (random() < (isOpen ? 0.02 : 0.15)) {
            if (isOpen) {
                app.leaveForeground();
                rig.kill();
            } else app = await rig.open();
            isOpen = !isOpen;
        } else {
            const wasAtMs = phoneState.nowMs();
            await any(isOpen ? [...onThePhone, ...inTheApp] : onThePhone)();
            // A plan knows only what lay ahead when it was made, so a clock set back waits for the app.
            if (!isOpen && phoneState.nowMs() < wasAtMs) [app, isOpen] = [await rig.open(), true];
        }
        await rig.pass();
        await checkSound();
        expect(app.storage()).toMatchObject({ hasSetAside: false, hasUnsaved: false });
    }
    expect(seen.size).toBe(5);
    expect(sureScenes.length).toBeGreaterThan(0.8 * STEPS);
    expect(new Set(sureScenes)).toEqual(new Set(SCENE_IDS));
});

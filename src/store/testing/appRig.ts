// The stores and the plan sender on a simulated phone, with storage that can fail and time that moves only on request.
/* eslint-disable @typescript-eslint/no-require-imports */
import { phoneRig } from '../../services/simulator/testing/phoneRig';

const STEP_MS = 1000;

const memoryDisk = (texts: Map<string, string>) => {
    const disk = {
        texts,
        writeCount: 0,
        isFull: false,
        isUnreadable: false,
        getItem: async (key: string) => {
            if (disk.isUnreadable) throw new Error('unreadable');
            return texts.get(key) ?? null;
        },
        setItem: async (key: string, text: string) => {
            if (disk.isFull) throw new Error('full');
            disk.writeCount += 1;
            texts.set(key, text);
        },
        removeItem: async (key: string) => void texts.delete(key),
        getAllKeys: async () => [...texts.keys()],
        multiRemove: async (keys: string[]) => keys.forEach((key) => texts.delete(key)),
    };
    return disk;
};

const loadApp = () => ({
    ...(require('../lifecycle') as typeof import('../lifecycle')),
    ...(require('../persistence/userData') as typeof import('../persistence/userData')),
    access: (require('../useAccessStore') as typeof import('../useAccessStore')).useAccessStore.getState,
    audio: (require('../useAudioStore') as typeof import('../useAudioStore')).useAudioStore.getState,
    eq: (require('../useEqStore') as typeof import('../useEqStore')).useEqStore.getState,
    grants: (require('../useGrantStore') as typeof import('../useGrantStore')).useGrantStore.getState,
    library: (require('../useHeadphoneStore') as typeof import('../useHeadphoneStore')).useHeadphoneStore.getState,
    permissions: (require('../usePermissionStore') as typeof import('../usePermissionStore')).usePermissionStore
        .getState,
    plan: (require('../plan/usePlanStore') as typeof import('../plan/usePlanStore')).usePlanStore.getState,
    playing: (require('../usePlayingStore') as typeof import('../usePlayingStore')).usePlayingStore.getState,
    scenes: (require('../useSceneStore') as typeof import('../useSceneStore')).useSceneStore.getState,
    settings: (require('../useSettingsStore') as typeof import('../useSettingsStore')).useSettingsStore.getState,
    storage: (require('../persistence/useStorageStore') as typeof import('../persistence/useStorageStore'))
        .useStorageStore.getState,
    ads: (require('../../services/AdService') as typeof import('../../services/AdService')).adService,
    billing: (require('../../services/BillingService') as typeof import('../../services/BillingService'))
        .billingService,
});

export type App = ReturnType<typeof loadApp>;

export const appRig = (stored: Record<string, string> = {}) => {
    jest.useFakeTimers();
    const disk = memoryDisk(new Map(Object.entries(stored)));
    const phone = phoneRig();
    const { phoneState, service } = phone;
    let subscriptions: (() => void)[] = [];
    const whileOpen = (unsubscribe: () => void) => {
        subscriptions.push(unsubscribe);
        return unsubscribe;
    };
    const subscribe = service.subscribe.bind(service);
    service.subscribe = (onChange) => whileOpen(subscribe(onChange));

    /** Ends the app's process without warning. The service runs on. */
    const kill = () => {
        jest.clearAllTimers();
        subscriptions.forEach((unsubscribe) => unsubscribe());
        subscriptions = [];
    };

    /** A new process, before anything is loaded. */
    const launch = (): App => {
        kill();
        jest.resetModules();
        jest.doMock('@react-native-async-storage/async-storage', () => disk);
        jest.doMock('../../services/simulator/browserPhone', () => ({ phoneState, simulatedAudio: service }));
        jest.doMock('../../services/AudioService', () => require('../../services/AudioService.web'));
        jest.doMock('../../services/PermissionService', () => require('../../services/PermissionService.web'));
        jest.doMock('../../services/NetworkService', () => ({
            networkService: { isOnline: async () => !phoneState.state.isOffline },
        }));
        jest.doMock('../../services/ClockService', () => {
            const { clockService } = require('../../services/ClockService.web');
            return {
                clockService: {
                    ...clockService,
                    subscribe: (onSet: () => void) => whileOpen(clockService.subscribe(onSet)),
                },
            };
        });
        return loadApp();
    };

    const pass = async (ms = 1000) => {
        // In steps, so that the app's timers and the phone's clock stay together.
        for (let leftMs = ms; leftMs > 0; leftMs -= STEP_MS) {
            phone.pass(Math.min(leftMs, STEP_MS));
            await jest.advanceTimersByTimeAsync(Math.min(leftMs, STEP_MS));
        }
    };

    const open = async (): Promise<App> => {
        const app = launch();
        await app.startUp();
        await pass();
        return app;
    };

    /** Opened for the first time, with Bluetooth allowed and the equalizer on. */
    const install = async (): Promise<App> => {
        const app = await open();
        await app.permissions().grant('bluetooth');
        await app.settings().finishOnboarding();
        await pass();
        return app;
    };

    return { disk, phone, phoneState, service, launch, open, install, kill, pass };
};

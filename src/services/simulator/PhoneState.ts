import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

import type { AudioSession } from '../../types/audio';
import type { Conditions, Route } from '../../types/plan';
import type { PermissionName, PermissionState } from '../../types/services';
import { deviceSchema, routeOf } from './devices';
import type { Device } from './devices';
import type { TextStorage, WallClock } from './ports';
import { StoredDocument } from './StoredDocument';

export const MIN_VOLUME_DB = -60;

/** Keeps a loud master comfortable on headphones when the computer's own volume is high. */
const DEFAULT_VOLUME_DB = -15;

const permission = z.enum(['unasked', 'granted', 'refused']).catch('unasked');
const flag = z.boolean().catch(false);

// Each field falls back by itself, so an empty object gives a new phone.
const settingsSchema = z.object({
    device: deviceSchema.catch({ kind: 'wired' }),
    /** Only in format 1. The service counts on from it. */
    connection: z.int().min(0).optional().catch(undefined),
    volumeDb: z.number().min(MIN_VOLUME_DB).max(0).catch(DEFAULT_VOLUME_DB),
    clockOffsetMs: z.int().catch(0),
    bluetooth: permission,
    notifications: permission,
    /** Android 15 or later, where the basic engine is the default. */
    isRecent: flag,
    refusesGlobalEffect: flag,
    isPlayerUnannounced: flag,
    hasOtherEqualizer: flag,
    lacksEffect: flag,
    ignoresEffect: flag,
    /** It stops the service, and refuses to start it. */
    blocksService: flag,
    isOffline: flag,
});

type PhoneSettings = z.infer<typeof settingsSchema>;

export interface PhoneStateValues extends PhoneSettings {
    /** The player, while it plays. */
    playing: AudioSession | null;
    /** The phone's own controls cover the app. */
    isPanelOpen: boolean;
    isPageHidden: boolean;
}

export const isAppInFront = ({ isPanelOpen, isPageHidden }: PhoneStateValues): boolean => !isPanelOpen && !isPageHidden;

/** The simulated phone around the app: its output, volume, clock, permissions and quirks. */
export class PhoneState {
    readonly store: StoreApi<PhoneStateValues>;

    constructor(
        private readonly clock: WallClock,
        storage: TextStorage,
    ) {
        const stored = new StoredDocument(storage, 'simulated-phone/handset', (json) => settingsSchema.parse(json));
        const settings = stored.value ?? settingsSchema.parse({});
        this.store = createStore<PhoneStateValues>(() => ({
            ...settings,
            playing: null,
            isPanelOpen: false,
            isPageHidden: false,
        }));
        this.store.subscribe((state) => stored.save(settingsSchema.parse(state)));
    }

    get state(): PhoneStateValues {
        return this.store.getState();
    }

    get route(): Route {
        return routeOf(this.state.device, this.state.bluetooth === 'granted');
    }

    set(change: Partial<PhoneStateValues>): void {
        this.store.setState(change);
    }

    connect(device: Device): void {
        this.set({ device });
    }

    nowMs(): number {
        return this.clock.nowMs() + this.state.clockOffsetMs;
    }

    /** The clock runs on from there. */
    setClock(nowMs: number): void {
        this.set({ clockOffsetMs: Math.round(nowMs - this.clock.nowMs()) });
    }

    permission(name: PermissionName): PermissionState {
        return this.state[name] === 'granted' ? 'granted' : 'denied';
    }

    requestPermission(name: PermissionName): PermissionState {
        if (this.state[name] === 'unasked') this.set({ [name]: 'granted' });
        return this.permission(name);
    }

    /** Refusing also takes back a grant. Afterwards the app has to ask again. */
    refusePermission(name: PermissionName, isRefused: boolean): void {
        if (isRefused !== (this.state[name] === 'refused')) this.set({ [name]: isRefused ? 'refused' : 'unasked' });
    }

    time(): Pick<Conditions, 'nowMs' | 'utcOffsetMinutes'> {
        const nowMs = this.nowMs();
        return { nowMs, utcOffsetMinutes: this.clock.utcOffsetMinutes(nowMs) };
    }
}

import { create } from 'zustand';

import { NO_TRIGGERS } from '../rules/plan/lookUp';
import { audioService } from '../services/AudioService';
import { clockService } from '../services/ClockService';
import type { AudioSnapshot } from '../types/audio';
import type { Conditions } from '../types/plan';
import type { Sound } from '../types/sound';
import { isSameJson } from '../utils/isSameJson';
import { utcOffsetMinutes } from '../utils/time';

/** The native side's state, as last reported. Screens are drawn only after the first report. */
interface AudioStore extends AudioSnapshot {
    /** The last request to the service was refused. */
    hasFailed: boolean;
    refresh: () => Promise<void>;
    setEnabled: (isEnabled: boolean) => Promise<void>;
    setCompatMode: (isOn: boolean) => Promise<void>;
    compare: (sound: Sound | null) => Promise<void>;
    dip: () => Promise<void>;
    clearPendingRoute: () => Promise<void>;
    erase: () => Promise<void>;
}

const UNREPORTED: AudioSnapshot = {
    status: 'off',
    isCompatMode: false,
    isCompatRefused: false,
    defaultEngine: 'basic',
    isFullEngineRefused: false,
    sampleRate: 48000,
    route: { kind: 'other', key: null, name: null, mayAsk: false },
    connection: 0,
    trigger: NO_TRIGGERS,
    volumeDb: 0,
    sessions: [],
    isPlayingUntuned: false,
    pendingRoute: null,
    isComparing: false,
    withheldDb: 0,
    planProblem: null,
    fitKeys: {},
};

/** Keeps the fields that did not change, so that a report re-renders only what it changes. */
export const adoptSnapshot = (snapshot: AudioSnapshot): void => {
    const known = useAudioStore.getState();
    const changed = Object.entries(snapshot).filter(
        ([field, value]) => !isSameJson(value, known[field as keyof AudioSnapshot]),
    );
    if (changed.length > 0) useAudioStore.setState(Object.fromEntries(changed));
};

export const useAudioStore = create<AudioStore>()((set) => {
    const request = async (call?: () => Promise<void>): Promise<void> => {
        try {
            await call?.();
            adoptSnapshot(await audioService.read());
            set({ hasFailed: false });
        } catch (error) {
            console.warn('[Audio] The service refused a request', error);
            set({ hasFailed: true });
        }
    };
    return {
        ...UNREPORTED,
        hasFailed: false,
        refresh: () => request(),
        setEnabled: (isEnabled) => request(() => audioService.setEnabled(isEnabled)),
        setCompatMode: (isOn) => request(() => audioService.setCompatMode(isOn)),
        compare: (sound) => request(() => audioService.compare(sound)),
        dip: () => request(() => audioService.dip()),
        clearPendingRoute: () => request(() => audioService.clearPendingRoute()),
        erase: () => request(() => audioService.erase()),
    };
});

export const currentConditions = (): Conditions => {
    const { route, connection, volumeDb, trigger } = useAudioStore.getState();
    const nowMs = clockService.nowMs();
    return { nowMs, utcOffsetMinutes: utcOffsetMinutes(nowMs), route, connection, volumeDb, trigger };
};

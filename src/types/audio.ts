import type { Plan, Route, TriggerMemory } from './plan';
import type { EngineId, Sound } from './sound';

export interface AudioSession {
    session_id: number;
    package: string;
    app_label: string;
}

/** Anything but `off` means that the user wants it on. */
export type EffectStatus = 'off' | 'on' | 'stopped' | 'no-control' | 'no-effect';

export type PlanProblem = 'damaged' | 'newer' | 'unsaved';

/** What the native side owns. */
export interface AudioSnapshot {
    status: EffectStatus;
    isCompatMode: boolean;
    /** The last attempt at Compatibility mode failed. */
    isCompatRefused: boolean;
    defaultEngine: EngineId;
    isFullEngineRefused: boolean;
    sampleRate: number;
    route: Route;
    connection: number;
    trigger: TriggerMemory;
    volumeDb: number;
    /** Those under our control, and none while nothing plays. */
    sessions: AudioSession[];
    /** Something plays that no effect of ours reaches. */
    isPlayingUntuned: boolean;
    /** An output that connected and has not been asked about. */
    pendingRoute: Route | null;
    isComparing: boolean;
    /** Attenuation kept from an earlier sound, so that an automatic change is no louder; 0 or less. */
    withheldDb: number;
    planProblem: PlanProblem | null;
    /** By owner, the keys of the tables that the service holds and has saved. */
    fitKeys: Record<string, string>;
}

/** Real output peaks, which only the browser can see. */
export interface MeterReading {
    peakDb: number;
    clippedSamples: number;
}

/** A `slide` is applied but not saved. An `automatic` plan may not make the sound louder. */
export type PlanCause = 'slide' | 'user' | 'automatic';

export const DIP_MS = 2000;

export interface AudioService {
    read: () => Promise<AudioSnapshot>;
    subscribe: (onChange: (snapshot: AudioSnapshot) => void) => () => void;
    /** Rejects when the plan is refused or not saved. */
    sendPlan: (plan: Plan, cause: PlanCause) => Promise<void>;
    setEnabled: (isEnabled: boolean) => Promise<void>;
    setCompatMode: (isOn: boolean) => Promise<void>;
    /** Plays this in place of the plan's sound until that or the route changes, or the app leaves the front. */
    compare: (sound: Sound | null) => Promise<void>;
    /** Turns whatever plays down for `DIP_MS`. The service ends it by itself, at the pace of any other rise. */
    dip: () => Promise<void>;
    /** Closes the question without dismissing the output. */
    clearPendingRoute: () => Promise<void>;
    /** Switches off and forgets everything stored. */
    erase: () => Promise<void>;
}

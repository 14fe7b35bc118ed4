import type { SceneId, SoundTable } from './sound';

export const PLAN_VERSION = 1;

/** Owns the sound of outputs that get the user's EQ and no correction. */
export const UNCORRECTED = 'uncorrected';

/** `other` is what must never be touched: hearing aids, HDMI, casting. */
export type RouteKind = 'bluetooth' | 'wired' | 'usb' | 'speaker' | 'other';

/** The output that media is routed to. */
export interface Route {
    kind: RouteKind;
    /**
     * `bluetooth:ADDRESS`, `name:NAME` when the address is hidden, `usb:PRODUCT`, or `wired`.
     * Null when nothing identifies the output.
     */
    key: string | null;
    name: string | null;
    /** False for cars and loudspeakers, and for Bluetooth without its permission. */
    mayAsk: boolean;
    /** A car or a loudspeaker. It is treated like the phone's speaker unless a headphone is linked to it or picked. */
    isLoudspeaker?: boolean;
}

/** One link of a headphone, which may have several. */
export interface PlanOutput {
    headphoneId: string;
    key: string | null;
    deviceName: string | null;
    label: string;
    appliedMessage: string;
    isAuto: boolean;
    /** The scene that connecting this headphone starts. */
    scene: SceneId | null;
}

export interface SceneRules {
    /** Minutes after local midnight. */
    night: { startMinute: number; endMinute: number } | null;
    /** The user's latest choice, or Everyday while that is locked. */
    ownScene: SceneId;
    /** When that was chosen. It beats every trigger until one starts or ends, or a new schedule releases it. */
    hold: { sinceMs: number; triggerCount: number; isReleased?: boolean } | null;
}

/** The rules in force until an unlock or a subscription ends. */
export interface PlanPeriod extends SceneRules {
    /** Where an unlock ends the period, when that unlock began. A clock set back to before then skips the period. */
    fromMs?: number | null;
    /** Null on the last period. */
    untilMs: number | null;
    /** Which of an owner's tables applies. */
    toneIndex: number;
    outputs: PlanOutput[];
    /** A headphone picked by hand, which applies for the rest of that connection. */
    pick: { headphoneId: string; connection: number } | null;
}

export interface PlanStrings {
    scenes: Record<SceneId, string>;
    unknownOutput: string;
    speaker: string;
    notificationTitle: string;
    /** Replaces "profile · scene" when the user keeps names out of the notification. */
    discreetText: string | null;
    offAction: string;
    askTitle: string;
    askText: string;
    statusChannel: string;
    askChannel: string;
    tileOn: string;
    tileOff: string;
    unknownApp: string;
    // A stored plan may lack the rest.
    /** Stands for the profile while a known headphone's automatic switching is off. */
    noCorrection?: string;
    /** The notification's text while something plays that no effect reaches. */
    playingUncorrected?: string;
    noControl?: string;
    noEffect?: string;
    stopped?: string;
}

export interface PlanWording {
    strings: PlanStrings;
    applied: (label: string) => string;
}

export interface PlanRules {
    eras: PlanPeriod[];
    /** Outputs not to ask about: dismissed ones, and those of locked headphones. */
    silentKeys: string[];
    hasSpeakerEq: boolean;
    /** Falling volumes in dB; each one reached adds a loudness step. */
    loudnessVolumesDb: number[];
    strings: PlanStrings;
}

/** The one document that the service works from. */
export interface Plan extends PlanRules {
    version: typeof PLAN_VERSION;
    /** By headphone id or `UNCORRECTED`. An owner left out keeps the tables that the service holds. */
    sounds: Record<string, SoundTable[]>;
    /** By owner, says what its tables were fitted from. The service keeps each key with its tables, unread. */
    fitKeys?: Record<string, string>;
}

/** What the look-up has seen start and end. The service stores it. */
export interface TriggerMemory {
    /** `HEADPHONE/SCENE` while an output triggers a scene. */
    key: string | null;
    /** Rises by one at each change of the key. */
    count: number;
    /** By scene, the count at which an output last stopped triggering it. */
    endCounts: Partial<Record<SceneId, number>>;
    /** The latest end of an unlock in the present plan that has passed. Setting the clock back does not undo it. */
    unlockEndedMs: number | null;
}

export interface Conditions {
    nowMs: number;
    /** Minutes east of UTC. */
    utcOffsetMinutes: number;
    route: Route;
    /** Rises by one at each change of route. */
    connection: number;
    /** Media volume, 0 at the maximum. */
    volumeDb: number;
    trigger: TriggerMemory;
}

export type SceneCause = 'own' | 'output' | 'schedule';

export interface Choice {
    /** Null means bypass. */
    owner: string | null;
    toneIndex: number;
    /** The headphone whose correction applies. */
    output: PlanOutput | null;
    scene: SceneId;
    sceneCause: SceneCause;
    loudnessStep: number;
    trigger: TriggerMemory;
    /** Nobody has said what this output is. */
    shouldAsk: boolean;
    statusText: string;
}

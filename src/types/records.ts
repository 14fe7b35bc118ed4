import type { HeadphoneModel } from './catalogue';
import type { EngineId, SceneId } from './sound';

export type LinkKind = 'bluetooth' | 'wired' | 'usb' | 'none';

export interface Headphone {
    id: string;
    label: string;
    model_id: string | null;
    /** A copy, so that start-up needs no catalogue and the correction outlives its entry there. */
    model: HeadphoneModel | null;
    link_kind: LinkKind;
    link_key: string | null;
    device_name: string | null;
    strength: number;
    auto: boolean;
    run_trigger: boolean;
    scene_on_connect: SceneId | null;
    created_at: string;
    last_used_at: string;
}

export interface DismissedDevice {
    link_key: string;
    device_name: string | null;
    dismissed_at: string;
}

export interface Library {
    headphones: Headphone[];
    dismissed: DismissedDevice[];
    /** The one last picked or heard, which Home shows while the speaker plays. */
    active_headphone_id: string | null;
    /** The connection for which it was picked by hand. */
    picked_connection: number | null;
}

export interface BandCurve {
    bands: number[];
    /** Set on five sliders; the values in between are interpolated. */
    is_five_band: boolean;
}

export interface Preset extends BandCurve {
    id: string;
    name: string;
    builtin: boolean;
    pro: boolean;
    created_at: string;
}

export interface EqState extends BandCurve {
    preset_id: string | null;
    /** The user's own. */
    presets: Preset[];
    limiter: boolean;
    balance: number;
    bass_tuner_db: number;
    night_loudness: boolean;
    reference_volume_db: number;
}

export interface Schedule {
    night_start: string;
    night_end: string;
    enabled: boolean;
}

export interface SceneState {
    /** The user's latest choice; a trigger may put another in its place. */
    scene_id: SceneId;
    hold: { since: string; trigger_count: number } | null;
    schedule: Schedule;
}

export type PurchaseKind = 'lifetime' | 'yearly' | 'monthly';

export interface Entitlement {
    pro: boolean;
    kind: PurchaseKind | null;
    expires_at: string | null;
    trial: boolean;
}

export type Feature = 'bands10' | 'presets' | 'bass' | 'night' | 'scenes' | 'headphones';

export interface TimedUnlock {
    feature: Feature;
    until: string;
}

export interface Grants {
    entitlement: Entitlement;
    unlocks: TimedUnlock[];
}

/** Which Pro features are allowed at one moment. */
export type Access = Record<Feature, boolean>;

export interface Settings {
    is_onboarded: boolean;
    engine: EngineId | 'auto';
    speaker_eq: boolean;
    notification_style: 'detailed' | 'discreet';
    ad_consent: boolean;
}

export interface UserData {
    library: Library;
    eq: EqState;
    scenes: SceneState;
    grants: Grants;
    settings: Settings;
}

/** Where a slider stands while it is still held. */
export type Draft = { eq: Partial<EqState> } | { headphoneId: string; strength: number };

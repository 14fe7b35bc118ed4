import type { HeadphoneModel } from './catalogue';
import type { SceneId } from './sound';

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

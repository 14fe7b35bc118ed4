import type { HeadphoneModel } from './catalogue';
import type { ImportedCorrection } from './correction';
import type { Route } from './plan';
import type { SceneId } from './sound';

export const LINK_KINDS = ['bluetooth', 'wired', 'usb'] as const;
export type LinkKind = (typeof LINK_KINDS)[number];

/** An output that a headphone is known to be on. Its key and name are the route's. */
export interface OutputLink {
    kind: LinkKind;
    key: string;
    name: string | null;
}

export interface Headphone {
    id: string;
    label: string;
    /** A copy, so that start-up needs no catalogue and the correction outlives its entry there. */
    model: HeadphoneModel | null;
    /** Plays in place of the model's correction. The model then only gives the graph its measurement and target. */
    imported: ImportedCorrection | null;
    target_bass_db: number;
    links: OutputLink[];
    strength: number;
    auto: boolean;
    run_trigger: boolean;
    scene_on_connect: SceneId | null;
    created_at: string;
}

export interface DismissedDevice {
    link_key: string;
    device_name: string | null;
    dismissed_at: string;
}

export interface Library {
    headphones: Headphone[];
    dismissed: DismissedDevice[];
    /** The latest pick by hand, which holds for one connection even with automatic switching off. */
    picked: { headphone_id: string; connection: number } | null;
}

/** What the app noticed by itself, kept apart from what the user set. */
export interface Usage {
    /** The headphone heard last comes first. */
    heard_ids: string[];
}

/** What a search or an import is for. */
export type PickTarget =
    /** A new headphone, which takes the present output only if that is free. */
    | { kind: 'new' }
    /** The output that the match sheet asked about, even if it has since dropped. */
    | { kind: 'output'; output: Route }
    | { kind: 'headphone'; id: string };

export type CorrectionChoice = { model: HeadphoneModel } | { imported: ImportedCorrection } | { flatName: string };

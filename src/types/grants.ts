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

export interface StoredGrants extends Grants {
    /** The minute at which the clock was last read, while an unlock runs. */
    clock_seen_at: string | null;
}

/** Which Pro features are allowed at one moment. */
export type Access = Record<Feature, boolean>;

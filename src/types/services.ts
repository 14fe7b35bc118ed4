import type { MeterReading } from './audio';
import type { Entitlement, Feature, PurchaseKind } from './grants';

export type PermissionName = 'bluetooth' | 'notifications';

/** `blocked` means that only the system settings can grant it. */
export type PermissionState = 'granted' | 'denied' | 'blocked';

export interface PermissionService {
    check: (name: PermissionName) => Promise<PermissionState>;
    request: (name: PermissionName) => Promise<PermissionState>;
    openAppSettings: () => Promise<void>;
}

export interface ClockService {
    nowMs: () => number;
    /** Fires when the clock is set, not as it runs. */
    subscribe: (onSet: () => void) => () => void;
}

export interface NetworkService {
    isOnline: () => Promise<boolean>;
}

export interface Offer {
    kind: PurchaseKind;
    /** In the store's own currency and wording. */
    price: string;
    trialDays: number;
}

/** Each call rejects when the store cannot be reached. */
export interface BillingService {
    getOffers: () => Promise<Offer[]>;
    purchase: (kind: PurchaseKind) => Promise<Entitlement>;
    restore: () => Promise<Entitlement>;
    getEntitlement: () => Promise<Entitlement>;
}

export type RestoreResult = 'restored' | 'notFound' | 'unavailable';

export type RewardResult = 'rewarded' | 'closed' | 'unavailable';

export interface AdService {
    showRewarded: (feature: Feature) => Promise<RewardResult>;
}

export interface MeterService {
    isLive: boolean;
    /** Null while nothing plays. */
    subscribe: (onReading: (reading: MeterReading | null) => void) => () => void;
}

export interface PickedFile {
    name: string;
    bytes: number;
    readText: () => Promise<string>;
}

export interface FileService {
    /** Opens the system's picker. Null when the user chooses nothing. */
    pick: () => Promise<PickedFile | null>;
}

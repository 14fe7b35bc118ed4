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

import { create } from 'zustand';

import { permissionService } from '../services/PermissionService';
import type { PermissionName, PermissionState } from '../types/services';
import { useAudioStore } from './useAudioStore';

export const PERMISSION_NAMES: PermissionName[] = ['bluetooth', 'notifications'];

interface PermissionStore extends Record<PermissionName, PermissionState> {
    refresh: () => Promise<void>;
    /** Asks, or opens the system settings once Android no longer will. */
    grant: (name: PermissionName) => Promise<void>;
    /** One prompt after the other, for those that Android will still ask about. */
    askForAll: () => Promise<void>;
    openAppSettings: () => Promise<void>;
}

export const usePermissionStore = create<PermissionStore>()((set, get) => ({
    bluetooth: 'denied',
    notifications: 'denied',
    refresh: async () => {
        for (const name of PERMISSION_NAMES) {
            const state = await permissionService.check(name);
            // Only a request can tell a blocked permission from a denied one.
            if (state !== 'denied' || get()[name] !== 'blocked') set({ [name]: state });
        }
    },
    openAppSettings: () => permissionService.openAppSettings(),
    grant: async (name) => {
        if (get()[name] === 'blocked') return get().openAppSettings();
        set({ [name]: await permissionService.request(name) });
        // The Bluetooth permission reveals the present device's address.
        await useAudioStore.getState().refresh();
    },
    askForAll: async () => {
        for (const name of PERMISSION_NAMES) if (get()[name] === 'denied') await get().grant(name);
    },
}));

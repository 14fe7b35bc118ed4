import type { PermissionService } from '../types/services';
import { handset } from './simulator/browserPhone';

export const permissionService: PermissionService = {
    check: async (name) => handset.permission(name),
    request: async (name) => handset.requestPermission(name),
    // The simulated phone's panel is its system settings.
    openAppSettings: async () => handset.set({ isPanelOpen: true }),
};

import type { PermissionService } from '../types/services';
import { phoneState } from './simulator/browserPhone';

export const permissionService: PermissionService = {
    check: async (name) => phoneState.permission(name),
    request: async (name) => phoneState.requestPermission(name),
    // The simulated phone's panel is its system settings.
    openAppSettings: async () => phoneState.set({ isPanelOpen: true }),
};

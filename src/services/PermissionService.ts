import { openSettings } from 'expo-linking';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import type { NotificationPermissionsStatus } from 'expo-notifications';
import { PermissionsAndroid, Platform } from 'react-native';

import type { PermissionName, PermissionService, PermissionState } from '../types/services';

const BLUETOOTH_CONNECT = 'android.permission.BLUETOOTH_CONNECT';
// Before Android 12, Bluetooth is granted at install and this permission always reads as denied.
const FIRST_API_ASKING_FOR_BLUETOOTH = 31;
const STATE_OF_RESULT = { granted: 'granted', denied: 'denied', never_ask_again: 'blocked' } as const;

const asksForBluetooth = (): boolean => Number(Platform.Version) >= FIRST_API_ASKING_FOR_BLUETOOTH;

const stateOf = ({ granted, canAskAgain }: NotificationPermissionsStatus): PermissionState => {
    if (granted) return 'granted';
    return canAskAgain ? 'denied' : 'blocked';
};

class AndroidPermissions implements PermissionService {
    async check(name: PermissionName): Promise<PermissionState> {
        if (name === 'notifications') return stateOf(await getPermissionsAsync());
        return !asksForBluetooth() || (await PermissionsAndroid.check(BLUETOOTH_CONNECT)) ? 'granted' : 'denied';
    }

    async request(name: PermissionName): Promise<PermissionState> {
        if (name === 'notifications') return stateOf(await requestPermissionsAsync());
        return asksForBluetooth() ? STATE_OF_RESULT[await PermissionsAndroid.request(BLUETOOTH_CONNECT)] : 'granted';
    }

    openAppSettings(): Promise<void> {
        return openSettings();
    }
}

export const permissionService: PermissionService = new AndroidPermissions();

// The Android build of the screens, over a stand-in for the native module. It reaches the states that no browser has.
/* eslint-disable @typescript-eslint/no-require-imports */
import './src/i18n/i18n';

import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { PermissionsAndroid, Platform } from 'react-native';

import App from './App';
import { toneGainDb } from './src/dsp/testing/render';
import { modelOf } from './src/rules/testing/records';
import { phoneRig } from './src/services/simulator/testing/phoneRig';
import { deleteAllData, startUp } from './src/store/lifecycle';
import { useHeadphoneStore } from './src/store/useHeadphoneStore';
import { useSettingsStore } from './src/store/useSettingsStore';
import type { AudioSnapshot } from './src/types/audio';

const mockPhone = phoneRig();
const mockListeners = new Set<(event: { json: string }) => void>();
let mockQuirks: Partial<AudioSnapshot> = {};
const mockRead = async () =>
    JSON.stringify({ ...(await mockPhone.service.read()), defaultEngine: 'basic', ...mockQuirks });

jest.mock('system-audio', () => ({
    systemAudio: {
        read: () => mockRead(),
        sendPlan: (json: string, cause: 'user') => mockPhone.service.sendPlan(JSON.parse(json), cause),
        setEnabled: (isEnabled: boolean) => {
            mockQuirks = {};
            return mockPhone.service.setEnabled(isEnabled);
        },
        erase: () => mockPhone.service.erase(),
        addListener: (_: string, listener: (event: { json: string }) => void) => {
            mockListeners.add(listener);
            return { remove: () => mockListeners.delete(listener) };
        },
    },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-network', () => ({ getNetworkStateAsync: async () => ({ isInternetReachable: true }) }));
jest.mock('expo-notifications', () => ({ getPermissionsAsync: async () => ({ granted: false, canAskAgain: false }) }));
jest.mock('./src/services/CatalogueService', () => ({
    catalogueService: {
        load: async () =>
            require('./src/catalogue/openCatalogue').openCatalogue(require('./src/catalogue/starterAsset').default),
    },
}));

const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));
const press = async (role: 'button' | 'tab', name: string | RegExp) => {
    await userEvent.setup({ advanceTimers: jest.advanceTimersByTime }).press(screen.getAllByRole(role, { name })[0]);
    await settle();
};
const report = async (quirks: Partial<AudioSnapshot>) => {
    mockQuirks = quirks;
    const json = await mockRead();
    act(() => mockListeners.forEach((listener) => listener({ json })));
    await settle();
};
const open = async () => {
    render(<App />);
    await settle();
};

const openWithHeadphone = async () => {
    await useSettingsStore.getState().finishOnboarding();
    useHeadphoneStore.getState().add('Sennheiser HD 600', modelOf('hd600'));
    await open();
};

// The stores outlive each render, as they outlive the activity on a phone.
beforeEach(async () => {
    jest.useFakeTimers();
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(35);
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    mockQuirks = {};
    await startUp();
    await deleteAllData();
});

test('onboarding asks for Bluetooth alone, and a picked headphone reaches the module as a basic-engine plan', async () => {
    const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
    await open();
    expect(screen.getByText('Blocked in the system settings')).toBeOnTheScreen();
    await press('button', 'Allow Bluetooth');
    expect(request.mock.calls).toEqual([['android.permission.BLUETOOTH_CONNECT']]);
    await press('button', 'Continue');
    await press('button', 'Add one');
    expect(screen.getByText(/starter set of 51 models.*npm run catalogue/)).toBeOnTheScreen();
    fireEvent.changeText(screen.getByLabelText('Search headphones'), 'hd600');
    await settle();
    await press('button', /Sennheiser HD 600/);

    const effect = mockPhone.settledEffect()!;
    expect([effect.frameMs, effect.preEq.length]).toEqual([10, 32]);
    expect(toneGainDb(effect, 30) - toneGainDb(effect, 1000)).toBeGreaterThan(4);
});

test('reopening mounts the app on the same stores, and every tab draws', async () => {
    await openWithHeadphone();
    screen.unmount();
    await open();
    expect(mockListeners.size).toBe(1);
    expect(screen.getByText('Sennheiser HD 600')).toBeOnTheScreen();
    expect(screen.queryByText(/Simulated phone|Built-in sample/)).toBeNull();
    for (const [tab, landmark] of [
        ['Headphones', 'In use'],
        ['Scenes', 'Night schedule'],
        ['Settings', 'Battery use'],
        ['EQ', /calculated, because the app never listens/],
    ] as const) {
        await press('tab', tab);
        expect(screen.getByText(landmark)).toBeOnTheScreen();
    }
});

test('a screen reader can move a slider', async () => {
    await openWithHeadphone();
    const strength = screen.getByRole('slider', { name: 'Correction strength' });
    fireEvent(strength, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
    await settle();
    expect(strength).toHaveAccessibilityValue({ text: '95%' });
});

test('Home says what keeps the equalizer from working', async () => {
    await openWithHeadphone();
    for (const [quirks, message] of [
        [{ status: 'no-control' }, /Another equalizer is in control/],
        [{ status: 'no-effect' }, /lacks the audio effect/],
        [{ planProblem: 'newer' }, /from a newer version/],
        [{ status: 'stopped' }, /Stopped by the system/],
    ] as const) {
        await report(quirks);
        expect(screen.getByText(message)).toBeOnTheScreen();
    }
    expect(screen.getByRole('switch', { name: 'Equalizer' })).not.toBeChecked();
    await press('button', 'Restart');
    expect(screen.getByRole('switch', { name: 'Equalizer' })).toBeChecked();
});

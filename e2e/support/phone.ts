// Works the simulated phone as a user would. Each action leaves the panel as it found it, open or closed.
import { expect, type Locator, type Page } from '@playwright/test';

import { BROWSER_STRINGS } from '../../src/i18n/browser';
import { SETTLE_MS } from '../../src/services/simulator/RefreshTimer';
import type { PermissionName, RewardResult } from '../../src/types/services';

const WORDS = BROWSER_STRINGS.phone;
const PAGE_KEY_DB = 10;

export const phonePanel = (page: Page): Locator => page.getByRole('dialog', { name: WORDS.title });

const control = (page: Page, role: Parameters<Locator['getByRole']>[0], name: string): Locator =>
    phonePanel(page).getByRole(role, { name, exact: true });

// These three are there only while the panel is open.
export const tile = (page: Page) => control(page, 'switch', WORDS.tile);
export const notification = (page: Page) => control(page, 'group', WORDS.statusNotice);
export const askNotification = (page: Page) => control(page, 'group', WORDS.questionNotice);

export const toast = (page: Page, text: string | RegExp) => page.getByRole('status').filter({ hasText: text });

export const openPhone = async (page: Page) => {
    await page.getByRole('button', { name: WORDS.title, exact: true }).click();
    await expect(phonePanel(page)).toBeVisible();
};

export const closePhone = async (page: Page) => {
    await control(page, 'button', 'Close').click();
    await expect(phonePanel(page)).toBeHidden();
};

/** Runs the steps with the panel open. */
export const inPhone = async (page: Page, steps: () => Promise<void>) => {
    const wasOpen = await phonePanel(page).isVisible();
    if (!wasOpen) await openPhone(page);
    await steps();
    if (!wasOpen) await closePhone(page);
};

const press = (page: Page, name: string) => inPhone(page, () => control(page, 'button', name).click());

const fillAndPress = (page: Page, field: string, text: string, button: string) =>
    inPhone(page, async () => {
        await control(page, 'textbox', field).fill(text);
        await press(page, button);
    });

const setSwitch = (page: Page, name: string, isOn: boolean) =>
    inPhone(page, () => control(page, 'switch', name).setChecked(isOn));

/** Coming back to the app makes the service read the output at once. With the panel left open, it has to settle. */
const connect = async (page: Page, kind: keyof typeof WORDS.connect, name = '') => {
    await fillAndPress(page, WORDS.deviceName, name, WORDS.connect[kind]);
    if (await phonePanel(page).isVisible()) await page.waitForTimeout(SETTLE_MS);
};

export const connectBluetooth = (page: Page, name: string) => connect(page, 'bluetooth', name);
export const connectUsb = (page: Page, name: string) => connect(page, 'usb', name);
export const connectCar = (page: Page, name: string) => connect(page, 'car', name);
export const connectWired = (page: Page) => connect(page, 'wired');
export const useSpeaker = (page: Page) => connect(page, 'speaker');

/** Moves the clock forward to the next "HH:mm". */
export const setClock = (page: Page, time: string) => fillAndPress(page, WORDS.time, time, WORDS.setClock);

/** Whole dB from −60 to 0. It moves one way only, as volume keys would. */
export const setVolume = (page: Page, volumeDb: number) =>
    inPhone(page, async () => {
        const slider = control(page, 'slider', WORDS.volume);
        let nowDb = Number(await slider.getAttribute('aria-valuenow'));
        while (nowDb !== volumeDb) {
            const isFar = Math.abs(volumeDb - nowDb) >= PAGE_KEY_DB;
            await slider.press(`${isFar ? 'Page' : 'Arrow'}${volumeDb > nowDb ? 'Up' : 'Down'}`);
            nowDb += Math.sign(volumeDb - nowDb) * (isFar ? PAGE_KEY_DB : 1);
            await expect(slider).toHaveAttribute('aria-valuenow', String(nowDb));
        }
    });

export const setQuirk = (page: Page, quirk: keyof typeof WORDS.quirk, isOn = true) =>
    setSwitch(page, WORDS.quirk[quirk], isOn);
/** A recent phone defaults to the basic engine. */
export const setRecentPhone = (page: Page, isRecent = true) => setQuirk(page, 'isRecent', isRecent);
export const setOffline = (page: Page, isOffline = true) => setQuirk(page, 'isOffline', isOffline);
export const refusePermission = (page: Page, name: PermissionName, isRefused = true) =>
    setSwitch(page, WORDS.refuse[name], isRefused);
export const refuseGlobalEffect = (page: Page, isRefused = true) => setQuirk(page, 'refusesGlobalEffect', isRefused);
export const hidePlayerSession = (page: Page, isHidden = true) => setQuirk(page, 'isPlayerUnannounced', isHidden);

export const setNextVideo = (page: Page, result: RewardResult) =>
    inPhone(page, () => control(page, 'radio', WORDS.videoResult[result]).click());

export const lapsePurchase = (page: Page) =>
    inPhone(page, async () => {
        await press(page, WORDS.lapse);
        await expect(phonePanel(page).getByText(WORDS.lapsed)).toBeVisible();
    });

export const tapNotificationOff = (page: Page) => inPhone(page, () => notification(page).getByRole('button').click());

import { expect, type Page } from '@playwright/test';

import * as app from './app';
import * as phone from './phone';

/** Visits every screen, sheet and dialog, free and Pro, and calls `inspect` at each. */
export const tour = async (page: Page, inspect: (place: string) => Promise<void>) => {
    const { button, choice, field, openTab, row } = app;
    const at = async (place: string, landmark: ReturnType<Page['locator']>) => {
        await expect(landmark).toBeVisible();
        // Lets the tab pill and fades come to rest.
        await page.waitForTimeout(400);
        await inspect(place);
    };

    await page.goto('/');
    await at('onboarding', button(page, 'Skip for now'));
    await button(page, 'Allow Bluetooth').click();
    await button(page, 'Continue').click();
    await at('empty Home', button(page, 'Add one'));
    await button(page, 'Add one').click();
    await field(page, 'Search headphones').fill('zzyzx');
    await at('no results', button(page, 'Use flat correction'));
    await row(page, 'Import a correction').click();
    await field(page, 'Or paste the text').fill('Include: mine.txt');
    await at('refused import', page.getByRole('alert'));
    await field(page, 'Or paste the text').fill('Filter: ON PK Fc 500 Hz Gain 4 dB Q 1');
    await at('import', app.graph(page));
    await app.goBack(page);
    await field(page, 'Search headphones').fill('hd 600');
    await at('search', row(page, app.HD_600));
    await app.pickModel(page, app.HD_600);
    await at('detail', app.graph(page));
    await row(page, 'Delete headphones').click();
    await at('confirmation', button(page, 'Cancel'));
    await button(page, 'Cancel').click();
    await app.goBack(page);
    await button(page, 'Play').click();
    await at('Home', app.text(page, 'Correcting Browser player'));
    await button(page, /^Change headphones or version/).click();
    await at('change sheet', row(page, 'Find another model'));
    await button(page, 'Close').click();
    await button(page, 'Got it').click();
    await row(page, 'Check by ear').click();
    await at('check by ear', button(page, 'Start'));
    await button(page, 'Start').click();
    await button(page, 'No').click();
    await at('failed check', button(page, 'Check again'));
    await button(page, 'Close').click();
    await at('Home with a problem', app.text(page, 'Not reaching your ears'));
    await button(page, 'Pause').click();

    await phone.connectBluetooth(page, 'LE_WH-1000XM4');
    await at('match sheet', row(app.matchSheet(page), app.XM4));
    await row(app.matchSheet(page), app.XM4).click();
    await openTab(page, 'Headphones');
    await at('Headphones', row(page, app.XM4));
    await openTab(page, 'EQ');
    await app.savePreset(page, 'A preset with a very long name');
    await at('free EQ', button(page, 'Save preset'));
    await button(page, 'Save preset').click();
    await button(page, 'Save').click();
    await at('name prompt', page.getByRole('alert'));
    await button(page, 'Cancel').click();
    await openTab(page, 'Scenes');
    await at('free Scenes', choice(page, 'Everyday'));
    await openTab(page, 'Settings');
    await row(page, 'Engine').click();
    await at('Settings', choice(page, /^Basic/));
    await row(page, 'Credits and licences').click();
    await at('credits', app.text(page, /oratory1990/));
    await app.goBack(page);
    await row(page, 'Go Pro').click();
    await at('Paywall', row(page, 'Lifetime'));
    await row(page, 'Lifetime').click();

    await openTab(page, 'EQ');
    await at('Pro EQ', app.slider(page, '31 Hz band'));
    await openTab(page, 'Scenes');
    await row(page, 'Run trigger').click();
    await at('Pro Scenes', choice(page, 'None'));
    await phone.inPhone(page, () => at('simulated phone', phone.tile(page)));
};

// Works the app as a user would, by role and label.
import { expect, type Locator, type Page } from '@playwright/test';

export const HD_600 = 'Sennheiser HD 600';
export const XM4 = 'Sony WH-1000XM4';

type Tab = 'Home' | 'Headphones' | 'EQ' | 'Scenes' | 'Settings';

const byRole =
    (role: Parameters<Page['getByRole']>[0]) =>
    (within: Page | Locator, name: string | RegExp): Locator =>
        within.getByRole(role, { name, exact: true });

export const button = byRole('button');
export const heading = byRole('heading');
export const slider = byRole('slider');
export const toggle = byRole('switch');
export const choice = byRole('radio');
export const field = byRole('textbox');
export const group = byRole('group');

/** A row, by the title that it starts with. */
export const row = (within: Page | Locator, title: string) =>
    button(within, new RegExp(`^${title.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}( |$)`)).first();

// Tabs that are not in front stay in the page, hidden from assistive technology.
export const screen = (page: Page) => page.getByRole('main');
export const text = (page: Page, words: string | RegExp) => screen(page).getByText(words);
export const graph = (page: Page) => page.getByRole('img', { name: /^Frequency response/ });
export const curve = (page: Page, id: string) => graph(page).getByTestId(`curve-${id}`);
export const matchSheet = (page: Page) => page.getByRole('dialog', { name: /Which headphones|What is plugged in/ });
export const paywall = (page: Page) => heading(page, 'Go Pro');

/** A fresh install, taken through onboarding. The equalizer is then on. */
export const openApp = async (page: Page, { isAllowed = true } = {}) => {
    await page.goto('/');
    if (isAllowed) {
        await button(page, 'Allow Bluetooth').click();
        await button(page, 'Allow Notifications').click();
    }
    await button(page, isAllowed ? 'Continue' : 'Skip for now').click();
    await expect(toggle(page, 'Equalizer')).toBeChecked();
};

export const openTab = async (page: Page, name: Tab) => {
    const tab = page.getByRole('tab', { name, exact: true });
    await tab.click();
    await expect(tab).toHaveAttribute('aria-selected', 'true');
};

export const goBack = (page: Page) => button(page, 'Back').click();

/** From the search screen to the new headphone's detail. */
export const pickModel = async (page: Page, name: string, query = name) => {
    await field(page, 'Search headphones').fill(query);
    const first = screen(page).getByRole('button').filter({ hasText: '•' }).first();
    await expect(first.getByText(name, { exact: true })).toBeVisible();
    await first.click();
    await expect(field(page, 'Name')).toHaveValue(name);
};

/** Adds the model by its full name, for the present output, and ends on Home. */
export const addHeadphone = async (page: Page, name: string) => {
    await openTab(page, 'Headphones');
    await button(page, 'Add headphones').click();
    await pickModel(page, name);
    await goBack(page);
    await openTab(page, 'Home');
};

export const buyPro = async (page: Page, offer = 'Lifetime') => {
    await openTab(page, 'Settings');
    await row(page, 'Go Pro').click();
    await row(page, offer).click();
    await expect(text(page, `Pro • ${offer}`)).toBeVisible();
};

export const savePreset = async (page: Page, name: string) => {
    await button(page, 'Save preset').click();
    await field(page, 'Preset name').fill(name);
    await button(page, 'Save').click();
    await expect(choice(page, name.trim())).toBeChecked();
};

/** Holds the control, or a slider's thumb, and moves to shares of its size from its middle. The button stays down. */
export const startDrag = async (page: Page, control: Locator, right: number, down: number) => {
    await control.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await control.or(control.getByTestId('thumb')).last().hover();
    const box = (await control.boundingBox())!;
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    await page.mouse.down();
    await page.mouse.move(x + right * box.width, y + down * box.height, { steps: 12 });
};

export const drag = async (page: Page, control: Locator, right: number, down: number) => {
    await startDrag(page, control, right, down);
    await page.mouse.up();
};

/** Touches the graph at a frequency and reads the values that it shows, by curve name. */
export const readGraph = async (page: Page, hz: number): Promise<Record<string, number>> => {
    const { width } = (await graph(page).boundingBox())!;
    const x = 30 + ((width - 41) * Math.log(hz / 20)) / Math.log(1000);
    const readout = graph(page).getByTestId('graph-readout');
    let values: Record<string, number> = {};
    await expect(async () => {
        await graph(page).click({ position: { x, y: 60 } });
        const [frequency, ...cells] = (await readout.innerText({ timeout: 2000 })).replaceAll('−', '-').split('\n');
        expect((parseFloat(frequency) * (frequency.includes('k') ? 1000 : 1)) / hz).toBeCloseTo(1, 0.8);
        values = Object.fromEntries(cells.flatMap((cell, at) => (at % 2 ? [] : [[cell, parseFloat(cells[at + 1])]])));
    }).toPass();
    return values;
};

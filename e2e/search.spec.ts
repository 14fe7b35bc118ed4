import { expect, test, type Page } from '@playwright/test';

import { loadCatalogue } from '../scripts/catalogue/loadCatalogue';
import * as app from './support/app';
import { button, choice, field, heading, HD_600, text, XM4 } from './support/app';
import * as phone from './support/phone';

const DIFFERENT = 'Different models with similar names';

const rows = (page: Page) => app.screen(page).getByRole('button').filter({ hasText: '•' });
const searchField = (page: Page) => field(page, 'Search headphones');
const openSearch = (page: Page) => button(page, 'Add one').click();

test.beforeEach(({ page }) => app.openApp(page));

test('an empty search opens on popular models, and offers an import', async ({ page }) => {
    await openSearch(page);
    await expect(heading(page, 'Popular models')).toBeVisible();
    await expect(rows(page).first()).toContainText('Sony WH-1000XM5');
    await expect(app.row(page, HD_600)).toBeVisible();
    await button(page, 'Import a correction').click();
    await expect(heading(page, 'Import a correction')).toBeVisible();
});

test('a missing model gets the ways out, then near models headed as different', async ({ page }) => {
    await openSearch(page);
    for (const [query, near] of [
        ['WF-C510', /Sony WF-/],
        ['AirPods Pro 3', /Apple AirPods Pro 2/i],
        ['JBL Tune 530BT', /JBL Tune 5.0BT/],
    ] as const) {
        await searchField(page).fill(query);
        await expect(heading(page, `No model matches “${query}”`)).toBeVisible();
        const nearRow = rows(page).filter({ hasText: near }).first();
        const inOrder = [
            button(page, 'Import a correction'),
            button(page, 'Use flat correction'),
            heading(page, DIFFERENT),
            nearRow,
        ];
        await expect(async () => {
            const tops = await Promise.all(inOrder.map(async (each) => (await each.boundingBox())!.y));
            expect(tops).toEqual([...tops].sort((a, b) => a - b));
        }).toPass();
    }
    await button(page, 'Use flat correction').click();
    await expect(field(page, 'Name')).toHaveValue('JBL Tune 530BT');
});

test('shop talk hides nothing, and a match keeps the ways out below it', async ({ page }) => {
    await openSearch(page);
    for (const [query, name] of [
        ['AKG K371 closed back', 'AKG K371'],
        ['senheiser HD650 300 Ohm', 'Sennheiser HD 650'],
        ['Sony WH-1000XM5 wireless noise cancelling headphones silver', 'Sony WH-1000XM5'],
    ]) {
        await searchField(page).fill(query);
        await expect(rows(page)).toHaveText([new RegExp(name)]);
        await expect(heading(page, 'Not your model?')).toBeVisible();
        await expect(heading(page, DIFFERENT)).toBeHidden();
    }
});

test("a type that finds nothing shows the other types' matches", async ({ page }) => {
    await openSearch(page);
    await choice(page, 'Earbud').click();
    await searchField(page).fill('WF-1000XM5');
    await expect(text(page, 'Not listed under Earbud')).toBeVisible();
    await expect(rows(page)).toHaveText([/Sony WF-1000XM5.*In-ear/]);
    await choice(page, 'In-ear').click();
    await expect(text(page, 'Not listed under')).toBeHidden();
});

test('from the match sheet, a relative is headed as different, and search starts with the cleaned name', async ({
    page,
}) => {
    await phone.connectBluetooth(page, 'LE_Sam’s WH-1000XM9');
    await expect(heading(app.matchSheet(page), DIFFERENT)).toBeVisible();
    await button(app.matchSheet(page), 'Search').click();
    await expect(searchField(page)).toHaveValue('WH-1000XM9');
    await expect(heading(page, 'No model matches “WH-1000XM9”')).toBeVisible();
});

test('a known name with a trailing number is suggested', async ({ page }) => {
    await phone.connectBluetooth(page, 'WH-1000XM4 2');
    await expect(heading(app.matchSheet(page), 'Suggested models')).toBeVisible();
    await expect(app.row(app.matchSheet(page), XM4)).toBeVisible();
});

test.describe('in the full catalogue', () => {
    test.beforeEach(async ({ page }) => {
        test.skip((await loadCatalogue()).isStarter, 'The starter set lacks these models and versions.');
        await openSearch(page);
    });

    test('each product has one row, of its true type, however it is filed', async ({ page }) => {
        for (const [query, onlyRow] of [
            ['AirPods Pro 2', /Apple AirPods Pro 2/i],
            ['soundcore liberty 5', /Anker Liberty 5/],
            ['Kiwi Ears KE4', /Kiwi Ears KE4.*In-ear/],
            ['Sennheiser CX 400BT', /Sennheiser CX 400BT.*In-ear/],
        ] as const) {
            await searchField(page).fill(query);
            await expect(rows(page)).toHaveText([onlyRow]);
        }
    });

    test('a row opens the version that the words name, and says which others change the target', async ({ page }) => {
        await searchField(page).fill('WH-1000XM4 ANC off');
        await expect(rows(page)).toHaveText([/XM4.*ANC Off.*HypetheSonics/]);
        await rows(page).click();
        await expect(field(page, 'Name')).toHaveValue(XM4);
        const versions = page.getByRole('radiogroup', { name: 'Version' });
        await expect(choice(versions, /^ANC Off.*HypetheSonics/)).toBeChecked();
        await choice(versions, /^Standard.*oratory1990.*recommended.*Target: Harman over-ear 2018/).click();
        await expect(choice(versions, /^Standard.*oratory1990.*recommended\W*$/)).toBeChecked();
        await expect(choice(versions, /^ANC Off.*Target: LMG/)).not.toBeChecked();
    });
});

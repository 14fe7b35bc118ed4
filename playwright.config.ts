import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGS } from './scripts/web/chromium';

// `npm run e2e` builds and serves the app, then sets E2E_URL and CHROMIUM_PATH.
export default defineConfig({
    testDir: 'e2e',
    reporter: 'list',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    workers: 2,
    retries: 0,
    timeout: 120_000,
    expect: { timeout: 15_000 },
    use: {
        baseURL: process.env.E2E_URL,
        viewport: { width: 360, height: 780 },
        colorScheme: 'dark',
        hasTouch: false,
        locale: 'en-US',
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
        launchOptions: {
            executablePath: process.env.CHROMIUM_PATH,
            args: CHROMIUM_ARGS,
        },
    },
});

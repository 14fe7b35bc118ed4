import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { basename, join } from 'node:path';

import { buildWeb, DEFAULT_FOLDER } from './web/buildWeb';
import { ensureChromium } from './web/chromium';
import { runScript } from './web/runScript';
import { ANY_FREE_PORT, serveFolder } from './web/serveFolder';

runScript(async () => {
    const folder = process.env.E2E_DIST || DEFAULT_FOLDER;
    const chromiumPath = ensureChromium();
    await buildWeb(folder);
    const { url, server } = await serveFolder(folder, ANY_FREE_PORT);
    // Playwright empties its output folder, so runs side by side each need their own.
    const output = join('test-results', basename(folder));
    const playwright = spawn(
        process.execPath,
        [require.resolve('@playwright/test/cli'), 'test', '--output', output, ...process.argv.slice(2)],
        { stdio: 'inherit', env: { ...process.env, E2E_URL: url, CHROMIUM_PATH: chromiumPath } },
    );
    const [code] = (await once(playwright, 'exit')) as [number | null];
    server.close();
    process.exitCode = code ?? 1;
});

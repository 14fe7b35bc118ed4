import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildWeb } from './buildWeb';
import { ANY_FREE_PORT, parsePort, serveFolder } from './serveFolder';

let folder: string;

beforeEach(() => {
    folder = mkdtempSync(join(tmpdir(), 'site-'));
    writeFileSync(join(folder, 'index.html'), 'Hello');
});

afterEach(() => rmSync(folder, { recursive: true }));

test('a taken port gives way to a later one, on loopback', async () => {
    const first = await serveFolder(folder, ANY_FREE_PORT);
    const second = await serveFolder(folder, first.port);
    try {
        expect(second.port).toBeGreaterThan(first.port);
        expect(second.server.address()).toMatchObject({ address: '127.0.0.1' });
        expect(await (await fetch(second.url)).text()).toBe('Hello');
    } finally {
        for (const { server } of [first, second]) server.close();
    }
});

test.each(['http', '-1', '80.5', '65536'])('PORT=%s is refused by name', (text) => {
    expect(() => parsePort(text)).toThrow(`not "${text}"`);
});

test('an export does not replace a folder of other files', async () => {
    await expect(buildWeb(folder)).rejects.toThrow('holds files that the export would delete');
});

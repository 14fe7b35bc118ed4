import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildCatalogue } from './buildCatalogue';
import { DATA_PATTERNS } from './findFiles';
import type { Places } from './places';

/** Builds the asset from one commit of AutoEq, fetching only the data files. The whole repository is gigabytes. */
export const downloadCatalogue = (
    { repository, commit, assetFile }: Omit<Places, 'folders'>,
    mustBeFull = false,
): void => {
    const folder = mkdtempSync(path.join(tmpdir(), 'autoeq-'));
    const git = (...args: string[]): void => {
        const { status, error } = spawnSync('git', ['-C', folder, ...args], { stdio: ['ignore', 2, 2] });
        if (status === 0) return;
        throw new Error(
            `Could not download AutoEq: ${error?.message ?? `git ${args[0]} failed`}. ` +
                'With a copy at hand, run "npm run catalogue -- FOLDER".',
        );
    };
    try {
        console.error(`Downloading AutoEq's data from ${repository} at ${commit}`);
        git('init', '--quiet');
        // Some of AutoEq's paths are longer than Windows allows by default.
        git('config', 'core.longpaths', 'true');
        git('remote', 'add', 'origin', repository);
        git('sparse-checkout', 'set', '--no-cone', ...DATA_PATTERNS);
        git('fetch', '--depth=1', '--filter=blob:none', 'origin', commit);
        git('checkout', '--detach', 'FETCH_HEAD');
        buildCatalogue(folder, assetFile, mustBeFull);
    } finally {
        rmSync(folder, { recursive: true, force: true });
    }
};

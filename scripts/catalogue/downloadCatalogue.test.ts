import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { readAsset } from './assetFile';
import { downloadCatalogue } from './downloadCatalogue';
import { autoEqFolder, curveFile, makeFolder, result } from './testing/autoEqFolder';

jest.spyOn(console, 'error').mockImplementation(() => {});

const PICTURE = 'results/oratory1990/over-ear/A/A.png';
const folder = autoEqFolder({
    ...result('oratory1990/over-ear', 'A'),
    ...result('oratory1990/over-ear', 'Later'),
    'measurements/oratory1990/data/over-ear/A.csv': curveFile(1),
    [PICTURE]: 'a large picture',
});
const git = (...args: string[]) =>
    execFileSync('git', ['-C', folder, '-c', 'user.name=Test', '-c', 'user.email=test@example.com', ...args], {
        encoding: 'utf8',
    }).trim();

const repository = pathToFileURL(folder).href;
const assetFile = path.join(makeFolder(), 'catalogue.json');
let pinned: string;

beforeAll(() => {
    git('init', '--quiet');
    git('config', 'uploadpack.allowFilter', 'true');
    git('add', '.', ':!*Later*');
    git('commit', '--quiet', '--no-verify', '--no-gpg-sign', '-m', 'Pinned');
    pinned = git('rev-parse', 'HEAD');
    git('add', '.');
    git('commit', '--quiet', '--no-verify', '--no-gpg-sign', '-m', 'Later');
    // With the picture gone from the server, a download that asked for it would fail.
    const picture = git('rev-parse', `HEAD:${PICTURE}`);
    rmSync(path.join(folder, '.git/objects', picture.slice(0, 2), picture.slice(2)));
});

test('fetches only the data files, as they were at the pinned commit', () => {
    downloadCatalogue({ repository, commit: pinned, assetFile });
    expect(readAsset(assetFile)).toMatchObject({ names: ['A'], measuredCount: 1, extent: 'partial' });
});

test('a download that must be full refuses a part', () => {
    expect(() => downloadCatalogue({ repository, commit: pinned, assetFile }, true)).toThrow('1 of 8850 results');
});

test('a failed download says what to do instead', () => {
    expect(() => downloadCatalogue({ repository, commit: 'no-such-commit', assetFile })).toThrow(
        /git fetch failed.*npm run catalogue -- FOLDER/,
    );
});

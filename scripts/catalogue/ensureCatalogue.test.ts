import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { readAsset } from './assetFile';
import { buildCatalogue } from './buildCatalogue';
import { ensureCatalogue } from './ensureCatalogue';
import { autoEqFolder, makeFolder, result } from './testing/autoEqFolder';

const terminal = jest.spyOn(console, 'error').mockImplementation(() => {});
const folderWith = (name: string) => autoEqFolder(result('oratory1990/over-ear', name));

let assetFile: string;
const ensure = (...folders: string[]) => ensureCatalogue({ assetFile, folders });

beforeEach(() => {
    assetFile = path.join(makeFolder(), 'catalogue.json');
});

test('builds from the first folder that exists, then keeps that asset', async () => {
    expect(await ensure(path.join(makeFolder(), 'absent'), folderWith('A'), folderWith('B'))).toEqual({
        isStarter: false,
    });
    await ensure(folderWith('C'));
    expect(readAsset(assetFile)?.names).toEqual(['A']);
});

test.each(['{"format":0}', '{"form', 'null'])('replaces the unusable asset %s', async (text) => {
    writeFileSync(assetFile, text);
    await ensure(folderWith('A'));
    expect(readAsset(assetFile)?.names).toEqual(['A']);
});

test('with no data, clears the way for the starter set and names the command for the rest', async () => {
    writeFileSync(assetFile, '{"format":0}');
    expect(await ensure()).toEqual({ isStarter: true });
    expect(existsSync(assetFile)).toBe(false);
    expect(terminal).toHaveBeenLastCalledWith(expect.stringMatching(/starter set.*npm run catalogue/));
});

test('a failed build leaves the previous asset whole', () => {
    buildCatalogue(folderWith('A'), assetFile);
    expect(() => buildCatalogue(makeFolder(), assetFile)).toThrow('no usable results');
    expect(() => buildCatalogue(path.join(makeFolder(), 'absent'), assetFile)).toThrow('no folder');
    expect(readAsset(assetFile)?.names).toEqual(['A']);
});

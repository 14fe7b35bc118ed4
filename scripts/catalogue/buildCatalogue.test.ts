import path from 'node:path';
import { readAsset } from './assetFile';
import { buildCatalogue } from './buildCatalogue';
import { keepOrBuildCatalogue } from './ensureCatalogue';
import { autoEqFolder, curveFile, makeFolder, result } from './testing/autoEqFolder';

jest.mock('./places', () => ({ FULL_COUNTS: { results: 2, curves: 1 } }));
jest.spyOn(console, 'error').mockImplementation(() => {});

const CURVE = 'measurements/oratory1990/data/over-ear/A.csv';
const [A, B] = [result('oratory1990/over-ear', 'A'), result('oratory1990/in-ear', 'B')];
const FULL = { ...A, ...B, [CURVE]: curveFile(1) };

let assetFile: string;
beforeEach(() => {
    assetFile = path.join(makeFolder(), 'catalogue.json');
});

test.each([
    ['missing', result('HypetheSonics/over-ear', 'C'), /targets\/LMG 5128 0.6.csv, but it is missing/],
    ['damaged', { 'targets/AutoEq in-ear.csv': 'x' }, /targets\/AutoEq in-ear.csv, but it has no header/],
])('a %s target fails any build', (_, files, message) => {
    expect(() => buildCatalogue(autoEqFolder({ ...FULL, ...files }), assetFile)).toThrow(message);
    expect(readAsset(assetFile)).toBeNull();
});

test.each([
    ['a missing result', { ...A, [CURVE]: curveFile(1) }, '1 of 2 results'],
    ['a missing curve', { ...A, ...B }, '0 of 1 measured curves'],
    ['a damaged curve', { ...FULL, [CURVE]: 'x' }, '1 of its files'],
    ['damaged filters', { ...FULL, ...result('Filk/in-ear', 'C', 'x') }, '1 of its files'],
])('%s fails a build that must be full, even after a lenient one', (_, files, message) => {
    const places = { assetFile, folders: [autoEqFolder(files)] };
    keepOrBuildCatalogue(places);
    expect(readAsset(assetFile)?.extent).toBe('partial');
    expect(() => keepOrBuildCatalogue(places, true)).toThrow(message);
});

test('a full asset is kept without its data', () => {
    buildCatalogue(autoEqFolder(FULL), assetFile, true);
    expect(keepOrBuildCatalogue({ assetFile, folders: [] }, true)).toBe(true);
});

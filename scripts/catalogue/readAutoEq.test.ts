import { readAutoEq } from './readAutoEq';
import { autoEqFolder, curveFile, filtersFile, result } from './testing/autoEqFolder';

const read = (files: Record<string, string>) => readAutoEq(autoEqFolder(files), () => {});

const TWO_SOURCES = {
    ...result('oratory1990/over-ear', 'A', filtersFile(1)),
    ...result('Innerfidelity/over-ear', 'A', filtersFile(2)),
};
const BEST_CURVE = 'measurements/oratory1990/data/over-ear/A.csv';
const OTHER_CURVE = { 'measurements/Innerfidelity/data/over-ear/A.csv': curveFile(2) };

test.each([
    [
        'the best-ranked source when both have a curve',
        { ...OTHER_CURVE, [BEST_CURVE]: curveFile(1) },
        'oratory1990',
        1,
        1,
    ],
    ['the source with a curve, and its own filters', OTHER_CURVE, 'Innerfidelity', 2, 2],
    ['the next source when a curve is damaged', { ...OTHER_CURVE, [BEST_CURVE]: 'x' }, 'Innerfidelity', 2, 2],
    ['the best-ranked source when neither has a curve', {}, 'oratory1990', 1, undefined],
])('takes %s', (_, curves, source, gainDb, measuredDb) => {
    const { entries } = read({ ...TWO_SOURCES, ...curves });
    expect(entries).toMatchObject([{ source, resultCount: 2, filters: [{ gain_db: gainDb }] }]);
    expect(entries[0].measuredDb?.[0]).toBe(measuredDb);
});

test("a rig's curve and target are found whatever the folders' case", () => {
    const { entries, warnings } = read({
        'results/rtings/HMS II.3 Over-Ear/A [2]/A [2] parametriceq.TXT': filtersFile(1),
        'measurements/Rtings/data/over-ear/hms ii.3/A [2].csv': curveFile(5),
    });
    expect(warnings).toEqual([]);
    expect(entries).toMatchObject([
        { name: 'A [2]', source: 'Rtings', type: 'over-ear', target: { name: 'Harman over-ear 2018 (HMS II.3 rig)' } },
    ]);
    expect(entries[0].measuredDb?.[0]).toBe(5);
});

test('a target is at 0 dB at 1 kHz, with the bass shelf of its type', () => {
    const { entries } = read({
        ...result('oratory1990/over-ear', 'A'),
        ...result('oratory1990/in-ear', 'B'),
        ...result('oratory1990/earbud', 'C'),
    });
    expect(entries.map(({ target }) => Math.round(target.db[0]))).toEqual([6, 8, 0]);
    expect(entries.map(({ target }) => target.db[100])).toEqual([0, 0, 0]);
});

test('an earbud gets the in-ear bass shelf only if its filters aim at it', () => {
    const { entries } = read({
        ...result('oratory1990/earbud', 'A', filtersFile(0)),
        ...result('oratory1990/earbud', 'B', filtersFile(6.5)),
        'measurements/oratory1990/data/earbud/A.csv': curveFile(0),
        'measurements/oratory1990/data/earbud/B.csv': curveFile(0),
    });
    expect(entries.map(({ target }) => Math.round(target.db[0]))).toEqual([0, 8]);
});

test('a new source is taken, ranked last and reported', () => {
    const { entries, warnings } = read({
        ...result('Aardvark/in-ear', 'A'),
        ...result('Aardvark/in-ear', 'B'),
        ...result('Filk/in-ear', 'A'),
    });
    expect(entries.map(({ source }) => source)).toEqual(['Filk', 'Aardvark']);
    expect(warnings).toEqual([expect.stringMatching(/Aardvark.*AutoEq in-ear/)]);
});

test('what cannot be used is named and skipped', () => {
    const { entries, warnings } = read({
        ...result('oratory1990/over-ear', 'Good'),
        ...result('oratory1990/over-ear', 'Damaged', 'nonsense'),
        ...result('oratory1990/speaker', 'Stray'),
        ...result('HypetheSonics/over-ear', 'Aimless'),
    });
    expect(entries.map(({ name }) => name)).toEqual(['Good']);
    expect(warnings).toEqual([
        expect.stringContaining('Stray ParametricEQ.txt'),
        expect.stringContaining('Damaged ParametricEQ.txt: line 1'),
        expect.stringContaining('LMG 5128 0.6.csv'),
    ]);
});

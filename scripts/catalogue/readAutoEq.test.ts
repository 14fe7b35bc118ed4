import { readAutoEq, withoutMisfiled } from './readAutoEq';
import { autoEqFolder, curveFile, filtersFile, result } from './testing/autoEqFolder';

const read = (files: Record<string, string>) => readAutoEq(autoEqFolder(files), () => {});

test('every result is read, with its own filters and curve', () => {
    const { entries } = read({
        ...result('Innerfidelity/over-ear', 'A', filtersFile(2)),
        ...result('oratory1990/over-ear', 'A', filtersFile(1)),
        'measurements/Innerfidelity/data/over-ear/A.csv': curveFile(2),
    });
    expect(entries).toMatchObject([
        { source: 'Innerfidelity', filters: [{ gain_db: 2 }], measuredDb: expect.arrayContaining([2]) },
        { source: 'oratory1990', filters: [{ gain_db: 1 }], measuredDb: null, rank: 0 },
    ]);
});

test('an earphone loses its over-ear results, but an over-ear with a misfiled mode keeps them', () => {
    const { entries } = read({
        ...result('oratory1990/over-ear', 'Ear phone'),
        ...result('oratory1990/over-ear', 'Earphone (passive)'),
        ...result('Filk/in-ear', 'Earphone'),
        ...result('oratory1990/over-ear', 'Large'),
        ...result('oratory1990/in-ear', 'Large (other earpads)'),
    });
    const overEars = withoutMisfiled(entries).filter(({ type }) => type === 'over-ear');
    expect(overEars.map(({ name }) => name)).toEqual(['Large']);
});

test("a rig's curve and target are found whatever the folders' case", () => {
    const { entries, skipped } = read({
        'results/rtings/HMS II.3 Over-Ear/A [2]/A [2] parametriceq.TXT': filtersFile(1),
        'measurements/Rtings/data/over-ear/hms ii.3/A [2].csv': curveFile(5),
    });
    expect(skipped).toEqual([]);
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
    const bassByName = Object.fromEntries(entries.map(({ name, target }) => [name, Math.round(target.db[0])]));
    expect(bassByName).toEqual({ A: 6, B: 8, C: 0 });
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
    const { entries, guesses } = read({
        ...result('Aardvark/in-ear', 'A'),
        ...result('Aardvark/in-ear', 'B'),
        ...result('Filk/in-ear', 'A'),
    });
    expect(entries.sort((a, b) => a.rank - b.rank).map(({ source }) => source)).toEqual([
        'Filk',
        'Aardvark',
        'Aardvark',
    ]);
    expect(guesses).toEqual([expect.stringMatching(/Aardvark.*AutoEq in-ear/)]);
});

test('what cannot be used is named and skipped', () => {
    const { entries, skipped } = read({
        ...result('oratory1990/over-ear', 'Good'),
        ...result('oratory1990/over-ear', 'Damaged', 'nonsense'),
        ...result('oratory1990/speaker', 'Stray'),
    });
    expect(entries.map(({ name }) => name)).toEqual(['Good']);
    expect(skipped).toEqual([
        expect.stringContaining('Stray ParametricEQ.txt'),
        expect.stringContaining('Damaged ParametricEQ.txt: line 1'),
    ]);
});

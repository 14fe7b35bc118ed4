import { CURVE_HZ } from './figures';
import { productKey, splitMode } from './products';
import { catalogueOf, entry } from './testing/entries';

test.each([
    ['Sony WH-1000XM4', 'Sony WH-1000XM4', ''],
    ['Sony WH-1000XM4 (ANC on)', 'Sony WH-1000XM4', 'ANC on'],
    ['Fostex TH-X00 (mahogany) (sample 1)', 'Fostex TH-X00', 'mahogany, sample 1'],
    ['Nothing ear (2) (ANC off)', 'Nothing ear (2)', 'ANC off'],
    ['Tansio Mirai (TSMR) X (on-off)', 'Tansio Mirai (TSMR) X', 'on-off'],
    ['Maker One (never closed', 'Maker One', 'never closed'],
])('%s is split into its product and mode', (name, product, mode) => {
    expect(splitMode(name)).toEqual({ product, mode });
});

test.each([
    ['Apple Airpods Pro 2', 'Apple AirPods Pro2 (ANC mode)', true],
    ['HIFIMAN HE-6', 'HIFIMAN HE6', true],
    ['Sennheiser HD 600', 'Sennheiser HD600 (2020)', true],
    ['Galaxy Buds+', 'Galaxy Buds Plus', true],
    ['Galaxy Buds+', 'Galaxy Buds', false],
    ['Nothing ear (1)', 'Nothing ear (2)', false],
    ['Nothing ear (a)', 'Nothing ear', false],
    ['Beyerdynamic T1 (2nd Gen)', 'Beyerdynamic T1', false],
    ['Google Pixel Buds (2017)', 'Google Pixel Buds (2020)', false],
    ['Sennheiser HD 4.50BT', 'Sennheiser HD 450BT', false],
])('%s and %s are one product: %s', (a, b, isOne) => {
    expect(productKey(a) === productKey(b)).toBe(isOne);
});

describe('versions', () => {
    const measuredDb = CURVE_HZ.map(() => 0);
    const by = (source: string, rank: number, name = 'A', changes = {}) =>
        entry(name, { source, rank, preampDb: -rank, ...changes });

    test.each([
        [
            'the best-ranked with a curve',
            [by('x', 1), by('y', 3, 'A', { measuredDb }), by('z', 2, 'a', { measuredDb })],
        ],
        ['the best-ranked when none has a curve', [by('x', 2), by('z', 1)]],
        ['the plain name before any mode', [by('x', 1, 'A (ANC on)', { measuredDb }), by('z', 2)]],
        [
            'the usual mode when there is no plain name',
            [by('x', 1, 'A (ANC off)'), by('y', 1, 'A (ANC on, jazz)'), by('z', 2, 'A (ANC on)')],
        ],
    ])('the recommended one is %s', (_, entries) => {
        const catalogue = catalogueOf(entries);
        expect(catalogue.versions('A')[0].source).toBe('z');
        expect(catalogue.search('a', null, 9).models).toMatchObject([{ source: 'z' }]);
    });

    const entries = [
        by('x', 1),
        by('y', 2),
        by('y', 3, 'A', { rig: '711' }),
        by('y', 4, 'A (ANC on)'),
        by('z', 5, 'A (ANC on)', { measuredDb }),
    ];
    const catalogue = catalogueOf([...entries, 'B']);

    test('any name of a product lists them all, and each id opens its own figures', () => {
        const versions = catalogue.versions('A (ANC on)');
        expect(versions).toEqual(catalogue.versions('a (a mode that has gone)'));
        expect(versions.map(({ id }) => catalogue.model(id)?.preamp_db)).toEqual([-1, -2, -3, -5, -4]);
        expect(catalogue.versions('C')).toEqual([]);
    });

    test('a name, which is the id in stored format 1, opens its best measurement', () => {
        expect(catalogue.model('A')).toMatchObject({ id: 'A', source: 'x' });
        expect(catalogue.model('A (ANC on)')).toMatchObject({ id: 'A (ANC on)', source: 'z' });
    });
});

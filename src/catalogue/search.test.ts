import * as fc from 'fast-check';
import { catalogueOf, entry } from './testing/entries';

const HD_600 = 'Sennheiser HD 600';
const catalogue = catalogueOf([
    'Sennheiser HD 600 (2020)',
    HD_600,
    'Sennheiser HD 650',
    'Sennheiser HD 25 (600 Ohm)',
    'Sony WH-1000XM4',
    entry('Sony WH-1000XM5', { resultCount: 9 }),
    entry('Sony WF-1000XM4', { type: 'in-ear' }),
    'Bose QuietComfort 35',
    'Bose QuietComfort 35 II',
    'Bang & Olufsen Beoplay H9',
    'Koss Porta Pro',
    'RØDE NTH-100',
    'écoute TH1',
    'TFZ My Love',
    'Октава МН-1',
    '水月雨 兰',
    entry('Apple AirPods Pro', { type: 'in-ear' }),
    entry('Apple AirPods Pro 2', { type: 'in-ear', resultCount: 5 }),
    'Samsung Galaxy Buds',
    'Samsung Galaxy Buds Plus',
]);
const names = (text: string, type: any = null, limit = 50) =>
    catalogue.search(text, type, limit).models.map(({ name }) => name);

test.each([
    ['HD 600', HD_600],
    ['hd600', HD_600],
    ['sennheiser hd-600', HD_600],
    ['sennheiserhd600', HD_600],
    ['600 hd sennheiser', HD_600],
    ['ＨＤ６００', HD_600],
    ['senheiser hd 600', HD_600],
    ['senhieser hd 600', HD_600],
    ['zennheiser hd 600', HD_600],
    ['hd 060', HD_600],
    ['hd 600 2020', 'Sennheiser HD 600 (2020)'],
    ['wh-1000mx4', 'Sony WH-1000XM4'],
    ['sony wh1000xm4 black headphones', 'Sony WH-1000XM4'],
    ['sony', 'Sony WH-1000XM5'],
    ['air pods pro', 'Apple AirPods Pro'],
    ['airpods pro 2nd generation', 'Apple AirPods Pro 2'],
    ['portapro', 'Koss Porta Pro'],
    ['comfort 35', 'Bose QuietComfort 35'],
    ['qc35 2', 'Bose QuietComfort 35 II'],
    ['b&o h9', 'Bang & Olufsen Beoplay H9'],
    ['buds+', 'Samsung Galaxy Buds Plus'],
    ['tzf my love', 'TFZ My Love'],
    ['rode', 'RØDE NTH-100'],
    ['ECOUTE', 'écoute TH1'],
    ['октава', 'Октава МН-1'],
    ['水月', '水月雨 兰'],
])('"%s" gives %s first', (text, name) => {
    expect(names(text)[0]).toBe(name);
});

test('a model stays listed at every keystroke of its name', () => {
    for (let length = 1; length <= HD_600.length; length++) expect(names(HD_600.slice(0, length))).toContain(HD_600);
});

test('no typo is guessed where none is needed', () => {
    expect(names('hd 650')).toEqual(['Sennheiser HD 650']);
    expect(names('senheiser hd 650')).toEqual(['Sennheiser HD 650']);
});

test('the type and the limit narrow the list', () => {
    expect(names('xm4', 'in-ear')).toEqual(['Sony WF-1000XM4']);
    expect(names('wh-1000xm4', 'in-ear')).toEqual([]);
    expect(names('sennheiser', null, 2)).toHaveLength(2);
});

test('blank text lists models by name, whatever their case or accents', () => {
    expect(names(' ', 'over-ear', 5).slice(2)).toEqual(['Bose QuietComfort 35 II', 'écoute TH1', 'Koss Porta Pro']);
});

test.each(['zzzz', 'sony zzzz', '🎧', '.*', 'constructor', 'x'.repeat(1e6)].map((text) => [text.slice(0, 12), text]))(
    '"%s" finds nothing',
    (_, text) => {
        expect(names(text)).toEqual([]);
    },
);

test('any text gives each model at most once', () => {
    const piece = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('hd', '600', 'sony', 'ii', 'senheiser'));
    fc.assert(
        fc.property(fc.array(piece), (pieces) => {
            const found = names(pieces.join(' '));
            expect(new Set(found).size).toBe(found.length);
        }),
    );
});

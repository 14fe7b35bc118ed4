import * as fc from 'fast-check';
import { catalogueOf, entry } from '../testing/entries';

const HD_600 = 'Sennheiser HD 600';
const XM4 = 'Sony WH-1000XM4';
const DT_770 = 'Beyerdynamic DT 770 Pro';
const OVER_EARS = [
    HD_600,
    `${HD_600} (2020)`,
    'Sennheiser HD 620S',
    'Sennheiser HD 650',
    'Sennheiser HD 660 S',
    'Sennheiser HD 25 (600 Ohm)',
    'Sennheiser HD 4.50 BTNC',
    XM4,
    `${XM4} (ANC on)`,
    `${XM4} (ANC Off)`,
    `${XM4} (wireless)`,
    'Sony WH-1000XM5',
    'Bose QuietComfort 35',
    'Bose QuietComfort 35 II',
    'Bang & Olufsen Beoplay H9',
    DT_770,
    `${DT_770} (80 Ohm)`,
    `${DT_770} (250 Ohm)`,
    `${DT_770} (velour earpads)`,
    'Beyerdynamic DT 770 (Alpha earpads)',
    'Beyerdynamic DT 880',
    'Sennheiser HD 280 Pro',
    'Razer Nari Ultimate',
    'Logitech Zone Vibe 100',
    'Beyerdynamic DT 990 Pro',
    'Beyerdynamic DT 990 Pro (250 Ohm)',
    'AKG K371',
    'Focal Clear',
    'HIFIMAN Sundara',
    'HIFIMAN Sundara Closed-Back',
    'HIFIMAN Arya Organic',
    'HIFIMAN HE1000',
    'HyperX Cloud Stinger 2',
    'JBL Tune 510BT',
    'JBL Tune 520BT',
    'JBL Live 670NC',
    'Jabra Evolve2 65',
    'Audeze EL-8 Open Back',
    'AKG K240 Sextett',
    'Beats Studio',
    'Beats Solo3 (wireless)',
    'Beats Solo3 Wireless',
    'JBL Tour One M2',
    'SteelSeries Arctis 7+',
    'SteelSeries Arctis Nova Pro',
    'HIFIMAN Edition X V2',
    'Marshall Major',
    'Marshall Major III',
    'Koss Porta Pro',
    'RØDE NTH-100',
    'écoute TH1',
    'Октава МН-1',
];
const IN_EARS = [
    'Sony WF-1000XM4',
    'Sony WF-C500',
    'Sony LinkBuds',
    'Sony XBA-H3',
    'Pump Audio Earphones',
    'Apple AirPods Pro',
    'Apple AirPods Pro 2',
    'Apple AirPods Pro2',
    'Apple AirPods Pro 2 (passive mode)',
    'Samsung Galaxy Buds',
    'Samsung Galaxy Buds Plus',
    'Anker Liberty 5',
    'Anker Soundcore Liberty 4',
    'Jabra Evolve 65t',
    'Jabra Elite 4',
    'Jabra Elite 4 Active',
    'OnePlus Buds 3',
    'OnePlus Buds Pro 2',
    'Redmi Buds 6 Pro',
    'Nothing ear',
    'Nothing ear (1)',
    'Shure SE215',
    'Shure SE215 (black filter)',
    'Moondrop Chu 2',
    'Tanchjim Cora',
    'Moondrop Starfield',
    'Oriolus Traillii',
    ...[11, 13, 17, 18].map((number) => `QCY T${number}`),
    'KZ EDXS',
    '水月雨 兰',
];
const catalogue = catalogueOf([...OVER_EARS, ...IN_EARS.map((name) => entry(name, { type: 'in-ear' }))]);

const search = (text: string, type: any = null, limit = 50) => {
    const { models, ...facts } = catalogue.search(text, type, limit);
    return { names: models.map(({ name }) => name), first: models[0]?.name, ...facts };
};

test.each([
    ['spacing', 'hd600', HD_600],
    ['spacing', 'sennheiser hd-600', HD_600],
    ['spacing', 'sennheiserhd600', HD_600],
    ['spacing', 'air pods pro', 'Apple AirPods Pro'],
    ['spacing', 'hi fi man sundara', 'HIFIMAN Sundara'],
    ['spacing', 'portapro', 'Koss Porta Pro'],
    ['word order', '600 hd sennheiser', HD_600],
    ['wide letters', 'ＨＤ６００', HD_600],
    ['accents', 'rode', 'RØDE NTH-100'],
    ['accents', 'ECOUTE', 'écoute TH1'],
    ['another script', 'октава', 'Октава МН-1'],
    ['another script', '水月', '水月雨 兰'],
    ['a typo', 'senheiser hd 600', HD_600],
    ['a typo', 'zennheiser hd 600', HD_600],
    ['a typo', 'soni wh-1000xm4', XM4],
    ['two typos', 'senhieser hd 600', HD_600],
    ['a word begun', 'beyer dt 770 pro', DT_770],
    ['part of a word', 'comfort 35', 'Bose QuietComfort 35'],
    ['a brand alone', 'sony', 'Sony WH-1000XM5'],
    ['an abbreviation', 'b&o h9', 'Bang & Olufsen Beoplay H9'],
    ['a plus sign', 'buds+', 'Samsung Galaxy Buds Plus'],
    ['a generation', 'qc35 2', 'Bose QuietComfort 35 II'],
    ['a generation', 'Moondrop Chu II', 'Moondrop Chu 2'],
    ['a generation', 'marshall major mk3', 'Marshall Major III'],
    ['a generation, joined to its word', 'ChuII', 'Moondrop Chu 2'],
    ['a generation, joined to its word', 'major3.0', 'Marshall Major III'],
    ['a name that ends like a numeral', 'traillii', 'Oriolus Traillii'],
    ['the first generation', 'airpods pro 1st gen', 'Apple AirPods Pro'],
    ['a studio line\'s "Pro", left out', 'dt 770', DT_770],
    ['a studio line\'s "Pro", left out', 'hd280', 'Sennheiser HD 280 Pro'],
    ['a studio line\'s "Pro", added', 'DT 880 Pro', 'Beyerdynamic DT 880'],
    ['a sub-brand', 'soundcore liberty 5', 'Anker Liberty 5'],
    ['a sub-brand', 'Soundcore by Anker Liberty 5', 'Anker Liberty 5'],
    ['an impedance that was not measured', 'DT990 PRO 80 Ohm', 'Beyerdynamic DT 990 Pro'],
    ['a colour', 'Shure SE215 clear', 'Shure SE215'],
    ['a colour that a mode has too', 'Shure SE215 black', 'Shure SE215'],
    ['an invented colour', 'galaxy buds bora purple', 'Samsung Galaxy Buds'],
    ['an unknown word after a number', 'hd 600 marble', HD_600],
    ['a colour that is a name', 'focal clear', 'Focal Clear'],
    ['shop talk', 'AKG K371 closed back', 'AKG K371'],
    ['shop talk that is a name', 'sundara closed back', 'HIFIMAN Sundara Closed-Back'],
    ['shop talk that is a mode', 'sony wh1000xm4 ANC wireless headphones', XM4],
    ['shop talk that holds a tier', 'Jabra Elite 4 active noise cancelling', 'Jabra Elite 4'],
    ['shop talk that holds a number', 'AirPods Pro 2-pack Bluetooth 5.3', 'Apple AirPods Pro'],
    ['shop talk that looks like a suffix', 'Arctis Nova Pro PS5', 'SteelSeries Arctis Nova Pro'],
    ['shop talk that looks like a suffix', 'Evolve2 65 MS Stereo', 'Jabra Evolve2 65'],
    ["a name's word that is another's mode", 'Beats Solo3 Wireless', 'Beats Solo3 Wireless'],
    ['a shop title', 'Samsung Galaxy Buds, Rich Sound, Charging Case plus Strap', 'Samsung Galaxy Buds'],
    ['a word in front', 'casque sony wh-1000xm4', XM4],
    ['the kind', 'sony xm4 earbuds', 'Sony WF-1000XM4'],
    ['a mode', 'WH-1000XM4 ANC off', `${XM4} (ANC Off)`],
    ['an impedance', 'dt 770 pro 80 ohms black', `${DT_770} (80 Ohm)`],
    ['an impedance', 'dt770 pro 250Ω', `${DT_770} (250 Ohm)`],
    ['pads', 'dt 770 pro velour pads', `${DT_770} (velour earpads)`],
    ['a year', 'hd 600 2020', `${HD_600} (2020)`],
])('matches through %s: %s', (_, text, first) => {
    expect(search(text)).toMatchObject({ first, isMatch: true });
});

test.each([
    ['model number', 'WF-C510', 'Sony WF-C500'],
    ['model number', 'JBL Tune 530BT', 'JBL Tune 520BT'],
    ['model number', 'sony wireless earbuds wf-c510', 'Sony WF-C500'],
    ['model number, cut short', 'AKG K37', 'AKG K371'],
    ['model number, which begins many', 'QCY T1', 'QCY T11'],
    ['model number, without its point', 'hd 450 btnc', 'Sennheiser HD 4.50 BTNC'],
    ['code', 'wh-1000mx4', XM4],
    ['code', 'KZ EDX', 'KZ EDXS'],
    ['generation', 'AirPods Pro 3', 'Apple AirPods Pro2'],
    ['generation', 'Marshall Major IV', 'Marshall Major III'],
    ['generation, behind shop talk', 'Koss Porta Pro headphones with mic (2nd Gen)', 'Koss Porta Pro'],
    ['generation, joined to its word', 'Moondrop StarfieldII', 'Moondrop Starfield'],
    ['generation, as a year', 'Sony LinkBuds 2025', 'Sony LinkBuds'],
    ['suffix, added', 'HD 600 SE', HD_600],
    ['suffix, added behind "Pro"', 'DT 880 Pro X', 'Beyerdynamic DT 880'],
    ['suffix, joined to a word', 'HyperX CloudX Stinger 2', 'HyperX Cloud Stinger 2'],
    ['suffix, joined to a word', 'linkbudsse', 'Sony LinkBuds'],
    ['code, made of separate words', 'Sony h.ear on 3', 'Sony XBA-H3'],
    ['tier, left out', 'Razer Nari', 'Razer Nari Ultimate'],
    ['model of the series', 'Logitech Zone Wireless', 'Logitech Zone Vibe 100'],
    ['suffix, left out', 'Jabra Evolve 65', 'Jabra Evolve 65t'],
    ['tier, added', 'soundcore liberty 5 pro', 'Anker Liberty 5'],
    ['tier, left out', 'Redmi Buds 6', 'Redmi Buds 6 Pro'],
    ['tier, left out', 'OnePlus Buds 2', 'OnePlus Buds Pro 2'],
    ['series', 'JBL Tune 670NC', 'JBL Live 670NC'],
    ['series', 'OnePlus Nord Buds 3', 'OnePlus Buds 3'],
    ['series', 'HyperX Cloud 2', 'HyperX Cloud Stinger 2'],
    ['series', 'Nothing Headphone (1)', 'Nothing ear (1)'],
    ['last word', 'Sony LinkBuds Clip', 'Sony LinkBuds'],
    ['last word', 'HE1000 Organic', 'HIFIMAN HE1000'],
    ['name that is also shop talk', 'Marshall Monitor', 'Marshall Major'],
    ['short name', 'Tanchjim Nora', 'Tanchjim Cora'],
    ['generation, left out', 'JBL Tour One', 'JBL Tour One M2'],
    ['suffix that begins a tier', 'Arctis 7P', 'SteelSeries Arctis 7+'],
    ['suffix that spans two words', 'HIFIMAN Edition XV', 'HIFIMAN Edition X V2'],
    ['series, left out', 'Arctis Pro', 'SteelSeries Arctis Nova Pro'],
    ['last word that is also shop talk', 'AKG K240 Studio', 'AKG K240 Sextett'],
    ['model number that is also a mode', 'Beyerdynamic DT 80', `${DT_770} (80 Ohm)`],
    ['build', 'EL-8 closed back', 'Audeze EL-8 Open Back'],
    ['maker with the name of a model', 'Cora Audio Tenore', 'Tanchjim Cora'],
    ['maker', 'Philips HD 600', HD_600],
    ['kind', 'Koss Porta Pro earbuds', 'Koss Porta Pro'],
])('another %s is only near: %s', (_, text, first) => {
    expect(search(text)).toMatchObject({ first, isMatch: false });
});

test('no change to a model number gives a match', () => {
    const numbers = Array.from({ length: 900 }, (_, step) => 100 + step);
    expect(numbers.filter((number) => search(`senheiser hd ${number} black`).isMatch)).toEqual([280, 600, 650]);
});

test('a product has one row, however many versions and spellings it has', () => {
    expect(search('airpods pro 2').names).toHaveLength(1);
    expect(search('dt 990 pro').names).toEqual(['Beyerdynamic DT 990 Pro']);
});

test('a model stays listed at every keystroke of its name', () => {
    for (let length = 1; length <= HD_600.length; length++)
        expect(search(HD_600.slice(0, length)).names).toContain(HD_600);
});

test('a number that begins many models is still being typed', () => {
    expect(search('hd 6')).toMatchObject({
        isMatch: true,
        names: expect.arrayContaining([HD_600, 'Sennheiser HD 650']),
    });
});

test('a match lists nothing that lacks its words', () => {
    expect(search('senheiser hd 650').names).toEqual(['Sennheiser HD 650']);
    expect(search('soundcore liberty 5').names).toEqual(['Anker Liberty 5']);
});

test('the type and the limit narrow the list', () => {
    expect(search('xm4', 'in-ear')).toMatchObject({ names: ['Sony WF-1000XM4'], isOtherType: false });
    expect(search('sennheiser', null, 2).names).toHaveLength(2);
});

test("a type that finds nothing gives the other types' matches", () => {
    expect(search('wf-c500', 'earbud')).toMatchObject({ names: ['Sony WF-C500'], isMatch: true, isOtherType: true });
});

test('blank text lists the popular models, then the most measured', () => {
    const twice = [entry('Zeta 1'), entry('Zeta 1', { source: 'Another' })];
    const { models } = catalogueOf(['1Custom SA02', ...twice, HD_600]).search(' ', null, 9);
    expect(models.map(({ name }) => name)).toEqual([HD_600, 'Zeta 1', '1Custom SA02']);
});

test.each(
    ['zzzz', 'zzzz pro 2', 'wired earphones', 'Cola Airdopes', '🎧', '.*', 'constructor', 'x'.repeat(1e6)].map(
        (text) => [text.slice(0, 12), text],
    ),
)('"%s" finds nothing', (_, text) => {
    expect(search(text)).toMatchObject({ names: [], isMatch: false });
});

test('any text gives each model at most once', () => {
    const words = [...OVER_EARS, ...IN_EARS].flatMap((name) => name.split(' '));
    const piece = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom(...words), fc.constantFrom(...words));
    fc.assert(
        fc.property(fc.array(piece), fc.constantFrom(' ', ''), (pieces, gap) => {
            const { names } = search(pieces.join(gap));
            expect(new Set(names).size).toBe(names.length);
        }),
        { seed: 1, numRuns: 500 },
    );
});

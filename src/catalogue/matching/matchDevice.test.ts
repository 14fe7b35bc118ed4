import * as fc from 'fast-check';
import { catalogueOf } from '../testing/entries';
import { cleanDeviceName } from './deviceName';

const XM4 = 'Sony WH-1000XM4';
const AIRPODS = 'Apple AirPods Pro';
const catalogue = catalogueOf([
    ...['', ' (ANC off)', ' (ANC on)', ' (Vocal)', ' (Bright)', ' (worn earpads)'].map((variant) => XM4 + variant),
    'Sony WF-1000XM4',
    'Sony WH-H900N',
    'Sony WF-C500',
    'Sony XBA-A3',
    AIRPODS,
    'Apple AirPods Pro 2',
    'Apple AirPods (2nd generation)',
    'Bose QuietComfort 35',
    'Bose QuietComfort 35 II',
    'Bose Noise Cancelling Headphones 700',
    'Bose SoundLink On-Ear',
    'Samsung Galaxy Buds2 Pro',
    'Samsung Galaxy Buds Plus',
    'OnePlus Buds Pro 2',
    'JBL Tune 510BT',
    'JBL Tune Flex',
    'Jabra Evolve 65t',
    'Nothing ear (2)',
    'Sennheiser Momentum 4 Wireless',
    'Sennheiser Momentum True Wireless 4',
    'Anker Soundcore Life 2',
    'Anker Soundcore Space Q45',
    'Shokz OpenRun Pro',
    'Skullcandy Venue',
    'Google Pixel USB-C Earbuds',
    'Microsoft Xbox Wireless Headset',
]);
const names = (device: string) => catalogue.matchDevice(device).models.map(({ name }) => name);

test.each([
    ['a link prefix', 'LE_WH-1000XM4', XM4],
    ["a copy's number", 'WH-1000XM4 (2)', XM4],
    ['a trailing number', 'WH-1000XM4 2', XM4],
    ['a trailing number', 'JBL TUNE510BT_12', 'JBL Tune 510BT'],
    ['a trailing number', 'JBL Tune Flex 8841', 'JBL Tune Flex'],
    ['a profile', 'WH-1000XM4 Hands-Free AG', XM4],
    ['an address', 'WH-1000XM4 3C:1A:07', XM4],
    ['an owner in front', 'Mary Ann’s AirPods Pro', AIRPODS],
    ['an owner with no apostrophe', 'Annas AirPods Pro', AIRPODS],
    ['an owner behind', 'AirPods Pro de Léa', AIRPODS],
    ['an owner in another script', '小明的AirPods Pro', AIRPODS],
    ['a possessive in another script', 'Jin의 Buds2 Pro', 'Samsung Galaxy Buds2 Pro'],
    ['a note', 'AirPods Pro - Find My', AIRPODS],
    ['a serial', 'Galaxy Buds+ (0412)', 'Samsung Galaxy Buds Plus'],
    ['a number that looks like a serial', 'WF-C500', 'Sony WF-C500'],
    ['a code in brackets', 'h.ear on 2 (WH-H900N)', 'Sony WH-H900N'],
    ['a generation', 'AirPods Gen 2', 'Apple AirPods (2nd generation)'],
    ['a generation in brackets', 'Ear (2)', 'Nothing ear (2)'],
    ['initials', 'LE-Bose QC35 II', 'Bose QuietComfort 35 II'],
    ['initials', 'Bose NC 700 HP', 'Bose Noise Cancelling Headphones 700'],
    ['one initial', 'JBL T510BT', 'JBL Tune 510BT'],
    ['no generation', 'Bose QC35', 'Bose QuietComfort 35'],
    ['no brand or series', "Sam's Buds2 Pro", 'Samsung Galaxy Buds2 Pro'],
    ['a word left out', 'soundcore Q45', 'Anker Soundcore Space Q45'],
    ['no descriptor', 'MOMENTUM 4', 'Sennheiser Momentum 4 Wireless'],
    ['a shortened descriptor', 'MOMENTUM TW 4', 'Sennheiser Momentum True Wireless 4'],
    ['the brand last', 'OpenRun Pro by Shokz', 'Shokz OpenRun Pro'],
    ['a name cut short', 'Samsung Galaxy Buds Plu', 'Samsung Galaxy Buds Plus'],
])('understands %s: %s', (_, device, name) => {
    expect(names(device)[0]).toBe(name);
    expect(catalogue.matchDevice(device).isMatch).toBe(true);
});

test.each([
    ['LE_WH-1000XM4', 'WH-1000XM4'],
    ['Sam’s AirPods Pro #2', 'AirPods Pro'],
    ['Galaxy Buds3 FE (A1B2)', 'Galaxy Buds3 FE'],
    ['JBL_TUNE530BT-LE', 'JBL TUNE530BT'],
    ['Nothing Ear (3)', 'Nothing Ear (3)'],
])('%s is cleaned to %s', (device, cleaned) => {
    expect(cleanDeviceName(device)).toBe(cleaned);
});

test('offers a product once, in its recommended version, and without its relatives', () => {
    expect(names('WH-1000XM4')).toEqual([XM4]);
    expect(names('Bose QC35')).toEqual(['Bose QuietComfort 35']);
    expect(names('Buds2 Pro')).toEqual(['Samsung Galaxy Buds2 Pro']);
});

test.each([
    ['suffix', 'Jabra Evolve 65', 'Jabra Evolve 65t'],
    ['suffix', 'soundcore Q45i', 'Anker Soundcore Space Q45'],
    ['generation', 'WH-1000XM5', XM4],
    ['generation', 'AirPods Pro 3', 'Apple AirPods Pro 2'],
    ['generation', 'Jabra Evolve 65t Gen 2', 'Jabra Evolve 65t'],
    ['tier', 'OpenRun by Shokz', 'Shokz OpenRun Pro'],
])('another %s is offered as a different model: %s', (_, device, name) => {
    expect(names(device)[0]).toBe(name);
    expect(catalogue.matchDevice(device).isMatch).toBe(false);
});

test('also offers the later generation, which announces itself by the same name', () => {
    expect(names('AirPods Pro').slice(0, 2)).toEqual([AIRPODS, 'Apple AirPods Pro 2']);
});

test.each([
    ['another model number', 'JBL Tune 500BT'],
    ['another maker', 'Sony Buds2 Pro'],
    ['a sibling speaker', 'Bose SoundLink Flex'],
    ['a bare generation', 'Soundcore 2'],
    ['a car', 'Audi A3'],
    ['a car', 'Hyundai Venue'],
    ['another kind of device', 'Xbox Wireless Controller'],
    ['a dongle', 'USB-C to 3.5mm Headphone Jack Adapter'],
    ['only descriptors', 'USB-C Earbuds'],
    ['only a brand', 'Bose'],
    ['no name', ''],
])('offers nothing for %s: %s', (_, device) => {
    expect(names(device)).toEqual([]);
});

test('any name gives at most five different models', () => {
    const piece = fc.oneof(
        fc.string({ unit: 'binary' }),
        fc.constantFrom('sony', 'wh', '1000', 'xm4', 'qc', "'s", '('),
    );
    fc.assert(
        fc.property(fc.array(piece), (pieces) => {
            const offered = names(pieces.join(' '));
            expect([...new Set(offered)].slice(0, 5)).toEqual(offered);
        }),
        { seed: 1, numRuns: 500 },
    );
});

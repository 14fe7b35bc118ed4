import { logGrid } from '../../dsp/curves/curve';
import { nameOfFile } from './nameOfFile';
import { accepted, gainsAt, graphicEqOf, PEAK } from './testing/readings';

const FILTERS = [
    { kind: 'LSC', fc_hz: 105, gain_db: 5.5, q: 0.7 },
    { kind: 'PK', fc_hz: 2350, gain_db: -3.2, q: 1.8 },
];
const SHELF_LINE = 'Filter 1: ON LSC Fc 105 Hz Gain 5.5 dB Q 0.70';
const PEAK_LINE = 'Filter 2: ON PK Fc 2350 Hz Gain -3.2 dB Q 1.80';
const PLAIN = `Preamp: -5.6 dB\n${SHELF_LINE}\n${PEAK_LINE}\n`;

const near = (gainsDb: number[]) => gainsDb.map((db) => expect.closeTo(db, 1));

test.each(
    Object.entries({
        AutoEq: PLAIN,
        'old AutoEq, without colons': PLAIN.replace(/(\d):/g, '$1'),
        'AutoEq for other players, with LS': PLAIN.replace('LSC', 'LS'),
        'squig.link': `${PLAIN}Filter 3: OFF PK Fc 0 Hz Gain 0.0 dB Q 0.000\n`.replace(/\n/g, '\r\n'),
        "squig.link's own names and blank rows": `${PLAIN.replace('LSC', 'LSQ')}Filter 3: ON PK Fc 0 Hz Gain 0 dB Q 0`,
        Peace: `Device: all\nChannel: all\n# Filter: ON PK Fc 90 Hz Gain 9 dB Q 1\n${PLAIN}Channel: C\nPreamp: 0 dB`,
        'untouched sliders for other channels': `${PLAIN}GraphicEQ: \nChannel: C\nGraphicEQ: 20 0; 90 0\nFilter: ON PK Fc 90 Hz Gain 0 dB Q 1`,
        'Equalizer APO for one device': `${SHELF_LINE} # bass\nDevice: USB DAC\nDelay: 0 ms\n${PEAK_LINE}\nDevice: TV`,
        'Qudelix, with a block for each ear': `TYPE: PEQ\n\n// SPK EQ - L\nChannel: L\n${PLAIN}\n// SPK EQ - R\nChannel: R\n${PLAIN}\nIMPEDANCE: 32.0 ohm`,
        'REW in German': `Filter Settings file\n\nRoom EQ V5,20\nNotes:flat to 20 Hz, Q 5 at most\nFilter  1: ON  LS Q  Fc  105,0 Hz  Gain  5,50 dB  Q  0,700\nFilter  2: ON  Modal  Fc  2.350H z  Gain  -3,2 dB  Q  1,80  T60 target  300 ms\nFilter  3: ON  None   `,
        'thousands after a comma': PLAIN.replace('2350', '2,350.0'),
        'thousands after a no-break space': PLAIN.replace('2350', '2\u00a0350'),
        'the same from a Windows code page': PLAIN.replace('2350', '2\ufffd350'),
        'a PDF, with no-break hyphens': PLAIN.replace(/-/g, '\u2011'),
        'three decimals': PLAIN.replace('105', '105.000').replace('2350', '2350.000'),
        kilohertz: PLAIN.replace('2350 Hz', '2.350 kHz'),
        'Notepad, with a byte-order mark': `\ufeff${SHELF_LINE}\r\n${PEAK_LINE}`,
        'carriage returns alone': PLAIN.replace(/\n/g, '\r'),
        'a forum post': `My settings:\n\`\`\`\n${PLAIN.replace(/^/gm, '> ').replace(/-/g, '−')}\n\`\`\`\nEnjoy!`,
        'remarks after each filter': `${SHELF_LINE} more bass\n${PEAK_LINE} (was -4 dB)`,
        'a spreadsheet': PLAIN.replace(/^.+$/gm, '"$&",,'),
        'lower case and tabs': PLAIN.toLowerCase().replace(/ /g, '\t'),
        'no spaces before units': PLAIN.replace(/ (Hz|dB)/g, '$1'),
    }),
)('the same filters are read from %s', (_, text) => {
    expect(accepted(text).correction).toEqual({ filters: FILTERS, points: [] });
});

test('one frequency that cannot be thousands settles the others', () => {
    const centres = (...all: string[]) =>
        accepted(...all.map((hz) => PEAK.replace('1000', hz))).correction.filters.map(({ fc_hz }) => fc_hz);
    expect(centres('20.000', '105')).toEqual([20000, 105]);
    expect(centres('20.000', '105.000')).toEqual([20, 105]);
});

test('every filter is counted, also one that is switched off or changes no level', () => {
    const text = [PEAK, PEAK.replace('ON', 'OFF'), PEAK.replace('PK', 'None'), 'Filter: ON AP Fc 90 Hz Q 1'];
    expect(accepted(...text, 'Filter: ON None').counts).toEqual({ filters: 2, points: 0, switchedOff: 2 });
});

test.each([
    ['PEQ Fc 200 Hz Gain 6 dB BW Oct 2', [100, 200, 400], [3, 6, 3]],
    ['PK Fc 22050 Hz Gain -6 dB Q 1', [1000, 16000], [0, 0]],
    ['LS Fc 300 Hz Gain 6 dB', [20, 300, 9000], [6, 3, 0]],
    ['HSC 6 dB Fc 1000 Hz Gain -6 dB', [20, 1000, 20000], [0, -3, -6]],
    // A corner lies half the gain's worth of slope away from the midpoint.
    ['LS 12dB Fc 200 Hz Gain 12 dB', [200 * 10 ** 0.15], [6]],
    ['HS 6dB Fc 4000 Hz Gain -12 dB', [4000 / 10 ** 0.3], [-6]],
    ['HP Fc 80 Hz', [20, 80, 2000], [-24.1, -3, 0]],
    ['HPF Fc 80 Hz Gain 0 dB Q 0.707', [20, 80, 2000], [-24.1, -3, 0]],
    ['LPQ Fc 500 Hz Q 2', [20, 500, 20000], [0, 6, -60]],
    ['BP Fc 200 Hz Q 0.6667', [100, 200, 400], [-3, 0, -3]],
    ['NO Fc 600 Hz', [300, 590.1, 600, 610.1], [0, -3, -60, -3]],
])('%s has its shape', (settings, frequenciesHz, gainsDb) => {
    expect(gainsAt(`Filter: ON ${settings}`, ...frequenciesHz)).toEqual(gainsDb.map((db) => expect.closeTo(db, 0.7)));
});

describe('a GraphicEQ', () => {
    const shapeAt = (text: string, ...frequenciesHz: number[]) => {
        const [first, ...others] = gainsAt(text, ...frequenciesHz);
        return others.map((db) => db - first);
    };

    test.each([
        'GraphicEQ: 100 -2.5; 400 -6.5',
        'GraphicEQ:400 -6,5;100 -2,5;',
        'GraphicEQ: 100 -2.5; 400\n-6.5',
        'GraphicEQ:\n100 -2.5;\n\n400 -6.5\n----------\n2027-01-06 by me',
        '> GraphicEQ: 100 -2.5;\n> 400 -6.5',
        'GraphicEQ: 10 -84; 20 -2.5; 100 -2.5; 400 -6.5',
    ])('is straight on a log axis and holds its ends: %j', (text) => {
        expect(shapeAt(text, 20, 100, 200, 400, 20000)).toEqual(near([0, -2, -4, -4]));
    });

    test('loses the preamp that is baked into it', () => {
        expect(gainsAt('GraphicEQ: 20 0; 80 -7; 20000 -7', 20, 1000)).toEqual(near([7, 0]));
    });

    test('adds to filters and to other curves', () => {
        const text = `GraphicEQ: 100 0; 400 2\n${PEAK}\nGraphicEQ: 100 0; 100 1`;
        expect(shapeAt(text, 20, 1000)).toEqual(near([7]));
    });

    test('of thousands of points is kept in few, with its narrow dip', () => {
        const frequenciesHz = logGrid(3000);
        const dbAt = (hz: number) => 5 * Math.sin(3 * Math.log(hz)) - 9 * Math.exp(-(((hz - 6000) / 60) ** 2));
        const text = graphicEqOf(frequenciesHz, dbAt);
        const errorsDb = gainsAt(text, ...frequenciesHz).map((db, index) => db - dbAt(frequenciesHz[index]));
        expect(accepted(text).correction.points.length).toBeLessThanOrEqual(256);
        expect(Math.max(...errorsDb) - Math.min(...errorsDb)).toBeLessThan(0.1);
    });
});

test.each([
    ['Sony WF-C510 ParametricEQ.txt', 'Sony WF-C510'],
    ['Zero_2_GraphicEq (1).txt', 'Zero 2'],
    ['Ear (2) Filters.txt', 'Ear (2)'],
    ['HD 4.50', 'HD 4.50'],
    ['peace.txt', ''],
])('the file %s suggests the name "%s"', (fileName, name) => {
    expect(nameOfFile(fileName)).toBe(name);
});

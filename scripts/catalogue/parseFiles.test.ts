import { parseCurve } from './parseCurve';
import { parseFilters } from './parseFilters';

const FILTERS =
    'Preamp: -6.3 dB\nFilter 1: ON LSC Fc 105 Hz Gain 6.5 dB Q 0.70\nFilter 2: ON PK Fc 125 Hz Gain -2.7 dB Q 0.55\n';
const CURVE = 'frequency,raw\n20.00,-7.5\n1000.00,0.25\n20000.00,-12\n';
const POINTS = [
    [20, -7.5],
    [1000, 0.25],
    [20000, -12],
];

const filtersOf = (text: string) => parseFilters(Buffer.from(text));
const curveOf = (text: string) => parseCurve(Buffer.from(text));

test.each<[string, (text: string) => string]>([
    ['clean', (text) => text],
    ['with Windows line ends', (text) => text.replace(/\n/g, '\r\n')],
    ['with mixed line ends', (text) => text.replace('\n', '\r').replace('\n', '\r\n')],
    ['with a byte-order mark', (text) => `\ufeff${text}`],
    ['with blank rows', (text) => `\n${text.replace(/\n/g, '\n \n')}`],
    ['with a comment', (text) => `# Left ear\n${text}`],
    ['with no last line end', (text) => text.trim()],
    ['in capitals', (text) => text.toUpperCase()],
    ['in lower case', (text) => text.toLowerCase()],
])('files read the same %s', (_, vary) => {
    expect(curveOf(vary(CURVE))).toEqual(POINTS);
    expect(filtersOf(vary(FILTERS))).toEqual({
        preampDb: -6.3,
        filters: [
            { kind: 'LSC', fc_hz: 105, gain_db: 6.5, q: 0.7 },
            { kind: 'PK', fc_hz: 125, gain_db: -2.7, q: 0.55 },
        ],
    });
});

test('a curve is found by its column names, in any order of rows', () => {
    expect(curveOf('Title\nerror;raw;frequency\n9;-12;20000\n9;-7.5;20\n9;0.25;1000\n')).toEqual(POINTS);
});

test('a filter that is switched off is left out', () => {
    expect(filtersOf(FILTERS.replace('ON PK', 'OFF PK')).filters).toHaveLength(1);
});

test.each([
    ['an unknown kind', FILTERS.replace('PK', 'BP'), 'line 3'],
    ['a Q of zero', FILTERS.replace('0.55', '0'), 'line 3'],
    ['a frequency beyond Nyquist', FILTERS.replace('125', '30000'), 'line 3'],
    ['a line cut short', FILTERS.slice(0, -12), 'line 3'],
    ['no preamp', FILTERS.replace('Preamp', '# Preamp'), '0 preamp lines'],
    ['no filters', 'Preamp: 0 dB', 'no filters'],
])('filters with %s are refused', (_, text, message) => {
    expect(() => filtersOf(text)).toThrow(message);
});

test.each([
    ['no header', CURVE.replace('raw', 'spl'), 'no header'],
    ['a missing level', CURVE.replace('0.25', ''), '"1000.00,"'],
    ['a spreadsheet error', CURVE.replace('1000.00', '#N/A'), '#n/a'],
    ['decimal commas', CURVE.replace(/,/g, ';').replace(/\./g, ','), 'decimal points'],
    ['its end cut off', CURVE.replace('20000.00,-12\n', ''), 'does not cover'],
])('a curve with %s is refused', (_, text, message) => {
    expect(() => curveOf(text)).toThrow(message);
});

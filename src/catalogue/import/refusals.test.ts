import { logGrid } from '../../dsp/curves/curve';
import { refusalMessage } from '../../i18n/refusalMessage';
import type { ImportRefusal } from '../../types/correction';
import { readCorrection } from './readCorrection';
import { accepted, graphicEqOf, PEAK } from './testing/readings';

const peakOf = (gainDb: number) => PEAK.replace('Gain 4', `Gain ${gainDb}`);
const rows = (between: string) => logGrid(9000).map((hz) => `${hz.toFixed(2)}${between}91.5`);

const expectRefusal = (lines: string[], cause: string, line?: number) => {
    const { refusal } = readCorrection(lines.join('\r\n')) as { refusal: ImportRefusal };
    expect(refusal).toMatchObject({ cause });
    expect(refusalMessage(refusal)).not.toMatch(/\{\{|undefined|“”/);
    if (line) expect(refusalMessage(refusal)).toMatch(new RegExp(`line ${line}\\b`, 'i'));
};

test.each([
    ['Include: mine.txt', 'include'],
    ['Convolution: room.wav', 'unsupportedCommand'],
    ['Copy: L=R', 'unsupportedCommand'],
    ['If: sampleRate == 48000', 'unsupportedCommand'],
    ['Stage: capture', 'unsupportedCommand'],
    ['Filter 2: ON HP1 Fc 35 Hz', 'unknownFilter'],
    ['Filter 2: ON L-T Fc 60 Hz Q 0.9 Fp 28 Qp 0.6', 'unknownFilter'],
    ['Filter: ON IIR Order 1 Coefficients 1 0 1 0', 'unknownFilter'],
    ['Filter 2: ON BP Fc 90 Hz Gain 3 dB Q 1', 'unknownFilter'],
    ['Filter 2: ON LP 24dB Fc 9000 Hz', 'badFilter'],
    ['Filter 2: ON LSC Fc 90 Hz Gain 3 dB Q', 'badFilter'],
    ['Filter 2: ON LSC Fc 90 Hz Gain 3 dB Q 1.2.3', 'badFilter'],
    ['Filtre 2: ON PK Fc 90 Hz Gain 3 dB Q 1', 'badFilter'],
    ['Band 2: 90 Hz, +3 dB, Q 1.2', 'badFilter'],
    ['| Peaking | 90 Hz | 1.2 | 3 dB |', 'badFilter'],
    ['x400 -2; 500 -3', 'badFilter'],
    ['Q 0.5', 'badFilter'],
    [`Filter 2: OFF None ${PEAK}`, 'badFilter'],
    [`Channel: all ${PEAK}`, 'badFilter'],
    ['Preamp: loud', 'badPreamp'],
    ['Filter 2: ON PK Fc 90 Hz Gain 3 dB', 'missingValue'],
    ['Filter 2: ON PK Fc 90 Hz Q 1', 'missingValue'],
    ['Filter 2: ON PK Gain 3 dB Q 1', 'missingValue'],
    ['Filter 2: ON PK Fc 0 Hz Gain 3 dB Q 1', 'badFrequency'],
    ['Filter 2: ON PK Fc 30000 Hz Gain 3 dB Q 1', 'badFrequency'],
    ['Filter 2: ON LS Fc 90 Hz Gain 3 dB Q -0.7', 'badWidth'],
    ['Filter 2: ON LSC 99 dB Fc 90 Hz Gain 15 dB', 'badWidth'],
    ['GraphicEQ: 20 1; 40', 'badPoint'],
    ['GraphicEQ: 20 1; 40 1e999', 'badPoint'],
    [peakOf(16.1), 'boost'],
    [peakOf(400), 'boost'],
    ['Filter 2: ON PK Fc 7013 Hz Gain 21 dB Q 100', 'boost'],
    ['Filter 2: ON HPQ Fc 50 Hz Q 20', 'boost'],
    ['GraphicEQ: 20 92; 1000 90; 20000 85', 'boost'],
    ['GraphicEQ: 20 0; 60 -30', 'boost'],
    [peakOf(-70), 'cut'],
    ['GraphicEQ: 20 -90; 60 0', 'cut'],
])('after a good filter, %s is refused on its line as %s', (line, cause) => {
    expectRefusal([PEAK, line], cause, 2);
});

test.each<[string, string[], number?]>([
    ['earsDiffer', [PEAK, 'Channel: R', peakOf(1)], 3],
    ['earsDiffer', ['Channel: 1', PEAK, 'Channel: 2', peakOf(3)], 2],
    ['earsDiffer', [PEAK, 'Channel: L', 'Preamp: -3 dB'], 3],
    ['earsDiffer', [PEAK, 'Channel: R', peakOf(0.15)], 3],
    ['earsDiffer', ['Channel: L', 'GraphicEQ: 20 0; 90 1', 'Channel: R', 'GraphicEQ: 20 -3; 90 -2'], 2],
    ['otherChannel', ['Channel: LFE', PEAK], 2],
    ['twoDevices', ['Device: DAC', PEAK, 'Device: Speakers', PEAK], 4],
    ['allOff', [PEAK.replace('ON', 'OFF')]],
    ['noFilters', ['Preamp: -3 dB']],
    ['noFilters', []],
    ['measurement', ['* Measured by REW', ...rows('\t').slice(0, 50)], 2],
    ['measurement', rows(' '), 1],
    ['measurement', ['frequency,raw', ...rows(',').slice(0, 3)], 1],
    ['autoEqResult', ['frequency,raw,equalization', '20,1,2'], 1],
    ['table', ['Results', '| # | Type | Fc (Hz) | Q | Gain (dB) |', '| 1 | Peaking | 90 | 1 | 2 |'], 2],
    ['webPage', ['<!DOCTYPE html>', '<pre>', PEAK, '</pre>']],
    ['json', ['[', '{ "name": "Mine", "bands": [] }', ']']],
    ['peacePreset', ['[Frequencies]', 'Frequency1=90']],
    ['notText', ['RIFF\0\0WAVE']],
    ['tooLarge', [PEAK, '#'.repeat(2 ** 20)]],
    ['tooManyLines', [PEAK, ...Array(50000).fill('#')]],
    ['tooManyLines', [PEAK, ...Array(1000).fill('A note')]],
    ['tooManyFilters', Array(65).fill(peakOf(0.1)), 65],
    ['tooManyCurves', Array(11).fill('GraphicEQ: 20 0'), 11],
    ['tooManyPoints', [graphicEqOf(logGrid(4001), () => 0)], 1],
    ['tooDetailed', [graphicEqOf(logGrid(600), (_, index) => index % 2)], 1],
])('a whole file is refused as %s (%#)', (...[cause, lines, line]) => {
    expectRefusal(lines, cause, line);
});

test.each([
    [25, /\+50.0.dB, 100.Hz/],
    [-35, /−70.0.dB, 100.Hz/],
])('a curve past a limit is quoted where it goes furthest (%d dB)', (gainDb, extreme) => {
    const line = `Filter: ON PK Fc 100 Hz Gain ${gainDb} dB Q 1\n`;
    const { refusal } = readCorrection(line + line) as { refusal: ImportRefusal };
    expect(refusalMessage(refusal)).toMatch(extreme);
});

test('what is just within the limits is read', () => {
    expect(accepted(peakOf(20)).counts.filters).toBe(1);
    expect(accepted(peakOf(-60)).counts.filters).toBe(1);
    expect(accepted(...Array(64).fill(peakOf(0.1))).counts.filters).toBe(64);
    expect(accepted(graphicEqOf(logGrid(4000), () => 0)).counts.points).toBe(4000);
    expect(accepted(...Array(49999).fill('# A comment'), PEAK).counts.filters).toBe(1);
});

test("a file's own words stay text in the message", () => {
    const found = '$t(import.title) {{line}}';
    expect(refusalMessage({ cause: 'include', line: 1, found })).toContain(found);
});

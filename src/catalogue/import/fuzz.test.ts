import * as fc from 'fast-check';

import { soundFaults } from '../../dsp/testing/soundFaults';
import { soundOf, soundSettingsOf } from '../../dsp/testing/soundSettings';
import { ENGINE_IDS } from '../../types/sound';
import { filterSchema } from '../filterSchema';
import { readCorrection } from './readCorrection';
import { accepted } from './testing/readings';

const hundredths = (min: number, max: number) => fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);
const hz = hundredths(1, 4).map((power) => Math.round(2 * 10 ** power));
const filterOf = (kinds: string[], mostDb: number, mostQ: number) =>
    fc.record({
        kind: fc.constantFrom(...kinds),
        fc_hz: hz,
        gain_db: hundredths(-mostDb, mostDb).filter((db) => db !== 0),
        q: hundredths(0.25, mostQ),
    });
const lineOf = ({ kind, fc_hz, gain_db, q }: { kind: string; fc_hz: number; gain_db: number; q: number }) =>
    `Filter: ON ${kind} Fc ${fc_hz} Hz Gain ${gain_db} dB Q ${q}`;

const gentleFilters = fc.array(filterOf(['PK', 'LSC', 'HSC'], 2, 1), { minLength: 1, maxLength: 8 });
const anyLine = fc.oneof(
    { weight: 6, arbitrary: filterOf(['PK', 'LS', 'HSC', 'LS 6dB', 'LP', 'HPQ', 'NO', 'AP'], 25, 12).map(lineOf) },
    fc
        .array(fc.tuple(hz, hundredths(-40, 15)), { minLength: 1 })
        .map((points) => `GraphicEQ: ${points.map((point) => point.join(' ')).join('; ')}`),
    fc.constantFrom('Channel: L', 'Channel: all', 'Device: A', 'Preamp: -3 dB', 'Filter: ON BP Fc 900 Hz', '; 5 5'),
    fc.string({ unit: 'binary' }),
);
const anyText = fc.array(anyLine).map((lines) => lines.join('\n'));

const slip = fc.tuple(fc.nat(), fc.nat(1), fc.constantFrom('', ' ', '\n', '.', ',', '-', 'x', '9', 'e99', ':'));
const withSlip = (text: string, [place, lost, typed]: [number, number, string]) => {
    const at = place % (text.length + 1);
    return text.slice(0, at) + typed + text.slice(at + lost);
};

test('written filters come back exactly, whatever the separators', () => {
    const separators = [fc.constantFrom('.', ','), fc.constantFrom(' ', '   ', '\t', '\u00a0')] as const;
    fc.assert(
        fc.property(gentleFilters, ...separators, fc.constantFrom('\n', '\r\n', '\r'), (filters, point, gap, end) => {
            const text = filters.map(lineOf).join(end).replace(/\./g, point).replace(/ /g, gap);
            expect(accepted(text).correction.filters).toEqual(filters);
        }),
        { seed: 1, numRuns: 500 },
    );
});

test('a slip of the hand never loses a filter unsaid', () => {
    fc.assert(
        fc.property(gentleFilters, slip, (filters, mistake) => {
            const reading = readCorrection(withSlip(filters.map(lineOf).join('\n'), mistake));
            if ('counts' in reading) expect(reading.counts.filters).toBe(filters.length);
        }),
        { seed: 2, numRuns: 3000 },
    );
});

test('any text is refused, or gives what can be stored', () => {
    fc.assert(
        fc.property(anyText, fc.array(slip, { maxLength: 3 }), (text, slips) => {
            const reading = readCorrection(slips.reduce(withSlip, text));
            if ('refusal' in reading) return;
            const { filters, points } = reading.correction;
            filters.forEach((filter) => filterSchema.parse(filter));
            expect(points.every(([hz, db], at) => hz > (points[at - 1]?.[0] ?? 0) && Number.isFinite(db))).toBe(true);
            expect(JSON.stringify(reading.correction).length).toBeLessThan(9000);
        }),
        { seed: 3, numRuns: 1000 },
    );
});

test.each(ENGINE_IDS)('whatever is accepted gives the %s engine a sound that boosts nothing', (engine) => {
    const corrections = fc
        .sample(anyText, { seed: 4, numRuns: 150 })
        .map(readCorrection)
        .flatMap((reading) => ('correction' in reading ? [reading.correction] : []));
    expect(corrections.length).toBeGreaterThan(30);
    for (const correction of corrections) {
        expect(soundFaults(soundOf(soundSettingsOf(correction), engine), engine, 48000)).toEqual([]);
    }
});

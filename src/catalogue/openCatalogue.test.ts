import * as fc from 'fast-check';
import { filterResponseDb } from '../dsp/curves/biquad';
import { CURVE_HZ, FILTER_KINDS } from './figures';
import { openCatalogue } from './openCatalogue';
import starterAsset from './starterAsset';
import { catalogueOf, entry } from './testing/entries';

const hundredths = (min: number, max: number) => fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);

test('published figures come back exactly', () => {
    const filter = fc.record({
        kind: fc.constantFrom(...FILTER_KINDS),
        fc_hz: fc.integer({ min: 1, max: 22000 }),
        gain_db: hundredths(-60, 60),
        q: hundredths(0.01, 100),
    });
    const curve = fc.array(hundredths(-200, 200), { minLength: CURVE_HZ.length, maxLength: CURVE_HZ.length });
    fc.assert(
        fc.property(hundredths(-60, 0), fc.array(filter), curve, (preampDb, filters, measuredDb) => {
            const model = catalogueOf([entry('A', { preampDb, filters, measuredDb })]).model('A')!;
            expect([model.preamp_db, model.filters, model.estimated]).toEqual([preampDb, filters, false]);
            expect(model.measured.map(([, db]) => db)).toEqual(measuredDb);
        }),
    );
});

test('the target is levelled to the measurement between 100 Hz and 10 kHz only', () => {
    const measuredDb = CURVE_HZ.map((hz) => (hz < 100 || hz > 10000 ? -30 : 2.5));
    const { target } = catalogueOf([entry('A', { measuredDb })]).model('A')!;
    expect(target).toEqual(CURVE_HZ.map((hz) => [hz, 2.5]));
});

test('a model with no curve is estimated as the target minus its correction', () => {
    const { measured, estimated } = catalogueOf(['A']).model('A')!;
    expect(estimated).toBe(true);
    expect(Math.min(...measured.map(([, db]) => db))).toBeCloseTo(-4, 1);
    expect(measured[0][1]).toBeCloseTo(0, 1);
});

test('an id outlives a rebuild with other models, and an unknown one gives null', () => {
    const [{ id }] = catalogueOf(['Zeta 1']).search('zeta', null, 1).models;
    const rebuilt = catalogueOf(['Alpha', 'ZETA 1', 'Zeta 1']);
    expect(rebuilt.model(id)?.name).toBe('Zeta 1');
    expect(rebuilt.model('constructor')).toBeNull();
});

test('models, curves and measurers are counted', () => {
    const measuredDb = CURVE_HZ.map(() => 0);
    const catalogue = catalogueOf(['A', 'B', entry('C', { source: 'other', measuredDb })]);
    expect(catalogue).toMatchObject({ names: ['A', 'B', 'C'], measuredCount: 1, sources: ['other', 'Test bench'] });
});

test('an asset of another format is refused with the command that mends it', () => {
    expect(() => openCatalogue({ ...starterAsset, format: 0 })).toThrow('npm run catalogue');
});

describe('the starter set', () => {
    const starter = openCatalogue(starterAsset);

    test('has 51 measured models', () => {
        expect(starter).toMatchObject({ isStarter: true, measuredCount: 51 });
    });

    test.each(['Sennheiser HD 600', 'Sony WH-1000XM4'])('corrects the %s to within 1 dB of Harman', (name) => {
        const { measured, target, filters, target_name } = starter.model(name)!;
        const correctionDb = filterResponseDb(filters, CURVE_HZ);
        // Below this range AutoEq's 6 dB limit on boost bites, and above it the filters follow only the trend.
        const errors = measured.flatMap(([hz, db], step) =>
            hz >= 50 && hz <= 6000 ? db + correctionDb[step] - target[step][1] : [],
        );
        expect(target_name).toBe('Harman over-ear 2018');
        expect(Math.hypot(...errors) / Math.sqrt(errors.length)).toBeLessThan(1);
    });
});

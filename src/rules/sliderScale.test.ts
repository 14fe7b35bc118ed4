import { BAND_RANGE } from '../dsp/curves/bands';
import { valueAlong } from './sliderScale';

test('zero holds the thumb three times as far as another step, and every step can still be reached', () => {
    const values = Array.from({ length: 161 }, (_, distance) => valueAlong(distance, 160, BAND_RANGE));
    const widthOf = (db: number) => values.filter((value) => value === db).length;
    expect(widthOf(0)).toBeGreaterThanOrEqual(3 * widthOf(6));
    expect([...new Set(values)]).toEqual(Array.from({ length: 49 }, (_, step) => step / 2 - 12));
});

test('a range of one sign is even, and stops at its ends', () => {
    const range = { min: -40, max: 0, step: 1 };
    expect([-9, 100, 195, 230].map((distance) => valueAlong(distance, 200, range))).toEqual([-40, -20, -1, 0]);
});

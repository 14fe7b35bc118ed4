import { BAND_CENTRES_HZ } from '../dsp/curves/bands';
import type { EqState } from '../types/eq';
import {
    allowedCurve,
    curveOfPreset,
    curveWithBand,
    INITIAL_EQ,
    sliderBands,
    withoutPreset,
    withSavedPreset,
} from './eq';
import { BUILT_IN_PRESETS, findPreset } from './presets';
import { FREE, PRO } from './testing/records';

const ZIGZAG: EqState = {
    ...INITIAL_EQ,
    preset_id: null,
    is_five_band: false,
    bands: [6, 0, 3, 4, -2, 1, 4, 2, -5, 7],
};
const ROCK: EqState = { ...INITIAL_EQ, ...curveOfPreset(findPreset([], 'rock')!) };
const save = (eq: EqState, id: string) => withSavedPreset(eq, PRO, { id, name: id, created_at: '' });

test('the sliders sit at the five or the ten centres', () => {
    expect(sliderBands(FREE).map((band) => BAND_CENTRES_HZ[band])).toEqual([62, 250, 1000, 4000, 16000]);
    expect(sliderBands(PRO).map((band) => BAND_CENTRES_HZ[band])).toEqual([
        31, 62, 125, 250, 500, 1000, 2000, 4000, 8000, 16000,
    ]);
});

test.each([
    [15, 12],
    [-40, -12],
    [3.3, 3.5],
    [-0.2, 0],
])('a band set to %d dB holds %d', (asked, held) => {
    expect(curveWithBand(INITIAL_EQ, PRO, 4, asked).bands[4]).toBe(held);
});

test('moving a band deselects the preset', () => {
    expect(curveWithBand(ROCK, PRO, 0, 1).preset_id).toBeNull();
});

test('a five-band edit is the same curve on either tier', () => {
    const eq = { ...INITIAL_EQ, ...curveWithBand(INITIAL_EQ, FREE, 5, 8) };
    expect(eq.bands).toEqual([0, 0, 0, 0, 4, 8, 4, 0, 0, 0]);
    expect(allowedCurve(eq, PRO)).toEqual(allowedCurve(eq, FREE));
});

test('after a lapse, ten bands fold to the mean of those nearest to each of the five', () => {
    const { bands } = allowedCurve(ZIGZAG, FREE);
    expect(sliderBands(FREE).map((band) => bands[band])).toEqual([3, 1, 2.5, -1.5, 7]);
});

test('the ten values survive a lapse until a band is moved', () => {
    expect(allowedCurve(ZIGZAG, PRO).bands).toEqual([6, 0, 3, 4, -2, 1, 4, 2, -5, 7]);
    const moved = curveWithBand(ZIGZAG, FREE, 9, 0);
    expect(moved.is_five_band).toBe(true);
    expect(sliderBands(FREE).map((band) => moved.bands[band])).toEqual([3, 1, 2.5, -1.5, 0]);
});

test('a locked preset plays flat, and comes back with Pro', () => {
    expect(allowedCurve(ROCK, FREE)).toEqual(curveOfPreset(BUILT_IN_PRESETS[0]));
    expect(allowedCurve(ROCK, PRO).preset_id).toBe('rock');
});

test('saving keeps the curve that is heard and selects it', () => {
    const saved = save(ZIGZAG, 'mine');
    expect(saved.preset_id).toBe('mine');
    expect(saved.presets).toMatchObject([{ bands: ZIGZAG.bands, builtin: false }]);
});

test('deleting a preset never changes the sound', () => {
    const four = ['a', 'b', 'c', 'd'].reduce(save, ZIGZAG);
    for (const preset_id of ['a', 'd']) {
        for (const deletedId of ['a', 'd']) {
            const eq = { ...four, preset_id };
            expect(allowedCurve(withoutPreset(eq, FREE, deletedId), FREE).bands).toEqual(allowedCurve(eq, FREE).bands);
        }
    }
});

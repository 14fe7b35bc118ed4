import * as fc from 'fast-check';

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

test.each([
    [1, 4, [7, 1, 4, 4, -2, 1, 4, 2, -5, 7]],
    [3, 0.5, [6, 0, 3, 3.5, -2.5, 1, 4, 2, -5, 7]],
    [5, 2.5, [6, 0, 3, 4, -2, 1, 4, 2, -5, 7]],
    [7, 0, [6, 0, 3, 4, -2, 1, 4, 3.5, -3.5, 7]],
    [9, 0, [6, 0, 3, 4, -2, 1, 4, 2, -5, 0]],
    [3, 11, [6, 0, 3, 12, 9.5, 1, 4, 2, -5, 7]],
])('after a lapse, band %d set to %d dB shifts its nearest bands and no others', (band, gainDb, ten) => {
    const eq = { ...ZIGZAG, ...curveWithBand(ZIGZAG, FREE, band, gainDb) };
    expect(allowedCurve(eq, PRO)).toMatchObject({ bands: ten, is_five_band: false });
});

test('after a lapse, each of the five lands where it is put, and the other four stay', () => {
    const gain = fc.integer({ min: -24, max: 24 }).map((halves) => halves / 2);
    const five = (eq: EqState) => sliderBands(FREE).map((band) => allowedCurve(eq, FREE).bands[band]);
    fc.assert(
        fc.property(fc.array(gain, { minLength: 10, maxLength: 10 }), fc.nat(9), gain, (bands, band, gainDb) => {
            const eq = { ...ZIGZAG, bands };
            expect(five({ ...eq, ...curveWithBand(eq, FREE, band, gainDb) })).toEqual(
                five(eq).map((db, slider) => (sliderBands(FREE)[slider] === band ? gainDb : db)),
            );
        }),
        { seed: 1, numRuns: 500 },
    );
});

test('saving a preset after a lapse keeps the ten values', () => {
    const saved = withSavedPreset(ZIGZAG, FREE, { id: 'mine', name: 'Mine', created_at: '' });
    expect(allowedCurve(saved, FREE).bands).toEqual(allowedCurve(ZIGZAG, FREE).bands);
    expect(allowedCurve(saved, PRO).bands).toEqual(ZIGZAG.bands);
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

const FOUR_SAVED = ['a', 'b', 'c', 'd'].reduce(save, ZIGZAG);

test.each(['a', 'd'])('deleting the chosen preset %s, locked or not, leaves the sound', (preset_id) => {
    const eq = { ...FOUR_SAVED, preset_id };
    expect(allowedCurve(withoutPreset(eq, FREE, preset_id), FREE)).toEqual({
        ...allowedCurve(eq, FREE),
        preset_id: null,
    });
});

test.each(['rock', 'a', 'c'])('after a lapse, deleting another preset leaves %s chosen', (id) => {
    const chosen = curveOfPreset(findPreset(FOUR_SAVED.presets, id)!);
    expect(allowedCurve(withoutPreset({ ...FOUR_SAVED, ...chosen }, FREE, 'd'), PRO)).toEqual(chosen);
});

import { deliveredCurve } from '../dsp/curves/graphCurves';
import { EVERYDAY, soundOf, soundSettingsOf } from '../dsp/testing/soundSettings';
import { allowedCurve, curveOfPreset, INITIAL_EQ } from './eq';
import { BUILT_IN_PRESETS, canSavePreset, FLAT_PRESET, isPresetLocked } from './presets';
import { FREE, onlyAllowing, PRO } from './testing/records';

const savedPresets = (count: number) =>
    Array.from({ length: count }, (_, id) => ({ ...FLAT_PRESET, id: `${id}`, builtin: false }));

test('four of the ten presets are free', () => {
    const names = (isLocked: boolean) =>
        BUILT_IN_PRESETS.filter((preset) => isPresetLocked(preset, [], FREE) === isLocked).map(({ name }) => name);
    expect(names(false)).toEqual(['Flat', 'Bass', 'Vocal', 'Acoustic']);
    expect(names(true)).toEqual(['Rock', 'Pop', 'Classical', 'Electronic', 'Podcast', 'Treble']);
});

test('three presets can be saved free, and any number with Pro', () => {
    expect([2, 3].map((count) => canSavePreset(savedPresets(count), FREE))).toEqual([true, false]);
    expect(canSavePreset(savedPresets(200), PRO)).toBe(true);
});

test('after a lapse the three newest saved presets stay unlocked', () => {
    const saved = savedPresets(5);
    expect(saved.map((preset) => isPresetLocked(preset, saved, FREE))).toEqual([true, true, false, false, false]);
});

describe.each(BUILT_IN_PRESETS)('$name', (preset) => {
    test('keeps its shape on five bands', () => {
        const { bands } = allowedCurve({ ...INITIAL_EQ, ...curveOfPreset(preset) }, onlyAllowing('presets'));
        const meanGapDb = bands.reduce((sum, db, band) => sum + Math.abs(db - preset.bands[band]), 0) / bands.length;
        expect(meanGapDb).toBeLessThan(1);
    });

    test('is delivered as drawn by the basic engine', () => {
        const soundSettings = soundSettingsOf({ bands: preset.bands, isFiveBand: preset.is_five_band });
        expect(deliveredCurve(null, soundSettings, EVERYDAY, soundOf(soundSettings, 'basic'), 48000)).toBeNull();
    });
});

// Every figure is written out here, so that changing a constant fails a test.
import { BAND_CENTRES_HZ, BAND_RANGE } from '../dsp/curves/bands';
import { layersDb } from '../dsp/curves/layers';
import type { Layer } from '../dsp/curves/layers';
import { ceilingDbOf } from '../dsp/levels/limiter';
import { soundOf, soundSettingsOf } from '../dsp/testing/soundSettings';
import type { SceneId, SoundSettings } from '../types/sound';
import { accessAt, FEATURES, withUnlock } from './access';
import { BALANCE_RANGE, BASS_TUNER_RANGE, sliderBands } from './eq';
import { addRefusal } from './headphones/slots';
import { STRENGTH_RANGE } from './library';
import { BUILT_IN_PRESETS, canSavePreset, FLAT_PRESET, PRESET_NAME_LIMIT } from './presets';
import { allowedScenes } from './scenes';
import { dataOf, DONGLE, FREE, libraryOf, NOON_MS, PRO, WIRED } from './testing/records';

const layerDb = (layer: Layer, hz: number[], scene: SceneId, changes: Partial<SoundSettings> = {}, loudnessStep = 0) =>
    Array.from(layersDb(soundSettingsOf(changes), { scene, loudnessStep }, hz)[layer], (db) => +db.toFixed(1) + 0);

test('band centres and ranges', () => {
    const centresHz = (access: typeof FREE) => sliderBands(access).map((band) => BAND_CENTRES_HZ[band]);
    expect(centresHz(PRO)).toEqual([31, 62, 125, 250, 500, 1000, 2000, 4000, 8000, 16000]);
    expect(centresHz(FREE)).toEqual([62, 250, 1000, 4000, 16000]);
    expect(BAND_RANGE).toMatchObject({ min: -12, max: 12, step: 0.5 });
    expect(STRENGTH_RANGE).toMatchObject({ min: 0, max: 1 });
    expect(BALANCE_RANGE).toMatchObject({ min: -1, max: 1 });
    expect(BASS_TUNER_RANGE).toMatchObject({ min: 0, max: 12 });
});

test.each([
    ['everyday', [0, 0, 0, 0, 0, 0, 0, 0, 0, 0], -0.1, 0],
    ['commute', [0, 3, 0, 0, 0, 0, 2, 2, 0, 0], -0.1, 0],
    ['run', [0, 4, 0, 0, 0, 2, 2, 0, 0, 0], -1, 0],
    ['night', [0, 0, 0, 0, 0, 0, 0, 0, -2, -2], -0.1, 6],
] as const)('%s adds %j under a ceiling of %d dBFS, with loudness up to %d dB', (scene, bandsDb, ceilingDb, liftDb) => {
    expect(layerDb('scene', BAND_CENTRES_HZ, scene)).toEqual(bandsDb);
    expect(ceilingDbOf(scene)).toBe(ceilingDb);
    expect(layerDb('loudness', [60], scene, {}, 100)).toEqual([liftDb]);
});

test.each(['basic', 'full'] as const)("Run's limiter releases faster on the %s engine", (engine) => {
    const releaseMs = (scene: SceneId) =>
        soundOf(soundSettingsOf(), engine, { scene, loudnessStep: 0 }).effect.limiter!.releaseMs;
    expect(releaseMs('run')).toBeLessThan(releaseMs('commute'));
});

test('Bass Tuner is a shelf at 120 Hz, compressed 2:1', () => {
    expect(layerDb('bassTuner', [10, 120, 2000], 'everyday', { bassTunerDb: 12 })).toEqual([12, 6, 0]);
    expect(soundOf(soundSettingsOf({ bassTunerDb: 6 }), 'full').effect.mbc).toContainEqual(
        expect.objectContaining({ cutoffHz: 120, ratio: 2 }),
    );
});

test('ten presets, four of them free', () => {
    const names = (isPro: boolean) => BUILT_IN_PRESETS.filter(({ pro }) => pro === isPro).map(({ name }) => name);
    expect(names(false)).toEqual(['Flat', 'Bass', 'Vocal', 'Acoustic']);
    expect(names(true)).toEqual(['Rock', 'Pop', 'Classical', 'Electronic', 'Podcast', 'Treble']);
    expect(PRESET_NAME_LIMIT).toBe(30);
});

test('the free tier has two headphones, three saved presets and two scenes', () => {
    const libraries = [libraryOf({ a: WIRED }), libraryOf({ a: WIRED, b: DONGLE })];
    expect(libraries.map(({ headphones }) => addRefusal(headphones, FREE))).toEqual([null, 'needsPro']);
    expect([2, 3].map((count) => canSavePreset(Array(count).fill(FLAT_PRESET), FREE))).toEqual([true, false]);
    expect(allowedScenes(FREE)).toEqual(['everyday', 'commute']);
});

test.each(FEATURES)('a video unlocks %s alone, for 60 minutes', (feature) => {
    const grants = withUnlock(dataOf().grants, feature, NOON_MS);
    expect(accessAt(grants, NOON_MS + 3_599_999)).toEqual({ ...FREE, [feature]: true });
    expect(accessAt(grants, NOON_MS + 3_600_000)).toEqual(FREE);
});

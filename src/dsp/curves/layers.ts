import type { SoundVariant, SceneId, SoundSettings } from '../../types/sound';
import { bandCurveDb } from './bands';
import { filterResponseDb } from './biquad';
import { correctionDb } from './correction';
import { loudnessCurveDb, loudnessLiftDb } from './loudness';

export type Layer = 'correction' | 'bands' | 'scene' | 'bassTuner' | 'loudness';

export const BASS_TUNER_HZ = 120;
const BASS_TUNER_Q = 0.7;

/** What each scene adds to the ten bands. */
const SCENE_BANDS_DB: Record<SceneId, number[]> = {
    everyday: [0, 0, 0, 0, 0, 0, 0, 0, 0, 0],
    commute: [0, 3, 0, 0, 0, 0, 2, 2, 0, 0],
    run: [0, 4, 0, 0, 0, 2, 2, 0, 0, 0],
    night: [0, 0, 0, 0, 0, 0, 0, 0, -2, -2],
};

export const hasLoudnessIn = (soundSettings: SoundSettings, scene: SceneId): boolean =>
    soundSettings.hasLoudness || scene === 'night';

export const loudnessStepOf = (soundSettings: SoundSettings, { scene, loudnessStep }: SoundVariant): number =>
    hasLoudnessIn(soundSettings, scene) ? loudnessStep : 0;

export const sceneCurveDb = (scene: SceneId, frequenciesHz: ArrayLike<number>): Float64Array =>
    bandCurveDb(SCENE_BANDS_DB[scene], false, frequenciesHz);

export const bassTunerCurveDb = (gainDb: number, frequenciesHz: ArrayLike<number>): Float64Array =>
    filterResponseDb([{ kind: 'LSC', fc_hz: BASS_TUNER_HZ, gain_db: gainDb, q: BASS_TUNER_Q }], frequenciesHz);

/** The layers that the user sets. */
export const settingLayersDb = (
    { strength, bands, isFiveBand, bassTunerDb, ...correction }: SoundSettings,
    frequenciesHz: ArrayLike<number>,
): Record<Exclude<Layer, 'scene' | 'loudness'>, Float64Array> => ({
    correction: correctionDb(correction, strength, frequenciesHz),
    bands: bandCurveDb(bands, isFiveBand, frequenciesHz),
    bassTuner: bassTunerCurveDb(bassTunerDb, frequenciesHz),
});

/** Every layer of the EQ in one variant. Their sum is the curve that the engine is asked for. */
export const layersDb = (
    soundSettings: SoundSettings,
    variant: SoundVariant,
    frequenciesHz: ArrayLike<number>,
): Record<Layer, Float64Array> => ({
    ...settingLayersDb(soundSettings, frequenciesHz),
    scene: sceneCurveDb(variant.scene, frequenciesHz),
    loudness: loudnessCurveDb(loudnessLiftDb(loudnessStepOf(soundSettings, variant)), frequenciesHz),
});

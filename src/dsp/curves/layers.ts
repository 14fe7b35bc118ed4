import type { Filter } from '../../types/catalogue';
import type { Moment, SceneId, Tone } from '../../types/sound';
import { bandCurveDb } from './bands';
import { filterResponseDb } from './biquad';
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

export const hasLoudnessIn = (tone: Tone, scene: SceneId): boolean => tone.hasLoudness || scene === 'night';

export const loudnessStepOf = (tone: Tone, { scene, loudnessStep }: Moment): number =>
    hasLoudnessIn(tone, scene) ? loudnessStep : 0;

export const sceneCurveDb = (scene: SceneId, frequenciesHz: ArrayLike<number>): Float64Array =>
    bandCurveDb(SCENE_BANDS_DB[scene], false, frequenciesHz);

export const filtersAtStrength = (filters: Filter[], strength: number): Filter[] =>
    filters.map((filter) => ({ ...filter, gain_db: filter.gain_db * strength }));

/** The layers that the user sets. */
export const toneLayersDb = (
    { filters, strength, bands, isFiveBand, bassTunerDb }: Tone,
    frequenciesHz: ArrayLike<number>,
): Record<Exclude<Layer, 'scene' | 'loudness'>, Float64Array> => ({
    correction: filterResponseDb(filtersAtStrength(filters, strength), frequenciesHz),
    bands: bandCurveDb(bands, isFiveBand, frequenciesHz),
    bassTuner: filterResponseDb(
        [{ kind: 'LSC', fc_hz: BASS_TUNER_HZ, gain_db: bassTunerDb, q: BASS_TUNER_Q }],
        frequenciesHz,
    ),
});

/** Every layer of the EQ at one moment. Their sum is the curve that the engine is asked for. */
export const layersDb = (
    tone: Tone,
    moment: Moment,
    frequenciesHz: ArrayLike<number>,
): Record<Layer, Float64Array> => ({
    ...toneLayersDb(tone, frequenciesHz),
    scene: sceneCurveDb(moment.scene, frequenciesHz),
    loudness: loudnessCurveDb(loudnessLiftDb(loudnessStepOf(tone, moment)), frequenciesHz),
});

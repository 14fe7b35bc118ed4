import type { CurvePoint, Filter, HeadphoneModel } from '../../types/catalogue';
import type { Correction } from '../../types/correction';
import type { SoundVariant, Sound, SoundSettings } from '../../types/sound';
import { rememberLast } from '../../utils/rememberLast';
import { meanBalanceDb } from './balance';
import { bandCurveDb } from './bands';
import { filterResponseDb } from './biquad';
import { correctionDb, targetBassFilter } from './correction';
import { addCurves, logGrid, resampleCurve } from './curve';
import { bassTunerCurveDb, loudnessStepOf, sceneCurveDb } from './layers';
import type { Layer } from './layers';
import { loudnessCurveDb, loudnessLiftDb } from './loudness';
import { deliveredDb } from '../fit/leakage';
import { stepsOfEffect } from '../fit/staircase';

/** Twenty points an octave. */
export const GRAPH_HZ = logGrid(200);

export interface GraphCurves {
    /** Null with no model. */
    measuredDb: ArrayLike<number> | null;
    isEstimated: boolean;
    /** With the bass that the user chose for it. */
    targetDb: ArrayLike<number> | null;
    /** The measurement plus every layer, without the preamp. With no model it is the EQ alone. */
    resultDb: ArrayLike<number>;
    /** How far the tone is from the target's. Null where there is no real measurement. */
    distance: { beforeDb: number; afterDb: number } | null;
}

/** Above this, a measurement says more about the rig and the fit than about the headphone. */
const DISTANCE_UP_TO_HZ = 10000;
const DISTANCE_POINTS = GRAPH_HZ.filter((hz) => hz <= DISTANCE_UP_TO_HZ).length;

/** A miss is worth drawing when it is over 1 dB for a sixth of an octave, in the range where music lives. */
const NOTICEABLE_DB = 1;
const NOTICEABLE_POINTS = 4;
const NOTICEABLE_FROM_HZ = 30;
const NOTICEABLE_UP_TO_HZ = 16000;

// A drag moves one of these at a time, so the others are not worked out again.
const measuredOf = rememberLast((model: HeadphoneModel) => resampleCurve(model.measured, GRAPH_HZ));
const targetOf = rememberLast((model: HeadphoneModel, bassDb: number) =>
    addCurves([resampleCurve(model.target, GRAPH_HZ), filterResponseDb([targetBassFilter(bassDb)], GRAPH_HZ)]),
);
const LAYERS = {
    correction: rememberLast((filters: Filter[], points: CurvePoint[], targetBassDb: number, strength: number) =>
        correctionDb({ filters, points, targetBassDb }, strength, GRAPH_HZ),
    ),
    bands: rememberLast(bandCurveDb),
    bassTuner: rememberLast(bassTunerCurveDb),
    scene: rememberLast(sceneCurveDb),
    loudness: rememberLast((step: number) => loudnessCurveDb(loudnessLiftDb(step), GRAPH_HZ)),
} satisfies Record<Layer, unknown>;

/** The RMS difference once both curves are at the same mean level, because volume is not tone. */
const distanceDb = (curveDb: Float64Array, targetDb: Float64Array): number => {
    let sum = 0;
    let squares = 0;
    for (let point = 0; point < DISTANCE_POINTS; point++) {
        const gap = curveDb[point] - targetDb[point];
        sum += gap;
        squares += gap * gap;
    }
    return Math.sqrt(Math.max(0, squares / DISTANCE_POINTS - (sum / DISTANCE_POINTS) ** 2));
};

const eqCurveDb = (settings: SoundSettings, variant: SoundVariant): Float64Array =>
    addCurves([
        LAYERS.correction(settings.filters, settings.points, settings.targetBassDb, settings.strength),
        LAYERS.bands(settings.bands, settings.isFiveBand, GRAPH_HZ),
        LAYERS.bassTuner(settings.bassTunerDb, GRAPH_HZ),
        LAYERS.scene(variant.scene, GRAPH_HZ),
        LAYERS.loudness(loudnessStepOf(settings, variant)),
    ]);

const resultOf = (model: HeadphoneModel | null, eqDb: Float64Array, balance: number): Float64Array =>
    addCurves([
        eqDb,
        new Float64Array(eqDb.length).fill(meanBalanceDb(balance)),
        ...(model ? [measuredOf(model)] : []),
    ]);

const curvesAround = (model: HeadphoneModel | null, targetBassDb: number, resultDb: Float64Array): GraphCurves => {
    if (!model) return { measuredDb: null, isEstimated: false, targetDb: null, resultDb, distance: null };
    const [measuredDb, targetDb] = [measuredOf(model), targetOf(model, targetBassDb)];
    const distance = model.estimated
        ? null
        : { beforeDb: distanceDb(measuredDb, targetDb), afterDb: distanceDb(resultDb, targetDb) };
    return { measuredDb, isEstimated: model.estimated, targetDb, resultDb, distance };
};

export const graphCurves = (
    model: HeadphoneModel | null,
    settings: SoundSettings,
    variant: SoundVariant,
): GraphCurves =>
    curvesAround(model, settings.targetBassDb, resultOf(model, eqCurveDb(settings, variant), settings.balance));

/** With the correction alone, at full strength. */
export const correctionCurves = (model: HeadphoneModel | null, correction: Correction): GraphCurves =>
    curvesAround(model, correction.targetBassDb, resultOf(model, correctionDb(correction, 1, GRAPH_HZ), 0));

const differsNoticeably = (heardDb: Float64Array, wantedDb: Float64Array): boolean => {
    let run = 0;
    return GRAPH_HZ.some((hz, point) => {
        const isInRange = hz >= NOTICEABLE_FROM_HZ && hz <= NOTICEABLE_UP_TO_HZ;
        run = isInRange && Math.abs(heardDb[point] - wantedDb[point]) > NOTICEABLE_DB ? run + 1 : 0;
        return run >= NOTICEABLE_POINTS;
    });
};

/** The result curve as this sound really delivers it to a quiet signal, or null where the drawn one is true enough. */
export const deliveredCurve = (
    model: HeadphoneModel | null,
    soundSettings: SoundSettings,
    variant: SoundVariant,
    sound: Sound,
    sampleRate: number,
): ArrayLike<number> | null => {
    const heardDb = deliveredDb(stepsOfEffect(sound.effect, sampleRate), GRAPH_HZ);
    return differsNoticeably(heardDb, eqCurveDb(soundSettings, variant))
        ? resultOf(model, heardDb, soundSettings.balance)
        : null;
};

import type { HeadphoneModel } from '../../types/catalogue';
import type { SoundVariant, Sound, SoundSettings } from '../../types/sound';
import { meanBalanceDb } from './balance';
import { addCurves, logGrid, resampleCurve } from './curve';
import { layersDb } from './layers';
import { deliveredDb } from '../fit/leakage';
import { stepsOfEffect } from '../fit/staircase';

/** Twenty points an octave. */
export const GRAPH_HZ = logGrid(200);

export interface GraphCurves {
    /** Null with no model. */
    measuredDb: ArrayLike<number> | null;
    targetDb: ArrayLike<number> | null;
    /** The measurement plus every layer, without the preamp. With no model it is the EQ alone. */
    resultDb: ArrayLike<number>;
    /** How far the tone is from the target's. Null where there is no real measurement. */
    distance: { beforeDb: number; afterDb: number } | null;
}

interface ModelCurves {
    measuredDb: Float64Array;
    targetDb: Float64Array;
}

/** Above this, a measurement says more about the rig and the fit than about the headphone. */
const DISTANCE_UP_TO_HZ = 10000;
const DISTANCE_POINTS = GRAPH_HZ.filter((hz) => hz <= DISTANCE_UP_TO_HZ).length;

/** A miss is worth drawing when it is over 1 dB for a sixth of an octave, in the range where music lives. */
const NOTICEABLE_DB = 1;
const NOTICEABLE_POINTS = 4;
const NOTICEABLE_FROM_HZ = 30;
const NOTICEABLE_UP_TO_HZ = 16000;

const resampled = new WeakMap<HeadphoneModel, ModelCurves>();

const curvesOf = (model: HeadphoneModel): ModelCurves => {
    const curves = resampled.get(model) ?? {
        measuredDb: resampleCurve(model.measured, GRAPH_HZ),
        targetDb: resampleCurve(model.target, GRAPH_HZ),
    };
    resampled.set(model, curves);
    return curves;
};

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

const eqCurveDb = (soundSettings: SoundSettings, variant: SoundVariant): Float64Array =>
    addCurves(Object.values(layersDb(soundSettings, variant, GRAPH_HZ)));

const resultOf = (model: HeadphoneModel | null, soundSettings: SoundSettings, eqDb: Float64Array): Float64Array =>
    addCurves([
        eqDb,
        new Float64Array(eqDb.length).fill(meanBalanceDb(soundSettings.balance)),
        ...(model ? [curvesOf(model).measuredDb] : []),
    ]);

export const graphCurves = (
    model: HeadphoneModel | null,
    soundSettings: SoundSettings,
    variant: SoundVariant,
): GraphCurves => {
    const resultDb = resultOf(model, soundSettings, eqCurveDb(soundSettings, variant));
    if (!model) return { measuredDb: null, targetDb: null, resultDb, distance: null };
    const { measuredDb, targetDb } = curvesOf(model);
    const distance = model.estimated
        ? null
        : { beforeDb: distanceDb(measuredDb, targetDb), afterDb: distanceDb(resultDb, targetDb) };
    return { measuredDb, targetDb, resultDb, distance };
};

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
        ? resultOf(model, soundSettings, heardDb)
        : null;
};

import type { EngineTarget, FittedVariant, SoundVariant, SceneId, SoundTable, SoundSettings } from '../../types/sound';
import { balanceDb } from '../curves/balance';
import { addCurves } from '../curves/curve';
import { roundDb } from '../curves/decibels';
import { bassCompressorOf } from '../levels/bassCompressor';
import { ENGINES } from '../effect/engines';
import { fitSteps } from './fit';
import { hasLoudnessIn, loudnessStepOf, sceneCurveDb, settingLayersDb } from '../curves/layers';
import { levelMeterOf } from '../levels/levels';
import { limiterOf } from '../levels/limiter';
import { musicLoudnessDb } from '../levels/musicLoudness';
import { LOUDNESS_STEP_COUNT, loudnessCurveDb, loudnessLiftDb } from '../curves/loudness';
import { placeSteps } from './placeSteps';
import { fitPointsOf } from './fitPoints';
import { staircaseOfTable, toBandGains, toCutoffs } from './staircase';

/** Raised whenever the same settings would give another table, so that stored tables are fitted again. */
export const FIT_REVISION = 6;

/** A layer that variants switch or scale, stored once as what it adds to each band. */
interface Offset {
    curveDb: (frequenciesHz: Float64Array) => Float64Array;
    weightAt: (variant: SoundVariant) => number;
}

const sceneOffset = (scene: SceneId): Offset => ({
    curveDb: (frequenciesHz) => sceneCurveDb(scene, frequenciesHz),
    weightAt: (variant) => (variant.scene === scene ? 1 : 0),
});

/** The lift all but keeps its shape as it grows, so one offset, scaled by the bass, serves every step. */
const loudnessOffset = (soundSettings: SoundSettings): Offset => {
    const fullLift = loudnessLiftDb(LOUDNESS_STEP_COUNT);
    return {
        curveDb: (frequenciesHz) => loudnessCurveDb(fullLift, frequenciesHz),
        weightAt: (variant) => roundDb(loudnessLiftDb(loudnessStepOf(soundSettings, variant)).bassDb / fullLift.bassDb),
    };
};

const offsetsFor = (soundSettings: SoundSettings, variants: SoundVariant[]): Offset[] =>
    [sceneOffset('commute'), sceneOffset('run'), sceneOffset('night'), loudnessOffset(soundSettings)].filter(
        ({ weightAt }) => variants.some((variant) => weightAt(variant) !== 0),
    );

const addOffsets = (baseDb: number[], offsetsDb: number[][], weights: number[]): number[] => {
    const stepsDb = [...baseDb];
    offsetsDb.forEach((offsetDb, layer) => {
        const weight = weights[layer];
        if (weight === 0) return;
        for (let step = 0; step < stepsDb.length; step++) stepsDb[step] += weight * offsetDb[step];
    });
    return stepsDb;
};

/** Every variant that these settings can meet in these scenes, in the order that `soundAt` expects. */
export const variantsOf = (soundSettings: SoundSettings, scenes: readonly SceneId[]): SoundVariant[] =>
    scenes.flatMap((scene) =>
        Array.from(
            { length: hasLoudnessIn(soundSettings, scene) ? LOUDNESS_STEP_COUNT + 1 : 1 },
            (_, loudnessStep) => ({
                scene,
                loudnessStep,
            }),
        ),
    );

/**
 * Fits the settings to the engine, with levels for each variant. A variant's sound does not depend on the others asked for.
 * A `previous` table's cutoffs are kept, unless it was made for another target. Cutoffs depend only on the correction
 * and the target, so with the same correction that changes nothing but the time taken.
 */
export const buildSoundTable = (
    soundSettings: SoundSettings,
    target: EngineTarget,
    variants: SoundVariant[],
    previous?: SoundTable,
): SoundTable => {
    const engine = ENGINES[target.engine];
    const staircase = (previous && staircaseOfTable(previous, target)) ?? placeSteps(soundSettings, target);
    const points = fitPointsOf(staircase);

    const wantedDb = addCurves(Object.values(settingLayersDb(soundSettings, points.hz)));
    const baseDb = Array.from(fitSteps(points, wantedDb), roundDb);
    const offsets = offsetsFor(soundSettings, variants);
    const offsetsDb = offsets.map(({ curveDb }) =>
        Array.from(fitSteps(points, addCurves([wantedDb, curveDb(points.hz)])), (db, step) =>
            roundDb(db - baseDb[step]),
        ),
    );

    const measure = levelMeterOf(points);
    const [leftDb, rightDb] = balanceDb(soundSettings.balance);
    const fitVariant = (variant: SoundVariant): FittedVariant => {
        const weights = offsets.map(({ weightAt }) => weightAt(variant));
        const stepsDb = addOffsets(baseDb, offsetsDb, weights);
        const levels = measure(stepsDb);
        const { preampDb } = levels;
        const mbc = bassCompressorOf(soundSettings.bassTunerDb, { staircase, stepsDb }, preampDb);
        const limiter = soundSettings.hasLimiter ? limiterOf(variant.scene, levels, staircase.binHz) : null;
        return {
            scene: variant.scene,
            loudnessStep: variant.loudnessStep,
            weights,
            inputGainDb: [roundDb(preampDb + leftDb), roundDb(preampDb + rightDb)],
            mbc,
            limiter,
            preampDb,
            levelDb: roundDb(musicLoudnessDb(levels, staircase.binHz, mbc?.[0]) + (limiter?.postGainDb ?? 0)),
        };
    };

    return {
        frameMs: engine.frameMs,
        ...toCutoffs(staircase, engine),
        gainsDb: toBandGains(baseDb, engine),
        offsetsDb: offsetsDb.map((offsetDb) => toBandGains(offsetDb, engine)),
        mixes: variants.map(fitVariant),
    };
};

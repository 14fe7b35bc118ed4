import type { EngineTarget, Mix, Moment, SceneId, SoundTable, Tone } from '../../types/sound';
import { balanceDb } from '../curves/balance';
import { addCurves } from '../curves/curve';
import { roundDb } from '../curves/decibels';
import { bassCompressorOf, limiterOf, preampDbOf } from '../levels/dynamics';
import { ENGINES } from '../effect/engines';
import { fitSteps } from './fit';
import { hasLoudnessIn, loudnessStepOf, sceneCurveDb, toneLayersDb } from '../curves/layers';
import { levelMeterOf } from '../levels/levels';
import { LOUDNESS_STEP_COUNT, loudnessCurveDb, loudnessLiftDb } from '../curves/loudness';
import { placeSteps } from './placeSteps';
import { samplesOf } from './fitPoints';
import { staircaseOfTable, toBandGains, toCutoffs } from './staircase';

/** A layer that moments switch or scale, stored once as what it adds to each band. */
interface Offset {
    curveDb: (frequenciesHz: Float64Array) => Float64Array;
    weightAt: (moment: Moment) => number;
}

const sceneOffset = (scene: SceneId): Offset => ({
    curveDb: (frequenciesHz) => sceneCurveDb(scene, frequenciesHz),
    weightAt: (moment) => (moment.scene === scene ? 1 : 0),
});

/** The lift all but keeps its shape as it grows, so one offset, scaled by the bass, serves every step. */
const loudnessOffset = (tone: Tone): Offset => {
    const fullLift = loudnessLiftDb(LOUDNESS_STEP_COUNT);
    return {
        curveDb: (frequenciesHz) => loudnessCurveDb(fullLift, frequenciesHz),
        weightAt: (moment) => roundDb(loudnessLiftDb(loudnessStepOf(tone, moment)).bassDb / fullLift.bassDb),
    };
};

const offsetsFor = (tone: Tone, moments: Moment[]): Offset[] =>
    [sceneOffset('commute'), sceneOffset('run'), sceneOffset('night'), loudnessOffset(tone)].filter(({ weightAt }) =>
        moments.some((moment) => weightAt(moment) !== 0),
    );

const mixSteps = (baseDb: number[], offsetsDb: number[][], weights: number[]): number[] => {
    const stepsDb = [...baseDb];
    offsetsDb.forEach((offsetDb, layer) => {
        const weight = weights[layer];
        if (weight === 0) return;
        for (let step = 0; step < stepsDb.length; step++) stepsDb[step] += weight * offsetDb[step];
    });
    return stepsDb;
};

/** Every moment that a tone can meet in these scenes, in the order that `soundAt` expects. */
export const momentsOf = (tone: Tone, scenes: readonly SceneId[]): Moment[] =>
    scenes.flatMap((scene) =>
        Array.from({ length: hasLoudnessIn(tone, scene) ? LOUDNESS_STEP_COUNT + 1 : 1 }, (_, loudnessStep) => ({
            scene,
            loudnessStep,
        })),
    );

/**
 * Fits a tone to the engine, with a mix for each moment. A moment's sound does not depend on the others asked for.
 * A `previous` table's cutoffs are kept, unless it was made for another target. Cutoffs depend only on the filters and
 * the target, so with the same filters that changes nothing but the time taken.
 */
export const buildSoundTable = (
    tone: Tone,
    target: EngineTarget,
    moments: Moment[],
    previous?: SoundTable,
): SoundTable => {
    const engine = ENGINES[target.engine];
    const staircase = (previous && staircaseOfTable(previous, target)) ?? placeSteps(tone.filters, target);
    const samples = samplesOf(staircase);

    const wantedDb = addCurves(Object.values(toneLayersDb(tone, samples.hz)));
    const baseDb = Array.from(fitSteps(samples, wantedDb), roundDb);
    const offsets = offsetsFor(tone, moments);
    const offsetsDb = offsets.map(({ curveDb }) =>
        Array.from(fitSteps(samples, addCurves([wantedDb, curveDb(samples.hz)])), (db, step) =>
            roundDb(db - baseDb[step]),
        ),
    );

    const measure = levelMeterOf(samples);
    const [leftDb, rightDb] = balanceDb(tone.balance);
    const mixOf = (moment: Moment): Mix => {
        const weights = offsets.map(({ weightAt }) => weightAt(moment));
        const stepsDb = mixSteps(baseDb, offsetsDb, weights);
        const levels = measure(stepsDb);
        const preampDb = preampDbOf(levels.topDb);
        const limiter = tone.hasLimiter ? limiterOf(moment.scene, levels) : null;
        return {
            scene: moment.scene,
            loudnessStep: moment.loudnessStep,
            weights,
            inputGainDb: [roundDb(preampDb + leftDb), roundDb(preampDb + rightDb)],
            mbc: bassCompressorOf(tone.bassTunerDb, { staircase, stepsDb }, preampDb),
            limiter,
            preampDb,
            levelDb: roundDb(levels.loudnessDb + preampDb + (limiter?.postGainDb ?? 0)),
        };
    };

    return {
        frameMs: engine.frameMs,
        ...toCutoffs(staircase, engine),
        gainsDb: toBandGains(baseDb, engine),
        offsetsDb: offsetsDb.map((offsetDb) => toBandGains(offsetDb, engine)),
        mixes: moments.map(mixOf),
    };
};

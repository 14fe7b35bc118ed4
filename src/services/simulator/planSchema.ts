// What the service accepts as a plan. PlanCheck.kt is the phone's side of it.
import { z } from 'zod';

import { cutoffsSchema, gainSchema, levelsSchema } from './effectSchema';
import { PLAN_VERSION, type Plan } from '../../types/plan';
import { DAY_MINUTES } from '../../rules/plan/sceneChoice';
import { SCENE_IDS } from '../../types/sound';
import { PlanError } from './PlanError';

const sceneId = z.enum(SCENE_IDS);
const count = z.int().min(0);
const minute = count.max(DAY_MINUTES - 1);

const fittedVariant = levelsSchema.extend({
    scene: sceneId,
    loudnessStep: count,
    weights: z.array(z.number()),
    preampDb: z.number(),
    levelDb: z.number(),
});

const table = z
    .object({
        frameMs: z.number().positive(),
        preCutoffsHz: cutoffsSchema.min(1),
        postCutoffsHz: cutoffsSchema,
        gainsDb: z.array(gainSchema),
        offsetsDb: z.array(z.array(gainSchema)),
        mixes: z.array(fittedVariant).min(1),
    })
    .refine(({ preCutoffsHz, postCutoffsHz, gainsDb, offsetsDb }) =>
        [gainsDb, ...offsetsDb].every(({ length }) => length === preCutoffsHz.length + postCutoffsHz.length),
    )
    .refine(({ mixes, offsetsDb }) => mixes.every(({ weights }) => weights.length <= offsetsDb.length));

const output = z.object({
    headphoneId: z.string(),
    key: z.string().nullable(),
    deviceName: z.string().nullable(),
    label: z.string(),
    appliedMessage: z.string(),
    isAuto: z.boolean(),
    scene: sceneId.nullable(),
});

const period = z.object({
    fromMs: z.number().nullish(),
    untilMs: z.number().nullable(),
    toneIndex: count,
    outputs: z.array(output),
    night: z.object({ startMinute: minute, endMinute: minute }).nullable(),
    ownScene: sceneId,
    hold: z.object({ sinceMs: z.number(), triggerCount: z.int(), isReleased: z.boolean().optional() }).nullable(),
    pick: z.object({ headphoneId: z.string(), connection: z.int() }).nullable(),
});

const strings = z.object({
    scenes: z.record(sceneId, z.string()),
    unknownOutput: z.string(),
    speaker: z.string(),
    notificationTitle: z.string(),
    discreetText: z.string().nullable(),
    offAction: z.string(),
    askTitle: z.string(),
    askText: z.string(),
    statusChannel: z.string(),
    askChannel: z.string(),
    tileOn: z.string(),
    tileOff: z.string(),
    unknownApp: z.string(),
    noCorrection: z.string().optional(),
    playingUncorrected: z.string().optional(),
    noControl: z.string().optional(),
    noEffect: z.string().optional(),
    stopped: z.string().optional(),
});

const planSchema: z.ZodType<Plan> = z.object({
    version: z.literal(PLAN_VERSION),
    eras: z.array(period).min(1),
    silentKeys: z.array(z.string()),
    hasSpeakerEq: z.boolean(),
    loudnessVolumesDb: z.array(z.number()),
    strings,
    sounds: z.record(z.string(), z.array(table).min(1)),
    fitKeys: z.record(z.string(), z.string()).optional(),
});

const newerSchema = z.object({ version: z.number().gt(PLAN_VERSION) });

/** Takes parsed JSON, and throws a PlanError when it is damaged or newer. */
export const parsePlan = (document: unknown): Plan => {
    const { data } = planSchema.safeParse(document);
    if (!data) throw new PlanError(newerSchema.safeParse(document).success ? 'newer' : 'damaged');
    return data;
};

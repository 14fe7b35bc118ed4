// The ranges that Android's effect accepts. PlanCheck.kt holds them on the phone.
import { z } from 'zod';

import type { Effect } from '../../types/sound';

export const MAX_GAIN_DB = 200;
const MAX_BANDS = 128;
const COMPRESSOR_BANDS = 2;

const timeMs = z.number().min(0).max(60_000);
const cutoffHz = z.number().positive().max(192_000);

const isAscending = (all: number[]): boolean => all.every((hz, index) => index === 0 || hz > all[index - 1]);

export const gainSchema = z.number().min(-MAX_GAIN_DB).max(MAX_GAIN_DB);
export const cutoffsSchema = z.array(cutoffHz).max(MAX_BANDS).refine(isAscending);

const stage = z
    .array(z.tuple([cutoffHz, gainSchema]))
    .max(MAX_BANDS)
    .refine((bands) => isAscending(bands.map(([hz]) => hz)));

const dynamics = z.object({
    attackMs: timeMs,
    releaseMs: timeMs,
    ratio: z.number().min(1).max(50),
    thresholdDb: gainSchema.max(0),
    postGainDb: gainSchema,
});

/** Everything but the EQ. */
export const levelsSchema = z.object({
    inputGainDb: z.tuple([gainSchema, gainSchema]),
    mbc: z
        .array(dynamics.extend({ cutoffHz, kneeDb: z.number().min(0).max(100), preGainDb: gainSchema }))
        .length(COMPRESSOR_BANDS)
        .refine((bands) => isAscending(bands.map((band) => band.cutoffHz)))
        .nullable(),
    limiter: dynamics.nullable(),
});

export const effectSchema: z.ZodType<Effect> = levelsSchema.extend({
    frameMs: z.number().positive(),
    preEq: stage.min(1),
    postEq: stage,
});

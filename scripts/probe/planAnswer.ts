import { z } from 'zod';

import { filterSchema } from '../../src/catalogue/filterSchema';
import { soundAt } from '../../src/dsp/effect/soundAt';
import { buildSoundTable } from '../../src/dsp/fit/soundTable';
import { BALANCE_RANGE, BASS_TUNER_RANGE, INITIAL_EQ } from '../../src/rules/eq';
import { STRENGTH_RANGE } from '../../src/rules/library';
import { bandsSchema } from '../../src/rules/stored/eqShape';
import { within } from '../../src/rules/stored/fields';
import { ENGINE_IDS, SCENE_IDS } from '../../src/types/sound';
import type { SoundVariant, Sound, SoundSettings } from '../../src/types/sound';

export const planRequestSchema = z.object({
    op: z.literal('plan'),
    filters: z.array(filterSchema).default([]),
    strength: within(STRENGTH_RANGE).default(1),
    bands: bandsSchema.default(INITIAL_EQ.bands),
    scene: z.enum(SCENE_IDS).default('everyday'),
    bass_tuner_db: within(BASS_TUNER_RANGE).default(0),
    balance: within(BALANCE_RANGE).default(0),
    limiter: z.boolean().default(true),
    sampleRate: z.number().int().min(8000).max(384000).default(48000),
    engine: z.enum(ENGINE_IDS).default('full'),
});

/** The probe listens at the reference volume, where Night loudness adds nothing. */
export const planAnswer = (request: z.infer<typeof planRequestSchema>): Pick<Sound, 'preampDb' | 'effect'> => {
    const { filters, strength, bands, scene, balance, engine, sampleRate } = request;
    const soundSettings: SoundSettings = {
        filters,
        points: [],
        targetBassDb: 0,
        strength,
        bands,
        isFiveBand: false,
        bassTunerDb: request.bass_tuner_db,
        balance,
        hasLimiter: request.limiter,
        hasLoudness: false,
    };
    const variant: SoundVariant = { scene, loudnessStep: 0 };
    const { preampDb, effect } = soundAt(buildSoundTable(soundSettings, { engine, sampleRate }, [variant]), variant);
    return { preampDb, effect };
};

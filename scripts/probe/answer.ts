import { z } from 'zod';

import { BAND_CENTRES_HZ, MAX_BAND_DB } from '../../src/dsp/bands';
import { soundAt } from '../../src/dsp/soundAt';
import { buildSoundTable } from '../../src/dsp/soundTable';
import type { Catalogue } from '../../src/types/catalogue';
import type { Moment, Sound, Tone } from '../../src/types/sound';

const MAX_NAMES = 50;
const MAX_BASS_TUNER_DB = 12;

/** Well beyond anything published, and within what the effect accepts. */
const MAX_FILTER_DB = 60;

const filterSchema = z.object({
    kind: z.enum(['PK', 'LSC', 'HSC']),
    fc_hz: z.number().positive(),
    gain_db: z.number().min(-MAX_FILTER_DB).max(MAX_FILTER_DB),
    q: z.number().positive(),
});

const planSchema = z.object({
    op: z.literal('plan'),
    filters: z.array(filterSchema).default([]),
    strength: z.number().min(0).max(1).default(1),
    bands: z
        .array(z.number().min(-MAX_BAND_DB).max(MAX_BAND_DB))
        .length(BAND_CENTRES_HZ.length)
        .default(BAND_CENTRES_HZ.map(() => 0)),
    scene: z.enum(['everyday', 'commute', 'run', 'night']).default('everyday'),
    bass_tuner_db: z.number().min(0).max(MAX_BASS_TUNER_DB).default(0),
    balance: z.number().min(-1).max(1).default(0),
    limiter: z.boolean().default(true),
    sampleRate: z.number().int().min(8000).max(384000).default(48000),
    engine: z.enum(['basic', 'full']).default('full'),
});

const requestSchema = z.discriminatedUnion('op', [
    planSchema,
    z.object({ op: z.literal('search'), text: z.string() }),
    z.object({ op: z.literal('suggest'), device: z.string() }),
    z.object({ op: z.literal('model'), name: z.string() }),
    z.object({ op: z.literal('count') }),
]);

type CatalogueRequest = Exclude<z.infer<typeof requestSchema>, { op: 'plan' }>;

/** The probe listens at the reference volume, where Night loudness adds nothing. */
const plan = (request: z.infer<typeof planSchema>): Pick<Sound, 'preampDb' | 'effect'> => {
    const { filters, strength, bands, scene, balance, engine, sampleRate } = request;
    const tone: Tone = {
        filters,
        strength,
        bands,
        isFiveBand: false,
        bassTunerDb: request.bass_tuner_db,
        balance,
        hasLimiter: request.limiter,
        hasLoudness: false,
    };
    const moment: Moment = { scene, loudnessStep: 0 };
    const { preampDb, effect } = soundAt(buildSoundTable(tone, { engine, sampleRate }, [moment]), moment);
    return { preampDb, effect };
};

const lookUp = (request: CatalogueRequest, catalogue: Catalogue): object => {
    switch (request.op) {
        case 'search':
            return { names: catalogue.search(request.text, null, MAX_NAMES).map(({ name }) => name) };
        case 'suggest':
            return { names: catalogue.suggest(request.device).map(({ name }) => name) };
        case 'count':
            return { models: catalogue.modelCount, measured: catalogue.measuredCount };
        case 'model': {
            const found = catalogue.search(request.name, null, MAX_NAMES).find(({ name }) => name === request.name);
            return (found && catalogue.model(found.id)) ?? { error: `No model is named "${request.name}".` };
        }
    }
};

/** Answers one line. Whatever goes wrong becomes an `error` answer, so that the next line is still read. */
export const answer = async (line: string, getCatalogue: () => Promise<Catalogue>): Promise<object> => {
    try {
        const { data: request, error } = requestSchema.safeParse(JSON.parse(line));
        if (error) return { error: z.prettifyError(error) };
        return request.op === 'plan' ? plan(request) : lookUp(request, await getCatalogue());
    } catch (error) {
        return { error: error instanceof Error ? error.message : String(error) };
    }
};

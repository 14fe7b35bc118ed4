import { z } from 'zod';

import { filterSchema } from '../../src/catalogue/filterSchema';
import { soundAt } from '../../src/dsp/effect/soundAt';
import { buildSoundTable } from '../../src/dsp/fit/soundTable';
import { BALANCE_RANGE, BASS_TUNER_RANGE, INITIAL_EQ } from '../../src/rules/eq';
import { STRENGTH_RANGE } from '../../src/rules/library';
import { bandsSchema } from '../../src/rules/stored/eqShape';
import { within } from '../../src/rules/stored/fields';
import type { Catalogue } from '../../src/types/catalogue';
import { ENGINE_IDS, SCENE_IDS } from '../../src/types/sound';
import type { SoundVariant, Sound, SoundSettings } from '../../src/types/sound';

const MAX_NAMES = 50;

const planSchema = z.object({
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

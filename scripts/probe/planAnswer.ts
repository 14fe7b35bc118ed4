import { z } from 'zod';

import { filterSchema } from '../../src/catalogue/filterSchema';
import { soundAt } from '../../src/dsp/effect/soundAt';
import { planWording } from '../../src/i18n/planWording';
import { BALANCE_RANGE, BASS_TUNER_RANGE, INITIAL_EQ } from '../../src/rules/eq';
import { INITIAL_LIBRARY, STRENGTH_RANGE, withHeadphoneChange, withNewHeadphone } from '../../src/rules/library';
import { fitOf, fitOrderOf } from '../../src/rules/plan/fits';
import { lookUp, NO_TRIGGERS } from '../../src/rules/plan/lookUp';
import { outlinePlan } from '../../src/rules/plan/planOutline';
import { bandsSchema, within } from '../../src/rules/stored/shapes';
import { dataOf, LIFETIME, NOON_MS, WIRED } from '../../src/rules/testing/records';
import { UNCORRECTED } from '../../src/types/plan';
import type { Conditions } from '../../src/types/plan';
import { ENGINE_IDS, SCENE_IDS } from '../../src/types/sound';
import type { Sound } from '../../src/types/sound';
import type { UserData } from '../../src/types/userData';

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

type PlanRequest = z.infer<typeof planRequestSchema>;

const CONDITIONS: Conditions = {
    nowMs: NOON_MS,
    utcOffsetMinutes: 0,
    route: WIRED,
    connection: 1,
    // Here Night loudness adds nothing.
    volumeDb: INITIAL_EQ.reference_volume_db,
    trigger: NO_TRIGGERS,
};

/** A Pro user who has set all this, for one headphone on the jack. */
const userDataOf = ({ filters, strength, scene, bands, bass_tuner_db, balance, limiter }: PlanRequest): UserData => {
    const headphone = { id: 'probe', label: 'Probe', model: null, imported: { name: 'Probe', filters, points: [] } };
    const library = withNewHeadphone(INITIAL_LIBRARY, headphone, CONDITIONS);
    const initial = dataOf();
    return {
        ...initial,
        library: withHeadphoneChange(library, headphone.id, { strength }),
        eq: { ...initial.eq, preset_id: null, is_five_band: false, bands, bass_tuner_db, balance, limiter },
        scenes: { ...initial.scenes, scene_id: scene },
        grants: { ...initial.grants, entitlement: LIFETIME },
    };
};

export const planAnswer = (request: PlanRequest): Pick<Sound, 'preampDb' | 'effect'> => {
    const { rules, recipes } = outlinePlan(userDataOf(request), CONDITIONS.nowMs, planWording('detailed'));
    const choice = lookUp(rules, CONDITIONS);
    const owner = choice.owner ?? UNCORRECTED;
    const { tables } = fitOf(fitOrderOf(owner, recipes, { engine: request.engine, sampleRate: request.sampleRate }));
    const { preampDb, effect } = soundAt(tables[choice.toneIndex], choice);
    return { preampDb, effect };
};

import { z } from 'zod';

import { filterSchema } from '../../catalogue/filterSchema';
import { BAND_CENTRES_HZ, BAND_RANGE } from '../../dsp/curves/bands';
import type { EqState } from '../../types/eq';
import type { StoredGrants } from '../../types/grants';
import { LINK_KINDS } from '../../types/library';
import type { Library, Usage } from '../../types/library';
import type { SceneState } from '../../types/scenes';
import type { Settings } from '../../types/settings';
import { ENGINE_IDS, SCENE_IDS } from '../../types/sound';
import type { SteppedRange } from '../../utils/numbers';
import { FEATURES } from '../access';
import { BALANCE_RANGE, BASS_TUNER_RANGE, REFERENCE_VOLUME_RANGE } from '../eq';
import { STRENGTH_RANGE, TARGET_BASS_RANGE } from '../library';
import { parseTime } from '../schedule';
import type { Shape } from './readStored';

export const within = ({ min, max }: SteppedRange): z.ZodNumber => z.number().min(min).max(max);

const text = z.string().min(1);
const timestamp = z.iso.datetime();

const points = z.array(z.tuple([z.number().positive(), z.number()]));
const curve = points.min(2);

const model = z.object({
    id: text,
    name: text,
    type: z.enum(['over-ear', 'in-ear', 'earbud']),
    source: text,
    estimated: z.boolean(),
    preamp_db: z.number(),
    filters: z.array(filterSchema),
    measured: curve,
    target: curve,
    target_name: text,
});

const headphone = z.object({
    id: text,
    label: text,
    model: model.nullable(),
    imported: z.object({ name: text, filters: z.array(filterSchema), points }).nullable(),
    target_bass_db: within(TARGET_BASS_RANGE),
    links: z.array(z.object({ kind: z.enum(LINK_KINDS), key: text, name: z.string().nullable() })),
    strength: within(STRENGTH_RANGE),
    auto: z.boolean(),
    run_trigger: z.boolean(),
    scene_on_connect: z.enum(SCENE_IDS).nullable(),
    created_at: timestamp,
});

export const LIBRARY_SHAPE: Shape<Library> = {
    headphones: { each: headphone },
    dismissed: { each: z.object({ link_key: text, device_name: z.string().nullable(), dismissed_at: timestamp }) },
    picked: z.object({ headphone_id: text, connection: z.int() }).nullable(),
};

export const USAGE_SHAPE: Shape<Usage> = { heard_ids: { each: text } };

export const bandsSchema = z.array(within(BAND_RANGE)).length(BAND_CENTRES_HZ.length);

export const EQ_SHAPE: Shape<EqState> = {
    preset_id: text.nullable(),
    bands: bandsSchema,
    is_five_band: z.boolean(),
    presets: {
        each: z.object({
            id: text,
            name: text,
            builtin: z.literal(false),
            pro: z.boolean(),
            bands: bandsSchema,
            is_five_band: z.boolean(),
            created_at: timestamp,
        }),
    },
    limiter: z.boolean(),
    balance: within(BALANCE_RANGE),
    bass_tuner_db: within(BASS_TUNER_RANGE),
    night_loudness: z.boolean(),
    reference_volume_db: within(REFERENCE_VOLUME_RANGE),
};

const time = z.string().refine((value) => parseTime(value) === value);

export const SCENES_SHAPE: Shape<SceneState> = {
    scene_id: z.enum(SCENE_IDS),
    hold: z.object({ since: timestamp, trigger_count: z.int(), released: z.boolean().optional() }).nullable(),
    schedule: z
        .object({ night_start: time, night_end: time, enabled: z.boolean() })
        .refine(({ night_start, night_end }) => night_start !== night_end),
};

export const GRANTS_SHAPE: Shape<StoredGrants> = {
    entitlement: z.object({
        pro: z.boolean(),
        kind: z.enum(['lifetime', 'yearly', 'monthly']).nullable(),
        expires_at: timestamp.nullable(),
        trial: z.boolean(),
    }),
    unlocks: { each: z.object({ feature: z.enum(FEATURES), until: timestamp }) },
    clock_seen_at: timestamp.nullable(),
};

export const SETTINGS_SHAPE: Shape<Settings> = {
    is_onboarded: z.boolean(),
    has_seen_quieter_note: z.boolean(),
    engine: z.enum(['auto', ...ENGINE_IDS]),
    speaker_eq: z.boolean(),
    notification_style: z.enum(['detailed', 'discreet']),
    ad_consent: z.boolean(),
};

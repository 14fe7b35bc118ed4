import { z } from 'zod';

import { filterSchema } from '../../catalogue/filterSchema';
import { LINK_KINDS } from '../../types/library';
import type { Library, Usage } from '../../types/library';
import { SCENE_IDS } from '../../types/sound';
import { STRENGTH_RANGE, TARGET_BASS_RANGE } from '../library';
import { text, timestamp, within } from './fields';
import type { Shape } from './readStored';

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

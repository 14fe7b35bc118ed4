import { z } from 'zod';

import { filterSchema } from '../../catalogue/filterSchema';
import type { Library } from '../../types/library';
import { SCENE_IDS } from '../../types/sound';
import { STRENGTH_RANGE } from '../library';
import { text, timestamp, within } from './fields';
import type { Shape } from './readStored';

const curve = z.array(z.tuple([z.number().positive(), z.number()])).min(2);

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
    model_id: text.nullable(),
    model: model.nullable(),
    link_kind: z.enum(['bluetooth', 'wired', 'usb', 'none']),
    link_key: text.nullable(),
    device_name: z.string().nullable(),
    strength: within(STRENGTH_RANGE),
    auto: z.boolean(),
    run_trigger: z.boolean(),
    scene_on_connect: z.enum(SCENE_IDS).nullable(),
    created_at: timestamp,
    last_used_at: timestamp,
});

export const LIBRARY_SHAPE: Shape<Library> = {
    headphones: { each: headphone },
    dismissed: { each: z.object({ link_key: text, device_name: z.string().nullable(), dismissed_at: timestamp }) },
    active_headphone_id: text.nullable(),
    picked_connection: z.int().nullable(),
};

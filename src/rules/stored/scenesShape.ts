import { z } from 'zod';

import type { SceneState } from '../../types/scenes';
import { SCENE_IDS } from '../../types/sound';
import { parseTime } from '../schedule';
import { timestamp } from './fields';
import type { Shape } from './readStored';

const time = z.string().refine((value) => parseTime(value) === value);

export const SCENES_SHAPE: Shape<SceneState> = {
    scene_id: z.enum(SCENE_IDS),
    hold: z.object({ since: timestamp, trigger_count: z.int(), released: z.boolean().optional() }).nullable(),
    schedule: z
        .object({ night_start: time, night_end: time, enabled: z.boolean() })
        .refine(({ night_start, night_end }) => night_start !== night_end),
};

import { z } from 'zod';

import type { StoredGrants } from '../../types/grants';
import { FEATURES } from '../access';
import { timestamp } from './fields';
import type { Shape } from './readStored';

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

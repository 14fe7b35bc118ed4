import { z } from 'zod';

import { FILTER_KINDS } from './figures';

// Wide enough for anything AutoEq writes, and inside what a biquad at 44.1 kHz and the packed format can hold.
export const gainSchema = z.number().min(-60).max(60);

/** Stored headphones are checked against this too, so it may never be narrowed. */
export const filterSchema = z.object({
    kind: z.enum(FILTER_KINDS),
    fc_hz: z.number().min(1).max(22000),
    gain_db: gainSchema,
    q: z.number().min(0.01).max(100),
});

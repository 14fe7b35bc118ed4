import { z } from 'zod';

import { BAND_CENTRES_HZ, BAND_RANGE } from '../../dsp/curves/bands';
import type { EqState } from '../../types/eq';
import { BALANCE_RANGE, BASS_TUNER_RANGE, REFERENCE_VOLUME_RANGE } from '../eq';
import { text, timestamp, within } from './fields';
import type { Shape } from './readStored';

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

import { z } from 'zod';

import type { Settings } from '../../types/settings';
import { ENGINE_IDS } from '../../types/sound';
import type { Shape } from './readStored';

export const SETTINGS_SHAPE: Shape<Settings> = {
    is_onboarded: z.boolean(),
    has_seen_quieter_note: z.boolean(),
    engine: z.enum(['auto', ...ENGINE_IDS]),
    speaker_eq: z.boolean(),
    notification_style: z.enum(['detailed', 'discreet']),
    ad_consent: z.boolean(),
};

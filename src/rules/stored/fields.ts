import { z } from 'zod';

import type { SteppedRange } from '../../utils/numbers';

export const within = ({ min, max }: SteppedRange): z.ZodNumber => z.number().min(min).max(max);

export const text = z.string().min(1);
export const timestamp = z.iso.datetime();

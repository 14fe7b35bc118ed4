import { z } from 'zod';

import { importedDb } from '../../src/catalogue/import/combineParts';
import { readCorrection } from '../../src/catalogue/import/readCorrection';
import { refusalMessage } from '../../src/i18n/refusalMessage';

export const importRequestSchema = z.object({
    op: z.literal('import'),
    text: z.string(),
    hz: z.array(z.number().positive()),
});

export const importAnswer = ({ text, hz }: z.infer<typeof importRequestSchema>): object => {
    const reading = readCorrection(text);
    return 'refusal' in reading
        ? { refusal: refusalMessage(reading.refusal) }
        : { db: Array.from(importedDb(reading.correction, hz)) };
};

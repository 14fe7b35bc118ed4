import { z } from 'zod';

import type { Catalogue } from '../../src/types/catalogue';

const MAX_NAMES = 50;

export const catalogueRequestSchema = z.discriminatedUnion('op', [
    z.object({ op: z.literal('search'), text: z.string() }),
    z.object({ op: z.literal('suggest'), device: z.string() }),
    z.object({ op: z.literal('model'), name: z.string() }),
    z.object({ op: z.literal('count') }),
]);

export const catalogueAnswer = (request: z.infer<typeof catalogueRequestSchema>, catalogue: Catalogue): object => {
    switch (request.op) {
        case 'search': {
            const { models, isMatch } = catalogue.search(request.text, null, MAX_NAMES);
            return { names: models.map(({ name }) => name), isMatch };
        }
        case 'suggest':
            return { names: catalogue.matchDevice(request.device).models.map(({ name }) => name) };
        case 'count':
            return { models: catalogue.names.length, measured: catalogue.measuredCount };
        case 'model':
            return catalogue.model(request.name) ?? { error: `No model is named "${request.name}".` };
    }
};

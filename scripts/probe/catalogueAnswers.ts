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
        case 'search':
            return { names: catalogue.search(request.text, null, MAX_NAMES).map(({ name }) => name) };
        case 'suggest':
            return { names: catalogue.suggest(request.device).map(({ name }) => name) };
        case 'count':
            return { models: catalogue.modelCount, measured: catalogue.measuredCount };
        case 'model': {
            const found = catalogue.search(request.name, null, MAX_NAMES).find(({ name }) => name === request.name);
            return (found && catalogue.model(found.id)) ?? { error: `No model is named "${request.name}".` };
        }
    }
};

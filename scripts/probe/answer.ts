import { z } from 'zod';

import type { Catalogue } from '../../src/types/catalogue';
import { catalogueAnswer, catalogueRequestSchema } from './catalogueAnswers';
import { importAnswer, importRequestSchema } from './importAnswer';
import { planAnswer, planRequestSchema } from './planAnswer';

const requestSchema = z.discriminatedUnion('op', [planRequestSchema, importRequestSchema, catalogueRequestSchema]);

/** Answers one line. Whatever goes wrong becomes an `error` answer, so that the next line is still read. */
export const answer = async (line: string, getCatalogue: () => Promise<Catalogue>): Promise<object> => {
    try {
        const { data: request, error } = requestSchema.safeParse(JSON.parse(line));
        if (error) return { error: z.prettifyError(error) };
        if (request.op === 'import') return importAnswer(request);
        return request.op === 'plan' ? planAnswer(request) : catalogueAnswer(request, await getCatalogue());
    } catch (error) {
        return { error: error instanceof Error ? error.message : String(error) };
    }
};

import MurmurHash3 from 'imurmurhash';
import { z } from 'zod';

import type { Fields } from './fromFormat1';

export const STORED_VERSION = 2;

/** A schema for each field. A list gives one for its records, which are then kept or dropped one by one. */
export type Shape<State> = {
    [Field in keyof State]:
        z.ZodType<State[Field]> | (State[Field] extends (infer Item)[] ? { each: z.ZodType<Item> } : never);
};

export type Reading<State> = { isNewer: true } | { isNewer: false; state: Partial<State>; isWhole: boolean };

const envelope = z.object({ version: z.int().positive(), state: z.unknown(), checksum: z.number().optional() });
const fields = z.record(z.string(), z.unknown());

const checksumOf = (stateJson: string): number => new MurmurHash3(stateJson).result();

/** The checksum finds the damage that still parses, such as a gain that lost its sign. */
export const storedText = (state: unknown): string => {
    const stateJson = JSON.stringify(state);
    return `{"state":${stateJson},"version":${STORED_VERSION},"checksum":${checksumOf(stateJson)}}`;
};

const parseJson = (text: string): unknown => {
    try {
        return JSON.parse(text);
    } catch {
        return null;
    }
};

const readField = (
    schema: z.ZodType | { each: z.ZodType },
    stored: unknown,
): { value: unknown; isWhole: boolean } | null => {
    if (!('each' in schema)) {
        const { success, data } = schema.safeParse(stored);
        return success ? { value: data, isWhole: true } : null;
    }
    if (!Array.isArray(stored)) return null;
    const value = stored.map((item) => schema.each.safeParse(item).data).filter((item) => item !== undefined);
    return { value, isWhole: value.length === stored.length };
};

/** Whatever can be read of a stored document. A field that cannot is left out. */
export const readStored = <State>(
    text: string,
    shape: Shape<State>,
    fromFormat1 = (state: Fields): Fields => state,
): Reading<State> => {
    const document = envelope.safeParse(parseJson(text)).data;
    if (document && document.version > STORED_VERSION) return { isNewer: true };

    const written = fields.safeParse(document?.state).data ?? {};
    const stored = document?.version === 1 ? fromFormat1(written) : written;
    const state: Record<string, unknown> = {};
    // Format 1 had no checksum.
    let isWhole = document?.checksum === undefined || document.checksum === checksumOf(JSON.stringify(written));
    for (const [name, schema] of Object.entries<z.ZodType | { each: z.ZodType }>(shape)) {
        const field = readField(schema, stored[name]);
        if (field) state[name] = field.value;
        isWhole &&= field?.isWhole ?? false;
    }
    return { isNewer: false, state: state as Partial<State>, isWhole };
};

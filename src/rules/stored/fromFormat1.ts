// These only move fields. The shapes check the outcome, so a damaged record passes through and is caught there.
import { z } from 'zod';

export type Fields = Record<string, unknown>;

const linkFields = z.looseObject({ link_kind: z.string(), link_key: z.string().nullable() });
const useFields = z.object({ id: z.string(), last_used_at: z.iso.datetime() });

const headphoneFromFormat1 = (stored: unknown): unknown => {
    const headphone = linkFields.safeParse(stored).data;
    if (!headphone) return stored;
    const { link_kind: kind, link_key: key, device_name: name } = headphone;
    return { ...headphone, imported: null, target_bass_db: 0, links: key === null ? [] : [{ kind, key, name }] };
};

const libraryFromFormat1 = ({ headphones, dismissed, active_headphone_id, picked_connection }: Fields): Fields => ({
    headphones: Array.isArray(headphones) ? headphones.map(headphoneFromFormat1) : headphones,
    dismissed,
    picked:
        active_headphone_id === null || picked_connection === null
            ? null
            : { headphone_id: active_headphone_id, connection: picked_connection },
});

const usageFromFormat1 = ({ headphones }: Fields): Fields => ({
    heard_ids: (Array.isArray(headphones) ? headphones : [])
        .flatMap((headphone) => useFields.safeParse(headphone).data ?? [])
        .reverse()
        .sort((a, b) => Date.parse(b.last_used_at) - Date.parse(a.last_used_at))
        .map(({ id }) => id),
});

/** By storage key. A key that is not here is the same in both formats. Usage was part of `headphones`. */
export const FROM_FORMAT_1: Partial<Record<string, (state: Fields) => Fields>> = {
    headphones: libraryFromFormat1,
    usage: usageFromFormat1,
    grants: (grants) => ({ clock_seen_at: null, ...grants }),
    settings: (settings) => ({ has_seen_quieter_note: false, ...settings }),
};

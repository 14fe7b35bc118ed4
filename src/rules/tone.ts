import type { Access, Draft, EqState, Headphone, UserData } from '../types/records';
import type { Tone } from '../types/sound';
import { allowedCurve } from './eq';
import { withHeadphoneChange } from './library';

/** What a headphone, or an output with none, sounds like with this much access. */
export const toneOf = (headphone: Headphone | null, eq: EqState, access: Access): Tone => {
    const { bands, is_five_band } = allowedCurve(eq, access);
    return {
        filters: headphone?.model?.filters ?? [],
        strength: headphone?.strength ?? 1,
        bands,
        isFiveBand: is_five_band,
        bassTunerDb: access.bass ? eq.bass_tuner_db : 0,
        balance: eq.balance,
        hasLimiter: eq.limiter,
        hasLoudness: access.night && eq.night_loudness,
    };
};

export const withDraft = <Data extends Pick<UserData, 'eq' | 'library'>>(data: Data, draft: Draft | null): Data => {
    if (draft === null) return data;
    return 'eq' in draft
        ? { ...data, eq: { ...data.eq, ...draft.eq } }
        : { ...data, library: withHeadphoneChange(data.library, draft.headphoneId, { strength: draft.strength }) };
};

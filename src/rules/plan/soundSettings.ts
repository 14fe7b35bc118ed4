import type { Correction } from '../../types/correction';
import type { EqState } from '../../types/eq';
import type { Access } from '../../types/grants';
import type { Headphone } from '../../types/library';
import type { Draft } from '../../types/userData';
import type { SoundSettings } from '../../types/sound';
import { allowedCurve } from '../eq';

const FLAT: Correction = { filters: [], points: [], targetBassDb: 0 };

export const correctionOf = (headphone: Headphone | null): Correction => ({
    filters: (headphone?.imported ?? headphone?.model ?? FLAT).filters,
    points: (headphone?.imported ?? FLAT).points,
    targetBassDb: headphone?.target_bass_db ?? FLAT.targetBassDb,
});

/** What a headphone, or an output with none, sounds like with this much access. */
export const soundSettingsOf = (headphone: Headphone | null, eq: EqState, access: Access): SoundSettings => {
    const { bands, is_five_band } = allowedCurve(eq, access);
    return {
        ...correctionOf(headphone),
        strength: headphone?.strength ?? 1,
        bands,
        isFiveBand: is_five_band,
        bassTunerDb: access.bass ? eq.bass_tuner_db : 0,
        balance: eq.balance,
        hasLimiter: eq.limiter,
        hasLoudness: access.night && eq.night_loudness,
    };
};

export const draftedEq = (eq: EqState, draft: Draft | null): EqState =>
    draft && 'eq' in draft ? { ...eq, ...draft.eq } : eq;

export const draftedHeadphone = (headphone: Headphone, draft: Draft | null): Headphone =>
    draft && 'headphoneId' in draft && draft.headphoneId === headphone.id
        ? { ...headphone, ...draft.change }
        : headphone;

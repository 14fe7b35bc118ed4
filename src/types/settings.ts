import type { EngineId } from './sound';

export interface Settings {
    is_onboarded: boolean;
    has_seen_quieter_note: boolean;
    engine: EngineId | 'auto';
    speaker_eq: boolean;
    notification_style: 'detailed' | 'discreet';
    ad_consent: boolean;
}

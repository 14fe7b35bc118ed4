import type { EngineId } from './sound';

export interface Settings {
    is_onboarded: boolean;
    engine: EngineId | 'auto';
    speaker_eq: boolean;
    notification_style: 'detailed' | 'discreet';
    ad_consent: boolean;
}

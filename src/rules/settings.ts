import type { AudioSnapshot } from '../types/audio';
import type { Settings } from '../types/settings';
import type { EngineId } from '../types/sound';

export const INITIAL_SETTINGS: Settings = {
    is_onboarded: false,
    has_seen_quieter_note: false,
    engine: 'auto',
    speaker_eq: false,
    notification_style: 'detailed',
    ad_consent: false,
};

export const engineInUse = (
    chosen: Settings['engine'],
    { defaultEngine, isFullEngineRefused }: Pick<AudioSnapshot, 'defaultEngine' | 'isFullEngineRefused'>,
): EngineId => {
    if (isFullEngineRefused) return 'basic';
    return chosen === 'auto' ? defaultEngine : chosen;
};

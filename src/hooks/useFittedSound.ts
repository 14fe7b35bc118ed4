import { useDeferredValue, useMemo } from 'react';

import { soundAt } from '../dsp/effect/soundAt';
import { allowedScenes } from '../rules/scenes';
import { engineInUse } from '../rules/settings';
import { soundSettingsOf } from '../rules/plan/soundSettings';
import { recentTable } from '../store/plan/fittedTables';
import { useAccessStore } from '../store/useAccessStore';
import { useAudioStore } from '../store/useAudioStore';
import { useEqStore } from '../store/useEqStore';
import { useSettingsStore } from '../store/useSettingsStore';
import type { HeadphoneModel } from '../types/catalogue';
import type { Headphone } from '../types/library';
import type { SoundVariant, Sound, SoundSettings } from '../types/sound';
import { useSoundVariant } from './useSoundVariant';

export interface FittedSound {
    model: HeadphoneModel | null;
    soundSettings: SoundSettings;
    variant: SoundVariant;
    sound: Sound;
    sampleRate: number;
}

/** What this phone's engine is set to for a headphone. It trails a change by a render, so that taps answer at once. */
export const useFittedSound = (headphone: Headphone | null): FittedSound => {
    const eq = useEqStore();
    const access = useAccessStore((store) => store.access);
    const chosenEngine = useSettingsStore((store) => store.engine);
    const engine = useAudioStore((audio) => engineInUse(chosenEngine, audio));
    const sampleRate = useAudioStore((audio) => audio.sampleRate);
    const variant = useSoundVariant();

    const fit = useMemo(
        () => (): FittedSound => {
            const soundSettings = soundSettingsOf(headphone, eq, access);
            const table = recentTable({ soundSettings, scenes: allowedScenes(access) }, { engine, sampleRate });
            return {
                model: headphone?.model ?? null,
                soundSettings,
                variant,
                sound: soundAt(table, variant),
                sampleRate,
            };
        },
        [access, engine, eq, headphone, variant, sampleRate],
    );
    const deferredFit = useDeferredValue(fit);
    return useMemo(() => deferredFit(), [deferredFit]);
};

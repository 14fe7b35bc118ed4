import { useDeferredValue, useMemo } from 'react';

import { soundAt } from '../dsp/effect/soundAt';
import { buildSoundTable } from '../dsp/fit/soundTable';
import { engineInUse } from '../rules/settings';
import { soundSettingsOf } from '../rules/plan/soundSettings';
import { usePlanStore } from '../store/plan/usePlanStore';
import { useAccessStore } from '../store/useAccessStore';
import { useAudioStore } from '../store/useAudioStore';
import { useEqStore } from '../store/useEqStore';
import { useSettingsStore } from '../store/useSettingsStore';
import type { HeadphoneModel } from '../types/catalogue';
import type { Headphone } from '../types/library';
import { UNCORRECTED } from '../types/plan';
import type { SoundVariant, Sound, SoundSettings } from '../types/sound';
import { useHeadphone } from './useHeadphones';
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
    // A preview of an unsaved change shares its id with the headphone that plays, but not its sound.
    const isSaved = useHeadphone(headphone?.id ?? null) === headphone;
    const owner = headphone?.id ?? UNCORRECTED;
    const playing = usePlanStore(({ playingFit }) => (isSaved && playingFit?.owner === owner ? playingFit : null));

    const fit = useMemo(
        () => (): FittedSound => {
            const soundSettings = playing?.recipes[0].soundSettings ?? soundSettingsOf(headphone, eq, access);
            const target = playing?.target ?? { engine, sampleRate };
            const sound = soundAt(playing?.tables[0] ?? buildSoundTable(soundSettings, target, [variant]), variant);
            return { model: headphone?.model ?? null, soundSettings, variant, sound, sampleRate: target.sampleRate };
        },
        [access, engine, eq, headphone, playing, variant, sampleRate],
    );
    const deferredFit = useDeferredValue(fit);
    return useMemo(() => deferredFit(), [deferredFit]);
};

import { useMemo } from 'react';

import { describeHeadroom } from '../dsp/levels/headroom';
import type { Headroom } from '../dsp/levels/headroom';
import { usePlayingStore } from '../store/usePlayingStore';
import { useFittedSound } from './useFittedSound';
import { useHeardHeadphone, useShownHeadphone } from './useHeadphones';

/** Of the sound that plays, or under a bypass of the one that the graph shows. */
export const useHeadroom = (): Headroom => {
    const heard = useHeardHeadphone();
    const shown = useShownHeadphone();
    const isBypassed = usePlayingStore((store) => store.isBypassed);
    const { soundSettings, variant, sound, sampleRate } = useFittedSound(isBypassed ? shown : heard);
    return useMemo(
        () => describeHeadroom(soundSettings, variant, sound, sampleRate),
        [soundSettings, variant, sound, sampleRate],
    );
};

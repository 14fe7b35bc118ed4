import { useMemo } from 'react';

import { describeHeadroom } from '../dsp/levels/headroom';
import type { Headroom } from '../dsp/levels/headroom';
import { headroomVerdict } from '../rules/headroomVerdict';
import type { HeadroomVerdict } from '../rules/headroomVerdict';
import { usePlayingStore } from '../store/usePlayingStore';
import { useApplied } from './status/useApplied';
import { useFittedSound } from './useFittedSound';
import { useHeardHeadphone, useShownHeadphone } from './useHeadphones';

/** Of the sound that plays, or under a bypass of the one that the graph shows. */
export const useHeadroom = (): Headroom & HeadroomVerdict => {
    const heard = useHeardHeadphone();
    const shown = useShownHeadphone();
    const isBypassed = usePlayingStore((store) => store.isBypassed);
    const { soundSettings, variant, sound, sampleRate } = useFittedSound(isBypassed ? shown : heard);
    const { isEqApplied } = useApplied();
    const headroom = useMemo(
        () => describeHeadroom(soundSettings, variant, sound, sampleRate),
        [soundSettings, variant, sound, sampleRate],
    );
    return { ...headroom, ...headroomVerdict(headroom, isEqApplied) };
};

import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';

import { graphCurves } from '../dsp/graphCurves';
import type { GraphCurves } from '../dsp/graphCurves';
import { toneOf, withDraft } from '../rules/tone';
import { useAccessStore } from '../store/useAccessStore';
import { useDraftStore } from '../store/useDraftStore';
import { useEqStore } from '../store/useEqStore';
import { useHeadphoneStore } from '../store/useHeadphoneStore';
import type { Headphone } from '../types/records';
import { useMoment } from './useMoment';

/** The graph's curves, which follow a slider in mid-drag on the screen in front only. */
export const useCurves = (headphone: Headphone | null): GraphCurves => {
    const isFocused = useIsFocused();
    const draft = useDraftStore((store) => (isFocused ? store.draft : null));
    const eq = useEqStore();
    const access = useAccessStore((store) => store.access);
    const moment = useMoment();
    return useMemo(() => {
        const drafted = withDraft({ eq, library: useHeadphoneStore.getState() }, draft);
        const shown = drafted.library.headphones.find(({ id }) => id === headphone?.id) ?? null;
        return graphCurves(headphone?.model ?? null, toneOf(shown, drafted.eq, access), moment);
    }, [access, draft, eq, headphone, moment]);
};

import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useMemo } from 'react';

import { graphCurves } from '../../dsp/curves/graphCurves';
import type { GraphCurves } from '../../dsp/curves/graphCurves';
import { draftedEq, draftedHeadphone, soundSettingsOf } from '../../rules/plan/soundSettings';
import { useAccessStore } from '../../store/useAccessStore';
import { useDraftStore } from '../../store/useDraftStore';
import { useEqStore } from '../../store/useEqStore';
import type { EqState } from '../../types/eq';
import type { Access } from '../../types/grants';
import type { Headphone } from '../../types/library';
import type { Draft } from '../../types/userData';
import type { SoundVariant } from '../../types/sound';
import { rememberLast } from '../../utils/rememberLast';
import { useSoundVariant } from '../useSoundVariant';

/** The graph's curves under a draft, or as settled under null. */
export type CurveSource = (draft: Draft | null) => GraphCurves;

export type CurveListener = (curves: GraphCurves, isDragging: boolean) => void;

const sourceOf = (headphone: Headphone | null, eq: EqState, access: Access, variant: SoundVariant): CurveSource => {
    const curvesAt: CurveSource = (draft) => {
        const soundSettings = soundSettingsOf(
            headphone && draftedHeadphone(headphone, draft),
            draftedEq(eq, draft),
            access,
        );
        return graphCurves(headphone?.model ?? null, soundSettings, variant);
    };
    const settled = curvesAt(null);
    // Several parts of the graph ask about each step of a drag.
    const dragged = rememberLast(curvesAt);
    return (draft) => (draft === null ? settled : dragged(draft));
};

export const useCurveSource = (headphone: Headphone | null): CurveSource => {
    const eq = useEqStore();
    const access = useAccessStore((store) => store.access);
    const variant = useSoundVariant();
    return useMemo(() => sourceOf(headphone, eq, access, variant), [access, eq, headphone, variant]);
};

/** A slider is held on the caller's screen. */
export const useIsDragging = (): boolean => {
    const isFocused = useIsFocused();
    return useDraftStore(({ draft }) => isFocused && draft !== null);
};

/** Calls the listener with the present curves, and again at each step of a drag, without a render. */
export const useLiveCurves = (source: CurveSource, listener: CurveListener): void => {
    const isDragging = useIsDragging();
    useLayoutEffect(() => {
        listener(source(isDragging ? useDraftStore.getState().draft : null), isDragging);
        if (!isDragging) return undefined;
        // The end of a drag waits for the render, because until then the source has the settings from before it.
        return useDraftStore.subscribe(({ draft }) => draft && listener(source(draft), true));
    }, [isDragging, listener, source]);
};

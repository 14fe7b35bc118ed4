import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useShallow } from 'zustand/shallow';

import { graphCurves } from '../dsp/curves/graphCurves';
import type { GraphCurves } from '../dsp/curves/graphCurves';
import { draftedEq, draftedHeadphone, soundSettingsOf } from '../rules/plan/soundSettings';
import { useAccessStore } from '../store/useAccessStore';
import { useDraftStore } from '../store/useDraftStore';
import { useEqStore } from '../store/useEqStore';
import type { EqState } from '../types/eq';
import type { Access } from '../types/grants';
import type { Headphone } from '../types/library';
import type { Draft } from '../types/userData';
import type { SoundVariant } from '../types/sound';
import { useSoundVariant } from './useSoundVariant';

/** The graph's curves under a draft, or as settled under null. */
export type CurveSource = (draft: Draft | null) => GraphCurves;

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
    let latest: { draft: Draft; curves: GraphCurves } | undefined;
    return (draft) => {
        if (draft === null) return settled;
        if (latest?.draft !== draft) latest = { draft, curves: curvesAt(draft) };
        return latest.curves;
    };
};

export const useCurveSource = (headphone: Headphone | null): CurveSource => {
    const eq = useEqStore();
    const access = useAccessStore((store) => store.access);
    const variant = useSoundVariant();
    return useMemo(() => sourceOf(headphone, eq, access, variant), [access, eq, headphone, variant]);
};

/** One part of the curves. A drag re-renders the caller only if it changes that part, on the screen in front. */
export const useLiveCurves = <Part>(source: CurveSource, select: (curves: GraphCurves) => Part): Part => {
    const isFocused = useIsFocused();
    return useDraftStore(useShallow(({ draft }) => select(source(isFocused ? draft : null))));
};

import { useCallback, useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { dbRangeOf } from '../../rules/graphScale';
import type { Plot } from '../../rules/graphScale';
import { useLiveCurves } from './useCurves';
import type { CurveListener, CurveSource } from './useCurves';

const MARGIN = { left: 30, top: 8, right: 11, bottom: 22 };

interface MeasuredPlot {
    plot: Plot;
    /** 0 until the first layout. */
    width: number;
    onLayout: (event: LayoutChangeEvent) => void;
}

/** The area inside the axis labels. During a drag its scale only grows, so that it does not jump to and fro. */
export const usePlot = (source: CurveSource, height: number): MeasuredPlot => {
    const [width, setWidth] = useState(0);
    const [range, setRange] = useState(() => dbRangeOf(source(null)));
    const fitRange = useCallback<CurveListener>(
        (curves, isDragging) => {
            const next = dbRangeOf(curves, isDragging ? range : undefined);
            if (next.lowDb !== range.lowDb || next.highDb !== range.highDb) setRange(next);
        },
        [range],
    );
    useLiveCurves(source, fitRange);

    const plot = useMemo(() => {
        const { left, top, right, bottom } = MARGIN;
        return { left, top, width: width - left - right, height: height - top - bottom, ...range };
    }, [height, range, width]);
    const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
        // A hidden tab measures as nothing.
        if (layout.width > 0) setWidth(layout.width);
    };
    return { plot, width, onLayout };
};

import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Plot } from '../rules/graphScale';

const MARGIN = { left: 30, top: 8, right: 2, bottom: 22 };

interface MeasuredPlot {
    plot: Plot;
    /** 0 until the first layout. */
    width: number;
    onLayout: (event: LayoutChangeEvent) => void;
}

/** The area inside the axis labels. It keeps its identity while the scale holds, so the grid is not redrawn. */
export const usePlot = (height: number, { lowDb, highDb }: Pick<Plot, 'lowDb' | 'highDb'>): MeasuredPlot => {
    const [width, setWidth] = useState(0);
    const plot = useMemo(() => {
        const { left, top, right, bottom } = MARGIN;
        return { left, top, width: width - left - right, height: height - top - bottom, lowDb, highDb };
    }, [height, highDb, lowDb, width]);
    const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
        // A hidden tab measures as nothing.
        if (layout.width > 0) setWidth(layout.width);
    };
    return { plot, width, onLayout };
};

import { memo } from 'react';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useLiveCurves } from '../../hooks/useCurves';
import type { CurveSource } from '../../hooks/useCurves';
import { pathOf } from '../../rules/graphScale';
import type { Plot } from '../../rules/graphScale';
import type { CurveLine, Pen } from './curveLines';

interface GraphCurveProps extends Pen, Pick<CurveLine, 'id' | 'db'> {
    plot: Plot;
}

const Curve = ({ id, plot, db, ...pen }: GraphCurveProps): ReactElement => (
    <Path
        testID={`curve-${id}`}
        d={pathOf(plot, db)}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
        {...pen}
    />
);

export const GraphCurve = memo(Curve);

interface LiveResultCurveProps extends Pen {
    source: CurveSource;
    plot: Plot;
}

/** The only part of the graph that each step of a drag redraws. */
export const LiveResultCurve = ({ source, ...curve }: LiveResultCurveProps): ReactElement => {
    const [resultDb] = useLiveCurves(source, (curves) => [curves.resultDb]);
    return <Curve id="result" db={resultDb} {...curve} />;
};

import { memo } from 'react';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { pathOf } from '../rules/graphScale';
import type { Plot } from '../rules/graphScale';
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

// Only the result moves under a slider.
export const GraphCurve = memo(Curve);

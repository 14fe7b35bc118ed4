import { memo, useMemo } from 'react';
import type { ReactElement } from 'react';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';

import { useLiveCurves } from '../../hooks/graph/useCurves';
import type { CurveListener, CurveSource } from '../../hooks/graph/useCurves';
import { pathOf } from '../../rules/graphScale';
import type { Plot } from '../../rules/graphScale';
import { rememberLast } from '../../utils/rememberLast';
import type { CurveLine, Pen } from './curveLines';

interface GraphCurveProps extends Pen, Pick<CurveLine, 'id' | 'db'> {
    source: CurveSource;
    plot: Plot;
}

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A drag redraws it without a render, and only if it moves. */
const Curve = ({ id, db, source, plot, ...pen }: GraphCurveProps): ReactElement => {
    const path = useSharedValue(() => pathOf(plot, db));
    const follow = useMemo((): CurveListener => {
        const draw = rememberLast((curveDb: ArrayLike<number>) => path.set(pathOf(plot, curveDb)));
        return (curves) => draw((id !== 'delivered' && curves[`${id}Db`]) || db);
    }, [db, id, path, plot]);
    useLiveCurves(source, follow);
    const animatedProps = useAnimatedProps(() => ({ d: path.get() }));
    return (
        <G fill="none" strokeLinecap="round" strokeLinejoin="round" {...pen}>
            <AnimatedPath testID={`curve-${id}`} animatedProps={animatedProps} />
        </G>
    );
};

export const GraphCurve = memo(Curve);

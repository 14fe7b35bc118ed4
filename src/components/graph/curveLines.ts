import type { TFunction } from 'i18next';

import type { GraphCurves } from '../../dsp/curves/graphCurves';
import type { Palette } from '../../theme/colors';

export interface Pen {
    stroke: string;
    strokeWidth: number;
    strokeDasharray?: string;
}

export interface CurveLine {
    id: 'measured' | 'target' | 'result' | 'delivered';
    name: string;
    pen: Pen;
    db: ArrayLike<number>;
}

export const deliveredPen = (palette: Palette): Pen => ({
    stroke: palette.deliveredCurve,
    strokeWidth: 1.5,
    strokeDasharray: '8 4 1 4',
});

export const deliveredLine = (db: ArrayLike<number>, palette: Palette, t: TFunction): CurveLine => ({
    id: 'delivered',
    name: t('graph.delivered'),
    pen: deliveredPen(palette),
    db,
});

export const resultPen = (palette: Palette, isUnapplied = false): Pen => ({
    stroke: isUnapplied ? palette.track : palette.accent,
    strokeWidth: 2.5,
});

/** In drawing order. Width and dash tell them from the result without colour. */
export const modelLines = (
    { measuredDb, targetDb, isEstimated }: GraphCurves,
    palette: Palette,
    t: TFunction,
): CurveLine[] => {
    if (!measuredDb || !targetDb) return [];
    return [
        {
            id: 'measured',
            name: t(isEstimated ? 'graph.estimated' : 'graph.measured'),
            pen: { stroke: palette.mutedText, strokeWidth: 1.25, strokeDasharray: isEstimated ? '6 5' : undefined },
            db: measuredDb,
        },
        {
            id: 'target',
            name: t('graph.target'),
            // Wider than the result, so that it still shows where the result lies on it.
            pen: { stroke: palette.targetCurve, strokeWidth: 4.5, strokeDasharray: '0.1 7' },
            db: targetDb,
        },
    ];
};

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { useIsDragging } from '../../hooks/graph/useCurves';
import type { CurveSource } from '../../hooks/graph/useCurves';
import { useGraphCursor } from '../../hooks/graph/useGraphCursor';
import { usePlot } from '../../hooks/graph/usePlot';
import { pointAtX, regionMeans } from '../../rules/graphScale';
import { usePalette } from '../../theme/paperTheme';
import { formatGain } from '../../utils/format';
import { deliveredLine, modelLines, resultPen } from './curveLines';
import type { CurveLine } from './curveLines';
import { GraphCurve } from './GraphCurve';
import { GraphGrid } from './GraphGrid';
import { GraphReadout } from './GraphReadout';
import { LegendKey } from './LegendKey';

interface ResponseGraphProps {
    source: CurveSource;
    /** What the one curve is called where there is no measurement under it. */
    soleName: string;
    height: number;
    /** The result is not in the sound now. */
    isUnapplied?: boolean;
    deliveredDb?: ArrayLike<number> | null;
}

export const ResponseGraph = ({
    source,
    soleName,
    height,
    isUnapplied,
    deliveredDb,
}: ResponseGraphProps): ReactElement => {
    const { t } = useTranslation();
    const palette = usePalette();
    const { gesture, x } = useGraphCursor();
    const { plot, width, onLayout } = usePlot(source, height);
    const isDragging = useIsDragging();
    const curves = source(null);
    const { measuredDb, targetDb, resultDb } = curves;

    const resultName = measuredDb ? t('graph.result') : soleName;
    const legend: CurveLine[] = [
        ...modelLines(curves, palette, t),
        { id: 'result', name: resultName, pen: resultPen(palette, isUnapplied), db: resultDb },
    ];
    // What is delivered describes the last settled sound, so it steps aside during a drag.
    const lines = deliveredDb && !isDragging ? [...legend, deliveredLine(deliveredDb, palette, t)] : legend;

    const inWords = (db: ArrayLike<number>): string => {
        const { bass, mids, treble } = regionMeans(db, targetDb);
        return t('graph.regions', { bass: formatGain(bass), mids: formatGain(mids), treble: formatGain(treble) });
    };
    const summary = measuredDb
        ? t('graph.summary', { measured: inWords(measuredDb), result: inWords(resultDb) })
        : t('graph.soleSummary', { name: soleName, result: inWords(resultDb) });
    const spoken = isUnapplied ? `${summary} ${t('graph.unapplied')}.` : summary;

    return (
        <View style={styles.graph}>
            <GestureDetector gesture={gesture} touchAction="pan-y">
                <View accessible role="img" aria-label={spoken} onLayout={onLayout} style={{ height }}>
                    {width > 0 && (
                        <>
                            <Svg width={width} height={height} style={styles.canvas}>
                                <GraphGrid plot={plot} />
                            </Svg>
                            {/* It ends at the plot's floor, which keeps the curves off the labels. */}
                            <Svg width={width} height={plot.top + plot.height + 1} style={styles.canvas}>
                                {lines.map(({ id, db, pen }) => (
                                    <GraphCurve key={id} id={id} db={db} source={source} plot={plot} {...pen} />
                                ))}
                            </Svg>
                        </>
                    )}
                    {x !== null && !isDragging && <GraphReadout plot={plot} lines={lines} point={pointAtX(plot, x)} />}
                </View>
            </GestureDetector>
            <View style={styles.legend}>
                {legend.map(({ id, name, pen }) => (
                    <LegendKey key={id} name={id === 'result' && isUnapplied ? t('graph.unapplied') : name} {...pen} />
                ))}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    graph: { gap: 6 },
    // Out of the flow and at a fixed place, so that a new path does not lay the page out again.
    canvas: { position: 'absolute', top: 0, left: 0 },
    legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 12 },
});

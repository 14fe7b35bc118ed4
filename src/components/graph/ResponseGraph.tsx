import { useId } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { ClipPath, Defs, G, Rect } from 'react-native-svg';

import { useCurveSource, useLiveCurves } from '../../hooks/useCurves';
import { useGraphCursor } from '../../hooks/useGraphCursor';
import { usePlot } from '../../hooks/usePlot';
import { dbRangeOf, pointAtX, regionMeans } from '../../rules/graphScale';
import { useDraftStore } from '../../store/useDraftStore';
import { usePalette } from '../../theme/paperTheme';
import type { Headphone } from '../../types/library';
import { formatGain } from '../../utils/format';
import { curveLines, deliveredPen } from './curveLines';
import { GraphCurve, LiveResultCurve } from './GraphCurve';
import { GraphGrid } from './GraphGrid';
import { GraphReadout } from './GraphReadout';
import { LegendKey } from './LegendKey';

interface ResponseGraphProps {
    headphone: Headphone | null;
    deliveredDb: ArrayLike<number> | null;
    height: number;
}

export const ResponseGraph = ({ headphone, deliveredDb, height }: ResponseGraphProps): ReactElement => {
    const { t } = useTranslation();
    const palette = usePalette();
    const clipId = `plot${useId().replace(/\W/g, '')}`;
    const { gesture, x } = useGraphCursor();
    const source = useCurveSource(headphone);
    const curves = source(null);
    // It describes the last settled sound, so it steps aside during a drag.
    const showsDelivered = useDraftStore(({ draft }) => deliveredDb !== null && draft === null);

    const legend = curveLines(curves, headphone?.model?.estimated ?? false, palette, t);
    const lines =
        showsDelivered && deliveredDb
            ? [
                  ...legend,
                  { id: 'delivered' as const, name: t('graph.delivered'), pen: deliveredPen(palette), db: deliveredDb },
              ]
            : legend;
    const { plot, width, onLayout } = usePlot(height, useLiveCurves(source, dbRangeOf));

    const inWords = (db: ArrayLike<number>): string => {
        const { bass, mids, treble } = regionMeans(db, curves.targetDb);
        return t('graph.regions', { bass: formatGain(bass), mids: formatGain(mids), treble: formatGain(treble) });
    };
    const summary = curves.measuredDb
        ? t('graph.summary', { measured: inWords(curves.measuredDb), result: inWords(curves.resultDb) })
        : t('graph.eqSummary', { result: inWords(curves.resultDb) });

    return (
        <View style={styles.graph}>
            <GestureDetector gesture={gesture} touchAction="pan-y">
                <View accessible role="img" aria-label={summary} onLayout={onLayout} style={{ height }}>
                    {width > 0 && (
                        <Svg width={width} height={height} style={styles.canvas}>
                            <Defs>
                                <ClipPath id={clipId}>
                                    <Rect x={0} y={0} width={width} height={plot.top + plot.height + 1} />
                                </ClipPath>
                            </Defs>
                            <GraphGrid plot={plot} />
                            <G clipPath={`url(#${clipId})`}>
                                {lines.map(({ id, db, pen }) =>
                                    id === 'result' ? (
                                        <LiveResultCurve key={id} source={source} plot={plot} {...pen} />
                                    ) : (
                                        <GraphCurve key={id} id={id} plot={plot} db={db} {...pen} />
                                    ),
                                )}
                            </G>
                        </Svg>
                    )}
                    {x !== null && <GraphReadout plot={plot} lines={lines} point={pointAtX(plot, x)} />}
                </View>
            </GestureDetector>
            <View style={styles.legend}>
                {legend.map(({ id, name, pen }) => (
                    <LegendKey key={id} name={name} {...pen} />
                ))}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    graph: { gap: 6 },
    // Out of the flow, so that a new path does not lay the page out again.
    canvas: { position: 'absolute' },
    legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 16 },
});

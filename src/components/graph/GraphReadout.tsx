import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GRAPH_HZ } from '../../dsp/curves/graphCurves';
import { xOfHz } from '../../rules/graphScale';
import type { Plot } from '../../rules/graphScale';
import { RADIUS } from '../../theme/metrics';
import { usePalette } from '../../theme/paperTheme';
import { formatGain, formatHz } from '../../utils/format';
import { AppText } from '../controls/AppText';
import type { CurveLine } from './curveLines';

interface GraphReadoutProps {
    plot: Plot;
    lines: CurveLine[];
    point: number;
}

/** The values under the finger, on the side away from it. */
export const GraphReadout = ({ plot, lines, point }: GraphReadoutProps): ReactElement => {
    const palette = usePalette();
    const hz = GRAPH_HZ[point];
    const side = point < GRAPH_HZ.length / 2 ? { right: 6 } : { left: plot.left + 4 };
    return (
        <View style={styles.layer}>
            <View
                style={[
                    styles.cursor,
                    { left: xOfHz(plot, hz), top: plot.top, height: plot.height, backgroundColor: palette.accent },
                ]}
            />
            <View
                testID="graph-readout"
                style={[
                    styles.values,
                    side,
                    { top: plot.top + 4, backgroundColor: palette.page, borderColor: palette.tintOutline },
                ]}
            >
                <AppText type="readout">{formatHz(hz)}</AppText>
                {lines.map(({ id, name, db }) => (
                    <View key={id} style={styles.value}>
                        <AppText type="readout" isMuted>
                            {name}
                        </AppText>
                        <AppText type="readout">{formatGain(db[point])}</AppText>
                    </View>
                ))}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
    cursor: { position: 'absolute', width: 1 },
    values: { position: 'absolute', gap: 2, padding: 8, borderRadius: RADIUS.tile, borderWidth: 1 },
    value: { flexDirection: 'row', justifyContent: 'space-between', gap: 8 },
});

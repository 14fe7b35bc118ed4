import { useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { deliveredCurve } from '../../dsp/curves/graphCurves';
import { useCurveSource } from '../../hooks/graph/useCurves';
import { useApplied } from '../../hooks/status/useApplied';
import { useFittedSound } from '../../hooks/useFittedSound';
import { usePalette } from '../../theme/paperTheme';
import type { Headphone } from '../../types/library';
import { AppText } from '../controls/AppText';
import { Card } from '../layout/Card';
import { deliveredPen } from './curveLines';
import { Glyph } from '../controls/Glyph';
import { LegendKey } from './LegendKey';
import { ResponseGraph } from './ResponseGraph';

interface ResponseCardProps {
    /** An element replaces the whole header. */
    title: string | ReactElement;
    headphone: Headphone | null;
    graphHeight: number;
    /** The controls under the graph. */
    children: ReactNode;
}

export const ResponseCard = ({ title, headphone, graphHeight, children }: ResponseCardProps): ReactElement => {
    const { t } = useTranslation();
    const palette = usePalette();
    const source = useCurveSource(headphone);
    const { isEqApplied, headphoneId } = useApplied();
    const isApplied = isEqApplied && headphoneId === (headphone?.id ?? null);
    const { model, soundSettings, variant, sound, sampleRate } = useFittedSound(headphone);
    const deliveredDb = useMemo(
        () => (isApplied ? deliveredCurve(model, soundSettings, variant, sound, sampleRate) : null),
        [isApplied, model, soundSettings, variant, sound, sampleRate],
    );
    return (
        <Card kind="feature">
            {typeof title === 'string' ? (
                <View style={styles.header}>
                    <Glyph name="pulse" size={22} />
                    <AppText type="cardTitle" role="heading" aria-level={2} style={styles.title}>
                        {title}
                    </AppText>
                </View>
            ) : (
                title
            )}
            <ResponseGraph
                source={source}
                soleName={t(headphone?.imported ? 'graph.correctionAndEq' : 'graph.eqOnly')}
                isUnapplied={!isApplied}
                deliveredDb={deliveredDb}
                height={graphHeight}
            />
            {children}
            {/* Last, so that its coming and going never moves a slider under the finger. */}
            {deliveredDb && <LegendKey name={t('graph.deliveredNote')} {...deliveredPen(palette)} />}
        </Card>
    );
};

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 4 },
    title: { flex: 1 },
});

import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useCurveSource, useLiveCurves } from '../../hooks/graph/useCurves';
import type { CurveListener } from '../../hooks/graph/useCurves';
import { useReadout } from '../../hooks/slider/useReadout';
import { usePalette } from '../../theme/paperTheme';
import type { Headphone } from '../../types/library';
import { formatAmount } from '../../utils/format';
import { AppText } from '../controls/AppText';
import { Glyph } from '../controls/Glyph';

interface DistanceReadoutProps {
    headphone: Headphone;
}

export const DistanceReadout = ({ headphone }: DistanceReadoutProps): ReactElement | null => {
    const { t } = useTranslation();
    const palette = usePalette();
    const source = useCurveSource(headphone);
    const { shown, show } = useReadout(source(null).distance);
    const distance = useStore(shown);
    const follow = useCallback<CurveListener>((curves, isDragging) => show(curves.distance, isDragging), [show]);
    useLiveCurves(source, follow);
    if (!distance) return null;
    const [before, after] = [distance.beforeDb, distance.afterDb].map(formatAmount);
    return (
        <View accessible role="group" aria-label={t('graph.distanceSpoken', { before, after })} style={styles.row}>
            <AppText type="caption" isMuted style={styles.label}>
                {t('graph.distance')}
            </AppText>
            <AppText type="caption" isMuted>
                {before}
            </AppText>
            <Glyph name="arrow-forward" size={14} color={palette.mutedText} />
            <AppText type="button">{after}</AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
    label: { flexGrow: 1 },
});

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../theme/metrics';
import { usePalette } from '../../theme/paperTheme';

interface CardProps {
    children: ReactNode;
    /** `rows` leaves the padding to its rows; `feature` is the outlined, washed card of a screen's main subject. */
    kind?: 'plain' | 'rows' | 'feature';
}

export const Card = ({ children, kind = 'plain' }: CardProps): ReactElement => {
    const palette = usePalette();
    return (
        <View style={[styles.card, styles[kind], { backgroundColor: palette.card, borderColor: palette.outline }]}>
            {kind === 'feature' && <LinearGradient colors={[palette.wash, palette.clear]} style={styles.wash} />}
            {children}
        </View>
    );
};

const styles = StyleSheet.create({
    card: { borderRadius: RADIUS.card, overflow: 'hidden' },
    plain: { padding: 16, gap: 12 },
    rows: {},
    feature: { padding: 16, paddingTop: 20, gap: 12, borderRadius: RADIUS.feature, borderWidth: 1 },
    wash: { position: 'absolute', top: 0, left: 0, right: 0, height: 200, pointerEvents: 'none' },
});

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card as PaperCard } from 'react-native-paper';

import { RADIUS } from '../../theme/metrics';
import { usePalette } from '../../theme/paperTheme';

interface CardProps {
    children: ReactNode;
    /** `rows` leaves the padding to its rows; `feature` is the outlined, washed card of a screen's main subject. */
    kind?: 'plain' | 'rows' | 'feature';
}

export const Card = ({ children, kind = 'plain' }: CardProps): ReactElement => {
    const { outline, wash, clear } = usePalette();
    const isFeature = kind === 'feature';
    return (
        <PaperCard mode="contained" style={[styles.card, isFeature && styles.outlined, { borderColor: outline }]}>
            <View style={kind !== 'rows' && styles[kind]}>
                {isFeature && <LinearGradient colors={[wash, clear]} style={styles.wash} />}
                {children}
            </View>
        </PaperCard>
    );
};

const styles = StyleSheet.create({
    card: { borderRadius: RADIUS.card, overflow: 'hidden' },
    outlined: { borderRadius: RADIUS.feature, borderWidth: 1 },
    plain: { padding: 16, gap: 12 },
    feature: { padding: 16, paddingTop: 20, gap: 12 },
    wash: { position: 'absolute', top: 0, left: 0, right: 0, height: 200, pointerEvents: 'none' },
});

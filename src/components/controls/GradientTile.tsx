import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';

import type { Gradient } from '../../theme/colors';
import { RADIUS } from '../../theme/metrics';
import { Touchable } from './Touchable';

interface GradientTileProps extends AccessibilityProps {
    gradient: Gradient;
    onPress: () => void;
    children: ReactNode;
    style?: StyleProp<ViewStyle>;
}

/** Two to a row. */
export const GradientTile = ({ gradient, children, style, ...touchable }: GradientTileProps): ReactElement => (
    <Touchable {...touchable} style={[styles.tile, { backgroundColor: gradient[1] }, style]}>
        <LinearGradient colors={gradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.paint} />
        {children}
    </Touchable>
);

const styles = StyleSheet.create({
    tile: { flexGrow: 1, flexShrink: 1, flexBasis: '40%', borderRadius: RADIUS.card },
    paint: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { AppText } from '../components/controls/AppText';
import { Glyph } from '../components/controls/Glyph';
import type { GlyphName } from '../components/controls/Glyph';
import { Touchable } from '../components/controls/Touchable';
import { MOTION_MS, RADIUS, TOUCH_TARGET } from '../theme/metrics';
import { usePalette } from '../theme/paperTheme';

interface TabButtonProps {
    label: string;
    icons: readonly [idle: GlyphName, active: GlyphName];
    isActive: boolean;
    onPress: () => void;
}

// Three shares of seven fit "Headphones" at 360 wide and still leave the others 48.
const ACTIVE_SHARES = 3;

export const TabButton = ({ label, icons, isActive, onPress }: TabButtonProps): ReactElement => {
    const palette = usePalette();
    const growth = useDerivedValue(() => withTiming(isActive ? 1 : 0, { duration: MOTION_MS }));
    const widthStyle = useAnimatedStyle(() => ({ flexGrow: 1 + (ACTIVE_SHARES - 1) * growth.get() }));
    const fadeStyle = useAnimatedStyle(() => ({ opacity: growth.get() }));
    return (
        <Animated.View style={[styles.slot, widthStyle]}>
            <Touchable role="tab" aria-selected={isActive} aria-label={label} onPress={onPress} style={styles.button}>
                <Animated.View style={[styles.pill, { backgroundColor: palette.softAccent }, fadeStyle]} />
                <Glyph
                    name={icons[isActive ? 1 : 0]}
                    size={isActive ? 22 : 24}
                    color={isActive ? palette.onAccent : palette.mutedText}
                />
                {isActive && (
                    <AppText type="button" color={palette.onAccent} numberOfLines={1} maxFontSizeMultiplier={1.15}>
                        {label}
                    </AppText>
                )}
            </Touchable>
        </Animated.View>
    );
};

const styles = StyleSheet.create({
    slot: { flexBasis: 0, minWidth: TOUCH_TARGET },
    button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6, borderRadius: RADIUS.card },
    pill: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.card },
});

import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withRepeat, withTiming } from 'react-native-reanimated';

import { usePalette } from '../../theme/paperTheme';

const DELAYS_MS = [0, 200, 400];
const STROKE_MS = 450;

const Bar = ({ delayMs }: { delayMs: number }): ReactElement => {
    const palette = usePalette();
    const scale = useSharedValue(0.3);
    useEffect(() => {
        scale.set(withDelay(delayMs, withRepeat(withTiming(1, { duration: STROKE_MS }), -1, true)));
    }, [delayMs, scale]);
    const pulse = useAnimatedStyle(() => ({ transform: [{ scaleY: scale.get() }] }));
    return <Animated.View style={[styles.bar, { backgroundColor: palette.accent }, pulse]} />;
};

/** Says only that something plays; it is no meter. */
export const LiveBars = (): ReactElement => (
    <View testID="live-bars" style={styles.bars}>
        {DELAYS_MS.map((delayMs) => (
            <Bar key={delayMs} delayMs={delayMs} />
        ))}
    </View>
);

const styles = StyleSheet.create({
    bars: { flexDirection: 'row', gap: 3, paddingRight: 4 },
    bar: { width: 3, height: 16, borderRadius: 1.5 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION_MS } from '../../theme/metrics';
import { usePalette } from '../../theme/paperTheme';

interface SwitchTrackProps {
    isOn: boolean;
}

const TRAVEL = 20;

/** The picture of a switch. The row around it is the control, so that the target is large and has one label. */
export const SwitchTrack = ({ isOn }: SwitchTrackProps): ReactElement => {
    const palette = usePalette();
    const slide = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(isOn ? TRAVEL : 0, { duration: MOTION_MS / 2 }) }],
    }));
    return (
        <View
            style={[
                styles.track,
                isOn
                    ? { backgroundColor: palette.accent, borderColor: palette.accent }
                    : { borderColor: palette.track },
            ]}
        >
            <Animated.View
                style={[styles.thumb, { backgroundColor: isOn ? palette.onAccent : palette.mutedText }, slide]}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    track: { width: 50, height: 30, padding: 3, borderRadius: 15, borderWidth: 2 },
    thumb: { width: 20, height: 20, borderRadius: 10 },
});

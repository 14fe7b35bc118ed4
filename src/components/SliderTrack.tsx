import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { THUMB_SIZE } from '../hooks/useSlider';
import type { Slider } from '../hooks/useSlider';
import { TOUCH_TARGET } from '../theme/metrics';
import { usePalette } from '../theme/paperTheme';
import type { SteppedRange } from '../utils/numbers';

interface SliderTrackProps {
    slider: Slider;
    range: SteppedRange;
    /** Makes it a vertical fader of this height. */
    height?: number;
}

const RAIL = 6;

export const SliderTrack = ({ slider, range: { min, max }, height }: SliderTrackProps): ReactElement => {
    const palette = usePalette();
    const { gesture, position, length, viewProps } = slider;
    const isVertical = height !== undefined;
    // The fill grows from zero where the range has both signs.
    const origin = min < 0 && max > 0 ? 0 : min;

    const shareOf = (value: number): number => {
        'worklet';
        return (isVertical ? max - value : value - min) / (max - min);
    };
    const thumbStyle = useAnimatedStyle(() => {
        const offset = shareOf(position.get()) * length.get();
        return { transform: [isVertical ? { translateY: offset } : { translateX: offset }] };
    });
    const fillStyle = useAnimatedStyle(() => {
        const ends = [shareOf(position.get()) * length.get(), shareOf(origin) * length.get()];
        const from = THUMB_SIZE / 2 + Math.min(...ends);
        const size = Math.abs(ends[0] - ends[1]);
        return isVertical ? { top: from, height: size } : { left: from, width: size };
    });

    return (
        <GestureDetector gesture={gesture} touchAction={isVertical ? 'none' : 'pan-y'}>
            <View {...viewProps} style={isVertical ? [styles.column, { height }] : styles.row}>
                <View
                    style={[
                        styles.bar,
                        isVertical ? styles.columnRail : styles.rowRail,
                        { backgroundColor: palette.track },
                    ]}
                />
                <Animated.View
                    style={[
                        styles.bar,
                        isVertical ? styles.columnFill : styles.rowFill,
                        { backgroundColor: palette.accent },
                        fillStyle,
                    ]}
                />
                <Animated.View style={[styles.thumb, { backgroundColor: palette.accent }, thumbStyle]} />
            </View>
        </GestureDetector>
    );
};

const styles = StyleSheet.create({
    row: { height: TOUCH_TARGET, justifyContent: 'center' },
    column: { width: TOUCH_TARGET, alignItems: 'center' },
    bar: { position: 'absolute', borderRadius: RAIL / 2 },
    rowRail: { left: THUMB_SIZE / 2, right: THUMB_SIZE / 2, height: RAIL - 2 },
    columnRail: { top: THUMB_SIZE / 2, bottom: THUMB_SIZE / 2, width: RAIL - 2 },
    rowFill: { height: RAIL },
    columnFill: { width: RAIL },
    thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2 },
});

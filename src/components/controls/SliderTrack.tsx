import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { THUMB_SIZE } from '../../hooks/useSlider';
import type { Slider } from '../../hooks/useSlider';
import { TOUCH_TARGET } from '../../theme/metrics';
import { usePalette } from '../../theme/paperTheme';
import type { SteppedRange } from '../../utils/numbers';

interface SliderTrackProps {
    slider: Slider;
    range: SteppedRange;
    /** Makes it a vertical fader of this height. */
    height?: number;
}

interface RailProps extends Pick<Slider, 'gesture' | 'position' | 'length'>, Pick<SteppedRange, 'min' | 'max'> {
    isVertical: boolean;
}

const RAIL = 4;
const INSET = THUMB_SIZE / 2;

/** Moves by transforms on the UI thread, so a drag neither re-renders it nor lays it out. */
const Rail = ({ gesture, position, length, min, max, isVertical }: RailProps): ReactElement => {
    const palette = usePalette();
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
        const [from, to] = [shareOf(origin), shareOf(position.get())];
        const offset = ((from + to - 1) / 2) * length.get();
        const scale = Math.abs(to - from);
        return {
            transform: isVertical
                ? [{ translateY: offset }, { scaleY: scale }]
                : [{ translateX: offset }, { scaleX: scale }],
        };
    });
    const bar = isVertical ? styles.columnBar : styles.rowBar;
    return (
        <GestureDetector gesture={gesture} touchAction={isVertical ? 'none' : 'pan-y'}>
            <View collapsable={false} style={isVertical ? styles.column : styles.row}>
                <View style={[bar, { backgroundColor: palette.track }]} />
                <Animated.View style={[bar, { backgroundColor: palette.accent }, fillStyle]} />
                <Animated.View style={[styles.thumb, { backgroundColor: palette.accent }, thumbStyle]} />
            </View>
        </GestureDetector>
    );
};

const StillRail = memo(Rail);

export const SliderTrack = ({
    slider: { viewProps, gesture, position, length },
    range: { min, max },
    height,
}: SliderTrackProps): ReactElement => (
    <View {...viewProps} style={height === undefined ? styles.wide : [styles.tall, { height }]}>
        <StillRail {...{ gesture, position, length, min, max }} isVertical={height !== undefined} />
    </View>
);

const styles = StyleSheet.create({
    wide: { height: TOUCH_TARGET },
    tall: { width: TOUCH_TARGET },
    row: { flex: 1, justifyContent: 'center' },
    column: { flex: 1, alignItems: 'center' },
    rowBar: { position: 'absolute', left: INSET, right: INSET, height: RAIL, borderRadius: RAIL / 2 },
    columnBar: { position: 'absolute', top: INSET, bottom: INSET, width: RAIL + 2, borderRadius: RAIL / 2 + 1 },
    thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: INSET },
});

import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { Slider } from '../../hooks/slider/useSlider';
import { THUMB_SIZE } from '../../hooks/slider/useSliderGestures';
import type { SliderGestures } from '../../hooks/slider/useSliderGestures';
import { hasBothSigns, shareOf } from '../../rules/sliderScale';
import { TOUCH_TARGET } from '../../theme/metrics';
import { usePalette } from '../../theme/paperTheme';
import type { SteppedRange } from '../../utils/numbers';

interface SliderTrackProps {
    slider: Slider;
}

interface RailProps extends SliderGestures {
    range: SteppedRange;
    isVertical: boolean;
}

const INSET = THUMB_SIZE / 2;
const GRIP_START = INSET - TOUCH_TARGET / 2;

/** Moves by transforms on the UI thread, so a drag neither re-renders it nor lays it out. */
const Rail = ({ drag, tap, position, length, range, isVertical }: RailProps): ReactElement => {
    const palette = usePalette();
    const origin = hasBothSigns(range) ? shareOf(0, range) : 0;
    const thumbStyle = useAnimatedStyle(() => {
        const offset = shareOf(position.get(), range) * length.get();
        return { transform: [isVertical ? { translateY: -offset } : { translateX: offset }] };
    });
    const fillStyle = useAnimatedStyle(() => {
        const share = shareOf(position.get(), range);
        const offset = ((origin + share - 1) / 2) * length.get();
        const scale = Math.abs(share - origin);
        return {
            transform: isVertical
                ? [{ translateY: -offset }, { scaleY: scale }]
                : [{ translateX: offset }, { scaleX: scale }],
        };
    });
    const { lane, bar, mark, grip } = isVertical ? columnStyles : rowStyles;
    const [empty, filled] = [{ backgroundColor: palette.track }, { backgroundColor: palette.accent }];
    return (
        <>
            <GestureDetector gesture={tap} touchAction="manipulation">
                <View collapsable={false} style={lane}>
                    <View style={[bar, empty]}>
                        {origin > 0 && (
                            <View style={[mark, empty, { [isVertical ? 'bottom' : 'left']: `${100 * origin}%` }]} />
                        )}
                    </View>
                    <Animated.View style={[bar, filled, fillStyle]} />
                </View>
            </GestureDetector>
            <GestureDetector gesture={drag} touchAction={isVertical ? 'none' : 'pan-y'}>
                <Animated.View testID="thumb" style={[styles.grip, grip, thumbStyle]}>
                    <View style={[styles.thumb, filled]} />
                </Animated.View>
            </GestureDetector>
        </>
    );
};

const StillRail = memo(Rail);

/** Paper has no slider. */
export const SliderTrack = ({ slider }: SliderTrackProps): ReactElement => {
    const { value, dragged, viewPropsAt, gestures, range, isVertical } = slider;
    return (
        <View {...viewPropsAt(useStore(dragged) ?? value)} style={(isVertical ? columnStyles : rowStyles).frame}>
            <StillRail {...gestures} range={range} isVertical={isVertical} />
        </View>
    );
};

const styles = StyleSheet.create({
    grip: { position: 'absolute', height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
    thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: INSET },
});

const rowStyles = StyleSheet.create({
    frame: { height: TOUCH_TARGET },
    lane: { flex: 1, justifyContent: 'center' },
    bar: { position: 'absolute', left: INSET, right: INSET, height: 4, borderRadius: 2 },
    mark: { position: 'absolute', top: -5, width: 2, height: 14, marginLeft: -1, borderRadius: 1 },
    grip: { left: GRIP_START, width: TOUCH_TARGET },
});

const columnStyles = StyleSheet.create({
    frame: { width: '100%', maxWidth: TOUCH_TARGET, height: 180 },
    lane: { flex: 1, alignItems: 'center' },
    bar: { position: 'absolute', top: INSET, bottom: INSET, width: 6, borderRadius: 3 },
    mark: { position: 'absolute', left: -5, width: 16, height: 2, marginBottom: -1, borderRadius: 1 },
    grip: { bottom: GRIP_START, width: '100%' },
});

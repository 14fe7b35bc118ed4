import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type { PanGesture, TapGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { shareOf, valueAlong } from '../../rules/sliderScale';
import type { SteppedRange } from '../../utils/numbers';

/** Each must keep its identity. */
interface SliderCallbacks {
    onSlide: (value: number) => void;
    onCommit: (value: number) => void;
    onCancel: (valueBefore: number) => void;
}

export interface SliderGestures {
    /** For the thumb alone, which leaves a swipe anywhere else to the page. */
    drag: PanGesture;
    /** For the track. */
    tap: TapGesture;
    /** The thumb's value and the track's length, both on the UI thread. */
    position: SharedValue<number>;
    length: SharedValue<number>;
}

export const THUMB_SIZE = 20;
// Android's scroll view takes the touch after 8 points up or down, so a fader has to take it sooner.
const SCROLL_SLOP = 8;
const FADER_SLOP = 3;

export const useSliderGestures = (
    value: number,
    { min, max, step }: SteppedRange,
    isVertical: boolean,
    { onSlide, onCommit, onCancel }: SliderCallbacks,
): SliderGestures => {
    const position = useSharedValue(value);
    const length = useSharedValue(0);
    const grip = useSharedValue({ x: 0, y: 0, value });

    return useMemo(() => {
        const range = { min, max, step };
        const pan = isVertical
            ? Gesture.Pan().activeOffsetY([-FADER_SLOP, FADER_SLOP])
            : Gesture.Pan().activeOffsetX([-SCROLL_SLOP, SCROLL_SLOP]).failOffsetY([-SCROLL_SLOP, SCROLL_SLOP]);
        // In the window's coordinates, since the thumb's own move with it.
        const drag = pan
            .onBegin(({ absoluteX, absoluteY }) => {
                'worklet';
                grip.set({ x: absoluteX, y: absoluteY, value: position.get() });
            })
            .onUpdate(({ absoluteX, absoluteY }) => {
                'worklet';
                const held = grip.get();
                const moved = isVertical ? held.y - absoluteY : absoluteX - held.x;
                const next = valueAlong(shareOf(held.value, range) * length.get() + moved, length.get(), range);
                if (next === position.get()) return;
                position.set(next);
                scheduleOnRN(onSlide, next);
            })
            .onEnd((_, isFinished) => {
                'worklet';
                if (!isFinished) position.set(grip.get().value);
                // Committing an unmoved band would still deselect its preset.
                scheduleOnRN(position.get() === grip.get().value ? onCancel : onCommit, position.get());
            })
            .maxPointers(1);
        const tap = Gesture.Tap()
            .maxDistance(SCROLL_SLOP)
            .onEnd(({ x, y }, isTap) => {
                'worklet';
                if (!isTap) return;
                const distance = isVertical ? length.get() + THUMB_SIZE / 2 - y : x - THUMB_SIZE / 2;
                const tapped = valueAlong(distance, length.get(), range);
                // Faders stand close together, so a tap that may have missed moves one by a single step.
                const nudged = position.get() + Math.sign(tapped - position.get()) * step;
                scheduleOnRN(onCommit, isVertical ? nudged : tapped);
            });
        return { drag, tap, position, length };
    }, [grip, isVertical, length, max, min, onCancel, onCommit, onSlide, position, step]);
};

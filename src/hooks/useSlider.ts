import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import type { AccessibilityActionEvent, LayoutChangeEvent, ViewProps } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import type { ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { setDraft } from '../store/useDraftStore';
import { keyProps } from '../utils/keyProps';
import { snapTo } from '../utils/numbers';
import type { SteppedRange } from '../utils/numbers';
import { oncePerFrame } from '../utils/oncePerFrame';
import { useStableCallback } from './useStableCallback';

export interface SliderOptions {
    label: string;
    value: number;
    range: SteppedRange;
    format: (value: number) => string;
    /** Each step of a drag. */
    onSlide?: (value: number) => void;
    /** The end of a drag, a tap or a key. */
    onCommit: (value: number) => void;
}

export interface Slider {
    gesture: ComposedGesture;
    /** The thumb's value and the track's length, both on the UI thread. */
    position: SharedValue<number>;
    length: SharedValue<number>;
    shownValue: number;
    viewProps: ViewProps;
}

export const THUMB_SIZE = 20;
const DRAG_SLOP = 6;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
// A screen reader's swipe should cross the range in a bearable number of moves.
const MOST_SWIPES = 48;
const COARSE_STEPS = 5;
// Nobody reads a number that changes faster, and each new one lays the page out again.
const READOUT_MS = 80;

// Android holds a control's range in whole numbers, so there the spoken text alone gives the value.
const sliderValueProps = (value: number, { min, max }: SteppedRange, isVertical: boolean): object =>
    Platform.OS === 'web'
        ? {
              'aria-valuemin': min,
              'aria-valuemax': max,
              'aria-valuenow': value,
              'aria-orientation': isVertical ? 'vertical' : 'horizontal',
          }
        : { accessibilityRole: 'adjustable' };

/** Drag, tap, keyboard and screen-reader control of one value. */
export const useSlider = (options: SliderOptions, isVertical: boolean): Slider => {
    const { label, value, range, format } = options;
    const { min, max, step } = range;
    const [draggedValue, setDraggedValue] = useState<number | null>(null);
    const position = useSharedValue(value);
    const start = useSharedValue(value);
    const length = useSharedValue(0);

    useEffect(() => {
        if (draggedValue === null) position.set(value);
    }, [draggedValue, position, value]);

    // An unlock can end, or the output change, and take the slider away under the finger.
    const isDragging = draggedValue !== null;
    useEffect(() => (isDragging ? () => setDraft(null) : undefined), [isDragging]);

    const showDragged = useMemo(
        () => debounce(setDraggedValue, READOUT_MS, { leading: true, maxWait: READOUT_MS }),
        [],
    );
    const slideTo = useStableCallback((next: number): void => {
        showDragged(next);
        options.onSlide?.(next);
    });
    const { call: handleSlide, cancel: dropSlide } = useMemo(() => oncePerFrame(slideTo), [slideTo]);
    useEffect(() => dropSlide, [dropSlide]);
    const handleCommit = useStableCallback((next: number): void => {
        dropSlide();
        options.onCommit(snapTo(next, range));
        showDragged.cancel();
        setDraggedValue(null);
    });

    const gesture = useMemo(() => {
        const valueAt = (x: number, y: number): number => {
            'worklet';
            const share = ((isVertical ? y : x) - THUMB_SIZE / 2) / length.get();
            return min + (isVertical ? 1 - share : share) * (max - min);
        };
        const slop: [number, number] = [-DRAG_SLOP, DRAG_SLOP];
        const pan = (
            isVertical ? Gesture.Pan().activeOffsetY(slop) : Gesture.Pan().activeOffsetX(slop).failOffsetY([-16, 16])
        )
            .onBegin(({ x, y }) => {
                'worklet';
                // A finger that meant to scroll must not throw a band to where it landed.
                start.set(isVertical ? position.get() - valueAt(x, y) : 0);
            })
            .onUpdate(({ x, y }) => {
                'worklet';
                const next = snapTo(start.get() + valueAt(x, y), { min, max, step });
                if (next === position.get()) return;
                position.set(next);
                scheduleOnRN(handleSlide, next);
            })
            .onEnd(() => {
                'worklet';
                scheduleOnRN(handleCommit, position.get());
            });
        const tap = Gesture.Tap()
            .maxDistance(DRAG_SLOP)
            .onEnd(({ x, y }, isTap) => {
                'worklet';
                if (isTap) scheduleOnRN(handleCommit, valueAt(x, y));
            });
        return Gesture.Race(pan, tap);
    }, [handleCommit, handleSlide, isVertical, length, max, min, position, start, step]);

    const shownValue = draggedValue ?? value;
    const moveBy = (steps: number) => (): void => handleCommit(value + steps * step);
    const swipeSteps = (max - min) / step > MOST_SWIPES ? COARSE_STEPS : 1;
    const viewProps: ViewProps = {
        accessible: true,
        tabIndex: 0,
        role: 'slider',
        'aria-label': label,
        'aria-valuetext': format(shownValue),
        ...sliderValueProps(shownValue, range, isVertical),
        accessibilityActions: ACTIONS,
        onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
            moveBy(nativeEvent.actionName === 'increment' ? swipeSteps : -swipeSteps)(),
        onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
            // A hidden tab measures as nothing.
            if (layout.width > 0) length.set((isVertical ? layout.height : layout.width) - THUMB_SIZE);
        },
        ...keyProps({
            ArrowUp: moveBy(1),
            ArrowRight: moveBy(1),
            ArrowDown: moveBy(-1),
            ArrowLeft: moveBy(-1),
            PageUp: moveBy(COARSE_STEPS * 2),
            PageDown: moveBy(-COARSE_STEPS * 2),
            Home: () => handleCommit(min),
            End: () => handleCommit(max),
        }),
    };
    return { gesture, position, length, shownValue, viewProps };
};

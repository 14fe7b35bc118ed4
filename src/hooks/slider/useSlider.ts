import { useEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import type { AccessibilityActionEvent, LayoutChangeEvent, ViewProps } from 'react-native';
import { useStore } from 'zustand';
import type { StoreApi } from 'zustand';

import { setDraft } from '../../store/useDraftStore';
import { keyProps } from '../../utils/keyProps';
import { snapTo } from '../../utils/numbers';
import type { SteppedRange } from '../../utils/numbers';
import { oncePerFrame } from '../../utils/oncePerFrame';
import { useStableCallback } from '../useStableCallback';
import { useReadout } from './useReadout';
import { THUMB_SIZE, useSliderGestures } from './useSliderGestures';
import type { SliderGestures } from './useSliderGestures';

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
    gestures: SliderGestures;
    range: SteppedRange;
    isVertical: boolean;
    value: number;
    /** Null outside a drag. */
    dragged: StoreApi<number | null>;
    isDragging: boolean;
    viewPropsAt: (shownValue: number) => ViewProps;
}

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
// A screen reader's swipe should cross the range in a bearable number of moves.
const MOST_SWIPES = 48;
const COARSE_STEPS = 5;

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
    const { shown: dragged, show: showDragged } = useReadout<number | null>(null);

    const slideTo = useStableCallback((next: number): void => {
        showDragged(next, true);
        options.onSlide?.(next);
    });
    const { call: handleSlide, cancel: dropSlide } = useMemo(() => oncePerFrame(slideTo), [slideTo]);
    useEffect(() => dropSlide, [dropSlide]);
    const endDrag = (): void => {
        dropSlide();
        showDragged(null, false);
    };
    const handleCommit = useStableCallback((next: number): void => {
        endDrag();
        options.onCommit(snapTo(next, range));
    });
    const handleCancel = useStableCallback((valueBefore: number): void => {
        endDrag();
        // Not every slider keeps its steps in a draft.
        options.onSlide?.(valueBefore);
        setDraft(null);
    });
    const gestures = useSliderGestures(value, range, isVertical, {
        onSlide: handleSlide,
        onCommit: handleCommit,
        onCancel: handleCancel,
    });
    const { position, length } = gestures;

    const isDragging = useStore(dragged, (draggedValue) => draggedValue !== null);
    useEffect(() => {
        if (!isDragging) position.set(value);
    }, [isDragging, position, value]);
    // An unlock can end, or the output change, and take the slider away under the finger.
    useEffect(() => (isDragging ? () => setDraft(null) : undefined), [isDragging]);

    const moveBy = (steps: number) => (): void => handleCommit(value + steps * step);
    const swipeSteps = (max - min) / step > MOST_SWIPES ? COARSE_STEPS : 1;
    const viewPropsAt = (shownValue: number): ViewProps => ({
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
    });
    return { gestures, range, isVertical, value, dragged, isDragging, viewPropsAt };
};

import { useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type { ComposedGesture } from 'react-native-gesture-handler';

const LINGER_MS = 4000;

/** Where the graph was last touched. It lingers, since the finger covers the curves while it is down. */
export const useGraphCursor = (): { gesture: ComposedGesture; x: number | null } => {
    const [touch, setTouch] = useState<{ x: number; isDown: boolean } | null>(null);

    useEffect(() => {
        if (!touch || touch.isDown) return undefined;
        const timer = setTimeout(() => setTouch(null), LINGER_MS);
        return () => clearTimeout(timer);
    }, [touch]);

    const gesture = useMemo(() => {
        const pan = Gesture.Pan()
            .runOnJS(true)
            .activeOffsetX([-6, 6])
            .failOffsetY([-16, 16])
            .onUpdate(({ x }) => setTouch({ x, isDown: true }))
            .onEnd(({ x }) => setTouch({ x, isDown: false }));
        const press = Gesture.LongPress()
            .runOnJS(true)
            .minDuration(250)
            .onStart(({ x }) => setTouch({ x, isDown: false }));
        const tap = Gesture.Tap()
            .runOnJS(true)
            .maxDistance(6)
            .onStart(({ x }) => setTouch({ x, isDown: false }));
        return Gesture.Simultaneous(pan, press, tap);
    }, []);

    return { gesture, x: touch?.x ?? null };
};

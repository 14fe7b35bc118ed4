import { useCallback, useLayoutEffect, useRef } from 'react';

/** One identity for the component's life, so that a gesture is not rebuilt in mid-drag. */
export const useStableCallback = <Value>(callback: (value: Value) => void): ((value: Value) => void) => {
    const latest = useRef(callback);
    useLayoutEffect(() => {
        latest.current = callback;
    });
    return useCallback((value: Value) => latest.current(value), []);
};

import { useCallback, useEffect, useRef, useState } from 'react';

// Nobody reads a number that changes faster. With a `maxWait`, lodash.debounce would leak a timer at each step.
const READOUT_MS = 100;

/** State for a figure that a drag changes. It follows the drag at a pace that can be read, and anything else at once. */
export const useReadout = <Value>(initial: Value): [Value, (value: Value, isDragging: boolean) => void] => {
    const [shown, setShown] = useState(initial);
    const latest = useRef(initial);
    const rest = useRef<ReturnType<typeof setTimeout>>(undefined);
    useEffect(() => () => clearTimeout(rest.current), []);
    const show = useCallback(function showLatest(value: Value, isDragging: boolean): void {
        latest.current = value;
        if (isDragging && rest.current !== undefined) return;
        setShown(value);
        if (!isDragging) return;
        rest.current = setTimeout(() => {
            rest.current = undefined;
            if (latest.current !== value) showLatest(latest.current, true);
        }, READOUT_MS);
    }, []);
    return [shown, show];
};

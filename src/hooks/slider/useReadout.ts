import debounce from 'lodash.debounce';
import { useCallback, useEffect, useMemo, useState } from 'react';

// Nobody reads a number that changes faster, and each new one lays the page out again.
const READOUT_MS = 100;

/** State for a figure that a drag changes. It follows the drag at a pace that can be read, and anything else at once. */
export const useReadout = <Value>(initial: Value): [Value, (value: Value, isDragging: boolean) => void] => {
    const [shown, setShown] = useState(initial);
    const showSoon = useMemo(() => debounce(setShown, READOUT_MS, { leading: true, maxWait: READOUT_MS }), []);
    useEffect(() => showSoon.cancel, [showSoon]);
    const show = useCallback(
        (value: Value, isDragging: boolean): void => {
            showSoon(value);
            if (!isDragging) showSoon.flush();
        },
        [showSoon],
    );
    return [shown, show];
};

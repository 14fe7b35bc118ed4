import { useState } from 'react';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

export interface Readout<Value> {
    /** For `useStore`, so that a new figure renders only what shows it. */
    shown: StoreApi<Value>;
    show: (value: Value, isDragging: boolean) => void;
}

// Nobody reads a number that changes faster. With a `maxWait`, lodash.debounce would leak a timer at each step.
const READOUT_MS = 100;

const readoutOf = <Value>(initial: Value): Readout<Value> => {
    const shown = createStore(() => initial);
    let latest = initial;
    let isResting = false;
    const show = (value: Value, isDragging: boolean): void => {
        latest = value;
        if (isDragging && isResting) return;
        shown.setState(value, true);
        if (!isDragging) return;
        isResting = true;
        setTimeout(() => {
            isResting = false;
            if (latest !== shown.getState()) show(latest, true);
        }, READOUT_MS);
    };
    return { shown, show };
};

/** A figure that a drag changes. It follows the drag at a pace that can be read, and anything else at once. */
export const useReadout = <Value>(initial: Value): Readout<Value> => useState(() => readoutOf(initial))[0];

import { useSyncExternalStore } from 'react';

import { phoneState } from '../../services/simulator/browserPhone';

const REFRESH_MS = 1000;
const FORMAT = new Intl.DateTimeFormat(undefined, {
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
});

const subscribe = (onChange: () => void): (() => void) => {
    const timer = setInterval(onChange, REFRESH_MS);
    const unsubscribe = phoneState.store.subscribe(onChange);
    return () => {
        clearInterval(timer);
        unsubscribe();
    };
};

/** The simulated phone's day and time, as text. */
export const usePhoneTime = (): string => useSyncExternalStore(subscribe, () => FORMAT.format(phoneState.nowMs()));

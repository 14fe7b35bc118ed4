import { useEffect } from 'react';
import { AppState } from 'react-native';

import { enterForeground, leaveForeground, startUp } from '../store/lifecycle';
import { useLoaded } from './useLoaded';
import type { Loaded } from './useLoaded';

/** Its value is true once the stored data is loaded and the service has reported. */
export const useStartUp = (): Loaded<boolean> => {
    const started = useLoaded(startUp);
    const isStarted = started.value === true;
    useEffect(() => {
        if (!isStarted) return undefined;
        const listener = AppState.addEventListener('change', (state) =>
            state === 'active' ? void enterForeground() : leaveForeground(),
        );
        return () => listener.remove();
    }, [isStarted]);
    return started;
};

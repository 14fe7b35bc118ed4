import { useCallback, useEffect, useState } from 'react';

export interface Loaded<Value> {
    /** Undefined while it loads, and null when that failed. */
    value: Value | null | undefined;
    retry: () => void;
}

/** `load` must keep its identity between renders. */
export const useLoaded = <Value>(load: () => Promise<Value | null>): Loaded<Value> => {
    const [value, setValue] = useState<Value | null>();
    const start = useCallback(() => {
        load().then(setValue, (error: unknown) => {
            console.warn('[Loading] Failed', error);
            setValue(null);
        });
    }, [load]);
    useEffect(start, [start]);
    const retry = (): void => {
        setValue(undefined);
        start();
    };
    return { value, retry };
};

import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

export const useDebounced = (text: string, waitMs: number): string => {
    const [settled, setSettled] = useState(text);
    const settle = useMemo(() => debounce(setSettled, waitMs), [waitMs]);
    useEffect(() => {
        settle(text);
        return settle.cancel;
    }, [settle, text]);
    return settled;
};

import { act, renderHook } from '@testing-library/react-native';

import { useReadout } from './useReadout';

jest.useFakeTimers();

test('a drag shows its first step at once, then the latest every 100 ms, and its end at once', () => {
    const { result } = renderHook(() => useReadout(0));
    const show = (value: number, isDragging: boolean) => {
        act(() => result.current.show(value, isDragging));
        return result.current.shown.getState();
    };
    const wait = (ms: number) => {
        act(() => jest.advanceTimersByTime(ms));
        return result.current.shown.getState();
    };
    expect([show(1, true), show(2, true), show(3, true), wait(99), wait(1)]).toEqual([1, 1, 1, 1, 3]);
    expect([show(4, true), show(5, false), wait(1000)]).toEqual([3, 5, 5]);
});

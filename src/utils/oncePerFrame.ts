export interface FrameCall<Value> {
    call: (value: Value) => void;
    cancel: () => void;
}

// With this much of a frame gone, more work would cost the next one. After as many waits, the work is done anyway.
const LATE_MS_BY_WAITS = [6, 6, 12, 12, 12];

/**
 * Passes on the latest value at the next frame that has time for it, so that a slow device skips steps and never falls
 * behind.
 */
export const oncePerFrame = <Value>(work: (value: Value) => void): FrameCall<Value> => {
    let frame: number | null = null;
    let latest: Value;
    const request = (waits: number): number =>
        requestAnimationFrame((startMs) => {
            const shouldWait = performance.now() - startMs > (LATE_MS_BY_WAITS[waits] ?? Infinity);
            frame = shouldWait ? request(waits + 1) : null;
            if (!shouldWait) work(latest);
        });
    const call = (value: Value): void => {
        latest = value;
        frame ??= request(0);
    };
    const cancel = (): void => {
        if (frame !== null) cancelAnimationFrame(frame);
        frame = null;
    };
    return { call, cancel };
};

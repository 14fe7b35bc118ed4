export interface FrameCall<Value> {
    call: (value: Value) => void;
    cancel: () => void;
}

// With half of a frame gone, more work would cost the next one.
const LATE_MS = 8;
const MOST_WAITS = 2;

/**
 * Passes on the latest value at the next frame that has time for it, so that a slow device skips steps and never falls
 * behind.
 */
export const oncePerFrame = <Value>(work: (value: Value) => void): FrameCall<Value> => {
    let frame: number | null = null;
    let latest: Value;
    const request = (waits: number): number =>
        requestAnimationFrame((startMs) => {
            const shouldWait = waits < MOST_WAITS && performance.now() - startMs > LATE_MS;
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

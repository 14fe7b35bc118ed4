export interface FrameCall<Value> {
    call: (value: Value) => void;
    cancel: () => void;
}

/** Passes on the latest value at the next frame, so that a slow device skips steps and never falls behind. */
export const oncePerFrame = <Value>(work: (value: Value) => void): FrameCall<Value> => {
    let frame: number | null = null;
    const cancel = (): void => {
        if (frame !== null) cancelAnimationFrame(frame);
        frame = null;
    };
    let latest: Value;
    const call = (value: Value): void => {
        latest = value;
        frame ??= requestAnimationFrame(() => {
            frame = null;
            work(latest);
        });
    };
    return { call, cancel };
};

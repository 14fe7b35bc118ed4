export const clamp = (value: number, low: number, high: number): number => {
    'worklet';
    return Math.min(high, Math.max(low, value));
};

export interface SteppedRange {
    min: number;
    max: number;
    step: number;
}

export const snapTo = (value: number, { min, max, step }: SteppedRange): number => {
    'worklet';
    // Dividing by the steps per unit gives 0.35 where multiplying gives 0.35000000000000003; adding 0 undoes −0.
    return clamp(Math.round(value / step) / (1 / step), min, max) + 0;
};

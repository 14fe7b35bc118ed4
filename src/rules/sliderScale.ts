import { snapTo } from '../utils/numbers';
import type { SteppedRange } from '../utils/numbers';

// Zero holds the thumb for this far on each side. The steps out to the second distance give up the room for it.
const DETENT = 5;
const DETENT_FADE = 20;

/** Zero is then marked, and has a detent. */
export const hasBothSigns = ({ min, max }: SteppedRange): boolean => {
    'worklet';
    return min < 0 && max > 0;
};

/** From 0 at the low end to 1 at the high one. */
export const shareOf = (value: number, { min, max }: SteppedRange): number => {
    'worklet';
    return (value - min) / (max - min);
};

/** The value at a distance from the low end of a track. */
export const valueAlong = (distance: number, length: number, range: SteppedRange): number => {
    'worklet';
    const fromZero = distance - shareOf(0, range) * length;
    const size = Math.abs(fromZero);
    const held = (Math.max(0, size - DETENT) * DETENT_FADE) / (DETENT_FADE - DETENT);
    const travel = hasBothSigns(range) ? Math.sign(fromZero) * Math.min(size, held) : fromZero;
    return snapTo((travel / length) * (range.max - range.min), range);
};

import type { Filter } from '../../types/catalogue';
import { DB_PER_NEPER } from './decibels';

/** AutoEq designs its filters for this rate, so their shape near the top is only right there. */
export const DESIGN_RATE = 44100;

/** A filter's response is flat at Nyquist, where the warped frequency axis runs to infinity. */
const HIGHEST_DESIGN_HZ = DESIGN_RATE / 2 - 1;

/** `constant + linear·s + square·s²`, with s relative to the filter's centre. */
type Quadratic = [constant: number, linear: number, square: number];

/** The analogue prototypes of Robert Bristow-Johnson's Audio EQ Cookbook. */
const prototypeOf = ({ kind, gain_db, q }: Filter): [numerator: Quadratic, denominator: Quadratic] => {
    const amplitude = 10 ** (gain_db / 40);
    const damping = Math.sqrt(amplitude) / q;
    switch (kind) {
        case 'PK':
            return [
                [1, amplitude / q, 1],
                [1, 1 / (amplitude * q), 1],
            ];
        case 'LSC':
            return [
                [amplitude * amplitude, amplitude * damping, amplitude],
                [1, damping, amplitude],
            ];
        case 'HSC':
            return [
                [amplitude, amplitude * damping, amplitude * amplitude],
                [amplitude, damping, 1],
            ];
    }
};

/** The bilinear transform: a digital biquad responds at `hz` as its prototype does at this frequency. */
export const warp = (hz: number): number => Math.tan((Math.PI * Math.min(hz, HIGHEST_DESIGN_HZ)) / DESIGN_RATE);

/** The summed response of cookbook biquads. Powers are multiplied, so each frequency costs one logarithm. */
export const filterResponseDb = (filters: Filter[], frequenciesHz: ArrayLike<number>): Float64Array => {
    const count = frequenciesHz.length;
    const warped = new Float64Array(count);
    for (let index = 0; index < count; index++) warped[index] = warp(frequenciesHz[index]);

    const response = new Float64Array(count).fill(1);
    for (const filter of filters) {
        const [[b0, b1, b2], [a0, a1, a2]] = prototypeOf(filter);
        const centre = warp(filter.fc_hz);
        for (let index = 0; index < count; index++) {
            const ratio = warped[index] / centre;
            const square = ratio * ratio;
            const above = b0 - b2 * square;
            const below = a0 - a2 * square;
            response[index] *= (above * above + b1 * b1 * square) / (below * below + a1 * a1 * square);
        }
    }
    for (let index = 0; index < count; index++) response[index] = (DB_PER_NEPER / 2) * Math.log(response[index]);
    return response;
};

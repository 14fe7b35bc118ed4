/**
 * Solves a symmetric positive definite system by Gaussian elimination, in time linear in its size. Row i of `upper`
 * holds `width` entries, from the diagonal rightward. Both arguments are overwritten, and `right` is returned solved.
 */
export const solveBanded = (upper: Float64Array, width: number, right: Float64Array): Float64Array => {
    const size = right.length;
    for (let row = 0; row < size; row++) {
        const start = row * width;
        const reach = size - row < width ? size - row : width;
        for (let below = 1; below < reach; below++) {
            if (upper[start + below] === 0) continue;
            const factor = upper[start + below] / upper[start];
            const belowStart = start + below * width - below;
            for (let column = below; column < reach; column++) {
                upper[belowStart + column] -= factor * upper[start + column];
            }
            right[row + below] -= factor * right[row];
        }
    }
    for (let row = size - 1; row >= 0; row--) {
        const start = row * width;
        let value = right[row];
        for (let column = 1; column < width && row + column < size; column++) {
            value -= upper[start + column] * right[row + column];
        }
        right[row] = value / upper[start];
    }
    return right;
};

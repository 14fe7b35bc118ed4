const SMALLEST_BLOCK = 8;
const LARGEST_BLOCK = 16384;

/** The effect works on blocks of the frame's length in samples, rounded up to a power of two. */
export const blockSizeOf = (frameMs: number, sampleRate: number): number => {
    const samples = Math.floor((frameMs * sampleRate) / 1000);
    let size = SMALLEST_BLOCK;
    while (size < samples && size < LARGEST_BLOCK) size *= 2;
    return size;
};

export const binWidthHz = (frameMs: number, sampleRate: number): number =>
    sampleRate / blockSizeOf(frameMs, sampleRate);

const WIDE_BIN_HZ = 40;

/** Then bass notes fall on bins 0 and 1, where the blocks distort most and the detectors read too high. */
export const hasWideBins = (binHz: number): boolean => binHz >= WIDE_BIN_HZ;

/** A band ends with the bin nearest to its cutoff. */
export const lastBinOf = (cutoffHz: number, binHz: number): number => Math.round(cutoffHz / binHz);

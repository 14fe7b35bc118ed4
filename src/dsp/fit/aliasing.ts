import { MAX_SHARES } from './leakage';
import type { Staircase } from './staircase';

/**
 * Where the gains bend from bin to bin, the blocks no longer join up, and a tone gains an alias two bins to either side.
 * It is worst for a tone on this bin, because bin 0 has its mirror image for a neighbour: any slope there is a bend.
 */
const TONE_BIN = 1;
const ALIAS_DISTANCE_BINS = 2;

/** The lowest bins, which are all that this tone and its aliases feel. */
const BINS = Array.from({ length: MAX_SHARES }, (_, bin) => bin);
const SUMMED_BINS = 16;

/** The spectrum of the effect's window, up to a constant. */
const windowAt = (bins: number): number => Math.cos(Math.PI * bins) / (1 - 4 * bins * bins);

/** How much of each bin's gain goes into what the tone leaves on `outputBin`. The last stands for all above it. */
const sharesInto = (outputBin: number): number[] => {
    const shares = BINS.map(() => 0);
    for (let bin = -SUMMED_BINS; bin <= SUMMED_BINS; bin++) {
        shares[Math.min(Math.abs(bin), MAX_SHARES - 1)] += windowAt(bin - TONE_BIN) * windowAt(bin - outputBin);
    }
    return shares;
};

const TONE_SHARES = sharesInto(TONE_BIN);
const ALIAS_SHARES = [TONE_BIN - ALIAS_DISTANCE_BINS, TONE_BIN + ALIAS_DISTANCE_BINS].map(sharesInto);

export interface Alias {
    /** Its amplitude against the tone's, with its sign. */
    size: number;
    /** By step, for the lowest `MAX_SHARES`: how the size changes as the step rises by one neper. */
    slopes: number[];
}

const sumOf = (parts: number[]): number => parts.reduce((sum, part) => sum + part);

/** The two aliases that these steps give a bass tone. */
export const bassAliases = ({ lastBins }: Staircase, stepGains: Float64Array): Alias[] => {
    const partsOf = (shares: number[]): number[] => {
        const parts = BINS.map(() => 0);
        for (let bin = 0, step = 0; bin < MAX_SHARES; bin++) {
            if (bin > lastBins[step]) step++;
            parts[step] += shares[bin] * stepGains[step];
        }
        return parts;
    };
    const toneParts = partsOf(TONE_SHARES);
    const tone = sumOf(toneParts);
    return ALIAS_SHARES.map(partsOf).map((parts) => {
        const size = sumOf(parts) / tone;
        return { size, slopes: parts.map((part, step) => (part - size * toneParts[step]) / tone) };
    });
};

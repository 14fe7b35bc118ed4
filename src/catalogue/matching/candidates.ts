import type { CatalogueAsset } from '../asset';
import { compare, type Comparison } from './compare';
import { distance } from './distance';
import type { QueryWord } from './readQuery';
import { shortlist } from './shortlist';
import { judge, type Verdict } from './verdict';

export interface Candidate {
    comparison: Comparison;
    verdict: Verdict;
    distance: number;
}

interface Candidates {
    /** The likeliest products, compared in full. Closest first, then the more popular. */
    judged: Candidate[];
    /** The other products whose names have all of these words of the query. */
    othersWith: (words: QueryWord[]) => number[];
}

/** Versions by their number in the asset, one for each product. */
export interface FoundVersions {
    versions: number[];
    isMatch: boolean;
}

// Comparing a name is the slow part of a search.
const JUDGED_PRODUCTS = 24;

export const findCandidates = (asset: CatalogueAsset, query: QueryWord[]): Candidates => {
    const { products, wordBits } = shortlist(asset.index, asset.productKeys.length, query);
    return {
        judged: products
            .slice(0, JUDGED_PRODUCTS)
            .map((product) => compare(asset, query, product))
            .map((comparison) => ({ comparison, verdict: judge(comparison), distance: distance(comparison) }))
            .sort((a, b) => a.distance - b.distance || a.comparison.product - b.comparison.product),
        othersWith: (words) => {
            const bits = words.reduce((all, word) => all | (1 << query.indexOf(word)), 0);
            return products.slice(JUDGED_PRODUCTS).filter((product) => (wordBits[product] & bits) === bits);
        },
    };
};

export const versionsOf = (candidates: Candidate[]): number[] => candidates.map(({ comparison }) => comparison.version);

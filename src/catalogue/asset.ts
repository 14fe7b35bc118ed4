import type { HeadphoneType } from '../types/catalogue';
import type { NameIndex } from './nameIndex';
import type { Target } from './target';

/** Raise it with any change to this shape, the packed figures, or the way names are split and indexed. */
export const ASSET_FORMAT = 1;

/** What many models have in common, stored once. */
export interface Origin {
    type: HeadphoneType;
    source: string;
    estimated: boolean;
    /** A position in `targets`. */
    target: number;
}

/**
 * A model's number is its position in `names`, `originOf` and `figures`.
 * Plain and often-measured models have the lowest numbers, which settles ties in search.
 */
export interface CatalogueAsset {
    format: number;
    isStarter: boolean;
    measuredCount: number;
    targets: Target[];
    origins: Origin[];
    names: string[];
    originOf: number[];
    figures: string[];
    /** Model numbers in alphabetical order. */
    byName: number[];
    index: NameIndex;
}

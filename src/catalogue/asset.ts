import type { HeadphoneType } from '../types/catalogue';
import type { NameIndex } from './matching/nameIndex';
import type { Target } from './target';

/** Raise it with any change to this shape, the packed figures, or the way names are grouped, split and indexed. */
export const ASSET_FORMAT = 3;

/** What many versions have in common, stored once. */
export interface Origin {
    type: HeadphoneType;
    source: string;
    rig: string;
    estimated: boolean;
    /** A position in `targets`. */
    target: number;
}

/** The committed starter set, a build from data with something missing, or all of AutoEq. */
export type Extent = 'starter' | 'partial' | 'full';

/**
 * A product's number is its position in `productKeys`. Popular ones have the lowest, which settles ties in search.
 * A version's number is its position in `names`, `originOf` and `figures`.
 */
export interface CatalogueAsset {
    format: number;
    extent: Extent;
    measuredCount: number;
    targets: Target[];
    origins: Origin[];
    productKeys: string[];
    /** A product's versions run from its entry, the recommended one, up to the next entry. */
    firstVersions: number[];
    names: string[];
    originOf: number[];
    figures: string[];
    index: NameIndex;
}

export const originOf = (asset: CatalogueAsset, version: number): Origin => asset.origins[asset.originOf[version]];

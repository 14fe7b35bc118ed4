import { originOf, type CatalogueAsset } from '../asset';
import { POPULAR_KEYS } from '../popularProducts';
import { splitMode } from '../products';
import { alignWords, type Place } from './align';
import { namedVersion } from './namedVersion';
import type { QueryWord } from './readQuery';
import { isNumeric, isTelling, readProductName, type ProductName, type Word } from './readWords';
import { EARPHONE_WORDS, OVER_EAR_WORDS } from './vocabulary';

/** What a query and one product's name have in common, and what each has of its own. */
export interface Comparison {
    product: number;
    /** The version that the query names, else the recommended one. */
    version: number;
    query: QueryWord[];
    name: Word[];
    /** For each of the query's words, where the name has it. */
    places: (Place | null)[];
    hasBrand: boolean;
    /** The name's words after the brand that the query has. */
    shared: Word[];
    /** Those that it lacks before, between and after the shared ones. */
    before: Word[];
    between: Word[];
    after: Word[];
    /** The query's words that name the version's mode. */
    modeWords: Word[];
    /** The query's words that neither the name nor the version's mode has. */
    extra: QueryWord[];
    isOverEar: boolean;
    isPopular: boolean;
}

// Each keystroke compares much the same names, and reading one is a third of the work.
const readNames = new Map<string, ProductName>();

const readName = (versionName: string): ProductName => {
    const read = readNames.get(versionName) ?? readProductName(splitMode(versionName).product);
    readNames.set(versionName, read);
    return read;
};

export const compare = (asset: CatalogueAsset, query: QueryWord[], product: number): Comparison => {
    const firstVersion = asset.firstVersions[product];
    const names = asset.names.slice(firstVersion, asset.firstVersions[product + 1]);
    const { words: name, brandLength } = readName(names[0]);
    const places = alignWords(query, name, brandLength);

    const isShared = name.map(() => false);
    places.forEach((place) => place && isShared.fill(true, place.first, place.last + 1));
    const brand = name.filter((_, at) => at < brandLength && isShared[at]);
    const firstShared = Math.max(brandLength, isShared.indexOf(true, brandLength));
    const sharedEnd = Math.max(brandLength, isShared.lastIndexOf(true) + 1);
    const lacking = (from: number, to: number): Word[] => name.slice(from, to).filter((_, at) => !isShared[from + at]);

    // "Anker Soundcore" says one thing twice, and shop titles repeat themselves.
    const isRepeat = (word: QueryWord): boolean =>
        !isNumeric(word) &&
        word.role !== 'code' &&
        query.some(
            (other, at) => places[at] && (word.spellings.includes(other.text) || other.spellings.includes(word.text)),
        );
    const unplaced = query.filter((_, at) => !places[at]);
    const named = namedVersion(names, unplaced);
    const extra = unplaced.filter((word) => !named.words.includes(word) && !isRepeat(word));

    return {
        product,
        version: firstVersion + named.version,
        query,
        name,
        places,
        hasBrand: brand.length > 1 || brand.some((word) => isTelling(word) && !isNumeric(word)),
        shared: name.filter((_, at) => at >= brandLength && isShared[at]),
        before: lacking(brandLength, firstShared),
        between: lacking(firstShared, sharedEnd),
        after: lacking(sharedEnd, name.length),
        modeWords: named.words,
        extra,
        isOverEar: originOf(asset, firstVersion).type === 'over-ear',
        isPopular: POPULAR_KEYS.includes(asset.productKeys[product]),
    };
};

/** The query says "earbuds" of an over-ear, or the reverse. */
export const isWrongType = ({ extra, isOverEar }: Comparison): boolean =>
    extra.some(({ text }) => (isOverEar ? EARPHONE_WORDS : OVER_EAR_WORDS).has(text));

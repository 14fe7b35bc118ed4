import type { HeadphoneType } from '../types/catalogue';
import type { Figures } from './figures';
import { POPULAR_KEYS } from './popularProducts';
import { productKey, splitMode } from './products';
import type { Target } from './target';
import { compareText } from './words';

/** One measurer's result for one catalogue name. */
export interface CatalogueEntry extends Figures {
    name: string;
    type: HeadphoneType;
    source: string;
    rig: string;
    /** Of its source. 0 is best. */
    rank: number;
    target: Target;
}

const USUAL_MODE = /^(?:anc(?: on| mode)?|active|wireless|bluetooth)$|\b(?:default|stock|standard|normal|original)\b/i;
const SIDE_MODE =
    /anc off|passive|wired|analog|power off|transparency(?! nozzle| filter)|ambient|awareness|boost|\bmod(?:ded)?\b|worn|(?:bad|weak) seal/i;

/** How far a mode is from the way that most people listen. */
const oddness = (mode: string): number => {
    if (mode === '') return 0;
    if (SIDE_MODE.test(mode)) return 3;
    return mode.split(', ').every((part) => USUAL_MODE.test(part)) ? 1 : 2;
};

const modeOf = ({ name }: CatalogueEntry): string => splitMode(name).mode.toLowerCase();

const byOddness = (a: CatalogueEntry, b: CatalogueEntry): number => oddness(modeOf(a)) - oddness(modeOf(b));

const byMeasurement = (a: CatalogueEntry, b: CatalogueEntry): number =>
    Number(a.measuredDb === null) - Number(b.measuredDb === null) ||
    a.rank - b.rank ||
    a.name.length - b.name.length ||
    compareText(a.name, b.name);

/** The recommended version, then the others mode by mode. Of those with one name, the best always comes first. */
const rankVersions = (versions: CatalogueEntry[]): CatalogueEntry[] => {
    const [recommended, ...others] = [...versions].sort((a, b) => byOddness(a, b) || byMeasurement(a, b));
    return [
        recommended,
        ...others.sort((a, b) => byOddness(a, b) || compareText(modeOf(a), modeOf(b)) || byMeasurement(a, b)),
    ];
};

/** Each product's versions, the most popular product first: the listed ones, then by how many have measured it. */
export const rankEntries = (entries: CatalogueEntry[]): CatalogueEntry[][] => {
    const products = new Map<string, CatalogueEntry[]>();
    for (const entry of entries) {
        const key = productKey(entry.name);
        products.set(key, [...(products.get(key) ?? []), entry]);
    }
    const risingInPopularity = [...POPULAR_KEYS].reverse();
    return [...products]
        .map(([key, versions]) => ({
            key,
            versions,
            popularity: risingInPopularity.indexOf(key),
            measurers: new Set(versions.map(({ source }) => source)).size,
        }))
        .sort((a, b) => b.popularity - a.popularity || b.measurers - a.measurers || compareText(a.key, b.key))
        .map(({ versions }) => rankVersions(versions));
};

import type { HeadphoneType } from '../types/catalogue';
import { ASSET_FORMAT, type CatalogueAsset, type Origin } from './asset';
import { packFigures, type Figures } from './figures';
import { buildNameIndex } from './nameIndex';
import type { Target } from './target';
import { compareText } from './words';

export interface CatalogueEntry extends Figures {
    name: string;
    type: HeadphoneType;
    source: string;
    target: Target;
    /** How many times it has been measured, which is the data's only sign of popularity. */
    resultCount: number;
}

const isVariant = ({ name }: CatalogueEntry): number => Number(name.includes('('));

// A correction made with noise cancelling off, or in a special mode, is not how most people listen.
const isSideMode = ({ name }: CatalogueEntry): number =>
    Number(/\(.*(anc off|passive|wired|transparen|ambient)/i.test(name));

const byStanding = (a: CatalogueEntry, b: CatalogueEntry): number =>
    isVariant(a) - isVariant(b) ||
    isSideMode(a) - isSideMode(b) ||
    b.resultCount - a.resultCount ||
    a.name.length - b.name.length ||
    compareText(a.name, b.name);

/** The distinct values, and the position among them of each value given. */
const tabulate = <T>(values: T[]): { table: T[]; positions: number[] } => {
    const table: T[] = [];
    const known = new Map<string, number>();
    const positions = values.map((value) => {
        const key = JSON.stringify(value);
        const position = known.get(key) ?? table.push(value) - 1;
        known.set(key, position);
        return position;
    });
    return { table, positions };
};

export const packCatalogue = (entries: CatalogueEntry[], isStarter: boolean): CatalogueAsset => {
    const ranked = [...entries].sort(byStanding);
    const names = ranked.map(({ name }) => name);
    const sortKeys = names.map((name) => name.normalize('NFD').toLowerCase());
    const targets = tabulate(ranked.map(({ target }) => target));
    const origins = tabulate(
        ranked.map(({ type, source, measuredDb }, model): Origin => ({
            type,
            source,
            estimated: measuredDb === null,
            target: targets.positions[model],
        })),
    );
    return {
        format: ASSET_FORMAT,
        isStarter,
        measuredCount: ranked.filter(({ measuredDb }) => measuredDb !== null).length,
        targets: targets.table,
        origins: origins.table,
        names,
        originOf: origins.positions,
        figures: ranked.map(packFigures),
        byName: [...names.keys()].sort((a, b) => compareText(sortKeys[a], sortKeys[b]) || a - b),
        index: buildNameIndex(names),
    };
};

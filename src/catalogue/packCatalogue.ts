import { ASSET_FORMAT, type CatalogueAsset, type Extent, type Origin } from './asset';
import { packFigures } from './figures';
import { buildNameIndex } from './matching/nameIndex';
import { productKey, splitMode } from './products';
import { rankEntries, type CatalogueEntry } from './rankEntries';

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

export const packCatalogue = (entries: CatalogueEntry[], extent: Extent): CatalogueAsset => {
    const products = rankEntries(entries);
    const versions = products.flat();
    const firstVersions = [0];
    products.forEach(({ length }, product) => firstVersions.push(firstVersions[product] + length));
    const targets = tabulate(versions.map(({ target }) => target));
    const origins = tabulate(
        versions.map(({ type, source, rig, measuredDb }, version): Origin => ({
            type,
            source,
            rig,
            estimated: measuredDb === null,
            target: targets.positions[version],
        })),
    );
    return {
        format: ASSET_FORMAT,
        extent,
        measuredCount: new Set(versions.flatMap(({ name, measuredDb }) => (measuredDb ? name : []))).size,
        targets: targets.table,
        origins: origins.table,
        productKeys: products.map(([{ name }]) => productKey(name)),
        firstVersions,
        names: versions.map(({ name }) => name),
        originOf: origins.positions,
        figures: versions.map(packFigures),
        index: buildNameIndex(products.map(([{ name }]) => splitMode(name).product)),
    };
};

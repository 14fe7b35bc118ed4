import { filterResponseDb } from '../dsp/curves/biquad';
import type { Catalogue, CurvePoint, HeadphoneModel, ModelSummary, ModelVersion } from '../types/catalogue';
import { ASSET_FORMAT, originOf, type CatalogueAsset } from './asset';
import { CURVE_HZ, unpackFigures } from './figures';
import { matchDeviceVersions } from './matching/matchDevice';
import { searchVersions } from './matching/search';
import { productKey } from './products';
import { levelTarget, roundDb } from './target';
import { compareText } from './words';

// No name has it, since names come from folders on Windows.
const ID_SEPARATOR = '|';

const toPoints = (curveDb: number[]): CurvePoint[] => curveDb.map((db, step) => [CURVE_HZ[step], roundDb(db)]);

const decode = (asset: CatalogueAsset, version: number): Omit<HeadphoneModel, keyof ModelSummary> => {
    const { preampDb, filters, measuredDb } = unpackFigures(asset.figures[version]);
    const target = asset.targets[originOf(asset, version).target];
    const estimate = (): number[] =>
        Array.from(filterResponseDb(filters, CURVE_HZ), (db, step) => target.db[step] - db);
    return {
        preamp_db: preampDb,
        filters,
        measured: toPoints(measuredDb ?? estimate()),
        target: toPoints(measuredDb ? levelTarget(target.db, measuredDb) : target.db),
        target_name: target.name,
    };
};

const versionsOfProduct = ({ productKeys, firstVersions }: CatalogueAsset, name: string): number[] => {
    const product = productKeys.indexOf(productKey(name));
    if (product < 0) return [];
    const first = firstVersions[product];
    return Array.from({ length: firstVersions[product + 1] - first }, (_, position) => first + position);
};

/** The index comes ready in the asset, and figures are decoded when asked for. */
export const openCatalogue = (asset: CatalogueAsset): Catalogue => {
    if (asset.format !== ASSET_FORMAT) {
        throw new Error(`The catalogue has format ${asset.format}, not ${ASSET_FORMAT}. Run "npm run catalogue".`);
    }
    const bestOfName = new Map<string, number>();
    asset.names.forEach((name, version) => bestOfName.has(name) || bestOfName.set(name, version));

    // Ids are stored with the user's headphones, so they are made of what survives a rebuild.
    const summarise = (version: number): ModelSummary => {
        const name = asset.names[version];
        const { type, source, rig, estimated } = originOf(asset, version);
        const id = bestOfName.get(name) === version ? name : [name, source, rig, type].join(ID_SEPARATOR);
        return { id, name, type, source, estimated };
    };
    const describe = (version: number): ModelVersion => {
        const { rig, target } = originOf(asset, version);
        return { ...summarise(version), rig, target_name: asset.targets[target].name };
    };

    return {
        isStarter: asset.extent === 'starter',
        names: Array.from(bestOfName.keys()),
        measuredCount: asset.measuredCount,
        sources: [...new Set(asset.origins.map(({ source }) => source))].sort((a, b) =>
            compareText(a.toLowerCase(), b.toLowerCase()),
        ),
        search: (text, type, limit) => {
            const { versions, isMatch, isOtherType } = searchVersions(asset, text, type);
            return { models: versions.slice(0, limit).map(summarise), isMatch, isOtherType };
        },
        matchDevice: (deviceName) => {
            const { versions, isMatch } = matchDeviceVersions(asset, deviceName);
            return { models: versions.map(summarise), isMatch };
        },
        versions: (name) => versionsOfProduct(asset, name).map(describe),
        model: (id) => {
            const [name] = id.split(ID_SEPARATOR);
            const version =
                bestOfName.get(id) ?? versionsOfProduct(asset, name).find((each) => summarise(each).id === id);
            return version === undefined ? null : { ...summarise(version), ...decode(asset, version) };
        },
    };
};

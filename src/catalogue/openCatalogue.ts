import { filterResponseDb } from '../dsp/curves/biquad';
import type { Catalogue, CurvePoint, HeadphoneModel, ModelSummary } from '../types/catalogue';
import { ASSET_FORMAT, type CatalogueAsset, type Origin } from './asset';
import { CURVE_HZ, unpackFigures } from './figures';
import { suggestModels } from './matching/suggest';
import { productKey } from './products';
import { searchModels } from './search';
import { levelTarget, roundDb } from './target';
import { compareText } from './words';

const toPoints = (curveDb: number[]): CurvePoint[] => curveDb.map((db, step) => [CURVE_HZ[step], roundDb(db)]);

const originOf = (asset: CatalogueAsset, model: number): Origin => asset.origins[asset.originOf[model]];

// There is one entry for each name, so the name is an id that survives any rebuild.
const summarise = (asset: CatalogueAsset, model: number): ModelSummary => {
    const { type, source, estimated } = originOf(asset, model);
    return { id: asset.names[model], name: asset.names[model], type, source, estimated };
};

const decode = (asset: CatalogueAsset, model: number): HeadphoneModel => {
    const { preampDb, filters, measuredDb } = unpackFigures(asset.figures[model]);
    const target = asset.targets[originOf(asset, model).target];
    const estimate = (): number[] =>
        Array.from(filterResponseDb(filters, CURVE_HZ), (db, step) => target.db[step] - db);
    return {
        ...summarise(asset, model),
        preamp_db: preampDb,
        filters,
        measured: toPoints(measuredDb ?? estimate()),
        target: toPoints(measuredDb ? levelTarget(target.db, measuredDb) : target.db),
        target_name: target.name,
    };
};

/** Does no work for each model: the index comes ready in the asset, and figures are decoded when asked for. */
export const openCatalogue = (asset: CatalogueAsset): Catalogue => {
    if (asset.format !== ASSET_FORMAT) {
        throw new Error(`The catalogue has format ${asset.format}, not ${ASSET_FORMAT}. Run "npm run catalogue".`);
    }
    const { index, names } = asset;
    const summariseAll = (models: number[]): ModelSummary[] => models.map((model) => summarise(asset, model));
    return {
        isStarter: asset.isStarter,
        names,
        measuredCount: asset.measuredCount,
        sources: [...new Set(asset.origins.map(({ source }) => source))].sort((a, b) =>
            compareText(a.toLowerCase(), b.toLowerCase()),
        ),
        search: (text, type, limit) => {
            const isWanted = (model: number): boolean => type === null || originOf(asset, model).type === type;
            const query = text.trim();
            const models = summariseAll(
                query === ''
                    ? asset.byName.filter(isWanted).slice(0, limit)
                    : searchModels(index, names.length, query, isWanted, limit),
            );
            return { models, isMatch: models.length > 0, isOtherType: false };
        },
        suggest: (deviceName) => summariseAll(suggestModels(index, names, deviceName)),
        matchDevice: (deviceName) => {
            const models = summariseAll(suggestModels(index, names, deviceName));
            return { models, isMatch: models.length > 0 };
        },
        versions: (name) => {
            const key = productKey(name);
            return names.flatMap((each, model) =>
                productKey(each) === key
                    ? {
                          ...summarise(asset, model),
                          rig: '',
                          target_name: asset.targets[originOf(asset, model).target].name,
                      }
                    : [],
            );
        },
        model: (id) => {
            const model = names.indexOf(id);
            return model < 0 ? null : decode(asset, model);
        },
    };
};

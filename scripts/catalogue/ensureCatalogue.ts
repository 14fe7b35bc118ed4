import { existsSync, rmSync } from 'node:fs';
import { readAsset } from './assetFile';
import { buildCatalogue } from './buildCatalogue';
import { PLACES, type Places } from './places';

type LocalPlaces = Pick<Places, 'assetFile' | 'folders'>;

/** Keeps a usable asset, or builds one from the first folder that exists. False if there is neither. */
export const keepOrBuildCatalogue = ({ assetFile, folders }: LocalPlaces, mustBeFull = false): boolean => {
    const asset = readAsset(assetFile);
    if (asset && (!mustBeFull || asset.extent === 'full')) return true;
    for (const folder of folders) {
        if (existsSync(folder)) {
            buildCatalogue(folder, assetFile, mustBeFull);
            return true;
        }
        if (folder === process.env.AUTOEQ_DIR) console.error(`AUTOEQ_DIR is ${folder}, which does not exist.`);
    }
    return false;
};

/** Gets the best catalogue that needs no network ready for the bundler. */
export const ensureCatalogue = async (places: LocalPlaces = PLACES): Promise<{ isStarter: boolean }> => {
    if (keepOrBuildCatalogue(places)) return { isStarter: false };
    // The bundler would take an unusable file in place of the starter set.
    rmSync(places.assetFile, { force: true });
    console.error('Using the starter set of popular headphones. Run "npm run catalogue" to get the rest.');
    return { isStarter: true };
};

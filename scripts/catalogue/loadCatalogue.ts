import type { CatalogueAsset } from '../../src/catalogue/asset';
import { openCatalogue } from '../../src/catalogue/openCatalogue';
import starterAsset from '../../src/catalogue/starterAsset';
import type { Catalogue } from '../../src/types/catalogue';
import { readAsset } from './assetFile';
import { ensureCatalogue } from './ensureCatalogue';
import { PLACES } from './places';

/** The asset that the app would bundle. */
export const loadAsset = async (): Promise<CatalogueAsset> => {
    await ensureCatalogue();
    return readAsset(PLACES.assetFile) ?? starterAsset;
};

export const loadCatalogue = async (): Promise<Catalogue> => openCatalogue(await loadAsset());

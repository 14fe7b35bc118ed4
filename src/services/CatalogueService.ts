import type { CatalogueAsset } from '../catalogue/asset';
import { openCatalogue } from '../catalogue/openCatalogue';
import type { Catalogue } from '../types/catalogue';

export class CatalogueService {
    private loading: Promise<Catalogue> | null = null;

    constructor(private readonly importAsset: () => Promise<{ default: CatalogueAsset }>) {}

    /** Reads the asset on first use, so that start-up does not pay for it. After a failure, the next call tries again. */
    load(): Promise<Catalogue> {
        this.loading ??= this.importAsset()
            .then((asset) => openCatalogue(asset.default))
            .catch((error: unknown) => {
                this.loading = null;
                throw error;
            });
        return this.loading;
    }
}

// metro.config.js puts the full catalogue in this module's place when there is one.
export const catalogueService = new CatalogueService(() => import('../catalogue/starterAsset'));

import { openCatalogue } from '../catalogue/openCatalogue';
import type { Catalogue } from '../types/catalogue';

class CatalogueService {
    private loading: Promise<Catalogue> | null = null;

    /** Reads the asset on first use, so that start-up does not pay for it. After a failure, the next call tries again. */
    load(): Promise<Catalogue> {
        // metro.config.js puts the full catalogue in this module's place when there is one.
        this.loading ??= import('../catalogue/starterAsset')
            .then((asset) => openCatalogue(asset.default))
            .catch((error: unknown) => {
                this.loading = null;
                throw error;
            });
        return this.loading;
    }
}

export const catalogueService = new CatalogueService();

import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { ASSET_FORMAT, type CatalogueAsset } from '../../src/catalogue/asset';

/** The asset in `file`, or null if it is missing, damaged or of another format. Each of those calls for a new build. */
export const readAsset = (file: string): CatalogueAsset | null => {
    try {
        const asset = JSON.parse(readFileSync(file, 'utf8')) as CatalogueAsset;
        return asset.format === ASSET_FORMAT ? asset : null;
    } catch {
        return null;
    }
};

/** Replaces `file` in one step, so that an interrupted build leaves the previous asset whole. */
export const writeAsset = (file: string, asset: CatalogueAsset): void => {
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileAtomic.sync(file, JSON.stringify(asset));
};

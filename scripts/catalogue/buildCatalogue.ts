import { existsSync, statSync } from 'node:fs';
import { Presets, SingleBar } from 'cli-progress';
import { packCatalogue } from '../../src/catalogue/packCatalogue';
import { writeAsset } from './assetFile';
import { readAutoEq } from './readAutoEq';

/** Builds `assetFile` from a folder in AutoEq's layout. Standard output is left to the caller. */
export const buildCatalogue = (folder: string, assetFile: string): void => {
    if (!existsSync(folder)) throw new Error(`There is no folder ${folder}.`);
    console.error(`Building the catalogue from ${folder}`);
    const progress = new SingleBar(
        { format: '{bar} {value}/{total} models', stream: process.stderr },
        Presets.shades_classic,
    );
    const { entries, warnings } = readAutoEq(folder, (done, total) =>
        done === 1 ? progress.start(total, done) : progress.update(done),
    );
    progress.stop();
    warnings.forEach((warning) => console.error(warning));
    if (entries.length === 0) {
        throw new Error(`${folder} has no usable results. It should hold AutoEq's results, measurements and targets.`);
    }
    const asset = packCatalogue(entries, false);
    writeAsset(assetFile, asset);
    const megabytes = (statSync(assetFile).size / 1e6).toFixed(1);
    console.error(
        `Catalogue: ${entries.length} models, ${asset.measuredCount} with a measured curve, ${megabytes} MB.`,
    );
};

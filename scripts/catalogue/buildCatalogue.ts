import { existsSync, statSync } from 'node:fs';
import { Presets, SingleBar } from 'cli-progress';
import { packCatalogue } from '../../src/catalogue/packCatalogue';
import { writeAsset } from './assetFile';
import { FULL_COUNTS } from './places';
import { readAutoEq, withoutMisfiled, type Reading } from './readAutoEq';

const readWithProgress = (folder: string): Reading => {
    const progress = new SingleBar(
        { format: '{bar} {value}/{total} results', stream: process.stderr },
        Presets.shades_classic,
    );
    try {
        return readAutoEq(folder, (done, total) => (done === 1 ? progress.start(total, done) : progress.update(done)));
    } finally {
        progress.stop();
    }
};

/** Each way in which a reading falls short of all of AutoEq. */
const findGaps = ({ entries, skipped }: Reading): string[] => {
    const curves = entries.filter(({ measuredDb }) => measuredDb).length;
    return [
        skipped.length > 0 && `${skipped.length} of its files could not be used`,
        entries.length < FULL_COUNTS.results && `it has ${entries.length} of ${FULL_COUNTS.results} results`,
        curves < FULL_COUNTS.curves && `it has ${curves} of ${FULL_COUNTS.curves} measured curves`,
    ].filter((gap) => gap !== false);
};

/** Builds `assetFile` from a folder in AutoEq's layout. Standard output is left to the caller. */
export const buildCatalogue = (folder: string, assetFile: string, mustBeFull = false): void => {
    if (!existsSync(folder)) throw new Error(`There is no folder ${folder}.`);
    console.error(`Building the catalogue from ${folder}`);
    const reading = readWithProgress(folder);
    [...reading.skipped, ...reading.guesses].forEach((warning) => console.error(warning));
    if (reading.entries.length === 0) {
        throw new Error(`${folder} has no usable results. It should hold AutoEq's results, measurements and targets.`);
    }
    const gaps = findGaps(reading);
    if (gaps.length > 0) {
        const message = `${folder} is only part of AutoEq's data, too little for a phone build: ${gaps.join('; ')}.`;
        if (mustBeFull) throw new Error(message);
        console.error(message);
    }
    const asset = packCatalogue(withoutMisfiled(reading.entries), gaps.length > 0 ? 'partial' : 'full');
    writeAsset(assetFile, asset);
    const megabytes = (statSync(assetFile).size / 1e6).toFixed(1);
    console.error(
        `Catalogue: ${asset.productKeys.length} products in ${asset.names.length} versions, ${megabytes} MB.`,
    );
};

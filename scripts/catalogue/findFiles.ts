import { globSync } from 'tinyglobby';
import { compareText } from '../../src/catalogue/words';
import type { HeadphoneType } from '../../src/types/catalogue';
import { rateBench, type Rating } from './rigs';

/** The files that a build reads, as patterns that both a glob and git's sparse checkout understand. */
export const DATA_PATTERNS = ['results/*/*/*/* ParametricEQ.txt', 'measurements/*/data/**/*.csv', 'targets/*.csv'];

// results/<source>/[<rig> ]<type>/<name>/<name> ParametricEQ.txt
const RESULT_PATH = /^results\/([^/]+)\/(?:([^/]+) )?(over-ear|in-ear|earbud)\/([^/]+)\//i;

/** One measurer's correction for one model. Paths are relative to the AutoEq folder. */
export interface Result extends Rating {
    name: string;
    type: HeadphoneType;
    rig: string;
    filtersPath: string;
    curvePath: string | null;
}

interface DataFiles {
    results: Result[];
    /** Filter files in a folder that names no type of headphone. */
    strayPaths: string[];
    targetPath: (targetFile: string) => string | null;
}

export const findFiles = (folder: string): DataFiles => {
    const paths = globSync(DATA_PATTERNS, { cwd: folder, caseSensitiveMatch: false }).sort(compareText);
    const exactPaths = new Set(paths);
    const byLowerCase = new Map(paths.map((path) => [path.toLowerCase(), path]));
    // AutoEq is kept on Windows, so its folders differ in case. An exact match goes first: some names differ in nothing else.
    const find = (path: string): string | null =>
        (exactPaths.has(path) ? path : byLowerCase.get(path.toLowerCase())) ?? null;

    const results: Result[] = [];
    const strayPaths: string[] = [];
    for (const filtersPath of paths.filter((path) => /^results\//i.test(path))) {
        const match = RESULT_PATH.exec(filtersPath);
        if (!match) {
            strayPaths.push(filtersPath);
            continue;
        }
        const [, source, rig = '', typeFolder, name] = match;
        const type = typeFolder.toLowerCase() as HeadphoneType;
        const curvePath = find(['measurements', source, 'data', type, rig, `${name}.csv`].filter(Boolean).join('/'));
        results.push({
            ...rateBench({ source, rig, type }),
            name: name.normalize(),
            type,
            rig,
            filtersPath,
            curvePath,
        });
    }
    return {
        results,
        strayPaths,
        targetPath: (targetFile) => find(`targets/${targetFile}.csv`),
    };
};

import { readFileSync } from 'node:fs';
import path from 'node:path';
import { CURVE_HZ } from '../../src/catalogue/figures';
import { productKey, splitMode } from '../../src/catalogue/products';
import type { CatalogueEntry } from '../../src/catalogue/rankEntries';
import { shapeTarget, type Target } from '../../src/catalogue/target';
import { resampleCurve } from '../../src/dsp/curves/curve';
import { findFiles, type Result } from './findFiles';
import { fitTarget } from './fitTarget';
import { parseCurve } from './parseCurve';
import { parseFilters } from './parseFilters';
import { IN_EAR_BASS_DB } from './rigs';

export interface Reading {
    entries: CatalogueEntry[];
    /** A sentence for each file that could not be used. */
    skipped: string[];
    /** A sentence for each guess that was made. */
    guesses: string[];
}

/** Every result in a folder with AutoEq's layout. A bad target file throws, since thousands of results may rest on it. */
export const readAutoEq = (folder: string, onProgress: (done: number, total: number) => void): Reading => {
    const { results, strayPaths, targetPath } = findFiles(folder);
    const skipped = strayPaths.map((file) => `Skipped ${file}: its folder names no type of headphone.`);
    const guesses = new Set<string>();
    const targets = new Map<string, Target>();

    const bytesOf = (file: string): Buffer => readFileSync(path.join(folder, file));
    const readOrSkip = <T>(file: string, parse: (bytes: Buffer) => T): T | null => {
        try {
            return parse(bytesOf(file));
        } catch (error) {
            skipped.push(`Skipped ${file}: ${(error as Error).message}.`);
            return null;
        }
    };

    const readTarget = (targetFile: string, bassDb: number): Target => {
        const key = `${targetFile} ${bassDb}`;
        try {
            const file = targetPath(targetFile);
            if (!file) throw new Error('it is missing');
            const target = targets.get(key) ?? shapeTarget(targetFile, parseCurve(bytesOf(file)), bassDb);
            targets.set(key, target);
            return target;
        } catch (error) {
            throw new Error(
                `The results in ${folder} need targets/${targetFile}.csv, but ${(error as Error).message}.`,
            );
        }
    };

    const readEntry = (result: Result): CatalogueEntry[] => {
        const { name, type, source, rig, rank, targetFile } = result;
        const usualTarget = readTarget(targetFile, result.bassDb);
        const correction = readOrSkip(result.filtersPath, parseFilters);
        if (!correction) return [];
        if (!result.isKnown)
            guesses.add(`${source} (${type}) is new: ranked last, and taken to aim at ${usualTarget.name}.`);
        const points = result.curvePath && readOrSkip(result.curvePath, parseCurve);
        const measuredDb = points ? Array.from(resampleCurve(points, CURVE_HZ)) : null;
        // AutoEq corrected a few earbuds with the in-ear bass shelf, and only their filters tell which.
        const target =
            type === 'earbud' && measuredDb
                ? fitTarget(usualTarget, readTarget(targetFile, IN_EAR_BASS_DB), measuredDb, correction.filters)
                : usualTarget;
        return [{ name, type, source, rig, rank, target, ...correction, measuredDb }];
    };

    const entries = results.flatMap((result, position) => {
        onProgress(position + 1, results.length);
        return readEntry(result);
    });
    return { entries, skipped, guesses: [...guesses] };
};

/**
 * Drops the over-ear results of a product whose plain name is filed as an earphone.
 * A mode proves nothing: two pad swaps of the over-ear AudioQuest NightHawk are filed under in-ear.
 */
export const withoutMisfiled = (entries: CatalogueEntry[]): CatalogueEntry[] => {
    const earphones = new Set(
        entries.flatMap(({ name, type }) => (type !== 'over-ear' && !splitMode(name).mode ? productKey(name) : [])),
    );
    return entries.filter(({ name, type }) => type !== 'over-ear' || !earphones.has(productKey(name)));
};

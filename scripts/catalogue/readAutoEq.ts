import { readFileSync } from 'node:fs';
import path from 'node:path';
import { CURVE_HZ } from '../../src/catalogue/figures';
import type { CatalogueEntry } from '../../src/catalogue/packCatalogue';
import { shapeTarget, type Target } from '../../src/catalogue/target';
import { resampleCurve } from '../../src/dsp/curves/curve';
import { findFiles, type Result } from './findFiles';
import { fitTarget } from './fitTarget';
import { parseCurve } from './parseCurve';
import { parseFilters } from './parseFilters';
import { IN_EAR_BASS_DB } from './rigs';

interface Reading {
    entries: CatalogueEntry[];
    /** A sentence for each file that was skipped and each guess that was made. */
    warnings: string[];
}

const groupByName = (results: Result[]): Result[][] => {
    const groups = new Map<string, Result[]>();
    for (const result of results) groups.set(result.name, [...(groups.get(result.name) ?? []), result]);
    return [...groups.values()];
};

/** One entry for each name in a folder with AutoEq's layout. */
export const readAutoEq = (folder: string, onProgress: (done: number, total: number) => void): Reading => {
    const { results, strayPaths, targetPath } = findFiles(folder);
    const warnings = new Set(strayPaths.map((file) => `Skipped ${file}: its folder names no type of headphone.`));
    const targets = new Map<string, Target | null>();

    const read = <T>(file: string, parse: (bytes: Buffer) => T): T | null => {
        try {
            return parse(readFileSync(path.join(folder, file)));
        } catch (error) {
            warnings.add(`Skipped ${file}: ${(error as Error).message}.`);
            return null;
        }
    };

    const readTarget = (targetFile: string, bassDb: number): Target | null => {
        const key = `${targetFile} ${bassDb}`;
        if (!targets.has(key)) {
            const file = targetPath(targetFile);
            const points = file && read(file, parseCurve);
            if (!points)
                warnings.add(`Skipped the results that need targets/${targetFile}.csv, which is missing or unusable.`);
            targets.set(key, points ? shapeTarget(targetFile, points, bassDb) : null);
        }
        return targets.get(key) ?? null;
    };

    const readEntry = (result: Result, resultCount: number): CatalogueEntry | null => {
        const { name, type, source, targetFile } = result;
        const usualTarget = readTarget(targetFile, result.bassDb);
        const correction = read(result.filtersPath, parseFilters);
        if (!usualTarget || !correction) return null;
        if (!result.isKnown)
            warnings.add(`${source} (${type}) is new: ranked last, and taken to aim at ${usualTarget.name}.`);
        const points = result.curvePath && read(result.curvePath, parseCurve);
        const measuredDb = points ? Array.from(resampleCurve(points, CURVE_HZ)) : null;
        // AutoEq corrected a few earbuds with the in-ear bass shelf, and only their filters tell which.
        const otherTarget = type === 'earbud' && readTarget(targetFile, IN_EAR_BASS_DB);
        const target =
            otherTarget && measuredDb
                ? fitTarget(usualTarget, otherTarget, measuredDb, correction.filters)
                : usualTarget;
        return { name, type, source, target, resultCount, ...correction, measuredDb };
    };

    // The best-ranked result with a curve, else the best-ranked. Filters and curve are never from different results.
    const pickEntry = (ranked: Result[]): CatalogueEntry[] => {
        let withoutCurve: CatalogueEntry | null = null;
        for (const result of ranked) {
            if (withoutCurve && !result.curvePath) continue;
            const entry = readEntry(result, ranked.length);
            if (entry?.measuredDb) return [entry];
            withoutCurve ??= entry;
        }
        return withoutCurve ? [withoutCurve] : [];
    };

    const entries = groupByName(results).flatMap((ranked, position, groups) => {
        onProgress(position + 1, groups.length);
        return pickEntry(ranked);
    });
    return { entries, warnings: [...warnings] };
};

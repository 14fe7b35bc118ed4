import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const folders: string[] = [];
afterAll(() => folders.forEach((folder) => rmSync(folder, { recursive: true, force: true })));

export const filtersFile = (gainDb: number) => `Preamp: -6.1 dB\nFilter 1: ON LSC Fc 105 Hz Gain ${gainDb} dB Q 0.70\n`;
export const curveFile = (db: number) => `frequency,raw\n20,${db}\n20000,${db}\n`;

export const result = (bench: string, name: string, text = filtersFile(1)) => ({
    [`results/${bench}/${name}/${name} ParametricEQ.txt`]: text,
});

export const makeFolder = (files: Record<string, string> = {}) => {
    const folder = mkdtempSync(path.join(tmpdir(), 'catalogue-test-'));
    folders.push(folder);
    for (const [file, text] of Object.entries(files)) {
        mkdirSync(path.dirname(path.join(folder, file)), { recursive: true });
        writeFileSync(path.join(folder, file), text);
    }
    return folder;
};

/** A folder in AutoEq's layout with made-up, flat targets. */
export const autoEqFolder = (files: Record<string, string>) =>
    makeFolder({
        'targets/Harman over-ear 2018 without bass.csv': curveFile(3),
        'targets/HMS II.3 Harman over-ear 2018 without bass.csv': curveFile(3),
        'targets/AutoEq in-ear.csv': curveFile(3),
        ...files,
    });

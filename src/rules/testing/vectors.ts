import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const FOLDER = join(__dirname, '../../../modules/system-audio/testing');

/** The files that the Kotlin tests read too. */
export const readShared = (name: string) => JSON.parse(readFileSync(join(FOLDER, name), 'utf8'));

export const listShared = (folder: string) => readdirSync(join(FOLDER, folder)).map((name) => `${folder}/${name}`);

/** The stored plan, with the value at each dotted path replaced. */
export const planWith = (changes: Record<string, unknown> = {}) => {
    const plan = readShared('format-1/plan.json');
    for (const [path, value] of Object.entries(changes)) {
        const keys = path.split('.');
        keys.slice(0, -1).reduce((parent, key) => parent[key], plan)[keys[keys.length - 1]] = value;
    }
    return plan;
};

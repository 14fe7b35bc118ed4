import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { ensureCatalogue } from '../catalogue/ensureCatalogue';
import { exportWithExpo } from './exportWithExpo';

export const DEFAULT_FOLDER = 'dist';

// An export that failed half way has only the second.
const EXPORT_MARKS = ['_expo/static', 'generated/effectWorklet.js'];

/** Expo empties the folder without asking. */
const isSafeToReplace = (folder: string): boolean =>
    !existsSync(folder) ||
    readdirSync(folder).length === 0 ||
    EXPORT_MARKS.some((mark) => existsSync(join(folder, mark)));

/** Writes the browser build, as static files, into the folder. */
export const buildWeb = async (folder: string): Promise<void> => {
    if (!isSafeToReplace(folder)) {
        throw new Error(`${folder} holds files that the export would delete. Name a new or empty folder.`);
    }
    await ensureCatalogue();
    exportWithExpo('web', folder);
};

import path from 'node:path';

/** Where the catalogue is kept, and where its data may come from. */
export interface Places {
    assetFile: string;
    /** Folders that may hold AutoEq's data, in the order in which they are tried. */
    folders: string[];
    repository: string;
    commit: string;
}

const ROOT = path.resolve(__dirname, '../..');

export const PLACES: Places = {
    assetFile: path.join(ROOT, 'assets/generated/catalogue.json'),
    folders: [...(process.env.AUTOEQ_DIR ? [process.env.AUTOEQ_DIR] : []), path.join(ROOT, '../shared/autoeq')],
    repository: process.env.AUTOEQ_REPOSITORY || 'https://github.com/jaakkopasanen/AutoEq.git',
    commit: process.env.AUTOEQ_COMMIT || '7ae0f56d53074872b028649617a22bbb4232feb7',
};

/** What the pinned commit holds at least. */
export const FULL_COUNTS = { results: 8850, curves: 5672 };

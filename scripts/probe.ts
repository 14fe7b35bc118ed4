// Reads one JSON request a line and writes one JSON answer a line, from the very functions that the app calls.
import { createInterface } from 'node:readline';

import type { Catalogue } from '../src/types/catalogue';
import { loadCatalogue } from './catalogue/loadCatalogue';
import { answer } from './probe/answer';

const main = async (): Promise<void> => {
    let catalogue: Promise<Catalogue> | undefined;
    const getCatalogue = (): Promise<Catalogue> => (catalogue ??= loadCatalogue());
    for await (const line of createInterface({ input: process.stdin })) {
        if (line.trim()) console.log(JSON.stringify(await answer(line, getCatalogue)));
    }
};

void main();

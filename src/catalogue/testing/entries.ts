import { CURVE_HZ } from '../figures';
import { openCatalogue } from '../openCatalogue';
import { packCatalogue } from '../packCatalogue';
import type { CatalogueEntry } from '../rankEntries';

export const entry = (name: string, changes: Partial<CatalogueEntry> = {}): CatalogueEntry => ({
    name,
    type: 'over-ear',
    source: 'Test bench',
    target: { name: 'Flat', db: CURVE_HZ.map(() => 0) },
    rig: '',
    rank: 0,
    preampDb: -4,
    filters: [{ kind: 'PK', fc_hz: 632, gain_db: 4, q: 1 }],
    measuredDb: null,
    ...changes,
});

/** Goes through JSON, as the bundled asset does. */
export const catalogueOf = (entries: (string | CatalogueEntry)[]) => {
    const asset = packCatalogue(
        entries.map((each) => (typeof each === 'string' ? entry(each) : each)),
        'full',
    );
    return openCatalogue(JSON.parse(JSON.stringify(asset)));
};

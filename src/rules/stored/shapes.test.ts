import { openCatalogue } from '../../catalogue/openCatalogue';
import starterAsset from '../../catalogue/starterAsset';
import { IMPORT_LIMITS } from '../../types/correction';
import { HEADPHONE_LIMIT } from '../headphones/slots';
import { HEADPHONE_NAME_LIMIT, INITIAL_LIBRARY, withNewHeadphone } from '../library';
import { libraryOf, NOON_MS, WIRED } from '../testing/records';
import { readStored, storedText } from './readStored';
import { LIBRARY_SHAPE } from './shapes';

const catalogue = openCatalogue(starterAsset);

test('whatever the catalogue offers can be stored and read back whole', () => {
    const library = catalogue.names.reduce(
        (before, id) =>
            withNewHeadphone(
                before,
                { id, label: id, model: catalogue.model(id) },
                { route: WIRED, connection: 1, nowMs: NOON_MS },
            ),
        INITIAL_LIBRARY,
    );
    const text = storedText(library);
    expect(library.headphones).toHaveLength(51);
    expect(readStored(text, LIBRARY_SHAPE)).toEqual({ isNewer: false, isWhole: true, state: JSON.parse(text).state });
});

test('the most headphones, each with the largest import, stay within what Android can read and store', () => {
    const name = '🎧'.repeat(HEADPHONE_NAME_LIMIT);
    const bytesOf = (state: unknown) => Buffer.byteLength(storedText(state));
    const largest = {
        ...libraryOf({ V1StGXR8_Z5jdHi6B_myT: WIRED }).headphones[0],
        label: name,
        model: catalogue.names.map(catalogue.model).sort((a, b) => bytesOf(b) - bytesOf(a))[0],
        imported: {
            name,
            filters: Array(IMPORT_LIMITS.filters).fill({ kind: 'LSC', fc_hz: 12345.6, gain_db: -12.345, q: 0.012345 }),
            points: Array(IMPORT_LIMITS.storedPoints).fill([12345.67, -123.45]),
        },
        // 248 bytes is Bluetooth's longest name.
        links: Array(4).fill({ kind: 'bluetooth', key: 'bluetooth:00:11:22:AA:BB:CC', name: 'x'.repeat(248) }),
    };
    // One value may have 2 MB, and all 6 MB: the key, its copy, one set aside, and room to rewrite one.
    expect(bytesOf({ ...INITIAL_LIBRARY, headphones: Array(HEADPHONE_LIMIT).fill(largest) })).toBeLessThan(
        (6 * 2 ** 20) / 4,
    );
});

import { openCatalogue } from '../../catalogue/openCatalogue';
import starterAsset from '../../catalogue/starterAsset';
import { INITIAL_LIBRARY, withNewHeadphone } from '../library';
import { NOON_MS, WIRED } from '../testing/records';
import { readStored, STORED_VERSION } from './readStored';
import { LIBRARY_SHAPE } from './libraryShape';

test('whatever the catalogue offers can be stored and read back whole', () => {
    const catalogue = openCatalogue(starterAsset);
    const library = catalogue.names.reduce(
        (before, id) =>
            withNewHeadphone(
                before,
                { id, label: id, model: catalogue.model(id) },
                { route: WIRED, connection: 1, nowMs: NOON_MS },
            ),
        INITIAL_LIBRARY,
    );
    const text = JSON.stringify({ state: library, version: STORED_VERSION });
    expect(library.headphones).toHaveLength(51);
    expect(readStored(text, LIBRARY_SHAPE)).toEqual({ isNewer: false, isWhole: true, state: JSON.parse(text).state });
});

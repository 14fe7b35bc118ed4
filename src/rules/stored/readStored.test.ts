import { libraryOf, WIRED } from '../testing/records';
import { LIBRARY_SHAPE } from './shapes';
import { readStored, storedText } from './readStored';

test('no lost character passes for whole data, unless the data is still the same', () => {
    const library = libraryOf({ desk: WIRED });
    const text = storedText(library);
    const whole = { isNewer: false, isWhole: true, state: library };
    expect(readStored(text, LIBRARY_SHAPE)).toEqual(whole);
    for (let at = 0; at < text.length; at++) {
        const reading = readStored(text.slice(0, at) + text.slice(at + 1), LIBRARY_SHAPE);
        if (reading.isNewer || reading.isWhole) expect(reading).toEqual(whole);
    }
});

import { fieldsOf, withCorrection, withHeadphoneChange, withRunTrigger } from './library';
import { correctionOf } from './plan/soundSettings';
import { bluetooth, DONGLE, libraryOf, modelOf, WIRED } from './testing/records';

const THREE = libraryOf({ a: WIRED, b: DONGLE, c: bluetooth('C') });

test('one headphone at most is the Run trigger', () => {
    expect(withRunTrigger(withRunTrigger(THREE, 'a'), 'b').headphones.map(({ run_trigger }) => run_trigger)).toEqual([
        false,
        true,
        false,
    ]);
});

describe('another correction', () => {
    const imported = {
        name: 'Mine',
        filters: [],
        points: [
            [20, 3],
            [2000, -1],
        ] as [number, number][],
    };
    const xm4 = { ...modelOf('wh1000xm4'), name: 'Sony WH-1000XM4 (ANC off)' };
    const tuned = withHeadphoneChange(THREE, 'a', { strength: 0.5, target_bass_db: 2 });
    const [before] = tuned.headphones;

    test('an import plays in place of the model, which stays for the graph', () => {
        const [after] = withCorrection(tuned, 'a', { imported }).headphones;
        expect(after).toEqual({ ...before, imported });
        expect(correctionOf(after)).toEqual({ filters: [], points: imported.points, targetBassDb: 2 });
    });

    test('a model replaces the import, and keeps all that the user set', () => {
        const [after] = withCorrection(withCorrection(tuned, 'a', { imported }), 'a', { model: xm4 }).headphones;
        expect(after).toEqual({ ...before, model: xm4 });
    });

    test.each([fieldsOf({ model: xm4 }).label, xm4.name])('the given name "%s" follows the model', (label) => {
        const library = withHeadphoneChange(THREE, 'a', { label, model: xm4 });
        expect(withCorrection(library, 'a', { model: modelOf('hd600') }).headphones[0].label).toBe('hd600');
    });
});

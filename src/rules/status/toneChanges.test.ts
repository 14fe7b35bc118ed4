import { CORRECTIONS } from '../../dsp/testing/soundSettings';
import type { Filter } from '../../types/catalogue';
import type { Correction } from '../../types/correction';
import { toneChangesOf } from './toneChanges';

const wordsOf = (correction: Partial<Correction>, strength = 1) =>
    toneChangesOf({ filters: [], points: [], targetBassDb: 0, ...correction }, strength).map(
        ({ region, direction, isSlight }) => `${region} ${isSlight ? 'slightly ' : ''}${direction}`,
    );
const filter = (kind: Filter['kind'], fc_hz: number, gain_db: number, q = 0.7): Filter => ({ kind, fc_hz, gain_db, q });

describe('toneChangesOf', () => {
    it('says that the HD 600 gets more bass, and follows the strength', () => {
        const words = [1, 0.25, 0].map((strength) => wordsOf({ filters: CORRECTIONS.hd600 }, strength));
        expect(words).toEqual([['bass up'], ['bass slightly up'], []]);
    });

    it.each([
        [60, 'bass'],
        [220, 'lowMids'],
        [800, 'mids'],
        [2600, 'presence'],
        [7500, 'treble'],
    ])('calls a change at %d Hz %s, and nothing else', (hz, region) => {
        expect(wordsOf({ filters: [filter('PK', hz, 6, 1.4)] })).toEqual([`${region} up`]);
        expect(wordsOf({ filters: [filter('PK', hz, -6, 1.4)] })).toEqual([`${region} down`]);
    });

    it('keeps the two largest changes, lowest first', () => {
        const filters = [filter('LSC', 105, 5), filter('PK', 800, 2.5, 1.4), filter('HSC', 5000, -8)];
        expect(wordsOf({ filters })).toEqual(['bass up', 'treble down']);
    });

    it('counts one wide cut once', () => {
        const filters = [filter('LSC', 300, -6), filter('PK', 2600, 4, 1.4)];
        expect(wordsOf({ filters })).toEqual(['bass down', 'presence up']);
    });

    it('passes over a narrow notch', () => {
        expect(wordsOf({ filters: [filter('PK', 7000, -4, 12)] })).toEqual([]);
    });

    it('is not misled by the preamp inside an imported curve', () => {
        expect(
            wordsOf({
                points: [
                    [100, -1],
                    [150, -7],
                ],
            }),
        ).toEqual(['bass up']);
    });

    it("includes the target's bass", () => {
        expect(wordsOf({ targetBassDb: -6 })).toEqual(['bass down']);
    });
});

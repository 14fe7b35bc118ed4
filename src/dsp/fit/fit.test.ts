import profiles from '../../../assets/starter/profiles.json';
import type { Filter } from '../../types/catalogue';
import { ENGINE_IDS } from '../../types/sound';
import { filterResponseDb } from '../curves/biquad';
import { logGrid } from '../curves/curve';
import { bassDistortionDb } from '../testing/render';
import { TEST_RATE } from '../testing/signals';
import { EVERYDAY, filtersOf, soundOf, soundSettingsOf } from '../testing/soundSettings';
import { deliveredDb } from './leakage';
import { stepsOfEffect } from './staircase';

const GRID_HZ = logGrid(480);
const STARTER_FILTERS = profiles.models.map(({ filters }) =>
    filtersOf(...(filters as [Filter['kind'], number, number, number][])),
);

/** In dB, each within about a twentieth of what the fit gives. */
const BOUNDS = {
    basic: { rms: 0.31, worstPoint: 1.08, distortion: -26.4, preampExcess: 0.7 },
    full: { rms: 0.042, worstPoint: 0.192, distortion: -42, preampExcess: 0.72 },
};

const mean = (values: number[]) => values.reduce((sum, value) => sum + value) / values.length;

describe.each(ENGINE_IDS)("the starter catalogue's corrections on the %s engine", (engine) => {
    const bounds = BOUNDS[engine];
    const fitsAt = (sampleRate: number) =>
        STARTER_FILTERS.map((filters) => {
            const sound = soundOf(soundSettingsOf({ filters }), engine, EVERYDAY, sampleRate);
            const wantedDb = filterResponseDb(filters, GRID_HZ);
            const curveDb = deliveredDb(stepsOfEffect(sound.effect, sampleRate), GRID_HZ);
            return { ...sound, wantedDb, errorsDb: Array.from(curveDb, (db, point) => Math.abs(db - wantedDb[point])) };
        });
    const fits = fitsAt(TEST_RATE);

    it.each([44100, 48000, 96000])('are delivered closely at %d Hz', (sampleRate) => {
        const rmsDb = fitsAt(sampleRate).map(({ errorsDb }) => Math.sqrt(mean(errorsDb.map((db) => db * db))));
        expect(mean(rmsDb)).toBeLessThan(bounds.rms);
    });

    it('are never far off at one point', () => {
        expect(mean(fits.map(({ errorsDb }) => Math.max(...errorsDb)))).toBeLessThan(bounds.worstPoint);
    });

    it('keep bass tones clean', () => {
        expect(mean(fits.map(({ effect }) => bassDistortionDb(effect)))).toBeLessThan(bounds.distortion);
    });

    it('need little more preamp than their drawn peaks', () => {
        const excessesDb = fits.map(({ preampDb, wantedDb }) => -preampDb - Math.max(0, ...wantedDb));
        expect(Math.max(...excessesDb)).toBeLessThan(bounds.preampExcess);
    });
});

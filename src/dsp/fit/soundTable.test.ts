import * as fc from 'fast-check';

import { ENGINE_IDS, SCENE_IDS } from '../../types/sound';
import type { SoundVariant, Sound } from '../../types/sound';
import { BAND_CENTRES_HZ } from '../curves/bands';
import { filterResponseDb } from '../curves/biquad';
import { addCurves, logGrid } from '../curves/curve';
import { fitSteps } from './fit';
import { layersDb } from '../curves/layers';
import { deliveredDb } from './leakage';
import { loudnessLiftDb } from '../curves/loudness';
import { fitPointsOf } from './fitPoints';
import { soundAt } from '../effect/soundAt';
import { buildSoundTable, variantsOf } from './soundTable';
import { staircaseOfTable, stepsOfEffect } from './staircase';
import { anyVariant, anyTarget, anySoundSettings } from '../testing/arbitraries';
import { toneGainDb } from '../testing/render';
import { TEST_RATE } from '../testing/signals';
import { highestGainDb, soundFaults } from '../testing/soundFaults';
import { CORRECTIONS, EVERYDAY, soundOf, soundSettingsOf } from '../testing/soundSettings';

const GRID_HZ = logGrid(300);

/** Measured on rendered audio, with the preamp taken out. */
const liftDb = ({ effect, preampDb }: Sound, hz: number, levelDb?: number) =>
    toneGainDb(effect, hz, levelDb) - preampDb;

const curveOf = ({ effect }: Sound, sampleRate = TEST_RATE) => deliveredDb(stepsOfEffect(effect, sampleRate), GRID_HZ);

const rmsGapDb = (a: Float64Array, b: Float64Array) =>
    Math.sqrt(a.reduce((sum, db, point) => sum + (db - b[point]) ** 2, 0) / a.length);

const expectWithin = (actual: number, expected: number, tolerance: number) =>
    expect(Math.abs(actual - expected)).toBeLessThanOrEqual(tolerance);

describe('any tone', () => {
    it('gives settings that a phone takes, with no gain above 0 dB and no headroom wasted', () => {
        fc.assert(
            fc.property(anySoundSettings, anyTarget, anyVariant, (soundSettings, { engine, sampleRate }, variant) => {
                const sound = soundOf(soundSettings, engine, variant, sampleRate);
                expect(soundFaults(sound, engine, sampleRate)).toEqual([]);
                if (sound.preampDb < 0) expect(highestGainDb(sound, sampleRate)).toBeGreaterThan(-0.1);
            }),
            { seed: 1, numRuns: 400 },
        );
    });

    it('sounds the same in a variant, whether fitted alone, with all others or from a previous table', () => {
        fc.assert(
            fc.property(
                anySoundSettings,
                anySoundSettings,
                anyTarget,
                anyVariant,
                (soundSettings, earlier, target, variant) => {
                    const previous = buildSoundTable(
                        { ...earlier, filters: soundSettings.filters, points: soundSettings.points },
                        target,
                        [EVERYDAY],
                    );
                    const alone = soundAt(buildSoundTable(soundSettings, target, [variant]), variant);
                    expect(
                        soundAt(buildSoundTable(soundSettings, target, variantsOf(soundSettings, SCENE_IDS)), variant),
                    ).toEqual(alone);
                    expect(soundAt(buildSoundTable(soundSettings, target, [variant], previous), variant)).toEqual(
                        alone,
                    );
                },
            ),
            { seed: 2, numRuns: 40 },
        );
    });
});

describe.each(ENGINE_IDS)('on the %s engine', (engine) => {
    const isFull = engine === 'full';
    const target = { engine, sampleRate: TEST_RATE };

    it('leaves a flat tone flat', () => {
        const { effect, preampDb, levelDb } = soundOf(soundSettingsOf({ hasLimiter: false }), engine);
        expect([preampDb, levelDb, ...effect.inputGainDb, effect.mbc, effect.limiter]).toEqual([
            0,
            0,
            0,
            0,
            null,
            null,
        ]);
        expect(new Set([...effect.preEq, ...effect.postEq].map(([, db]) => db))).toEqual(new Set([0]));
    });

    it('reads −12 dB with every band at +12', () => {
        expect(soundOf(soundSettingsOf({ bands: Array(10).fill(12) }), engine).preampDb).toBe(-12);
    });

    it('scales the correction by its strength, in rendered audio', () => {
        const sound = soundOf(
            soundSettingsOf({ filters: CORRECTIONS.hd600, strength: 0.5, hasLimiter: false }),
            engine,
        );
        const halved = CORRECTIONS.hd600.map((filter) => ({ ...filter, gain_db: filter.gain_db / 2 }));
        for (const hz of [40, 150, 1300, 3200, 6600, 12000]) {
            expectWithin(liftDb(sound, hz), filterResponseDb(halved, [hz])[0], isFull ? 0.1 : 0.5);
        }
    });

    it("has room for the user's bands on cutoffs that were placed for a correction", () => {
        const bands = [0, 0, 0, 3, -4, 5, -3, 4, -5, 2];
        const sound = soundOf(soundSettingsOf({ filters: CORRECTIONS.wh1000xm4, bands, hasLimiter: false }), engine);
        const correctionDb = filterResponseDb(CORRECTIONS.wh1000xm4, BAND_CENTRES_HZ);
        for (let band = 4; band < bands.length; band++) {
            expectWithin(liftDb(sound, BAND_CENTRES_HZ[band]), correctionDb[band] + bands[band], isFull ? 0.25 : 1.5);
        }
    });

    it('gives up little volume to the ripple beside a cut', () => {
        BAND_CENTRES_HZ.forEach((_, cut) => {
            const bands = BAND_CENTRES_HZ.map((_hz, band) => (band === cut ? -12 : 0));
            expect(soundOf(soundSettingsOf({ bands }), engine).preampDb).toBeGreaterThan(isFull ? -0.4 : -1);
        });
    });

    it('moves smoothly while a bass slider moves', () => {
        const curves = Array.from({ length: 49 }, (_, index) =>
            curveOf(
                soundOf(
                    soundSettingsOf({ filters: CORRECTIONS.dt770, bands: [0, index / 2 - 12, ...Array(8).fill(0)] }),
                    engine,
                ),
            ),
        );
        const jumpsDb = curves
            .slice(1)
            .flatMap((curve, index) => [...curve.map((db, at) => Math.abs(db - curves[index][at]))]);
        expect(Math.max(...jumpsDb)).toBeLessThan(0.8);
    });

    it('adds scenes and loudness about as well as a fit of their sum could', () => {
        const soundSettings = soundSettingsOf({ filters: CORRECTIONS.hd600, bassTunerDb: 3, hasLoudness: true });
        const variants = variantsOf(soundSettings, SCENE_IDS);
        const table = buildSoundTable(soundSettings, target, variants);
        const staircase = staircaseOfTable(table, target)!;
        const samples = fitPointsOf(staircase);
        for (const variant of variants) {
            const wantedAt = (hz: ArrayLike<number>) => addCurves(Object.values(layersDb(soundSettings, variant, hz)));
            const stepsDb = [...fitSteps(samples, wantedAt(samples.hz))];
            const directDb = rmsGapDb(deliveredDb({ staircase, stepsDb }, GRID_HZ), wantedAt(GRID_HZ));
            expect(rmsGapDb(curveOf(soundAt(table, variant)), wantedAt(GRID_HZ))).toBeLessThan(directDb + 0.05);
        }
    });

    it('lifts the bass at low volume in the Night scene, and elsewhere only when asked to', () => {
        const lift = (hasLoudness: boolean, variant: SoundVariant) =>
            liftDb(soundOf(soundSettingsOf({ hasLoudness, hasLimiter: false }), engine, variant), 50);
        const { bassDb } = loudnessLiftDb(3);
        expectWithin(lift(false, { scene: 'night', loudnessStep: 3 }), bassDb, 0.2);
        expectWithin(lift(true, { scene: 'everyday', loudnessStep: 3 }), bassDb, 0.2);
        expectWithin(lift(false, { scene: 'everyday', loudnessStep: 3 }), 0, 0.05);
    });

    it.each([4, 12])('gives quiet bass all of a %d dB Bass Tuner and full-scale bass half', (bassTunerDb) => {
        const sound = soundOf(soundSettingsOf({ bassTunerDb, hasLimiter: false }), engine);
        const [shelfDb] = filterResponseDb([{ kind: 'LSC', fc_hz: 120, gain_db: bassTunerDb, q: 0.7 }], [40]);
        expectWithin(liftDb(sound, 40), shelfDb, 0.3);
        expectWithin(liftDb(sound, 40, 0), bassTunerDb / 2, isFull ? 0.4 : 1);
        expectWithin(liftDb(sound, 2000, 0), 0, 0.05);
    });

    it('only ever turns one side down for balance', () => {
        const gainsAt = (balance: number) => soundOf(soundSettingsOf({ balance }), engine).effect.inputGainDb;
        expect([0.5, -0.5, 1].map(gainsAt)).toEqual([
            [-6.02, 0],
            [0, -6.02],
            [-60, 0],
        ]);
    });

    it("keeps a previous table's cutoffs, unless it was made for another target", () => {
        const previous = buildSoundTable(soundSettingsOf({ filters: CORRECTIONS.earPods }), target, [EVERYDAY]);
        const soundSettings = soundSettingsOf({ filters: CORRECTIONS.hd600 });
        const { preCutoffsHz, postCutoffsHz } = buildSoundTable(soundSettings, target, [EVERYDAY], previous);
        expect([preCutoffsHz, postCutoffsHz]).toEqual([previous.preCutoffsHz, previous.postCutoffsHz]);

        for (const other of [
            { engine, sampleRate: 44100 },
            { engine: isFull ? 'basic' : 'full', sampleRate: TEST_RATE } as const,
        ]) {
            expect(buildSoundTable(soundSettings, other, [EVERYDAY], previous)).toEqual(
                buildSoundTable(soundSettings, other, [EVERYDAY]),
            );
        }
    });
});

it('lists every loudness step only where loudness applies', () => {
    const stepsOf = (hasLoudness: boolean) =>
        variantsOf(soundSettingsOf({ hasLoudness }), ['run', 'night']).map(({ loudnessStep }) => loudnessStep);
    expect(stepsOf(false)).toEqual([0, 0, 1, 2, 3, 4, 5, 6]);
    expect(stepsOf(true)).toHaveLength(14);
});

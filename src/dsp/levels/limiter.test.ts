import { ENGINE_IDS } from '../../types/sound';
import type { SceneId, SoundSettings } from '../../types/sound';
import { BAND_CENTRES_HZ } from '../curves/bands';
import { logGrid } from '../curves/curve';
import { effectRefusals } from '../testing/effectRefusals';
import { comparisonSound } from './compare';
import { describeHeadroom } from './headroom';
import { deliveredDb } from '../fit/leakage';
import { stepsOfEffect } from '../fit/staircase';
import { clippedSnaps, harshProgramme } from '../testing/harshSignals';
import { loudProgramme, masterLoud } from '../testing/loudMaster';
import { pumpingDb, render, toneGainDb } from '../testing/render';
import { TEST_RATE, amplify, fadeEnds, peakDb, pinkNoise, rmsDb, sine } from '../testing/signals';
import { CORRECTIONS, EVERYDAY, soundOf, soundSettingsOf } from '../testing/soundSettings';

const PROGRAMME = loudProgramme(7);
const HARSH = harshProgramme(7, PROGRAMME);
/** Too quiet for the slope, but with peaks at full scale. */
const MODERATE_MASTER = masterLoud(pinkNoise(7), -13);
const DRUM = sine(70, 0, 4800).map((sample, at) => sample / Math.exp(at / 500));
const FULL_SCALE_DRUM = amplify(DRUM, -peakDb(DRUM));
const BURST_SAMPLES = 288;
const CLIPPED_SNAPS = clippedSnaps(7);
const GRID_HZ = logGrid(400);

const oneBand = (band: number, db: number) => Array.from({ length: 10 }, (_, index) => (index === band ? db : 0));

const MORE_BASS = [6, 6, 6, 6, 0, 0, 0, 0, 0, 0];

const CASES: [name: string, changes: Partial<SoundSettings>, scene: SceneId][] = [
    ['flat', {}, 'everyday'],
    ['every band +12', { bands: Array(10).fill(12) }, 'everyday'],
    ['a cut at 31 Hz', { bands: oneBand(0, -12) }, 'everyday'],
    ['a cut at 125 Hz', { bands: oneBand(2, -12) }, 'everyday'],
    ['a small cut at 1 kHz', { bands: oneBand(5, -3) }, 'everyday'],
    ['bands in a zigzag', { bands: [12, -12, 12, -12, 12, -12, 12, -12, 12, -12] }, 'everyday'],
    ['a sharp low boost', { bands: [-6, -12, -12, 12, -12, -12, -6, -6, -6, -6] }, 'everyday'],
    ['a gentle correction', { filters: CORRECTIONS.hd600, strength: 0.3 }, 'everyday'],
    ['a drastic correction', { filters: CORRECTIONS.earPods }, 'commute'],
    ['Bass Tuner', { bassTunerDb: 12 }, 'everyday'],
    ['Bass Tuner on a correction', { filters: CORRECTIONS.wh1000xm4, bassTunerDb: 6 }, 'night'],
    ['Bass Tuner over a deep cut', { bands: [-12, -12, 12, -6, -6, -6, -6, -6, -6, -6], bassTunerDb: 12 }, 'everyday'],
    ['Run', { filters: CORRECTIONS.airPodsPro }, 'run'],
    ['more bass', { bands: MORE_BASS }, 'everyday'],
    ['more bass in Run', { bands: MORE_BASS }, 'run'],
];

describe.each(ENGINE_IDS)('on the %s engine', (engine) => {
    describe.each(CASES)('%s', (_, changes, scene) => {
        const variant = { scene, loudnessStep: 0 };
        const sound = soundOf(soundSettingsOf(changes), engine, variant);
        const ceilingDb = scene === 'run' ? -1 : -0.1;

        it('keeps masters, a drum and a full-scale tone at its highest gain under the ceiling', () => {
            const curveDb = deliveredDb(stepsOfEffect(sound.effect, TEST_RATE), GRID_HZ);
            const loudestHz = GRID_HZ[curveDb.indexOf(Math.max(...curveDb))];
            const loudestTone = fadeEnds(sine(loudestHz));
            for (const clip of [...PROGRAMME, MODERATE_MASTER, FULL_SCALE_DRUM, loudestTone]) {
                expect(peakDb(render(sound.effect, clip))).toBeLessThanOrEqual(ceilingDb);
            }
            expect(peakDb(render(sound.effect, sine(loudestHz, 0, BURST_SAMPLES)))).toBeLessThan(0);
        });

        it('is compared with a flat sound that stays under the same ceiling', () => {
            const { effect } = comparisonSound(sound);
            expect(toneGainDb(effect, 60)).toBeCloseTo(toneGainDb(effect, 6000), 1);
            expect(peakDb(render(effect, PROGRAMME[0]))).toBeLessThanOrEqual(ceilingDb);
            expect(effectRefusals(effect, engine)).toEqual([]);
        });

        it('does not pump on a bass line', () => {
            expect(pumpingDb(sound.effect)).toBeLessThan(scene === 'run' ? 1 : 0.8);
        });
    });

    it('has no slope on a flat curve, so that nothing moves', () => {
        for (const bands of [Array(10).fill(0), Array(10).fill(12)]) {
            expect(pumpingDb(soundOf(soundSettingsOf({ bands }), engine).effect)).toBeLessThan(0.02);
        }
    });

    it.each<[string, Partial<SoundSettings>[], number]>([
        [
            'a cut',
            BAND_CENTRES_HZ.flatMap((_, band) => [-3, -12].map((db) => ({ bands: oneBand(band, db) }))),
            engine === 'full' ? 2.15 : 2.5,
        ],
        [
            'a correction',
            Object.values(CORRECTIONS).flatMap((filters) => [0.3, 1].map((strength) => ({ filters, strength }))),
            1,
        ],
    ])('keeps snaps and clipped masters under full scale after %s, for little volume', (_, changesList, mostLossDb) => {
        const effects = changesList.map((changes) => soundOf(soundSettingsOf(changes), engine).effect);
        expect(
            Math.max(...effects.flatMap((effect) => HARSH.map((clip) => peakDb(render(effect, clip))))),
        ).toBeLessThan(0);
        const lossesDb = effects.map(
            (effect) => rmsDb(render({ ...effect, limiter: null }, PROGRAMME[1])) - rmsDb(render(effect, PROGRAMME[1])),
        );
        expect(lossesDb.reduce((sum, db) => sum + db) / lossesDb.length).toBeLessThan(mostLossDb);
    });

    it('keeps hard-clipped snaps under full scale after a correction', () => {
        const effects = Object.values(CORRECTIONS).map(
            (filters) => soundOf(soundSettingsOf({ filters }), engine).effect,
        );
        const peaksDb = effects.flatMap((effect) => CLIPPED_SNAPS.map((clip) => peakDb(render(effect, clip))));
        expect(Math.max(...peaksDb)).toBeLessThan(0);
    });

    it('takes only its reserve from quiet music', () => {
        const { effect } = soundOf(soundSettingsOf({ filters: CORRECTIONS.wh1000xm4 }), engine);
        const quiet = amplify(PROGRAMME[1], -9);
        expect(rmsDb(render(effect, quiet)) - rmsDb(render({ ...effect, limiter: null }, quiet))).toBeCloseTo(
            effect.limiter!.postGainDb,
            2,
        );
    });

    it('needs the limiter for a cut, which the preamp alone lets clip', () => {
        const soundSettings = soundSettingsOf({ bands: oneBand(4, -12), hasLimiter: false });
        const sound = soundOf(soundSettings, engine);
        const highestDb = Math.max(...PROGRAMME.map((clip) => peakDb(render(sound.effect, clip))));
        expect(highestDb).toBeGreaterThan(0);
        expect(describeHeadroom(soundSettings, EVERYDAY, sound, TEST_RATE).loudPeakDb).toBeGreaterThan(highestDb);
    });

    it('leaves a flat setting practically untouched', () => {
        const { effect } = soundOf(soundSettingsOf(), engine);
        for (const clip of PROGRAMME) expect(rmsDb(clip) - rmsDb(render(effect, clip))).toBeLessThan(0.2);
    });

    it("keeps the compressor's cutoffs under any output's Nyquist", () => {
        const { mbc } = soundOf(soundSettingsOf({ bassTunerDb: 6 }), engine).effect;
        expect(mbc?.map(({ cutoffHz }) => cutoffHz)).toEqual([120, 240]);
    });

    it('holds back only what a burst and the lower ceiling of Run need, where the slope covers the rest', () => {
        const soundSettings = soundSettingsOf({ filters: CORRECTIONS.hd600 });
        const postGainDb = (scene: SceneId) =>
            soundOf(soundSettings, engine, { scene, loudnessStep: 0 }).effect.limiter!.postGainDb;
        expect([postGainDb('everyday'), postGainDb('run')]).toEqual([-0.05, -0.95]);
    });

    it('lets go faster in Run', () => {
        const releaseMs = (scene: SceneId) =>
            soundOf(soundSettingsOf(), engine, { scene, loudnessStep: 0 }).effect.limiter!.releaseMs;
        expect(releaseMs('run')).toBeLessThan(releaseMs('everyday'));
    });
});

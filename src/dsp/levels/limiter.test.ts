import { ENGINE_IDS } from '../../types/sound';
import type { SceneId, SoundSettings } from '../../types/sound';
import { comparisonSound } from './compare';
import { logGrid } from '../curves/curve';
import { effectRefusals } from '../testing/effectRefusals';
import { describeHeadroom } from './headroom';
import { deliveredDb } from '../fit/leakage';
import { stepsOfEffect } from '../fit/staircase';
import { loudProgramme } from '../testing/loudMaster';
import { render, toneGainDb } from '../testing/render';
import { TEST_RATE, fadeEnds, kWeightedDb, peakDb, pinkNoise, rmsDb, sine } from '../testing/signals';
import { CORRECTIONS, EVERYDAY, soundOf, soundSettingsOf } from '../testing/soundSettings';

const PROGRAMME = loudProgramme(7);
const GRID_HZ = logGrid(400);

const oneBand = (band: number, db: number) => Array.from({ length: 10 }, (_, index) => (index === band ? db : 0));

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
];

describe.each(ENGINE_IDS)('on the %s engine', (engine) => {
    describe.each(CASES)('%s', (_, changes, scene) => {
        const variant = { scene, loudnessStep: 0 };
        const sound = soundOf(soundSettingsOf(changes), engine, variant);
        const ceilingDb = scene === 'run' ? -1 : -0.1;

        it('keeps loud masters and a full-scale tone at its highest gain under the ceiling', () => {
            const curveDb = deliveredDb(stepsOfEffect(sound.effect, TEST_RATE), GRID_HZ);
            const loudestTone = fadeEnds(sine(GRID_HZ[curveDb.indexOf(Math.max(...curveDb))]));
            for (const clip of [...PROGRAMME, loudestTone]) {
                expect(peakDb(render(sound.effect, clip))).toBeLessThanOrEqual(ceilingDb);
            }
        });

        it('knows its loudness, and is compared with a flat sound that is as loud and does not clip', () => {
            const noise = pinkNoise(3, -16);
            const heardDb = kWeightedDb(render(sound.effect, noise));
            const { effect } = comparisonSound(sound);
            expect(Math.abs(heardDb - kWeightedDb(noise) - sound.levelDb)).toBeLessThan(0.3);
            expect(Math.abs(heardDb - kWeightedDb(render(effect, noise)))).toBeLessThan(0.3);
            expect(toneGainDb(effect, 60)).toBeCloseTo(toneGainDb(effect, 6000), 1);
            expect(peakDb(render(effect, PROGRAMME[0]))).toBeLessThanOrEqual(ceilingDb);
            expect(effectRefusals(effect, engine)).toEqual([]);
        });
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

    it('lets go faster in Run', () => {
        const releaseMs = (scene: SceneId) =>
            soundOf(soundSettingsOf(), engine, { scene, loudnessStep: 0 }).effect.limiter!.releaseMs;
        expect(releaseMs('run')).toBeLessThan(releaseMs('everyday'));
    });

    it('keeps cutoffs and balance in the comparison', () => {
        const sound = soundOf(soundSettingsOf({ filters: CORRECTIONS.hd600, balance: -0.5 }), engine);
        const { effect } = comparisonSound(sound);
        expect(stepsOfEffect(effect, TEST_RATE).staircase).toEqual(stepsOfEffect(sound.effect, TEST_RATE).staircase);
        expect(effect.inputGainDb[1] - effect.inputGainDb[0]).toBeCloseTo(-6.02, 6);
    });
});

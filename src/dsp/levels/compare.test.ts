import type { CurvePoint } from '../../types/catalogue';
import { ENGINE_IDS } from '../../types/sound';
import type { SoundSettings } from '../../types/sound';
import { resampleCurve } from '../curves/curve';
import { dbToPower } from '../curves/decibels';
import { stepsOfEffect } from '../fit/staircase';
import { compareGapDb } from '../testing/compareGap';
import { effectRefusals } from '../testing/effectRefusals';
import { masterLoud } from '../testing/loudMaster';
import { render, toneGainDb } from '../testing/render';
import { TEST_RATE, amplify, kWeightedDb, peakDb, shapedNoise } from '../testing/signals';
import { CORRECTIONS, soundOf, soundSettingsOf } from '../testing/soundSettings';
import { comparisonSound } from './compare';

/** A smoothed estimate of the mean spectrum of Debian's game music, in dB at each octave from 22 Hz. */
const MUSIC_SPECTRUM = [-24, -13.4, -11.2, -11.8, -12.4, -13.9, -16.2, -19.7, -23.3, -25.7].map(
    (db, octave): CurvePoint => [22.4 * 2 ** octave, db],
);
const MUSIC = masterLoud(
    shapedNoise(3, (hz) => dbToPower(resampleCurve(MUSIC_SPECTRUM, [hz])[0]), -20, 2 ** 16),
    -11,
);

describe.each(ENGINE_IDS)('on the %s engine', (engine) => {
    it.each<[string, Partial<SoundSettings>]>([
        ['flat', {}],
        ['a correction that cuts the bass', { filters: CORRECTIONS.wh1000xm4 }],
        ['a correction and more bass', { filters: CORRECTIONS.hd600, bands: [5, 5, 3.5, 1.5, 0.5, 0, 0, 0, 0, 0] }],
        ['more treble', { bands: [0, 0, 0, 0, 0, 0, 1, 2.5, 4, 5] }],
        ['Bass Tuner', { filters: CORRECTIONS.hd600, bassTunerDb: 12 }],
    ])('compares %s with a flat sound that is as loud on music and does not clip', (_, changes) => {
        const sound = soundOf(soundSettingsOf(changes), engine);
        const { effect } = comparisonSound(sound);
        expect(Math.abs(compareGapDb(sound, MUSIC))).toBeLessThan(engine === 'full' ? 0.6 : 0.8);
        // The level leaves out the limiter's slope, so it is heard under the threshold.
        const quiet = amplify(MUSIC, -12);
        expect(Math.abs(kWeightedDb(render(sound.effect, quiet)) - kWeightedDb(quiet) - sound.levelDb)).toBeLessThan(
            0.6,
        );
        expect(toneGainDb(effect, 60)).toBeCloseTo(toneGainDb(effect, 6000), 1);
        expect(peakDb(render(effect, MUSIC))).toBeLessThanOrEqual(-0.1);
        expect(effectRefusals(effect, engine)).toEqual([]);
    });

    it('keeps cutoffs and balance in the comparison', () => {
        const sound = soundOf(soundSettingsOf({ filters: CORRECTIONS.hd600, balance: -0.5 }), engine);
        const { effect } = comparisonSound(sound);
        expect(stepsOfEffect(effect, TEST_RATE).staircase).toEqual(stepsOfEffect(sound.effect, TEST_RATE).staircase);
        expect(effect.inputGainDb[1] - effect.inputGainDb[0]).toBeCloseTo(-6.02, 6);
    });
});

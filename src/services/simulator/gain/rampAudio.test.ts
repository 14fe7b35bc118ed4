// Ramps as they are heard: every write goes to the effect's model while noise plays through it.
import { comparisonSound } from '../../../dsp/levels/compare';
import { EffectProcessor } from '../../../dsp/effect/EffectProcessor';
import { amplify, kWeightedDb, peakDb, pinkNoise, rmsDb, shapedNoise, TEST_RATE } from '../../../dsp/testing/signals';
import { CORRECTIONS, soundOf, soundSettingsOf } from '../../../dsp/testing/soundSettings';
import { ENGINE_IDS } from '../../../types/sound';
import type { Effect, Sound, SoundSettings } from '../../../types/sound';
import { rampStates, requestFor, statesBetween } from '../testing/drive';
import { rampStep } from './ramp';
import { NONE_WITHHELD, withheldAfterEvent } from './withheldGain';

/** A whole number of blocks, and the noise's period, so that any two windows hear the same input. */
const WINDOW = 4096;
const SETTLING_WINDOWS = 8;
const TOLERANCE_DB = 0.1;

const aWeighting = (hz: number) =>
    [20.6, 20.6, 107.7, 737.9, 12194, 12194].reduce((gain, poleHz) => gain / Math.hypot(hz, poleHz), 1e8 * hz ** 4);

/** A-weighted, as the rule is. */
const PINK = shapedNoise(1, (hz) => aWeighting(hz) ** 2, -30, WINDOW);
const SPEECH = shapedNoise(1, (hz) => (hz >= 300 && hz <= 3400 ? 1 : 0), -30, WINDOW);

const listener = (first: Effect, noise: Float32Array) => {
    const processor = new EffectProcessor(first, TEST_RATE, 1);
    return (effect: Effect, windows = 1): Float32Array => {
        const output = new Float32Array(WINDOW);
        processor.setEffect(effect);
        for (let count = 0; count < windows; count++) processor.process([noise], [output]);
        return output;
    };
};

/** Each state gets a window of its own, far longer than it lasts on a phone. */
const hear = (from: Sound, states: Effect[], noiseDb = -20) => {
    const play = listener(from.effect, pinkNoise(1, noiseDb, WINDOW));
    const start = play(from.effect, SETTLING_WINDOWS);
    const between = states.map((effect) => play(effect));
    return { start, between, end: play(states[states.length - 1], SETTLING_WINDOWS) };
};

/** The loudness of each state, once the one before it has left the effect's buffer. */
const levelsOf = (states: Effect[], noise: Float32Array): number[] => {
    const play = listener(states[0], noise);
    return states.map((effect) => rmsDb(play(effect, 3)));
};

const stepsOf = (levelsDb: number[]): number[] => levelsDb.slice(1).map((db, index) => db - levelsDb[index]);

const excessDb = ({ start, between, end }: ReturnType<typeof hear>, measure: (samples: Float32Array) => number) =>
    Math.max(...between.map(measure)) - Math.max(measure(start), measure(end));

describe.each(ENGINE_IDS)('on the %s engine', (engine) => {
    const sound = (changes: Partial<SoundSettings>) => soundOf(soundSettingsOf(changes), engine);
    const flat = sound({});
    const hd600 = sound({ filters: CORRECTIONS.hd600 });
    const earPods = sound({ filters: CORRECTIONS.earPods });
    const allUp = sound({ bands: Array(10).fill(12) });
    const tuner = sound({ filters: CORRECTIONS.hd600, bassTunerDb: 12 });

    const vocal = sound({ bands: [0, 0, 0, 6, 6, 6, 6, 6, 0, 0] });

    const changes: [string, Sound, Sound | null][] = [
        ['a change of headphone', hd600, earPods],
        ['a change of headphone back', earPods, hd600],
        ['all bands +12 to flat', allUp, flat],
        ['flat to all bands +12', flat, allUp],
        ['Bass Tuner 12 to 0', tuner, hd600],
        ['Bass Tuner 0 to 12', hd600, tuner],
        ['Off', tuner, null],
        ['Compare on', earPods, comparisonSound(earPods)],
        ['Compare off', comparisonSound(earPods), earPods],
    ];

    test.each(changes)('%s is never louder than both ends', (_, from, to) => {
        // The louder noise peaks about 1 dB under full scale, and works the compressor.
        for (const noiseDb of [-30, -13]) {
            const heard = hear(from, statesBetween(from, to), noiseDb);
            expect(excessDb(heard, kWeightedDb)).toBeLessThan(TOLERANCE_DB);
            expect(excessDb(heard, rmsDb)).toBeLessThan(TOLERANCE_DB);
            expect(Math.max(...heard.between.map(peakDb))).toBeLessThan(0);
        }
    });

    test('the same measure catches a preamp that returns before the bands fall', () => {
        const early = { ...allUp.effect, inputGainDb: flat.effect.inputGainDb };
        expect(excessDb(hear(allUp, [early, flat.effect], -30), kWeightedDb)).toBeGreaterThan(6);
    });

    test.each([
        ['Off', null],
        ['Bass Tuner 12 to 0', hd600],
    ])('%s takes at least a second for every 4 dB', (_, to) => {
        const states = rampStates(tuner, to);
        for (const noise of [PINK, SPEECH]) {
            const levelsDb = levelsOf(states, noise);
            expect(levelsDb.at(-1)! - levelsDb[0]).toBeGreaterThan(6);
            expect(Math.max(...stepsOf(levelsDb))).toBeLessThan(0.2 + TOLERANCE_DB);
            expect((levelsDb.at(-1)! - levelsDb[0]) / (states.length - 1)).toBeLessThan(0.2);
        }
    });

    test('Off gives back what the limiter took from a hot master just as slowly', () => {
        const states = rampStates(sound({ bands: [0, 0, 0, 0, 0, 0, 0, 0, -12, -12] }), null);
        expect(Math.max(...stepsOf(levelsOf(states, amplify(SPEECH, 27))))).toBeLessThan(0.2 + TOLERANCE_DB);
    });

    test.each<[string, Sound, Sound]>([
        ['Bass Tuner 12 to 0', tuner, hd600],
        ['all bands but one +12 to flat', sound({ bands: [0, ...Array(9).fill(12)] }), flat],
    ])('speech does not dip on %s', (_, from, to) => {
        const levelsDb = levelsOf(rampStates(from, to), SPEECH);
        expect(Math.min(levelsDb[0], levelsDb.at(-1)!) - Math.min(...levelsDb)).toBeLessThan(0.25);
    });

    test('where the level rises more than speech, the ramp starts from the old level', () => {
        const [beforeDb, firstDb] = levelsOf(rampStates(vocal, flat).slice(0, 2), PINK);
        expect(Math.abs(firstDb - beforeDb)).toBeLessThan(0.5);
    });

    test.each([1, 4])('a drag of the Bass Tuner down by %i dB an update does not pump', (stepDb) => {
        const states = [tuner.effect];
        for (let bassTunerDb = 12 - stepDb; bassTunerDb >= 0; bassTunerDb -= stepDb) {
            const request = requestFor(sound({ filters: CORRECTIONS.hd600, bassTunerDb }));
            states.push(rampStep({ effect: states.at(-1)! }, request).effect);
        }
        const stepsDb = stepsOf(levelsOf(states, SPEECH));
        expect(Math.min(...stepsDb)).toBeGreaterThan(0);
        expect(Math.max(...stepsDb)).toBeLessThan(0.2 + TOLERANCE_DB);
    });

    test.each<[string, Sound, Sound | null]>([
        ['the end of Bass Tuner 12', tuner, hd600],
        ['the end of a correction', earPods, null],
        ['a change of headphone', hd600, earPods],
        ['the end of a lift of the mids', vocal, flat],
        ['the end of a cut of the mids', sound({ bands: [0, 0, 0, -9, -9, -9, -9, -9, 0, 0] }), flat],
    ])('%s, when held, makes neither noise nor speech louder', (_, from, to) => {
        const held = rampStates(
            from,
            to ?? flat,
            withheldAfterEvent(NONE_WITHHELD, from.effect, to?.effect ?? null, 0, 0),
        );
        expect(held.at(-1)!.inputGainDb).toEqual(held[1].inputGainDb);
        for (const noise of [PINK, SPEECH]) {
            const [beforeDb, ...afterDb] = levelsOf(held, noise);
            expect(Math.max(...afterDb) - beforeDb).toBeLessThan(0.5);
        }
    });

    test.each([
        ['strength', { strength: 0.98 }],
        ['a band', { bands: [0, 0.5, 0, 0, 0, 0, 0, 0, 0, 0] }],
    ])('a slider step of %s is one update that does not pump', (_, step) => {
        const next = sound({ filters: CORRECTIONS.hd600, ...step });
        const { start, between, end } = hear(hd600, statesBetween(hd600, next));
        const dipDb = Math.min(kWeightedDb(start), kWeightedDb(end)) - Math.min(...between.map(kWeightedDb));
        expect(rampStates(hd600, next)).toHaveLength(2);
        expect(dipDb).toBeLessThan(0.25);
    });
});

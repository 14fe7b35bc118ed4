// Ramps as they are heard: every write goes to the effect's model while noise plays through it.
import { comparisonSound } from '../../dsp/compare';
import { EffectProcessor } from '../../dsp/EffectProcessor';
import { kWeightedDb, peakDb, pinkNoise, rmsDb, TEST_RATE } from '../../dsp/testing/signals';
import { CORRECTIONS, ENGINE_IDS, soundOf, toneOf } from '../../dsp/testing/tones';
import type { Effect, Sound, Tone } from '../../types/sound';
import { updatesBetween } from './testing/drive';
import { applyWrite } from './writes';

/** A whole number of blocks, and the noise's period, so that any two windows hear the same input. */
const WINDOW = 4096;
const SETTLING_WINDOWS = 8;
const TOLERANCE_DB = 0.1;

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

const statesBetween = (from: Sound, to: Sound | null): Effect[] => {
    let effect = from.effect;
    return updatesBetween(from, to)
        .flatMap(({ writes }) => writes)
        .map((write) => (effect = applyWrite(effect, write)));
};

const excessDb = ({ start, between, end }: ReturnType<typeof hear>, measure: (samples: Float32Array) => number) =>
    Math.max(...between.map(measure)) - Math.max(measure(start), measure(end));

describe.each(ENGINE_IDS)('on the %s engine', (engine) => {
    const sound = (changes: Partial<Tone>) => soundOf(toneOf(changes), engine);
    const flat = sound({});
    const hd600 = sound({ filters: CORRECTIONS.hd600 });
    const earPods = sound({ filters: CORRECTIONS.earPods });
    const allUp = sound({ bands: Array(10).fill(12) });
    const tuner = sound({ filters: CORRECTIONS.hd600, bassTunerDb: 12 });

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
    ])('%s rises over a second, in steps of about 1 dB at most', (_, to) => {
        const states = updatesBetween(tuner, to).map(({ state }) => state.effect);
        const play = listener(tuner.effect, pinkNoise(1, -30, WINDOW));
        const levelsDb = [tuner.effect, ...states].map((effect) => kWeightedDb(play(effect, 3)));
        const stepsDb = levelsDb.slice(1).map((levelDb, index) => levelDb - levelsDb[index]);
        expect(states).toHaveLength(20);
        expect(levelsDb[20] - levelsDb[0]).toBeGreaterThan(6);
        expect(Math.max(...stepsDb)).toBeLessThan(1.25);
    });

    test.each([
        ['strength', { strength: 0.98 }],
        ['a band', { bands: [0, 0.5, 0, 0, 0, 0, 0, 0, 0, 0] }],
    ])('a slider step of %s is one update that does not pump', (_, step) => {
        const next = sound({ filters: CORRECTIONS.hd600, ...step });
        const { start, between, end } = hear(hd600, statesBetween(hd600, next));
        const dipDb = Math.min(kWeightedDb(start), kWeightedDb(end)) - Math.min(...between.map(kWeightedDb));
        expect(updatesBetween(hd600, next)).toHaveLength(1);
        expect(dipDb).toBeLessThan(0.25);
    });
});

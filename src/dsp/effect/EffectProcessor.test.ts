import { ENGINE_IDS } from '../../types/sound';
import type { Effect } from '../../types/sound';
import { EffectProcessor } from './EffectProcessor';
import { effectRefusals } from '../testing/effectRefusals';
import { deliveredDb } from '../fit/leakage';
import { stepsOfEffect } from '../fit/staircase';
import { render, renderChannels, toneGainDb } from '../testing/render';
import { TEST_RATE, peakDb, pinkNoise, rmsDb, sine } from '../testing/signals';
import { CORRECTIONS, soundOf, soundSettingsOf } from '../testing/soundSettings';

const BIN_HZ = TEST_RATE / 512;
const FLAT: Effect = { frameMs: 10, inputGainDb: [0, 0], preEq: [[24000, 0]], postEq: [], mbc: null, limiter: null };
const DYNAMICS = { attackMs: 1, releaseMs: 50, ratio: 4, thresholdDb: -23, postGainDb: 0 };
const COMPRESSOR = { ...DYNAMICS, cutoffHz: 24000, kneeDb: 0, preGainDb: 0 };

const settledDb = (samples: Float32Array) => peakDb(samples.subarray(12000, 20000));

it.each([
    [10, 48000, 512],
    [40, 44100, 2048],
    [40, 96000, 4096],
])('delays by one block at %d ms and %d Hz, and changes nothing else when flat', (frameMs, sampleRate, delay) => {
    const effect = { ...FLAT, frameMs, preEq: [] };
    expect(new EffectProcessor(effect, sampleRate, 1).delaySamples).toBe(delay);
    const noise = pinkNoise(1);
    const difference = render(effect, noise, sampleRate).map((sample, index) => sample - noise[index]);
    expect(rmsDb(difference) - rmsDb(noise)).toBeLessThan(-50);
});

it('gives the same output whatever the length of its chunks, and through an update to the same settings', () => {
    const { effect } = soundOf(soundSettingsOf({ filters: CORRECTIONS.hd600, bassTunerDb: 12 }), 'basic');
    const input = pinkNoise(2, -3, 8000);
    const whole = new Float32Array(input.length);
    new EffectProcessor(effect, TEST_RATE, 1).process([input], [whole]);

    const processor = new EffectProcessor(effect, TEST_RATE, 1);
    const chunked = new Float32Array(input.length);
    for (let from = 0, length = 1; from < input.length; from += length, length = 3 * length + 1) {
        processor.process([input.subarray(from, from + length)], [chunked.subarray(from, from + length)]);
        processor.setEffect(effect);
    }
    expect(chunked).toEqual(whole);
});

it('follows a live update, but not to another frame length', () => {
    const processor = new EffectProcessor(FLAT, TEST_RATE, 1);
    processor.setEffect({ ...FLAT, inputGainDb: [-6, 0] });
    const samples = sine(1000);
    processor.process([samples], [samples]);
    expect(settledDb(samples)).toBeCloseTo(-6, 1);
    expect(() => processor.setEffect({ ...FLAT, frameMs: 40 })).toThrow('frame length');
});

it('leaks 9% of a tone into each neighbouring bin', () => {
    const onlyBin20: Effect = {
        ...FLAT,
        preEq: [
            [19 * BIN_HZ, -200],
            [20 * BIN_HZ, 0],
            [24000, -200],
        ],
    };
    const shares = [19, 20, 21].map((bin) => 10 ** (toneGainDb(onlyBin20, bin * BIN_HZ) / 20));
    [0.09, 0.81, 0.09].forEach((share, index) => expect(shares[index]).toBeCloseTo(share, 2));
});

it.each(ENGINE_IDS)('renders on the %s engine what the fit predicts', (engine) => {
    const { effect, preampDb } = soundOf(soundSettingsOf({ filters: CORRECTIONS.dt770, hasLimiter: false }), engine);
    const tonesHz = [24, 44, 92, 136, 212, 500, 1468, 3684, 6400, 16000];
    deliveredDb(stepsOfEffect(effect, TEST_RATE), tonesHz).forEach((db, index) =>
        expect(toneGainDb(effect, tonesHz[index]) - preampDb).toBeCloseTo(db, 1),
    );
});

it('gives bins above the last cutoff neither EQ nor the input gain', () => {
    const effect: Effect = { ...FLAT, inputGainDb: [-6, -6], preEq: [[5000, -4]] };
    expect(toneGainDb(effect, 1000)).toBeCloseTo(-10, 1);
    expect(toneGainDb(effect, 10000)).toBeCloseTo(0, 1);
});

it('limits on RMS, so a sine reads 3 dB under its peak, and lowers both sides alike', () => {
    const [loud, quiet] = renderChannels({ ...FLAT, limiter: DYNAMICS }, [sine(3000, 0), sine(3000, -40)]);
    expect(settledDb(loud)).toBeCloseTo(-15, 1);
    expect(settledDb(quiet)).toBeCloseTo(-55, 1);
});

it('compresses each band by its own level, with a pre-gain that only the detector hears', () => {
    const mbc = [
        { ...COMPRESSOR, cutoffHz: 2000, preGainDb: 8 },
        { ...COMPRESSOR, kneeDb: 12, postGainDb: 1 },
    ];
    expect(toneGainDb({ ...FLAT, mbc }, 1000, -20)).toBeCloseTo(-6, 1);
    expect(toneGainDb({ ...FLAT, mbc }, 6000, -20)).toBeCloseTo(1 - (0.75 * 12) / 8, 1);
    expect(toneGainDb({ ...FLAT, mbc }, 6000, -40)).toBeCloseTo(1, 1);
});

it('names what a phone would refuse', () => {
    const { effect } = soundOf(soundSettingsOf({ bassTunerDb: 3 }), 'basic');
    const refusalsOf = (changes: Partial<Effect>) => effectRefusals({ ...effect, ...changes }, 'basic').join();
    expect(refusalsOf({})).toBe('');
    expect(refusalsOf({ frameMs: 40 })).toBe('frameMs');
    expect(refusalsOf({ inputGainDb: [0, NaN] })).toBe('inputGainDb.1');
    expect(refusalsOf({ preEq: effect.preEq.slice(1) })).toBe('preEq.length');
    expect(refusalsOf({ preEq: [...effect.preEq].reverse() })).toBe('preEq');
    expect(refusalsOf({ mbc: [COMPRESSOR] })).toBe('mbc');
    expect(refusalsOf({ limiter: { ...DYNAMICS, ratio: 51 } })).toBe('limiter.ratio');
});

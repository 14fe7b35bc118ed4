import { peakDb, sine } from '../../../dsp/testing/signals';
import { soundOf, soundSettingsOf } from '../../../dsp/testing/soundSettings';
import type { EffectCommand } from '../ports';
import { EffectStage } from './EffectStage';

const QUANTUM = 128;
const STRETCH = 100 * QUANTUM;
const TONE = sine(110, -20, 5 * STRETCH);

const quieter = (engine: 'basic' | 'full') => ({
    ...soundOf(soundSettingsOf({ hasLimiter: false }), engine).effect,
    inputGainDb: [-6, -6] as [number, number],
});

/** Plays the tone, with one command at the start of each stretch after the first. */
const play = (commands: EffectCommand[]) => {
    const stage = new EffectStage(null);
    const output = new Float32Array((commands.length + 1) * STRETCH);
    for (let at = 0; at < output.length; at += QUANTUM) {
        if (at > 0 && at % STRETCH === 0) stage.apply(commands[at / STRETCH - 1]);
        const input = TONE.subarray(at, at + QUANTUM);
        stage.process([input, input], [output.subarray(at, at + QUANTUM), new Float32Array(QUANTUM)]);
    }
    return output;
};

const steepest = (samples: Float32Array) =>
    samples.reduce((most, sample, index) => Math.max(most, Math.abs(sample - (samples[index - 1] ?? sample))), 0);

test('creating, replacing and releasing the effect makes no click and no peak', () => {
    const output = play([
        { kind: 'create', effect: quieter('full') },
        { kind: 'create', effect: quieter('basic') },
        { kind: 'release' },
    ]);
    expect(steepest(output)).toBeLessThan(1.1 * steepest(TONE));
    expect(peakDb(output)).toBeLessThan(-19.99);
    expect(peakDb(output.subarray(1.5 * STRETCH, 2 * STRETCH))).toBeCloseTo(-26, 1);
    expect(output.subarray(3.5 * STRETCH)).toEqual(TONE.subarray(3.5 * STRETCH, 4 * STRETCH));
});

test('writes change the live effect', () => {
    const output = play([
        { kind: 'create', effect: quieter('full') },
        { kind: 'write', writes: [{ kind: 'inputGain', inputGainDb: [-12, -12] }] },
    ]);
    expect(peakDb(output.subarray(2.5 * STRETCH))).toBeCloseTo(-32, 1);
});

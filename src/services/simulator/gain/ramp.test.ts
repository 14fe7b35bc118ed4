import * as fc from 'fast-check';
import type { Effect, EqBand, Sound } from '../../../types/sound';
import { readShared } from '../../../rules/testing/vectors';
import { statesBetween } from '../testing/drive';
import { shifted, type EarsDb } from './levels';
import { heardEffect, rampFromBypass, rampStep, type Ramp } from './ramp';
import { writesBetween } from './valley';
import { NONE_WITHHELD, withheldAfterEdit, withheldAfterEvent } from './withheldGain';
import { applyWrites, type Write } from './writes';

interface RampStep {
    sound: string | null;
    compared?: string;
    ceilings?: string[];
    withheldDb?: EarsDb;
    updates: number;
    inputGainDb: EarsDb;
    gainsDb: number[];
}

interface Vectors {
    sounds: Record<string, Sound>;
    writes: { from: string; to: string; shiftDb: number; writes: string }[];
    ramps: { from: string | null; steps: RampStep[] }[];
    withholdings: {
        withheldDb: EarsDb;
        before: string | null;
        after: string | null;
        volumesDb: [number, number] | null;
        expectDb: EarsDb;
    }[];
}

const { sounds, ...vectors }: Vectors = readShared('vectors/levels.json');

const soundNamed = (name?: string | null): Sound | null => (name ? sounds[name] : null);

const near = (values: number[]) => values.map((value) => expect.closeTo(value, 2.7));

const numbers = (...values: number[]) => values.map((value) => Math.round(value * 1000) / 1000).join(' ');

const textOf = (write: Write): string => {
    switch (write.kind) {
        case 'band':
            return `${write.stage.replace('Eq', '')}[${write.index}] ${numbers(...write.band)}`;
        case 'mbc':
            return write.mbc ? `mbc ${write.mbc[0].ratio}:1 ${write.mbc[0].thresholdDb}` : 'mbc off';
        case 'limiter':
            return `limiter ${write.limiter ? numbers(write.limiter.thresholdDb, write.limiter.postGainDb) : 'off'}`;
        case 'inputGain':
            return `input ${numbers(...write.inputGainDb)}`;
    }
};

test.each(vectors.writes)('$name', ({ from, to, shiftDb, writes: expected }) => {
    const goal = shifted(sounds[to].effect, [shiftDb, shiftDb]);
    const writes = writesBetween(sounds[from].effect, goal);
    expect(writes.map(textOf).join('; ')).toBe(expected);
    expect(applyWrites(sounds[from].effect, writes)).toEqual(goal);
});

test.each(vectors.ramps)('$name', ({ from, steps }) => {
    let ramp: Ramp | null = soundNamed(from);
    for (const { withheldDb = NONE_WITHHELD, ceilings = [], ...step } of steps) {
        const sound = soundNamed(step.sound);
        const request = sound && {
            sound,
            withheldDb,
            ceilings: ceilings.map((name) => sounds[name]),
            compared: soundNamed(step.compared),
        };
        ramp ??= rampFromBypass(request!);
        for (let update = 0; update < step.updates; update++) ramp = rampStep(ramp, request);
        const { inputGainDb, preEq } = heardEffect(ramp, request);
        expect(inputGainDb).toEqual(near(step.inputGainDb));
        expect(preEq.map(([, gainDb]) => gainDb)).toEqual(near(step.gainsDb));
    }
});

test.each(vectors.withholdings)('$name', ({ withheldDb, before, after, volumesDb, expectDb }) => {
    const [from, to] = [before, after].map((name) => soundNamed(name)?.effect ?? null);
    const nextDb = volumesDb
        ? withheldAfterEvent(withheldDb, from, to, ...volumesDb)
        : withheldAfterEdit(withheldDb, from, to);
    expect(nextDb).toEqual(near(expectDb));
});

describe('between any two sounds', () => {
    const TOP_HZ = 40;
    const db = (min: number, max: number) => fc.integer({ min: 2 * min, max: 2 * max }).map((halves) => halves / 2);
    const stage = fc
        .tuple(
            fc.oneof(
                fc.constant([5, 10, 20, 30]),
                fc.uniqueArray(fc.integer({ min: 1, max: TOP_HZ - 1 }), { minLength: 4, maxLength: 4 }),
            ),
            fc.array(db(-12, 12), { minLength: 5, maxLength: 5 }),
        )
        .map(([hz, gains]) => [...hz, TOP_HZ].sort((a, b) => a - b).map((at, band): EqBand => [at, gains[band]]));
    const limiter = db(-3, 0).map((postGainDb) => ({ ...sounds.tuner.effect.limiter, postGainDb }));
    const sound = fc.record({
        effect: fc.record({
            frameMs: fc.constant(10),
            inputGainDb: fc.tuple(db(-24, 0), db(-24, 0)),
            preEq: stage,
            postEq: stage,
            mbc: fc.constant(null),
            limiter: fc.option(limiter),
        }),
        preampDb: fc.constant(0),
        levelDb: db(-20, 0),
    }) as fc.Arbitrary<Sound>;

    const gainsDb = ({ inputGainDb, preEq, postEq, limiter }: Effect) =>
        inputGainDb.flatMap((inputDb) =>
            Array.from({ length: TOP_HZ }, (_, hz) =>
                [preEq, postEq].reduce(
                    (sum, bands) => sum + bands.find(([cutoffHz]) => hz < cutoffHz)![1],
                    inputDb + (limiter?.postGainDb ?? 0),
                ),
            ),
        );
    const isUnder = (stateDb: number[], endDb: number[]) => stateDb.every((db, index) => db <= endDb[index] + 1e-9);
    const ascend = (bands: EqBand[]) => bands.every(([hz], index) => index === 0 || hz > bands[index - 1][0]);

    test('every write leaves it under one end at all frequencies, and its cutoffs ascending', () => {
        const property = fc.property(sound, sound, (from, to) => {
            const endsDb = [from.effect, to.effect].map(gainsDb);
            const states = statesBetween(from, to);
            const faulty = states.filter((effect) => {
                const stateDb = gainsDb(effect);
                return !endsDb.some((endDb) => isUnder(stateDb, endDb)) || ![effect.preEq, effect.postEq].every(ascend);
            });
            expect(faulty).toEqual([]);
            expect(states.at(-1)).toEqual(to.effect);
        });
        fc.assert(property, { seed: 1, numRuns: 500 });
    });
});

import * as fc from 'fast-check';
import type { Effect, EqBand, Sound } from '../../../types/sound';
import { withheldAfter } from './withheldGain';
import { UPDATE_MS } from '../../../dsp/effect/engines';
import { nextUpdate, restingAt } from './ramp';
import { updatesBetween } from '../testing/drive';
import { readShared } from '../../../rules/testing/vectors';
import { applyWrites, type Write } from './writes';

interface Vectors {
    sounds: Record<string, Sound>;
    cases: { from: string; requests: { sound: string | null; withheldDb: number; updates: string[] }[] }[];
    holds: {
        withheldDb: number;
        before: string | null;
        after: string | null;
        isAutomatic: boolean;
        expectDb: number;
    }[];
}

const { sounds, cases, holds }: Vectors = readShared('vectors/ramps.json');

const soundNamed = (name: string | null): Sound | null => (name === null ? null : sounds[name]);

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

test.each(cases)('$name', ({ from, requests }) => {
    let state = restingAt(sounds[from], 0);
    for (const { sound, withheldDb, updates } of requests) {
        for (const expected of updates) {
            const update = nextUpdate(state, soundNamed(sound), withheldDb);
            expect(update.writes.map(textOf).join('; ')).toBe(expected);
            expect(applyWrites(state.effect, update.writes)).toEqual(update.state.effect);
            expect(update.waitMs).toBe(update.writes.length > 0 ? UPDATE_MS : 0);
            state = update.state;
        }
    }
});

test.each(holds)('$name', ({ withheldDb, before, after, isAutomatic, expectDb }) => {
    expect(withheldAfter(withheldDb, soundNamed(before), soundNamed(after), isAutomatic)).toBeCloseTo(expectDb);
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

    test('every state lies under one end at all frequencies, cutoffs ascend, and it ends within a second', () => {
        const property = fc.property(sound, sound, (from, to) => {
            const updates = updatesBetween(from, to);
            const endsDb = [from.effect, to.effect].map(gainsDb);
            let effect = from.effect;
            const faulty = updates
                .flatMap(({ writes }) => writes)
                .filter((write) => {
                    effect = applyWrites(effect, [write]);
                    const stateDb = gainsDb(effect);
                    return (
                        !endsDb.some((endDb) => isUnder(stateDb, endDb)) || ![effect.preEq, effect.postEq].every(ascend)
                    );
                });
            expect(faulty).toEqual([]);
            expect(effect).toEqual(to.effect);
            expect(updates.length * UPDATE_MS).toBeLessThanOrEqual(1000);
        });
        fc.assert(property, { seed: 1, numRuns: 500 });
    });
});

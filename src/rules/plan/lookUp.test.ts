import { lookUp } from './lookUp';
import { chosenSound } from '../../services/simulator/planSounds';
import { planWith, readShared } from '../testing/vectors';

const vectors = readShared('vectors/lookUps.json');

interface Vector {
    route: string;
    at?: string;
    set?: Record<string, unknown>;
    conditions?: object;
}

const choose = (vector: Vector) =>
    lookUp(planWith(vector.set), {
        ...vectors.conditions,
        ...vector.conditions,
        nowMs: Date.parse(vector.at ?? vectors.at),
        route: vectors.routes[vector.route],
    });

test.each<Vector & { expect: object }>(vectors.cases)('$name', (vector) => {
    const choice = choose(vector);
    const sound = chosenSound(planWith(vector.set), choice);
    const gainsDb = sound?.effect.preEq.map(([, gainDb]) => gainDb) ?? null;
    expect({ ...choice, gainsDb, levelDb: sound?.levelDb }).toMatchObject(vector.expect);
});

test('says what caused the scene', () => {
    const at = '2027-01-06T23:00:00Z';
    expect(choose({ route: 'xm4' }).sceneCause).toBe('own');
    expect(choose({ route: 'xm4', at }).sceneCause).toBe('schedule');
    expect(choose({ route: 'buds', at }).sceneCause).toBe('output');
});

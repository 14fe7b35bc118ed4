import { routeOf } from './devices';

const keyOf = (name: string) => routeOf({ kind: 'bluetooth', name }, true).key;

test('a Bluetooth name gives its own well-formed address, every time', () => {
    const names = Array.from({ length: 2000 }, (_, index) => `Buds ${index}`);
    expect(new Set(names.map(keyOf)).size).toBe(names.length);
    expect(keyOf('WH-1000XM4')).toMatch(/^bluetooth:([0-9A-F]{2}:){5}[0-9A-F]{2}$/);
    expect(keyOf('WH-1000XM4')).toBe(keyOf('WH-1000XM4'));
});

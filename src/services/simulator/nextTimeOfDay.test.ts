import { nextTimeOfDay } from './nextTimeOfDay';

const at = (day: number, hour: number, minute: number, second = 0) =>
    new Date(2030, 0, day, hour, minute, second).getTime();

test.each([
    ['23:00', at(1, 23, 0)],
    [' 6:05 ', at(2, 6, 5)],
    ['12:30', at(1, 12, 30, 20)],
    ['24:00', null],
    ['12:60', null],
    ['noon', null],
    ['', null],
])('from 12:30:20, "%s"', (text, expected) => {
    expect(nextTimeOfDay(text, at(1, 12, 30, 20))).toBe(expected);
});

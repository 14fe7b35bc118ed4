import { minuteOfDay, parseTime, readNight } from './schedule';

test.each([
    ['22:00', '22:00'],
    ['7:30', '07:30'],
    ['7.30', '07:30'],
    ['730', '07:30'],
    ['2215', '22:15'],
    ['7', '07:00'],
    ['23', '23:00'],
    [' 00:00 ', '00:00'],
])('%j reads as %s', (typed, time) => expect(parseTime(typed)).toBe(time));

test.each(['', '24:00', '12:60', '7:5', '-1:00', 'noon', '12:345', '10pm'])('%j is no time', (typed) => {
    expect(parseTime(typed)).toBeNull();
});

test('minutes count from midnight', () => {
    expect(minuteOfDay('22:05')).toBe(1325);
});

test('each problem goes to the field that has it', () => {
    expect(readNight({ night_start: '25:00', night_end: '6' }, 'night_end')).toEqual({
        problems: { night_start: 'notATime' },
    });
    expect(readNight({ night_start: '06:00', night_end: '6' }, 'night_end')).toEqual({
        problems: { night_end: 'sameTime' },
    });
    expect(readNight({ night_start: '23', night_end: '6' }, 'night_end')).toEqual({
        times: { night_start: '23:00', night_end: '06:00' },
    });
});

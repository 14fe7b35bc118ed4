import { cutName, nameProblem, tidyName } from './names';

test.each(['', '   ', '\n\t', '\u200b'])('%j is no name', (text) => {
    expect(nameProblem(text, 30)).toBe('empty');
});

test('length is counted in characters as people see them', () => {
    expect(nameProblem('🎧'.repeat(30), 30)).toBeNull();
    expect(nameProblem('a'.repeat(31), 30)).toBe('tooLong');
    expect(cutName('🎧🎧🎧', 2)).toBe('🎧🎧');
});

test('a name is taken whatever its case and spacing', () => {
    expect(nameProblem('  late   JAZZ ', 30, ['Late jazz'])).toBe('taken');
});

test.each(['<b>Bass</b> & {{co}}', 'سماعاتي', '我的耳机 👩‍🎤'])('%s stays as it was typed', (name) => {
    expect(nameProblem(name, 30)).toBeNull();
    expect(tidyName(name)).toBe(name);
});

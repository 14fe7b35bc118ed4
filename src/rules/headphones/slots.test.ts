import { bluetooth, DONGLE, FREE, libraryOf, PRO, WIRED } from '../testing/records';
import { addRefusal, INITIAL_USAGE, unlockedHeadphones, withHeard } from './slots';

const { headphones } = libraryOf({ a: WIRED, b: DONGLE, c: bluetooth('C') });
const unlockedAfter = (...heardIds: string[]) =>
    unlockedHeadphones(headphones, heardIds.reduce(withHeard, INITIAL_USAGE), FREE).map(({ id }) => id);

test('the free tier holds 2 headphones, and Pro 100', () => {
    const some = (count: number) => Array(count).fill(headphones[0]);
    expect([1, 2, 100].map((count) => addRefusal(some(count), FREE))).toEqual([null, 'needsPro', 'full']);
    expect([99, 100].map((count) => addRefusal(some(count), PRO))).toEqual([null, 'full']);
});

test('after a lapse the two heard last stay unlocked, or else the newest', () => {
    expect(unlockedAfter()).toEqual(['b', 'c']);
    expect(unlockedAfter('a')).toEqual(['a', 'c']);
    expect(unlockedAfter('a', 'c', 'b', 'a', 'since deleted')).toEqual(['a', 'b']);
    expect(unlockedHeadphones(headphones, INITIAL_USAGE, PRO)).toHaveLength(3);
});

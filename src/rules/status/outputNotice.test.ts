import { bluetooth, libraryOf, SPEAKER, WIRED } from '../testing/records';
import { outputNoticeOf } from './outputNotice';

const CAR = { ...bluetooth('Car'), isLoudspeaker: true, mayAsk: false };
const { headphones } = libraryOf({ open: WIRED, locked: bluetooth('Buds') });
const [open, locked] = headphones;

test.each([
    [SPEAKER, { kind: 'speaker' }],
    [CAR, { kind: 'loudspeaker' }],
    [{ ...SPEAKER, kind: 'other' as const }, { kind: 'untouched' }],
    [bluetooth('New'), { kind: 'unknown' }],
    [WIRED, { kind: 'manual', headphone: open }],
    [bluetooth('Buds'), { kind: 'locked', headphone: locked }],
])('says why %j has no correction', (route, notice) => {
    expect(outputNoticeOf(route, headphones, [open])).toEqual(notice);
});

test('with no headphones there is nothing to choose from', () => {
    expect(outputNoticeOf(WIRED, [], [])).toEqual({ kind: 'empty' });
});

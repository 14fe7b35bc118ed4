import { fitOrderOf } from './fits';

let mockRevision = 1;
jest.mock('../../dsp/fit/soundTable', () => ({
    get FIT_REVISION() {
        return mockRevision;
    },
}));

test('a new revision of the fit changes the key, so that an update refits what the service holds', () => {
    const keyNow = () => fitOrderOf('a', new Map(), { engine: 'basic', sampleRate: 48000 }).key;
    const before = keyNow();
    expect(keyNow()).toBe(before);
    mockRevision += 1;
    expect(keyNow()).not.toBe(before);
});

import { remediesOf } from './earCheck';

test('only remedies that can apply are offered', () => {
    expect(remediesOf('basic', 'wired')).toEqual(['otherEffects']);
    expect(remediesOf('full', 'bluetooth')).toEqual(['basicEngine', 'otherEffects', 'offload']);
});

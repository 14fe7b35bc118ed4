import type { Route } from '../../types/plan';
import { withHeadphoneChange } from '../library';
import { bluetooth, DONGLE, libraryOf, modelOf, SPEAKER, WIRED } from '../testing/records';
import { likeliestFirst, ownedHeadphone } from './owned';

const sony = (name: string) => ({ ...modelOf('wh1000xm4'), name: `Sony ${name}` });
const { headphones } = withHeadphoneChange(
    libraryOf({ jack: WIRED, sony: bluetooth('Cans'), spare: SPEAKER, buds: bluetooth('Buds') }),
    'sony',
    { model: sony('WH-1000XM4 (ANC off)') },
);
const usage = { heard_ids: ['buds', 'sony', 'jack'] };
const order = (route: Route, isMatch = false) =>
    likeliestFirst(headphones, usage, route, { models: [sony('WH-1000XM4')], isMatch }).map(({ id }) => id);

test('a product is owned in any of its versions, and its successor is not', () => {
    expect(ownedHeadphone(headphones, usage, 'Sony WH-1000XM4')?.id).toBe('sony');
    expect(ownedHeadphone(headphones, usage, 'Sony WH-1000XM5')).toBeUndefined();
});

test('with no clue in its name, an output is offered the unlinked, then its own kind, by latest use', () => {
    expect(order(DONGLE)).toEqual(['spare', 'jack', 'buds', 'sony']);
    expect(order(bluetooth('New'))).toEqual(['spare', 'buds', 'sony', 'jack']);
});

test('a known device name comes first, then a model that the name matches', () => {
    expect(order(bluetooth('New'), true)[0]).toBe('sony');
    expect(order({ ...bluetooth('Buds'), key: 'bluetooth:LE' }, true)).toEqual(['buds', 'sony', 'spare', 'jack']);
});

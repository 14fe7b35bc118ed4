import { mergePlan } from './planSounds';
import { planWith } from '../../rules/testing/vectors';

const held = planWith();

test('an owner that is not ready keeps its own tables, and one that is ready gets the new ones', () => {
    const { sounds } = mergePlan(held, planWith({ sounds: { hd600: held.sounds.buds } }));
    expect(sounds).toEqual({ ...held.sounds, hd600: held.sounds.buds });
});

test('a new owner borrows no tables', () => {
    const { sounds } = mergePlan(held, planWith({ sounds: {}, 'eras.0.outputs.2.headphoneId': 'new' }));
    expect(Object.keys(sounds).sort()).toEqual(['hd600', 'uncorrected', 'xm4']);
});

test('the rules come from the new plan alone', () => {
    expect(mergePlan(held, planWith({ silentKeys: [] })).silentKeys).toEqual([]);
    expect(mergePlan(null, held)).toMatchObject(held);
});

test('a key goes with its tables', () => {
    const keyed = planWith({ fitKeys: { xm4: 'a', hd600: 'b', buds: 'c', uncorrected: 'd' } });
    const { hd600, uncorrected } = held.sounds;
    const next = planWith({
        sounds: { hd600, uncorrected },
        fitKeys: { hd600: 'e', xm4: 'f' },
        'eras.0.outputs.2.headphoneId': 'new',
    });
    expect(mergePlan(keyed, next).fitKeys).toEqual({ xm4: 'a', hd600: 'e' });
});

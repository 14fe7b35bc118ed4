import { toneGainDb } from '../../dsp/testing/render';
import { CORRECTIONS, soundOf, soundSettingsOf } from '../../dsp/testing/soundSettings';
import { dippedSound, remediesOf } from './earCheck';

test('the dip is the same tone, 20 dB down', () => {
    const sound = soundOf(soundSettingsOf({ filters: CORRECTIONS.hd600 }), 'basic');
    const { effect } = dippedSound(sound);
    for (const hz of [60, 1000, 8000])
        expect(toneGainDb(effect, hz) - toneGainDb(sound.effect, hz)).toBeCloseTo(-20, 1);
});

test('only remedies that can apply are offered', () => {
    expect(remediesOf('basic', 'wired')).toEqual(['otherEffects']);
    expect(remediesOf('full', 'bluetooth')).toEqual(['basicEngine', 'otherEffects', 'offload']);
});

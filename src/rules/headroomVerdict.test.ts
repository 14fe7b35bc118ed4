import { gainToDb } from '../dsp/curves/decibels';
import { describeHeadroom } from '../dsp/levels/headroom';
import { EVERYDAY, soundOf, soundSettingsOf } from '../dsp/testing/soundSettings';
import type { SoundSettings } from '../types/sound';
import { headroomVerdict, isSilence } from './headroomVerdict';

const verdictOf = (changes: Partial<SoundSettings>, isApplied = true) => {
    const soundSettings = soundSettingsOf({ hasLimiter: true, ...changes });
    return headroomVerdict(describeHeadroom(soundSettings, EVERYDAY, soundOf(soundSettings, 'full'), 48000), isApplied);
};

test.each([true, false])('a flat sound is at full volume (limiter %s)', (hasLimiter) => {
    expect(verdictOf({ hasLimiter }).kind).toBe('untouched');
});

test('every band at +12 is turned down by 12 dB', () => {
    expect(verdictOf({ bands: Array(10).fill(12) })).toEqual({ kind: 'turnedDown', totalDb: expect.closeTo(12, 0) });
});

test('a sound that is not applied is neither turned down nor at risk', () => {
    const bands = [12, 0, 0, 0, 0, 0, 0, -12, 0, 0];
    for (const hasLimiter of [true, false]) expect(verdictOf({ bands, hasLimiter }, false).kind).toBe('notApplied');
});

test('the meter tells silence from the quietest 16-bit sound', () => {
    expect([0, 2 ** -15].map((peak) => isSilence(gainToDb(peak)))).toEqual([true, false]);
});

test('a cut is at risk only with the limiter off', () => {
    const bands = [0, 0, 0, 0, 0, 0, 0, -12, 0, 0];
    expect([verdictOf({ bands }).kind, verdictOf({ bands, hasLimiter: false }).kind]).toEqual(['turnedDown', 'atRisk']);
});

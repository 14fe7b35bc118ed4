import { compareGapDb } from '../../../dsp/testing/compareGap';
import { render } from '../../../dsp/testing/render';
import { peakDb, rmsDb } from '../../../dsp/testing/signals';
import { CORRECTIONS, soundOf, soundSettingsOf } from '../../../dsp/testing/soundSettings';
import { renderSampleLoop } from './sampleLoop';

const channels = renderSampleLoop();

test('is mastered to about −10 dB RMS without clipping', () => {
    for (const samples of channels) {
        expect(Math.abs(rmsDb(samples) + 10)).toBeLessThan(0.5);
        expect(peakDb(samples)).toBeLessThan(-0.3);
    }
});

test('loops without a click', () => {
    for (const samples of channels) expect(Math.abs(samples[0] - samples.at(-1)!)).toBeLessThan(0.05);
});

test.each(Object.entries(CORRECTIONS))('stays under the ceiling with the %s correction', (_, filters) => {
    expect(peakDb(render(soundOf(soundSettingsOf({ filters }), 'full').effect, channels[0]))).toBeLessThanOrEqual(-0.1);
});

test.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9])(
    'is typical enough of music for Compare to be fair with band %i at +12',
    (boosted) => {
        const bands = Array.from({ length: 10 }, (_, band) => (band === boosted ? 12 : 0));
        const sound = soundOf(soundSettingsOf({ filters: CORRECTIONS.hd600, bands }), 'full');
        expect(Math.abs(compareGapDb(sound, channels[0]))).toBeLessThan(1);
    },
);

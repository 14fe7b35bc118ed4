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

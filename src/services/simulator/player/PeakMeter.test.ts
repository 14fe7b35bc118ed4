import { PeakMeter } from './PeakMeter';

const TENTH = 4800;

const block = (...samples: number[]) => Float32Array.from({ length: TENTH }, (_, index) => samples[index] ?? 0);

test('reads ten times a second', () => {
    const meter = new PeakMeter();
    const readings = Array.from({ length: 375 }, () => meter.measure([new Float32Array(128)]));
    expect(readings.filter(Boolean)).toHaveLength(10);
});

test('the peak is of the last reading alone, and the count runs on until it is restarted', () => {
    const meter = new PeakMeter();
    expect(meter.measure([block(1, -2), block(1.01)])).toEqual({ peakDb: expect.closeTo(6.02), clippedSamples: 2 });
    expect(meter.measure([block(0.5), block()])).toEqual({ peakDb: expect.closeTo(-6.02), clippedSamples: 2 });
    meter.restartCount();
    expect(meter.measure([block(), block()])?.clippedSamples).toBe(0);
});

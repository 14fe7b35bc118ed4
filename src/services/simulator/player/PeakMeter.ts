import { gainToDb } from '../../../dsp/curves/decibels';
import type { MeterReading } from '../../../types/audio';
import { SAMPLE_RATE } from './protocol';

const READING_FRAMES = SAMPLE_RATE / 10;

/** The highest sample of each tenth of a second, and a running count of those over full scale. */
export class PeakMeter {
    private peak = 0;
    private frames = 0;
    private clippedSamples = 0;

    restartCount(): void {
        this.clippedSamples = 0;
    }

    /** Returns a reading whenever one is due. */
    measure(channels: Float32Array[]): MeterReading | null {
        for (const samples of channels) {
            for (let frame = 0; frame < samples.length; frame++) {
                const size = Math.abs(samples[frame]);
                if (size > this.peak) this.peak = size;
                if (size > 1) this.clippedSamples++;
            }
        }
        this.frames += channels[0].length;
        if (this.frames < READING_FRAMES) return null;
        const peakDb = gainToDb(this.peak);
        this.peak = 0;
        this.frames -= READING_FRAMES;
        return { peakDb, clippedSamples: this.clippedSamples };
    }
}

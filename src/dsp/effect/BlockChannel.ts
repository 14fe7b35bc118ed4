import FFT from 'fft.js';

/**
 * One channel's way into the frequency domain and back: blocks that overlap by half, under a square-root Hann window on
 * both sides. Callers change the bins below Nyquist between `analyse` and `synthesise`.
 */
export class BlockChannel {
    private readonly hop: number;
    private readonly fft: FFT;
    private readonly window: Float64Array;
    /** The previous hop, then the one being collected. */
    private readonly input: Float64Array;
    /** The finished hop being played, then the tail that waits for the next block. */
    private readonly output: Float64Array;
    private readonly windowed: Float64Array;
    /** Real and imaginary parts in turn, as are the samples of `restored`. */
    private readonly spectrum: Float64Array;
    private readonly restored: Float64Array;

    constructor(private readonly size: number) {
        this.hop = size / 2;
        this.fft = new FFT(size);
        this.window = new Float64Array(size).map((_, index) => Math.sin((Math.PI * index) / (size - 1)));
        this.input = new Float64Array(size);
        this.output = new Float64Array(size);
        this.windowed = new Float64Array(size);
        this.spectrum = new Float64Array(2 * size);
        this.restored = new Float64Array(2 * size);
    }

    /** Takes `count` samples in and gives as many out, at `offset` in the caller's arrays and `filled` in the hop. */
    exchange(source: Float32Array, sink: Float32Array, offset: number, filled: number, count: number): void {
        for (let index = 0; index < count; index++) {
            this.input[this.hop + filled + index] = source[offset + index];
            sink[offset + index] = this.output[filled + index];
        }
    }

    analyse(): void {
        for (let index = 0; index < this.size; index++) this.windowed[index] = this.input[index] * this.window[index];
        this.fft.realTransform(this.spectrum, this.windowed);
        this.input.copyWithin(0, this.hop);
    }

    shape(binGains: Float64Array): void {
        for (let part = 0; part < this.size; part++) this.spectrum[part] *= binGains[part >> 1];
    }

    scale(fromBin: number, toBin: number, gain: number): void {
        for (let part = 2 * fromBin; part < 2 * toBin; part++) this.spectrum[part] *= gain;
    }

    /** As on a phone, every bin is doubled for its mirror image, even bin 0, which has none. */
    rms(fromBin: number, toBin: number): number {
        let energy = 0;
        for (let part = 2 * fromBin; part < 2 * toBin; part++) energy += this.spectrum[part] * this.spectrum[part];
        return Math.sqrt(energy) / this.hop;
    }

    synthesise(): void {
        this.fft.completeSpectrum(this.spectrum);
        this.fft.inverseTransform(this.restored, this.spectrum);
        this.output.copyWithin(0, this.hop).fill(0, this.hop);
        for (let index = 0; index < this.size; index++) {
            this.output[index] += this.restored[2 * index] * this.window[index];
        }
    }
}

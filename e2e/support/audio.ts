// Listens to the page's audio from outside: the app has no hooks for tests.
import type { Page } from '@playwright/test';
import FFT from 'fft.js';

import { pinkNoise, TEST_RATE } from '../../src/dsp/testing/signals';
import { BROWSER_STRINGS } from '../../src/i18n/browser';

/** The test noise repeats after this many samples, so any stretch that long has its exact spectrum. */
const PERIOD = 2 ** 16;
const WAV_HEADER_BYTES = 44;

const RECORDER = `registerProcessor('recorder', class extends AudioWorkletProcessor {
    constructor({ processorOptions: { frames } }) {
        super();
        this.tracks = [0, 1, 2, 3].map(() => new Float32Array(frames));
        this.at = 0;
    }
    process(inputs) {
        // The second input is connected last.
        if (inputs[1].length === 0) return true;
        const room = this.tracks[0].length - this.at;
        inputs.flat().forEach((samples, track) => this.tracks[track].set(samples.subarray(0, room), this.at));
        this.at += inputs[1][0].length;
        if (this.at < this.tracks[0].length) return true;
        this.port.postMessage(this.tracks);
        return false;
    }
});`;

interface Taps {
    source: AudioNode;
    heard: AudioNode;
    recorderReady?: Promise<void>;
}

/** Left and right of the track itself, and of what reaches the headphones at the same moments. */
export interface Recording {
    source: Float32Array[];
    heard: Float32Array[];
}

/** Call before the page loads. It notes the playing source and the last node before the output. */
export const tapAudio = (page: Page) =>
    page.addInitScript(() => {
        const taps: Partial<Taps> = {};
        Object.assign(window, { taps });
        AudioNode.prototype.connect = new Proxy(AudioNode.prototype.connect, {
            apply: (connect, node, targets) => {
                if (node instanceof AudioBufferSourceNode) taps.source = node;
                if (targets[0] instanceof AudioDestinationNode) taps.heard = node;
                return Reflect.apply(connect, node, targets);
            },
        });
    });

/** Records on the audio thread, so that a busy machine makes it slower but drops nothing. */
export const record = (page: Page, frames = PERIOD): Promise<Recording> =>
    page.evaluate(
        async ({ frames, code }) => {
            const { taps } = window as unknown as { taps: Taps };
            const { source, heard } = taps;
            const url = URL.createObjectURL(new Blob([code], { type: 'text/javascript' }));
            await (taps.recorderReady ??= heard.context.audioWorklet.addModule(url));
            const recorder = new AudioWorkletNode(heard.context, 'recorder', {
                numberOfInputs: 2,
                numberOfOutputs: 0,
                channelCount: 2,
                channelCountMode: 'explicit',
                processorOptions: { frames },
            });
            source.connect(recorder, 0, 0);
            heard.connect(recorder, 0, 1);
            const tracks = await new Promise<Float32Array[]>((resolve) => {
                recorder.port.onmessage = ({ data }) => resolve(data);
            });
            source.disconnect(recorder);
            heard.disconnect(recorder);
            return { source: tracks.slice(0, 2), heard: tracks.slice(2) };
        },
        { frames, code: RECORDER },
    );

/** A mono WAV file of 32-bit floats. */
const wavOf = (samples: Float32Array): Buffer => {
    const header = Buffer.alloc(WAV_HEADER_BYTES);
    header.write('RIFF', 0);
    header.writeUInt32LE(WAV_HEADER_BYTES - 8 + samples.byteLength, 4);
    header.write('WAVEfmt ', 8);
    header.writeUInt32LE(16, 16); // Size of the format chunk
    header.writeUInt16LE(3, 20); // Floating point
    header.writeUInt16LE(1, 22); // Channels
    header.writeUInt32LE(TEST_RATE, 24);
    header.writeUInt32LE(TEST_RATE * samples.BYTES_PER_ELEMENT, 28);
    header.writeUInt16LE(samples.BYTES_PER_ELEMENT, 32);
    header.writeUInt16LE(8 * samples.BYTES_PER_ELEMENT, 34);
    header.write('data', 36);
    header.writeUInt32LE(samples.byteLength, 40);
    return Buffer.concat([header, Buffer.from(samples.buffer)]);
};

export const pinkNoiseWav = (levelDb = -20): Buffer => wavOf(pinkNoise(1, levelDb, PERIOD));

/** Picks a file in the player on Home: these bytes under that name, or else the file at that path. */
export const chooseFile = async (page: Page, name: string, buffer?: Buffer) => {
    const chooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: BROWSER_STRINGS.player.chooseFile }).click();
    await (await chooser).setFiles(buffer ? { name, mimeType: 'audio/wav', buffer } : name);
};

const bandLevelsDb = (samples: Float32Array, frequenciesHz: number[]): number[] => {
    const spectrum = new Float64Array(2 * PERIOD);
    new FFT(PERIOD).realTransform(spectrum, samples);
    const binOf = (hz: number) => Math.round((hz * PERIOD) / TEST_RATE);
    return frequenciesHz.map((hz) => {
        const band = spectrum.subarray(2 * binOf(hz / 2 ** (1 / 24)), 2 * binOf(hz * 2 ** (1 / 24)) + 2);
        return 10 * Math.log10(band.reduce((power, part) => power + part * part, 0));
    });
};

/** The left channel's gain in a twelfth of an octave around each frequency, while `pinkNoiseWav` plays. */
export const gainsDb = ({ source, heard }: Recording, frequenciesHz: number[]): number[] => {
    const sourceDb = bandLevelsDb(source[0], frequenciesHz);
    return bandLevelsDb(heard[0], frequenciesHz).map((heardDb, index) => heardDb - sourceDb[index]);
};

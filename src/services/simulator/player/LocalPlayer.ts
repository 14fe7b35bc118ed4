import { createStore } from 'zustand/vanilla';

import { dbToGain } from '../../../dsp/curves/decibels';
import type { MeterReading } from '../../../types/audio';
import type { Effect } from '../../../types/sound';
import { effectAfter } from '../effectAfter';
import type { EffectCommand } from '../ports';
import { Playback } from './Playback';
import { CHANNEL_COUNT, SAMPLE_RATE } from './protocol';
import { renderSampleLoop } from './sampleLoop';

/** A file is decoded whole, to over ten times its size. */
export const MAX_FILE_MB = 100;

const WORKLET_URL = '/generated/effectWorklet.js';
const VOLUME_GLIDE_SECONDS = 0.05;

export type PlayerProblem = { kind: 'noAudio' } | { kind: 'undecodable' | 'tooLarge'; fileName: string };

export interface PlayerState {
    /** Null for the built-in sample. */
    fileName: string | null;
    isPlaying: boolean;
    isLoading: boolean;
    problem: PlayerProblem | null;
}

const sampleBuffer = (): AudioBuffer => {
    const channels = renderSampleLoop();
    const buffer = new AudioBuffer({
        length: channels[0].length,
        numberOfChannels: CHANNEL_COUNT,
        sampleRate: SAMPLE_RATE,
    });
    channels.forEach((samples, channel) => buffer.getChannelData(channel).set(samples));
    return buffer;
};

/** Stands in for other apps' audio: loops one track through the effect, then the phone's volume. */
export class LocalPlayer {
    readonly store = createStore<PlayerState>(() => ({
        fileName: null,
        isPlaying: false,
        isLoading: false,
        problem: null,
    }));
    readonly meter = createStore<MeterReading | null>(() => null);
    private volume: GainNode | null = null;
    private playback: Playback | null = null;
    private buffer: AudioBuffer | null = null;
    private effect: Effect | null = null;
    private positionSeconds = 0;
    private requestCount = 0;

    constructor(private volumeDb: number) {}

    /** Carries on where it paused. */
    play(): Promise<void> {
        const { fileName } = this.store.getState();
        return this.start(fileName, async () => this.buffer ?? sampleBuffer());
    }

    playSample(): Promise<void> {
        return this.start(null, async () => sampleBuffer());
    }

    playFile(file: File): Promise<void> {
        const fileName = file.name;
        return this.start(fileName, async (context) => {
            if (file.size > MAX_FILE_MB * 1e6) return { kind: 'tooLarge', fileName };
            return file
                .arrayBuffer()
                .then((bytes) => context.decodeAudioData(bytes))
                .catch(() => ({ kind: 'undecodable', fileName }));
        });
    }

    pause(): void {
        this.requestCount++;
        this.stopPlayback();
        this.store.setState({ isPlaying: false, isLoading: false });
    }

    setVolume(volumeDb: number): void {
        if (volumeDb === this.volumeDb) return;
        this.volumeDb = volumeDb;
        this.volume?.gain.setTargetAtTime(dbToGain(volumeDb), this.volume.context.currentTime, VOLUME_GLIDE_SECONDS);
    }

    applyEffect(command: EffectCommand): void {
        this.effect = effectAfter(this.effect, command);
        this.playback?.send(command);
    }

    /** What plays now goes on until the next track is ready, and the latest request wins. */
    private async start(
        fileName: string | null,
        load: (context: BaseAudioContext) => Promise<AudioBuffer | PlayerProblem>,
    ): Promise<void> {
        const request = ++this.requestCount;
        this.store.setState({ isLoading: true, problem: null });
        try {
            const output = await this.openOutput();
            const loaded = await load(output.context);
            if (request !== this.requestCount) return;
            if (loaded instanceof AudioBuffer) {
                this.startPlayback(output, loaded);
                this.store.setState({ fileName, isPlaying: true, isLoading: false });
            } else {
                this.store.setState({ problem: loaded, isLoading: false });
            }
        } catch (error) {
            this.fail(error);
        }
    }

    /** Waits for the first press, because a browser lets only a user's action start audio. */
    private async openOutput(): Promise<GainNode> {
        if (!this.volume) {
            const context = new AudioContext({ sampleRate: SAMPLE_RATE, latencyHint: 'playback' });
            this.volume = new GainNode(context, { gain: dbToGain(this.volumeDb) });
            this.volume.connect(context.destination);
        }
        const context = this.volume.context as AudioContext;
        // A module that is already there is not loaded again.
        await Promise.all([context.resume(), context.audioWorklet.addModule(WORKLET_URL)]);
        return this.volume;
    }

    private startPlayback(output: GainNode, buffer: AudioBuffer): void {
        this.stopPlayback();
        this.playback = new Playback(output, {
            buffer,
            fromSeconds: buffer === this.buffer ? this.positionSeconds : 0,
            effect: this.effect,
            onReading: (reading) => this.meter.setState(reading, true),
            onFailure: () => this.fail('The audio thread stopped.'),
        });
        this.buffer = buffer;
    }

    private stopPlayback(): void {
        if (this.playback) this.positionSeconds = this.playback.stop();
        this.playback = null;
        this.meter.setState(null, true);
    }

    private fail(cause: unknown): void {
        console.error('[LocalPlayer]', cause);
        this.pause();
        this.store.setState({ problem: { kind: 'noAudio' } });
    }
}

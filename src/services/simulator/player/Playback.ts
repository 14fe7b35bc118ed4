import type { MeterReading } from '../../../types/audio';
import type { Effect } from '../../../types/sound';
import { CHANNEL_COUNT, PROCESSOR_NAME } from './protocol';
import type { WorkletMessage, WorkletOptions } from './protocol';

/** Starting or stopping mid-waveform would click. */
const FADE_SECONDS = 0.03;

export interface PlaybackOptions {
    buffer: AudioBuffer;
    fromSeconds: number;
    effect: Effect | null;
    onReading: (reading: MeterReading) => void;
    onFailure: () => void;
}

/** One stretch of playing, from play to pause: a looping source, the effect, and a fade at either end. */
export class Playback {
    private readonly source: AudioBufferSourceNode;
    private readonly worklet: AudioWorkletNode;
    private readonly fader: GainNode;
    private readonly zeroTime: number;
    private readonly duration: number;

    constructor(output: AudioNode, { buffer, fromSeconds, effect, onReading, onFailure }: PlaybackOptions) {
        const { context } = output;
        this.source = new AudioBufferSourceNode(context, { buffer, loop: true });
        this.worklet = new AudioWorkletNode(context, PROCESSOR_NAME, {
            // Mixes mono and surround files to stereo.
            channelCount: CHANNEL_COUNT,
            channelCountMode: 'explicit',
            outputChannelCount: [CHANNEL_COUNT],
            processorOptions: { effect } satisfies WorkletOptions,
        });
        this.worklet.port.onmessage = ({ data }: MessageEvent<MeterReading>) => onReading(data);
        this.worklet.onprocessorerror = onFailure;
        this.fader = new GainNode(context, { gain: 0 });
        this.fader.gain.setTargetAtTime(1, context.currentTime, FADE_SECONDS / 5);
        this.source.connect(this.worklet).connect(this.fader).connect(output);
        this.source.start(0, fromSeconds);
        this.zeroTime = context.currentTime - fromSeconds;
        this.duration = buffer.duration;
    }

    send(message: WorkletMessage): void {
        this.worklet.port.postMessage(message);
    }

    /** Returns the place in the track, in seconds. */
    stop(): number {
        const { currentTime } = this.source.context;
        this.worklet.port.onmessage = null;
        this.fader.gain.setTargetAtTime(0, currentTime, FADE_SECONDS / 5);
        this.source.onended = () => {
            this.send({ kind: 'stop' });
            this.fader.disconnect();
        };
        this.source.stop(currentTime + FADE_SECONDS);
        return (currentTime - this.zeroTime) % this.duration;
    }
}

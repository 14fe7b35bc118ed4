// Runs on the audio thread. scripts/web/buildWorklet.js bundles it; the app itself never imports it.
import { EffectStage } from './EffectStage';
import { PeakMeter } from './PeakMeter';
import { CHANNEL_COUNT, PROCESSOR_NAME } from './protocol';
import type { WorkletMessage, WorkletOptions } from './protocol';

// TypeScript's DOM library leaves out the audio thread's globals.
declare class AudioWorkletProcessor {
    readonly port: MessagePort;
}
declare const registerProcessor: (name: string, processor: typeof EffectWorklet) => void;

class EffectWorklet extends AudioWorkletProcessor {
    private readonly stage: EffectStage;
    private readonly meter = new PeakMeter();
    private isStopped = false;

    constructor({ processorOptions }: { processorOptions: WorkletOptions }) {
        super();
        this.stage = new EffectStage(processorOptions.effect);
        this.port.onmessage = ({ data }: MessageEvent<WorkletMessage>) => {
            if (data.kind === 'stop') this.isStopped = true;
            else this.stage.apply(data);
            this.meter.restartCount();
        };
    }

    process([input]: Float32Array[][], [output]: Float32Array[][]): boolean {
        // The input has no channels before its source starts and after it ends.
        if (input.length === CHANNEL_COUNT) {
            this.stage.process(input, output);
            const reading = this.meter.measure(output);
            if (reading) this.port.postMessage(reading);
        }
        return !this.isStopped;
    }
}

registerProcessor(PROCESSOR_NAME, EffectWorklet);

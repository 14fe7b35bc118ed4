import { EffectProcessor } from '../../../dsp/effect/EffectProcessor';
import type { Effect } from '../../../types/sound';
import { clamp } from '../../../utils/numbers';
import { effectAfter } from '../effectAfter';
import type { EffectCommand } from '../ports';
import { CHANNEL_COUNT, SAMPLE_RATE } from './protocol';

/** A new effect is silent until its first block is full, which takes the full engine 43 ms. */
const WARM_UP_FRAMES = 0.05 * SAMPLE_RATE;
const FADE_FRAMES = 0.05 * SAMPLE_RATE;

const processorFor = (effect: Effect | null): EffectProcessor | null =>
    effect && new EffectProcessor(effect, SAMPLE_RATE, CHANNEL_COUNT);

const run = (processor: EffectProcessor | null, inputs: Float32Array[], outputs: Float32Array[]): void => {
    if (processor) processor.process(inputs, outputs);
    else outputs.forEach((output, channel) => output.set(inputs[channel]));
};

/** The effect, or a plain wire while there is none. Their delays differ, so a swap is cross-faded to avoid a click. */
export class EffectStage {
    private processor: EffectProcessor | null;
    private outgoing: EffectProcessor | null = null;
    private framesSinceSwap = Infinity;
    private scratch: Float32Array[] = [];

    constructor(private effect: Effect | null) {
        this.processor = processorFor(effect);
    }

    apply(command: EffectCommand): void {
        this.effect = effectAfter(this.effect, command);
        if (command.kind === 'write') {
            if (this.effect) this.processor?.setEffect(this.effect);
            return;
        }
        // Until the warm-up ends, the outgoing one is still all that is heard.
        if (this.framesSinceSwap > WARM_UP_FRAMES) this.outgoing = this.processor;
        this.processor = processorFor(this.effect);
        this.framesSinceSwap = 0;
    }

    process(inputs: Float32Array[], outputs: Float32Array[]): void {
        run(this.processor, inputs, outputs);
        if (this.framesSinceSwap < WARM_UP_FRAMES + FADE_FRAMES) this.blendOutgoing(inputs, outputs);
    }

    private blendOutgoing(inputs: Float32Array[], outputs: Float32Array[]): void {
        const frames = outputs[0].length;
        if (this.scratch[0]?.length !== frames) this.scratch = outputs.map(() => new Float32Array(frames));
        run(this.outgoing, inputs, this.scratch);
        outputs.forEach((output, channel) => {
            for (let frame = 0; frame < frames; frame++) {
                const share = clamp((this.framesSinceSwap + frame - WARM_UP_FRAMES) / FADE_FRAMES, 0, 1);
                output[frame] = share * output[frame] + (1 - share) * this.scratch[channel][frame];
            }
        });
        this.framesSinceSwap += frames;
    }
}

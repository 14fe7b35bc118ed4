import { isSameEngine, nextUpdate, restingAt } from './gain/ramp';
import type { RampState } from './gain/ramp';
import type { Sound } from '../../types/sound';
import type { EffectSink, WallClock } from './ports';

export interface EffectRequest {
    /** Null is bypass. */
    sound: Sound | null;
    withheldDb: number;
}

/** Moves the live effect toward the latest request, at the pace of the ramps. */
export class EffectDriver {
    private request: EffectRequest | null = null;
    private live: RampState | null = null;
    private isWaiting = false;

    constructor(
        private readonly clock: WallClock,
        private readonly sink: EffectSink,
    ) {}

    /** Null glides to bypass and then releases the effect. */
    want(request: EffectRequest | null): void {
        this.request = request;
        if (!this.isWaiting) this.step();
    }

    private step(): void {
        const { sound, withheldDb } = this.request ?? { sound: null, withheldDb: 0 };
        if (!this.live) {
            if (sound) this.create(restingAt(sound, withheldDb));
            return;
        }
        // As on a phone, an effect for another engine has to glide out first.
        const isLeaving = !this.request || (sound !== null && !isSameEngine(this.live.effect, sound.effect));
        const update = isLeaving ? nextUpdate(this.live, null, 0) : nextUpdate(this.live, sound, withheldDb);
        this.live = update.state;
        if (update.writes.length > 0) {
            this.sink({ kind: 'write', writes: update.writes });
            this.wait(update.waitMs);
        } else if (sound && isLeaving) {
            this.create(restingAt(sound, withheldDb));
        } else if (isLeaving) {
            this.live = null;
            this.sink({ kind: 'release' });
        }
    }

    private create(state: RampState): void {
        this.live = state;
        this.sink({ kind: 'create', effect: state.effect });
    }

    private wait(delayMs: number): void {
        this.isWaiting = true;
        this.clock.after(delayMs, () => {
            this.isWaiting = false;
            this.step();
        });
    }
}

import { UPDATE_MS } from '../../dsp/effect/engines';
import type { Effect } from '../../types/sound';
import { bypassOf, cappedAt } from './gain/levels';
import { ducked, heardEffect, rampFromBypass, rampStep } from './gain/ramp';
import type { LevelRequest, Ramp } from './gain/ramp';
import { writesBetween } from './gain/valley';
import type { EffectSink, WallClock } from './ports';
import { Timer } from './Timer';

const isSameEngine = (a: Effect, b: Effect): boolean =>
    a.frameMs === b.frameMs && a.preEq.length === b.preEq.length && a.postEq.length === b.postEq.length;

/** The effect's level without its tone. */
const flatUnder = (effect: Effect): Effect => cappedAt(bypassOf(effect), effect);

/** Brings the live effect to the latest request. It is one effect, standing for all that the player passes through. */
export class EffectDriver {
    private request: LevelRequest | null = null;
    private ramp: Ramp | null = null;
    /** The share of the level that the last mode still holds. */
    private leavingMode: Ramp | null = null;
    private live: Effect | null = null;
    private readonly pause: Timer;

    constructor(
        clock: WallClock,
        private readonly sink: EffectSink,
        private readonly onIdle: () => void,
    ) {
        this.pause = new Timer(clock, () => this.want(this.request));
    }

    get isIdle(): boolean {
        return this.ramp === null;
    }

    /** Null ramps to bypass and then releases the effect. A duck and Compare do not wait for the next update. */
    want(request: LevelRequest | null): void {
        this.request = request;
        const last = this.ramp ?? (request && rampFromBypass(request));
        if (!last) return;
        const isDue = !this.pause.isRunning;
        const moved = isDue ? rampStep(last, request) : last;
        this.ramp = request ? { ...moved, effect: ducked(moved.effect, request) } : moved;
        if (isDue) this.stepLeavingMode();
        const heard = heardEffect(this.ramp, request);
        const hasPlayed = this.play(this.leavingMode ? flatUnder(heard) : heard);
        if (!isDue) return;
        if (hasPlayed || this.leavingMode || last.glideUpdatesLeft) this.pause.restart(UPDATE_MS);
        else if (!request) this.release();
    }

    /** On a phone the two modes cross-fade: the level stays, and the tone is away until the old one has ramped out. */
    changeMode(): void {
        if (this.live) this.leavingMode = { effect: flatUnder(this.live) };
    }

    private stepLeavingMode(): void {
        const next = this.leavingMode && rampStep(this.leavingMode, null);
        this.leavingMode = next?.effect.inputGainDb.some((db) => db < 0) ? next : null;
    }

    private play(effect: Effect): boolean {
        const writes = this.live && isSameEngine(this.live, effect) ? writesBetween(this.live, effect) : null;
        if (writes?.length === 0) return false;
        this.live = effect;
        this.sink(writes ? { kind: 'write', writes } : { kind: 'create', effect });
        return true;
    }

    private release(): void {
        this.ramp = this.live = null;
        this.sink({ kind: 'release' });
        this.onIdle();
    }
}

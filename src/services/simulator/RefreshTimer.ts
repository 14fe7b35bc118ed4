import type { Plan } from '../../types/plan';
import { MINUTE_MS } from '../../utils/time';
import type { WallClock } from './ports';
import { Timer } from './Timer';

/** Connections flap, so the service waits for the phone to be still. */
export const SETTLE_MS = 400;
const LONGEST_SETTLE_MS = 1200;

/** Decides when to read the phone again: once its changes settle, each minute, and when a period ends. */
export class RefreshTimer {
    private readonly quiet: Timer;
    private readonly patience: Timer;
    private readonly nextCheck: Timer;

    constructor(clock: WallClock, onSettled: () => void, onTime: () => void) {
        const settle = (): void => {
            this.quiet.cancel();
            this.patience.cancel();
            onSettled();
        };
        this.quiet = new Timer(clock, settle);
        this.patience = new Timer(clock, settle);
        this.nextCheck = new Timer(clock, onTime);
    }

    watch(plan: Plan | null, nowMs: number): void {
        const waitsMs = plan?.eras.map(({ untilMs }) => (untilMs ?? Infinity) - nowMs).filter((ms) => ms > 0) ?? [];
        this.nextCheck.restart(Math.min(MINUTE_MS - (nowMs % MINUTE_MS), ...waitsMs));
    }

    stopWatching(): void {
        for (const timer of [this.quiet, this.patience, this.nextCheck]) timer.cancel();
    }

    onPhoneChanged(): void {
        if (!this.nextCheck.isRunning) return;
        this.quiet.restart(SETTLE_MS);
        if (!this.patience.isRunning) this.patience.restart(LONGEST_SETTLE_MS);
    }
}

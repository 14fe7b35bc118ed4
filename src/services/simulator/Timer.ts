import type { WallClock } from './ports';

/** One task that is due at most once. */
export class Timer {
    private stop: (() => void) | null = null;

    constructor(
        private readonly clock: WallClock,
        private readonly onDue: () => void,
    ) {}

    get isRunning(): boolean {
        return this.stop !== null;
    }

    restart(delayMs: number): void {
        this.cancel();
        this.stop = this.clock.after(delayMs, () => {
            this.stop = null;
            this.onDue();
        });
    }

    cancel(): void {
        this.stop?.();
        this.stop = null;
    }
}

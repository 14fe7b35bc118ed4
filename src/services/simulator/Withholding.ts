import type { Effect } from '../../types/sound';
import { eachEar, ROUNDING_DB } from './gain/levels';
import type { EarsDb } from './gain/levels';
import { NONE_WITHHELD, withheldAfterEdit, withheldAfterEvent } from './gain/withheldGain';
import type { WallClock } from './ports';
import type { Selection } from './Selection';
import { Timer } from './Timer';

/** 1 dB a second. */
const RETURN_STEP_DB = 0.1;
const RETURN_STEP_MS = 100;

/** Longer than any gap between tracks. */
const LONG_SILENCE_MS = 10_000;

/** Keeps back the rises that nobody asked for, and returns them slowly after a long silence or on another output. */
export class Withholding {
    db = NONE_WITHHELD;
    private effect: Effect | null = null;
    private volumeDb = 0;
    private isReturning = false;
    /** Null while something plays. */
    private silentSinceMs: number | null = -Infinity;
    private readonly step: Timer;

    constructor(
        private readonly clock: WallClock,
        onReturned: () => void,
    ) {
        this.step = new Timer(clock, () => {
            this.keep(eachEar((ear) => Math.min(0, this.db[ear] + RETURN_STEP_DB)));
            this.continueReturn();
            onReturned();
        });
    }

    /** Of the ear with less withheld, to a tenth. */
    get shownDb(): number {
        return Math.round(Math.max(...this.db) * 10) / 10 || 0;
    }

    follow(selection: Selection, isHeard: boolean, isEdit: boolean): void {
        const next = selection.sound?.effect ?? null;
        if (!isHeard) this.keep(NONE_WITHHELD);
        else if (isEdit) this.keep(withheldAfterEdit(this.db, this.effect, next));
        else this.keep(withheldAfterEvent(this.db, this.effect, next, this.volumeDb, selection.volumeDb));
        this.remember(selection);
    }

    /** Another output has its own sound and volume, so neither is a rise. */
    onMoved(selection: Selection): void {
        this.remember(selection);
        this.isReturning = true;
    }

    observePlayback(isPlaying: boolean): void {
        const nowMs = this.clock.nowMs();
        const sinceMs = this.silentSinceMs ?? nowMs;
        if (isPlaying && nowMs - sinceMs >= LONG_SILENCE_MS) this.isReturning = true;
        this.silentSinceMs = isPlaying ? null : sinceMs;
        this.continueReturn();
    }

    /** Gain that returned during a pause would arrive as a jump. */
    private continueReturn(): void {
        if (!this.isReturning || this.silentSinceMs !== null) this.step.cancel();
        else if (!this.step.isRunning) this.step.restart(RETURN_STEP_MS);
    }

    private remember({ sound, volumeDb }: Selection): void {
        this.effect = sound?.effect ?? null;
        this.volumeDb = volumeDb;
    }

    /** A newly withheld rise ends a return. */
    private keep(nextDb: EarsDb): void {
        const hasGrown = nextDb.some((db, ear) => db < this.db[ear] - ROUNDING_DB);
        if (hasGrown || nextDb.every((db) => db === 0)) this.isReturning = false;
        this.db = nextDb;
    }
}

import { DIP_MS } from '../../../types/audio';
import type { WallClock } from '../ports';
import { Timer } from '../Timer';
import { eachEar } from './levels';
import type { EarsDb } from './levels';

/** Too deep to miss, and back in four seconds at the pace of any rise. */
const DIP_DB = -15;

/** The check by ear. Its end is timed here, so that it does not depend on the app. Dip.kt is the twin. */
export class Dip {
    private readonly end: Timer;

    constructor(clock: WallClock, onEnd: () => void) {
        this.end = new Timer(clock, onEnd);
    }

    start(): void {
        this.end.restart(DIP_MS);
    }

    addedTo(earsDb: EarsDb): EarsDb {
        return this.end.isRunning ? eachEar((ear) => earsDb[ear] + DIP_DB) : earsDb;
    }
}

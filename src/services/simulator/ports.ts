// What the simulated phone needs from outside, so that it runs in a test as it does in a page.
import type { Write } from './gain/writes';
import type { Effect } from '../../types/sound';

export interface WallClock {
    nowMs: () => number;
    /** Minutes east of UTC at that moment. */
    utcOffsetMinutes: (atMs: number) => number;
    /** Returns what cancels it. */
    after: (delayMs: number, onDue: () => void) => () => void;
}

/** The part of `localStorage` in use. Any call may throw. */
export interface TextStorage {
    getItem: (key: string) => string | null;
    setItem: (key: string, text: string) => void;
    removeItem: (key: string) => void;
}

/** `create` also replaces a live effect. */
export type EffectCommand =
    { kind: 'create'; effect: Effect } | { kind: 'write'; writes: Write[] } | { kind: 'release' };

export type EffectSink = (command: EffectCommand) => void;

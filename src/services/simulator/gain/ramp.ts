// Moves a live effect from one sound to the next. Ramp.kt does the same, and the shared vectors hold both to it.
//
// A driver creates its effect from `restingAt(sound, withheldDb).effect` and keeps that state. Whenever the request changes,
// and it is not already waiting, it calls `nextUpdate` with the latest request, makes the writes in order (`applyWrite`
// in writes.ts does so on a plain Effect), keeps `update.state`, waits `update.waitMs` and calls again.
// An update without writes ends the loop, and the effect may then be released if the request was Off. A sound for another
// engine takes a new effect, which is the driver's business. `withheldDb` comes from withheldGain.ts, and is 0 for Off.
import { UPDATE_MS } from '../../../dsp/effect/engines';
import { withFlatEq } from '../../../dsp/effect/flatEq';
import type { Effect, Sound } from '../../../types/sound';
import { speechGainDb } from './gains';
import { turnedDown, valleyBetween } from './valley';
import { changedParts, type Write } from './writes';

const RAMP_UPDATES = 20;
/** A larger rise is spread over a second. */
const JUMP_DB = 3;
/** Keeps rounding from adding an update to a ramp. */
const ARRIVED_DB = 1e-6;

export interface RampState {
    effect: Effect;
    levelDb: number;
    /** The rise per update while a ramp runs, else 0. */
    riseDb: number;
}

export interface Update {
    writes: Write[];
    state: RampState;
    waitMs: number;
}

export type Goal = Pick<Sound, 'effect' | 'levelDb'>;

export const bypassOf = (effect: Effect): Goal => ({
    effect: { ...withFlatEq(effect), inputGainDb: [0, 0], limiter: null },
    levelDb: 0,
});

export const isSameEngine = (a: Effect, b: Effect): boolean =>
    a.frameMs === b.frameMs && a.preEq.length === b.preEq.length && a.postEq.length === b.postEq.length;

export const restingAt = ({ effect, levelDb }: Goal, withheldDb: number): RampState => ({
    effect: { ...effect, inputGainDb: turnedDown(effect.inputGainDb, -withheldDb) },
    levelDb: levelDb + withheldDb,
    riseDb: 0,
});

/** The larger rise of the level and of speech, which gains the whole preamp when a bass boost ends. */
const gapDbOf = (now: RampState, target: RampState): number => {
    const levelGapDb = target.levelDb - now.levelDb;
    // Compare's two sounds are matched in level, and a ramp between them would spoil that.
    if (Math.abs(levelGapDb) < ARRIVED_DB) return 0;
    return Math.max(levelGapDb, speechGainDb(target.effect) - speechGainDb(now.effect));
};

/** The tone changes at once and only the input gain ramps, which keeps a ramp to one write an update. */
const stepToward = (now: RampState, goal: Goal, withheldDb: number): RampState => {
    const target = restingAt(goal, withheldDb);
    const gapDb = gapDbOf(now, target);
    const riseDb = Math.max(now.riseDb, gapDb / RAMP_UPDATES);
    const isGradual = (now.riseDb > 0 || gapDb > JUMP_DB) && gapDb > riseDb + ARRIVED_DB;
    return isGradual ? { ...restingAt(goal, withheldDb - gapDb + riseDb), riseDb } : target;
};

/** The sound is for this effect's engine, or null for bypass. */
export const nextUpdate = (now: RampState, wanted: Sound | null, withheldDb: number): Update => {
    const state = stepToward(now, wanted ?? bypassOf(now.effect), withheldDb);
    const valley = valleyBetween(now.effect, state.effect);
    const writes = [...changedParts(now.effect, valley), ...changedParts(valley, state.effect)];
    return { writes, state, waitMs: writes.length === 0 ? 0 : UPDATE_MS };
};

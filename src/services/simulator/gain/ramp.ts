// Moves the level from one sound to the next. Ramp.kt does the same, and the shared vectors hold both to it.
import type { Effect, Sound } from '../../../types/sound';
import { bypassOf, eachEar, cappedAt, riseDb, shifted } from './levels';
import type { EarsDb } from './levels';

/** Just under 4 dB a second. */
const RISE_PER_UPDATE_DB = 0.19;
const GLIDE_UPDATES = 6;

/** Half of an update's rise, for a master 10 dB over the limiter's threshold. */
const RATIO_PER_UPDATE = 0.01;
/** A harder limiter only catches beats, and holds nothing down between them. */
const MAX_GENTLE_RATIO = 2;

export interface LevelRequest {
    sound: Sound;
    withheldDb: EarsDb;
    /** The sounds of the output that the audio may be moving to. */
    ceilings: Sound[];
    compared: Sound | null;
}

export interface Ramp {
    /** What plays but for Compare. */
    effect: Effect;
    glideUpdatesLeft?: number;
}

export const ducked = (effect: Effect, { ceilings, withheldDb }: LevelRequest): Effect =>
    ceilings.reduce((lowest, ceiling) => cappedAt(lowest, shifted(ceiling.effect, withheldDb)), effect);

/** Where On starts. */
export const rampFromBypass = (request: LevelRequest): Ramp => ({
    effect: ducked(bypassOf(request.sound.effect), request),
    glideUpdatesLeft: GLIDE_UPDATES,
});

/** The goal with the present limiter loosened by one step, or null if the goal's is within reach. */
const loosenedToward = (goal: Effect, { limiter }: Effect): Effect | null => {
    if (!limiter || limiter.ratio > MAX_GENTLE_RATIO) return null;
    const ratio = limiter.ratio - RATIO_PER_UPDATE;
    if (ratio <= (goal.limiter?.ratio ?? 1)) return null;
    return { ...goal, limiter: { ...limiter, ratio, postGainDb: goal.limiter?.postGainDb ?? 0 } };
};

/**
 * One update toward the request, or toward bypass for null. Tone and falls come at once. The input gain ramps, at half
 * pace while the limiter lets go of a hot master. On glides down flat first, since the tone needs its whole preamp.
 */
export const rampStep = ({ effect, glideUpdatesLeft = 0 }: Ramp, request: LevelRequest | null): Ramp => {
    const goal = request ? ducked(shifted(request.sound.effect, request.withheldDb), request) : bypassOf(effect);
    const isGliding = glideUpdatesLeft > 0 && request?.compared === null;
    if (!isGliding) {
        const loosened = loosenedToward(goal, effect);
        return { effect: cappedAt(loosened ?? goal, effect, RISE_PER_UPDATE_DB / (loosened ? 2 : 1)) };
    }
    const gapDb = riseDb(effect, goal);
    const fallDb = eachEar((ear) => Math.min(0, gapDb[ear]) / (glideUpdatesLeft + 1));
    return { effect: shifted(effect, fallDb), glideUpdatesLeft: glideUpdatesLeft - 1 };
};

/** Compare swaps in and out at once, as far under its own level as the ramp is under the plan's. */
export const heardEffect = ({ effect }: Ramp, request: LevelRequest | null): Effect => {
    if (!request?.compared) return effect;
    const { sound, compared } = request;
    // The app may have matched it to a louder sound that has just ended.
    const excessDb = Math.max(0, compared.levelDb - sound.levelDb);
    const lagDb = riseDb(sound.effect, effect);
    return shifted(
        compared.effect,
        eachEar((ear) => Math.min(0, lagDb[ear]) - excessDb),
    );
};

import type { Sound } from '../../types/sound';

/**
 * The attenuation (0 or less) to keep when the plan's sound changes while something plays. A null sound is bypass.
 *
 * An automatic change is held to the level heard before it. The user's own change adds no hold and keeps the old one,
 * less what the new sound is quieter by itself. The driver resets the hold to 0 when playback pauses, the volume is
 * touched, the route changes or the effect is switched off.
 */
export const heldAfter = (heldDb: number, before: Sound | null, after: Sound | null, isAutomatic: boolean): number => {
    const riseDb = (after?.levelDb ?? 0) - (before?.levelDb ?? 0);
    return Math.min(0, heldDb - (isAutomatic ? riseDb : Math.min(0, riseDb)));
};

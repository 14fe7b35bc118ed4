import type { Sound } from '../../../types/sound';
import { nextUpdate, restingAt, type Update } from '../gain/ramp';

/** Every update that writes something on the way from one sound to another. */
export const updatesBetween = (from: Sound, to: Sound | null, withheldDb = 0): Update[] => {
    const updates: Update[] = [];
    let update = nextUpdate(restingAt(from, 0), to, withheldDb);
    while (update.writes.length > 0) {
        if (updates.push(update) > 100) throw new Error('The ramp does not end.');
        update = nextUpdate(update.state, to, withheldDb);
    }
    return updates;
};

// The gain kept back from each ear, 0 or less, so that nothing gets louder unasked. WithheldGain.kt is the twin.
import type { Effect } from '../../../types/sound';
import { bypassOf, eachEar, riseDb } from './levels';
import type { EarsDb } from './levels';

export const MUTED_DB = -80;
export const NONE_WITHHELD: EarsDb = [0, 0];

/** A null effect is bypass. */
const riseBetween = (from: Effect | null, to: Effect | null): EarsDb => {
    const either = from ?? to;
    return either ? riseDb(from ?? bypassOf(either), to ?? bypassOf(either)) : [0, 0];
};

/** The user's change withholds nothing more, and the attenuation that it brings takes the place of what was withheld. */
export const withheldAfterEdit = (withheldDb: EarsDb, before: Effect | null, after: Effect | null): EarsDb => {
    if (withheldDb.every((db) => db === 0)) return withheldDb;
    const fallDb = riseBetween(after, before);
    return eachEar((ear) => Math.min(0, withheldDb[ear] + Math.max(0, fallDb[ear])));
};

const heardRiseDb = (soundRiseDb: number, fromVolumeDb: number, toVolumeDb: number): number => {
    const stepDb = toVolumeDb - fromVolumeDb;
    if (stepDb < 0) return Math.min(0, soundRiseDb);
    // Unmuting only undoes the loudness that muting brought.
    return fromVolumeDb <= MUTED_DB ? Math.min(stepDb, Math.max(0, soundRiseDb)) : stepDb;
};

/** Any other change keeps the level where it was, but for what a step up in volume releases. */
export const withheldAfterEvent = (
    withheldDb: EarsDb,
    before: Effect | null,
    after: Effect | null,
    fromVolumeDb: number,
    toVolumeDb: number,
): EarsDb => {
    const risesDb = riseBetween(before, after);
    return eachEar((ear) =>
        Math.min(0, withheldDb[ear] - risesDb[ear] + heardRiseDb(risesDb[ear], fromVolumeDb, toVolumeDb)),
    );
};

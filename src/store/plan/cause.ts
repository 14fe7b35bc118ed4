import type { PlanCause } from '../../types/audio';

export type ChangeCause = Exclude<PlanCause, 'slide'>;

let cause: ChangeCause = 'automatic';

/** The cause of the store change being reported. Unless an action says otherwise, it may not make the sound louder. */
export const currentCause = (): ChangeCause => cause;

/** A store's setter, for the changes that the user asked for. */
export const byUser =
    <Change>(set: (change: Change) => void) =>
    (change: Change): void => {
        const outer = cause;
        cause = 'user';
        try {
            set(change);
        } finally {
            cause = outer;
        }
    };

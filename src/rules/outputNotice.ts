import type { Route } from '../types/plan';
import type { Headphone } from '../types/library';
import { linkedHeadphone } from './headphones/links';

export type OutputNotice =
    { kind: 'speaker' | 'speakerEq' | 'untouched' | 'unknown' } | { kind: 'locked' | 'manual'; headphone: Headphone };

/** Why an output that has no headphone applied gets no correction. */
export const outputNotice = (
    route: Route,
    headphones: Headphone[],
    unlocked: Headphone[],
    isBypassed: boolean,
): OutputNotice => {
    if (route.kind === 'speaker') return { kind: isBypassed ? 'speaker' : 'speakerEq' };
    if (route.kind === 'other') return { kind: 'untouched' };
    const headphone = linkedHeadphone(headphones, route);
    if (!headphone) return { kind: 'unknown' };
    return { kind: unlocked.includes(headphone) ? 'manual' : 'locked', headphone };
};

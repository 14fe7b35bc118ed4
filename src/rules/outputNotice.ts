import type { Route } from '../types/plan';
import type { Access } from '../types/grants';
import type { Headphone } from '../types/library';
import { isLinkedTo, unlockedHeadphones } from './library';

export type OutputNotice =
    { kind: 'speaker' | 'speakerEq' | 'untouched' | 'unknown' } | { kind: 'locked' | 'manual'; headphone: Headphone };

/** Why an output that has no headphone applied gets no correction. */
export const outputNotice = (
    route: Route,
    headphones: Headphone[],
    access: Access,
    isBypassed: boolean,
): OutputNotice => {
    if (route.kind === 'speaker') return { kind: isBypassed ? 'speaker' : 'speakerEq' };
    if (route.kind === 'other') return { kind: 'untouched' };
    const headphone = headphones.find((each) => isLinkedTo(each, route));
    if (!headphone) return { kind: 'unknown' };
    return { kind: unlockedHeadphones(headphones, access).includes(headphone) ? 'manual' : 'locked', headphone };
};

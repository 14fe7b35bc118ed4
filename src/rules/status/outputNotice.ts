import type { Headphone } from '../../types/library';
import type { Route } from '../../types/plan';
import { linkedHeadphone } from '../headphones/links';

export interface OutputNotice {
    kind: 'speaker' | 'loudspeaker' | 'untouched' | 'locked' | 'manual' | 'unknown' | 'empty';
    /** The one known to be on the output. */
    headphone?: Headphone;
}

/** Why an output for which the plan has no headphone gets no correction. */
export const outputNoticeOf = (route: Route, headphones: Headphone[], unlocked: Headphone[]): OutputNotice => {
    if (route.kind === 'speaker') return { kind: 'speaker' };
    if (route.kind === 'other') return { kind: 'untouched' };
    const headphone = linkedHeadphone(headphones, route);
    if (headphone) return { kind: unlocked.includes(headphone) ? 'manual' : 'locked', headphone };
    if (route.isLoudspeaker) return { kind: 'loudspeaker' };
    return { kind: headphones.length > 0 ? 'unknown' : 'empty' };
};

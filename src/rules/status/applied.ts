import type { AudioSnapshot } from '../../types/audio';

export interface ServiceFacts extends Pick<
    AudioSnapshot,
    'status' | 'isPlayingUntuned' | 'isComparing' | 'planProblem'
> {
    /** The listener did not hear the dip of the check by ear. */
    hasFailedCheck: boolean;
}

/** What the plan calls for on the present output. */
export interface Planned {
    headphoneId: string | null;
    isBypassed: boolean;
}

export interface Applied {
    /** The EQ, the preamp and the limiter are in the sound. */
    isEqApplied: boolean;
    /** Whose correction is in the sound. */
    headphoneId: string | null;
}

/** How much of the planned sound reaches the ear now, or will as soon as something plays. */
export const appliedOf = (
    { status, isPlayingUntuned, isComparing, planProblem, hasFailedCheck }: ServiceFacts,
    { headphoneId, isBypassed }: Planned,
): Applied => {
    const hasPlan = planProblem === null || planProblem === 'unsaved';
    const reachesEar = status === 'on' && !isPlayingUntuned && !hasFailedCheck;
    const isEqApplied = reachesEar && hasPlan && !isBypassed && !isComparing;
    return { isEqApplied, headphoneId: isEqApplied ? headphoneId : null };
};

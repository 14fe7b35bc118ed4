import type { AudioSnapshot } from '../../types/audio';

export type ServiceFacts = Pick<AudioSnapshot, 'status' | 'isPlayingUntuned' | 'isComparing' | 'planProblem'>;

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
    { status, isPlayingUntuned, isComparing, planProblem }: ServiceFacts,
    { headphoneId, isBypassed }: Planned,
): Applied => {
    const hasPlan = planProblem === null || planProblem === 'unsaved';
    const isEqApplied = status === 'on' && hasPlan && !isBypassed && !isPlayingUntuned && !isComparing;
    return { isEqApplied, headphoneId: isEqApplied ? headphoneId : null };
};

import type { Choice, Plan } from '../../types/plan';

export interface Notice {
    title: string;
    text: string;
}

/** What Android would show outside the app. */
export interface Surfaces {
    status: (Notice & { offAction: string }) | null;
    /** Asks which headphones were just connected. */
    question: Notice | null;
    isTileOn: boolean;
    /** Null until a plan has brought the words. */
    tileLabel: string | null;
    toast: string | null;
}

interface Standing {
    isOn: boolean;
    isPending: boolean;
    mayNotify: boolean;
}

export const NO_SURFACES: Surfaces = { status: null, question: null, isTileOn: false, tileLabel: null, toast: null };

export const surfacesOf = (
    plan: Plan | null,
    choice: Choice | null,
    { isOn, isPending, mayNotify }: Standing,
): Omit<Surfaces, 'toast'> => {
    if (!plan || !choice) return { status: null, question: null, isTileOn: isOn, tileLabel: null };
    const { notificationTitle, offAction, askTitle, askText, tileOn, tileOff } = plan.strings;
    return {
        status: isOn && mayNotify ? { title: notificationTitle, text: choice.statusText, offAction } : null,
        question: isPending && mayNotify ? { title: askTitle, text: askText } : null,
        isTileOn: isOn,
        tileLabel: isOn ? tileOn : tileOff,
    };
};

import type { AudioSnapshot } from '../../types/audio';
import type { PlanStrings } from '../../types/plan';
import type { Selection } from './Selection';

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
    isRunning: boolean;
    isAsking: boolean;
    mayNotify: boolean;
}

export const NO_SURFACES: Surfaces = { status: null, question: null, isTileOn: false, tileLabel: null, toast: null };

const warningOf = (strings: PlanStrings, snapshot: AudioSnapshot, hasSound: boolean): string | undefined => {
    if (snapshot.status === 'no-effect') return strings.noEffect;
    if (snapshot.status === 'no-control') return strings.noControl;
    return snapshot.isPlayingUntuned && hasSound ? strings.playingUncorrected : undefined;
};

export const surfacesOf = (
    strings: PlanStrings | undefined,
    { choice, sound }: Selection,
    snapshot: AudioSnapshot,
    { isRunning, isAsking, mayNotify }: Standing,
): Omit<Surfaces, 'toast'> => {
    if (!strings || !choice) return { status: null, question: null, isTileOn: isRunning, tileLabel: null };
    const { notificationTitle, offAction, askTitle, askText, tileOn, tileOff } = strings;
    const text = warningOf(strings, snapshot, sound !== null) ?? choice.statusText;
    return {
        status: isRunning && mayNotify ? { title: notificationTitle, text, offAction } : null,
        question: isAsking && mayNotify ? { title: askTitle, text: askText } : null,
        isTileOn: isRunning,
        tileLabel: isRunning ? tileOn : tileOff,
    };
};

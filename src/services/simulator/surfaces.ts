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

/** Names the profile only while nothing keeps it from being heard. A stored plan may lack the words for a warning. */
const statusNotice = (
    strings: PlanStrings,
    { choice, sound }: Selection,
    { status, isPlayingUntuned }: AudioSnapshot,
): Surfaces['status'] => {
    const { offAction, stopped } = strings;
    if (!choice || status === 'off') return null;
    if (status === 'stopped') return stopped ? { title: strings.tileOff, text: stopped, offAction } : null;
    // A headphone without a sound has not been fitted yet, which opening the app mends.
    const isUncorrected = sound ? isPlayingUntuned : choice.output !== null;
    const warnings = {
        'no-effect': strings.noEffect,
        'no-control': strings.noControl,
        on: isUncorrected ? strings.playingUncorrected : undefined,
    };
    return { title: strings.notificationTitle, text: warnings[status] ?? choice.statusText, offAction };
};

export const surfacesOf = (
    strings: PlanStrings | undefined,
    selection: Selection,
    snapshot: AudioSnapshot,
    { isRunning, isAsking, mayNotify }: Standing,
): Omit<Surfaces, 'toast'> => {
    if (!strings) return { status: null, question: null, isTileOn: isRunning, tileLabel: null };
    return {
        status: mayNotify ? statusNotice(strings, selection, snapshot) : null,
        question: isAsking && mayNotify ? { title: strings.askTitle, text: strings.askText } : null,
        isTileOn: isRunning,
        tileLabel: isRunning ? strings.tileOn : strings.tileOff,
    };
};

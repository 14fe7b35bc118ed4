import type { AudioSnapshot } from '../../types/audio';
import type { PermissionName } from '../../types/services';
import type { ServiceFacts } from './applied';
import type { OutputNotice } from './outputNotice';

export interface StatusFacts
    extends
        ServiceFacts,
        Pick<AudioSnapshot, 'route' | 'sessions' | 'isCompatMode' | 'isCompatRefused' | 'withheldDb'> {
    hasFailed: boolean;
    isPlanUnsent: boolean;
    isBypassed: boolean;
    /** Null while the plan has a headphone for the output. */
    notice: OutputNotice['kind'] | null;
    /** That headphone's correction is neither flat nor at 0%. */
    hasCorrection: boolean;
    isChecking: boolean;
    hasSeenQuieterNote: boolean;
    missingPermissions: PermissionName[];
}

type Fault =
    'failed' | 'stopped' | 'no-control' | 'no-effect' | 'damaged' | 'newer' | 'unsaved' | 'untuned' | 'ignored';
type Pause = 'off' | 'checking' | 'comparing' | OutputNotice['kind'];
type Reach = 'apps' | 'wholePhone' | 'ready';

export type StatusAction =
    'retry' | 'restart' | 'turnOn' | 'compatMode' | 'unlock' | 'apply' | 'choose' | 'check' | 'gotIt' | PermissionName;

export interface Status {
    state: 'working' | 'idle' | 'problem';
    headline: Fault | Pause | `${'correcting' | 'tuning'}.${Reach}`;
    detail: Fault | Pause | PermissionName | 'untunedAnyway' | 'eqOnly' | 'withheld' | 'quieter' | 'check' | 'ready';
    /** The one thing to do about it. */
    action?: StatusAction;
}

type Advice = Pick<Status, 'detail' | 'action'>;

const NOTICEABLE_WITHHELD_DB = -0.5;
const OUTPUT_ACTIONS: Partial<Record<Pause, StatusAction>> = { locked: 'unlock', manual: 'apply', unknown: 'choose' };

const problem = (kind: Fault, action?: StatusAction): Status => ({
    state: 'problem',
    headline: kind,
    detail: kind,
    action,
});
const idle = (kind: Pause, action?: StatusAction): Status => ({ state: 'idle', headline: kind, detail: kind, action });

const serviceStatus = ({ hasFailed, status, planProblem }: StatusFacts): Status | null => {
    if (hasFailed) return problem('failed', 'retry');
    if (status === 'off') return idle('off', 'turnOn');
    if (status === 'stopped') return problem('stopped', 'restart');
    if (status !== 'on') return problem(status);
    return planProblem === 'damaged' || planProblem === 'newer' ? problem(planProblem) : null;
};

const playbackStatus = (facts: StatusFacts): Status | null => {
    if (facts.isBypassed) return null;
    if (facts.isPlayingUntuned)
        return facts.isCompatMode || facts.isCompatRefused
            ? { ...problem('untuned'), detail: 'untunedAnyway' }
            : problem('untuned', 'compatMode');
    if (facts.isChecking) return idle('checking');
    if (facts.isComparing) return idle('comparing');
    return facts.hasFailedCheck ? problem('ignored', 'check') : null;
};

const savingStatus = ({ planProblem, isPlanUnsent }: StatusFacts): Status | null =>
    planProblem === 'unsaved' || isPlanUnsent ? problem('unsaved') : null;

const withheldAdvice = ({ withheldDb }: StatusFacts): Advice | null =>
    withheldDb <= NOTICEABLE_WITHHELD_DB ? { detail: 'withheld' } : null;

/** The Bluetooth permission matters only on a Bluetooth output. */
const permissionAdvice = ({ missingPermissions, route }: StatusFacts): Advice | null => {
    const name = missingPermissions.find((each) => each !== 'bluetooth' || route.kind === 'bluetooth');
    return name ? { detail: name, action: name } : null;
};

const outputStatus = (facts: StatusFacts): Status | null => {
    const { notice, isBypassed } = facts;
    if (notice === null) return null;
    const status = idle(notice, OUTPUT_ACTIONS[notice]);
    const permission = permissionAdvice(facts);
    if (notice === 'unknown' && permission?.action === 'bluetooth') return { ...status, ...permission };
    const hasEqOnly = (notice === 'speaker' || notice === 'loudspeaker') && !isBypassed;
    return { ...status, ...(hasEqOnly && { detail: 'eqOnly' }), ...withheldAdvice(facts) };
};

const workingStatus = (facts: StatusFacts): Status => {
    const { sessions, isCompatMode, hasCorrection, hasSeenQuieterNote } = facts;
    const reach = isCompatMode ? 'wholePhone' : sessions.length > 0 ? 'apps' : 'ready';
    const note: Advice | null = hasCorrection && !hasSeenQuieterNote ? { detail: 'quieter', action: 'gotIt' } : null;
    const usual: Advice = reach === 'ready' ? { detail: 'ready' } : { detail: 'check', action: 'check' };
    return {
        state: 'working',
        headline: `${hasCorrection ? 'correcting' : 'tuning'}.${reach}`,
        ...(withheldAdvice(facts) ?? note ?? permissionAdvice(facts) ?? usual),
    };
};

/** Is it working, and on what? Of several things wrong, it names the one to mend first. */
export const statusOf = (facts: StatusFacts): Status =>
    serviceStatus(facts) ?? playbackStatus(facts) ?? savingStatus(facts) ?? outputStatus(facts) ?? workingStatus(facts);

/** An app may have several sessions. */
export const appLabelsOf = (sessions: StatusFacts['sessions']): string[] => [
    ...new Set(sessions.map(({ app_label }) => app_label)),
];

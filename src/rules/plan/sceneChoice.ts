// Which scene is on. SceneChoice.kt does the same, and the shared vectors hold both to it.
import type { Conditions, PlanOutput, SceneCause, SceneRules, TriggerMemory } from '../../types/plan';
import type { SceneId } from '../../types/sound';
import { DAY_MS, MINUTE_MS } from '../../utils/time';

export const DAY_MINUTES = DAY_MS / MINUTE_MS;

const localMinute = (ms: number, { utcOffsetMinutes }: Conditions): number =>
    Math.floor(ms / MINUTE_MS) + utcOffsetMinutes;

const minutesAfter = (minute: number, mark: number): number =>
    (((minute - mark) % DAY_MINUTES) + DAY_MINUTES) % DAY_MINUTES;

const isNight = ({ night }: SceneRules, conditions: Conditions): boolean =>
    night !== null &&
    minutesAfter(localMinute(conditions.nowMs, conditions), night.startMinute) <
        minutesAfter(night.endMinute, night.startMinute);

/** The clock can be set back, so the span may run either way. */
const hasCrossed = (minuteOfDay: number, sinceMs: number, conditions: Conditions): boolean => {
    const first = localMinute(Math.min(sinceMs, conditions.nowMs), conditions);
    const last = localMinute(Math.max(sinceMs, conditions.nowMs), conditions);
    return minutesAfter(last, minuteOfDay) < last - first;
};

const isHoldInForce = ({ hold, night }: SceneRules, conditions: Conditions): boolean => {
    if (hold === null || hold.isReleased || hold.triggerCount !== conditions.trigger.count) return false;
    return !(night && [night.startMinute, night.endMinute].some((edge) => hasCrossed(edge, hold.sinceMs, conditions)));
};

/** The user's latest choice, or Everyday once a trigger of that same scene has ended. */
export const ownSceneAt = ({ ownScene, hold, night }: SceneRules, conditions: Conditions): SceneId => {
    const hasOutputEndedIt = (conditions.trigger.endCounts[ownScene] ?? 0) > (hold?.triggerCount ?? 0);
    const hasMorningEndedIt =
        ownScene === 'night' && night !== null && hasCrossed(night.endMinute, hold?.sinceMs ?? 0, conditions);
    return hasOutputEndedIt || hasMorningEndedIt ? 'everyday' : ownScene;
};

/** The memory once this headphone, or none, is on the output. */
export const triggerAfter = (last: TriggerMemory, known: PlanOutput | null): TriggerMemory => {
    const key = known?.scene ? `${known.headphoneId}/${known.scene}` : null;
    if (key === last.key) return last;
    const count = last.count + 1;
    const endedScene = last.key?.split('/').pop();
    return { ...last, key, count, endCounts: { ...last.endCounts, ...(endedScene && { [endedScene]: count }) } };
};

export const chooseScene = (
    rules: SceneRules,
    conditions: Conditions,
    known: PlanOutput | null,
): [SceneId, SceneCause] => {
    if (isHoldInForce(rules, conditions)) return [rules.ownScene, 'own'];
    if (known?.scene) return [known.scene, 'output'];
    return isNight(rules, conditions) ? ['night', 'schedule'] : [ownSceneAt(rules, conditions), 'own'];
};

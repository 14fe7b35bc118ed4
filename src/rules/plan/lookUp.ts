// The service's side of the plan. LookUp.kt does the same, and the shared vectors hold both to it.
import { UNCORRECTED } from '../../types/plan';
import type { Choice, Conditions, PlanPeriod, PlanOutput, PlanRules, Route, SceneCause } from '../../types/plan';
import type { SceneId } from '../../types/sound';
import { DAY_MS, MINUTE_MS } from '../../utils/time';
import { isLinkedByName } from '../routes';

export const DAY_MINUTES = DAY_MS / MINUTE_MS;

const linkedOutput = ({ outputs }: PlanPeriod, route: Route): PlanOutput | undefined =>
    outputs.find(({ key }) => key !== null && key === route.key) ??
    outputs.find((output) => isLinkedByName(output, route));

const localMinute = (ms: number, { utcOffsetMinutes }: Conditions): number =>
    Math.floor(ms / MINUTE_MS) + utcOffsetMinutes;

const minutesAfter = (minute: number, mark: number): number =>
    (((minute - mark) % DAY_MINUTES) + DAY_MINUTES) % DAY_MINUTES;

const isNight = ({ night }: PlanPeriod, conditions: Conditions): boolean =>
    night !== null &&
    minutesAfter(localMinute(conditions.nowMs, conditions), night.startMinute) <
        minutesAfter(night.endMinute, night.startMinute);

const isManualSceneInForce = ({ hold, night }: PlanPeriod, conditions: Conditions, triggerCount: number): boolean => {
    if (hold === null || hold.triggerCount !== triggerCount) return false;
    // The clock can be set back, so the span may run either way.
    const first = localMinute(Math.min(hold.sinceMs, conditions.nowMs), conditions);
    const last = localMinute(Math.max(hold.sinceMs, conditions.nowMs), conditions);
    const edges = night ? [night.startMinute, night.endMinute] : [];
    return edges.every((edge) => minutesAfter(last, edge) >= last - first);
};

const chooseScene = (
    period: PlanPeriod,
    conditions: Conditions,
    output: PlanOutput | null,
    triggerCount: number,
): [SceneId, SceneCause] => {
    if (isManualSceneInForce(period, conditions, triggerCount)) return [period.ownScene, 'own'];
    if (output?.scene) return [output.scene, 'output'];
    return isNight(period, conditions) ? ['night', 'schedule'] : [period.ownScene, 'own'];
};

/** Which sound the plan calls for under these conditions. */
export const lookUp = (rules: PlanRules, conditions: Conditions): Choice => {
    const { route, nowMs, connection, volumeDb } = conditions;
    const { eras, strings } = rules;
    const period = eras.find(({ untilMs }) => untilMs === null || nowMs < untilMs) ?? eras[eras.length - 1];
    const isLinkable = route.kind !== 'speaker' && route.kind !== 'other';

    const pickedId = period.pick?.connection === connection ? period.pick.headphoneId : null;
    const picked = period.outputs.find(({ headphoneId }) => headphoneId === pickedId);
    const known = (isLinkable && (picked ?? linkedOutput(period, route))) || null;
    const output = picked || known?.isAuto ? known : null;
    const isSpeaker = route.kind === 'speaker' || (route.isLoudspeaker === true && !known);

    const triggerKey = known?.scene ? `${known.headphoneId}/${known.scene}` : null;
    const { key: lastKey, count } = conditions.trigger;
    const trigger = { key: triggerKey, count: triggerKey === lastKey ? count : count + 1 };
    const [scene, sceneCause] = chooseScene(period, conditions, known, trigger.count);

    const hasEq = isSpeaker ? rules.hasSpeakerEq : isLinkable;
    const uncorrected = isSpeaker ? strings.speaker : ((known && strings.noCorrection) ?? strings.unknownOutput);
    const profile = output?.label ?? uncorrected;
    return {
        owner: output?.headphoneId ?? (hasEq ? UNCORRECTED : null),
        toneIndex: period.toneIndex,
        output,
        knownHeadphoneId: known?.headphoneId ?? null,
        scene,
        sceneCause,
        loudnessStep: rules.loudnessVolumesDb.filter((stepDb) => volumeDb <= stepDb).length,
        trigger,
        shouldAsk: !known && route.mayAsk && route.key !== null && !rules.silentKeys.includes(route.key),
        statusText: strings.discreetText ?? `${profile} · ${strings.scenes[scene]}`,
    };
};

// The service's side of the plan. LookUp.kt does the same, and the shared vectors hold both to it.
import { UNCORRECTED } from '../../types/plan';
import type { Choice, Conditions, PlanPeriod, PlanOutput, PlanRules, Route, TriggerMemory } from '../../types/plan';
import { isLinkable, isLinkedByName } from '../routes';
import { chooseScene, triggerAfter } from './sceneChoice';

export const NO_TRIGGERS: TriggerMemory = { key: null, count: 0, endCounts: {}, unlockEndedMs: null };

const linkedOutput = (outputs: PlanOutput[], route: Route): PlanOutput | undefined =>
    outputs.find(({ key }) => key !== null && key === route.key) ??
    outputs.find((output) => isLinkedByName(output, route));

const unlockEndedMsOf = ({ eras }: PlanRules, { nowMs, trigger }: Conditions): number | null =>
    eras
        .flatMap(({ fromMs = null, untilMs }) => (fromMs === null || untilMs === null ? [] : [untilMs]))
        .findLast((untilMs) => untilMs <= nowMs || untilMs === trigger.unlockEndedMs) ?? null;

const isInForce = ({ fromMs = null, untilMs }: PlanPeriod, nowMs: number, unlockEndedMs: number | null): boolean =>
    untilMs === null || (nowMs < untilMs && (fromMs === null || (nowMs >= fromMs && untilMs > (unlockEndedMs ?? 0))));

/** Which sound the plan calls for under these conditions. */
export const lookUp = (rules: PlanRules, conditions: Conditions): Choice => {
    const { route, nowMs, connection, volumeDb } = conditions;
    const { eras, strings } = rules;
    const unlockEndedMs = unlockEndedMsOf(rules, conditions);
    const period = eras.find((each) => isInForce(each, nowMs, unlockEndedMs)) ?? eras[eras.length - 1];

    const pickedId = period.pick?.connection === connection ? period.pick.headphoneId : null;
    const pickedOutputs = period.outputs.filter(({ headphoneId }) => headphoneId === pickedId);
    // A lost state counts connections afresh, so the number alone could be another output's.
    const picked = route.key === null ? pickedOutputs.at(0) : linkedOutput(pickedOutputs, route);
    const known = (isLinkable(route) && (picked ?? linkedOutput(period.outputs, route))) || null;
    const output = picked || known?.isAuto ? known : null;
    const isSpeaker = route.kind === 'speaker' || (route.isLoudspeaker === true && !known);

    const trigger = { ...triggerAfter(conditions.trigger, known), unlockEndedMs };
    const [scene, sceneCause] = chooseScene(period, { ...conditions, trigger }, known);

    const hasEq = isSpeaker ? rules.hasSpeakerEq : isLinkable(route);
    const uncorrected = isSpeaker ? strings.speaker : ((known && strings.noCorrection) ?? strings.unknownOutput);
    const profile = output?.label ?? uncorrected;
    return {
        owner: output?.headphoneId ?? (hasEq ? UNCORRECTED : null),
        toneIndex: period.toneIndex,
        output,
        scene,
        sceneCause,
        loudnessStep: rules.loudnessVolumesDb.filter((stepDb) => volumeDb <= stepDb).length,
        trigger,
        shouldAsk: !known && route.mayAsk && route.key !== null && !rules.silentKeys.includes(route.key),
        statusText: strings.discreetText ?? `${profile} · ${strings.scenes[scene]}`,
    };
};

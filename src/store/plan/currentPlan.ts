import { planWording } from '../../i18n/planWording';
import { outlinePlan } from '../../rules/plan/planOutline';
import type { PlanOutline } from '../../rules/plan/planOutline';
import { lookUp } from '../../rules/plan/lookUp';
import { engineInUse } from '../../rules/settings';
import type { Choice } from '../../types/plan';
import type { EngineTarget } from '../../types/sound';
import { currentConditions, useAudioStore } from '../useAudioStore';
import { readUserData } from '../persistence/userData';

export interface CurrentPlan extends PlanOutline {
    choice: Choice;
    target: EngineTarget;
}

export const currentPlan = (): CurrentPlan => {
    const data = readUserData();
    const audio = useAudioStore.getState();
    const conditions = currentConditions();
    const outline = outlinePlan(data, conditions.nowMs, planWording(data.settings.notification_style));
    return {
        ...outline,
        choice: lookUp(outline.rules, conditions),
        target: { engine: engineInUse(data.settings.engine, audio), sampleRate: audio.sampleRate },
    };
};

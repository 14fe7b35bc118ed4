import type { Access } from '../types/grants';
import type { Conditions, SceneRules } from '../types/plan';
import type { SceneState, Schedule } from '../types/scenes';
import { SCENE_IDS } from '../types/sound';
import type { SceneId } from '../types/sound';
import { isoOf } from '../utils/time';
import { ownSceneAt } from './plan/sceneChoice';
import { minuteOfDay } from './schedule';

export const INITIAL_SCENES: SceneState = {
    scene_id: 'everyday',
    hold: null,
    schedule: { night_start: '22:00', night_end: '06:00', enabled: false },
};

export const isSceneLocked = (scene: SceneId, access: Access): boolean =>
    !access.scenes && (scene === 'run' || scene === 'night');

export const allowedScenes = (access: Access): SceneId[] => SCENE_IDS.filter((scene) => !isSceneLocked(scene, access));

export const sceneRulesOf = ({ scene_id, hold, schedule }: SceneState, access: Access): SceneRules => ({
    night:
        access.scenes && schedule.enabled
            ? { startMinute: minuteOfDay(schedule.night_start), endMinute: minuteOfDay(schedule.night_end) }
            : null,
    ownScene: isSceneLocked(scene_id, access) ? 'everyday' : scene_id,
    hold: hold && { sinceMs: Date.parse(hold.since), triggerCount: hold.trigger_count, isReleased: hold.released },
});

/** A new schedule is a trigger starting. It counts from now, so it neither revives nor ends a choice in hindsight. */
export const withSchedule = (
    scenes: SceneState,
    schedule: Schedule,
    access: Access,
    conditions: Conditions,
): SceneState => ({
    scene_id: ownSceneAt(sceneRulesOf(scenes, access), conditions),
    hold: { since: isoOf(conditions.nowMs), trigger_count: conditions.trigger.count, released: true },
    schedule,
});

import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { shallow } from 'zustand/shallow';

import { INITIAL_SCENES, isSceneLocked, withSchedule } from '../rules/scenes';
import { SCENES_SHAPE } from '../rules/stored/shapes';
import { clockService } from '../services/ClockService';
import type { SceneState, Schedule } from '../types/scenes';
import type { SceneId } from '../types/sound';
import { isoOf } from '../utils/time';
import { storedAs } from './persistence/storage';
import { byUser } from './plan/cause';
import { currentAccess } from './useAccessStore';
import { currentConditions } from './useAudioStore';
import { usePlayingStore } from './usePlayingStore';

interface SceneStore extends SceneState {
    /** Gives false, and changes nothing, where Pro is needed. */
    chooseScene: (scene: SceneId) => boolean;
    changeSchedule: (change: Partial<Schedule>) => void;
}

export const useSceneStore = create<SceneStore>()(
    persist(
        (set, get) => {
            const edit = byUser<Partial<SceneStore>>(set);
            return {
                ...INITIAL_SCENES,
                chooseScene: (scene) => {
                    if (isSceneLocked(scene, currentAccess())) return false;
                    const hold = {
                        since: isoOf(clockService.nowMs()),
                        trigger_count: usePlayingStore.getState().triggerCount,
                    };
                    edit({ scene_id: scene, hold });
                    return true;
                },
                changeSchedule: (change) => {
                    const schedule = { ...get().schedule, ...change };
                    if (!shallow(schedule, get().schedule)) {
                        edit(withSchedule(get(), schedule, currentAccess(), currentConditions()));
                    }
                },
            };
        },
        storedAs<SceneState, SceneStore>('scenes', SCENES_SHAPE),
    ),
);

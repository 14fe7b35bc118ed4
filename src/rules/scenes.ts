import type { Access } from '../types/grants';
import type { SceneState } from '../types/scenes';
import { SCENE_IDS } from '../types/sound';
import type { SceneId } from '../types/sound';

export const INITIAL_SCENES: SceneState = {
    scene_id: 'everyday',
    hold: null,
    schedule: { night_start: '22:00', night_end: '06:00', enabled: false },
};

export const isSceneLocked = (scene: SceneId, access: Access): boolean =>
    !access.scenes && (scene === 'run' || scene === 'night');

export const allowedScenes = (access: Access): SceneId[] => SCENE_IDS.filter((scene) => !isSceneLocked(scene, access));

import type { SceneId } from './sound';

export interface Schedule {
    night_start: string;
    night_end: string;
    enabled: boolean;
}

export interface SceneState {
    /** The user's latest choice; a trigger may put another in its place. */
    scene_id: SceneId;
    /** When it was chosen. A released choice no longer beats the triggers. */
    hold: { since: string; trigger_count: number; released?: boolean } | null;
    schedule: Schedule;
}

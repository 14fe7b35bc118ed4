import type { Schedule } from '../../types/scenes';
import type { SceneId } from '../../types/sound';

interface Surroundings {
    nowMs: number;
    hasProScenes: boolean;
    schedule: Schedule;
    /** The headphone on the output, and the scene that it starts. */
    trigger: { id: string; scene: SceneId } | null;
}

const timeOfDay = (ms: number) => new Date(ms).toISOString().slice(11, 16);

/**
 * The manual's scene order, event by event, on a phone in UTC with a night that crosses midnight. It shares nothing
 * with the look-up, which works from counters and spans.
 */
export class SceneModel {
    private tapped: SceneId = 'everyday';
    private own: SceneId = 'everyday';
    private isHeld = false;
    /** The manual does not say what a tap is worth after Pro comes or goes, or the clock is set back. */
    private isOpenQuestion = false;
    private last: Surroundings | undefined;

    tap(scene: SceneId) {
        [this.tapped, this.own, this.isHeld, this.isOpenQuestion] = [scene, scene, true, false];
    }

    release(endedScene?: SceneId) {
        this.isHeld = false;
        if (this.own === endedScene) this.own = 'everyday';
    }

    /** The scenes that may be on: one, unless the question is open. */
    scenesIn(now: Surroundings): SceneId[] {
        const { nowMs, hasProScenes, schedule, trigger } = now;
        const last = this.last ?? now;
        this.last = now;
        if (nowMs < last.nowMs || hasProScenes !== last.hasProScenes) this.isOpenQuestion = true;
        if (JSON.stringify(trigger) !== JSON.stringify(last.trigger)) this.release(last.trigger?.scene);
        const isScheduled = hasProScenes && schedule.enabled;
        for (let ms = last.nowMs - (last.nowMs % 60_000) + 60_000; isScheduled && ms <= nowMs; ms += 60_000) {
            if (timeOfDay(ms) === schedule.night_start) this.release();
            if (timeOfDay(ms) === schedule.night_end) this.release('night');
        }

        const isNight = timeOfDay(nowMs) >= schedule.night_start || timeOfDay(nowMs) < schedule.night_end;
        const automatic = trigger?.scene ?? (isScheduled && isNight ? 'night' : null);
        const scenes: SceneId[] = this.isOpenQuestion
            ? [this.tapped, automatic ?? 'everyday']
            : [this.isHeld ? this.own : (automatic ?? this.own)];
        return [...new Set(scenes.map((scene) => (hasProScenes || scene === 'commute' ? scene : 'everyday')))];
    }
}

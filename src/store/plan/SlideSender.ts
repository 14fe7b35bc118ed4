import { UPDATE_MS } from '../../dsp/effect/engines';
import { buildSoundTable } from '../../dsp/fit/soundTable';
import { draftedEq, draftedHeadphone, soundSettingsOf } from '../../rules/plan/soundSettings';
import { clamp } from '../../utils/numbers';
import { readUserData } from '../persistence/userData';
import { currentAccess } from '../useAccessStore';
import { useDraftStore } from '../useDraftStore';
import { currentPlan } from './currentPlan';
import type { CurrentPlan } from './currentPlan';
import { planDelivery } from './PlanDelivery';
import { usePlanStore } from './usePlanStore';

// A slow phone refits less often, which leaves the graph most of its time.
const REST_PER_WORK = 10;
const LONGEST_REST_MS = 150;

/** Lets a slider be heard in mid-drag: only the variant that plays is fitted, on the cutoffs that it has. */
class SlideSender {
    /** Worked out once a drag, unless something else changes meanwhile. */
    plan: CurrentPlan | null = null;
    private restMs = UPDATE_MS;
    private timer: ReturnType<typeof setTimeout> | undefined;

    move(): void {
        this.timer ??= setTimeout(() => this.send(), this.restMs);
    }

    stop(): void {
        clearTimeout(this.timer);
        this.timer = undefined;
    }

    private send(): void {
        this.stop();
        const startMs = performance.now();
        const plan = (this.plan ??= currentPlan());
        const { owner, scene, loudnessStep } = plan.choice;
        if (owner === null) return;
        const { draft } = useDraftStore.getState();
        const { library, eq } = readUserData();
        const headphone = library.headphones.find(({ id }) => id === owner);
        const drafted = headphone ? draftedHeadphone(headphone, draft) : null;
        const soundSettings = soundSettingsOf(drafted, draftedEq(eq, draft), currentAccess());
        const { playingFit } = usePlanStore.getState();
        const settled = playingFit?.owner === owner ? playingFit.tables[0] : undefined;
        const table = buildSoundTable(soundSettings, plan.target, [{ scene, loudnessStep }], settled);
        void planDelivery.send(plan, [{ owner, key: 'slide', tables: [table] }], 'slide');
        this.restMs = clamp(REST_PER_WORK * (performance.now() - startMs), UPDATE_MS, LONGEST_REST_MS);
    }
}

export const slideSender = new SlideSender();

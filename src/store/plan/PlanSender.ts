import { buildSoundTable } from '../../dsp/fit/soundTable';
import type { Recipe } from '../../rules/plan/planOutline';
import { UPDATE_MS } from '../../dsp/effect/engines';
import { draftedEq, draftedHeadphone, soundSettingsOf } from '../../rules/plan/soundSettings';
import { audioService } from '../../services/AudioService';
import type { PlanCause } from '../../types/audio';
import { PLAN_VERSION } from '../../types/plan';
import type { Plan, PlanRules } from '../../types/plan';
import type { Draft } from '../../types/userData';
import type { SoundTable } from '../../types/sound';
import { clamp } from '../../utils/numbers';
import { currentPlan } from './currentPlan';
import type { CurrentPlan } from './currentPlan';
import { fitKey, fitTable, recentTable } from './fittedTables';
import { currentAccess } from '../useAccessStore';
import { useAudioStore } from '../useAudioStore';
import { usePlayingStore } from '../usePlayingStore';
import { readUserData } from '../persistence/userData';

// A slow phone refits less often, which leaves the graph most of its time.
const SLIDE_REST_PER_WORK = 10;
const SLOWEST_SLIDE_MS = 150;
// Long enough that a run of taps refits the other headphones once.
const OTHERS_DELAY_MS = 250;
const RETRY_MS = 10_000;

interface Fit {
    key: string;
    tables: SoundTable[];
}

const recipesOf = ({ recipes }: CurrentPlan, owner: string): Recipe[] => recipes.get(owner) ?? [];

/** Keeps the service's plan up to date: the sound now playing first, then the others, one a slice. */
class PlanSender {
    /** By owner, the fit that the service holds. */
    private sentKeys = new Map<string, string>();
    private sentRules = '';
    private unsentFits = new Map<string, Fit>();
    private hasUserChange = false;
    private isSlideDue = false;
    private slideWaitMs = UPDATE_MS;
    /** What a slide starts from, worked out once unless something else changes meanwhile. */
    private slideBase: CurrentPlan | null = null;
    private draft: Draft | null = null;
    private timer: ReturnType<typeof setTimeout> | undefined;

    /** The fit waits a turn, so that the screen answers the tap first. */
    update(cause: 'user' | 'automatic'): void {
        this.hasUserChange ||= cause === 'user';
        this.slideBase = null;
        if (this.draft === null) this.later(() => this.sendPlaying(), 0);
    }

    /** Null ends the slide. */
    slide(draft: Draft | null): void {
        this.draft = draft;
        if (draft === null) this.update('user');
        else if (!this.isSlideDue) this.later(() => this.sendSlide(), this.slideWaitMs);
        this.isSlideDue = draft !== null;
    }

    /** Timers stop in the background, so everything is done at once before the app leaves the front. */
    finish(): void {
        this.sendPlaying();
        const plan = currentPlan();
        for (const owner of plan.recipes.keys()) this.fitIfStale(plan, owner, fitTable);
        this.sendFits(plan, 'automatic');
    }

    /** The service holds nothing of what was sent. */
    forget(): void {
        this.sentKeys.clear();
        this.sentRules = '';
    }

    private later(work: () => void, delayMs: number): void {
        clearTimeout(this.timer);
        this.timer = setTimeout(work, delayMs);
    }

    private sendSlide(): void {
        this.isSlideDue = false;
        const startMs = performance.now();
        const plan = (this.slideBase ??= currentPlan());
        const { rules, choice, target } = plan;
        const { owner, scene, loudnessStep } = choice;
        if (owner === null) return;
        const { library, eq } = readUserData();
        const headphone = library.headphones.find(({ id }) => id === owner);
        const soundSettings = soundSettingsOf(
            headphone ? draftedHeadphone(headphone, this.draft) : null,
            draftedEq(eq, this.draft),
            currentAccess(),
        );
        const settled = recentTable(recipesOf(plan, owner)[0], target);
        const table = buildSoundTable(soundSettings, target, [{ scene, loudnessStep }], settled);
        this.sentKeys.delete(owner);
        void this.post(rules, { [owner]: [table] }, 'slide');
        this.slideWaitMs = clamp(SLIDE_REST_PER_WORK * (performance.now() - startMs), UPDATE_MS, SLOWEST_SLIDE_MS);
    }

    private sendPlaying(): void {
        const cause = this.hasUserChange ? 'user' : 'automatic';
        this.hasUserChange = false;
        const plan = currentPlan();
        const { owner } = plan.choice;
        if (owner !== null) this.fitIfStale(plan, owner, recentTable);
        this.sendFits(plan, cause);
        this.later(() => this.sendOthers(), OTHERS_DELAY_MS);
    }

    private sendOthers(): void {
        const plan = currentPlan();
        const hasFittedOne = [...plan.recipes.keys()].some((owner) => this.fitIfStale(plan, owner, fitTable));
        if (hasFittedOne) this.later(() => this.sendOthers(), 0);
        else this.sendFits(plan, 'automatic');
    }

    private fitIfStale(plan: CurrentPlan, owner: string, fit: typeof fitTable): boolean {
        const { target } = plan;
        const ownRecipes = recipesOf(plan, owner);
        const key = fitKey(ownRecipes, target);
        if (key === this.sentKeys.get(owner) || key === this.unsentFits.get(owner)?.key) return false;
        this.unsentFits.set(owner, { key, tables: ownRecipes.map((recipe) => fit(recipe, target)) });
        return true;
    }

    private sendFits(plan: CurrentPlan, cause: PlanCause): void {
        const { rules, recipes, target } = plan;
        const fits = [...this.unsentFits].filter(([owner, { key }]) => key === fitKey(recipesOf(plan, owner), target));
        this.unsentFits.clear();
        const rulesText = JSON.stringify(rules);
        if (fits.length === 0 && rulesText === this.sentRules) return;

        this.sentRules = rulesText;
        // The service drops the tables of owners that the rules no longer list.
        for (const owner of [...this.sentKeys.keys()]) if (!recipes.has(owner)) this.sentKeys.delete(owner);
        for (const [owner, { key }] of fits) this.sentKeys.set(owner, key);
        void this.post(rules, Object.fromEntries(fits.map(([owner, { tables }]) => [owner, tables])), cause);
    }

    private async post(rules: PlanRules, sounds: Plan['sounds'], cause: PlanCause): Promise<void> {
        try {
            const sending = audioService.sendPlan({ version: PLAN_VERSION, ...rules, sounds }, cause);
            // A comparison is matched to one sound, and would hide the change that the user just made.
            const { isComparing, compare } = useAudioStore.getState();
            if (isComparing && cause !== 'automatic') void compare(null);
            await sending;
            if (cause !== 'slide') usePlayingStore.setState({ isPlanUnsent: false });
        } catch (error) {
            console.warn('[Audio] The service did not take the plan', error);
            usePlayingStore.setState({ isPlanUnsent: true });
            this.forget();
            setTimeout(() => this.update('automatic'), RETRY_MS);
        }
    }
}

export const planSender = new PlanSender();

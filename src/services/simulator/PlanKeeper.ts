import { readPlan } from './planSchema';
import { mergePlan, savedFitKeys } from './planSounds';
import type { PlanCause, PlanProblem } from '../../types/audio';
import type { Plan } from '../../types/plan';
import type { TextStorage } from './ports';
import { StoredJson } from './StoredJson';

/** The last good plan, and what went wrong with the latest one. */
export class PlanKeeper {
    plan: Plan | null = null;
    problem: PlanProblem | null = null;
    private saved: Plan | null;
    private readonly stored: StoredJson;

    constructor(storage: TextStorage) {
        this.stored = new StoredJson(storage, 'simulated-phone/plan');
        const document = this.stored.read();
        if (document !== undefined) ({ plan: this.plan, problem: this.problem } = readPlan(document));
        this.saved = this.plan;
    }

    get fitKeys(): Record<string, string> {
        return savedFitKeys(this.plan, this.saved);
    }

    /** Returns the problem with this document, if any. A plan that could not be saved is still in force. */
    take(document: Plan, cause: PlanCause): PlanProblem | null {
        // The app has only just built a slide, and sends many a second.
        const { plan, problem } = cause === 'slide' ? { plan: document, problem: null } : readPlan(document);
        if (!plan) return (this.problem = problem);
        this.plan = mergePlan(this.plan, plan);
        // A slide saves nothing, so it cannot make up for a failed save.
        if (cause === 'slide') return null;
        if (this.stored.write(this.plan)) this.saved = this.plan;
        return (this.problem = this.saved === this.plan ? null : 'unsaved');
    }

    erase(): void {
        this.plan = this.saved = null;
        this.problem = null;
        this.stored.write(undefined);
    }
}

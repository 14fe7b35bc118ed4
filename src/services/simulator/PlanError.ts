import type { PlanProblem } from '../../types/audio';

const MESSAGES: Record<PlanProblem, string> = {
    damaged: 'The request is damaged, so the sound was left as it is.',
    newer: 'The plan comes from a newer version of the app, so the sound was left as it is.',
    unsaved: "The plan applies, but the browser's storage would not save it.",
};

export class PlanError extends Error {
    constructor(readonly problem: PlanProblem) {
        super(MESSAGES[problem]);
    }
}

import { create } from 'zustand';

import type { Fit } from '../../rules/plan/fits';

interface PlanStore {
    /** The fit of the present output, so that readouts and Compare describe the very sound that plays. */
    playingFit: Fit | null;
    /** Plans refused in a row. Above 0, the service does not have the latest settings. */
    failures: number;
}

export const usePlanStore = create<PlanStore>()(() => ({ playingFit: null, failures: 0 }));

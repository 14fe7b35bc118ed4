import type { Fit, FitOrder } from '../../rules/plan/fits';
import type { PlanOutline } from '../../rules/plan/planOutline';
import { audioService } from '../../services/AudioService';
import type { AudioSnapshot, PlanCause } from '../../types/audio';
import { PLAN_VERSION } from '../../types/plan';
import { usePlanStore } from './usePlanStore';

/** Knows what the service holds, and sends it only what differs. */
class PlanDelivery {
    private fitKeys: AudioSnapshot['fitKeys'] = {};
    private rulesText = '';

    /** The service holds these fits, and no rules that it could go on with. */
    reset(fitKeys: AudioSnapshot['fitKeys'] = {}): void {
        this.fitKeys = fitKeys;
        this.rulesText = '';
    }

    holds({ owner, key }: FitOrder): boolean {
        return this.fitKeys[owner] === key;
    }

    async send(
        { rules, recipes }: PlanOutline,
        fits: Pick<Fit, 'owner' | 'key' | 'tables'>[],
        cause: PlanCause,
    ): Promise<void> {
        const rulesText = JSON.stringify(rules);
        if (fits.length === 0 && rulesText === this.rulesText) return;
        const sounds = Object.fromEntries(fits.map(({ owner, tables }) => [owner, tables]));
        const fitKeys = Object.fromEntries(fits.map(({ owner, key }) => [owner, key]));
        // The service drops the tables of owners that the rules no longer list.
        const kept = Object.entries(this.fitKeys).filter(([owner]) => recipes.has(owner));
        this.fitKeys = { ...Object.fromEntries(kept), ...fitKeys };
        this.rulesText = rulesText;
        try {
            await audioService.sendPlan({ version: PLAN_VERSION, ...rules, sounds, fitKeys }, cause);
            if (cause !== 'slide') usePlanStore.setState({ failures: 0 });
        } catch (error) {
            console.warn('[Audio] The service did not take the plan', error);
            this.reset();
            usePlanStore.setState(({ failures }) => ({ failures: failures + 1 }));
        }
    }
}

export const planDelivery = new PlanDelivery();

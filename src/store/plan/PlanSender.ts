import { fitOf, fitOrderOf } from '../../rules/plan/fits';
import { useDraftStore } from '../useDraftStore';
import { backgroundFitter } from './BackgroundFitter';
import type { ChangeCause } from './cause';
import { currentPlan } from './currentPlan';
import { planDelivery } from './PlanDelivery';
import { usePlanStore } from './usePlanStore';

/** Sends the sound now playing after a change, and leaves the other headphones for later. */
class PlanSender {
    private cause: ChangeCause = 'automatic';
    private timer: ReturnType<typeof setTimeout> | undefined;

    /** The fit waits a turn, so that the screen answers the tap first. */
    sendSoon(cause: ChangeCause): void {
        if (cause === 'user') this.cause = cause;
        this.timer ??= setTimeout(() => this.sendNow(), 0);
    }

    sendNow(): void {
        clearTimeout(this.timer);
        this.timer = undefined;
        // It would undo the drag, whose end sends everything.
        if (useDraftStore.getState().draft !== null) return;
        const { cause } = this;
        this.cause = 'automatic';

        const plan = currentPlan();
        const { owner } = plan.choice;
        const order = owner === null ? null : fitOrderOf(owner, plan.recipes, plan.target);
        const { playingFit } = usePlanStore.getState();
        const isFitted = playingFit?.owner === order?.owner && playingFit?.key === order?.key;
        const fit = isFitted ? playingFit : order && fitOf(order);
        usePlanStore.setState({ playingFit: fit });
        void planDelivery.send(plan, fit && !planDelivery.holds(fit) ? [fit] : [], cause);

        if (cause === 'user') backgroundFitter.stop();
        backgroundFitter.start();
    }
}

export const planSender = new PlanSender();

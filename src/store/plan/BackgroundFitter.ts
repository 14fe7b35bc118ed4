import { fitOf, fitOrderOf } from '../../rules/plan/fits';
import type { Fit } from '../../rules/plan/fits';
import { currentPlan } from './currentPlan';
import { planDelivery } from './PlanDelivery';

// Long enough that a run of taps refits the other headphones once.
const START_DELAY_MS = 250;

/** Fits the headphones that are not playing, one a turn, and sends them together. */
class BackgroundFitter {
    private readonly fits = new Map<string, Fit>();
    private timer: ReturnType<typeof setTimeout> | undefined;

    start(delayMs = START_DELAY_MS): void {
        this.timer ??= setTimeout(() => this.fit(1), delayMs);
    }

    stop(): void {
        clearTimeout(this.timer);
        this.timer = undefined;
    }

    fit(limit = Infinity): void {
        this.stop();
        const plan = currentPlan();
        const orders = [...plan.recipes.keys()].map((owner) => fitOrderOf(owner, plan.recipes, plan.target));
        const unsent = orders.filter((order) => !planDelivery.holds(order));
        const unfitted = unsent.filter(({ owner, key }) => this.fits.get(owner)?.key !== key);
        for (const order of unfitted.slice(0, limit)) this.fits.set(order.owner, fitOf(order));
        if (unfitted.length > limit) return this.start(0);
        void planDelivery.send(
            plan,
            unsent.flatMap(({ owner }) => this.fits.get(owner) ?? []),
            'automatic',
        );
        this.fits.clear();
    }
}

export const backgroundFitter = new BackgroundFitter();

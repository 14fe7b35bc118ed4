import { lookUp } from '../../rules/plan/lookUp';
import type { Choice, Route } from '../../types/plan';
import type { Sound } from '../../types/sound';
import { MUTED_DB } from './gain/withheldGain';
import type { PhoneState } from './PhoneState';
import { chosenSound } from './planSounds';
import type { ServiceStorage } from './ServiceStorage';

/** Follows the route, the volume and the clock, and holds the sound that the plan calls for. */
export class Selection {
    route: Route;
    volumeDb = 0;
    choice: Choice | null = null;
    /** Null is bypass. */
    sound: Sound | null = null;

    constructor(
        private readonly phone: PhoneState,
        private readonly storage: ServiceStorage,
    ) {
        this.route = phone.route;
    }

    /** Reads the phone and chooses again. True when the route changed. */
    observe(): boolean {
        this.route = this.phone.route;
        this.volumeDb = this.phone.state.volumeDb;
        const { routeKey = this.route.key } = this.storage.state;
        const hasMoved = routeKey !== this.route.key;
        this.choose(hasMoved);
        return hasMoved;
    }

    choose(hasMoved = false): void {
        const { plan, state } = this.storage;
        const { route, volumeDb } = this;
        const connection = state.connection + (hasMoved ? 1 : 0);
        this.choice =
            plan && lookUp(plan, { ...this.phone.time(), route, connection, volumeDb, trigger: state.trigger });
        this.sound = plan && this.choice && chosenSound(plan, this.choice);
        this.storage.update({
            routeKey: route.key,
            connection,
            trigger: this.choice?.trigger ?? state.trigger,
            isPending: (hasMoved || state.isPending) && this.choice?.shouldAsk === true,
        });
    }

    /** What an output that has not settled yet would get, at either end of its volume. */
    comingSounds(): Sound[] {
        const { plan, state } = this.storage;
        const { route } = this.phone;
        if (!plan || route.key === this.route.key || route.kind === 'speaker') return [];
        const conditions = { ...this.phone.time(), route, connection: state.connection + 1, trigger: state.trigger };
        return [0, MUTED_DB].flatMap((volumeDb) => chosenSound(plan, lookUp(plan, { ...conditions, volumeDb })) ?? []);
    }
}

// No Android call reveals a phone that accepts the effect and then ignores it, so the listener is asked.
import type { RouteKind } from '../../types/plan';
import type { EngineId } from '../../types/sound';

export type Remedy = 'otherEffects' | 'basicEngine' | 'offload';

/** What to try after a failed check, besides the other setting of Compatibility mode. Easiest first. */
export const remediesOf = (engine: EngineId, routeKind: RouteKind): Remedy[] => [
    ...(engine === 'full' ? (['basicEngine'] as const) : []),
    'otherEffects',
    ...(routeKind === 'bluetooth' ? (['offload'] as const) : []),
];

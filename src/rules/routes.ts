import type { LinkKind } from '../types/library';
import type { PlanOutput, Route } from '../types/plan';

const NAME_KEY_PREFIX = 'name:';

export const isLinkable = (route: Route): route is Route & { kind: LinkKind } =>
    route.kind !== 'speaker' && route.kind !== 'other';

/** A car or loudspeaker can be linked by hand, but is never taken for headphones. */
export const isHeadphoneRoute = (route: Route): boolean => isLinkable(route) && !route.isLoudspeaker;

/** A hidden address on either side leaves only the name to go by. */
export const isLinkedByName = (link: Pick<PlanOutput, 'key' | 'deviceName'>, route: Route): boolean =>
    route.kind === 'bluetooth' &&
    route.name !== null &&
    link.deviceName === route.name &&
    [link.key, route.key].some((key) => key?.startsWith(NAME_KEY_PREFIX));

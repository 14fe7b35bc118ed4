import type { PlanOutput, Route } from '../types/plan';

const NAME_KEY_PREFIX = 'name:';

export const isHeadphoneRoute = (route: Route): route is Route & { kind: 'bluetooth' | 'wired' | 'usb' } =>
    route.kind !== 'speaker' && route.kind !== 'other';

/** A hidden address on either side leaves only the name to go by. */
export const isLinkedByName = (link: Pick<PlanOutput, 'key' | 'deviceName'>, route: Route): boolean =>
    route.kind === 'bluetooth' &&
    route.name !== null &&
    link.deviceName === route.name &&
    [link.key, route.key].some((key) => key?.startsWith(NAME_KEY_PREFIX));

import type { Access, Entitlement, Feature, Grants } from '../types/grants';
import { HOUR_MS, isoOf } from '../utils/time';

export const FEATURES: Feature[] = ['headphones', 'bands10', 'presets', 'bass', 'night', 'scenes'];

export const NO_ENTITLEMENT: Entitlement = { pro: false, kind: null, expires_at: null, trial: false };

export const isPro = ({ pro, expires_at }: Entitlement, nowMs: number): boolean =>
    pro && (expires_at === null || Date.parse(expires_at) > nowMs);

/** When a feature's running unlock ends, or null without one. */
export const unlockEndMs = ({ unlocks }: Grants, feature: Feature, nowMs: number): number | null => {
    const unlock = unlocks.find((each) => each.feature === feature && Date.parse(each.until) > nowMs);
    return unlock ? Date.parse(unlock.until) : null;
};

export const accessAt = (grants: Grants, nowMs: number): Access => {
    const allows = (feature: Feature): boolean =>
        isPro(grants.entitlement, nowMs) || unlockEndMs(grants, feature, nowMs) !== null;
    return Object.fromEntries(FEATURES.map((feature) => [feature, allows(feature)])) as Access;
};

export const withUnlock = (grants: Grants, feature: Feature, nowMs: number): Grants => ({
    ...grants,
    unlocks: [
        ...grants.unlocks.filter((each) => each.feature !== feature && Date.parse(each.until) > nowMs),
        { feature, until: isoOf(nowMs + HOUR_MS) },
    ],
});

/** The coming moments at which something ends, soonest first. */
export const expiriesMs = ({ entitlement, unlocks }: Grants, nowMs: number): number[] => {
    const ends = [entitlement.expires_at, ...unlocks.map(({ until }) => until)];
    const coming = ends.flatMap((end) => (end !== null && Date.parse(end) > nowMs ? [Date.parse(end)] : []));
    return [...new Set(coming)].sort((a, b) => a - b);
};

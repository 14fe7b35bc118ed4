import type { Access, Entitlement, Feature, Grants, StoredGrants } from '../types/grants';
import { HOUR_MS, isoOf, MINUTE_MS } from '../utils/time';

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

/** Each coming end, with the earliest time at which the clock can truly stand while that grant runs. */
export const grantEnds = (grants: Grants, nowMs: number): { fromMs: number | null; untilMs: number }[] =>
    expiriesMs(grants, nowMs).map((untilMs) => ({
        // The spare minute is for the network's small corrections of the clock.
        fromMs: isPro(grants.entitlement, untilMs - 1) ? null : untilMs - HOUR_MS - MINUTE_MS,
        untilMs,
    }));

/**
 * Drops what has ended, so that it cannot come back, even where only the service saw it end. A clock set back takes
 * each unlock's end back with it.
 */
export const withClockRead = (
    { entitlement, unlocks, clock_seen_at }: StoredGrants,
    nowMs: number,
    unlockEndedMs: number | null,
): StoredGrants => {
    const latestMs = clock_seen_at === null ? nowMs : Math.max(nowMs, Date.parse(clock_seen_at));
    const running = unlocks.flatMap(({ feature, until }) => {
        if (Date.parse(until) <= (unlockEndedMs ?? 0)) return [];
        const leftMs = Math.min(Date.parse(until) - latestMs, HOUR_MS);
        return leftMs > 0 ? [{ feature, until: isoOf(nowMs + leftMs) }] : [];
    });
    return {
        entitlement: isPro(entitlement, nowMs) ? entitlement : NO_ENTITLEMENT,
        unlocks: running,
        clock_seen_at: running.length > 0 ? isoOf(nowMs - (nowMs % MINUTE_MS)) : null,
    };
};

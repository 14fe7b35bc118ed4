import { CORRECTIONS } from '../../dsp/testing/soundSettings';
import type { HeadphoneModel } from '../../types/catalogue';
import type { Route } from '../../types/plan';
import type { Access, Entitlement, Feature } from '../../types/grants';
import type { Library } from '../../types/library';
import type { UserData } from '../../types/userData';
import { accessAt, NO_ENTITLEMENT } from '../access';
import { INITIAL_EQ } from '../eq';
import { INITIAL_USAGE } from '../headphones/slots';
import { INITIAL_LIBRARY, withNewHeadphone } from '../library';
import { INITIAL_SCENES } from '../scenes';
import { INITIAL_SETTINGS } from '../settings';

export const NOON_MS = Date.UTC(2030, 0, 1, 12);

export const LIFETIME: Entitlement = { pro: true, kind: 'lifetime', expires_at: null, trial: false };
export const FREE = accessAt({ entitlement: NO_ENTITLEMENT, unlocks: [] }, 0);
export const PRO = accessAt({ entitlement: LIFETIME, unlocks: [] }, 0);
export const onlyAllowing = (feature: Feature): Access => ({ ...FREE, [feature]: true });

export const WIRED: Route = { kind: 'wired', key: 'wired', name: null, mayAsk: true };
export const DONGLE: Route = { kind: 'usb', key: 'usb:Dongle', name: 'Dongle', mayAsk: true };
export const SPEAKER: Route = { kind: 'speaker', key: null, name: null, mayAsk: false };
export const bluetooth = (name: string): Route => ({ kind: 'bluetooth', key: `bluetooth:${name}`, name, mayAsk: true });

/** A real correction on made-up, flat curves. */
export const modelOf = (name: keyof typeof CORRECTIONS): HeadphoneModel => ({
    id: name,
    name,
    type: 'over-ear',
    source: 'Test bench',
    estimated: false,
    preamp_db: -6,
    filters: CORRECTIONS[name],
    measured: [
        [20, 0],
        [20000, 0],
    ],
    target: [
        [20, 0],
        [20000, 0],
    ],
    target_name: 'Flat',
});

/** Each headphone is added a minute after the last, while its route is connected. Its id is its label. */
export const libraryOf = (routes: Record<string, Route>): Library =>
    Object.entries(routes).reduce(
        (library, [id, route], connection) =>
            withNewHeadphone(
                library,
                { id, label: id, model: modelOf('hd600') },
                { route, connection, nowMs: NOON_MS + connection * 60_000 },
            ),
        INITIAL_LIBRARY,
    );

export const dataOf = (changes: Partial<UserData> = {}): UserData => ({
    library: INITIAL_LIBRARY,
    usage: INITIAL_USAGE,
    eq: INITIAL_EQ,
    scenes: INITIAL_SCENES,
    grants: { entitlement: NO_ENTITLEMENT, unlocks: [] },
    settings: INITIAL_SETTINGS,
    ...changes,
});

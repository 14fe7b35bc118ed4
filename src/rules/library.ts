import type { HeadphoneModel } from '../types/catalogue';
import type { Conditions, Route } from '../types/plan';
import type { Access } from '../types/grants';
import type { Headphone, Library } from '../types/library';
import type { SteppedRange } from '../utils/numbers';
import { isoOf } from '../utils/time';
import { cutName } from './names';
import { isHeadphoneRoute, isLinkedByName } from './routes';

const FREE_HEADPHONE_LIMIT = 2;
export const HEADPHONE_NAME_LIMIT = 60;
export const STRENGTH_RANGE: SteppedRange = { min: 0, max: 1, step: 0.01 };

export const INITIAL_LIBRARY: Library = {
    headphones: [],
    dismissed: [],
    active_headphone_id: null,
    picked_connection: null,
};

export type Connection = Pick<Conditions, 'route' | 'connection' | 'nowMs'>;

const NEVER_USED = isoOf(0);
const UNLINKED = { link_kind: 'none', link_key: null, device_name: null } as const;

export const canAddHeadphone = ({ headphones }: Library, access: Access): boolean =>
    access.headphones || headphones.length < FREE_HEADPHONE_LIMIT;

/** Without Pro, the most recently used stay unlocked. */
export const unlockedHeadphones = (headphones: Headphone[], access: Access): Headphone[] => {
    if (access.headphones) return headphones;
    // Reversed first, so that a tie goes to the newer one.
    const byUse = [...headphones].reverse().sort((a, b) => Date.parse(b.last_used_at) - Date.parse(a.last_used_at));
    const recent = byUse.slice(0, FREE_HEADPHONE_LIMIT);
    return headphones.filter((headphone) => recent.includes(headphone));
};

/** Those that a new output may turn out to be: the unlinked first, then those last plugged in elsewhere. */
export const movableHeadphones = (headphones: Headphone[]): Headphone[] =>
    (['none', 'wired', 'usb'] as const).flatMap((kind) => headphones.filter(({ link_kind }) => link_kind === kind));

export const isLinkedTo = ({ link_key, device_name }: Headphone, route: Route): boolean =>
    link_key !== null && (link_key === route.key || isLinkedByName({ key: link_key, deviceName: device_name }, route));

export const withHeadphoneChange = (library: Library, id: string, change: Partial<Headphone>): Library => ({
    ...library,
    headphones: library.headphones.map((headphone) => (headphone.id === id ? { ...headphone, ...change } : headphone)),
});

/** Later than every other use even after the clock was set back, or the one in use could be the one that locks. */
const withLatestUse = (library: Library, id: string, nowMs: number): Library => {
    const others = library.headphones.filter((headphone) => headphone.id !== id);
    const usedMs = Math.max(nowMs, ...others.map(({ last_used_at }) => Date.parse(last_used_at) + 1));
    return { ...withHeadphoneChange(library, id, { last_used_at: isoOf(usedMs) }), active_headphone_id: id };
};

/** The service applied it by itself. */
export const withHeardHeadphone = (library: Library, id: string, nowMs: number): Library => ({
    ...withLatestUse(library, id, nowMs),
    picked_connection: null,
});

/** Picking by hand links the headphone to the present output, in place of whichever had it. */
export const withPickedHeadphone = (
    library: Library,
    id: string,
    { route, connection, nowMs }: Connection,
): Library => {
    const used = withLatestUse(library, id, nowMs);
    if (!isHeadphoneRoute(route)) return { ...used, picked_connection: null };
    if (route.key === null) return { ...used, picked_connection: connection };
    const link = { link_kind: route.kind, link_key: route.key, device_name: route.name };
    return {
        ...used,
        picked_connection: connection,
        dismissed: used.dismissed.filter(({ link_key }) => link_key !== route.key),
        headphones: used.headphones.map((headphone) => {
            if (headphone.id === id) return { ...headphone, ...link };
            return isLinkedTo(headphone, route) ? { ...headphone, ...UNLINKED } : headphone;
        }),
    };
};

export interface NewHeadphone {
    id: string;
    label: string;
    model: HeadphoneModel | null;
}

export const withNewHeadphone = (
    library: Library,
    { id, label, model }: NewHeadphone,
    present: Connection,
): Library => {
    const headphone: Headphone = {
        id,
        label: cutName(label, HEADPHONE_NAME_LIMIT),
        model_id: model?.id ?? null,
        model,
        ...UNLINKED,
        strength: 1,
        auto: true,
        run_trigger: false,
        scene_on_connect: null,
        created_at: isoOf(present.nowMs),
        last_used_at: NEVER_USED,
    };
    const grown = { ...library, headphones: [...library.headphones, headphone] };
    // Anything can be plugged into a port, but a known Bluetooth device is one headphone, and not the new one.
    const isWearingAnother =
        present.route.kind === 'bluetooth' && library.headphones.some((other) => isLinkedTo(other, present.route));
    return isWearingAnother ? grown : withPickedHeadphone(grown, id, present);
};

const withoutPick = (library: Library, id: string): Library =>
    library.active_headphone_id === id ? { ...library, active_headphone_id: null, picked_connection: null } : library;

export const withoutHeadphone = (library: Library, id: string): Library => ({
    ...withoutPick(library, id),
    headphones: library.headphones.filter((headphone) => headphone.id !== id),
});

export const withoutLink = (library: Library, id: string): Library =>
    withHeadphoneChange(withoutPick(library, id), id, UNLINKED);

/** Switching it off speaks of the next connection: what is heard now stays. */
export const withAutoSwitch = (
    library: Library,
    id: string,
    auto: boolean,
    heardOnConnection: number | null,
): Library => ({
    ...withHeadphoneChange(library, id, { auto }),
    ...(heardOnConnection !== null && { active_headphone_id: id, picked_connection: heardOnConnection }),
});

export const withRunTrigger = (library: Library, id: string | null): Library => ({
    ...library,
    headphones: library.headphones.map((headphone) => ({ ...headphone, run_trigger: headphone.id === id })),
});

export const withDismissal = (library: Library, { key, name }: Route, nowMs: number): Library => {
    if (key === null) return library;
    const others = library.dismissed.filter(({ link_key }) => link_key !== key);
    return { ...library, dismissed: [...others, { link_key: key, device_name: name, dismissed_at: isoOf(nowMs) }] };
};

import type { Headphone, Library, OutputLink } from '../../types/library';
import type { Conditions, Route } from '../../types/plan';
import { isoOf } from '../../utils/time';
import { isHeadphoneRoute, isLinkable, isLinkedByName } from '../routes';

export type Connection = Pick<Conditions, 'route' | 'connection'>;

const isSameOutput = ({ key, name }: Pick<Route, 'key' | 'name'>, route: Route): boolean =>
    key === route.key || isLinkedByName({ key, deviceName: name }, route);

/** As in the service's look-up, a match by key comes before one by name. */
export const linkedHeadphone = (headphones: Headphone[], route: Route): Headphone | undefined =>
    headphones.find(({ links }) => links.some(({ key }) => key === route.key)) ??
    headphones.find(({ links }) => links.some((link) => isSameOutput(link, route)));

const dismissalsBesides = ({ dismissed }: Library, route: Route): Library['dismissed'] =>
    dismissed.filter(({ link_key, device_name }) => !isSameOutput({ key: link_key, name: device_name }, route));

/** A headphone output about which the user has said nothing. */
export const isUnclaimed = (library: Library, { route, connection }: Connection): boolean =>
    isHeadphoneRoute(route) &&
    library.picked?.connection !== connection &&
    linkedHeadphone(library.headphones, route) === undefined &&
    dismissalsBesides(library, route).length === library.dismissed.length;

const withOnlyOwner = (headphones: Headphone[], id: string, output: Route, link: OutputLink): Headphone[] =>
    headphones.map((headphone) => {
        const otherLinks = headphone.links.filter((each) => !isSameOutput(each, output));
        const isLinked = otherLinks.length < headphone.links.length;
        if (isLinked === (headphone.id === id)) return headphone;
        return { ...headphone, links: isLinked ? otherLinks : [...otherLinks, link] };
    });

/** Gives an output to a headphone, in place of whichever had it. Both keep their other links. */
export const withLink = (library: Library, id: string, output: Route, { route, connection }: Connection): Library => {
    if (!isLinkable(output)) return library;
    const { kind, key, name } = output;
    const isPresent = kind === route.kind && isSameOutput(output, route);
    return {
        headphones:
            key === null ? library.headphones : withOnlyOwner(library.headphones, id, output, { kind, key, name }),
        dismissed: dismissalsBesides(library, output),
        picked: isPresent ? { headphone_id: id, connection } : library.picked,
    };
};

export const withoutPickOf = (library: Library, id: string): Library =>
    library.picked?.headphone_id === id ? { ...library, picked: null } : library;

export const withoutLink = (library: Library, id: string, link: OutputLink, presentRoute: Route): Library => ({
    ...(isSameOutput(link, presentRoute) ? withoutPickOf(library, id) : library),
    headphones: library.headphones.map((headphone) =>
        headphone.id === id
            ? { ...headphone, links: headphone.links.filter(({ key }) => key !== link.key) }
            : headphone,
    ),
});

export const withoutDismissal = (library: Library, key: string): Library => ({
    ...library,
    dismissed: library.dismissed.filter(({ link_key }) => link_key !== key),
});

export const withDismissal = (library: Library, { key, name }: Route, nowMs: number): Library => {
    if (key === null) return library;
    const dismissal = { link_key: key, device_name: name, dismissed_at: isoOf(nowMs) };
    return { ...library, dismissed: [...withoutDismissal(library, key).dismissed, dismissal] };
};

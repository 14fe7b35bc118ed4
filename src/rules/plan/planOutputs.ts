import type { Access } from '../../types/grants';
import type { Headphone, Library, OutputLink } from '../../types/library';
import type { PlanOutput, PlanPeriod, PlanWording } from '../../types/plan';
import type { UserData } from '../../types/userData';
import { unlockedHeadphones } from '../headphones/slots';

const outputOf = (headphone: Headphone, link: OutputLink | null, access: Access, wording: PlanWording): PlanOutput => {
    const scene = headphone.run_trigger ? 'run' : headphone.scene_on_connect;
    return {
        headphoneId: headphone.id,
        key: link?.key ?? null,
        deviceName: link?.name ?? null,
        label: headphone.label,
        appliedMessage: wording.applied(headphone.label),
        isAuto: headphone.auto,
        scene: access.scenes ? scene : null,
    };
};

/** One output for each link that the service may apply, and the headphone picked by hand. */
export const planOutputsOf = (
    { library: { headphones, picked }, usage }: Pick<UserData, 'library' | 'usage'>,
    access: Access,
    wording: PlanWording,
): Pick<PlanPeriod, 'outputs' | 'pick'> => ({
    outputs: unlockedHeadphones(headphones, usage, access).flatMap((headphone) => {
        // A pick on an output that nothing identifies has no link.
        const links = headphone.links.length === 0 && headphone.id === picked?.headphone_id ? [null] : headphone.links;
        return links.map((link) => outputOf(headphone, link, access, wording));
    }),
    pick: picked && { headphoneId: picked.headphone_id, connection: picked.connection },
});

export const silentKeysOf = ({ dismissed, headphones }: Library): string[] => [
    ...dismissed.map(({ link_key }) => link_key),
    ...headphones.flatMap(({ links }) => links.map(({ key }) => key)),
];

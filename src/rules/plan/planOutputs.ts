import type { Access } from '../../types/grants';
import type { Headphone, Library } from '../../types/library';
import type { PlanOutput, PlanPeriod, PlanWording } from '../../types/plan';
import { unlockedHeadphones } from '../library';

const outputOf = (headphone: Headphone, access: Access, wording: PlanWording): PlanOutput => {
    const scene = headphone.run_trigger ? 'run' : headphone.scene_on_connect;
    return {
        headphoneId: headphone.id,
        key: headphone.link_key,
        deviceName: headphone.device_name,
        label: headphone.label,
        appliedMessage: wording.applied(headphone.label),
        isAuto: headphone.auto,
        scene: access.scenes ? scene : null,
    };
};

/** The headphones that the service may apply, and the one picked by hand. */
export const planOutputsOf = (
    library: Library,
    access: Access,
    wording: PlanWording,
): Pick<PlanPeriod, 'outputs' | 'pick'> => {
    const { active_headphone_id: headphoneId, picked_connection: connection } = library;
    const pick = headphoneId !== null && connection !== null ? { headphoneId, connection } : null;
    const outputs = unlockedHeadphones(library.headphones, access)
        .filter(({ id, link_key }) => link_key !== null || id === pick?.headphoneId)
        .map((headphone) => outputOf(headphone, access, wording));
    return { outputs, pick };
};

export const silentKeysOf = ({ dismissed, headphones }: Library): string[] =>
    [...dismissed, ...headphones].map(({ link_key }) => link_key).filter((key) => key !== null);

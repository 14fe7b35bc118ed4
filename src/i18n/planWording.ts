import type { PlanWording } from '../types/plan';
import type { Settings } from '../types/settings';
import { i18n } from './i18n';

/** The service speaks while no JavaScript runs, so the plan carries its words. */
export const planWording = (style: Settings['notification_style']): PlanWording => ({
    strings: {
        ...i18n.t('service.plan', { returnObjects: true }),
        scenes: i18n.t('scenes.names', { returnObjects: true }),
        discreetText: style === 'discreet' ? i18n.t('service.discreet') : null,
    },
    applied: (label) => i18n.t('service.applied', { label }),
});

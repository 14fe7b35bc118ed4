import type { PlanWording } from '../types/plan';
import type { Settings } from '../types/settings';
import { i18n } from './i18n';

/** The service speaks while no JavaScript runs, so the plan carries its words. */
export const planWording = (style: Settings['notification_style']): PlanWording => {
    const { title, discreet, offAction, askTitle, askText, statusChannel, askChannel, tileOn, tileOff, unknownApp } =
        i18n.t('service', { returnObjects: true });
    return {
        strings: {
            scenes: i18n.t('scenes.names', { returnObjects: true }),
            unknownOutput: i18n.t('home.unknownOutput'),
            speaker: i18n.t('links.speaker'),
            notificationTitle: title,
            discreetText: style === 'discreet' ? discreet : null,
            offAction,
            askTitle,
            askText,
            statusChannel,
            askChannel,
            tileOn,
            tileOff,
            unknownApp,
        },
        applied: (label) => i18n.t('service.applied', { label }),
    };
};

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApplied } from '../../hooks/status/useApplied';
import { useHeardHeadphone, useUnlockedHeadphones } from '../../hooks/useHeadphones';
import { usePaywall } from '../../hooks/usePaywall';
import { linkedHeadphone } from '../../rules/headphones/links';
import { isLinkable } from '../../rules/routes';
import { useAudioStore } from '../../store/useAudioStore';
import { useHeadphoneStore } from '../../store/useHeadphoneStore';
import type { Headphone } from '../../types/library';
import { LINK_ICONS } from '../controls/icons';
import { StatusStrip } from '../layout/StatusStrip';

interface UseNowStripProps {
    headphone: Headphone;
}

/** Why this headphone's correction is not heard, and what using it on the present output would change. */
export const UseNowStrip = ({ headphone }: UseNowStripProps): ReactElement | null => {
    const { t } = useTranslation();
    const openPaywall = usePaywall();
    const route = useAudioStore((store) => store.route);
    const pick = useHeadphoneStore((store) => store.pick);
    const linked = useHeadphoneStore(({ headphones }) => linkedHeadphone(headphones, route));
    const planned = useHeardHeadphone();
    const unlocked = useUnlockedHeadphones();
    const isApplied = useApplied().headphoneId === headphone.id;

    if (isApplied) return null;
    if (!unlocked.includes(headphone)) {
        const action = { label: t('common.unlock'), onPress: () => openPaywall('headphones') };
        return <StatusStrip icon="lock-closed" message={t('detail.locked')} action={action} />;
    }
    if (planned === headphone) return <StatusStrip icon="power" message={t('detail.notApplied')} />;
    if (!isLinkable(route)) return <StatusStrip icon={LINK_ICONS[route.kind]} message={t('detail.onSpeaker')} />;

    const output = route.name ?? t(`detail.unnamedOutput.${route.kind}`);
    const owner = planned ?? linked;
    const message = owner
        ? t(owner === headphone ? 'detail.useManual' : 'detail.useReplaces', { output, name: owner.label })
        : t('detail.useUnlinked', { output });
    const action = { label: t('detail.use'), onPress: () => pick(headphone.id) };
    return <StatusStrip icon={LINK_ICONS[route.kind]} message={message} action={action} />;
};

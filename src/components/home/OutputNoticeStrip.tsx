import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnlockedHeadphones } from '../../hooks/useHeadphones';
import { usePaywall } from '../../hooks/usePaywall';
import { outputNotice } from '../../rules/outputNotice';
import { useAudioStore } from '../../store/useAudioStore';
import { useHeadphoneStore } from '../../store/useHeadphoneStore';
import { usePlayingStore } from '../../store/usePlayingStore';
import { LINK_ICONS } from '../controls/icons';
import { MatchSheet } from '../headphones/MatchSheet';
import { StatusStrip } from '../layout/StatusStrip';

/** For an output with no headphone applied: why, and the way to one. */
export const OutputNoticeStrip = (): ReactElement => {
    const { t } = useTranslation();
    const openPaywall = usePaywall();
    const route = useAudioStore((store) => store.route);
    const isBypassed = usePlayingStore((store) => store.isBypassed);
    const headphones = useHeadphoneStore((store) => store.headphones);
    const pick = useHeadphoneStore((store) => store.pick);
    const unlocked = useUnlockedHeadphones();
    const [isChoosing, setIsChoosing] = useState(false);

    const notice = outputNotice(route, headphones, unlocked, isBypassed);
    const icon = LINK_ICONS[route.kind];
    if ('headphone' in notice) {
        const { id, label } = notice.headphone;
        const action =
            notice.kind === 'locked'
                ? { label: t('common.unlock'), onPress: () => openPaywall('headphones') }
                : { label: t('outputNotice.apply'), onPress: () => pick(id) };
        return <StatusStrip icon={icon} message={t(`outputNotice.${notice.kind}`, { name: label })} action={action} />;
    }
    if (notice.kind !== 'unknown') return <StatusStrip icon={icon} message={t(`outputNotice.${notice.kind}`)} />;

    const close = (): void => setIsChoosing(false);
    return (
        <>
            <StatusStrip
                icon={icon}
                message={t('outputNotice.unknown')}
                action={{
                    label: t('outputNotice.choose'),
                    spokenLabel: t('outputNotice.chooseSpoken'),
                    onPress: () => setIsChoosing(true),
                }}
            />
            {isChoosing && <MatchSheet route={route} onClose={close} onLeave={close} />}
        </>
    );
};

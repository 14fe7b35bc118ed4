import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOutputNotice } from '../../hooks/status/useOutputNotice';
import { usePaywall } from '../../hooks/usePaywall';
import type { StatusAction } from '../../rules/status/status';
import { useAudioStore } from '../../store/useAudioStore';
import { useEarCheckStore } from '../../store/useEarCheckStore';
import { useHeadphoneStore } from '../../store/useHeadphoneStore';
import { usePermissionStore } from '../../store/usePermissionStore';
import { useSettingsStore } from '../../store/useSettingsStore';
import { PillButton } from '../controls/PillButton';
import { UnknownOutputSheet } from './UnknownOutputSheet';

interface StatusButtonProps {
    action: StatusAction;
}

/** The sound is fine without these, so they do not call for a tap. */
const OPTIONAL_ACTIONS: StatusAction[] = ['check', 'gotIt', 'bluetooth', 'notifications'];

export const StatusButton = ({ action }: StatusButtonProps): ReactElement => {
    const { t } = useTranslation();
    const openPaywall = usePaywall();
    const known = useOutputNotice()?.headphone;
    const [isChoosing, setIsChoosing] = useState(false);
    const { refresh, setEnabled, setCompatMode } = useAudioStore.getState();
    const { grant } = usePermissionStore.getState();
    const handlers: Record<StatusAction, () => void> = {
        retry: refresh,
        restart: () => setEnabled(true),
        turnOn: () => setEnabled(true),
        compatMode: () => setCompatMode(true),
        unlock: () => openPaywall('headphones'),
        apply: () => known && useHeadphoneStore.getState().pick(known.id),
        choose: () => setIsChoosing(true),
        check: useEarCheckStore.getState().open,
        gotIt: () => useSettingsStore.getState().change({ has_seen_quieter_note: true }),
        bluetooth: () => grant('bluetooth'),
        notifications: () => grant('notifications'),
    };
    return (
        <>
            <PillButton
                {...t(`status.actions.${action}`, { returnObjects: true })}
                kind={OPTIONAL_ACTIONS.includes(action) ? 'tonal' : 'filled'}
                onPress={handlers[action]}
            />
            {isChoosing && <UnknownOutputSheet onClose={() => setIsChoosing(false)} />}
        </>
    );
};

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAudioStore } from '../../store/useAudioStore';
import { GroupLabel } from '../layout/GroupLabel';
import { ListRow } from '../rows/ListRow';
import { LiveBars } from './LiveBars';
import { RowGroup } from '../rows/RowGroup';
import { StatusStrip } from '../layout/StatusStrip';
import { SwitchRow } from '../rows/SwitchRow';

export const TuningNowSection = (): ReactElement => {
    const { t } = useTranslation();
    const { status, sessions, isCompatMode, isCompatRefused, isPlayingUntuned, setCompatMode } = useAudioStore();
    const isRunning = status === 'on';
    const appLabels = [...new Set(sessions.map(({ app_label }) => app_label))];

    const idleRow = (): ReactElement | null => {
        if (!isRunning)
            return <ListRow icon="power" title={t(status === 'off' ? 'home.switchedOff' : 'home.notRunning')} />;
        if (isCompatMode)
            return (
                <ListRow
                    icon="phone-portrait-outline"
                    title={t('home.wholePhone')}
                    subtitle={t('home.wholePhoneHint')}
                />
            );
        if (isPlayingUntuned) return null;
        return <ListRow icon="pause" title={t('home.nothingPlaying')} subtitle={t('home.nothingPlayingHint')} />;
    };

    return (
        <>
            <GroupLabel>{t('home.tuningNow')}</GroupLabel>
            {isRunning && isPlayingUntuned && !isCompatMode && (
                <StatusStrip icon="information-circle" message={t('home.untuned')} />
            )}
            <RowGroup>
                {appLabels.length === 0 && idleRow()}
                {appLabels.map((label) => (
                    <ListRow key={label} icon="musical-notes" title={label} trailing={<LiveBars />} />
                ))}
                <SwitchRow
                    icon="layers-outline"
                    title={t('home.compat')}
                    subtitle={t('home.compatHint')}
                    isOn={isCompatMode}
                    onChange={setCompatMode}
                />
            </RowGroup>
            {isCompatRefused && <StatusStrip isProblem icon="warning" message={t('home.compatRefused')} />}
        </>
    );
};

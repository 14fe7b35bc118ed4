import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApplied } from '../../hooks/status/useApplied';
import { appLabelsOf } from '../../rules/status/status';
import { useAudioStore } from '../../store/useAudioStore';
import { useEarCheckStore } from '../../store/useEarCheckStore';
import { ListRow } from '../rows/ListRow';
import { RowGroup } from '../rows/RowGroup';
import { CompatModeRow } from './CompatModeRow';
import { LiveBars } from './LiveBars';

export const TuningNowSection = (): ReactElement => {
    const { t } = useTranslation();
    const { sessions, isCompatMode, isComparing } = useAudioStore();
    const openCheck = useEarCheckStore((store) => store.open);
    const isTuning = useApplied().isEqApplied || isComparing;
    const appLabels = isTuning ? appLabelsOf(sessions) : [];
    const isTuningPhone = isTuning && isCompatMode;
    return (
        <RowGroup label={t('home.tuningNow')}>
            {isTuningPhone && (
                <ListRow
                    icon="phone-portrait-outline"
                    title={t('home.wholePhone')}
                    subtitle={t('home.wholePhoneHint')}
                />
            )}
            {appLabels.map((label) => (
                <ListRow key={label} icon="musical-notes" title={label} trailing={<LiveBars />} />
            ))}
            {isTuningPhone || appLabels.length > 0 ? (
                <ListRow
                    icon="ear-outline"
                    title={t('earCheck.title')}
                    subtitle={t('earCheck.hint')}
                    onPress={openCheck}
                />
            ) : (
                <ListRow icon="pause" title={t('home.nothingTuned')} subtitle={t('home.nothingTunedHint')} />
            )}
            <CompatModeRow hint={t('home.compatHint')} />
        </RowGroup>
    );
};

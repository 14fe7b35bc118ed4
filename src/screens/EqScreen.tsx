import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BandsCard } from '../components/eq/BandsCard';
import { BelowTheFold } from '../components/layout/BelowTheFold';
import { EqSlider } from '../components/eq/EqSlider';
import { GroupLabel } from '../components/layout/GroupLabel';
import { HeadroomCard } from '../components/eq/HeadroomCard';
import { LockedRow } from '../components/rows/LockedRow';
import { LoudnessCard } from '../components/eq/LoudnessCard';
import { MasterSwitch } from '../components/home/MasterSwitch';
import { StatusLine } from '../components/home/StatusLine';
import { PageFrame } from '../components/layout/PageFrame';
import { PresetSection } from '../components/eq/PresetSection';
import { RowGroup } from '../components/rows/RowGroup';
import { BALANCE_RANGE, BASS_TUNER_RANGE } from '../rules/eq';
import { useAccessStore } from '../store/useAccessStore';
import { usePlayingStore } from '../store/usePlayingStore';
import { formatGain, formatShare } from '../utils/format';

export const EqScreen = (): ReactElement => {
    const { t } = useTranslation();
    const access = useAccessStore((store) => store.access);
    const isBypassed = usePlayingStore((store) => store.isBypassed);
    const formatBalance = (balance: number): string =>
        balance === 0 ? t('eq.centre') : t(balance < 0 ? 'eq.left' : 'eq.right', { share: formatShare(balance) });
    return (
        <PageFrame title={t('eq.title')} trailing={<MasterSwitch />}>
            {isBypassed && <StatusLine />}
            <BandsCard />
            <BelowTheFold>
                <PresetSection />
                <HeadroomCard />
                <GroupLabel>{t('eq.more')}</GroupLabel>
                <RowGroup>
                    <EqSlider field="balance" label={t('eq.balance')} range={BALANCE_RANGE} format={formatBalance} />
                    {!access.bands10 && (
                        <LockedRow
                            feature="bands10"
                            icon="options-outline"
                            title={t('eq.tenBands')}
                            subtitle={t('eq.tenBandsHint')}
                        />
                    )}
                </RowGroup>
                <RowGroup>
                    {access.bass ? (
                        <EqSlider
                            field="bass_tuner_db"
                            label={t('eq.bassTuner')}
                            range={BASS_TUNER_RANGE}
                            format={formatGain}
                            hint={t('eq.bassTunerHint')}
                        />
                    ) : (
                        <LockedRow
                            feature="bass"
                            icon="radio-outline"
                            title={t('eq.bassTuner')}
                            subtitle={t('eq.bassTunerHint')}
                        />
                    )}
                </RowGroup>
                <LoudnessCard />
            </BelowTheFold>
        </PageFrame>
    );
};

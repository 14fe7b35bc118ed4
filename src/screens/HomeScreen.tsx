import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdBanner } from '../components/AdBanner';
import { Card } from '../components/Card';
import { CompareRow } from '../components/CompareRow';
import { CorrectionCard } from '../components/CorrectionCard';
import { HeadroomSummaryRow } from '../components/HeadroomSummaryRow';
import { LocalPlayerCard } from '../components/LocalPlayerCard';
import { MasterSwitch } from '../components/MasterSwitch';
import { NoHeadphonesState } from '../components/NoHeadphonesState';
import { OutputNoticeStrip } from '../components/OutputNoticeStrip';
import { PageFrame } from '../components/PageFrame';
import { PermissionBanners } from '../components/PermissionBanners';
import { RowGroup } from '../components/RowGroup';
import { ServiceNotices } from '../components/ServiceNotices';
import { StatusTiles } from '../components/StatusTiles';
import { TuningNowSection } from '../components/TuningNowSection';
import { useShownHeadphone } from '../hooks/useHeadphones';
import { useAudioStore } from '../store/useAudioStore';
import { useHeadphoneStore } from '../store/useHeadphoneStore';
import { usePlayingStore } from '../store/usePlayingStore';

export const HomeScreen = (): ReactElement => {
    const { t } = useTranslation();
    const shown = useShownHeadphone();
    const hasHeadphones = useHeadphoneStore(({ headphones }) => headphones.length > 0);
    const isCorrected = usePlayingStore(({ headphoneId }) => headphoneId !== null);
    const isBypassed = usePlayingStore((store) => store.isBypassed);
    const isRunning = useAudioStore(({ status }) => status === 'on');
    return (
        <PageFrame title={t('home.title')} trailing={<MasterSwitch />}>
            <ServiceNotices />
            <StatusTiles />
            {hasHeadphones && !isCorrected && <OutputNoticeStrip />}
            {hasHeadphones ? (
                <CorrectionCard
                    title={shown?.label ?? t(isBypassed ? 'home.noCorrection' : 'home.unknownOutput')}
                    headphone={shown}
                />
            ) : (
                <Card kind="feature">
                    <NoHeadphonesState />
                </Card>
            )}
            <LocalPlayerCard />
            {isRunning && !isBypassed && (
                <RowGroup>
                    {isCorrected && <CompareRow />}
                    <HeadroomSummaryRow />
                </RowGroup>
            )}
            <TuningNowSection />
            <PermissionBanners />
            <AdBanner />
        </PageFrame>
    );
};

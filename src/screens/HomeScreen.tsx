import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdBanner } from '../components/layout/AdBanner';
import { Card } from '../components/layout/Card';
import { CompareRow } from '../components/home/CompareRow';
import { CorrectionCard } from '../components/headphones/CorrectionCard';
import { HeadroomSummaryRow } from '../components/home/HeadroomSummaryRow';
import { LocalPlayerCard } from '../components/simulator/LocalPlayerCard';
import { MasterSwitch } from '../components/home/MasterSwitch';
import { NoHeadphonesState } from '../components/headphones/NoHeadphonesState';
import { OutputNoticeStrip } from '../components/home/OutputNoticeStrip';
import { PageFrame } from '../components/layout/PageFrame';
import { PermissionBanners } from '../components/home/PermissionBanners';
import { RowGroup } from '../components/rows/RowGroup';
import { ServiceNotices } from '../components/home/ServiceNotices';
import { StatusTiles } from '../components/home/StatusTiles';
import { TuningNowSection } from '../components/home/TuningNowSection';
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

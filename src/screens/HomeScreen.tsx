import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoHeadphonesState } from '../components/headphones/NoHeadphonesState';
import { EarCheckSheet } from '../components/home/EarCheckSheet';
import { HeadroomSummaryRow } from '../components/home/HeadroomSummaryRow';
import { MasterSwitch } from '../components/home/MasterSwitch';
import { PermissionBanners } from '../components/home/PermissionBanners';
import { SoundCard } from '../components/home/SoundCard';
import { StatusLine } from '../components/home/StatusLine';
import { StatusTiles } from '../components/home/StatusTiles';
import { TuningNowSection } from '../components/home/TuningNowSection';
import { AdBanner } from '../components/layout/AdBanner';
import { Card } from '../components/layout/Card';
import { PageFrame } from '../components/layout/PageFrame';
import { RowGroup } from '../components/rows/RowGroup';
import { LocalPlayerCard } from '../components/simulator/LocalPlayerCard';
import { useEarCheckStore } from '../store/useEarCheckStore';
import { useHeadphoneStore } from '../store/useHeadphoneStore';

export const HomeScreen = (): ReactElement => {
    const { t } = useTranslation();
    const hasHeadphones = useHeadphoneStore(({ headphones }) => headphones.length > 0);
    const checkStep = useEarCheckStore((store) => store.step);
    return (
        <PageFrame title={t('home.title')} trailing={<MasterSwitch />}>
            <StatusLine />
            {hasHeadphones ? (
                <SoundCard />
            ) : (
                <Card kind="feature">
                    <NoHeadphonesState />
                </Card>
            )}
            <LocalPlayerCard />
            <StatusTiles />
            <TuningNowSection />
            <RowGroup label={t('headroom.title')}>
                <HeadroomSummaryRow />
            </RowGroup>
            <PermissionBanners />
            <AdBanner />
            {checkStep && <EarCheckSheet step={checkStep} />}
        </PageFrame>
    );
};

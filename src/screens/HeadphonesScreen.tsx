import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdBanner } from '../components/layout/AdBanner';
import { BelowTheFold } from '../components/layout/BelowTheFold';
import { HeadphoneDeleteDialog } from '../components/headphones/HeadphoneDeleteDialog';
import { HeadphoneLimitStrip } from '../components/headphones/HeadphoneLimitStrip';
import { HeadphoneRow } from '../components/headphones/HeadphoneRow';
import { NoHeadphonesState } from '../components/headphones/NoHeadphonesState';
import { PageFrame } from '../components/layout/PageFrame';
import { PillButton } from '../components/controls/PillButton';
import { SwipeToDelete } from '../components/rows/SwipeToDelete';
import { useApplied } from '../hooks/status/useApplied';
import { useUnlockedHeadphones } from '../hooks/useHeadphones';
import { useHeadphoneSearch } from '../hooks/useHeadphoneSearch';
import { useHeadphoneStore } from '../store/useHeadphoneStore';
import type { Headphone } from '../types/library';

const FIRST_ROWS = 8;

const ignore = (): void => undefined;

export const HeadphonesScreen = (): ReactElement => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const openSearch = useHeadphoneSearch();
    const headphones = useHeadphoneStore((store) => store.headphones);
    const appliedId = useApplied().headphoneId;
    const unlocked = useUnlockedHeadphones();
    const [doomed, setDoomed] = useState<Headphone | null>(null);
    const handleOpen = useCallback((id: string) => navigation.navigate('HeadphoneDetail', { id }), [navigation]);
    const renderRow = (headphone: Headphone): ReactElement => (
        <SwipeToDelete key={headphone.id} onDelete={() => setDoomed(headphone)}>
            {(isSwiping) => (
                <HeadphoneRow
                    headphone={headphone}
                    isInUse={headphone.id === appliedId}
                    isLocked={!unlocked.includes(headphone)}
                    onPress={isSwiping ? ignore : handleOpen}
                />
            )}
        </SwipeToDelete>
    );
    return (
        <PageFrame
            title={t('headphones.title')}
            trailing={
                <PillButton
                    icon="add"
                    label={t('headphones.add')}
                    spokenLabel={t('headphones.addSpoken')}
                    onPress={openSearch}
                />
            }
        >
            <HeadphoneLimitStrip />
            {headphones.length === 0 && <NoHeadphonesState />}
            {headphones.slice(0, FIRST_ROWS).map(renderRow)}
            <BelowTheFold>{headphones.slice(FIRST_ROWS).map(renderRow)}</BelowTheFold>
            <AdBanner />
            {doomed && <HeadphoneDeleteDialog headphone={doomed} onClose={() => setDoomed(null)} />}
        </PageFrame>
    );
};

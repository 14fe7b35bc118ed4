import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHeadphoneSearch } from '../../hooks/useHeadphoneSearch';
import { EmptyState } from '../layout/EmptyState';
import { PillButton } from '../controls/PillButton';

export const NoHeadphonesState = (): ReactElement => {
    const { t } = useTranslation();
    const openSearch = useHeadphoneSearch();
    return (
        <EmptyState icon="headset-outline" title={t('home.emptyTitle')} text={t('home.emptyText')}>
            <PillButton icon="add" label={t('home.addOne')} onPress={openSearch} />
        </EmptyState>
    );
};

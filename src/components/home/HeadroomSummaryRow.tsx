import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHeadroom } from '../../hooks/useHeadroom';
import { headroomVerdict } from '../../rules/headroomVerdict';
import { formatAmount } from '../../utils/format';
import { ListRow } from '../rows/ListRow';
import { HEADROOM_ICONS } from '../controls/icons';

export const HeadroomSummaryRow = (): ReactElement => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { kind, totalDb } = headroomVerdict(useHeadroom());
    return (
        <ListRow
            icon={HEADROOM_ICONS[kind]}
            title={t('headroom.title')}
            subtitle={t(`headroom.${kind}`, { db: formatAmount(totalDb) })}
            onPress={() => navigation.navigate('Tabs', { screen: 'Eq' })}
        />
    );
};

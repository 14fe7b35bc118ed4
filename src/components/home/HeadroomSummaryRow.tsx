import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useHeadroom } from '../../hooks/useHeadroom';
import { HeadroomVerdictRow } from '../eq/HeadroomVerdictRow';

export const HeadroomSummaryRow = (): ReactElement => {
    const navigation = useNavigation();
    return <HeadroomVerdictRow verdict={useHeadroom()} onPress={() => navigation.navigate('Tabs', { screen: 'Eq' })} />;
};

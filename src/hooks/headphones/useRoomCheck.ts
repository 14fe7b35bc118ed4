import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { addRefusal } from '../../rules/headphones/slots';
import { currentAccess } from '../../store/useAccessStore';
import { useHeadphoneStore } from '../../store/useHeadphoneStore';
import { usePaywall } from '../usePaywall';

/** Says whether a headphone can be added. If not, it opens the Paywall, or the list, which states the limit. */
export const useRoomCheck = (): (() => boolean) => {
    const navigation = useNavigation();
    const openPaywall = usePaywall();
    return useCallback(() => {
        const refusal = addRefusal(useHeadphoneStore.getState().headphones, currentAccess());
        if (refusal === 'needsPro') openPaywall('headphones');
        if (refusal === 'full') navigation.navigate('Tabs', { screen: 'Headphones' }, { pop: true });
        return refusal === null;
    }, [navigation, openPaywall]);
};

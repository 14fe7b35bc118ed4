import { useNavigation } from '@react-navigation/native';

import { canAddHeadphone } from '../rules/library';
import { currentAccess } from '../store/useAccessStore';
import { useHeadphoneStore } from '../store/useHeadphoneStore';
import { usePaywall } from './usePaywall';

/** Opens the search, or the Paywall at the free limit. */
export const useHeadphoneSearch = (): (() => void) => {
    const navigation = useNavigation();
    const openPaywall = usePaywall();
    return () => {
        if (canAddHeadphone(useHeadphoneStore.getState(), currentAccess())) navigation.navigate('HeadphoneSearch');
        else openPaywall('headphones');
    };
};

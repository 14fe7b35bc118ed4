import { useNavigation } from '@react-navigation/native';

import type { PickTarget } from '../types/library';
import { useRoomCheck } from './headphones/useRoomCheck';

/** Opens the search, unless it is for a new headphone and there is no room for one. */
export const useHeadphoneSearch = (target: PickTarget = { kind: 'new' }): (() => void) => {
    const navigation = useNavigation();
    const checkRoom = useRoomCheck();
    return () => {
        if (target.kind === 'headphone' || checkRoom()) navigation.navigate('HeadphoneSearch', { target });
    };
};

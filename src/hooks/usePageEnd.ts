import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_BAR_HEIGHT } from '../theme/metrics';

const END_GAP = 24;

/** The padding that lets the end of a page scroll clear of the floating tab bar and the home bar. */
export const usePageEnd = (): number => {
    const isUnderTabBar = useContext(BottomTabBarHeightContext) !== undefined;
    return useSafeAreaInsets().bottom + (isUnderTabBar ? TAB_BAR_HEIGHT : 0) + END_GAP;
};

import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Feature } from '../types/grants';

export const usePaywall = (): ((feature: Feature) => void) => {
    const navigation = useNavigation();
    return useCallback((feature) => navigation.navigate('Paywall', { feature }), [navigation]);
};

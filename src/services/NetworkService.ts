import { getNetworkStateAsync } from 'expo-network';

import type { NetworkService } from '../types/services';

export const networkService: NetworkService = {
    isOnline: async () => (await getNetworkStateAsync()).isInternetReachable === true,
};

import type { NetworkService } from '../types/services';
import { phoneState } from './simulator/browserPhone';

export const networkService: NetworkService = {
    isOnline: async () => navigator.onLine && !phoneState.state.isOffline,
};

import type { NetworkService } from '../types/services';
import { handset } from './simulator/browserPhone';

export const networkService: NetworkService = {
    isOnline: async () => navigator.onLine && !handset.state.isOffline,
};

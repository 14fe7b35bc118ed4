import type { NetworkService } from '../types/services';
import { handset } from './browser/browserPhone';

export const networkService: NetworkService = {
    isOnline: async () => navigator.onLine && !handset.state.isOffline,
};

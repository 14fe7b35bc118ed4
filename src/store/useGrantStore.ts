import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { isPro, NO_ENTITLEMENT, withUnlock } from '../rules/access';
import { GRANTS_SHAPE } from '../rules/stored/shapes';
import { adService } from '../services/AdService';
import { billingService } from '../services/BillingService';
import { clockService } from '../services/ClockService';
import { networkService } from '../services/NetworkService';
import type { Entitlement, Feature, PurchaseKind, StoredGrants } from '../types/grants';
import type { Offer, RestoreResult, RewardResult } from '../types/services';
import { storedAs } from './persistence/storage';

interface GrantStore extends StoredGrants {
    /** These give null or `unavailable` without a connection, and then change nothing. */
    loadOffers: () => Promise<Offer[] | null>;
    purchase: (kind: PurchaseKind) => Promise<Entitlement | null>;
    restore: () => Promise<RestoreResult>;
    refreshEntitlement: () => Promise<Entitlement | null>;
    watchVideo: (feature: Feature) => Promise<RewardResult>;
}

const whenOnline = async <Answer>(ask: () => Promise<Answer>): Promise<Answer | null> => {
    try {
        return (await networkService.isOnline()) ? await ask() : null;
    } catch (error) {
        console.warn('[Grants] No answer', error);
        return null;
    }
};

export const useGrantStore = create<GrantStore>()(
    persist(
        (set, get) => {
            const adopt = async (ask: () => Promise<Entitlement>): Promise<Entitlement | null> => {
                const entitlement = await whenOnline(ask);
                if (entitlement) set({ entitlement });
                return entitlement;
            };
            return {
                entitlement: NO_ENTITLEMENT,
                unlocks: [],
                clock_seen_at: null,
                loadOffers: () => whenOnline(() => billingService.getOffers()),
                purchase: (kind) => adopt(() => billingService.purchase(kind)),
                restore: async () => {
                    const entitlement = await adopt(() => billingService.restore());
                    if (entitlement === null) return 'unavailable';
                    return isPro(entitlement, clockService.nowMs()) ? 'restored' : 'notFound';
                },
                refreshEntitlement: () => adopt(() => billingService.getEntitlement()),
                watchVideo: async (feature) => {
                    const result = (await whenOnline(() => adService.showRewarded(feature))) ?? 'unavailable';
                    if (result === 'rewarded') set(withUnlock(get(), feature, clockService.nowMs()));
                    return result;
                },
            };
        },
        storedAs<StoredGrants, GrantStore>('grants', GRANTS_SHAPE),
    ),
);

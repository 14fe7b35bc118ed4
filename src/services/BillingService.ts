import AsyncStorage from '@react-native-async-storage/async-storage';

import { isPro, NO_ENTITLEMENT } from '../rules/access';
import type { Entitlement, PurchaseKind } from '../types/grants';
import type { BillingService, Offer } from '../types/services';
import { DAY_MS, isoOf } from '../utils/time';
import { clockService } from './ClockService';

// It stands for the store's own records, so "Delete all data" leaves it alone.
const LEDGER_KEY = 'billing-stand-in';
const OFFERS: Offer[] = [
    { kind: 'lifetime', price: '$14.99', trialDays: 0 },
    { kind: 'yearly', price: '$6.99', trialDays: 3 },
    { kind: 'monthly', price: '$1.49', trialDays: 0 },
];
const TERM_DAYS: Record<PurchaseKind, number | null> = { lifetime: null, yearly: 3, monthly: 30 };

/** A stand-in for an app store: fixed offers, no money, and plans that end with their first term or trial. */
class BillingStandIn implements BillingService {
    async getOffers(): Promise<Offer[]> {
        return OFFERS;
    }

    async purchase(kind: PurchaseKind): Promise<Entitlement> {
        const days = TERM_DAYS[kind];
        const expires_at = days === null ? null : isoOf(clockService.nowMs() + days * DAY_MS);
        const entitlement = { pro: true, kind, expires_at, trial: kind === 'yearly' };
        await AsyncStorage.setItem(LEDGER_KEY, JSON.stringify(entitlement));
        return entitlement;
    }

    restore(): Promise<Entitlement> {
        return this.getEntitlement();
    }

    async getEntitlement(): Promise<Entitlement> {
        const entry = await AsyncStorage.getItem(LEDGER_KEY);
        const entitlement: Entitlement = entry === null ? NO_ENTITLEMENT : JSON.parse(entry);
        if (!entitlement.pro || isPro(entitlement, clockService.nowMs())) return entitlement;
        await this.lapse();
        return NO_ENTITLEMENT;
    }

    /** What a refund or a cancellation does. */
    lapse(): Promise<void> {
        return AsyncStorage.removeItem(LEDGER_KEY);
    }
}

export const billingService: BillingService & Pick<BillingStandIn, 'lapse'> = new BillingStandIn();

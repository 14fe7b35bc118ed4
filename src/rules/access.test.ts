import { HOUR_MS, isoOf } from '../utils/time';
import { accessAt, expiriesMs, FEATURES, grantEnds, NO_ENTITLEMENT, withUnlock } from './access';
import { FREE, LIFETIME, NOON_MS, onlyAllowing, PRO } from './testing/records';

const NOTHING = { entitlement: NO_ENTITLEMENT, unlocks: [] };

test('Pro allows every feature, and the free tier none', () => {
    expect(Object.values(PRO)).toEqual(Array(6).fill(true));
    expect(Object.values(FREE)).toEqual(Array(6).fill(false));
});

test.each(FEATURES)('an unlock allows %s alone, for exactly 60 minutes', (feature) => {
    const grants = withUnlock(NOTHING, feature, NOON_MS);
    expect(accessAt(grants, NOON_MS + HOUR_MS - 1)).toEqual(onlyAllowing(feature));
    expect(accessAt(grants, NOON_MS + HOUR_MS)).toEqual(FREE);
});

test('another video restarts the hour, and ended unlocks are dropped', () => {
    const first = withUnlock(withUnlock(NOTHING, 'night', NOON_MS - 2 * HOUR_MS), 'bass', NOON_MS);
    expect(withUnlock(first, 'bass', NOON_MS + 1000).unlocks).toEqual([
        { feature: 'bass', until: isoOf(NOON_MS + 1000 + HOUR_MS) },
    ]);
});

test('a plan ends at its expiry, even with no word from the store', () => {
    const grants = { entitlement: { ...LIFETIME, kind: 'monthly' as const, expires_at: isoOf(NOON_MS) }, unlocks: [] };
    expect(accessAt(grants, NOON_MS - 1)).toEqual(PRO);
    expect(accessAt(grants, NOON_MS)).toEqual(FREE);
});

test('coming expiries are listed once each, soonest first', () => {
    const grants = withUnlock(
        withUnlock(withUnlock(NOTHING, 'bass', NOON_MS + 5), 'night', NOON_MS),
        'scenes',
        NOON_MS,
    );
    expect(expiriesMs(grants, NOON_MS)).toEqual([NOON_MS + HOUR_MS, NOON_MS + HOUR_MS + 5]);
    expect(expiriesMs(grants, NOON_MS + HOUR_MS)).toEqual([NOON_MS + HOUR_MS + 5]);
});

test('an unlock cannot run long before its hour, and a plan can', () => {
    const entitlement = { ...LIFETIME, kind: 'monthly' as const, expires_at: isoOf(NOON_MS + 5) };
    expect(grantEnds(withUnlock({ entitlement, unlocks: [] }, 'bass', NOON_MS), NOON_MS)).toEqual([
        { fromMs: null, untilMs: NOON_MS + 5 },
        { fromMs: NOON_MS - 60_000, untilMs: NOON_MS + HOUR_MS },
    ]);
});

import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { STORE_ANSWER_KEYS } from '../../i18n/en/pro';
import { FEATURES, unlockEndMs } from '../../rules/access';
import { useAccessStore } from '../../store/useAccessStore';
import { useGrantStore } from '../../store/useGrantStore';
import { useSettingsStore } from '../../store/useSettingsStore';
import type { RestoreResult } from '../../types/services';
import { formatClock, formatDate } from '../../utils/format';
import { ListRow } from '../rows/ListRow';
import { RowGroup } from '../rows/RowGroup';
import { SwitchRow } from '../rows/SwitchRow';

export const SubscriptionGroup = (): ReactElement => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const grants = useGrantStore();
    const { isPro, nowMs } = useAccessStore();
    const hasConsent = useSettingsStore((store) => store.ad_consent);
    const change = useSettingsStore((store) => store.change);
    const [restoreResult, setRestoreResult] = useState<RestoreResult>();
    const { kind, expires_at, trial } = grants.entitlement;

    useFocusEffect(useCallback(() => () => setRestoreResult(undefined), []));
    const isResultOutdated = restoreResult === (isPro ? 'notFound' : 'restored');

    return (
        <RowGroup label={t('settings.plan')}>
            {isPro && kind ? (
                <ListRow
                    icon="star"
                    title={t('settings.pro', { kind: t(`paywall.offers.${kind}`) })}
                    subtitle={
                        expires_at === null
                            ? undefined
                            : t(trial ? 'settings.trialUntil' : 'settings.until', {
                                  time: formatDate(Date.parse(expires_at)),
                              })
                    }
                />
            ) : (
                <ListRow
                    icon="star-outline"
                    title={t('paywall.title')}
                    subtitle={t('settings.freeHint')}
                    onPress={() => navigation.navigate('Paywall')}
                />
            )}
            {isPro && kind !== 'lifetime' && (
                <ListRow
                    icon="infinite"
                    title={t('paywall.subscriberTitle')}
                    subtitle={t('paywall.toLifetime')}
                    onPress={() => navigation.navigate('Paywall')}
                />
            )}
            {FEATURES.map((feature) => {
                const endMs = isPro ? null : unlockEndMs(grants, feature, nowMs);
                return (
                    endMs !== null && (
                        <ListRow
                            key={feature}
                            icon="time-outline"
                            title={t(`features.${feature}`)}
                            subtitle={t('settings.unlockedUntil', { time: formatClock(endMs) })}
                        />
                    )
                );
            })}
            <ListRow
                icon="refresh"
                title={t('settings.restore')}
                subtitle={restoreResult && !isResultOutdated ? t(STORE_ANSWER_KEYS[restoreResult]) : undefined}
                aria-live="polite"
                onPress={async () => setRestoreResult(await grants.restore())}
            />
            <SwitchRow
                icon="megaphone-outline"
                title={t('settings.adConsent')}
                subtitle={t('settings.adConsentHint')}
                isOn={hasConsent}
                onChange={(ad_consent) => change({ ad_consent })}
            />
        </RowGroup>
    );
};

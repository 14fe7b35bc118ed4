import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/controls/AppText';
import { Card } from '../components/layout/Card';
import { Chip } from '../components/controls/Chip';
import { ChipGroup } from '../components/controls/ChipGroup';
import { Glyph } from '../components/controls/Glyph';
import type { GlyphName } from '../components/controls/Glyph';
import { GroupLabel } from '../components/layout/GroupLabel';
import { ListRow } from '../components/rows/ListRow';
import { PageFrame } from '../components/layout/PageFrame';
import { PillButton } from '../components/controls/PillButton';
import { RowGroup } from '../components/rows/RowGroup';
import { StatusStrip } from '../components/layout/StatusStrip';
import { Waiting } from '../components/layout/Waiting';
import { useLoaded } from '../hooks/useLoaded';
import { STORE_ANSWER_KEYS } from '../i18n/en/pro';
import { FEATURES } from '../rules/access';
import { useAccessStore } from '../store/useAccessStore';
import { useGrantStore } from '../store/useGrantStore';
import type { RootRoutes } from '../types/navigation';
import type { Feature, PurchaseKind } from '../types/grants';
import type { Offer, RestoreResult, RewardResult } from '../types/services';

const OFFER_ICONS: Record<PurchaseKind, GlyphName> = {
    lifetime: 'infinite',
    yearly: 'calendar-outline',
    monthly: 'today-outline',
};

const BENEFITS = [...FEATURES, 'noAds'] as const;

type Attempt = () => Promise<'bought' | RestoreResult | RewardResult>;

interface Setback {
    answer: 'closed' | 'notFound' | 'unavailable';
    attempt: Attempt;
}

export const PaywallScreen = ({ navigation, route }: NativeStackScreenProps<RootRoutes, 'Paywall'>): ReactElement => {
    const { t } = useTranslation();
    const { loadOffers, purchase, restore, watchVideo } = useGrantStore.getState();
    const { value: offers, retry } = useLoaded(loadOffers);
    // As it was on opening, so that the page does not change while it slides away after a purchase.
    const [isSubscriber] = useState(useAccessStore.getState().isPro);
    const [feature, setFeature] = useState<Feature>(route.params?.feature ?? FEATURES[0]);
    const [setback, setSetback] = useState<Setback>();
    const notice = setback?.answer ?? (offers === null ? 'unavailable' : undefined);

    const handleAttempt = async (attempt: Attempt): Promise<void> => {
        setSetback(undefined);
        const answer = await attempt();
        if (answer === 'closed' || answer === 'notFound' || answer === 'unavailable') setSetback({ answer, attempt });
        // The user may have gone back while the store was answering.
        else if (navigation.isFocused()) navigation.goBack();
    };
    const handleRetry = (): void => {
        if (offers === null) retry();
        if (setback) void handleAttempt(setback.attempt);
    };
    const handleFeature = (chosen: Feature): void => {
        setSetback(undefined);
        setFeature(chosen);
    };
    const termsOf = ({ kind, price, trialDays }: Offer): string => {
        const terms = t(`paywall.prices.${kind}`, { price });
        return trialDays > 0 ? t('paywall.trial', { price: terms, days: trialDays }) : terms;
    };

    return (
        <PageFrame
            title={t(isSubscriber ? 'paywall.subscriberTitle' : 'paywall.title')}
            onBack={navigation.goBack}
            trailing={
                !isSubscriber && (
                    <PillButton
                        kind="tonal"
                        label={t('paywall.restore')}
                        spokenLabel={t('settings.restore')}
                        onPress={() => handleAttempt(restore)}
                    />
                )
            }
            footer={
                notice && (
                    <StatusStrip
                        isProblem
                        icon={notice === 'unavailable' ? 'cloud-offline' : 'alert-circle'}
                        message={t(STORE_ANSWER_KEYS[notice])}
                        action={
                            notice === 'notFound' && offers
                                ? undefined
                                : { label: t('common.retry'), onPress: handleRetry }
                        }
                    />
                )
            }
        >
            <View role="list" aria-label={t('paywall.adds')} style={styles.benefits}>
                {BENEFITS.map((benefit) => (
                    <View key={benefit} role="listitem" style={styles.benefit}>
                        <Glyph name="checkmark" />
                        <AppText type="label" style={styles.benefitText}>
                            {t(`paywall.benefits.${benefit}`)}
                        </AppText>
                    </View>
                ))}
            </View>
            {offers === undefined && <Waiting label={t('paywall.loading')} />}
            {offers && (
                <RowGroup>
                    {offers
                        .filter(({ kind }) => !isSubscriber || kind === 'lifetime')
                        .map((offer) => (
                            <ListRow
                                key={offer.kind}
                                icon={OFFER_ICONS[offer.kind]}
                                title={t(`paywall.offers.${offer.kind}`)}
                                subtitle={termsOf(offer)}
                                onPress={() =>
                                    handleAttempt(async () => ((await purchase(offer.kind)) ? 'bought' : 'unavailable'))
                                }
                            />
                        ))}
                </RowGroup>
            )}
            <StatusStrip icon="information-circle" message={t('paywall.standIn')} />
            {!isSubscriber && (
                <>
                    <GroupLabel>{t('paywall.orFree')}</GroupLabel>
                    {!route.params && (
                        <ChipGroup label={t('paywall.orFree')}>
                            {FEATURES.map((each) => (
                                <Chip
                                    key={each}
                                    label={t(`features.${each}`)}
                                    isSelected={each === feature}
                                    onPress={() => handleFeature(each)}
                                />
                            ))}
                        </ChipGroup>
                    )}
                    <Card kind="rows">
                        <ListRow
                            icon="play"
                            title={t('paywall.watch', { feature: t(`features.${feature}`) })}
                            onPress={() => handleAttempt(() => watchVideo(feature))}
                        />
                    </Card>
                </>
            )}
        </PageFrame>
    );
};

const styles = StyleSheet.create({
    benefits: { gap: 6, paddingHorizontal: 4, paddingBottom: 4 },
    benefit: { flexDirection: 'row', gap: 10 },
    benefitText: { flex: 1 },
});

import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../components/controls/AppText';
import { Card } from '../components/layout/Card';
import { Chip } from '../components/controls/Chip';
import { ChipGroup } from '../components/controls/ChipGroup';
import type { GlyphName } from '../components/controls/Glyph';
import { GroupLabel } from '../components/layout/GroupLabel';
import { ListRow } from '../components/rows/ListRow';
import { PageFrame } from '../components/layout/PageFrame';
import { PillButton } from '../components/controls/PillButton';
import { StatusStrip } from '../components/layout/StatusStrip';
import { Waiting } from '../components/layout/Waiting';
import { useLoaded } from '../hooks/useLoaded';
import { FEATURES } from '../rules/access';
import { useGrantStore } from '../store/useGrantStore';
import type { RootRoutes } from '../types/navigation';
import type { Feature, PurchaseKind } from '../types/grants';
import type { Offer } from '../types/services';

const OFFER_ICONS: Record<PurchaseKind, GlyphName> = {
    lifetime: 'infinite',
    yearly: 'calendar-outline',
    monthly: 'today-outline',
};

export const PaywallScreen = ({ navigation, route }: NativeStackScreenProps<RootRoutes, 'Paywall'>): ReactElement => {
    const { t } = useTranslation();
    const { loadOffers, purchase, watchVideo } = useGrantStore.getState();
    const { value: offers, retry } = useLoaded(loadOffers);
    const [feature, setFeature] = useState<Feature>(route.params?.feature ?? FEATURES[0]);
    const [hasFailed, setHasFailed] = useState(false);

    const finish = (isAnswered: boolean): void => {
        setHasFailed(!isAnswered);
        // The user may have gone back while the store was answering.
        if (isAnswered && navigation.isFocused()) navigation.goBack();
    };
    const handleRetry = (): void => {
        setHasFailed(false);
        retry();
    };
    const termsOf = ({ kind, price, trialDays }: Offer): string => {
        const terms = t(`paywall.prices.${kind}`, { price });
        return trialDays > 0 ? t('paywall.trial', { price: terms, days: trialDays }) : terms;
    };

    return (
        <PageFrame title={t('paywall.title')} onBack={navigation.goBack}>
            {(offers === null || hasFailed) && (
                <StatusStrip
                    isProblem
                    icon="cloud-offline"
                    message={t('common.needsConnection')}
                    action={{ label: t('common.retry'), onPress: handleRetry }}
                />
            )}
            <AppText isMuted style={styles.text}>
                {t('paywall.text')}
            </AppText>
            {offers === undefined && <Waiting label={t('paywall.loading')} />}
            {offers?.map((offer) => (
                <Card key={offer.kind} kind="rows">
                    <ListRow
                        icon={OFFER_ICONS[offer.kind]}
                        iconSize={50}
                        title={t(`paywall.offers.${offer.kind}`)}
                        subtitle={termsOf(offer)}
                        onPress={async () => finish((await purchase(offer.kind)) !== null)}
                    />
                </Card>
            ))}
            <StatusStrip icon="information-circle" message={t('paywall.standIn')} />
            <GroupLabel>{t('paywall.orFree')}</GroupLabel>
            {!route.params && (
                <ChipGroup label={t('paywall.orFree')}>
                    {FEATURES.map((each) => (
                        <Chip
                            key={each}
                            label={t(`features.${each}`)}
                            isSelected={each === feature}
                            onPress={() => setFeature(each)}
                        />
                    ))}
                </ChipGroup>
            )}
            <PillButton
                kind="tonal"
                icon="play"
                label={t('paywall.watch', { feature: t(`features.${feature}`) })}
                onPress={async () => finish((await watchVideo(feature)) !== 'unavailable')}
            />
        </PageFrame>
    );
};

const styles = StyleSheet.create({
    text: { paddingHorizontal: 4, paddingBottom: 4 },
});

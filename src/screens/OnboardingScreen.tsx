import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/controls/AppText';
import { GlyphTile } from '../components/controls/GlyphTile';
import { PageFrame } from '../components/layout/PageFrame';
import { PermissionRow } from '../components/settings/PermissionRow';
import { PillButton } from '../components/controls/PillButton';
import { RowGroup } from '../components/rows/RowGroup';
import { PERMISSION_NAMES, usePermissionStore } from '../store/usePermissionStore';
import { useSettingsStore } from '../store/useSettingsStore';

export const OnboardingScreen = (): ReactElement => {
    const { t } = useTranslation();
    const finishOnboarding = useSettingsStore((store) => store.finishOnboarding);
    const askForAll = usePermissionStore((store) => store.askForAll);
    const hasAny = usePermissionStore((store) => PERMISSION_NAMES.some((name) => store[name] === 'granted'));
    return (
        <PageFrame>
            <View style={styles.welcome}>
                <GlyphTile name="headset" size={72} />
                <AppText type="screenTitle" role="heading" aria-level={1} maxFontSizeMultiplier={1.3}>
                    {t('onboarding.title')}
                </AppText>
                <AppText isMuted>{t('onboarding.text')}</AppText>
            </View>
            <RowGroup label={t('onboarding.permissions')}>
                {PERMISSION_NAMES.map((name) => (
                    <PermissionRow key={name} name={name} actionLabel={t('onboarding.allow')} />
                ))}
            </RowGroup>
            <PillButton
                label={t(hasAny ? 'onboarding.start' : 'onboarding.allowAll')}
                onPress={hasAny ? finishOnboarding : () => askForAll().then(finishOnboarding)}
                style={styles.finish}
            />
            {!hasAny && <PillButton kind="tonal" label={t('onboarding.skip')} onPress={finishOnboarding} />}
        </PageFrame>
    );
};

const styles = StyleSheet.create({
    welcome: { flexGrow: 1, justifyContent: 'center', gap: 16, paddingHorizontal: 4, paddingVertical: 8 },
    finish: { marginTop: 12 },
});

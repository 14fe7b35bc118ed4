import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccessStore } from '../../store/useAccessStore';
import { useSettingsStore } from '../../store/useSettingsStore';
import { RADIUS } from '../../theme/metrics';
import { usePalette } from '../../theme/paperTheme';
import { AppText } from '../controls/AppText';
import { Glyph } from '../controls/Glyph';

/** The slot for a provider's banner, which must be muted. A stand-in fills it. */
export const AdBanner = (): ReactElement | null => {
    const { t } = useTranslation();
    const palette = usePalette();
    const isPro = useAccessStore((store) => store.isPro);
    const hasConsent = useSettingsStore((store) => store.ad_consent);
    if (isPro) return null;
    return (
        <View style={[styles.slot, { borderColor: palette.tintOutline }]}>
            <Glyph name="volume-mute-outline" size={16} color={palette.mutedText} />
            <AppText type="caption" isMuted style={styles.label}>
                {t(hasConsent ? 'ads.personalised' : 'ads.plain')}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    slot: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        minHeight: 50,
        padding: 8,
        borderRadius: RADIUS.strip,
        borderWidth: 1,
        borderStyle: 'dashed',
    },
    label: { flexShrink: 1 },
});

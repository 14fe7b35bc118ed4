import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { phoneState } from '../../services/simulator/browserPhone';
import type { Device } from '../../services/simulator/devices';
import { GUTTER } from '../../theme/metrics';
import { usePalette } from '../../theme/paperTheme';
import { AppText } from '../controls/AppText';
import { Glyph } from '../controls/Glyph';
import type { GlyphName } from '../controls/Glyph';
import { Touchable } from '../controls/Touchable';
import { useBrowserText } from './useBrowserText';
import { usePhoneState } from './usePhoneState';
import { usePhoneTime } from './usePhoneTime';

const OUTPUT_ICONS: Record<Device['kind'], GlyphName> = {
    bluetooth: 'bluetooth',
    car: 'bluetooth',
    usb: 'hardware-chip-outline',
    wired: 'headset-outline',
    speaker: 'volume-medium-outline',
};

/** Takes the place of Android's status bar. */
export const PhoneStrip = (): ReactElement => {
    const t = useBrowserText();
    const { mutedText } = usePalette();
    const time = usePhoneTime();
    const { device, isOffline, isPanelOpen } = usePhoneState((state) => state);
    return (
        <View role="complementary" aria-label={t('phone.title')} style={styles.strip}>
            <AppText type="readout" isMuted>
                {time}
            </AppText>
            <Glyph name={OUTPUT_ICONS[device.kind]} size={14} color={mutedText} />
            {isOffline && <Glyph name="airplane" size={14} color={mutedText} />}
            <View style={styles.gap} />
            <Touchable
                aria-label={t('phone.title')}
                aria-expanded={isPanelOpen}
                onPress={() => phoneState.set({ isPanelOpen: true })}
                style={styles.button}
            >
                <AppText type="readout" isMuted>
                    {t('phone.title')}
                </AppText>
                <Glyph name="chevron-down" size={14} color={mutedText} />
            </Touchable>
        </View>
    );
};

const styles = StyleSheet.create({
    strip: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: GUTTER + 4 },
    gap: { flex: 1 },
    button: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: GUTTER },
});

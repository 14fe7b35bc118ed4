import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { simulatedAudio } from '../../services/simulator/browserPhone';
import { RADIUS } from '../../theme/metrics';
import { usePalette } from '../../theme/paperTheme';
import { AppText } from '../controls/AppText';

export const PhoneToast = (): ReactElement | null => {
    const palette = usePalette();
    const toast = useStore(simulatedAudio.surfaces, (surfaces) => surfaces.toast);
    if (toast === null) return null;
    return (
        <View role="status" style={styles.place}>
            <AppText type="label" color={palette.onAccent} style={[styles.toast, { backgroundColor: palette.accent }]}>
                {toast}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    place: { flexGrow: 1, flexShrink: 1, alignItems: 'center' },
    toast: { maxWidth: '100%', paddingHorizontal: 20, paddingVertical: 12, borderRadius: RADIUS.card },
});

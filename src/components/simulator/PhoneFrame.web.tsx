import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, TAB_BAR_HEIGHT } from '../../theme/metrics';
import { usePalette } from '../../theme/paperTheme';
import { PhonePanel } from './PhonePanel';
import { PhoneStrip } from './PhoneStrip';
import { PhoneToast } from './PhoneToast';
import { usePhoneState } from './usePhoneState';

interface PhoneFrameProps {
    children: ReactNode;
}

const PHONE_WIDTH = 480;

export const PhoneFrame = ({ children }: PhoneFrameProps): ReactElement => {
    const palette = usePalette();
    const isPanelOpen = usePhoneState((state) => state.isPanelOpen);
    return (
        <View style={[styles.desk, { backgroundColor: palette.card }]}>
            <View style={[styles.phone, { backgroundColor: palette.page, outlineColor: palette.outline }]}>
                <PhoneStrip />
                <View style={styles.screen}>{children}</View>
                {isPanelOpen ? (
                    <PhonePanel />
                ) : (
                    <View style={styles.toast}>
                        <PhoneToast />
                    </View>
                )}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    desk: { flex: 1, alignItems: 'center' },
    phone: { flex: 1, width: '100%', maxWidth: PHONE_WIDTH, outlineWidth: 1, outlineStyle: 'solid' },
    screen: { flex: 1, overflow: 'hidden' },
    toast: {
        position: 'absolute',
        left: GUTTER,
        right: GUTTER,
        bottom: TAB_BAR_HEIGHT + GUTTER,
        pointerEvents: 'none',
    },
});

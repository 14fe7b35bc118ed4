import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../theme/metrics';
import { usePalette } from '../../theme/paperTheme';
import { AppText } from './AppText';

interface BadgeProps {
    label: string;
    isFilled?: boolean;
}

export const Badge = ({ label, isFilled }: BadgeProps): ReactElement => {
    const palette = usePalette();
    return (
        <View style={[styles.badge, { backgroundColor: isFilled ? palette.accent : palette.tint }]}>
            <AppText type="readout" color={isFilled ? palette.onAccent : palette.text}>
                {label}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    badge: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: RADIUS.tile },
});

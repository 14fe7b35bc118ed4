import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge as PaperBadge } from 'react-native-paper';

import { usePalette } from '../../theme/paperTheme';
import { TYPE } from '../../theme/typography';

interface BadgeProps {
    label: string;
    isFilled?: boolean;
}

export const Badge = ({ label, isFilled }: BadgeProps): ReactElement => {
    const { accent, onAccent, tint, text } = usePalette();
    const colors = isFilled ? { backgroundColor: accent, color: onAccent } : { backgroundColor: tint, color: text };
    return <PaperBadge style={[styles.badge, colors]}>{label}</PaperBadge>;
};

const styles = StyleSheet.create({
    badge: { ...TYPE.readout, alignSelf: 'auto', height: 'auto', paddingHorizontal: 10, paddingVertical: 3 },
});

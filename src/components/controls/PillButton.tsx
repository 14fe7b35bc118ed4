import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { DANGER_FILL, ON_COLOR } from '../../theme/colors';
import { RADIUS } from '../../theme/metrics';
import { usePalette } from '../../theme/paperTheme';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import type { GlyphName } from './Glyph';
import { Touchable } from './Touchable';

interface PillButtonProps {
    label: string;
    onPress: () => void;
    kind?: 'filled' | 'tonal' | 'danger';
    icon?: GlyphName;
    /** For screen readers, where the label alone does not say what it acts on. */
    spokenLabel?: string;
    isDisabled?: boolean;
    style?: StyleProp<ViewStyle>;
}

export const PillButton = ({
    label,
    onPress,
    kind = 'filled',
    icon,
    spokenLabel,
    isDisabled,
    style,
}: PillButtonProps): ReactElement => {
    const palette = usePalette();
    const [backgroundColor, borderColor, color] = {
        filled: [palette.accent, palette.accent, palette.onAccent],
        tonal: [palette.tint, palette.tintOutline, palette.accent],
        danger: [DANGER_FILL, DANGER_FILL, ON_COLOR],
    }[kind];
    return (
        <Touchable
            aria-label={spokenLabel ?? label}
            isDisabled={isDisabled}
            onPress={onPress}
            style={[styles.pill, { backgroundColor, borderColor }, style]}
        >
            {icon && <Glyph name={icon} size={18} color={color} />}
            <AppText type="button" color={color} style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        paddingHorizontal: 18,
        paddingVertical: 8,
        borderRadius: RADIUS.card,
        borderWidth: 1,
    },
    label: { flexShrink: 1, textAlign: 'center' },
});

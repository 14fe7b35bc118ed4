import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from 'react-native-paper';

import { DANGER_FILL, ON_COLOR } from '../../theme/colors';
import { RADIUS, TOUCH_TARGET } from '../../theme/metrics';
import { usePalette } from '../../theme/paperTheme';
import { FONT } from '../../theme/typography';
import type { GlyphName } from './Glyph';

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

export const PillButton = ({ label, kind, spokenLabel, isDisabled, style, ...rest }: PillButtonProps): ReactElement => {
    const palette = usePalette();
    return (
        <Button
            {...rest}
            {...(kind === 'danger' && { buttonColor: DANGER_FILL, textColor: ON_COLOR })}
            mode={kind === 'tonal' ? 'contained-tonal' : 'contained'}
            accessibilityLabel={spokenLabel ?? label}
            disabled={isDisabled}
            compact
            // A border would make a tonal pill taller than the filled one beside it.
            style={[styles.pill, kind === 'tonal' && { outlineWidth: 1, outlineColor: palette.tintOutline }, style]}
            contentStyle={styles.content}
            labelStyle={styles.label}
        >
            {label}
        </Button>
    );
};

const styles = StyleSheet.create({
    pill: {
        justifyContent: 'center',
        borderRadius: RADIUS.card,
        outlineWidth: 0,
        outlineStyle: 'solid',
        outlineOffset: -1,
    },
    content: { minHeight: TOUCH_TARGET, paddingHorizontal: 10 },
    label: { fontFamily: FONT.bold },
});

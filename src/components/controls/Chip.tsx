import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS } from '../../theme/metrics';
import { usePalette } from '../../theme/paperTheme';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Touchable } from './Touchable';

interface ChipProps {
    label: string;
    isSelected: boolean;
    onPress: () => void;
    isLocked?: boolean;
}

/**
 * One of several choices; put them in a ChipGroup. It is built on Paper's ripple, because Paper's chip cannot tell a
 * screen reader that it is checked, and cuts a long name short.
 */
export const Chip = ({ label, isSelected, onPress, isLocked }: ChipProps): ReactElement => {
    const { t } = useTranslation();
    const palette = usePalette();
    const color = isSelected ? palette.onAccent : palette.text;
    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            aria-label={isLocked ? t('common.locked', { name: label }) : label}
            onPress={onPress}
            style={[
                styles.chip,
                isSelected
                    ? { backgroundColor: palette.accent, borderColor: palette.accent }
                    : { backgroundColor: palette.card, borderColor: palette.outline },
            ]}
        >
            <AppText type="label" color={color} style={styles.label}>
                {label}
            </AppText>
            {isSelected && <Glyph name="checkmark-circle" size={16} color={color} />}
            {isLocked && <Glyph name="lock-closed" size={14} color={palette.mutedText} />}
        </Touchable>
    );
};

const styles = StyleSheet.create({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        maxWidth: '100%',
        flexShrink: 1,
        paddingHorizontal: 16,
        paddingVertical: 8,
        borderRadius: RADIUS.card,
        borderWidth: 1,
    },
    label: { flexShrink: 1, minWidth: 0 },
});

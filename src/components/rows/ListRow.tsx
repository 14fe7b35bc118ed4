import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AccessibilityProps } from 'react-native';

import { usePalette } from '../../theme/paperTheme';
import { Glyph } from '../controls/Glyph';
import type { GlyphName } from '../controls/Glyph';
import { GlyphTile } from '../controls/GlyphTile';
import { RowText } from './RowText';
import { Touchable } from '../controls/Touchable';

interface ListRowProps extends AccessibilityProps {
    title: string;
    subtitle?: string;
    icon?: GlyphName;
    iconSize?: number;
    /** Takes the place of the chevron that a row with `onPress` has. */
    trailing?: ReactNode;
    onPress?: () => void;
    isDanger?: boolean;
}

export const ListRow = ({
    title,
    subtitle,
    icon,
    iconSize,
    trailing,
    onPress,
    isDanger,
    ...access
}: ListRowProps): ReactElement => {
    const palette = usePalette();
    const color = isDanger ? palette.danger : undefined;
    const content = (
        <>
            {icon && <GlyphTile name={icon} size={iconSize} color={color} />}
            <RowText title={title} subtitle={subtitle} color={color} />
            {trailing ?? (onPress && <Glyph name="chevron-forward" color={palette.mutedText} />)}
        </>
    );
    return onPress ? (
        <Touchable {...access} onPress={onPress} style={styles.row}>
            {content}
        </Touchable>
    ) : (
        <View style={styles.row}>{content}</View>
    );
};

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 14,
        minHeight: 60,
        paddingHorizontal: 16,
        paddingVertical: 12,
    },
});

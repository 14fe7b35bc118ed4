import type { ReactElement } from 'react';
import { IconButton } from 'react-native-paper';

import { ROUND_TARGET } from '../../theme/metrics';
import type { GlyphName } from './Glyph';

interface GlyphButtonProps {
    icon: GlyphName;
    label: string;
    onPress: () => void;
    size?: number;
    /** Muted, unless given. */
    color?: string;
}

export const GlyphButton = ({ label, size = 22, color, ...button }: GlyphButtonProps): ReactElement => (
    <IconButton {...button} accessibilityLabel={label} size={size} iconColor={color} style={ROUND_TARGET} />
);

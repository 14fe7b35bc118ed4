import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { ProviderProps } from 'react-native-paper';

import { usePalette } from '../../theme/paperTheme';

export type GlyphName = keyof typeof Ionicons.glyphMap;

interface GlyphProps {
    name: GlyphName;
    size?: number;
    color?: string;
}

/** Always decoration: the control around it carries the label. */
export const Glyph = ({ name, size = 20, color }: GlyphProps): ReactElement => {
    const palette = usePalette();
    return <Ionicons name={name} size={size} color={color ?? palette.text} aria-hidden />;
};

/** Makes Paper's controls draw these icons. */
export const PAPER_SETTINGS: ProviderProps['settings'] = {
    icon: ({ name, size, color }) => <Glyph name={name as GlyphName} size={size} color={color} />,
};

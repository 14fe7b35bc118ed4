import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme } from 'react-native-paper';
import type { MD3Theme } from 'react-native-paper';

import { DARK_PALETTE, LIGHT_PALETTE } from './colors';
import type { Palette } from './colors';
import { FONT } from './typography';

export interface AppTheme extends MD3Theme {
    palette: Palette;
}

const themeOf = (base: MD3Theme, palette: Palette): AppTheme => ({
    ...base,
    palette,
    fonts: configureFonts({ config: { fontFamily: FONT.medium, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
        ...base.colors,
        primary: palette.accent,
        onPrimary: palette.onAccent,
        background: palette.page,
        surface: palette.page,
        surfaceVariant: palette.card,
        onSurface: palette.text,
        onSurfaceVariant: palette.mutedText,
        outline: palette.outline,
        outlineVariant: palette.outline,
        error: palette.danger,
        secondaryContainer: palette.tint,
        onSecondaryContainer: palette.accent,
        elevation: { ...base.colors.elevation, level3: palette.page },
        // `Overlay` paints the scrim, which must also lie behind the keyboard.
        backdrop: palette.clear,
    },
});

export const DARK_THEME = themeOf(MD3DarkTheme, DARK_PALETTE);
export const LIGHT_THEME = themeOf(MD3LightTheme, LIGHT_PALETTE);

export const usePalette = (): Palette => useTheme<AppTheme>().palette;

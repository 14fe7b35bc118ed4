import { configureFonts, DefaultTheme, useTheme } from 'react-native-paper';
import type { MD3Theme } from 'react-native-paper';

import { DARK_PALETTE, LIGHT_PALETTE } from './colors';
import type { Palette } from './colors';
import { FONT } from './typography';

export interface AppTheme extends MD3Theme {
    palette: Palette;
}

// Both grow from the default theme, since importing either of Paper's others bundles all of Paper.
const themeOf = (palette: Palette): AppTheme => ({
    ...DefaultTheme,
    dark: palette === DARK_PALETTE,
    palette,
    fonts: configureFonts({ config: { fontFamily: FONT.medium, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
        ...DefaultTheme.colors,
        primary: palette.accent,
        onPrimary: palette.onAccent,
        background: palette.page,
        surface: palette.page,
        surfaceVariant: palette.card,
        onSurface: palette.text,
        onSurfaceVariant: palette.mutedText,
        surfaceDisabled: palette.wash,
        onSurfaceDisabled: palette.track,
        outline: palette.outline,
        outlineVariant: palette.outline,
        error: palette.danger,
        secondaryContainer: palette.tint,
        onSecondaryContainer: palette.accent,
        elevation: { ...DefaultTheme.colors.elevation, level3: palette.page },
        // `Overlay` paints the scrim, which must also lie behind the keyboard.
        backdrop: palette.clear,
    },
});

export const DARK_THEME = themeOf(DARK_PALETTE);
export const LIGHT_THEME = themeOf(LIGHT_PALETTE);

export const usePalette = (): Palette => useTheme<AppTheme>().palette;

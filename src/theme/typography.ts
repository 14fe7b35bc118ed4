import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { StyleSheet } from 'react-native';

export const FONT_FILES = { PlusJakartaSans_500Medium, PlusJakartaSans_600SemiBold, PlusJakartaSans_700Bold };

export const FONT = {
    medium: 'PlusJakartaSans_500Medium',
    semiBold: 'PlusJakartaSans_600SemiBold',
    bold: 'PlusJakartaSans_700Bold',
} as const satisfies Record<string, keyof typeof FONT_FILES>;

export const TYPE = StyleSheet.create({
    screenTitle: { fontFamily: FONT.bold, fontSize: 32, lineHeight: 42, letterSpacing: -1 },
    pageTitle: { fontFamily: FONT.bold, fontSize: 24, lineHeight: 31, letterSpacing: -0.5 },
    dialogTitle: { fontFamily: FONT.bold, fontSize: 22, lineHeight: 29 },
    cardTitle: { fontFamily: FONT.bold, fontSize: 18, lineHeight: 24 },
    rowTitle: { fontFamily: FONT.semiBold, fontSize: 15, lineHeight: 21 },
    body: { fontFamily: FONT.medium, fontSize: 15, lineHeight: 22 },
    button: { fontFamily: FONT.bold, fontSize: 14, lineHeight: 20 },
    label: { fontFamily: FONT.semiBold, fontSize: 14, lineHeight: 20 },
    caption: { fontFamily: FONT.medium, fontSize: 13, lineHeight: 18 },
    readout: { fontFamily: FONT.bold, fontSize: 12, lineHeight: 16 },
});

export type TypeRole = keyof typeof TYPE;

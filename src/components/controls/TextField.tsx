import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';

import { RADIUS, TOUCH_TARGET } from '../../theme/metrics';
import { usePalette } from '../../theme/paperTheme';
import { FONT } from '../../theme/typography';
import { AppText } from './AppText';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
    label: string;
    error?: string | null;
    /** The user left the field or pressed Enter. */
    onDone?: () => void;
}

export const TextField = ({ label, error, onDone, ...inputProps }: TextFieldProps): ReactElement => {
    const palette = usePalette();
    const [isFocused, setIsFocused] = useState(false);
    useEffect(() => {
        if (!isFocused) return undefined;
        // Android's Back hides the keyboard without leaving the field, so what was typed would look saved and not be.
        const listener = Keyboard.addListener('keyboardDidHide', Keyboard.dismiss);
        return () => listener.remove();
    }, [isFocused]);
    const restingBorder = isFocused ? palette.accent : palette.outline;
    return (
        <View style={styles.field}>
            <View
                style={[
                    styles.box,
                    { backgroundColor: palette.card, borderColor: error ? palette.danger : restingBorder },
                ]}
            >
                <AppText type="readout" isMuted aria-hidden style={styles.label}>
                    {label}
                </AppText>
                <TextInput
                    {...inputProps}
                    aria-label={label}
                    aria-invalid={Boolean(error)}
                    placeholderTextColor={palette.mutedText}
                    onFocus={() => setIsFocused(true)}
                    onBlur={() => {
                        setIsFocused(false);
                        onDone?.();
                    }}
                    style={[styles.input, { color: palette.text }]}
                />
            </View>
            {error ? (
                <AppText type="caption" color={palette.danger} role="alert" aria-live="polite" style={styles.error}>
                    {error}
                </AppText>
            ) : null}
        </View>
    );
};

const styles = StyleSheet.create({
    field: { gap: 6 },
    box: { borderRadius: RADIUS.inner, borderWidth: 1, paddingHorizontal: 18, paddingTop: 12 },
    label: { textTransform: 'uppercase', letterSpacing: 1, marginBottom: -6 },
    // The box's border shows the focus.
    input: {
        minHeight: TOUCH_TARGET,
        padding: 0,
        fontFamily: FONT.semiBold,
        fontSize: 17,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
    error: { marginHorizontal: 10 },
});

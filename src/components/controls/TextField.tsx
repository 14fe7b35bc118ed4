import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, Text, View } from 'react-native';
import { HelperText, TextInput } from 'react-native-paper';
import type { TextInputProps } from 'react-native-paper';

import { RADIUS } from '../../theme/metrics';
import { usePalette } from '../../theme/paperTheme';
import { FONT, TYPE } from '../../theme/typography';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'error' | 'onFocus' | 'onBlur'> {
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
    const restingBorder = isFocused ? palette.accent : palette.track;
    return (
        <View>
            <TextInput
                {...inputProps}
                label={<Text aria-hidden>{label}</Text>}
                aria-label={label}
                error={Boolean(error)}
                aria-invalid={Boolean(error)}
                onFocus={() => setIsFocused(true)}
                onBlur={() => {
                    setIsFocused(false);
                    onDone?.();
                }}
                style={[styles.box, { borderColor: error ? palette.danger : restingBorder }]}
                contentStyle={inputProps.multiline ? styles.lines : styles.line}
                underlineStyle={styles.underline}
            />
            {error ? (
                <HelperText type="error" role="alert" aria-live="polite" style={TYPE.caption}>
                    {error}
                </HelperText>
            ) : null}
        </View>
    );
};

const styles = StyleSheet.create({
    // Paper rounds the top corners by name, which outranks `borderRadius`.
    box: {
        borderWidth: 1,
        borderRadius: RADIUS.inner,
        borderTopLeftRadius: RADIUS.inner,
        borderTopRightRadius: RADIUS.inner,
    },
    line: { fontFamily: FONT.semiBold },
    lines: { ...TYPE.caption, height: 140 },
    underline: { display: 'none' },
});

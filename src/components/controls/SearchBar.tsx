import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { RADIUS, TOUCH_TARGET } from '../../theme/metrics';
import { usePalette } from '../../theme/paperTheme';
import { FONT } from '../../theme/typography';
import { Glyph } from './Glyph';
import { GlyphButton } from './GlyphButton';

interface SearchBarProps {
    text: string;
    onChange: (text: string) => void;
}

const TEXT_LIMIT = 100;

export const SearchBar = ({ text, onChange }: SearchBarProps): ReactElement => {
    const { t } = useTranslation();
    const palette = usePalette();
    const [isFocused, setIsFocused] = useState(false);
    return (
        <View
            style={[
                styles.bar,
                { backgroundColor: palette.card, borderColor: isFocused ? palette.track : palette.outline },
            ]}
        >
            <Glyph name="search" color={palette.mutedText} />
            <TextInput
                autoFocus
                autoCorrect={false}
                autoCapitalize="none"
                enterKeyHint="search"
                maxLength={TEXT_LIMIT}
                aria-label={t('search.field')}
                placeholder={t('search.field')}
                placeholderTextColor={palette.mutedText}
                value={text}
                onChangeText={onChange}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                style={[styles.input, { color: palette.text }]}
            />
            {text !== '' && (
                <GlyphButton
                    icon="close-circle"
                    size={18}
                    color={palette.mutedText}
                    label={t('search.clear')}
                    onPress={() => onChange('')}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingLeft: 16,
        borderRadius: RADIUS.feature,
        borderWidth: 1,
    },
    // The bar's border shows the focus.
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: TOUCH_TARGET,
        padding: 0,
        fontFamily: FONT.medium,
        fontSize: 16,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
});

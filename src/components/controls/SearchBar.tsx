import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native-paper';

import { RADIUS, ROUND_TARGET, TOUCH_TARGET } from '../../theme/metrics';
import { usePalette } from '../../theme/paperTheme';

interface SearchBarProps {
    text: string;
    onChange: (text: string) => void;
}

const TEXT_LIMIT = 100;

/** On Paper's text field, because the buttons of its Searchbar are fixed below the least size for a target. */
export const SearchBar = ({ text, onChange }: SearchBarProps): ReactElement => {
    const { t } = useTranslation();
    const palette = usePalette();
    const clear = { accessibilityLabel: t('search.clear'), onPress: () => onChange('') };
    return (
        <TextInput
            mode="outlined"
            autoFocus
            autoCorrect={false}
            autoCapitalize="none"
            enterKeyHint="search"
            maxLength={TEXT_LIMIT}
            aria-label={t('search.field')}
            placeholder={t('search.field')}
            value={text}
            onChangeText={onChange}
            left={<TextInput.Icon icon="search" size={20} disabled color={palette.mutedText} aria-hidden />}
            right={text !== '' && <TextInput.Icon icon="close-circle" size={18} style={ROUND_TARGET} {...clear} />}
            activeOutlineColor={palette.track}
            outlineStyle={{ borderRadius: RADIUS.card, borderWidth: 1 }}
            style={{ height: TOUCH_TARGET, backgroundColor: palette.card }}
        />
    );
};

import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../theme/metrics';
import { usePalette } from '../../theme/paperTheme';
import { Glyph } from '../controls/Glyph';
import type { GlyphName } from '../controls/Glyph';
import { ListRow } from './ListRow';
import { RowText } from './RowText';
import { Touchable } from '../controls/Touchable';

export interface RowChoice<Value> {
    value: Value;
    title: string;
    subtitle?: string;
}

interface ChoiceRowProps<Value> {
    icon: GlyphName;
    title: string;
    /** The chosen title, unless given. */
    subtitle?: string;
    choices: RowChoice<Value>[];
    value: Value;
    onChange: (value: Value) => void;
}

/** A row whose choices unfold in place. */
export const ChoiceRow = <Value extends string | null>({
    icon,
    title,
    subtitle,
    choices,
    value,
    onChange,
}: ChoiceRowProps<Value>): ReactElement => {
    const palette = usePalette();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <View>
            <ListRow
                icon={icon}
                title={title}
                subtitle={subtitle ?? choices.find((choice) => choice.value === value)?.title}
                aria-expanded={isOpen}
                trailing={<Glyph name={isOpen ? 'chevron-up' : 'chevron-down'} color={palette.mutedText} />}
                onPress={() => setIsOpen(!isOpen)}
            />
            {isOpen && (
                <View role="radiogroup" aria-label={title} style={styles.choices}>
                    {choices.map((choice) => (
                        <Touchable
                            key={choice.value ?? ''}
                            role="radio"
                            aria-checked={choice.value === value}
                            onPress={() => onChange(choice.value)}
                            style={[styles.choice, choice.value === value && { backgroundColor: palette.tint }]}
                        >
                            <RowText title={choice.title} subtitle={choice.subtitle} />
                            {choice.value === value && <Glyph name="checkmark" />}
                        </Touchable>
                    ))}
                </View>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    choices: { gap: 4, paddingLeft: 54, paddingRight: 12, paddingBottom: 12 },
    choice: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: 12,
        paddingVertical: 8,
        borderRadius: RADIUS.tile,
    },
});

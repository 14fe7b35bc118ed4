import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '../../theme/metrics';
import { Glyph } from './Glyph';
import type { GlyphName } from './Glyph';
import { Touchable } from './Touchable';

interface GlyphButtonProps {
    icon: GlyphName;
    label: string;
    onPress: () => void;
    size?: number;
    color?: string;
}

export const GlyphButton = ({ icon, label, onPress, size = 22, color }: GlyphButtonProps): ReactElement => (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
        <Glyph name={icon} size={size} color={color} />
    </Touchable>
);

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: TOUCH_TARGET / 2 },
});

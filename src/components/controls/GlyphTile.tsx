import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../theme/paperTheme';
import { Glyph } from './Glyph';
import type { GlyphName } from './Glyph';

interface GlyphTileProps {
    name: GlyphName;
    size?: number;
    color?: string;
}

export const GlyphTile = ({ name, size = 36, color }: GlyphTileProps): ReactElement => {
    const palette = usePalette();
    return (
        <View
            style={[
                styles.tile,
                { width: size, height: size, borderRadius: size * 0.28, backgroundColor: palette.tint },
            ]}
        >
            <Glyph name={name} size={Math.round(size * 0.53)} color={color} />
        </View>
    );
};

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center' },
});

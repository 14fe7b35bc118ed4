import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAudioStore } from '../../store/useAudioStore';
import { usePlayingStore } from '../../store/usePlayingStore';
import { GRADIENTS, ON_COLOR } from '../../theme/colors';
import { AppText } from '../controls/AppText';
import { Glyph } from '../controls/Glyph';
import { GradientTile } from '../controls/GradientTile';
import { LINK_ICONS, SCENE_STYLES } from '../controls/icons';

export const StatusTiles = (): ReactElement => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const routeKind = useAudioStore(({ route }) => route.kind);
    const scene = usePlayingStore((store) => store.scene);
    const tiles = [
        {
            screen: 'Headphones',
            icon: LINK_ICONS[routeKind],
            gradient: GRADIENTS.navy,
            caption: t('home.output'),
            value: t(`links.${routeKind}`),
        },
        { screen: 'Scenes', ...SCENE_STYLES[scene], caption: t('home.scene'), value: t(`scenes.names.${scene}`) },
    ] as const;
    return (
        <View style={styles.tiles}>
            {tiles.map(({ screen, icon, gradient, caption, value }) => (
                <GradientTile
                    key={screen}
                    gradient={gradient}
                    aria-label={`${caption}: ${value}`}
                    onPress={() => navigation.navigate('Tabs', { screen })}
                    style={styles.tile}
                >
                    <Glyph name={icon} size={22} color={ON_COLOR} />
                    <View style={styles.text}>
                        <AppText type="caption" color={ON_COLOR} maxFontSizeMultiplier={1.3}>
                            {caption}
                        </AppText>
                        <AppText type="button" color={ON_COLOR} maxFontSizeMultiplier={1.3}>
                            {value}
                        </AppText>
                    </View>
                </GradientTile>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    tiles: { flexDirection: 'row', gap: 12 },
    tile: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        minHeight: 64,
        paddingLeft: 16,
        paddingRight: 6,
        paddingVertical: 8,
    },
    text: { flex: 1 },
});

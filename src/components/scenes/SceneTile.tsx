import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePaywall } from '../../hooks/usePaywall';
import { isSceneLocked } from '../../rules/scenes';
import { useAccessStore } from '../../store/useAccessStore';
import { usePlayingStore } from '../../store/usePlayingStore';
import { useSceneStore } from '../../store/useSceneStore';
import { ON_COLOR } from '../../theme/colors';
import type { SceneId } from '../../types/sound';
import { AppText } from '../controls/AppText';
import { Glyph } from '../controls/Glyph';
import { GradientTile } from '../controls/GradientTile';
import { SCENE_STYLES } from '../controls/icons';

interface SceneTileProps {
    scene: SceneId;
}

export const SceneTile = ({ scene }: SceneTileProps): ReactElement => {
    const { t } = useTranslation();
    const openPaywall = usePaywall();
    const chooseScene = useSceneStore((store) => store.chooseScene);
    const isActive = usePlayingStore((store) => store.scene === scene);
    const isLocked = useAccessStore(({ access }) => isSceneLocked(scene, access));
    const { icon, gradient } = SCENE_STYLES[scene];
    const name = t(`scenes.names.${scene}`);
    const hint = t(`scenes.hints.${scene}`);
    const handlePress = (): void => {
        if (!chooseScene(scene)) openPaywall('scenes');
    };
    const mark = isActive ? 'checkmark-circle' : 'ellipse-outline';
    return (
        <GradientTile
            role="radio"
            aria-checked={isActive}
            aria-label={isLocked ? t('common.locked', { name }) : name}
            accessibilityHint={hint}
            gradient={gradient}
            onPress={handlePress}
            style={styles.tile}
        >
            <View style={styles.icons}>
                <Glyph name={icon} size={28} color={ON_COLOR} />
                <Glyph name={isLocked ? 'lock-closed' : mark} size={isLocked ? 18 : 24} color={ON_COLOR} />
            </View>
            <AppText type="cardTitle" color={ON_COLOR} maxFontSizeMultiplier={1.4}>
                {name}
            </AppText>
            <AppText type="caption" color={ON_COLOR} maxFontSizeMultiplier={1.6}>
                {hint}
            </AppText>
        </GradientTile>
    );
};

const styles = StyleSheet.create({
    tile: { minHeight: 148, gap: 2, padding: 16 },
    icons: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: 20 },
});

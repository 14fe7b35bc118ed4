import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { TAB_BAR_HEIGHT } from '../theme/metrics';
import type { AppTheme } from '../theme/paperTheme';
import type { TabRoutes } from '../types/navigation';
import { TabButton } from './TabButton';

const ICONS = {
    Home: ['home-outline', 'home'],
    Headphones: ['headset-outline', 'headset'],
    Eq: ['options-outline', 'options'],
    Scenes: ['color-wand-outline', 'color-wand'],
    Settings: ['settings-outline', 'settings'],
} as const;

export const PillTabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactElement => {
    const { t } = useTranslation();
    const { dark, palette } = useTheme<AppTheme>();
    return (
        <View role="navigation" style={[styles.bar, { borderColor: palette.outline }]}>
            <BlurView intensity={60} tint={dark ? 'dark' : 'light'} style={StyleSheet.absoluteFill} />
            <View
                role="tablist"
                style={[
                    styles.tabs,
                    {
                        backgroundColor: palette.barCover,
                        height: TAB_BAR_HEIGHT + insets.bottom,
                        paddingBottom: insets.bottom,
                    },
                ]}
            >
                {state.routes.map(({ key, name }, index) => (
                    <TabButton
                        key={key}
                        label={t(`tabs.${name as keyof TabRoutes}`)}
                        icons={ICONS[name as keyof TabRoutes]}
                        isActive={index === state.index}
                        onPress={() => navigation.navigate(name)}
                    />
                ))}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    bar: { position: 'absolute', left: 0, right: 0, bottom: 0, borderTopWidth: 1 },
    tabs: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 12 },
});

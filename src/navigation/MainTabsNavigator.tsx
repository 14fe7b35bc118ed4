import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { EqScreen } from '../screens/EqScreen';
import { HeadphonesScreen } from '../screens/HeadphonesScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { ScenesScreen } from '../screens/ScenesScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import type { TabRoutes } from '../types/navigation';
import { PillTabBar } from './PillTabBar';

// As on Android, where it is the default. A browser would go on painting the tabs that lie behind the open one.
if (Platform.OS === 'web') enableScreens();

const Tabs = createBottomTabNavigator<TabRoutes>();

export const MainTabsNavigator = (): ReactElement => (
    <Tabs.Navigator tabBar={(props) => <PillTabBar {...props} />} screenOptions={{ headerShown: false }}>
        <Tabs.Screen name="Home" component={HomeScreen} />
        <Tabs.Screen name="Headphones" component={HeadphonesScreen} />
        <Tabs.Screen name="Eq" component={EqScreen} />
        <Tabs.Screen name="Scenes" component={ScenesScreen} />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
);

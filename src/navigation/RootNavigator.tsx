import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { PendingOutputSheet } from '../components/headphones/PendingOutputSheet';
import { raiseTapShield } from '../components/layout/TapShield';
import { CreditsScreen } from '../screens/CreditsScreen';
import { HeadphoneDetailScreen } from '../screens/HeadphoneDetailScreen';
import { HeadphoneSearchScreen } from '../screens/HeadphoneSearchScreen';
import { ImportCorrectionScreen } from '../screens/ImportCorrectionScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { useSettingsStore } from '../store/useSettingsStore';
import { usePalette } from '../theme/paperTheme';
import type { RootRoutes } from '../types/navigation';
import { MainTabsNavigator } from './MainTabsNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

// The match sheet waits behind these, and comes back if they end without an answer.
const UNINTERRUPTED: string[] = [
    'Onboarding',
    'HeadphoneSearch',
    'ImportCorrection',
    'Paywall',
] satisfies (keyof RootRoutes)[];

export const RootNavigator = (): ReactElement => {
    const { t } = useTranslation();
    const palette = usePalette();
    const isStill = useReducedMotion();
    const isOnboarded = useSettingsStore((store) => store.is_onboarded);
    return (
        <NavigationContainer
            theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } }}
            documentTitle={{ formatter: () => t('common.appName') }}
        >
            <Stack.Navigator
                screenOptions={{ headerShown: false, animation: isStill ? 'none' : 'slide_from_right' }}
                screenListeners={{ focus: raiseTapShield }}
                layout={({ children, state }) => (
                    <>
                        {children}
                        {!UNINTERRUPTED.includes(state.routes[state.index].name) && <PendingOutputSheet />}
                    </>
                )}
            >
                {isOnboarded ? (
                    <>
                        <Stack.Screen name="Tabs" component={MainTabsNavigator} />
                        <Stack.Screen name="HeadphoneSearch" component={HeadphoneSearchScreen} />
                        <Stack.Screen name="ImportCorrection" component={ImportCorrectionScreen} />
                        <Stack.Screen name="HeadphoneDetail" component={HeadphoneDetailScreen} />
                        <Stack.Screen name="Credits" component={CreditsScreen} />
                        <Stack.Screen
                            name="Paywall"
                            component={PaywallScreen}
                            options={{ animation: isStill ? 'none' : 'slide_from_bottom' }}
                        />
                    </>
                ) : (
                    <Stack.Screen name="Onboarding" component={OnboardingScreen} />
                )}
            </Stack.Navigator>
        </NavigationContainer>
    );
};

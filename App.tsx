import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { PAPER_SETTINGS } from './src/components/controls/Glyph';
import { TapShield } from './src/components/layout/TapShield';
import { PhoneFrame } from './src/components/simulator/PhoneFrame';
import { useStartUp } from './src/hooks/useStartUp';
import { RootNavigator } from './src/navigation/RootNavigator';
import { UnusableDataScreen } from './src/screens/UnusableDataScreen';
import { DARK_THEME, LIGHT_THEME } from './src/theme/paperTheme';
import { FONT_FILES } from './src/theme/typography';

void SplashScreen.preventAutoHideAsync();

const App = (): ReactElement | null => {
    const isLight = useColorScheme() === 'light';
    const [hasFonts, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });
    const { value: isStarted, retry } = useStartUp();
    const isReady = (hasFonts || fontError !== null) && isStarted !== undefined;

    useEffect(() => {
        if (isReady) SplashScreen.hide();
    }, [isReady]);
    if (!isReady) return null;

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <PaperProvider theme={isLight ? LIGHT_THEME : DARK_THEME} settings={PAPER_SETTINGS}>
                    <StatusBar style={isLight ? 'dark' : 'light'} />
                    <PhoneFrame>{isStarted ? <RootNavigator /> : <UnusableDataScreen onRetry={retry} />}</PhoneFrame>
                    <TapShield />
                </PaperProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
};

export default App;

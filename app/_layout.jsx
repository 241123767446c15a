import { Sora_400Regular } from '@expo-google-fonts/sora/400Regular';
import { Sora_600SemiBold } from '@expo-google-fonts/sora/600SemiBold';
import { Sora_700Bold } from '@expo-google-fonts/sora/700Bold';
import { useFonts } from 'expo-font';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useSelector } from 'react-redux';
import AlertBanner from '../components/Alerts/AlertBanner';
import { ICON_FONTS } from '../components/Icon';
import OverlayProvider from '../components/OverlayProvider';
import Toast from '../components/Toast';
import { COLORS } from '../constants/colors';
import { STACK_OPTIONS } from '../constants/navigation';
import { selectToken } from '../store/session/slice';

export { default as ErrorBoundary } from '../components/CrashScreen';

// A deep link is pushed above the tabs, so the stack always has a previous route.
export const unstable_settings = { anchor: '(tabs)' };

const FONT_FILES = { Sora_400Regular, Sora_600SemiBold, Sora_700Bold, ...ICON_FONTS };

export default function RootLayout() {
    const isSignedIn = useSelector(selectToken) !== null;
    const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
    const isReady = areFontsLoaded || fontError !== null;

    useEffect(() => {
        if (isReady) SplashScreen.hide();
    }, [isReady]);

    if (!isReady) return null;
    return (
        <GestureHandlerRootView style={styles.root}>
            <KeyboardProvider>
                <ThemeProvider value={DarkTheme}>
                    <StatusBar style="light" />
                    <OverlayProvider>
                        <Stack screenOptions={STACK_OPTIONS}>
                            <Stack.Protected guard={isSignedIn}>
                                <Stack.Screen name="(tabs)" />
                                <Stack.Screen name="alerts" />
                                <Stack.Screen name="sites/new" />
                                <Stack.Screen name="sites/[siteId]" />
                            </Stack.Protected>
                            <Stack.Protected guard={!isSignedIn}>
                                <Stack.Screen name="sign-in" options={{ animation: 'fade' }} />
                            </Stack.Protected>
                        </Stack>
                    </OverlayProvider>
                    {isSignedIn && <AlertBanner />}
                    <Toast />
                </ThemeProvider>
            </KeyboardProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.screen },
});

import { useFonts } from 'expo-font';
import { DarkTheme, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { RootStack } from '@/components/navigation/root-stack';
import { ToastProvider } from '@/components/ui/toast';
import { FONT_ASSETS } from '@/constants/fonts';
import { color } from '@/constants/theme';
import { EvidenceRequestProvider } from '@/store/evidence-request';

export { RecoveryScreen as ErrorBoundary } from '@/components/navigation/recovery-screen';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: color.background },
};

export default function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // If a font fails to load, the library still opens, in the system font.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={NAVIGATION_THEME}>
          <StatusBar style="light" />
          <EvidenceRequestProvider>
            <ToastProvider>
              <RootStack />
            </ToastProvider>
          </EvidenceRequestProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

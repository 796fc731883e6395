import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayHost } from './components/ui/overlay-host';
import { ToastPill } from './components/ui/toast-pill';
import { FONTS } from './constants/typography';
import type { App } from './create-app';
import { toUserError } from './domain/errors/user-error';
import { AppContext, useApp } from './hooks/use-app';
import { ThemeContext, useChosenTheme } from './hooks/use-theme';
import { AppNavigation } from './navigation/app-navigation';
import { LockGate } from './navigation/lock-gate';
import { StartupErrorScreen } from './screens/startup-error-screen';
import { openApp } from './start-app';

const FONT_FILES = {
  [FONTS.regular]: Inter_400Regular,
  [FONTS.medium]: Inter_500Medium,
  [FONTS.semibold]: Inter_600SemiBold,
  [FONTS.bold]: Inter_700Bold,
  ...Ionicons.font,
};

export function AppRoot({ app }: { app: App }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider preload={false}>
          <QueryClientProvider client={app.queryClient}>
            <AppContext value={app}>
              <Launch />
            </AppContext>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Holds the splash until the fonts, the settings and the database have loaded, or failed to. */
function Launch() {
  const app = useApp();
  const theme = useChosenTheme();
  const [fontsLoaded, fontsError] = useFonts(FONT_FILES);
  // The failure is kept as data, so that its screen stays up while a retry runs.
  const {
    data: failure,
    isPending,
    refetch: openAgain,
  } = useQuery({
    queryKey: ['opening'],
    queryFn: () => openApp(app).then(() => null, toUserError),
  });
  const [startAtRestore, setStartAtRestore] = useState(false);
  const settled = !isPending && (fontsLoaded || fontsError !== null);

  async function replaceDatabase() {
    await app.db.whileClosed(() => app.services.quarantine.addDatabase());
    await app.settings.update({ backupEnabled: false, lastBackupAt: null });
    // Restore looks at the drive as it opens, if it knows by then who is signed in.
    await app.session.getState().load();
    setStartAtRestore(true);
    await openAgain();
  }

  useEffect(() => {
    if (settled) SplashScreen.hide();
  }, [settled]);
  useEffect(() => {
    void setBackgroundColorAsync(theme.page);
  }, [theme.page]);

  if (!settled) return null;
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <LockGate>
        <OverlayHost>
          {failure ? (
            <StartupErrorScreen error={failure} onRetry={openAgain} onRestore={replaceDatabase} />
          ) : (
            <AppNavigation startAtRestore={startAtRestore} />
          )}
          <ToastPill />
        </OverlayHost>
      </LockGate>
    </ThemeContext>
  );
}

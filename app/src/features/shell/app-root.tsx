import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, SplashScreen, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { sendLateSignOut } from '@/data/offline/late-sign-out';
import { queryClient } from '@/data/query-client';
import { restoreService } from '@/data/service';
import { restoreSession } from '@/data/session';
import { watchArrowKeys } from '@/platform/arrow-keys';
import { watchNetwork } from '@/platform/network';
import { useServiceWorker } from '@/platform/service-worker/use-service-worker';
import { restoreLanguage } from '@/strings/language';
import { ToastHost } from '@/ui/toast';
import { colors } from '@/ui/tokens';

void SplashScreen.preventAutoHideAsync();

/** The navigator's own fonts differ from the one that all other text gets. */
const font = { fontFamily: 'System', fontWeight: '700' } as const;

const theme = {
  ...DarkTheme,
  fonts: { regular: font, medium: font, bold: font, heavy: font },
  colors: { ...DarkTheme.colors, background: colors.ground, card: colors.ground, border: colors.raised },
};

/** Shows the app once the device has said who is signed in, and in which language. */
export function AppRoot({ children }: { children: ReactNode }): ReactNode {
  const [restored, setRestored] = useState(false);
  useServiceWorker();
  useEffect(() => watchNetwork(), []);
  useEffect(() => watchArrowKeys(), []);
  useEffect(() => void sendLateSignOut(), []);
  useEffect(() => {
    void Promise.allSettled([restoreSession(), restoreLanguage(), restoreService()]).then(() => {
      setRestored(true);
      SplashScreen.hide();
    });
  }, []);

  return (
    <ThemeProvider value={theme}>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="light" />
        {/* In a browser, the router's own provider knows of no notch. */}
        <SafeAreaProvider>
          {restored && children}
          <ToastHost />
        </SafeAreaProvider>
      </QueryClientProvider>
    </ThemeProvider>
  );
}

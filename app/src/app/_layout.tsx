import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AppRoot } from '@/features/shell/app-root';
import { CrashScreen } from '@/features/shell/crash-screen';

export const unstable_settings = { screenErrorBoundary: CrashScreen };

export default function RootLayout(): ReactNode {
  return (
    <AppRoot>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
    </AppRoot>
  );
}

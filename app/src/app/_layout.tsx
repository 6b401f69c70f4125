import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AppRoot } from '@/features/shell/app-root';

export default function RootLayout(): ReactNode {
  return (
    <AppRoot>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
    </AppRoot>
  );
}

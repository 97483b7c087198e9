import type { ReactNode } from 'react';

import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppearanceProvider } from '@/components/shell/appearance-provider';
import { FeedbackHost } from '@/components/ui/feedback-host';
import { useAppStartup } from '@/hooks/use-app-startup';

export default function RootLayout(): ReactNode {
  const isReady = useAppStartup();
  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <AppearanceProvider>
        <StatusBar style="auto" />
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
        <FeedbackHost />
      </AppearanceProvider>
    </GestureHandlerRootView>
  );
}

import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { ChunkPreloader } from '@/components/deferred/chunk-loader';
import { AppearanceProvider } from '@/components/shell/appearance-provider';
import { FeedbackHost } from '@/components/ui/feedback-host';
import { GestureRoot } from '@/components/ui/gesture-root';
import { useAppStartup } from '@/hooks/use-app-startup';

export default function RootLayout(): ReactNode {
  const isReady = useAppStartup();
  if (!isReady) return null;
  return (
    <GestureRoot>
      <AppearanceProvider>
        <StatusBar style="auto" />
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
        <FeedbackHost />
        {Platform.OS === 'web' && <ChunkPreloader />}
      </AppearanceProvider>
    </GestureRoot>
  );
}

import type { ReactNode } from 'react';

import { Stack } from 'expo-router';

export function ScreenStack(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}

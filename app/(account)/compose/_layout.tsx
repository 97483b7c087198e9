import type { ReactNode } from 'react';

import { Stack } from 'expo-router';

/** A page screen opened by a link or a reload has Compose behind it. */
export const unstable_settings = { anchor: 'index' };

export default function ComposeLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />;
}

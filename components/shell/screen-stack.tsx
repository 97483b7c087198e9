import type { ReactNode } from 'react';

import { Stack } from 'expo-router';
import { getFocusedRouteNameFromRoute } from 'expo-router/react-navigation';

export function ScreenStack(): ReactNode {
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        // On iOS 26 a swipe anywhere goes back by default, which competes with panning a page.
        fullScreenGestureEnabled: false,
        // This stack receives the swipe that a nested screen disables, and would close all of Compose.
        gestureEnabled: (getFocusedRouteNameFromRoute(route) ?? 'index') === 'index',
      })}
    />
  );
}

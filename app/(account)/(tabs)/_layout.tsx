import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Tabs } from 'expo-router/js-tabs';

import { TABS, TabBar } from '@/components/shell/tab-bar';
import { TabScene } from '@/components/shell/tab-scene';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { useSavedSignatures } from '@/hooks/use-saved-signatures';

export default function TabsLayout(): ReactNode {
  const isWide = useIsWideLayout();
  // Keeps the offline copy current, and uploads any signature that was saved offline.
  useSavedSignatures();
  return (
    <Tabs
      // A browser's back button retraces every step; Android's returns to the first tab.
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

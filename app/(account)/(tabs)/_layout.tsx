import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { usePathname } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';

import { TABS, TabBar } from '@/components/shell/tab-bar';
import { TabScene } from '@/components/shell/tab-scene';
import { useDraftState } from '@/contexts/draft-context';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { useSavedSignatures } from '@/hooks/use-saved-signatures';

/** The website renders Sent behind a rendered draft, so that Send has only to add a row. */
function useIsSentTabPreloaded(): boolean {
  const isComposeOpen = usePathname().startsWith('/compose');
  const isSendNear = useDraftState(
    ({ draft, sentDraftId }) =>
      (isComposeOpen && draft.firstRenderedAt !== null) || sentDraftId !== null,
  );
  return Platform.OS === 'web' && isSendNear;
}

export default function TabsLayout(): ReactNode {
  const isWide = useIsWideLayout();
  const isSentTabPreloaded = useIsSentTabPreloaded();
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
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{ lazy: !(routeName === 'sent' && isSentTabPreloaded) }}
        />
      ))}
    </Tabs>
  );
}

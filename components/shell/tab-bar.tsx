import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BottomTabBarProps } from 'expo-router/js-tabs';

import { HoopoeMark } from '@/components/sign-in/hoopoe-mark';
import { SPACE } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';
import { useUnreadEntries } from '@/hooks/use-entries';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';

import { TabButton } from './tab-button';

export const TABS = [
  { routeName: '(inbox)', id: 'inbox', icon: 'inbox' },
  { routeName: 'sent', id: 'sent', icon: 'send' },
  { routeName: 'archive', id: 'archive', icon: 'inventory-2' },
  { routeName: 'settings', id: 'settings', icon: 'settings' },
] as const;

const RAIL_WIDTH = 96;

/** A bottom bar on phones, and a side rail on wide screens. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const isRail = useIsWideLayout();
  const { receivedFaxes, failedJobs } = useUnreadEntries();
  const badgeCounts = {
    inbox: receivedFaxes.length,
    sent: failedJobs.length,
    archive: 0,
    settings: 0,
  };

  function selectTab(routeName: string): void {
    const route = state.routes.find(({ name }) => name === routeName);
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  const sideInset = Math.max(insets.left, insets.right);
  const insetStyle = isRail
    ? { width: RAIL_WIDTH + sideInset, paddingStart: sideInset, paddingTop: insets.top + SPACE.xs }
    : { paddingHorizontal: sideInset };
  return (
    <View
      role="navigation"
      style={[
        styles.container,
        isRail && styles.rail,
        insetStyle,
        { paddingBottom: insets.bottom },
      ]}
    >
      {isRail && <HoopoeMark size={56} />}
      <View role="tablist" style={isRail ? styles.railTabs : styles.barTabs}>
        {TABS.map(({ routeName, id, icon }) => (
          <TabButton
            key={id}
            label={t(`common.tabs.${id}`)}
            icon={icon}
            badgeCount={badgeCounts[id]}
            isSelected={state.routes[state.index].name === routeName}
            onPress={() => selectTab(routeName)}
            style={isRail ? styles.railTab : styles.barTab}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    container: { backgroundColor: colors.raised },
    rail: { alignItems: 'center', gap: SPACE.md },
    // A large phone in landscape is wide enough for the rail, but shorter than it.
    railTabs: { alignSelf: 'stretch', flexShrink: 1 },
    railTab: { flexShrink: 1 },
    barTabs: { flexDirection: 'row' },
    barTab: { flex: 1 },
  }),
);

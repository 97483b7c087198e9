import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useIsFocused } from 'expo-router';

import { ALL_EDGES, SafeEdgesContext } from '@/contexts/safe-edges-context';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';

const EDGES_ABOVE_TAB_BAR = ALL_EDGES.filter((edge) => edge !== 'bottom');

/** Wraps each tab's screen. */
export function TabScene({ children }: PropsWithChildren): ReactNode {
  const isWide = useIsWideLayout();
  const isFocused = useIsFocused();
  // A browser keeps inactive tabs in the page, where the Tab key would still reach them.
  const webProps = Platform.OS === 'web' ? { inert: !isFocused } : {};
  return (
    <SafeEdgesContext value={isWide ? ALL_EDGES : EDGES_ABOVE_TAB_BAR}>
      <View {...webProps} style={styles.scene}>
        {children}
      </View>
    </SafeEdgesContext>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
});

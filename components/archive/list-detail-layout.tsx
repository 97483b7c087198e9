import { type PropsWithChildren, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { Slot, useGlobalSearchParams, useIsFocused } from 'expo-router';

import { createThemedStyles } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';
import { SafeEdgesContext } from '@/contexts/safe-edges-context';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';

const LIST_PANE_WIDTH = 390;

/** The fax that the tab's URL selects, as in `/sent?fax=<id>`. */
export function useSelectedFaxId(): string | undefined {
  const { fax } = useGlobalSearchParams<{ fax?: string }>();
  return useIsFocused() ? fax : undefined;
}

/**
 * The layout of a list tab. Its nested route is the detail pane, so each selection is a history
 * entry. A narrow window has room for only one of the two panes.
 */
export function ListDetailLayout({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { direction } = useLocale();
  const isWide = useIsWideLayout();
  const hasSelection = useSelectedFaxId() !== undefined;
  const tabEdges = use(SafeEdgesContext);
  const endEdge = direction === 'rtl' ? 'left' : 'right';
  return (
    <View style={styles.panes}>
      {(isWide || !hasSelection) && (
        <View style={isWide ? styles.listPane : styles.fill}>
          <SafeEdgesContext value={isWide ? ['top', 'bottom'] : tabEdges}>
            {children}
          </SafeEdgesContext>
        </View>
      )}
      <View style={isWide || hasSelection ? styles.fill : styles.hidden}>
        <SafeEdgesContext value={isWide ? ['top', 'bottom', endEdge] : tabEdges}>
          <Slot />
        </SafeEdgesContext>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.paper },
    listPane: { width: LIST_PANE_WIDTH, borderEndWidth: 1, borderColor: colors.border },
    fill: { flex: 1 },
    hidden: { display: 'none' },
  }),
);

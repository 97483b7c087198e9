import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createSpaceKeyProps } from '@/components/ui/space-key';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TARGET_SIZE } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';

const TABS = ['crop', 'result'] as const;
export type AdjustTab = (typeof TABS)[number];

interface AdjustTabsProps {
  selectedTab: AdjustTab;
  onSelect(tab: AdjustTab): void;
}

export function AdjustTabs({ selectedTab, onSelect }: AdjustTabsProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <View role="tablist" style={styles.tabs}>
      {TABS.map((tab) => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === selectedTab}
          {...createSpaceKeyProps(() => onSelect(tab))}
          onPress={() => onSelect(tab)}
          style={[styles.tab, tab === selectedTab && styles.selectedTab]}
        >
          <Text variant="label" color={tab === selectedTab ? 'moss' : 'secondInk'} isCentered>
            {t(`scanner.tabs.${tab}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    tabs: { flexDirection: 'row' },
    tab: {
      flex: 1,
      minHeight: MIN_TARGET_SIZE,
      justifyContent: 'center',
      borderBottomWidth: 2,
      borderBottomColor: colors.divider,
      outlineOffset: -3,
    },
    selectedTab: { borderBottomColor: colors.moss },
  }),
);

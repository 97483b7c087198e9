import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/layout';

import { Text } from './text';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** A short remark at the end of the title line. */
  note?: string;
}

export function Section({ title, note, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.titleLine}>
        <Text role="heading" aria-level={2} variant="section" color="moss">
          {title}
        </Text>
        {!!note && (
          <Text variant="detail" color="secondInk">
            {note}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
});

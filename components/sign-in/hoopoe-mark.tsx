import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Image } from 'expo-image';

import { PALETTES } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';

interface HoopoeMarkProps {
  size: number;
}

/** The app's mark, on a disc that stays light so that its dark beak shows in both schemes. */
export function HoopoeMark({ size }: HoopoeMarkProps): ReactNode {
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Image source={require('@/assets/mark.svg')} accessibilityLabel="" style={styles.mark} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: PALETTES.light.raised,
  },
  mark: { width: '70%', height: '70%' },
});

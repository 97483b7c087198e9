import type { ReactNode } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';

import { Pulse } from '@/components/deferred/animations';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/contexts/color-scheme-context';

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  style?: StyleProp<ViewStyle>;
}

/** A placeholder block for content that is loading. */
export function Skeleton({ width = '100%', height = 14, style }: SkeletonProps): ReactNode {
  const colors = useColors();
  return (
    <Pulse
      style={[{ width, height, borderRadius: RADIUS.page, backgroundColor: colors.divider }, style]}
    />
  );
}

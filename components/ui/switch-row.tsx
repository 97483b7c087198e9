import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADIUS, SHORT_ANIMATION_MS } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';
import { playHaptic } from '@/services/haptics';

import { Row, type RowProps } from './row';
import { createSpaceKeyProps } from './space-key';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

function Switch({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const { direction } = useLocale();
  const onOffset = direction === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? onOffset : 0, { duration: SHORT_ANIMATION_MS }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

interface SwitchRowProps extends Pick<RowProps, 'title' | 'detail' | 'icon' | 'disabled'> {
  value: boolean;
  onValueChange(value: boolean): void;
}

/** The whole row is the switch, so it has one large target and one accessible element. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactNode {
  function toggleValue(): void {
    playHaptic('press');
    onValueChange(!value);
  }
  return (
    <Row
      {...rowProps}
      {...createSpaceKeyProps(toggleValue)}
      role="switch"
      aria-checked={value}
      onPress={toggleValue}
      trailing={<Switch isOn={value} />}
    />
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    track: {
      width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
      padding: TRACK_PADDING,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.outline,
    },
    trackOn: { backgroundColor: colors.moss },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.paper,
    },
  }),
);

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/color-scheme-context';
import type { Point } from '@/domain/editor/geometry';

import { CroppedPhoto, type CroppedPhotoProps } from './cropped-photo';

const LENS_SIZE = 120;
const MAGNIFICATION = 2.5;

interface MagnifierProps extends CroppedPhotoProps {
  /** The corner to show, in fractions of the turned photo. Null hides the lens. */
  focus: Point | null;
}

/** Shows what a finger covers. It stays mounted while hidden, so its photo is already decoded. */
export function Magnifier({ focus, rect, ...photoProps }: MagnifierProps): ReactNode {
  const styles = useStyles();
  const { x, y } = focus ?? { x: 0, y: 0 };
  const width = rect.width * MAGNIFICATION;
  const height = rect.height * MAGNIFICATION;
  const magnifiedRect = {
    left: LENS_SIZE / 2 - x * width,
    top: LENS_SIZE / 2 - y * height,
    width,
    height,
  };
  return (
    <View style={[styles.ring, x < 0.5 ? styles.right : styles.left, !focus && styles.hidden]}>
      <View style={styles.lens}>
        <CroppedPhoto {...photoProps} rect={magnifiedRect} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    ring: {
      position: 'absolute',
      top: SPACE.xs,
      padding: 3,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.ink,
      boxShadow: `0 4px 16px ${colors.shadow}`,
      pointerEvents: 'none',
    },
    left: { left: SPACE.md },
    right: { right: SPACE.md },
    hidden: { opacity: 0 },
    lens: {
      width: LENS_SIZE,
      height: LENS_SIZE,
      overflow: 'hidden',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.paper,
    },
  }),
);

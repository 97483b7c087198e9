import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Image } from 'expo-image';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/contexts/color-scheme-context';
import { type Point, type Rect, convertFromFraction } from '@/domain/editor/geometry';
import { WHOLE_PHOTO_CORNERS } from '@/imaging/quad';

export interface CroppedPhotoProps {
  uri: string;
  quarterTurns: number;
  /** The frame of the turned photo in the parent, which it may exceed. */
  rect: Rect;
  /** The crop's corners, in fractions of the turned photo. */
  outline: Point[];
}

function buildPolygonPath(fractions: Point[], rect: Rect): string {
  const points = fractions.map((fraction) => convertFromFraction(fraction, rect));
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
}

/** Fills its parent with a photo that is dimmed outside the crop. */
export function CroppedPhoto({ uri, quarterTurns, rect, outline }: CroppedPhotoProps): ReactNode {
  const colors = useColors();
  const [width, height] =
    quarterTurns % 2 === 0 ? [rect.width, rect.height] : [rect.height, rect.width];
  const outlinePath = buildPolygonPath(outline, rect);
  return (
    <View aria-hidden style={styles.layer}>
      <Image
        source={{ uri }}
        accessibilityLabel=""
        // With `fill`, Android would decode every pixel of a camera-sized photo.
        contentFit="contain"
        cachePolicy="memory"
        style={{
          position: 'absolute',
          left: rect.left + (rect.width - width) / 2,
          top: rect.top + (rect.height - height) / 2,
          width,
          height,
          transform: [{ rotate: `${quarterTurns * 90}deg` }],
        }}
      />
      <View style={styles.layer}>
        <Svg width="100%" height="100%">
          <Path
            d={buildPolygonPath(WHOLE_PHOTO_CORNERS, rect) + outlinePath}
            fill={colors.paper}
            fillOpacity={0.5}
            fillRule="evenodd"
          />
          <Path d={outlinePath} fill="none" stroke={colors.moss} strokeWidth={2} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});

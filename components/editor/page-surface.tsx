import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Image } from 'expo-image';

import { FAX_PAPER_COLOR } from '@/constants/colors';
import { createThemedStyles } from '@/contexts/color-scheme-context';
import { type Rect, rotateSize } from '@/domain/editor/geometry';
import { PAGE_WIDTH_MM } from '@/domain/editor/items';
import type { Rotation } from '@/domain/models/primitives';
import type { BasePageImage } from '@/hooks/use-draft-images';

import { useLayerSize } from './item-layer';

/** The server fits a photo inside A4, which is this much narrower than the page on each side. */
const A4_INSET = (1 - 210 / PAGE_WIDTH_MM) / 2;

interface PageSurfaceProps extends PropsWithChildren {
  image: BasePageImage;
  label: string;
  rect: Rect;
  rotation: Rotation;
}

/** Lays out the page and `children` at fax size, then turns them and scales them to `rect`. */
export function PageSurface({
  image,
  label,
  rect,
  rotation,
  children,
}: PageSurfaceProps): ReactNode {
  const styles = useStyles();
  const layerSize = useLayerSize();
  const inset = image.isLocalPreview ? A4_INSET * layerSize.width : 0;
  const transform = [
    { translateX: rect.left + (rect.width - layerSize.width) / 2 },
    { translateY: rect.top + (rect.height - layerSize.height) / 2 },
    { rotate: `${rotation}deg` },
    { scale: rect.width / rotateSize(layerSize, rotation / 90).width },
  ];
  return (
    <View style={[styles.paper, layerSize, { transform }]}>
      <Image
        accessible
        accessibilityLabel={label}
        source={{ uri: image.uri }}
        contentFit={image.isLocalPreview ? 'contain' : 'fill'}
        cachePolicy="memory"
        style={[styles.image, { left: inset, right: inset }]}
      />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    paper: {
      position: 'absolute',
      overflow: 'hidden',
      backgroundColor: FAX_PAPER_COLOR,
      boxShadow: `0 4px 20px ${colors.shadow}`,
      pointerEvents: 'none',
    },
    image: { position: 'absolute', top: 0, bottom: 0 },
  }),
);

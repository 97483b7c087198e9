import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { SPACE } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import { FAX_PAGE_ASPECT_RATIO } from '@/domain/fax-page';
import type { Rotation } from '@/domain/models/primitives';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { fitSize } from '@/imaging/resize';

import { PageImage } from './page-image';
import { useDesktopZoom } from './use-desktop-zoom';
import { type ZoomInput, useZoomGesture } from './use-zoom-gesture';
import { FITTED_ZOOM } from './zoom-geometry';

const PAGE_MARGIN = SPACE.sm;

interface ZoomablePageProps {
  /** The page's `imageUrl`. */
  apiPath: string | null;
  label: string;
  aspectRatio?: number;
  rotation?: Rotation;
  /** Called with 1 for the next page and -1 for the previous, after a swipe or an arrow key. */
  onPageStep?(step: number): void;
}

/** Fills its parent with one page that zooms by pinch, double-tap, wheel and the + and - keys. */
export function ZoomablePage({
  apiPath,
  label,
  aspectRatio = FAX_PAGE_ASPECT_RATIO,
  rotation = 0,
  onPageStep,
}: ZoomablePageProps): ReactNode {
  const { t } = useLocale();
  const [measuredSize, handleLayout] = useLayoutSize();
  const viewport = measuredSize ?? { width: 0, height: 0 };
  const zoom = useSharedValue(FITTED_ZOOM);

  const isSideways = rotation % 180 !== 0;
  const page = fitSize(isSideways ? 1 / aspectRatio : aspectRatio, {
    width: Math.max(1, viewport.width - 2 * PAGE_MARGIN),
    height: Math.max(1, viewport.height - 2 * PAGE_MARGIN),
  });
  const input: ZoomInput = {
    zoom,
    layout: { viewport, page },
    onPageStep: (step) => onPageStep?.(step),
  };
  const gesture = useZoomGesture(input);
  const viewportRef = useDesktopZoom(input);

  useEffect(() => zoom.set(FITTED_ZOOM), [zoom, apiPath, rotation, viewport.width]);
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <View
      ref={viewportRef}
      role="group"
      aria-label={t('viewer.zoomArea')}
      tabIndex={0}
      onLayout={handleLayout}
      style={styles.viewport}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={[StyleSheet.absoluteFill, styles.surface]}>
          <Animated.View style={zoomStyle}>
            <PageImage
              isZoomable
              apiPath={apiPath}
              label={label}
              aspectRatio={aspectRatio}
              style={{
                width: isSideways ? page.height : page.width,
                transform: [{ rotate: `${rotation}deg` }],
              }}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', outlineOffset: -3 },
  surface: { alignItems: 'center', justifyContent: 'center' },
});

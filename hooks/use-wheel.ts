import { type RefObject, useEffect, useEffectEvent } from 'react';
import { Platform, type View } from 'react-native';

import type { Point } from '@/domain/editor/geometry';

/** This much wheel travel, in pixels, doubles the zoom. */
const ZOOM_DOUBLING_DELTA = 150;

interface WheelHandlers {
  onPan(offset: Point): void;
  /** `focalPoint` is relative to the view. */
  onZoom(factor: number, focalPoint: Point): void;
}

/** On the web, the wheel pans. With Ctrl, which is also how a trackpad pinch arrives, it zooms. */
export function useWheel(viewRef: RefObject<View | null>, { onPan, onZoom }: WheelHandlers): void {
  const handleWheel = useEffectEvent((event: WheelEvent) => {
    event.preventDefault();
    if (event.ctrlKey || event.metaKey) {
      const { left, top } = (event.currentTarget as HTMLElement).getBoundingClientRect();
      const focalPoint = { x: event.clientX - left, y: event.clientY - top };
      onZoom(2 ** (-event.deltaY / ZOOM_DOUBLING_DELTA), focalPoint);
    } else {
      onPan({ x: -event.deltaX, y: -event.deltaY });
    }
  });

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = viewRef.current as unknown as HTMLElement;
    const listener = (event: WheelEvent): void => handleWheel(event);
    element.addEventListener('wheel', listener, { passive: false });
    return () => element.removeEventListener('wheel', listener);
  }, [viewRef]);
}

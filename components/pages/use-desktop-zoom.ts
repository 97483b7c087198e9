import { type RefObject, useEffect, useEffectEvent, useRef } from 'react';
import { Platform, type View } from 'react-native';

import { type ZoomInput, animateZoom } from './use-zoom-gesture';
import {
  FITTED_ZOOM,
  MIN_SCALE,
  type Offset,
  getOffsetFromCenter,
  panZoom,
  scaleZoom,
} from './zoom-geometry';

const WHEEL_ZOOM_RATE = 0.002;
/** Browsers report a trackpad pinch as small wheel steps with the Control key. */
const TRACKPAD_PINCH_ZOOM_RATE = 0.01;
const KEY_PAN_DISTANCE = 80;

const SCALE_FACTOR_BY_KEY: Partial<Record<string, number>> = {
  '+': 1.5,
  '=': 1.5,
  '-': 1 / 1.5,
  '0': 0,
};
const PAN_DISTANCE_BY_KEY: Partial<Record<string, Offset>> = {
  ArrowLeft: { x: KEY_PAN_DISTANCE, y: 0 },
  ArrowRight: { x: -KEY_PAN_DISTANCE, y: 0 },
  ArrowUp: { x: 0, y: KEY_PAN_DISTANCE },
  ArrowDown: { x: 0, y: -KEY_PAN_DISTANCE },
};

/** Adds wheel and keyboard control in a browser. Returns the ref for the viewport. */
export function useDesktopZoom({ zoom, layout, onPageStep }: ZoomInput): RefObject<View | null> {
  const viewportRef = useRef<View>(null);

  const handleWheel = useEffectEvent((event: WheelEvent, { left, top }: DOMRect) => {
    event.preventDefault();
    const focus = getOffsetFromCenter(event.clientX - left, event.clientY - top, layout.viewport);
    const rate = event.ctrlKey ? TRACKPAD_PINCH_ZOOM_RATE : WHEEL_ZOOM_RATE;
    zoom.set(scaleZoom(zoom.get(), Math.exp(-event.deltaY * rate), focus, layout));
  });

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    const factor = SCALE_FACTOR_BY_KEY[event.key];
    const distance = PAN_DISTANCE_BY_KEY[event.key];
    if (factor !== undefined) {
      animateZoom(zoom, scaleZoom(zoom.get(), factor, FITTED_ZOOM, layout));
    } else if (distance && zoom.get().scale > MIN_SCALE) {
      animateZoom(zoom, panZoom(zoom.get(), distance, layout));
    } else if (distance?.x) {
      onPageStep(distance.x < 0 ? 1 : -1);
    } else {
      return;
    }
    event.preventDefault();
  });

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = viewportRef.current as unknown as HTMLElement;
    const controller = new AbortController();
    // React's own wheel listener is passive, so it could not stop the browser's zoom.
    const options = { passive: false, signal: controller.signal };
    element.addEventListener(
      'wheel',
      (event) => handleWheel(event, element.getBoundingClientRect()),
      options,
    );
    element.addEventListener('keydown', (event) => handleKeyDown(event), options);
    return () => controller.abort();
  }, []);

  return viewportRef;
}

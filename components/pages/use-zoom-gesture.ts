import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SHORT_ANIMATION_MS, SPACE } from '@/constants/layout';

import {
  FITTED_ZOOM,
  MIN_SCALE,
  type Zoom,
  type ZoomLayout,
  getOffsetFromCenter,
  panZoom,
  scaleZoom,
} from './zoom-geometry';

const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;
/** How far a fitted page follows the finger, as a hint that a swipe turns it. */
const SWIPE_FOLLOW_RATIO = 0.4;

export interface ZoomInput {
  zoom: SharedValue<Zoom>;
  layout: ZoomLayout;
  onPageStep(step: number): void;
}

export function animateZoom(zoom: SharedValue<Zoom>, { scale, x, y }: Zoom): void {
  'worklet';
  zoom.set(withTiming({ scale, x, y }, { duration: SHORT_ANIMATION_MS }));
}

/** Pinch and double-tap zoom the page. A drag moves a zoomed page, and turns a fitted one. */
export function useZoomGesture({ zoom, layout, onPageStep }: ZoomInput): ComposedGesture {
  const isSwiping = useSharedValue(false);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    'worklet';
    isSwiping.set(false);
    const focus = getOffsetFromCenter(focalX, focalY, layout.viewport);
    zoom.set(scaleZoom(zoom.get(), scaleChange, focus, layout));
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    // Leaves the screen's edges to the system's back gesture.
    .hitSlop({ horizontal: -SPACE.lg })
    .onStart(() => {
      'worklet';
      isSwiping.set(zoom.get().scale === MIN_SCALE);
    })
    .onChange(({ changeX, changeY, translationX }) => {
      'worklet';
      if (isSwiping.get())
        zoom.set({ scale: MIN_SCALE, x: translationX * SWIPE_FOLLOW_RATIO, y: 0 });
      else zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, layout));
    })
    .onEnd(({ translationX, translationY }, isCompleted) => {
      'worklet';
      if (!isSwiping.get()) return;
      animateZoom(zoom, FITTED_ZOOM);
      const minDistance = Math.max(MIN_SWIPE_DISTANCE, Math.abs(translationY));
      if (isCompleted && Math.abs(translationX) > minDistance) {
        scheduleOnRN(onPageStep, translationX < 0 ? 1 : -1);
      }
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(SPACE.xl)
    .onStart(({ x, y }) => {
      'worklet';
      const focus = getOffsetFromCenter(x, y, layout.viewport);
      const isZoomed = zoom.get().scale > MIN_SCALE;
      animateZoom(
        zoom,
        isZoomed ? FITTED_ZOOM : scaleZoom(FITTED_ZOOM, DOUBLE_TAP_SCALE, focus, layout),
      );
    });

  return Gesture.Simultaneous(pinch, pan, doubleTap);
}

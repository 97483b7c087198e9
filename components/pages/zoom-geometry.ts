import type { Size } from '@/imaging/image';

export const MIN_SCALE = 1;
export const MAX_SCALE = 6;

/** Measured from the centre of the viewport. */
export interface Offset {
  x: number;
  y: number;
}

/** The page's scale, and the offset of its centre. */
export interface Zoom extends Offset {
  scale: number;
}

export interface ZoomLayout {
  viewport: Size;
  /** The page's size on screen at scale 1. */
  page: Size;
}

export const FITTED_ZOOM: Zoom = { scale: MIN_SCALE, x: 0, y: 0 };

function clampOffset(offset: number, pageLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, (pageLength - viewportLength) / 2);
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** Moves the page by `distance`, stopping where its edge meets the viewport's. */
export function panZoom(zoom: Zoom, distance: Offset, { viewport, page }: ZoomLayout): Zoom {
  'worklet';
  return {
    scale: zoom.scale,
    x: clampOffset(zoom.x + distance.x, page.width * zoom.scale, viewport.width),
    y: clampOffset(zoom.y + distance.y, page.height * zoom.scale, viewport.height),
  };
}

/** Multiplies the scale by `factor`, keeping the part of the page under `focus` where it is. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Offset, layout: ZoomLayout): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, zoom.scale * factor));
  const growth = scale / zoom.scale - 1;
  const distance = { x: (zoom.x - focus.x) * growth, y: (zoom.y - focus.y) * growth };
  return panZoom({ scale, x: zoom.x, y: zoom.y }, distance, layout);
}

/** Converts a point measured from the viewport's top left corner. */
export function getOffsetFromCenter(x: number, y: number, viewport: Size): Offset {
  'worklet';
  return { x: x - viewport.width / 2, y: y - viewport.height / 2 };
}

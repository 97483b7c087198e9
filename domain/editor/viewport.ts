import type { EditItem } from '../draft/draft';
import { FAX_PAGE_ASPECT_RATIO } from '../fax-page';
import {
  type Point,
  type Rect,
  type Size,
  clamp,
  convertFromFraction,
  convertToFraction,
} from './geometry';
import { getItemCenter } from './items';

export const MAX_ZOOM = 6;
/** The space around the page, in layout units. */
const CANVAS_PADDING = 12;

export interface Viewport {
  /** At 1 the whole page is visible. */
  zoom: number;
  /** The point at the centre of the canvas, in fractions of the page. */
  center: Point;
}

export const INITIAL_VIEWPORT: Viewport = { zoom: 1, center: { x: 0.5, y: 0.5 } };

function getPageOffset(center: number, pageLength: number, canvasLength: number): number {
  const minOffset = canvasLength - CANVAS_PADDING - pageLength;
  if (minOffset >= CANVAS_PADDING) return (canvasLength - pageLength) / 2;
  return clamp(canvasLength / 2 - center * pageLength, minOffset, CANVAS_PADDING);
}

/** Returns the page's frame on the canvas. It is centred along an axis on which it fits. */
export function getPageRect({ zoom, center }: Viewport, canvas: Size): Rect {
  const fittedWidth = Math.min(
    canvas.width - 2 * CANVAS_PADDING,
    (canvas.height - 2 * CANVAS_PADDING) * FAX_PAGE_ASPECT_RATIO,
  );
  const width = Math.max(1, fittedWidth) * zoom;
  const height = width / FAX_PAGE_ASPECT_RATIO;
  return {
    left: getPageOffset(center.x, width, canvas.width),
    top: getPageOffset(center.y, height, canvas.height),
    width,
    height,
  };
}

/** Moves the page by `offset`, in layout units. */
export function panViewport(viewport: Viewport, canvas: Size, offset: Point): Viewport {
  const center = convertToFraction(
    { x: canvas.width / 2 - offset.x, y: canvas.height / 2 - offset.y },
    getPageRect(viewport, canvas),
  );
  return centerViewport(viewport.zoom, center, canvas);
}

/** Multiplies the zoom by `factor`, keeping the same point of the page under `focalPoint`. */
export function zoomViewport(
  viewport: Viewport,
  canvas: Size,
  factor: number,
  focalPoint: Point,
): Viewport {
  const anchor = convertToFraction(focalPoint, getPageRect(viewport, canvas));
  const zoomed = { ...viewport, zoom: clamp(viewport.zoom * factor, 1, MAX_ZOOM) };
  const { x, y } = convertFromFraction(anchor, getPageRect(zoomed, canvas));
  return panViewport(zoomed, canvas, { x: focalPoint.x - x, y: focalPoint.y - y });
}

/** Zooms to `zoom` with `center` as near to the centre of the canvas as the page's edges allow. */
export function centerViewport(zoom: number, center: Point, canvas: Size): Viewport {
  const viewport = { zoom: clamp(zoom, 1, MAX_ZOOM), center };
  const canvasCenter = { x: canvas.width / 2, y: canvas.height / 2 };
  return { ...viewport, center: convertToFraction(canvasCenter, getPageRect(viewport, canvas)) };
}

/** Centres `item` unless a part of it is already visible. */
export function revealItem(viewport: Viewport, canvas: Size, item: EditItem): Viewport {
  const pageRect = getPageRect(viewport, canvas);
  const start = convertFromFraction(item, pageRect);
  const end = convertFromFraction({ x: item.x + item.w, y: item.y + item.h }, pageRect);
  const isVisible = end.x > 0 && end.y > 0 && start.x < canvas.width && start.y < canvas.height;
  return isVisible ? viewport : centerViewport(viewport.zoom, getItemCenter(item), canvas);
}

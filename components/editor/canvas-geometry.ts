import {
  FITTED_ZOOM,
  type Zoom,
  type ZoomLayout,
  panZoom,
  scaleZoom,
} from '@/components/pages/zoom-geometry';
import { SPACE } from '@/constants/layout';
import {
  type Box,
  type Point,
  type Rect,
  type Size,
  convertFromFraction,
  convertToFraction,
} from '@/domain/editor/geometry';
import { getPageSizeMm } from '@/domain/editor/items';
import type { Rotation } from '@/domain/models/primitives';

/** Successive new items are offset by this fraction of the page, so that none hides another. */
const CASCADE_STEP = 0.06;
const CASCADE_LENGTH = 5;

export function createZoomLayout(viewport: Size, viewRotation: Rotation): ZoomLayout {
  const pageSizeMm = getPageSizeMm(viewRotation);
  const aspectRatio = pageSizeMm.width / pageSizeMm.height;
  // Not rounded, because zooming would magnify the error in the aspect ratio.
  const width = Math.max(
    1,
    Math.min(viewport.width - SPACE.xl, (viewport.height - SPACE.xl) * aspectRatio),
  );
  return { viewport, page: { width, height: width / aspectRatio } };
}

/** Returns the page's frame in the viewport. */
export function getPageRect({ scale, x, y }: Zoom, { viewport, page }: ZoomLayout): Rect {
  const width = page.width * scale;
  const height = page.height * scale;
  return {
    left: (viewport.width - width) / 2 + x,
    top: (viewport.height - height) / 2 + y,
    width,
    height,
  };
}

/** Returns the centre for a new item, in fractions of the page, near the viewport's centre. */
export function getInsertionPoint(zoom: Zoom, layout: ZoomLayout, itemCount: number): Point {
  const { width, height } = layout.viewport;
  const { x, y } = convertToFraction({ x: width / 2, y: height / 2 }, getPageRect(zoom, layout));
  return { x, y: y + ((itemCount % CASCADE_LENGTH) * CASCADE_STEP) / zoom.scale };
}

function centerItem(zoom: Zoom, layout: ZoomLayout, { x, y, w, h }: Box): Zoom {
  const center = convertFromFraction({ x: x + w / 2, y: y + h / 2 }, getPageRect(zoom, layout));
  const { width, height } = layout.viewport;
  return panZoom(zoom, { x: width / 2 - center.x, y: height / 2 - center.y }, layout);
}

/** Zooms towards `item`, or about the viewport's centre when there is none. */
export function zoomToItem(zoom: Zoom, layout: ZoomLayout, factor: number, item?: Box): Zoom {
  const scaledZoom = scaleZoom(zoom, factor, FITTED_ZOOM, layout);
  return item ? centerItem(scaledZoom, layout, item) : scaledZoom;
}

/** Centres `item` unless a part of it is already visible. */
export function revealItem(zoom: Zoom, layout: ZoomLayout, item: Box): Zoom {
  const pageRect = getPageRect(zoom, layout);
  const start = convertFromFraction(item, pageRect);
  const end = convertFromFraction({ x: item.x + item.w, y: item.y + item.h }, pageRect);
  const { width, height } = layout.viewport;
  const isVisible = end.x > 0 && end.y > 0 && start.x < width && start.y < height;
  return isVisible ? zoom : centerItem(zoom, layout, item);
}

import { createBoundaries } from './detection/boundaries';
import { inspectCrop } from './detection/crop-inspection';
import { findEdges } from './detection/edges';
import { findLines } from './detection/hough';
import { rankQuads } from './detection/quad-search';
import type { RgbaImage } from './image';
import { type Corners, getQuadArea, mapQuad } from './quad';

/** The length in pixels of the longer side of the photo that `detectPage` expects. */
export const DETECTION_LENGTH = 400;

/** Only a clearly larger quad can replace one that crops print. */
const MIN_AREA_GROWTH = 1.05;

/** Starts the corners at the side that points most nearly to the right. */
function orderFromTopLeft(corners: Corners, photo: RgbaImage): Corners {
  const tilts = corners.map(({ x, y }, index) => {
    const next = corners[(index + 1) % 4];
    return Math.abs(Math.atan2((next.y - y) * photo.height, (next.x - x) * photo.width));
  });
  const firstIndex = tilts.indexOf(Math.min(...tilts));
  return mapQuad(corners, (_, index) => corners[(firstIndex + index) % 4]);
}

function clampToPhoto(corners: Corners): Corners {
  const clamp = (fraction: number): number => Math.min(Math.max(fraction, 0), 1);
  return mapQuad(corners, ({ x, y }) => ({ x: clamp(x), y: clamp(y) }));
}

/** Returns the corners of the page in `photo`, or null when unsure. */
export function detectPage(photo: RgbaImage): Corners | null {
  const edges = findEdges(photo);
  let minArea = 0;
  for (const quad of rankQuads(createBoundaries(findLines(edges), edges), edges)) {
    const area = getQuadArea(quad);
    if (area < minArea) continue;
    const corners = clampToPhoto(orderFromTopLeft(quad, photo));
    const { cropsPrint, bordersDesk, isOnTintedForm } = inspectCrop(photo, corners);
    if (cropsPrint && isOnTintedForm) return null;
    // After one printed box, a quad with only paper around it is just a larger box.
    if (!cropsPrint && (bordersDesk || minArea === 0)) return corners;
    minArea = area * MIN_AREA_GROWTH;
  }
  return null;
}

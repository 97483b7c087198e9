import { FAX_DPI_X, FAX_DPI_Y, FAX_PAGE_HEIGHT, FAX_PAGE_WIDTH } from '@/domain/fax-page';
import type { Rotation } from '@/domain/models/primitives';
import { pasteImage } from '@/imaging/document/regions';
import { type GreyImage, type Size, WHITE, createGreyImage } from '@/imaging/image';
import { fitSize } from '@/imaging/resize';

export const FAX_PAGE_SIZE: Size = { width: FAX_PAGE_WIDTH, height: FAX_PAGE_HEIGHT };
/** The columns on each side of a 215 mm scan line that lie outside A4's 210 mm. */
export const SIDE_MARGIN = 21;
export const CONTENT_SIZE: Size = { ...FAX_PAGE_SIZE, width: FAX_PAGE_WIDTH - 2 * SIDE_MARGIN };

/** How content is turned and scaled to fit a fax page. */
export interface Placement {
  /** Clockwise, from 0 to 3. */
  quarterTurns: number;
  /** In fax pixels, after the turns. */
  size: Size;
  /** In fax pixels, before the turns. */
  unrotatedSize: Size;
}

function rotateAspectRatio(aspectRatio: number, quarterTurns: number): number {
  return quarterTurns % 2 === 0 ? aspectRatio : 1 / aspectRatio;
}

/**
 * Fits content inside A4. It is turned by `uprightRotation`, then anticlockwise if it is landscape,
 * then by `rotation`.
 */
export function planPlacement(
  aspectRatio: number,
  rotation: Rotation,
  uprightRotation: Rotation = 0,
): Placement {
  const isLandscape = rotateAspectRatio(aspectRatio, uprightRotation / 90) > 1;
  const quarterTurns = ((uprightRotation + (isLandscape ? 270 : 0) + rotation) / 90) % 4;
  const pixelAspectRatio = (rotateAspectRatio(aspectRatio, quarterTurns) * FAX_DPI_X) / FAX_DPI_Y;
  const size = fitSize(pixelAspectRatio, CONTENT_SIZE);
  const unrotatedSize = quarterTurns % 2 === 0 ? size : { width: size.height, height: size.width };
  return { quarterTurns, size, unrotatedSize };
}

export function getCentredPosition({ width, height }: Size): { left: number; top: number } {
  return {
    left: Math.floor((FAX_PAGE_WIDTH - width) / 2),
    top: Math.floor((FAX_PAGE_HEIGHT - height) / 2),
  };
}

/** Returns a white fax page with `content` on it, centred unless `position` is given. */
export function placeOnPage(content: GreyImage, position = getCentredPosition(content)): GreyImage {
  const page = createGreyImage(FAX_PAGE_SIZE, WHITE);
  pasteImage(page, content, position);
  return page;
}

import type { EditItem } from '../draft/draft';
import { FAX_DPI_X, FAX_PAGE_ASPECT_RATIO, FAX_PAGE_WIDTH } from '../fax-page';
import type { Rotation } from '../models/primitives';
import type { SignatureDrawing } from '../models/signature';
import { type Box, type Point, type Size, clamp, rotateBox, rotateSize } from './geometry';

// An item's `x`, `y`, `w` and `h` are fractions of the page, turned by its `viewRotation`.

export const PAGE_WIDTH_MM = (FAX_PAGE_WIDTH / FAX_DPI_X) * 25.4;
export const PAGE_WIDTH_PT = (FAX_PAGE_WIDTH / FAX_DPI_X) * 72;
/** A scan line is 215 mm long. This margin keeps every item on A4's 210 mm. */
export const PAGE_MARGIN = 0.015;
export const MAX_ITEM_EXTENT = 1 - 2 * PAGE_MARGIN;
export const TICK_TEXT = '✓';

const DEFAULT_FONT_SIZE = 12;
const FONT_SIZES = [6, 7, 8, 9, 10, 11, 12, 14, 16, 18, 20, 24, 28, 36, 48, 72];
const SIGNATURE_WIDTHS_MM = [10, 15, 20, 25, 30, 35, 40, 45, 50, 60, 70, 80, 100, 120, 150];
/** A new signature fits inside this box, in millimetres. */
const DEFAULT_SIGNATURE_BOX = { width: 50, height: 25 };

const PAGE_SIZE_MM = { width: PAGE_WIDTH_MM, height: PAGE_WIDTH_MM / FAX_PAGE_ASPECT_RATIO };

/** The centre of a new item, on the page as the editor shows it. */
export type InsertionPoint = Pick<EditItem, 'x' | 'y' | 'viewRotation'>;

export function getPageSizeMm(viewRotation: Rotation = 0): Size {
  return rotateSize(PAGE_SIZE_MM, viewRotation / 90);
}

/** Returns how far `item` appears turned clockwise when the page is turned by `viewRotation`. */
export function getQuarterTurns(item: EditItem, viewRotation: Rotation): number {
  return (viewRotation - (item.viewRotation ?? 0)) / 90;
}

/** Returns the box that `item` covers on the page turned by `viewRotation`. */
export function getItemBox(item: EditItem, viewRotation: Rotation): Box {
  return rotateBox(item, getQuarterTurns(item, viewRotation));
}

/** The first letter decides, as in the Unicode bidirectional algorithm. */
export function getTextDirection(text: string): 'ltr' | 'rtl' {
  return /^\P{L}*(?=\p{L})\p{Script=Arabic}/u.test(text) ? 'rtl' : 'ltr';
}

/** Sets the top-left corner, as near to `x` and `y` as keeps the item on the page. */
export function moveItem(item: EditItem, { x, y }: Point): EditItem {
  return {
    ...item,
    x: clamp(x, PAGE_MARGIN, 1 - PAGE_MARGIN - item.w),
    y: clamp(y, PAGE_MARGIN, 1 - PAGE_MARGIN - item.h),
  };
}

/** A text's font size in points, or a signature's width in millimetres. */
export function getItemSize(item: EditItem): number {
  return item.fontSize ?? item.w * getPageSizeMm(item.viewRotation).width;
}

export function listItemSizes(item: EditItem): number[] {
  return item.kind === 'text' ? FONT_SIZES : SIGNATURE_WIDTHS_MM;
}

/** Scales about the top-left corner. `size` has the unit of `getItemSize`. */
export function resizeItem(item: EditItem, size: number): EditItem {
  const sizes = listItemSizes(item);
  const roundedSize = clamp(Math.round(size), sizes[0], sizes[sizes.length - 1]);
  const scale = roundedSize / getItemSize(item);
  if (item.kind === 'text') {
    // `w` and `h` are estimates until the text is laid out again.
    const w = Math.min(item.w * scale, MAX_ITEM_EXTENT);
    return moveItem({ ...item, fontSize: roundedSize, w, h: item.h * scale }, item);
  }
  const fittingScale = Math.min(scale, MAX_ITEM_EXTENT / item.h);
  return moveItem({ ...item, w: item.w * fittingScale, h: item.h * fittingScale }, item);
}

/** Stores a text's laid-out size. New text is centred; edited text keeps its starting edge. */
export function applyTextMeasurement(
  item: EditItem,
  { w, h }: Pick<EditItem, 'w' | 'h'>,
): EditItem {
  const measuredItem = { ...item, w, h };
  if (item.w === 0) return moveItem(measuredItem, { x: item.x - w / 2, y: item.y - h / 2 });
  const x = getTextDirection(item.text ?? '') === 'rtl' ? item.x + item.w - w : item.x;
  return moveItem(measuredItem, { x, y: item.y });
}

/** Only a text with too many lines can overflow. */
export function isItemOverflowing({ y, h }: EditItem): boolean {
  return y + h > 1;
}

/** The item has no extent until `applyTextMeasurement`. */
export function createTextItem(
  id: string,
  center: InsertionPoint,
  text: string,
  fontSize = DEFAULT_FONT_SIZE,
): EditItem {
  return { id, kind: 'text', ...center, w: 0, h: 0, text, fontSize };
}

/** The item holds its own drawing, so deleting the saved signature does not affect it. */
export function createSignatureItem(
  id: string,
  center: InsertionPoint,
  drawing: SignatureDrawing,
  signatureId?: string,
): EditItem {
  const aspectRatio = drawing.width / drawing.height;
  const { width, height } = DEFAULT_SIGNATURE_BOX;
  const widthMm = Math.min(width, height * aspectRatio);
  const pageSizeMm = getPageSizeMm(center.viewRotation);
  const w = widthMm / pageSizeMm.width;
  const h = widthMm / aspectRatio / pageSizeMm.height;
  const position = { x: center.x - w / 2, y: center.y - h / 2 };
  return moveItem({ id, kind: 'signature', ...center, w, h, drawing, signatureId }, position);
}

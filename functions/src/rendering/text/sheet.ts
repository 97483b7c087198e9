// Text is laid out on an A4 sheet of square pixels, which is then scaled to the fax resolution.
import { FAX_DPI_X } from '@/domain/fax-page';
import type { Language, Rotation } from '@/domain/models/primitives';
import { splitAtBlankRows } from '@/imaging/document/page-breaks';
import { pasteImage } from '@/imaging/document/regions';
import { thresholdGraphics } from '@/imaging/document/threshold-graphics';
import { BLACK, type GreyImage, WHITE, createGreyImage, rotateImage } from '@/imaging/image';

import { CONTENT_SIZE, placeOnPage, planPlacement } from '../page-layout';
import { resampleImage } from '../sharp-images';
import { type TextDirection, renderTextBlock } from './text-block';

export function convertMmToPixels(lengthMm: number): number {
  return Math.round((lengthMm / 25.4) * FAX_DPI_X);
}

const SHEET_SIZE = { width: CONTENT_SIZE.width, height: convertMmToPixels(297) };
const MARGIN = convertMmToPixels(20);
export const BODY_WIDTH = SHEET_SIZE.width - 2 * MARGIN;
export const BODY_HEIGHT = SHEET_SIZE.height - 2 * MARGIN;
const COLUMN_GAP = convertMmToPixels(4);

export const DIRECTION_BY_LANGUAGE: Record<Language, TextDirection> = { en: 'ltr', fa: 'rtl' };

export interface LabelledRow {
  label: string;
  value: string;
}

export function createSpacer(heightMm: number): GreyImage {
  return createGreyImage({ width: BODY_WIDTH, height: convertMmToPixels(heightMm) }, WHITE);
}

export function createRule(thicknessMm: number): GreyImage {
  return createGreyImage({ width: BODY_WIDTH, height: convertMmToPixels(thicknessMm) }, BLACK);
}

export function stackBlocks(blocks: GreyImage[]): GreyImage {
  const width = Math.max(...blocks.map((block) => block.width));
  const height = blocks.reduce((sum, block) => sum + block.height, 0);
  const stack = createGreyImage({ width, height }, WHITE);
  let top = 0;
  for (const block of blocks) {
    pasteImage(stack, block, { left: 0, top });
    top += block.height;
  }
  return stack;
}

/** Renders a bold label with its value beside it, across the body. */
export async function renderLabelledRow(
  row: LabelledRow,
  {
    sizePt,
    labelWidthMm,
    direction,
  }: { sizePt: number; labelWidthMm: number; direction: TextDirection },
): Promise<GreyImage> {
  const labelWidth = convertMmToPixels(labelWidthMm);
  const valueWidth = BODY_WIDTH - labelWidth - COLUMN_GAP;
  const label = await renderTextBlock(row.label, {
    sizePt,
    direction,
    width: labelWidth,
    isBold: true,
  });
  const value = await renderTextBlock(row.value, { sizePt, direction, width: valueWidth });
  const height = Math.max(label.height, value.height);
  const block = createGreyImage({ width: BODY_WIDTH, height }, WHITE);
  pasteImage(block, label, { left: direction === 'ltr' ? 0 : BODY_WIDTH - label.width, top: 0 });
  pasteImage(block, value, { left: direction === 'ltr' ? BODY_WIDTH - value.width : 0, top: 0 });
  return block;
}

/** Splits a column of text between its lines into the bodies of consecutive sheets. */
export function paginateColumn(column: GreyImage): GreyImage[] {
  return splitAtBlankRows(column, BODY_HEIGHT);
}

/** Returns the bilevel fax page of a sheet with `body` inside its margins. */
export async function renderSheet(body: GreyImage, rotation: Rotation): Promise<GreyImage> {
  const sheet = createGreyImage(SHEET_SIZE, WHITE);
  pasteImage(sheet, body, { left: MARGIN, top: MARGIN });
  const { unrotatedSize, quarterTurns } = planPlacement(sheet.width / sheet.height, rotation);
  const content = rotateImage(await resampleImage(sheet, unrotatedSize), quarterTurns);
  return thresholdGraphics(placeOnPage(content));
}

import sharp from 'sharp';

import { type EncodedPage, encodePage } from '@/functions/src/rendering/encoded-page';
import { readGreyImage } from '@/functions/src/rendering/sharp-images';
import {
  BODY_WIDTH,
  createRule,
  createSpacer,
  renderSheet,
  stackBlocks,
} from '@/functions/src/rendering/text/sheet';
import { type TextStyle, renderTextBlock } from '@/functions/src/rendering/text/text-block';
import { pasteImage } from '@/imaging/document/regions';
import type { GreyImage } from '@/imaging/image';

import type { PageBlock, SampleDocument } from './sample-documents';

/** The edges of a table's columns, as fractions of the body's width from its start. */
const COLUMN_EDGES = [0, 0.43, 0.62, 0.81, 1];
const ROW_HEIGHT_MM = 11;
const ROW_TEXT_TOP = 20;
const SIGNATURE_PATH =
  'M20 130C90 0 150 10 110 100S30 170 130 90C170 60 160 140 200 100S230 70 240 110 290 60 320 100M60 150L400 110';

async function drawTableRow(cells: string[], style: TextStyle): Promise<GreyImage> {
  const row = createSpacer(ROW_HEIGHT_MM);
  for (const [index, text] of cells.entries()) {
    if (text === '') continue;
    const [start, end] = COLUMN_EDGES.slice(index).map((edge) => Math.round(edge * BODY_WIDTH));
    const cell = await renderTextBlock(text, { ...style, width: end - start });
    const left = style.direction === 'rtl' ? BODY_WIDTH - end : start;
    pasteImage(row, cell, { left, top: ROW_TEXT_TOP });
  }
  return stackBlocks([row, createRule(style.isBold ? 0.6 : 0.25)]);
}

function drawSignature({ direction }: TextStyle): Promise<GreyImage> {
  const left = direction === 'rtl' ? BODY_WIDTH - 420 : 0;
  const svg = `<svg width="${BODY_WIDTH}" height="180"><rect width="100%" height="100%" fill="white"/>
    <path transform="translate(${left})" d="${SIGNATURE_PATH}" fill="none" stroke="black" stroke-width="5"/></svg>`;
  return readGreyImage(sharp(Buffer.from(svg)).removeAlpha());
}

function drawBlock(block: PageBlock, style: TextStyle): (GreyImage | Promise<GreyImage>)[] {
  switch (block.kind) {
    case 'letterhead':
      return [
        renderTextBlock(block.name, { ...style, sizePt: 24, isBold: true }),
        renderTextBlock(block.address, { ...style, sizePt: 10 }),
        createSpacer(3),
        createRule(1),
      ];
    case 'heading':
      return [renderTextBlock(block.text, { ...style, sizePt: 16, isBold: true })];
    case 'paragraph':
      return [renderTextBlock(block.text, style)];
    case 'table':
      return block.rows.map((cells, index) =>
        drawTableRow(cells, { ...style, isBold: index === 0 || index === block.rows.length - 1 }),
      );
    case 'fields':
      return block.labels.flatMap((label) => [
        renderTextBlock(label, { ...style, sizePt: 10, isBold: true }),
        createSpacer(10),
        createRule(0.3),
        createSpacer(3),
      ]);
    case 'signature':
      return [drawSignature(style), renderTextBlock(block.role, style)];
  }
}

/** Lays out a sample with the server's own text renderer. */
export function drawPages({ direction, pages }: SampleDocument): Promise<EncodedPage[]> {
  const style = { sizePt: 12, width: BODY_WIDTH, direction };
  return Promise.all(
    pages.map(async (blocks) => {
      const images = blocks.flatMap((block) => [...drawBlock(block, style), createSpacer(7)]);
      return encodePage(await renderSheet(stackBlocks(await Promise.all(images)), 0));
    }),
  );
}

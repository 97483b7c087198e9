import { FAX_PAGE_ASPECT_RATIO } from '@/domain/fax-page';
import type { Language } from '@/domain/models/primitives';
import { pasteImage } from '@/imaging/document/regions';
import { BLACK, type GreyImage, WHITE, createGreyImage } from '@/imaging/image';
import { fitSize } from '@/imaging/resize';

import { decodePage, resampleImage } from '../sharp-images';
import {
  BODY_HEIGHT,
  BODY_WIDTH,
  DIRECTION_BY_LANGUAGE,
  type LabelledRow,
  convertMmToPixels,
  createRule,
  createSpacer,
  paginateColumn,
  renderLabelledRow,
  stackBlocks,
} from './sheet';
import { type TextDirection, renderTextBlock } from './text-block';

export interface ReportSection {
  heading?: string;
  rows: LabelledRow[];
}

export interface Report {
  language: Language;
  title: string;
  sections: ReportSection[];
}

const SECTION_GAP_MM = 5;
const FRAME_THICKNESS = 2;
const MIN_PAGE_IMAGE_HEIGHT = convertMmToPixels(100);

/** Returns the blocks of a section. A page may break between any two of them. */
async function renderSection(
  { heading, rows }: ReportSection,
  direction: TextDirection,
): Promise<GreyImage[]> {
  const headingBlocks = [createSpacer(SECTION_GAP_MM)];
  if (heading) {
    const style = { sizePt: 12, width: BODY_WIDTH, isBold: true, direction };
    headingBlocks.push(await renderTextBlock(heading, style), createRule(0.25), createSpacer(1.5));
  }
  const rowBlocks: GreyImage[] = [];
  for (const row of rows) {
    rowBlocks.push(await renderLabelledRow(row, { sizePt: 10, labelWidthMm: 40, direction }));
  }
  return [stackBlocks([...headingBlocks, ...rowBlocks.slice(0, 1)]), ...rowBlocks.slice(1)];
}

/** Returns a block of `height` rows that holds a framed, reduced copy of a fax page. */
async function renderPageImage(data: Uint8Array, height: number): Promise<GreyImage> {
  const top = convertMmToPixels(SECTION_GAP_MM);
  const frameSize = fitSize(FAX_PAGE_ASPECT_RATIO, { width: BODY_WIDTH, height: height - top });
  const page = await resampleImage(await decodePage(data), {
    width: frameSize.width - 2 * FRAME_THICKNESS,
    height: frameSize.height - 2 * FRAME_THICKNESS,
  });
  const frame = createGreyImage(frameSize, BLACK);
  pasteImage(frame, page, { left: FRAME_THICKNESS, top: FRAME_THICKNESS });
  const block = createGreyImage({ width: BODY_WIDTH, height }, WHITE);
  pasteImage(block, frame, { left: Math.floor((BODY_WIDTH - frame.width) / 2), top });
  return block;
}

/** Yields the body of each sheet of a report. The fax's first page fills the space at its end. */
export async function* flowReport(
  report: Report,
  firstPageData: Uint8Array,
): AsyncGenerator<GreyImage> {
  const direction = DIRECTION_BY_LANGUAGE[report.language];
  const titleStyle = { sizePt: 22, width: BODY_WIDTH, isBold: true, direction };
  let blocks = [await renderTextBlock(report.title, titleStyle), createRule(0.75)];
  const getFreeHeight = (): number =>
    blocks.reduce((height, block) => height - block.height, BODY_HEIGHT);

  for (const section of report.sections) {
    for (const block of (await renderSection(section, direction)).flatMap(paginateColumn)) {
      if (block.height > getFreeHeight()) {
        yield stackBlocks(blocks);
        blocks = [];
      }
      blocks.push(block);
    }
  }
  if (getFreeHeight() < MIN_PAGE_IMAGE_HEIGHT) {
    yield stackBlocks(blocks);
    blocks = [];
  }
  yield stackBlocks([...blocks, await renderPageImage(firstPageData, getFreeHeight())]);
}

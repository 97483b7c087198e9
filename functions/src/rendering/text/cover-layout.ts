import type { Language } from '@/domain/models/primitives';
import { type GreyImage } from '@/imaging/image';
import { fitSize } from '@/imaging/resize';

import { resampleImage } from '../sharp-images';
import { formatNumber } from './format-number';
import {
  BODY_HEIGHT,
  BODY_WIDTH,
  DIRECTION_BY_LANGUAGE,
  type LabelledRow,
  createRule,
  createSpacer,
  renderLabelledRow,
  stackBlocks,
} from './sheet';
import { renderTextBlock, splitParagraphs } from './text-block';

export interface Cover {
  language: Language;
  senderName: string;
  senderNumber: string | null;
  recipients: string[];
  totalPageCount: number;
  text: string;
}

const LABELS = {
  en: {
    title: 'Fax',
    to: 'To',
    from: 'From',
    replyTo: 'Reply to',
    pages: 'Pages',
    withCover: 'including this cover',
    separator: ', ',
  },
  fa: {
    title: 'فکس',
    to: 'گیرنده',
    from: 'فرستنده',
    replyTo: 'شمارهٔ پاسخ',
    pages: 'تعداد صفحه',
    withCover: 'با احتساب این برگ',
    separator: '، ',
  },
} satisfies Record<Language, Record<string, string>>;

const MESSAGE_SIZES_PT = [13, 11, 9];
/** More lines than this fit at none of the sizes. */
const MAX_MESSAGE_LINE_COUNT = 40;
const MAX_SENDER_NAME_LENGTH = 120;

function listRows(cover: Cover): LabelledRow[] {
  const labels = LABELS[cover.language];
  const pageCount = cover.totalPageCount.toLocaleString(cover.language);
  const rows = [
    { label: labels.to, value: cover.recipients.map(formatNumber).join(labels.separator) },
    {
      label: labels.from,
      value: splitParagraphs(cover.senderName.slice(0, MAX_SENDER_NAME_LENGTH)).join(' '),
    },
    { label: labels.replyTo, value: cover.senderNumber ? formatNumber(cover.senderNumber) : '' },
    { label: labels.pages, value: `${pageCount} (${labels.withCover})` },
  ];
  return rows.filter((row) => row.value !== '');
}

async function renderHeader(cover: Cover): Promise<GreyImage> {
  const direction = DIRECTION_BY_LANGUAGE[cover.language];
  const titleStyle = { sizePt: 44, width: BODY_WIDTH, isBold: true, direction };
  const blocks = [await renderTextBlock(LABELS[cover.language].title, titleStyle), createRule(1)];
  for (const row of listRows(cover)) {
    const rowBlock = await renderLabelledRow(row, { sizePt: 13, labelWidthMm: 30, direction });
    blocks.push(createSpacer(3), rowBlock, createSpacer(3), createRule(0.25));
  }
  return stackBlocks([...blocks, createSpacer(10)]);
}

/** Tries smaller type, then gives up the line breaks, and only then scales the message down. */
async function renderMessage(text: string, maxHeight: number): Promise<GreyImage> {
  const paragraphs = splitParagraphs(text.trim());
  for (const sizePt of paragraphs.length <= MAX_MESSAGE_LINE_COUNT ? MESSAGE_SIZES_PT : []) {
    const block = await renderTextBlock(paragraphs.join('\n'), { sizePt, width: BODY_WIDTH });
    if (block.height <= maxHeight) return block;
  }
  const block = await renderTextBlock(paragraphs.filter(Boolean).join(' / '), {
    sizePt: 11,
    width: BODY_WIDTH,
  });
  if (block.height <= maxHeight) return block;
  return resampleImage(block, fitSize(block.width / block.height, { ...block, height: maxHeight }));
}

/** Returns the body of the cover sheet, which always fits on one page. */
export async function layOutCover(cover: Cover): Promise<GreyImage> {
  const header = await renderHeader(cover);
  return stackBlocks([header, await renderMessage(cover.text, BODY_HEIGHT - header.height)]);
}

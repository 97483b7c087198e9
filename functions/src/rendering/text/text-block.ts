import sharp from 'sharp';

import { FAX_DPI_X } from '@/domain/fax-page';
import { sliceRows } from '@/imaging/document/regions';
import type { GreyImage } from '@/imaging/image';

import { readGreyImage } from '../sharp-images';

const FONT_FILES = [
  '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
  '@expo-google-fonts/vazirmatn/400Regular/Vazirmatn_400Regular.ttf',
  '@expo-google-fonts/vazirmatn/700Bold/Vazirmatn_700Bold.ttf',
];
const FONT_FAMILIES = 'Inter,Vazirmatn';
const PIXELS_PER_POINT = FAX_DPI_X / 72;
const PANGO_UNITS_PER_PIXEL = 1024;
const LINE_HEIGHT_EM = 1.6;
/** The distance from the middle of a line of Inter down to its baseline. */
const BASELINE_OFFSET_EM = 0.36;

const DIRECTION_MARKS = { ltr: '\u200e', rtl: '\u200f' };
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_ISOLATE = '\u2069';

export type TextDirection = keyof typeof DIRECTION_MARKS;

export interface TextStyle {
  sizePt: number;
  /** In pixels. Longer lines wrap. */
  width: number;
  isBold?: boolean;
  /** The side that lines start from. By default each paragraph follows its own first letter. */
  direction?: TextDirection;
}

let fontRegistration: Promise<void> | null = null;

/** sharp takes one font file a call, and keeps it for the life of the process. */
async function registerFonts(): Promise<void> {
  for (const fontFile of FONT_FILES) {
    await sharp({ text: { text: '_', font: FONT_FAMILIES, fontfile: require.resolve(fontFile) } })
      .raw()
      .toBuffer();
  }
}

/** Splits at every kind of line break, and drops the characters that markup cannot hold. */
export function splitParagraphs(text: string): string[] {
  return text
    .split(/\r\n|[\n\v\f\r\u0085\u2028\u2029]/)
    .map((paragraph) => paragraph.replace(/(?!\t)[\p{Cc}\p{Cs}\p{Noncharacter_Code_Point}]/gu, ''));
}

function createParagraphMarkup(paragraph: string, direction: TextDirection | undefined): string {
  const escaped = paragraph.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
  return direction
    ? `${DIRECTION_MARKS[direction]}${FIRST_STRONG_ISOLATE}${escaped}${POP_ISOLATE}`
    : escaped;
}

/** Renders plain text in square pixels at FAX_DPI_X, with shaping and bidirectional ordering. */
export async function renderTextBlock(text: string, style: TextStyle): Promise<GreyImage> {
  await (fontRegistration ??= registerFonts());
  const fontSize = Math.round(style.sizePt * PIXELS_PER_POINT);
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_EM);
  // sharp crops text to its ink, which would lose indents, blank lines and alignment. Lines with
  // an underscore at the top left, top right and bottom pin the edges, and are cut off afterwards.
  const lines = [
    `${DIRECTION_MARKS.ltr}_`,
    `${DIRECTION_MARKS.rtl}_`,
    `${DIRECTION_MARKS.ltr} `,
    ...splitParagraphs(text).map((paragraph) => createParagraphMarkup(paragraph, style.direction)),
    `${DIRECTION_MARKS.ltr}_`,
  ];
  const pipeline = sharp({
    text: {
      text: `<span line_height="${lineHeight * PANGO_UNITS_PER_PIXEL}">${lines.join('\n')}</span>`,
      font: `${FONT_FAMILIES} ${style.isBold ? 'Bold ' : ''}${fontSize}px`,
      width: style.width,
      wrap: 'word-char',
    },
  });
  const image = await readGreyImage(pipeline.negate());
  const baseline = Math.round(lineHeight / 2 + fontSize * BASELINE_OFFSET_EM);
  return sliceRows(image, 3 * lineHeight - baseline, image.height - baseline);
}

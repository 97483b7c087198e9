import { countBlackPixels } from '@/imaging/document/regions';
import type { GreyImage } from '@/imaging/image';
import { countDifferentPixels, countInk, findInkBounds } from '@/test/support/page-inspection';
import { createTestRenderer } from '@/test/support/source-renderer';

import { decodePage } from '../sharp-images';
import type { Cover } from './cover-layout';

const renderer = createTestRenderer();
afterAll(() => renderer.close());

const MIXED_TEXT = 'مبلغ 12500 ریال، فاکتور ۴۰۷';
/** The same words and numbers from left to right, each isolated so that nothing reorders them. */
const MIXED_TEXT_IN_VISUAL_ORDER = `\u200e${['۴۰۷', 'فاکتور', 'ریال،', '12500', 'مبلغ'].map((word) => `\u2068${word}\u2069`).join(' ')}`;
const COVER: Cover = {
  language: 'fa',
  senderName: 'Test User',
  senderNumber: '+982144000001',
  recipients: ['+982188776655'],
  totalPageCount: 2,
  text: '',
};

const renderText = (text: string, firstPageIndex = 0) =>
  renderer.runTask('renderText', [text, { rotation: 0, firstPageIndex, pageLimit: 3 }]);
const drawText = async (text: string) => decodePage((await renderText(text)).pages[0].data);
const drawCover = async (changes: Partial<Cover>) =>
  decodePage((await renderer.runTask('renderCover', [{ ...COVER, ...changes }, 0])).data);

/** Returns the widths of the runs of inked columns below `top`, a fraction of the page. */
function measureShapeWidths(page: GreyImage, top = 0) {
  const bounds = findInkBounds(page, [0, top, 1, 1]);
  const columns = Array.from({ length: bounds.width }, (_, x) =>
    countBlackPixels(page, { ...bounds, left: bounds.left + x, width: 1 }) > 0 ? '#' : ' ',
  );
  return columns
    .join('')
    .split(/ +/)
    .map((shape) => shape.length);
}

test('Persian letters are joined', async () => {
  expect(measureShapeWidths(await drawText('مبلغ'))).toHaveLength(1);
});

test.each([
  ['a text page', drawText, 0],
  ['a cover', (text: string) => drawCover({ text }), 0.37],
])('mixed text keeps its words and numbers in order on %s', async (_, draw, top) => {
  const expectedWidths = measureShapeWidths(await draw(MIXED_TEXT_IN_VISUAL_ORDER), top);
  const widths = measureShapeWidths(await draw(MIXED_TEXT), top);
  expect(widths.length).toBeGreaterThan(10);
  expect(widths).toEqual(expectedWidths);
});

test('each paragraph starts on the side of its own script', async () => {
  expect(countInk(await drawText('سلام'), [0, 0, 0.8, 1])).toBe(0);
  expect(countInk(await drawText('Hello'), [0.2, 0, 1, 1])).toBe(0);
});

test.each([
  ['<b>x</b>', 8],
  ['&amp;', 5],
])('the markup %s is drawn as %i characters', async (text, characterCount) => {
  expect(measureShapeWidths(await drawText(text))).toHaveLength(characterCount);
});

test('control characters are dropped', async () => {
  expect(countDifferentPixels(await drawText('a\u0000\u001b\ud800b'), await drawText('ab'))).toBe(
    0,
  );
});

test('text flows over pages without losing a line', async () => {
  const { sourcePageCount, pages } = await renderText('H\n'.repeat(100));
  let lineCount = 0;
  for (const { data } of pages) {
    const page = await decodePage(data);
    const hasInk = (top: number) =>
      countBlackPixels(page, { left: 0, top, width: 300, height: 1 }) > 0;
    for (let y = 1; y < page.height; y++) if (hasInk(y) && !hasInk(y - 1)) lineCount++;
  }
  expect([sourcePageCount, lineCount]).toEqual([3, 100]);
});

test('a word longer than a line wraps inside the margins', async () => {
  const page = await drawText('W'.repeat(500));
  expect(findInkBounds(page).height).toBeGreaterThan(500);
  expect(countInk(page, [0.91, 0, 1, 1])).toBe(0);
});

test('text of more than 50 pages is refused', async () => {
  await expect(renderText('a\n'.repeat(25_000))).rejects.toMatchObject({ code: 'too_many_pages' });
});

test('the fullest cover stays above its bottom margin', async () => {
  const page = await drawCover({
    senderName: 'W'.repeat(300),
    recipients: Array(20).fill('+982188776655'),
    text: 'W\n'.repeat(500),
  });
  expect(countInk(page, [0, 0.6, 1, 0.94])).toBeGreaterThan(0);
  expect(countInk(page, [0, 0.94, 1, 1])).toBe(0);
});

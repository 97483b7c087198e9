import sharp from 'sharp';

import { readFixture } from '@/test/support/documents';
import {
  INTACT_SHEET,
  countDifferentPixels,
  countInk,
  describeFixtureSheet,
  measureInkAspectRatio,
} from '@/test/support/page-inspection';
import { drawShapes } from '@/test/support/page-samples';
import { createTestRenderer } from '@/test/support/source-renderer';

import { renderReceivedTiff } from './render-received-tiff';
import { decodePage, readGreyImage } from './sharp-images';
import { createSourceFile } from './source-file';

const renderer = createTestRenderer();
afterAll(() => renderer.close());

const renderTiff = (bytes: Uint8Array) =>
  renderReceivedTiff(renderer, createSourceFile('tiff', [bytes]));

async function createTiff([width, height]: number[], [dpiX, dpiY]: number[], shapes: string) {
  const drawing = await drawShapes(width, height, shapes)
    .flatten({ background: 'white' })
    .threshold()
    .toBuffer();
  return sharp(drawing)
    .toColourspace('b-w')
    .tiff({ compression: 'ccittfax4', bitdepth: 1, xres: dpiX / 25.4, yres: dpiY / 25.4 })
    .toBuffer();
}

test.each([
  'fine-g4.tif',
  'g3-2d-reversed-bits-strips.tif',
  'min-is-black.tif',
  'standard-204x98-g3.tif',
])('%s has three pages at their true proportions', async (name) => {
  const { pages, isTruncated } = await renderTiff(readFixture(`received/${name}`));
  expect([pages.length, isTruncated]).toEqual([3, false]);
  expect(describeFixtureSheet(await decodePage(pages[2].data))).toEqual(INTACT_SHEET);
});

test('a fine-mode page keeps every pixel', async () => {
  const tiff = readFixture('received/fine-g4.tif');
  const page = await decodePage((await renderTiff(tiff)).pages[0].data);
  expect(countDifferentPixels(page, await readGreyImage(sharp(tiff)))).toBe(0);
});

test.each([
  ['superfine', 1728, 4572, 391],
  ['B4', 2048, 2810, 196],
  ['legal', 1728, 2744, 196],
])('a full %s page fits one page at its true proportions', async (_, width, height, dpiY) => {
  const frame = `<rect width="${width}" height="${height}" fill="none" stroke="black" stroke-width="16"/>`;
  const { pages } = await renderTiff(await createTiff([width, height], [204, dpiY], frame));
  expect(pages).toHaveLength(1);
  expect(measureInkAspectRatio(await decodePage(pages[0].data))).toBeCloseTo(
    width / 204 / (height / dpiY),
    2,
  );
});

test('a very long page is split without losing a pixel', async () => {
  const { pages } = await renderTiff(
    await createTiff([1728, 6000], [204, 196], '<rect width="10" height="6000"/>'),
  );
  const images = await Promise.all(pages.map((page) => decodePage(page.data)));
  expect(images.map((image) => countInk(image))).toEqual([22_920, 22_920, 14_160]);
});

test.each([
  ['pixel data', 'fine-g4.tif', 1500],
  ['directory', 'min-is-black.tif', 300],
])(
  'whole pages are kept when the file ends inside the last %s',
  async (_, name, missingByteCount) => {
    const { pages, isTruncated } = await renderTiff(
      readFixture(`received/${name}`).subarray(0, -missingByteCount),
    );
    expect([pages.length, isTruncated]).toEqual([2, true]);
  },
);

test('a page with line noise is kept', async () => {
  const tiff = readFixture('received/standard-204x98-g3.tif').fill(0x55, 2000, 2006);
  const { pages } = await renderTiff(tiff);
  expect(pages).toHaveLength(3);
  expect(describeFixtureSheet(await decodePage(pages[0].data))).toEqual(INTACT_SHEET);
});

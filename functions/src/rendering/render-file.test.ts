import { PageSizes, rgb } from '@cantoo/pdf-lib';
import sharp from 'sharp';

import type { Rotation } from '@/domain/models/primitives';
import { readFixture } from '@/test/support/documents';
import { convertAttachment } from '@/test/support/page-conversion';
import {
  type Area,
  INTACT_SHEET,
  countInk,
  describeFixtureSheet,
  findInkBounds,
  measureInkAspectRatio,
  measureInkShare,
} from '@/test/support/page-inspection';
import { createPdf, drawShapes } from '@/test/support/page-samples';
import { createTestRenderer } from '@/test/support/source-renderer';

import { decodePage } from './sharp-images';

const renderer = createTestRenderer();
afterAll(() => renderer.close());

async function renderOnlyPage(bytes: Uint8Array, rotation: Rotation = 0) {
  const pages = await convertAttachment(renderer, bytes, { rotation });
  expect(pages).toHaveLength(1);
  return decodePage(pages[0].data);
}

describe('files as people save them', () => {
  test.each([
    ['cut-short.pdf', 'file_damaged', {}],
    ['empty.pdf', 'file_empty', {}],
    ['text-named-as.pdf', 'file_unsupported', {}],
    ['needs-password.pdf', 'file_password_protected', {}],
    ['phone-photo.heic', 'file_unsupported', { fileType: 'HEIC' }],
    ['fifty-one-pages.pdf', 'too_many_pages', { pageCount: 51, maxPageCount: 50 }],
  ])('refuses %s with %s', async (name, code, details) => {
    await expect(convertAttachment(renderer, readFixture(`awkward/${name}`))).rejects.toMatchObject(
      { code, details },
    );
  });

  test.each([
    'cmyk.jpg',
    'exif-3.JPG',
    'exif-6.jpg',
    'owner-locked.pdf',
    'png-named-as.jpg',
    'poster-size-page.pdf',
    'transparent.png',
    'نامه (۱).jpeg',
  ])('renders %s whole and upright', async (name) => {
    const page = await renderOnlyPage(readFixture(`awkward/${name}`));
    expect(describeFixtureSheet(page)).toEqual(INTACT_SHEET);
  });

  test('renders a 50-megapixel photo whole and at its own proportions', async () => {
    const page = await renderOnlyPage(readFixture('awkward/fifty-megapixel.jpg'));
    expect(describeFixtureSheet(page).cornerWordCount).toBe(4);
    // The fixture is stretched to 3:4, so its circle is 1254 x 1183 pixels.
    expect(measureInkAspectRatio(page, [0, 0.55, 1, 0.85])).toBeCloseTo(1254 / 1183, 1.7);
  });

  test.each([
    ['mixed-sizes.pdf', 4],
    ['fifty-pages.pdf', 50],
  ])('renders %s as %i pages', async (name, pageCount) => {
    const pages = await convertAttachment(renderer, readFixture(`awkward/${name}`));
    expect(pages.map((page) => page.isBlank)).toEqual(Array(pageCount).fill(false));
  });

  test('draws the value of a form field that has no appearance', async () => {
    const page = await renderOnlyPage(readFixture('awkward/filled-form-no-appearance.pdf'));
    const fieldInterior: Area = [0.16, 0.31, 0.35, 0.325];
    expect(measureInkShare(page, fieldInterior)).toBeGreaterThan(0.1);
  });

  test('refuses a PDF whose last incremental update is cut off', async () => {
    const bytes = Buffer.concat([await createPdf(() => {}), Buffer.from('\n9 0 obj\n<< /V (48')]);
    await expect(convertAttachment(renderer, bytes)).rejects.toMatchObject({
      code: 'file_damaged',
    });
  });

  test.each([
    [true, ''],
    [false, 'a'],
  ])('isBlank is %s for the text "%s"', async (isBlank, text) => {
    const pdf = await createPdf((page) => page.drawText(text, { x: 99, y: 99, size: 9 }));
    expect(await convertAttachment(renderer, pdf)).toMatchObject([{ isBlank }]);
  });
});

describe('geometry', () => {
  // Where a camera stores the corner that belongs at the top left.
  test.each([
    [1, 0, 0],
    [2, 1, 0],
    [3, 1, 1],
    [4, 0, 1],
    [5, 0, 0],
    [6, 0, 1],
    [7, 1, 1],
    [8, 1, 0],
  ])('EXIF orientation %i gives the same upright page', async (orientation, cornerX, cornerY) => {
    const [width, height] = orientation <= 4 ? [210, 297] : [297, 210];
    const mark = `<circle cx="${cornerX * width}" cy="${cornerY * height}" r="40"/>`;
    const photo = drawShapes(width, height, mark).flatten({ background: 'white' });
    const page = await renderOnlyPage(await photo.withMetadata({ orientation }).jpeg().toBuffer());
    expect(countInk(page, [0, 0, 0.25, 0.25]) / countInk(page)).toBe(1);
  });

  test.each<[string, [number, number]]>([
    ['letter', PageSizes.Letter],
    ['legal', PageSizes.Legal],
    ['A3', PageSizes.A3],
    ['landscape', [842, 595]],
  ])('a %s page fits inside A4 at its true proportions', async (_, [width, height]) => {
    const pdf = await createPdf(
      (page) => page.drawRectangle({ width, height, borderWidth: 6, borderColor: rgb(0, 0, 0) }),
      [width, height],
    );
    const page = await renderOnlyPage(pdf);
    expect(measureInkAspectRatio(page)).toBeCloseTo(Math.min(width / height, height / width), 2);
    // Both pairs of opposite borders arrived.
    expect(findInkBounds(page, [0, 0.4, 1, 0.6]).width).toBe(findInkBounds(page).width);
    expect(findInkBounds(page, [0.4, 0, 0.6, 1]).height).toBe(findInkBounds(page).height);
  });

  test.each<[Rotation, Area]>([
    [90, [0.5, 0, 1, 0.5]],
    [180, [0.5, 0.5, 1, 1]],
    [270, [0, 0.5, 0.5, 1]],
  ])('rotation %i turns the page clockwise', async (rotation, expectedArea) => {
    const pdf = await createPdf((page) => page.drawCircle({ x: 99, y: 740, size: 80 }));
    const page = await renderOnlyPage(pdf, rotation);
    expect(countInk(page, expectedArea) / countInk(page)).toBe(1);
    expect(measureInkAspectRatio(page)).toBeCloseTo(1, 1.7);
  });
});

describe('colour', () => {
  const TEXT_AREA: Area = [0.12, 0.47, 0.8, 0.52];

  async function measureTextInk(fill: string, ink: string) {
    const parseColour = (hex: string) => {
      const [red, green, blue] = Buffer.from(hex, 'hex');
      return rgb(red / 255, green / 255, blue / 255);
    };
    const pdf = await createPdf((page) => {
      page.drawRectangle({ x: 50, y: 395, width: 500, height: 60, color: parseColour(fill) });
      page.drawText('Invoice total 1,284.50 due on Thursday', {
        x: 90,
        y: 420,
        size: 16,
        color: parseColour(ink),
      });
    });
    return measureInkShare(await renderOnlyPage(pdf), TEXT_AREA);
  }

  let plainTextInk: number;
  beforeAll(async () => {
    plainTextInk = await measureTextInk('ffffff', '000000');
  });

  test.each([
    ['ffffff', 'c0c0c0'],
    ['ffffff', '80c0ff'],
    ['ffff00', '000000'],
    ['b0b0b0', '000000'],
    ['ff0000', '000000'],
  ])('on a fill of #%s, #%s text becomes black on white', async (fill, ink) => {
    expect(Math.abs((await measureTextInk(fill, ink)) / plainTextInk - 1)).toBeLessThan(0.2);
  });

  test.each(['000080', '5b9bd5', 'bfbfbf'])(
    'white text on #%s becomes white on black',
    async (fill) => {
      const whiteShare = 1 - (await measureTextInk(fill, 'ffffff'));
      expect(Math.abs(whiteShare / plainTextInk - 1)).toBeLessThan(0.2);
    },
  );
});

describe('continuous tone', () => {
  test('a photo of shadowed paper comes out white, with its print', async () => {
    const shadow = `<linearGradient id="g" x2="1" y2="1"><stop stop-color="#dcb"/><stop offset="1" stop-color="#654"/></linearGradient>
      <rect width="1240" height="1754" fill="url(#g)"/>`;
    const print = await sharp(readFixture('awkward/transparent.png'))
      .resize(1240, 1754, { fit: 'fill' })
      .toBuffer();
    const photo = drawShapes(1240, 1754, shadow).composite([{ input: print }]);
    const page = await renderOnlyPage(await photo.jpeg().toBuffer());
    expect(describeFixtureSheet(page)).toEqual(INTACT_SHEET);
  });

  test('a photograph in a PDF keeps its mid-tones', async () => {
    const texture = `<filter id="f"><feTurbulence type="fractalNoise" baseFrequency="0.02" numOctaves="3"/></filter>
      <rect width="400" height="400" fill="#444"/><rect width="400" height="400" filter="url(#f)"/>`;
    const photograph = new Uint8Array(await drawShapes(400, 400, texture).jpeg().toBuffer());
    const pdf = await createPdf(async (page) =>
      page.drawImage(await page.doc.embedJpg(photograph), {
        x: 150,
        y: 270,
        width: 300,
        height: 300,
      }),
    );
    const page = await renderOnlyPage(pdf);
    const inkShares = [0.3, 0.4, 0.5, 0.6].map((x) =>
      measureInkShare(page, [x, 0.5, x + 0.01, 0.51]),
    );
    expect(Math.min(...inkShares)).toBeGreaterThan(0.02);
    expect(Math.max(...inkShares)).toBeLessThan(0.98);
  });
});

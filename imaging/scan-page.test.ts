import fc from 'fast-check';

import { encodeGroup4 } from '@/functions/src/rendering/formats/group4-encoder';
import {
  A4_BOX,
  PROPERTY_OPTIONS,
  blurShape,
  drawBox,
  drawPrint,
  greyImageArbitrary,
  measureInkShare,
  renderSheetPhoto,
} from '@/test/support/synthetic-photos';

import { mapLevels } from './image';
import { findRegions } from './regions';
import { scanPage } from './scan-page';

const TAN = '#d8bc90';
const RIGHT_HALF_SHADOW = blurShape(
  drawBox({ left: 105, top: -20, width: 125, height: 337 }, 'black', 0.5),
  '2',
);
const BODY_BOX = { left: 20, top: 20, width: 170, height: 60 };
const PEN_BOX = { ...BODY_BOX, top: 100, height: 18 };
const STAMP_BOX = { ...BODY_BOX, top: 140, height: 18 };
const LOWER_BOX = { left: 30, top: 190, width: 150, height: 70 };
const BODY = drawPrint(BODY_BOX);
const SIGNED_LETTER = [
  BODY,
  drawPrint(PEN_BOX, '#3450b4'),
  drawPrint(STAMP_BOX, '#d05a50'),
  RIGHT_HALF_SHADOW,
];

function scanWholePhoto(photo, filter, darkness = 0) {
  return scanPage(photo, { corners: null, size: photo, filter, darkness });
}

/** Returns the Dice overlap, from 0 to 1, of the ink in the rows of `box` with perfect print. */
async function measurePrintMatch(page, box) {
  const expected = await renderSheetPhoto('white', [drawPrint(box, 'black')], { noise: 0 });
  const shared = {
    ...page,
    pixels: page.pixels.map((level, index) => level | expected.pixels[index]),
  };
  return (
    (2 * measureInkShare(shared, box)) /
    (measureInkShare(page, box) + measureInkShare(expected, box))
  );
}

function countMarks(page) {
  return findRegions(mapLevels(page, (level) => (level === 0 ? 1 : 0))).length;
}

describe.each(['black_and_white', 'grey'])('scanPage with the %s filter', (filter) => {
  const scanSheet = async (paper, shapes, camera) =>
    scanWholePhoto(await renderSheetPhoto(paper, shapes, camera), filter);

  describe('on tan paper, half in shadow', () => {
    let page;
    beforeAll(async () => {
      page = await scanSheet(TAN, SIGNED_LETTER);
    });

    it("whitens the paper, across the shadow's edge too", () => {
      expect(measureInkShare(page, { ...A4_BOX, top: 165, height: 132 })).toBe(0);
    });

    it.each([
      ['print', BODY_BOX],
      ['blue pen', PEN_BOX],
      ['a red stamp', STAMP_BOX],
    ])('keeps %s legible', async (_, box) => {
      expect(await measurePrintMatch(page, box)).toBeGreaterThan(0.85);
    });
  });

  it('keeps pencil on a page of black print', async () => {
    const page = await scanSheet('#eee', [BODY, drawPrint(PEN_BOX, '#bbb')]);
    expect(await measurePrintMatch(page, PEN_BOX)).toBeGreaterThan(0.85);
  });

  it('keeps the three dots under a Persian letter apart', async () => {
    const letter = '<path d="M100 200v2h5v-2" fill="none" stroke="#222" stroke-width="0.5"/>';
    const dots = [
      [102, 203],
      [103, 203],
      [102.5, 204],
    ].map(([x, y]) => `<circle cx="${x}" cy="${y}" r="0.25" fill="#555"/>`);
    expect(countMarks(await scanSheet(TAN, [letter, ...dots]))).toBe(4);
  });

  it.each([
    ['inside the page', LOWER_BOX],
    ['that runs off the page', { ...A4_BOX, top: 257, height: 40 }],
  ])('keeps a solid fill %s black', async (_, box) => {
    const page = await scanSheet('#ddd', [BODY, drawBox(box, '#222')]);
    expect(measureInkShare(page, box)).toBeGreaterThan(0.99);
  });

  it('keeps white print on a solid fill', async () => {
    const printBox = { left: 40, top: 200, width: 130, height: 48 };
    const page = await scanSheet('#ddd', [drawBox(LOWER_BOX, '#123'), drawPrint(printBox, '#ddd')]);
    expect(
      await measurePrintMatch(
        mapLevels(page, (level) => 255 - level),
        printBox,
      ),
    ).toBeGreaterThan(0.8);
  });

  it('does not black out a shaded table row', async () => {
    const rowBox = { ...PEN_BOX, height: 6 };
    const page = await scanSheet('#eee', [BODY, drawBox(rowBox, '#c4c4c4')]);
    expect(measureInkShare(page, rowBox)).toBeLessThan(0.2);
  });

  it('does not take a deep, hard shadow over print for a fill', async () => {
    const page = await scanSheet('#eee', [
      BODY,
      drawBox({ left: 0, top: 0, width: 90, height: 120 }, 'black', 0.7),
    ]);
    expect(await measurePrintMatch(page, BODY_BOX)).toBeGreaterThan(0.85);
  });

  it('removes a shadow that a sliver of light desk surrounds', async () => {
    const shadow = drawBox({ left: 105, top: 2, width: 103, height: 293 }, 'black', 0.5);
    expect(measureInkShare(await scanSheet('#eee', [BODY, shadow]), LOWER_BOX)).toBe(0);
  });

  it('removes a sliver of dark desk along an edge', async () => {
    const page = await scanSheet('#eee', [drawBox({ ...A4_BOX, left: 209.5 }, '#222')]);
    expect(measureInkShare(page, A4_BOX)).toBe(0);
  });

  it('leaves a dim, noisy, blank sheet white', async () => {
    expect(measureInkShare(await scanSheet('#666', [], { noise: 12 }), A4_BOX)).toBe(0);
  });

  it('adds ink as darkness rises', async () => {
    const photo = await renderSheetPhoto(TAN, [BODY], { blur: 0.25 });
    const [light, normal, dark] = [-1, 0, 1].map((darkness) =>
      measureInkShare(scanWholePhoto(photo, filter, darkness), BODY_BOX),
    );
    expect(light).toBeGreaterThan(0.05);
    expect(normal).toBeGreaterThan(light);
    expect(dark).toBeGreaterThan(normal);
  });

  it('gives a preview and a full-size page the same marks', async () => {
    const preview = await scanSheet(TAN, SIGNED_LETTER, { scale: 3 });
    const page = await scanSheet(TAN, SIGNED_LETTER, { scale: 8 });
    expect(countMarks(preview)).toBe(countMarks(page));
  });

  it('returns a bilevel page of the requested size for any photo', () => {
    const length = fc.integer({ min: 1, max: 40 });
    const darknessArbitrary = fc.double({ min: -1, max: 1, noNaN: true });
    fc.assert(
      fc.property(
        greyImageArbitrary,
        length,
        length,
        darknessArbitrary,
        (photo, width, height, darkness) => {
          const page = scanPage(photo, {
            corners: null,
            size: { width, height },
            filter,
            darkness,
          });
          expect(page).toMatchObject({ width, height });
          expect(page.pixels.filter((level) => level === 0 || level === 255)).toHaveLength(
            width * height,
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('does not modify the photo', () => {
    fc.assert(
      fc.property(greyImageArbitrary, (photo) => {
        const originalPixels = photo.pixels.slice();
        scanWholePhoto(photo, filter);
        expect(photo.pixels).toEqual(originalPixels);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('the grey filter', () => {
  it('halftones the tones of a picture in order', async () => {
    const boxes = [30, 80, 130].map((left) => ({ ...LOWER_BOX, left, width: 50 }));
    const shapes = ['#aaa', '#888', '#555'].map((fill, index) => drawBox(boxes[index], fill));
    const page = scanWholePhoto(await renderSheetPhoto('#eee', shapes), 'grey');
    const shares = boxes.map((box) => measureInkShare(page, box));
    expect(shares).toEqual([0.25, 0.48, 0.8].map((share) => expect.closeTo(share, 1)));
  });

  it('costs at most twice the Group 4 bytes of black and white on a text page', async () => {
    const photo = await renderSheetPhoto(TAN, SIGNED_LETTER, { noise: 10 });
    const countBytes = (filter) => encodeGroup4(scanWholePhoto(photo, filter)).length;
    expect(countBytes('grey')).toBeLessThanOrEqual(2 * countBytes('black_and_white'));
  });
});

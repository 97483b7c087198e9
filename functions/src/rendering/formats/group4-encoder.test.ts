import fc from 'fast-check';

import { BLACK, type GreyImage, WHITE, createGreyImage } from '@/imaging/image';
import { countDifferentPixels } from '@/test/support/page-inspection';

import { FAX_PAGE_SIZE } from '../page-layout';
import { decodePage } from '../sharp-images';
import { encodeGroup4 } from './group4-encoder';

async function expectLibtiffToDecode(page: GreyImage) {
  expect(countDifferentPixels(await decodePage(encodeGroup4(page)), page)).toBe(0);
}

test.each([0, 865])('codes every white and black run length from %i', async (firstLength) => {
  const page = createGreyImage(FAX_PAGE_SIZE, WHITE);
  // The blank row between two runs forces horizontal mode.
  for (let step = 0; step <= 864; step++) {
    const rowOffset = 2 * step * page.width;
    page.pixels.fill(BLACK, rowOffset + firstLength + step, rowOffset + page.width);
  }
  await expectLibtiffToDecode(page);
});

test('any sequence of runs survives a round trip', async () => {
  const runLength = fc.oneof(
    { weight: 30, arbitrary: fc.nat(8) },
    { weight: 1, arbitrary: fc.nat(2000) },
  );
  await fc.assert(
    fc.asyncProperty(fc.array(runLength, { minLength: 5000 }), async (runLengths) => {
      const page = createGreyImage(FAX_PAGE_SIZE, WHITE);
      let offset = 0;
      for (const [index, length] of runLengths.entries()) {
        page.pixels.fill(index % 2 === 0 ? BLACK : WHITE, offset, (offset += length));
      }
      await expectLibtiffToDecode(page);
    }),
    { seed: 4, numRuns: 5 },
  );
});

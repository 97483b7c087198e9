import { type GreyImage, createGreyImage } from '../image';
import { scanPage } from '../scan-page';
import { findContinuousToneRegions } from './continuous-tone';
import { findFillsToInvert } from './fills';
import { isPhotoOfPaper } from './paper-detection';
import { halftonePhotograph } from './photograph';
import { cropImage, pasteImage } from './regions';
import { samplePixels } from './sample-grid';
import { thresholdGraphics } from './threshold-graphics';

function binarizeContinuousTone(image: GreyImage): GreyImage {
  if (!isPhotoOfPaper(image)) return halftonePhotograph(image);
  return scanPage(image, { corners: null, size: image, filter: 'black_and_white', darkness: 0 });
}

/**
 * Binarizes a rendered PDF page or an attached image. Text and graphics are thresholded, photos of
 * paper are cleaned like scans, and photographs are halftoned. Pass `output` to reuse a buffer.
 */
export function binarizeDocument(page: GreyImage, output = createGreyImage(page)): GreyImage {
  const samples = samplePixels(page);
  thresholdGraphics(page, { output });
  for (const { region, level } of findFillsToInvert(page, samples)) {
    pasteImage(
      output,
      thresholdGraphics(cropImage(page, region), { invertedLevel: level }),
      region,
    );
  }
  for (const region of findContinuousToneRegions(page, samples)) {
    pasteImage(output, binarizeContinuousTone(cropImage(page, region)), region);
  }
  return output;
}

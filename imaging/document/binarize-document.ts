import { type GreyImage, WHITE, createGreyImage } from '../image';
import { scanPage } from '../scan-page';
import { findContinuousToneRegions } from './continuous-tone';
import { findFillsToInvert } from './fills';
import { isPhotoOfPaper } from './paper-detection';
import { halftonePhotograph } from './photograph';
import { cropImage, fillRegion, pasteImage } from './regions';
import { samplePixels } from './sample-grid';
import { thresholdGraphics } from './threshold-graphics';

function binarizeContinuousTone(image: GreyImage): GreyImage {
  if (!isPhotoOfPaper(image)) return halftonePhotograph(image);
  return scanPage(image, { corners: null, size: image, filter: 'black_and_white', darkness: 0 });
}

/**
 * Binarizes a rendered PDF page or an attached image. Text and graphics are thresholded, photos of
 * paper are cleaned like scans, and photographs are halftoned. It overwrites parts of `page`. Pass
 * `output` to reuse a buffer.
 */
export function binarizeDocument(page: GreyImage, output = createGreyImage(page)): GreyImage {
  const samples = samplePixels(page);
  const pictures = findContinuousToneRegions(page, samples).map((region) => ({
    region,
    image: binarizeContinuousTone(cropImage(page, region)),
  }));
  // Thresholding skips white quickly, and would be wasted on the pictures.
  for (const { region } of pictures) fillRegion(page, region, WHITE);

  thresholdGraphics(page, { output });
  const fills = findFillsToInvert(page, pictures.length > 0 ? samplePixels(page) : samples);
  for (const { region, level } of fills) {
    const fill = thresholdGraphics(cropImage(page, region), { invertedLevel: level });
    pasteImage(output, fill, region);
  }
  for (const { region, image } of pictures) pasteImage(output, image, region);
  return output;
}

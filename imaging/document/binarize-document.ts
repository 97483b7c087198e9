import type { GreyImage } from '../image';
import { thresholdGraphics } from './threshold-graphics';

/** Binarizes a rendered page or an attached image. */
export function binarizeDocument(page: GreyImage): GreyImage {
  return thresholdGraphics(page);
}

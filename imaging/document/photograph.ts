import { halftoneImage } from '../dither';
import { getPercentile } from '../histogram';
import { type GreyImage, WHITE } from '../image';
import { resizeImage, shrinkImage } from '../resize';

/** The size of the detail that is sharpened, in pixels: about one halftone cell. */
const SHARPENING_SCALE = 6;
/** Below 1, which lightens mid-tones, because toner spreads around each dot. */
const GAMMA = 0.75;
const CLIPPED_FRACTION = 0.01;
/** Limits the stretch, so that a picture that is dark or pale throughout stays so. */
const MAX_BLACK_POINT = 64;
const MIN_WHITE_POINT = 192;

function createToneCurve({ pixels }: GreyImage): Uint8ClampedArray {
  const blackPoint = Math.min(MAX_BLACK_POINT, getPercentile(pixels, CLIPPED_FRACTION));
  const whitePoint = Math.max(MIN_WHITE_POINT, getPercentile(pixels, 1 - CLIPPED_FRACTION));
  return Uint8ClampedArray.from(
    { length: 256 },
    (_, level) => WHITE * (Math.max(0, level - blackPoint) / (whitePoint - blackPoint)) ** GAMMA,
  );
}

/** Sharpens before halftoning, which keeps edges and any lettering in the picture solid. */
export function halftonePhotograph(photograph: GreyImage): GreyImage {
  const reduced = shrinkImage(photograph, SHARPENING_SCALE);
  const toneCurve = createToneCurve(reduced);
  const blurred = resizeImage(reduced, photograph).pixels;
  const pixels = new Uint8Array(blurred.length);
  for (let index = 0; index < pixels.length; index++) {
    const sharpened = 2 * photograph.pixels[index] - blurred[index];
    pixels[index] = toneCurve[Math.max(0, Math.min(WHITE, sharpened))];
  }
  return halftoneImage({ ...photograph, pixels });
}

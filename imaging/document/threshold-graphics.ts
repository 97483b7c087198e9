import { BLACK, type GreyImage, WHITE, createGreyImage } from '../image';
import { isInsidePaleStroke } from './pale-strokes';
import { isRinging } from './ringing';
import { RunScanner } from './runs';

export const MAX_CERTAIN_INK_LEVEL = 48;
const MIN_CERTAIN_PAPER_LEVEL = 232;
/** A uniform area darker than this stays solid. A lighter one is a tint, and goes white. */
export const MIN_TINT_LEVEL = 112;
/** A smaller difference between neighbours is noise, or the edge of a faint tint. */
export const MIN_EDGE_CONTRAST = 40;

/** Where the threshold lies between the darkest and the lightest neighbour, in 256ths. */
const THRESHOLD_POSITION = 132;
/**
 * A pixel this close to the threshold copies the pixel above it. That straightens stems, and
 * Group 4 codes an edge that does not move in one bit.
 */
const HYSTERESIS = 48;
/** A longer run of one level is a tint or a rule, not a part of a letter. */
const MAX_LETTER_RUN_LENGTH = 64;
const NO_EDGE = -1;

export interface ThresholdOptions {
  /** A uniform area of about this level gets the opposite of its usual colour. */
  invertedLevel?: number;
  /** A buffer of the same size as the input, to be overwritten. */
  output?: GreyImage;
}

/** Returns the colour of a uniform area, by level. */
function createAreaColours(invertedLevel = Infinity): Uint8Array {
  return Uint8Array.from({ length: 256 }, (_, level) => {
    const isInverted = Math.abs(level - invertedLevel) <= MIN_EDGE_CONTRAST / 2;
    const isDark = level < MIN_TINT_LEVEL;
    return isDark === isInverted ? WHITE : BLACK;
  });
}

/** Branch-free, since the order of neighbouring levels cannot be predicted. */
function getLesser(first: number, second: number): number {
  return second + ((first - second) & ((first - second) >> 31));
}

function getGreater(first: number, second: number): number {
  return first - ((first - second) & ((first - second) >> 31));
}

/** Returns the colour of a pixel that has an edge within two pixels of it, or else NO_EDGE. */
function thresholdEdgePixel(
  pixels: Uint8Array,
  index: number,
  width: number,
  colourAbove: number,
): number {
  const level = pixels[index];
  const left = pixels[index - 1];
  const right = pixels[index + 1];
  const above = pixels[index - width];
  const below = pixels[index + width];
  const farLeft = pixels[index - 2];
  const farRight = pixels[index + 2];
  const farAbove = pixels[index - 2 * width];
  const farBelow = pixels[index + 2 * width];

  const nearMin = getLesser(getLesser(left, right), getLesser(above, below));
  const farMin = getLesser(getLesser(farLeft, farRight), getLesser(farAbove, farBelow));
  const nearMax = getGreater(getGreater(left, right), getGreater(above, below));
  const farMax = getGreater(getGreater(farLeft, farRight), getGreater(farAbove, farBelow));
  const min = getLesser(level, getLesser(nearMin, farMin));
  const contrast = getGreater(level, getGreater(nearMax, farMax)) - min;
  if (contrast < MIN_EDGE_CONTRAST) return NO_EDGE;

  // Across a horizontal edge, hysteresis would only shift the edge down and thin the stroke.
  const verticalChange = Math.abs(above - level) + Math.abs(below - level);
  const horizontalChange = Math.abs(left - level) + Math.abs(right - level);
  const hysteresis = verticalChange > 2 * horizontalChange ? 0 : HYSTERESIS;
  const position = THRESHOLD_POSITION + (colourAbove === BLACK ? hysteresis : -hysteresis);
  return 256 * (level - min) < contrast * position ? BLACK : WHITE;
}

/** Colours the mid-tone pixels from `startIndex` up to `endIndex`, which all have one level. */
function thresholdRun(
  image: GreyImage,
  colours: Uint8Array,
  startIndex: number,
  endIndex: number,
  areaColour: number,
): void {
  const { width, pixels } = image;
  const twoRows = 2 * width;
  const isLongRun = endIndex - startIndex > MAX_LETTER_RUN_LENGTH;
  for (let index = startIndex; index < endIndex; index++) {
    colours[index] = areaColour;
    if (index < twoRows || index >= pixels.length - twoRows) continue;
    const isTintAbove = isLongRun && pixels[index - twoRows] === pixels[index];
    const isTintBelow = isLongRun && pixels[index + twoRows] === pixels[index];
    if (isTintAbove && isTintBelow && index >= startIndex + 2 && index < endIndex - 2) continue;

    const edgeColour = thresholdEdgePixel(pixels, index, width, colours[index - width]);
    const isInk =
      edgeColour === NO_EDGE
        ? areaColour === BLACK ||
          (!isTintAbove && !isTintBelow && isInsidePaleStroke(image, colours, index))
        : edgeColour === BLACK;
    const isNoise = isInk && areaColour === WHITE && isRinging(image, index);
    colours[index] = isInk && !isNoise ? BLACK : WHITE;
  }
}

/**
 * Binarizes text and graphics by local contrast, so that pale text turns black and tints turn
 * white. A bilevel image comes back unchanged.
 */
export function thresholdGraphics(
  image: GreyImage,
  { invertedLevel, output = createGreyImage(image) }: ThresholdOptions = {},
): GreyImage {
  const { pixels } = image;
  const colours = output.pixels.fill(WHITE);
  const areaColours = createAreaColours(invertedLevel);
  const scanner = new RunScanner(pixels);
  const pixelCount = pixels.length;

  let index = 0;
  while (index < pixelCount) {
    const level = pixels[index];
    const runEnd = scanner.findRunEnd(level, index + 1, pixelCount);
    if (level <= MAX_CERTAIN_INK_LEVEL) {
      while (index < runEnd) colours[index++] = BLACK;
    } else if (level < MIN_CERTAIN_PAPER_LEVEL) {
      thresholdRun(image, colours, index, runEnd, areaColours[level]);
    }
    index = runEnd;
  }
  return output;
}

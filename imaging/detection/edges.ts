import type { GreyImage, RgbaImage, Size } from '../image';
import { closeImage } from '../morphology';
import type { Point } from '../quad';

/** Erases print, table rules and cables, which would otherwise outnumber the page's edges. */
const PRINT_RADIUS = 1;
/** Steps in grey levels: below the first is sensor noise, and the second is a certain edge. */
const MIN_STEP = 4;
const CERTAIN_STEP = 12;
/** Shadows barely change the tint, so a step in it counts for more than a step in lightness. */
const TINT_GAIN = 2;
/** Added to both channels, so that the tint of a black area is not a ratio of noise. */
const NOISE_LEVEL = 16;
/** The Sobel operator's response to a step of one grey level. */
const SOBEL_GAIN = 4;

export interface EdgePoint extends Point {
  /** The unit normal, which points to the side that looks more like paper. */
  normalX: number;
  normalY: number;
  /** From 0 to 1. It saturates, so that a faint long edge outweighs a strong short one. */
  weight: number;
}

export interface EdgeMap extends Size {
  points: EdgePoint[];
}

/** Bleached paper is bluer than a desk that is just as light, so grey alone would lose its edge. */
interface PaperChannels {
  yellow: GreyImage;
  blue: GreyImage;
}

/** Halves the resolution too, which averages out noise and quarters all later work. */
function extractChannels(photo: RgbaImage): PaperChannels {
  const rgba = photo.pixels;
  const width = photo.width >> 1;
  const height = photo.height >> 1;
  const stride = photo.width * 4;
  const yellow = new Uint8Array(width * height);
  const blue = new Uint8Array(width * height);
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0, top = 2 * y * stride; x < width; x++, top += 8, index++) {
      const bottom = top + stride;
      const red = rgba[top] + rgba[top + 4] + rgba[bottom] + rgba[bottom + 4];
      const green = rgba[top + 1] + rgba[top + 5] + rgba[bottom + 1] + rgba[bottom + 5];
      yellow[index] = (red + green) >> 3;
      blue[index] = (rgba[top + 2] + rgba[top + 6] + rgba[bottom + 2] + rgba[bottom + 6]) >> 2;
    }
  }
  return {
    yellow: closeImage({ width, height, pixels: yellow }, PRINT_RADIUS),
    blue: closeImage({ width, height, pixels: blue }, PRINT_RADIUS),
  };
}

interface Gradient {
  x: Int16Array;
  y: Int16Array;
}

function computeSobelGradient({ width, height, pixels }: GreyImage): Gradient {
  const x = new Int16Array(pixels.length);
  const y = new Int16Array(pixels.length);
  for (let row = 1; row < height - 1; row++) {
    for (let index = row * width + 1, end = index + width - 2; index < end; index++) {
      const above = index - width;
      const below = index + width;
      const diagonal = pixels[below + 1] - pixels[above - 1];
      const antidiagonal = pixels[above + 1] - pixels[below - 1];
      x[index] = diagonal + antidiagonal + 2 * (pixels[index + 1] - pixels[index - 1]);
      y[index] = diagonal - antidiagonal + 2 * (pixels[below] - pixels[above]);
    }
  }
  return { x, y };
}

/** Keeps the gradient of lightness or that of tint (the share of blue), whichever is stronger. */
function computePaperGradient(channels: PaperChannels): Gradient & { energies: Int32Array } {
  const yellow = channels.yellow.pixels;
  const blue = channels.blue.pixels;
  const { x, y } = computeSobelGradient(channels.yellow);
  const { x: blueX, y: blueY } = computeSobelGradient(channels.blue);
  const energies = new Int32Array(x.length);
  for (let index = x.length - 1; index >= 0; index--) {
    const blueRatio = (blue[index] + NOISE_LEVEL) / (yellow[index] + NOISE_LEVEL);
    const tintX = (blueX[index] - x[index] * blueRatio) * TINT_GAIN;
    const tintY = (blueY[index] - y[index] * blueRatio) * TINT_GAIN;
    const tintEnergy = tintX * tintX + tintY * tintY;
    const lightnessEnergy = x[index] * x[index] + y[index] * y[index];
    energies[index] = tintEnergy + lightnessEnergy;
    if (tintEnergy > lightnessEnergy) {
      x[index] = tintX;
      y[index] = tintY;
    }
  }
  return { x, y, energies };
}

/** Finds the local maxima of the gradient, in an image of half the photo's size. */
export function findEdges(photo: RgbaImage): EdgeMap {
  const channels = extractChannels(photo);
  const { width, height } = channels.yellow;
  const { x, y, energies } = computePaperGradient(channels);
  const minEnergy = (MIN_STEP * SOBEL_GAIN) ** 2;
  const points: EdgePoint[] = [];
  for (let index = width, end = energies.length - width; index < end; index++) {
    const energy = energies[index];
    if (energy < minEnergy) continue;

    const step = x[index] * x[index] > y[index] * y[index] ? 1 : width;
    const before = energies[index - step];
    const after = energies[index + step];
    if (energy <= before || energy < after) continue;

    const peakOffset = (after - before) / (2 * (2 * energy - before - after));
    const magnitude = Math.sqrt(x[index] * x[index] + y[index] * y[index]);
    const column = index % width;
    points.push({
      x: column + 0.5 + (step === 1 ? peakOffset : 0),
      y: (index - column) / width + 0.5 + (step === 1 ? 0 : peakOffset),
      normalX: x[index] / magnitude,
      normalY: y[index] / magnitude,
      weight: Math.min(1, magnitude / (CERTAIN_STEP * SOBEL_GAIN)),
    });
  }
  return { width, height, points };
}

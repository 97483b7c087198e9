export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  left: number;
  top: number;
}

/** The top-left corner and the size, in fractions of the page. */
export interface Box extends Point {
  w: number;
  h: number;
}

/** Returns `min` when the range is empty. */
export function clamp(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(value, max));
}

/** Expresses `point` in fractions of `rect`. */
export function convertToFraction({ x, y }: Point, rect: Rect): Point {
  return { x: (x - rect.left) / rect.width, y: (y - rect.top) / rect.height };
}

export function convertFromFraction({ x, y }: Point, rect: Rect): Point {
  return { x: rect.left + x * rect.width, y: rect.top + y * rect.height };
}

/** Returns where a point, in fractions of an image, lies after the image turns clockwise. */
export function rotateFraction({ x, y }: Point, quarterTurns: number): Point {
  const rotations = [
    { x, y },
    { x: 1 - y, y: x },
    { x: 1 - x, y: 1 - y },
    { x: y, y: 1 - x },
  ];
  return rotations[(quarterTurns + 4) % 4];
}

export function rotateSize({ width, height }: Size, quarterTurns: number): Size {
  return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns where a box lies after the page turns clockwise. */
export function rotateBox({ x, y, w, h }: Box, quarterTurns: number): Box {
  const start = rotateFraction({ x, y }, quarterTurns);
  const end = rotateFraction({ x: x + w, y: y + h }, quarterTurns);
  const { width, height } = rotateSize({ width: w, height: h }, quarterTurns);
  return { x: Math.min(start.x, end.x), y: Math.min(start.y, end.y), w: width, h: height };
}

import type { Size } from './image';

export interface Point {
  x: number;
  y: number;
}

/** Top-left, top-right, bottom-right and bottom-left. */
export type Quad = [Point, Point, Point, Point];

/** A quad in fractions of the photo's width and height. */
export type Corners = Quad;

export const WHOLE_PHOTO_CORNERS: Corners = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

export function mapQuad(quad: Quad, transform: (point: Point, index: number) => Point): Quad {
  return [
    transform(quad[0], 0),
    transform(quad[1], 1),
    transform(quad[2], 2),
    transform(quad[3], 3),
  ];
}

export function convertToFractions(quad: Quad, { width, height }: Size): Corners {
  return mapQuad(quad, ({ x, y }) => ({ x: x / width, y: y / height }));
}

export function convertToPixels(corners: Corners, { width, height }: Size): Quad {
  return mapQuad(corners, ({ x, y }) => ({ x: x * width, y: y * height }));
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns the mean lengths of the two pairs of opposite sides. */
export function getQuadSize([topLeft, topRight, bottomRight, bottomLeft]: Quad): Size {
  return {
    width: (getDistance(topLeft, topRight) + getDistance(bottomLeft, bottomRight)) / 2,
    height: (getDistance(topLeft, bottomLeft) + getDistance(topRight, bottomRight)) / 2,
  };
}

/** Positive when `origin`, `first` and `second` are clockwise on screen. */
function getCrossProduct(origin: Point, first: Point, second: Point): number {
  return (
    (first.x - origin.x) * (second.y - origin.y) - (first.y - origin.y) * (second.x - origin.x)
  );
}

export function getQuadArea(quad: Quad): number {
  return (
    (getCrossProduct(quad[0], quad[1], quad[2]) + getCrossProduct(quad[0], quad[2], quad[3])) / 2
  );
}

/** Rules out corners that nearly coincide or line up, for which the perspective has no solution. */
const MIN_CORNER_CROSS_PRODUCT = 1e-4;

/** Only a convex, clockwise quad can be a photographed rectangle. */
export function isConvexQuad(quad: Quad): boolean {
  return quad.every(
    (point, index) =>
      getCrossProduct(point, quad[(index + 1) % 4], quad[(index + 2) % 4]) >
      MIN_CORNER_CROSS_PRODUCT,
  );
}

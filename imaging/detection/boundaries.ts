import type { Size } from '../image';
import type { EdgePoint } from './edges';
import type { EdgeLine } from './hough';
import { type Line, getLinePosition, reverseLine } from './line';

/** A page may be darker than the desk, but such an edge more often belongs to something else. */
const REVERSED_EDGE_WEIGHT = 0.65;
/** A side's score is its length with an edge under it, less this much of its length without. */
const GAP_PENALTY = 0.75;
const MIN_SIDE_COVERAGE = 0.3;
/** In pixels of the edge map. */
const MIN_SIDE_LENGTH = 20;
/** A page's edge runs up to the corner and stops there, unlike a line that merely crosses it. */
const CORNER_LENGTH = 10;
const CORNER_WEIGHT = 0.5;
const OVERSHOOT_PENALTY = 1;
/** Cropping this far inside the edge, under 1 mm, leaves no black sliver of desk on the page. */
const EDGE_INSET = 0.4;
/** A corner may lie this far outside the frame. */
export const MAX_CORNER_OVERHANG = 8;

/** A line on which a side of the page may lie. */
export interface Boundary {
  line: Line;
  /** The photo's frame closes a page that runs out of the photo. */
  isFrame: boolean;
  /** The edge weight up to each position along the line, indexed from `origin`. */
  cumulativeSupport: Float32Array;
  origin: number;
}

function createBoundary({ line, inliers, reversedInliers }: EdgeLine, origin: number): Boundary {
  const support = new Float32Array(2 * origin);
  // Edge points are one a row or column, so they are sparser along a diagonal.
  const spacing = 1 / Math.max(Math.abs(line.normalX), Math.abs(line.normalY));
  const addSupport = (points: EdgePoint[], scale: number): void => {
    for (const point of points) {
      const position = (origin + getLinePosition(line, point)) | 0;
      const weight = point.weight * scale;
      if (weight > support[position]) support[position] = weight;
    }
  };
  addSupport(inliers, spacing);
  addSupport(reversedInliers, spacing * REVERSED_EDGE_WEIGHT);
  for (let position = 1; position < 2 * origin; position++) {
    support[position] += support[position - 1];
  }
  const insetLine = { ...line, offset: line.offset + EDGE_INSET };
  return { line: insetLine, isFrame: false, cumulativeSupport: support, origin };
}

/** Returns each of `lines` with the paper on either side, and the four sides of the frame. */
export function createBoundaries(lines: EdgeLine[], { width, height }: Size): Boundary[] {
  const origin = Math.ceil(Math.hypot(width, height)) + 2 * MAX_CORNER_OVERHANG + CORNER_LENGTH;
  const reversedLines = lines.map(({ line, inliers, reversedInliers }) => ({
    line: reverseLine(line),
    inliers: reversedInliers,
    reversedInliers: inliers,
  }));
  const frameLines: Line[] = [
    { normalX: 0, normalY: 1, offset: 0 },
    { normalX: -1, normalY: 0, offset: -width },
    { normalX: 0, normalY: -1, offset: -height },
    { normalX: 1, normalY: 0, offset: 0 },
  ];
  const cumulativeSupport = new Float32Array(2 * origin);
  return [
    ...[...lines, ...reversedLines].map((line) => createBoundary(line, origin)),
    ...frameLines.map((line) => ({ line, isFrame: true, cumulativeSupport, origin })),
  ];
}

/** `start` and `end`, here and below, are indices into `cumulativeSupport`. */
export function getSupport({ cumulativeSupport }: Boundary, start: number, end: number): number {
  return cumulativeSupport[end] - cumulativeSupport[start];
}

/** Returns -Infinity for a side that is too short or has too little edge under it. */
export function scoreSide(boundary: Boundary, start: number, end: number): number {
  const length = end - start;
  if (length < MIN_SIDE_LENGTH) return -Infinity;
  const support = getSupport(boundary, start, end);
  if (support < length * MIN_SIDE_COVERAGE && !boundary.isFrame) return -Infinity;

  const cornerSupport = support - getSupport(boundary, start + CORNER_LENGTH, end - CORNER_LENGTH);
  const overshoot = getSupport(boundary, start - CORNER_LENGTH, end + CORNER_LENGTH) - support;
  return (
    support -
    GAP_PENALTY * (length - support) +
    CORNER_WEIGHT * cornerSupport -
    OVERSHOOT_PENALTY * overshoot
  );
}

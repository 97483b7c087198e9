import type { EdgeMap, EdgePoint } from './edges';
import { type Line, fitLine, reverseLine } from './line';

/** Two degrees a bin, over a full turn because an edge has a paper side. */
const ANGLE_COUNT = 180;
/** In angle bins: the error of a gradient's direction, and the bend of a curled page's edge. */
const VOTE_SPREAD = 3;
const INLIER_SPREAD = 8;
/** In pixels of the edge map. */
const OFFSET_STEP = 2;
const INLIER_DISTANCE = 2;
const MIN_LINE_WEIGHT = 8;
const MAX_LINE_COUNT = 32;
/** Bounds the work on a textured background, which has peaks everywhere. */
const MAX_PEAK_COUNT = 96;
/** A line whose points mostly belong to stronger lines is a duplicate of them. */
const MIN_UNCLAIMED_SHARE = 0.3;

const ANGLE_STEP = (2 * Math.PI) / ANGLE_COUNT;

export interface EdgeLine {
  line: Line;
  inliers: EdgePoint[];
  /** Points on the line whose paper side is the opposite one. */
  reversedInliers: EdgePoint[];
}

interface Accumulator {
  votes: Float32Array;
  /** The number of offset bins for each angle. Offset 0 is at the middle. */
  offsetCount: number;
}

function wrapAngleBin(bin: number): number {
  return (bin + ANGLE_COUNT) % ANGLE_COUNT;
}

function getAngleBin({ normalX, normalY }: Line | EdgePoint): number {
  return wrapAngleBin(Math.round(Math.atan2(normalY, normalX) / ANGLE_STEP));
}

function createLine(angleBin: number, offset: number): Line {
  const angle = angleBin * ANGLE_STEP;
  return { normalX: Math.cos(angle), normalY: Math.sin(angle), offset };
}

function accumulateVotes(pointsByAngle: EdgePoint[][], maxOffset: number): Accumulator {
  const offsetCount = 2 * Math.ceil(maxOffset / OFFSET_STEP + 1);
  const votes = new Float32Array(ANGLE_COUNT * offsetCount);
  for (let angleBin = 0; angleBin < ANGLE_COUNT; angleBin++) {
    const { normalX, normalY } = createLine(angleBin, 0);
    const origin = (angleBin + 0.5) * offsetCount;
    for (let spread = -VOTE_SPREAD; spread <= VOTE_SPREAD; spread++) {
      for (const { x, y, weight } of pointsByAngle[wrapAngleBin(angleBin + spread)]) {
        votes[(origin + (x * normalX + y * normalY) / OFFSET_STEP) | 0] += weight;
      }
    }
  }
  return { votes, offsetCount };
}

/** Returns the lines at the accumulator's local maxima, strongest first. */
function findPeaks({ votes, offsetCount }: Accumulator): Line[] {
  const peaks: { line: Line; weight: number }[] = [];
  for (let angleBin = 0; angleBin < ANGLE_COUNT; angleBin++) {
    const row = angleBin * offsetCount;
    const previousRow = wrapAngleBin(angleBin - 1) * offsetCount;
    const nextRow = wrapAngleBin(angleBin + 1) * offsetCount;
    for (let bin = 1; bin < offsetCount - 1; bin++) {
      const weight = votes[row + bin];
      const isPeak =
        weight >= MIN_LINE_WEIGHT &&
        weight > votes[row + bin - 1] &&
        weight >= votes[row + bin + 1] &&
        weight > votes[previousRow + bin] &&
        weight >= votes[nextRow + bin];
      if (!isPeak) continue;
      peaks.push({
        line: createLine(angleBin, (bin + 0.5 - offsetCount / 2) * OFFSET_STEP),
        weight,
      });
    }
  }
  return peaks.sort((first, second) => second.weight - first.weight).map(({ line }) => line);
}

function findInliers(pointsByAngle: EdgePoint[][], line: Line): EdgePoint[] {
  const { normalX, normalY, offset } = line;
  const angleBin = getAngleBin(line);
  const inliers: EdgePoint[] = [];
  for (let spread = -INLIER_SPREAD; spread <= INLIER_SPREAD; spread++) {
    const points = pointsByAngle[wrapAngleBin(angleBin + spread)];
    for (let index = 0, count = points.length; index < count; index++) {
      const point = points[index];
      const distance = point.x * normalX + point.y * normalY - offset;
      if (distance < INLIER_DISTANCE && distance > -INLIER_DISTANCE) inliers.push(point);
    }
  }
  return inliers;
}

/** Finds the longest straight edges with a Hough transform. */
export function findLines({ width, height, points }: EdgeMap): EdgeLine[] {
  const pointsByAngle = Array.from({ length: ANGLE_COUNT }, (): EdgePoint[] => []);
  for (const point of points) pointsByAngle[getAngleBin(point)].push(point);
  const peaks = findPeaks(accumulateVotes(pointsByAngle, Math.hypot(width, height)));

  const lines: EdgeLine[] = [];
  const claimedPoints = new Set<EdgePoint>();
  for (const peak of peaks.slice(0, MAX_PEAK_COUNT)) {
    const line = fitLine(findInliers(pointsByAngle, peak), peak);
    const inliers = findInliers(pointsByAngle, line);
    const unclaimedPoints = inliers.filter((point) => !claimedPoints.has(point));
    if (unclaimedPoints.length <= inliers.length * MIN_UNCLAIMED_SHARE) continue;

    for (const point of unclaimedPoints) claimedPoints.add(point);
    lines.push({ line, inliers, reversedInliers: findInliers(pointsByAngle, reverseLine(line)) });
    if (lines.length === MAX_LINE_COUNT) break;
  }
  return lines;
}

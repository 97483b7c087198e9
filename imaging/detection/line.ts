import type { Point } from '../quad';

/** The points where `x * normalX + y * normalY` is `offset`. The normal points to the paper. */
export interface Line {
  normalX: number;
  normalY: number;
  offset: number;
}

/** The coordinate of `point` along `line`. It increases clockwise around the page. */
export function getLinePosition(line: Line, point: Point): number {
  return point.x * line.normalY - point.y * line.normalX;
}

/** The sine of the clockwise turn from `first` to `second`. */
export function getTurnSine(first: Line, second: Line): number {
  return first.normalX * second.normalY - first.normalY * second.normalX;
}

export function intersectLines(first: Line, second: Line): Point {
  const sine = getTurnSine(first, second);
  return {
    x: (first.offset * second.normalY - second.offset * first.normalY) / sine,
    y: (second.offset * first.normalX - first.offset * second.normalX) / sine,
  };
}

export function reverseLine({ normalX, normalY, offset }: Line): Line {
  return { normalX: -normalX, normalY: -normalY, offset: -offset };
}

/** Fits `points` by total least squares, with the normal on the same side as that of `estimate`. */
export function fitLine(points: Point[], estimate: Line): Line {
  const count = points.length;
  if (count < 2) return estimate;

  let [sumX, sumY, sumXX, sumXY, sumYY] = [0, 0, 0, 0, 0];
  for (const { x, y } of points) {
    sumX += x;
    sumY += y;
    sumXX += x * x;
    sumXY += x * y;
    sumYY += y * y;
  }
  const covariance = sumXY - (sumX * sumY) / count;
  const varianceDifference = sumXX - sumYY - (sumX * sumX - sumY * sumY) / count;
  const angle = Math.atan2(2 * covariance, varianceDifference) / 2;
  const normalX = -Math.sin(angle);
  const normalY = Math.cos(angle);
  const line = { normalX, normalY, offset: (sumX * normalX + sumY * normalY) / count };
  return normalX * estimate.normalX + normalY * estimate.normalY < 0 ? reverseLine(line) : line;
}

import type { Size } from '../image';
import { recoverPageShape } from '../perspective';
import { type Corners, type Point, convertToFractions, getQuadArea } from '../quad';
import { type Boundary, MAX_CORNER_OVERHANG, getSupport, scoreSide } from './boundaries';
import { getLinePosition, getTurnSine, intersectLines } from './line';

/** Corners between 50 and 130 degrees. */
const MIN_CORNER_SINE = 0.76;
/** The share of the perimeter that must have an edge under it. */
const MIN_OUTLINE_COVERAGE = 0.55;
/** As a share of the photo. A smaller page would be illegible. */
const MIN_PAGE_AREA = 0.05;
/** A page runs out of the frame only when it is near. A small quad there is a picture on it. */
const MIN_CLIPPED_PAGE_AREA = 0.2;
/** With perspective undone, the corners are right angles to within about 12 degrees. */
const MAX_PAGE_SKEW = 0.2;
/** Bounds the work on a photo of tiles or tables, in which thousands of outlines close. */
const MAX_OUTLINE_COUNT = 100;

/** A corner at which the outline turns clockwise from one boundary onto the next. */
interface Junction {
  point: Point;
  nextIndex: number;
  /** Indices into `cumulativeSupport` of the boundary that ends here and the one that starts. */
  end: number;
  start: number;
}

interface Outline {
  junctions: [Junction, Junction, Junction, Junction];
  score: number;
}

/** Returns the junctions that end `boundary`, keyed by the index of the next boundary. */
function findJunctions(
  boundary: Boundary,
  boundaries: Boundary[],
  size: Size,
): Map<number, Junction> {
  const junctions = new Map<number, Junction>();
  boundaries.forEach((next, nextIndex) => {
    if (getTurnSine(boundary.line, next.line) < MIN_CORNER_SINE) return;
    const point = intersectLines(boundary.line, next.line);
    const overhang = Math.max(-point.x, -point.y, point.x - size.width, point.y - size.height);
    if (overhang > MAX_CORNER_OVERHANG) return;
    junctions.set(nextIndex, {
      point,
      nextIndex,
      end: Math.floor(boundary.origin + getLinePosition(boundary.line, point)),
      start: Math.floor(next.origin + getLinePosition(next.line, point)),
    });
  });
  return junctions;
}

/** Finds every cycle of four valid sides once, starting from its lowest boundary index. */
function findOutlines(boundaries: Boundary[], size: Size): Outline[] {
  const junctionMaps = boundaries.map((boundary) => findJunctions(boundary, boundaries, size));
  const junctionLists = junctionMaps.map((junctions) => [...junctions.values()]);
  const scoreBetween = (from: Junction, to: Junction): number =>
    scoreSide(boundaries[from.nextIndex], from.start, to.end);

  const outlines: Outline[] = [];
  const closeOutlines = (firstIndex: number, first: Junction, second: Junction): void => {
    const firstScore = scoreBetween(first, second);
    if (firstScore === -Infinity) return;
    for (const third of junctionLists[second.nextIndex]) {
      const fourth = third.nextIndex > firstIndex && junctionMaps[third.nextIndex].get(firstIndex);
      if (!fourth) continue;
      const halfScore = firstScore + scoreBetween(second, third);
      if (halfScore === -Infinity) continue;
      const score = halfScore + scoreBetween(third, fourth) + scoreBetween(fourth, first);
      if (score > 0) outlines.push({ junctions: [first, second, third, fourth], score });
    }
  };

  junctionLists.forEach((firstJunctions, firstIndex) => {
    for (const first of firstJunctions.filter(({ nextIndex }) => nextIndex > firstIndex)) {
      for (const second of junctionLists[first.nextIndex]) {
        if (second.nextIndex > firstIndex) closeOutlines(firstIndex, first, second);
      }
    }
  });
  return outlines;
}

function measureCoverage({ junctions }: Outline, boundaries: Boundary[]): number {
  let [support, perimeter] = [0, 0];
  junctions.forEach(({ nextIndex, start }, index) => {
    const { end } = junctions[(index + 1) % 4];
    support += getSupport(boundaries[nextIndex], start, end);
    perimeter += end - start;
  });
  return support / perimeter;
}

function getCorners({ junctions: [first, second, third, fourth] }: Outline, size: Size): Corners {
  return convertToFractions([first.point, second.point, third.point, fourth.point], size);
}

function isPlausiblePage(outline: Outline, boundaries: Boundary[], size: Size): boolean {
  const corners = getCorners(outline, size);
  const frameSideCount = outline.junctions.filter(
    ({ nextIndex }) => boundaries[nextIndex].isFrame,
  ).length;
  return (
    frameSideCount <= 1 &&
    measureCoverage(outline, boundaries) >= MIN_OUTLINE_COVERAGE &&
    getQuadArea(corners) >= (frameSideCount === 0 ? MIN_PAGE_AREA : MIN_CLIPPED_PAGE_AREA) &&
    Math.abs(recoverPageShape(corners, size).skew) <= MAX_PAGE_SKEW
  );
}

/** Yields the clockwise quads that could be a page, ranked by edge support less gaps. */
export function* rankQuads(boundaries: Boundary[], size: Size): Generator<Corners> {
  const outlines = findOutlines(boundaries, size)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_OUTLINE_COUNT);
  for (const outline of outlines) {
    if (isPlausiblePage(outline, boundaries, size)) yield getCorners(outline, size);
  }
}

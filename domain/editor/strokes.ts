import { MAX_PATH_LENGTH, type SignatureDrawing } from '../models/signature';
import type { Point } from './geometry';

/** The points of one pen stroke, in order. Never empty. */
export type Stroke = Point[];

function formatPoint({ x, y }: Point): string {
  return `${Number(x.toFixed(1))} ${Number(y.toFixed(1))}`;
}

/** Returns SVG path data: quadratic curves between midpoints. A single point becomes a dot. */
export function buildStrokePath(stroke: Stroke): string {
  const curves = stroke.slice(1, -1).map((control, index) => {
    const next = stroke[index + 2];
    const midpoint = { x: (control.x + next.x) / 2, y: (control.y + next.y) / 2 };
    return `Q${formatPoint(control)} ${formatPoint(midpoint)}`;
  });
  const [first] = stroke;
  // Not every renderer draws the caps of a zero-length line.
  const last = stroke.length > 1 ? stroke[stroke.length - 1] : { ...first, x: first.x + 0.2 };
  return `M${formatPoint(first)}${curves.join('')}L${formatPoint(last)}`;
}

/** Drops every second point until the path fits MAX_PATH_LENGTH or only endpoints remain. */
function buildLimitedPath(strokes: Stroke[]): string {
  const path = strokes.map(buildStrokePath).join('');
  if (path.length <= MAX_PATH_LENGTH || strokes.every(({ length }) => length <= 2)) return path;
  return buildLimitedPath(
    strokes.map((stroke) =>
      stroke.filter((_, index) => index % 2 === 0 || index === stroke.length - 1),
    ),
  );
}

/** Crops `strokes`, which must not be empty, to their ink plus a margin of `strokeWidth`. */
export function createSignatureDrawing(strokes: Stroke[], strokeWidth: number): SignatureDrawing {
  const xValues = strokes.flat().map(({ x }) => x);
  const yValues = strokes.flat().map(({ y }) => y);
  const left = Math.min(...xValues) - strokeWidth;
  const top = Math.min(...yValues) - strokeWidth;
  return {
    path: buildLimitedPath(
      strokes.map((stroke) => stroke.map(({ x, y }) => ({ x: x - left, y: y - top }))),
    ),
    width: Math.ceil(Math.max(...xValues) + strokeWidth - left),
    height: Math.ceil(Math.max(...yValues) + strokeWidth - top),
    strokeWidth,
  };
}

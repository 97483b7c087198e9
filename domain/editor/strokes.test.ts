import fc from 'fast-check';

import { signatureDrawingSchema } from '../models/signature';
import { buildStrokePath, createSignatureDrawing } from './strokes';

const coordinateArbitrary = fc.double({ min: -10, max: 600, noNaN: true });
const strokesArbitrary = fc.array(
  fc.array(fc.record({ x: coordinateArbitrary, y: coordinateArbitrary }), { minLength: 1 }),
  { minLength: 1 },
);

test('a stroke curves through the midpoints of its segments', () => {
  const stroke = [
    { x: 0, y: 0 },
    { x: 10, y: 20 },
    { x: 20, y: 0 },
  ];
  expect(buildStrokePath(stroke)).toBe('M0 0Q10 20 15 10L20 0');
});

test('a tap leaves a dot', () => {
  expect(buildStrokePath([{ x: 5, y: 5 }])).toBe('M5 5L5.2 5');
});

test('any strokes give a drawing that the server accepts', () => {
  fc.assert(
    fc.property(
      strokesArbitrary,
      (strokes) => signatureDrawingSchema.safeParse(createSignatureDrawing(strokes, 3)).success,
    ),
    { seed: 407 },
  );
});

test('a drawing crops none of its ink', () => {
  fc.assert(
    fc.property(strokesArbitrary, (strokes) => {
      const { path, width, height } = createSignatureDrawing(strokes, 3);
      const coordinates = path.match(/-?[\d.]+/g)!.map(Number);
      return coordinates.every(
        (value, index) => value >= 1.5 && value <= (index % 2 === 0 ? width : height) - 1.5,
      );
    }),
    { seed: 407 },
  );
});

test('a very long stroke is thinned to fit the size limit', () => {
  const stroke = Array.from({ length: 10_000 }, (_, index) => ({
    x: index / 20,
    y: 100 * Math.sin(index / 50),
  }));
  expect(signatureDrawingSchema.safeParse(createSignatureDrawing([stroke], 3)).success).toBe(true);
});

import fc from 'fast-check';

import { FAX_PAGE_ASPECT_RATIO } from '../fax-page';
import { annotationSchema } from '../models/document';
import { type EditorAction, createEditorState, reduceEditorState } from './editor-state';
import {
  PAGE_MARGIN,
  applyTextMeasurement,
  createSignatureItem,
  createTextItem,
  getItemBox,
  getItemSize,
  getTextDirection,
  isItemOverflowing,
} from './items';

const CENTER = { x: 0.5, y: 0.5 };
const DRAWING = { path: 'M3 3L97 297', width: 100, height: 300, strokeWidth: 3 };

function createMeasuredText(text: string) {
  return applyTextMeasurement(createTextItem('text', CENTER, text), { w: 0.2, h: 0.02 });
}

const INITIAL_STATE = createEditorState([
  createMeasuredText('Paid'),
  createSignatureItem('signature', CENTER, DRAWING),
]);

function applyActions(actions: EditorAction[], state = INITIAL_STATE) {
  return actions.reduce(reduceEditorState, state);
}

const idArbitrary = fc.constantFrom('text', 'signature');
const coordinateArbitrary = fc.double({ min: -2, max: 3, noNaN: true });
const actionsArbitrary = fc.array<EditorAction>(
  fc.oneof(
    fc.record({
      type: fc.constant('move'),
      id: idArbitrary,
      position: fc.record({ x: coordinateArbitrary, y: coordinateArbitrary }),
    }),
    fc.record({
      type: fc.constant('resize'),
      id: idArbitrary,
      size: fc.integer({ min: -50, max: 400 }),
    }),
    fc.record({ type: fc.constantFrom('startDrag', 'remove'), id: idArbitrary }),
    fc.record({ type: fc.constantFrom('endDrag', 'undo', 'redo') }),
  ),
  { maxLength: 30 },
);

function assertForAnyState(checkState: (state: typeof INITIAL_STATE) => void) {
  fc.assert(
    fc.property(actionsArbitrary, (actions) => checkState(applyActions(actions))),
    { seed: 407 },
  );
}

describe('after any actions', () => {
  test('every item is a valid annotation inside the margins', () => {
    assertForAnyState(({ items }) => {
      for (const { x, y, w, h } of items.map((item) => annotationSchema.parse(item))) {
        expect(Math.min(x, y, 1 - x - w, 1 - y - h)).toBeGreaterThan(PAGE_MARGIN - 1e-9);
      }
    });
  });

  test('a signature keeps its physical proportions', () => {
    assertForAnyState(({ items }) => {
      for (const { w, h } of items.filter(({ kind }) => kind === 'signature')) {
        expect((w / h) * FAX_PAGE_ASPECT_RATIO).toBeCloseTo(DRAWING.width / DRAWING.height);
      }
    });
  });

  test('undoing every step restores the first items', () => {
    assertForAnyState((state) => {
      const undoneState = applyActions(
        state.undoStack.map(() => ({ type: 'undo' })),
        state,
      );
      expect(undoneState.items).toEqual(INITIAL_STATE.items);
    });
  });

  test('redo reverses undo', () => {
    assertForAnyState((state) => {
      fc.pre(state.undoStack.length > 0);
      expect(applyActions([{ type: 'undo' }, { type: 'redo' }], state).items).toEqual(state.items);
    });
  });
});

test('a drag is one undo step', () => {
  const { undoStack } = applyActions([
    { type: 'startDrag', id: 'text' },
    { type: 'move', id: 'text', position: { x: 0.1, y: 0.1 } },
    { type: 'move', id: 'text', position: { x: 0.2, y: 0.2 } },
    { type: 'endDrag' },
  ]);
  expect(undoStack).toEqual([INITIAL_STATE.items]);
});

test('a measurement is no undo step', () => {
  expect(applyActions([{ type: 'measureText', id: 'text', w: 0.3, h: 0.1 }]).undoStack).toEqual([]);
});

test('Persian text grows to the left', () => {
  const { x, w } = applyTextMeasurement(createMeasuredText('مبلغ'), { w: 0.4, h: 0.02 });
  expect(x + w).toBeCloseTo(0.6);
});

test('a text that is taller than the page overflows', () => {
  expect(
    isItemOverflowing(applyTextMeasurement(createMeasuredText('Paid'), { w: 0.4, h: 1.2 })),
  ).toBe(true);
});

describe('a signature that is added while the view is turned clockwise', () => {
  const uprightItem = createSignatureItem('upright', CENTER, DRAWING);
  const turnedItem = createSignatureItem('turned', { x: 0.8, y: 0.9, viewRotation: 90 }, DRAWING);

  test('has the usual size', () => {
    expect(getItemSize(turnedItem)).toBeCloseTo(getItemSize(uprightItem));
  });

  test('lies sideways on the page', () => {
    const { w, h } = getItemBox(turnedItem, 0);
    expect((w / h) * FAX_PAGE_ASPECT_RATIO).toBeCloseTo(DRAWING.height / DRAWING.width);
  });

  test('moves from the bottom right of the view to the top right of the page', () => {
    const { x, y, w, h } = getItemBox(turnedItem, 0);
    expect([x + w / 2, y + h / 2]).toEqual([expect.closeTo(0.9), expect.closeTo(0.2)]);
  });
});

test.each([
  ['مبلغ 12500 ریال، فاکتور ۴۰۷', 'rtl'],
  ['۱۸ دی ۱۴۰۵', 'rtl'],
  ['Invoice فاکتور', 'ltr'],
  ['۰۲۱ ۴۴۵۵', 'ltr'],
])('the direction of "%s" is %s', (text, expectedDirection) => {
  expect(getTextDirection(text)).toBe(expectedDirection);
});

import type { EditItem } from '../draft/draft';
import type { Point } from './geometry';
import { applyTextMeasurement, moveItem, resizeItem } from './items';

export interface EditorState {
  items: EditItem[];
  selectedId: string | null;
  undoStack: EditItem[][];
  redoStack: EditItem[][];
  /** All the changes of one drag are one undo step. */
  drag: 'none' | 'started' | 'recorded';
}

export type EditorAction =
  | { type: 'add'; item: EditItem }
  | { type: 'select'; id: string | null }
  | { type: 'move'; id: string; position: Point }
  | { type: 'resize'; id: string; size: number }
  | { type: 'setText'; id: string; text: string }
  | { type: 'measureText'; id: string; w: number; h: number }
  | { type: 'remove'; id: string }
  | { type: 'startDrag'; id: string }
  | { type: 'endDrag' }
  | { type: 'undo' }
  | { type: 'redo' };

export function createEditorState(items: EditItem[]): EditorState {
  return { items, selectedId: null, undoStack: [], redoStack: [], drag: 'none' };
}

function updateItem(
  { items }: EditorState,
  id: string,
  update: (item: EditItem) => EditItem,
): EditItem[] {
  return items.map((item) => (item.id === id ? update(item) : item));
}

function recordChange(state: EditorState, items: EditItem[]): EditorState {
  if (state.drag === 'recorded') return { ...state, items };
  return {
    ...state,
    items,
    undoStack: [...state.undoStack, state.items],
    redoStack: [],
    drag: state.drag === 'started' ? 'recorded' : 'none',
  };
}

function undoChange(state: EditorState): EditorState {
  const items = state.undoStack.at(-1);
  if (!items) return state;
  const redoStack = [...state.redoStack, state.items];
  return { ...state, items, undoStack: state.undoStack.slice(0, -1), redoStack, drag: 'none' };
}

function redoChange(state: EditorState): EditorState {
  const items = state.redoStack.at(-1);
  if (!items) return state;
  const undoStack = [...state.undoStack, state.items];
  return { ...state, items, undoStack, redoStack: state.redoStack.slice(0, -1), drag: 'none' };
}

export function reduceEditorState(state: EditorState, action: EditorAction): EditorState {
  const changeItem = (id: string, update: (item: EditItem) => EditItem): EditorState =>
    recordChange(state, updateItem(state, id, update));

  switch (action.type) {
    case 'add':
      return { ...recordChange(state, [...state.items, action.item]), selectedId: action.item.id };
    case 'select':
      return { ...state, selectedId: action.id };
    case 'move':
      return changeItem(action.id, (item) => moveItem(item, action.position));
    case 'resize':
      return changeItem(action.id, (item) => resizeItem(item, action.size));
    case 'setText':
      return changeItem(action.id, (item) => ({ ...item, text: action.text }));
    case 'measureText':
      // A measurement follows from another change, so it is no undo step.
      return {
        ...state,
        items: updateItem(state, action.id, (item) => applyTextMeasurement(item, action)),
      };
    case 'remove':
      // A removed item cannot end its own drag.
      return recordChange(
        { ...state, drag: 'none' },
        state.items.filter(({ id }) => id !== action.id),
      );
    case 'startDrag':
      return { ...state, selectedId: action.id, drag: 'started' };
    case 'endDrag':
      return { ...state, drag: 'none' };
    case 'undo':
      return undoChange(state);
    case 'redo':
      return redoChange(state);
  }
}

import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';

const STEP_BY_KEY: Partial<Record<string, number>> = { ArrowUp: -1, ArrowDown: 1 };

function focusAdjacentRow(event: KeyboardEvent<HTMLElement>): void {
  const step = STEP_BY_KEY[event.key];
  if (!step) return;
  // Rows are recycled, so their order in the document is not their order on screen.
  const rows = [...event.currentTarget.querySelectorAll('button')].sort(
    (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
  );
  const focusedIndex = rows.findIndex((row) => row === event.target);
  if (focusedIndex === -1) return;
  event.preventDefault();
  rows[focusedIndex + step]?.focus();
}

/** Props for a list, with which the arrow keys move between its rows in a browser. */
export const ROW_FOCUS_PROPS = Platform.OS === 'web' ? { onKeyDown: focusAdjacentRow } : {};

import type { Dispatch, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DragHandle, type HandleAction } from '@/components/ui/drag-handle';
import { FAX_PAPER_COLOR, PALETTES } from '@/constants/colors';
import { MIN_TARGET_SIZE, OUTLINE_WIDTH, RADIUS, SPACE } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import type { EditItem } from '@/domain/draft/draft';
import type { EditorAction } from '@/domain/editor/editor-state';
import {
  type Point,
  type Rect,
  convertFromFraction,
  convertToFraction,
  rotateBox,
} from '@/domain/editor/geometry';
import { getItemSize, getPageSizeMm, getQuarterTurns } from '@/domain/editor/items';
import type { Rotation } from '@/domain/models/primitives';

const KEY_STEP_MM = 0.5;
const OUTLINE_GAP = 3;
const KNOB_SIZE = 18;
/** From the item's centre, so that a small item can still be grabbed. */
const MIN_KNOB_DISTANCE = 16;
/** Full-size targets would cover the neighbouring fields of a form. */
const UNSELECTED_TARGET_SIZE = 24;

interface ItemFrameProps {
  item: EditItem;
  pageRect: Rect;
  viewRotation: Rotation;
  isSelected: boolean;
  dispatch: Dispatch<EditorAction>;
  onEditText(item: EditItem): void;
  /** Scrolls the item into view, for users who move it without a pointer. */
  onReveal(): void;
}

/** The outline and handles over an item. They keep their size on screen at any zoom. */
export function ItemFrame({
  item,
  pageRect,
  viewRotation,
  isSelected,
  dispatch,
  onEditText,
  onReveal,
}: ItemFrameProps): ReactNode {
  const { t } = useLocale();
  const { id } = item;
  const quarterTurns = getQuarterTurns(item, viewRotation);
  const box = rotateBox(item, quarterTurns);
  const origin = convertFromFraction(box, pageRect);
  const width = box.w * pageRect.width;
  const height = box.h * pageRect.height;
  const corner = { x: origin.x + width, y: origin.y + height };
  const outlineSize = { width: width + 2 * OUTLINE_GAP, height: height + 2 * OUTLINE_GAP };
  const minTargetSize = isSelected ? MIN_TARGET_SIZE : UNSELECTED_TARGET_SIZE;
  const targetWidth = Math.max(outlineSize.width, minTargetSize);
  const targetHeight = Math.max(outlineSize.height, minTargetSize);
  const knobPosition = {
    left: Math.max(corner.x, origin.x + width / 2 + MIN_KNOB_DISTANCE),
    top: corner.y,
  };
  const dragProps = {
    onDragStart: (): void => dispatch({ type: 'startDrag', id }),
    onDragEnd: (): void => dispatch({ type: 'endDrag' }),
  };

  function selectItem(): void {
    dispatch({ type: 'select', id });
    onReveal();
  }

  function moveOrigin(point: Point): void {
    const position = rotateBox({ ...box, ...convertToFraction(point, pageRect) }, -quarterTurns);
    dispatch({ type: 'move', id, position });
  }

  /** Projects the pointer onto the item's diagonal, since the aspect ratio is fixed. */
  function resizeToCorner({ x, y }: Point): void {
    const scale = ((x - origin.x) * width + (y - origin.y) * height) / (width ** 2 + height ** 2);
    dispatch({ type: 'resize', id, size: getItemSize(item) * scale });
  }

  const actions: HandleAction[] = [
    {
      name: 'activate',
      label: t(item.kind === 'text' ? 'editor.editText' : 'editor.resize'),
      keys: ['Enter', ' '],
      run: item.kind === 'text' ? () => onEditText(item) : selectItem,
    },
    {
      name: 'enlarge',
      label: t('common.increase', { name: t('editor.size') }),
      keys: ['+', '='],
      run: () => dispatch({ type: 'resize', id, size: getItemSize(item) + 1 }),
    },
    {
      name: 'shrink',
      label: t('common.decrease', { name: t('editor.size') }),
      keys: ['-'],
      run: () => dispatch({ type: 'resize', id, size: getItemSize(item) - 1 }),
    },
    {
      name: 'delete',
      label: t('common.delete'),
      keys: ['Delete', 'Backspace'],
      run: () => dispatch({ type: 'remove', id }),
    },
  ];

  return (
    <>
      <DragHandle
        {...dragProps}
        label={item.text ? t('editor.textItem', { text: item.text }) : t('editor.signatureItem')}
        position={origin}
        keyStep={(KEY_STEP_MM / getPageSizeMm(viewRotation).width) * pageRect.width}
        extraActions={actions}
        onFocus={selectItem}
        onMove={moveOrigin}
        onStep={onReveal}
        style={[
          styles.target,
          isSelected && styles.raised,
          {
            left: origin.x + (width - targetWidth) / 2,
            top: origin.y + (height - targetHeight) / 2,
            width: targetWidth,
            height: targetHeight,
          },
        ]}
      >
        <View style={[styles.outline, isSelected && styles.selectedOutline, outlineSize]} />
      </DragHandle>
      {/* A turned item does not grow towards this corner, so only the stepper resizes it. */}
      {isSelected && quarterTurns === 0 && (
        <DragHandle
          {...dragProps}
          position={corner}
          onMove={resizeToCorner}
          style={[styles.resizeTarget, styles.raised, knobPosition]}
        >
          <View style={styles.knob} />
        </DragHandle>
      )}
    </>
  );
}

// The page is white in both color schemes, so its frames use the light palette.
const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
    // Focus selects the item, so the selection outline is its focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  raised: { zIndex: 1 },
  outline: { borderRadius: RADIUS.page, borderWidth: 1, borderColor: PALETTES.light.border },
  selectedOutline: { borderWidth: OUTLINE_WIDTH, borderColor: PALETTES.light.moss },
  // Extends away from the item.
  resizeTarget: {
    position: 'absolute',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    margin: -SPACE.xxs,
    cursor: 'pointer',
  },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    margin: OUTLINE_GAP,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: FAX_PAPER_COLOR,
    backgroundColor: PALETTES.light.moss,
  },
});

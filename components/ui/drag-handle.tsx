import { type PropsWithChildren, type ReactNode } from 'react';
import { Platform, type StyleProp, View, type ViewStyle } from 'react-native';

import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { useLocale } from '@/contexts/locale-context';
import type { Point } from '@/domain/editor/geometry';

const DIRECTIONS = [
  { name: 'left', key: 'ArrowLeft', x: -1, y: 0 },
  { name: 'right', key: 'ArrowRight', x: 1, y: 0 },
  { name: 'up', key: 'ArrowUp', x: 0, y: -1 },
  { name: 'down', key: 'ArrowDown', x: 0, y: 1 },
] as const;
/** Applies to an arrow key with Shift, and to a screen reader's action. */
const LARGE_STEP_FACTOR = 10;
/** A tap moves less than this, so it leaves the handle where it is. */
const MIN_DRAG_DISTANCE = 3;

export interface HandleAction {
  /** The accessibility action's name. `activate` also runs on a double tap. */
  name: string;
  label: string;
  /** Values of `KeyboardEvent.key`. */
  keys: string[];
  run(isLargeStep: boolean): void;
}

interface DragHandleProps extends PropsWithChildren {
  /** Omit when another control offers the same to keyboards and screen readers. */
  label?: string;
  /** The point that is dragged, in the parent's layout units. */
  position: Point;
  /** How far an arrow key moves `position`. */
  keyStep?: number;
  extraActions?: HandleAction[];
  onMove(position: Point): void;
  /** Called after a move by an arrow key or a screen reader action. */
  onStep?(): void;
  onDragStart(): void;
  onDragEnd(): void;
  onFocus?(): void;
  onBlur?(): void;
  style: StyleProp<ViewStyle>;
}

/** A view that is moved by touch, mouse, arrow keys or screen reader actions. */
export function DragHandle({
  label,
  position,
  keyStep = 1,
  extraActions = [],
  onMove,
  onStep,
  onDragStart,
  onDragEnd,
  ...viewProps
}: DragHandleProps): ReactNode {
  const { t } = useLocale();
  const grabOffset = useSharedValue<Point | null>(null);

  const moveActions = DIRECTIONS.map(({ name, key, x, y }): HandleAction => ({
    name,
    label: t(`editor.move.${name}`),
    keys: [key],
    run(isLargeStep) {
      const distance = isLargeStep ? keyStep * LARGE_STEP_FACTOR : keyStep;
      onMove({ x: position.x + x * distance, y: position.y + y * distance });
      onStep?.();
    },
  }));
  const actions = [...moveActions, ...extraActions];

  function runAction(actionName: string): void {
    actions.find(({ name }) => name === actionName)?.run(true);
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const action = actions.find(({ keys }) => keys.includes(event.key));
    if (!action || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    action.run(event.shiftKey);
  }

  // Window coordinates are used because the view itself moves under the pointer.
  function followPointer(pointer: { absoluteX: number; absoluteY: number }): void {
    const offset = grabOffset.get();
    if (offset) onMove({ x: pointer.absoluteX + offset.x, y: pointer.absoluteY + offset.y });
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(MIN_DRAG_DISTANCE)
    .maxPointers(1)
    .onBegin(({ absoluteX, absoluteY }) => {
      grabOffset.set({ x: position.x - absoluteX, y: position.y - absoluteY });
      onDragStart();
    })
    .onStart(followPointer)
    .onUpdate(followPointer)
    .onFinalize(() => {
      grabOffset.set(null);
      onDragEnd();
    });
  const doubleTapGesture = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(4 * MIN_DRAG_DISTANCE)
    .onStart(() => runAction('activate'));

  const accessibilityProps = label && {
    accessible: true,
    role: 'button' as const,
    'aria-label': label,
    accessibilityActions: actions.map((action) => ({ name: action.name, label: action.label })),
    ...(Platform.OS === 'web' && { onKeyDown: handleKeyDown }),
  };
  return (
    <GestureDetector gesture={Gesture.Simultaneous(dragGesture, doubleTapGesture)}>
      <View
        {...viewProps}
        {...accessibilityProps}
        onAccessibilityAction={({ nativeEvent }) => runAction(nativeEvent.actionName)}
      />
    </GestureDetector>
  );
}

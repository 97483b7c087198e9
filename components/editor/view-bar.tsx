import type { Dispatch, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_SCALE, MIN_SCALE } from '@/components/pages/zoom-geometry';
import { IconButton } from '@/components/ui/icon-button';
import { SPACE } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import type { EditorAction, EditorState } from '@/domain/editor/editor-state';

const ZOOM_STEP_FACTOR = 2;

interface ViewBarProps {
  state: EditorState;
  dispatch: Dispatch<EditorAction>;
  scale: number;
  onZoom(factor: number): void;
  onRotate(): void;
}

/** Undo, redo, and the view's rotation and zoom. */
export function ViewBar({ state, dispatch, scale, onZoom, onRotate }: ViewBarProps): ReactNode {
  const { t } = useLocale();
  return (
    <View style={styles.bar}>
      <IconButton
        icon="undo"
        label={t('common.undo')}
        isDisabled={state.undoStack.length === 0}
        onPress={() => dispatch({ type: 'undo' })}
      />
      <IconButton
        icon="redo"
        label={t('editor.redo')}
        isDisabled={state.redoStack.length === 0}
        onPress={() => dispatch({ type: 'redo' })}
      />
      <View style={styles.spacer} />
      <IconButton icon="rotate-right" label={t('editor.rotateView')} onPress={onRotate} />
      <IconButton
        icon="zoom-out"
        label={t('editor.zoomOut')}
        isDisabled={scale <= MIN_SCALE}
        onPress={() => onZoom(1 / ZOOM_STEP_FACTOR)}
      />
      <IconButton
        icon="zoom-in"
        label={t('editor.zoomIn')}
        isDisabled={scale >= MAX_SCALE}
        onPress={() => onZoom(ZOOM_STEP_FACTOR)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: SPACE.xs },
  spacer: { flex: 1 },
});

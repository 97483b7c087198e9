import { type Dispatch, type ReactNode, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { randomUUID } from 'expo-crypto';

import { FITTED_ZOOM } from '@/components/pages/zoom-geometry';
import type { ChosenSignature } from '@/components/signatures/signature-pad';
import { SignaturePicker } from '@/components/signatures/signature-picker';
import { Sheet } from '@/components/ui/sheet';
import { SPACE } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';
import type { EditItem } from '@/domain/draft/draft';
import { addRotations } from '@/domain/draft/page-changes';
import type { EditorAction, EditorState } from '@/domain/editor/editor-state';
import { TICK_TEXT, createSignatureItem, createTextItem, getItemBox } from '@/domain/editor/items';
import { MAX_ANNOTATION_COUNT } from '@/domain/limits';
import type { BasePageImage } from '@/hooks/use-draft-images';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { showToast } from '@/hooks/use-toast-store';
import { useUndoShortcuts } from '@/hooks/use-undo-shortcuts';
import { getServerTime } from '@/services/server-clock';
import { formatDate } from '@/utils/format-date';

import { createZoomLayout, getInsertionPoint, zoomToItem } from './canvas-geometry';
import { EditorCanvas } from './editor-canvas';
import { type EditorTool, EditorTools } from './editor-tools';
import { SelectionBar } from './selection-bar';
import { TextSheet } from './text-sheet';
import { ViewBar } from './view-bar';

type OpenSheet = { kind: 'signature' } | { kind: 'text'; item?: EditItem };

interface EditorWorkspaceProps {
  state: EditorState;
  dispatch: Dispatch<EditorAction>;
  image: BasePageImage;
}

/** The canvas, its controls and the sheets that they open. */
export function EditorWorkspace({ state, dispatch, image }: EditorWorkspaceProps): ReactNode {
  const styles = useStyles();
  const { t, language } = useLocale();
  const windowSize = useWindowDimensions();
  const [canvasSize, handleCanvasLayout] = useLayoutSize();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [zoom, setZoom] = useState(FITTED_ZOOM);
  // A landscape page is sent sideways. Turning only the view lets it be filled in at full size.
  const [viewRotation, setViewRotation] = useState(state.items.at(-1)?.viewRotation ?? 0);
  const layout = createZoomLayout(canvasSize ?? windowSize, viewRotation);
  const insertionPoint = { ...getInsertionPoint(zoom, layout, state.items.length), viewRotation };
  const selectedItem = state.items.find(({ id }) => id === state.selectedId);
  const isLandscape = windowSize.width > windowSize.height;
  const openTextSheet = (item: EditItem): void => setSheet({ kind: 'text', item });
  useUndoShortcuts(sheet === null, dispatch);

  function addText(text: string): void {
    // The fields of one form usually take the same size.
    const fontSize = state.items.findLast(({ kind }) => kind === 'text')?.fontSize;
    dispatch({ type: 'add', item: createTextItem(randomUUID(), insertionPoint, text, fontSize) });
  }

  function addSignature({ drawing, id }: ChosenSignature): void {
    setSheet(null);
    dispatch({ type: 'add', item: createSignatureItem(randomUUID(), insertionPoint, drawing, id) });
  }

  function applyTool(tool: EditorTool): void {
    if (state.items.length >= MAX_ANNOTATION_COUNT) {
      showToast({ message: t('editor.tooManyItems', { limit: MAX_ANNOTATION_COUNT }) });
    } else if (tool === 'date') {
      addText(formatDate(getServerTime(), 'dayMonthYear', language));
    } else if (tool === 'tick') {
      addText(TICK_TEXT);
    } else {
      setSheet({ kind: tool });
    }
  }

  function applyText(text: string, item?: EditItem): void {
    setSheet(null);
    if (text === (item?.text ?? '')) return;
    if (!item) addText(text);
    else if (text) dispatch({ type: 'setText', id: item.id, text });
    else dispatch({ type: 'remove', id: item.id });
  }

  function zoomView(factor: number): void {
    setZoom(
      zoomToItem(zoom, layout, factor, selectedItem && getItemBox(selectedItem, viewRotation)),
    );
  }

  function rotateView(): void {
    setViewRotation(addRotations(viewRotation, 90));
    setZoom(FITTED_ZOOM);
  }

  const viewBar = (
    <ViewBar
      state={state}
      dispatch={dispatch}
      scale={zoom.scale}
      onZoom={zoomView}
      onRotate={rotateView}
    />
  );
  return (
    <View style={[styles.workspace, isLandscape && styles.landscapeWorkspace]}>
      {!isLandscape && viewBar}
      <View testID="editor-canvas" onLayout={handleCanvasLayout} style={styles.canvas}>
        {canvasSize && (
          <EditorCanvas
            image={image}
            layout={layout}
            viewRotation={viewRotation}
            state={state}
            dispatch={dispatch}
            zoom={zoom}
            setZoom={setZoom}
            onEditText={openTextSheet}
          />
        )}
      </View>
      <View style={[styles.panel, isLandscape && styles.sidePanel]}>
        {isLandscape && viewBar}
        <SelectionBar
          item={selectedItem}
          hasItems={state.items.length > 0}
          dispatch={dispatch}
          onEditText={openTextSheet}
        />
        <EditorTools onSelect={applyTool} />
      </View>
      {sheet?.kind === 'text' && (
        <TextSheet
          initialText={sheet.item?.text ?? ''}
          onDone={(text) => applyText(text, sheet.item)}
        />
      )}
      <Sheet
        isVisible={sheet?.kind === 'signature'}
        title={t('editor.tools.signature')}
        onClose={() => setSheet(null)}
      >
        <SignaturePicker onPick={addSignature} />
      </Sheet>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    workspace: { flex: 1 },
    landscapeWorkspace: { flexDirection: 'row' },
    canvas: { flex: 1, backgroundColor: colors.divider },
    panel: { gap: SPACE.xs, paddingVertical: SPACE.xs, paddingHorizontal: SPACE.sm },
    sidePanel: { width: 328, gap: SPACE.lg },
  }),
);

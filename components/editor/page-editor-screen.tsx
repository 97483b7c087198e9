import { type ReactNode, useReducer, useRef } from 'react';
import { StyleSheet, type View } from 'react-native';

import { useMutation } from '@tanstack/react-query';
import { Stack } from 'expo-router';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { SPACE } from '@/constants/layout';
import { useDraft, useDraftActions } from '@/contexts/draft-context';
import { useLocale } from '@/contexts/locale-context';
import { hasErrorCode } from '@/domain/api/errors';
import { type DraftPage, findPage } from '@/domain/draft/draft';
import { createEditorState, reduceEditorState } from '@/domain/editor/editor-state';
import { isItemOverflowing } from '@/domain/editor/items';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useBasePageImage } from '@/hooks/use-draft-images';
import { captureOverlay } from '@/services/editor/overlay-capture';
import { navigateBack } from '@/services/navigation';

import { CaptureLayer } from './capture-layer';
import { EditorWorkspace } from './editor-workspace';
import { MissingPageScreen } from './missing-page-screen';
import { PendingPageState } from './pending-page-state';

function closeEditor(): void {
  navigateBack('/compose');
}

function PageEditor({ page }: { page: DraftPage }): ReactNode {
  const { t } = useLocale();
  const { setPageEdit } = useDraftActions();
  const image = useBasePageImage(page.id);
  const [state, dispatch] = useReducer(
    reduceEditorState,
    page.edit?.items ?? [],
    createEditorState,
  );
  const captureLayerRef = useRef<View>(null);
  const { items, undoStack } = state;
  const hasChanges = undoStack.length > 0;
  const hasOverflow = items.some(isItemOverflowing);
  const exitWithoutAsking = useDiscardGuard(hasChanges);
  // A local preview lacks the page's rotation, so items placed on it would arrive elsewhere.
  const isImageUsable = image !== null && !(image.isLocalPreview && page.rotation !== 0);

  const saveEdit = useMutation({
    async mutationFn() {
      if (!hasChanges) return;
      if (items.length === 0) return setPageEdit(page.id, null);
      await captureOverlay(captureLayerRef, (overlayUri) =>
        setPageEdit(page.id, { items, overlayUri }),
      );
    },
    onSuccess: () => exitWithoutAsking(closeEditor),
  });
  const saveErrorKey = hasErrorCode(saveEdit.error, 'offline')
    ? 'errors.offline'
    : 'editor.saveFailed';

  return (
    <Screen
      title={t('editor.title')}
      variant="close"
      layout="fill"
      onExit={closeEditor}
      actions={
        <Button
          label={t('common.save')}
          isDisabled={hasOverflow}
          isBusy={saveEdit.isPending}
          onPress={() => saveEdit.mutate()}
          style={styles.saveButton}
        />
      }
      banner={
        (hasOverflow || saveEdit.isError) && (
          <Banner
            isFullWidth
            variant="error"
            message={t(hasOverflow ? 'editor.textOverflow' : saveErrorKey)}
          />
        )
      }
    >
      {/* On iOS, dragging an item to the right would also swipe the screen away. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <CaptureLayer ref={captureLayerRef} items={items} />
      {isImageUsable ? (
        <EditorWorkspace state={state} dispatch={dispatch} image={image} />
      ) : (
        <PendingPageState page={page} />
      )}
    </Screen>
  );
}

export function PageEditorScreen({ pageId }: { pageId: string }): ReactNode {
  const { t } = useLocale();
  const page = findPage(useDraft(), pageId);
  return page ? (
    <PageEditor key={pageId} page={page} />
  ) : (
    <MissingPageScreen title={t('editor.title')} />
  );
}

const styles = StyleSheet.create({
  saveButton: { marginEnd: SPACE.xxs },
});

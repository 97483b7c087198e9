import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMutation, useQueryClient } from '@tanstack/react-query';
import { Stack, router } from 'expo-router';

import { MissingPageScreen } from '@/components/editor/missing-page-screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ErrorState } from '@/components/ui/error-state';
import { IconButton } from '@/components/ui/icon-button';
import { LoadingState } from '@/components/ui/loading-state';
import { Screen } from '@/components/ui/screen';
import { SPACE } from '@/constants/layout';
import { useDraft, useDraftActions } from '@/contexts/draft-context';
import { useLocale } from '@/contexts/locale-context';
import { type DraftSource, findPage, findPageSource } from '@/domain/draft/draft';
import type { PhotoAdjustment } from '@/domain/models/page-source';
import type { Rotation } from '@/domain/models/primitives';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useDraftFileUri } from '@/hooks/use-draft-images';
import { renderPagePreview, usePhotoOutline } from '@/hooks/use-page-preview';
import { showToast } from '@/hooks/use-toast-store';
import { navigateBack } from '@/services/navigation';
import { INITIAL_ADJUSTMENT } from '@/services/scanner/captures';
import { encodeDraftPreview } from '@/services/scanner/page-preview';
import { getPageNumber } from '@/services/scanner/scanned-pages';

import { AdjustWorkspace } from './adjust-workspace';

interface PhotoAdjusterProps {
  pageId: string;
  source: Extract<DraftSource, { kind: 'photo' | 'file' }>;
}

function PhotoAdjuster({ pageId, source }: PhotoAdjusterProps): ReactNode {
  const { t } = useLocale();
  const draft = useDraft();
  const { adjustPhoto } = useDraftActions();
  const queryClient = useQueryClient();
  const photoUri = useDraftFileUri(source.file.id);
  const outline = usePhotoOutline(photoUri);
  const [changes, setChanges] = useState<Partial<PhotoAdjustment>>({});
  const exitWithoutAsking = useDiscardGuard(Object.keys(changes).length > 0);

  // An attached image has no adjustment yet, so it starts from the detected corners.
  const savedAdjustment =
    source.kind === 'photo'
      ? source.adjustment
      : { ...INITIAL_ADJUSTMENT, corners: outline.data?.corners ?? null };
  const adjustment = { ...savedAdjustment, ...changes };
  const applyChange = (change: Partial<PhotoAdjustment>): void =>
    setChanges((current) => ({ ...current, ...change }));

  const keepPage = useMutation({
    async mutationFn(uri: string) {
      const { page } = await renderPagePreview(queryClient, uri, adjustment);
      await adjustPhoto(pageId, adjustment, await encodeDraftPreview(page));
    },
    onSuccess: () => exitWithoutAsking(() => navigateBack('/compose')),
    onError: () => showToast({ message: t('editor.saveFailed') }),
  });

  function rotatePhoto(): void {
    applyChange({ uprightRotation: (((adjustment.uprightRotation ?? 0) + 90) % 360) as Rotation });
  }

  function retakePhoto(): void {
    exitWithoutAsking(() =>
      router.dismissTo({ pathname: '/compose/scan', params: { retakePageId: pageId } }),
    );
  }

  return (
    <Screen
      title={t('scanner.adjustTitle', { number: getPageNumber(draft, pageId) })}
      variant="close"
      layout="fill"
      actions={<IconButton icon="rotate-right" label={t('scanner.rotate')} onPress={rotatePhoto} />}
      banner={
        findPage(draft, pageId)?.edit && <Banner isFullWidth message={t('scanner.editedNote')} />
      }
    >
      {/* On iOS, dragging a corner to the right would also swipe the screen away. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      {outline.isPending && <LoadingState />}
      {outline.error && <ErrorState error={outline.error} onRetry={() => void outline.refetch()} />}
      {photoUri !== null && outline.data && (
        <AdjustWorkspace
          photoUri={photoUri}
          outline={outline.data}
          adjustment={adjustment}
          onChange={applyChange}
        >
          <View style={styles.buttons}>
            <Button
              variant="outlined"
              label={t('scanner.retake')}
              onPress={retakePhoto}
              style={styles.button}
            />
            <Button
              label={t('scanner.keep')}
              isBusy={keepPage.isPending}
              onPress={() => keepPage.mutate(photoUri)}
              style={styles.button}
            />
          </View>
        </AdjustWorkspace>
      )}
    </Screen>
  );
}

/** Crops and filters a scanned page or an attached image. */
export function AdjustScreen({ pageId }: { pageId: string }): ReactNode {
  const { t } = useLocale();
  const source = findPageSource(useDraft(), pageId);
  if (source?.kind === 'photo' || (source?.kind === 'file' && source.isImage)) {
    return <PhotoAdjuster key={source.file.id} pageId={pageId} source={source} />;
  }
  return <MissingPageScreen title={t('scanner.adjust')} />;
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  button: { flex: 1 },
});

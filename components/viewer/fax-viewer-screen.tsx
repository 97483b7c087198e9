import { type ReactNode, useState } from 'react';

import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';

import { PageViewer } from '@/components/pages/page-viewer';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useLocale } from '@/contexts/locale-context';
import { useDeleteFax } from '@/hooks/use-delete-fax';
import { useEntry } from '@/hooks/use-entries';
import { useFax } from '@/hooks/use-fax';
import { useFaxRotation } from '@/hooks/use-fax-rotation';
import { useMarkRead } from '@/hooks/use-mark-read';
import { useNumberLabel } from '@/hooks/use-number-label';
import { navigateBack } from '@/services/navigation';

import { FaxActions } from './fax-actions';
import { FaxMenu } from './fax-menu';
import { FaxPlaceholder } from './fax-placeholder';
import { FaxSummary } from './fax-summary';
import { NoteSheet } from './note-sheet';

interface FaxViewerScreenProps {
  faxId: string;
  /** Given when the viewer is a pane beside a list. */
  onClose?(): void;
}

/** The pages of a received or sent fax. The URL's `page` parameter counts from 1. */
export function FaxViewerScreen({ faxId, onClose }: FaxViewerScreenProps): ReactNode {
  const { t } = useLocale();
  const { page } = useLocalSearchParams<{ page?: string }>();
  const { fax, error, refetch } = useFax(faxId);
  const entry = useEntry(faxId) ?? fax?.entry;
  const { label } = useNumberLabel(entry?.numbers[0]);
  const { rotation, rotateClockwise } = useFaxRotation(faxId);
  const [isEditingNote, setIsEditingNote] = useState(false);
  const deletion = useMutation({ mutationFn: useDeleteFax() });
  useMarkRead(fax?.entry);

  const pages = fax?.document?.pages ?? [];
  const pageIndex = pages[Number(page) - 1] ? Number(page) - 1 : 0;
  const exit = onClose ?? navigateBack;
  const editNote = (): void => setIsEditingNote(true);

  return (
    <Screen
      layout="fill"
      variant={onClose ? 'close' : 'back'}
      title={entry && !entry.deleted ? label : t('viewer.title')}
      onExit={exit}
      actions={fax && <FaxMenu fax={fax} onEditNote={editNote} onMarkedUnread={exit} />}
      footer={
        fax && (
          <FaxActions
            fax={fax}
            pageIndex={pageIndex}
            rotation={rotation}
            isDeleting={deletion.isPending}
            // react-query drops this callback if the user has already left.
            onDelete={() =>
              deletion.mutate(fax.entry, { onSuccess: (isDeleted) => isDeleted && exit() })
            }
          />
        )
      }
    >
      {fax && (
        <FaxSummary
          entry={fax.entry}
          onEditNote={editNote}
          trailing={
            pages.length > 0 && (
              <IconButton
                icon="rotate-right"
                label={t('viewer.rotate')}
                onPress={rotateClockwise}
              />
            )
          }
        />
      )}
      {pages.length > 0 ? (
        <PageViewer
          pages={pages}
          pageIndex={pageIndex}
          rotation={rotation}
          onPageIndexChange={(index) => router.setParams({ page: String(index + 1) })}
        />
      ) : (
        <FaxPlaceholder
          fax={fax}
          error={deletion.isPending || deletion.data ? null : error}
          onRetry={refetch}
        />
      )}
      {fax && (
        <NoteSheet
          entry={fax.entry}
          isVisible={isEditingNote}
          onClose={() => setIsEditingNote(false)}
        />
      )}
    </Screen>
  );
}

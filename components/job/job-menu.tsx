import { type ReactNode, useState } from 'react';

import { ActionMenu } from '@/components/ui/action-menu';
import { IconButton } from '@/components/ui/icon-button';
import { NoteSheet } from '@/components/viewer/note-sheet';
import { useLocale } from '@/contexts/locale-context';
import { isFinalStatus } from '@/domain/models/delivery';
import type { SentFax } from '@/domain/models/fax';
import { useDeleteFax } from '@/hooks/use-delete-fax';
import { useSharing } from '@/hooks/use-sharing';
import { useStartDraft } from '@/hooks/use-start-draft';

interface JobMenuProps {
  fax: SentFax;
  onDeleted(): void;
}

export function JobMenu({ fax, onDeleted }: JobMenuProps): ReactNode {
  const { t } = useLocale();
  const { sharePdf } = useSharing();
  const { startForward } = useStartDraft();
  const deleteFax = useDeleteFax();
  const [openSheet, setOpenSheet] = useState<'menu' | 'note' | null>(null);
  const { entry } = fax;
  const isFinal = isFinalStatus(entry.status);

  async function deleteJob(): Promise<void> {
    if (await deleteFax(entry)) onDeleted();
  }

  return (
    <>
      <IconButton
        icon="more-vert"
        label={t('common.moreActions')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionMenu
        isVisible={openSheet === 'menu'}
        title={t('job.title')}
        onClose={() => setOpenSheet(null)}
        actions={[
          { icon: 'share', title: t('viewer.sharePdf'), onPress: () => sharePdf(fax) },
          { icon: 'shortcut', title: t('viewer.forward'), onPress: () => startForward(fax) },
          {
            icon: 'sticky-note-2',
            title: t(entry.note ? 'viewer.note.edit' : 'viewer.note.add'),
            onPress: () => setOpenSheet('note'),
          },
          {
            icon: 'delete-outline',
            title: t('common.delete'),
            detail: isFinal ? undefined : t('errors.job_not_final'),
            isDestructive: true,
            disabled: !isFinal,
            onPress: deleteJob,
          },
        ]}
      />
      <NoteSheet
        entry={entry}
        isVisible={openSheet === 'note'}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}

import { type ReactNode, useState } from 'react';

import { ActionMenu, type MenuAction } from '@/components/ui/action-menu';
import { IconButton } from '@/components/ui/icon-button';
import { useArchive } from '@/contexts/archive-context';
import { useLocale } from '@/contexts/locale-context';
import type { Fax } from '@/domain/models/fax';
import { useSharing } from '@/hooks/use-sharing';

interface FaxMenuProps {
  fax: Fax;
  onEditNote(): void;
  onMarkedUnread(): void;
}

/** The header's button for the less frequent actions. */
export function FaxMenu({ fax, onEditNote, onMarkedUnread }: FaxMenuProps): ReactNode {
  const { t } = useLocale();
  const archive = useArchive();
  const { shareOriginal } = useSharing();
  const [isOpen, setIsOpen] = useState(false);

  function markUnread(): void {
    archive.editEntry(fax.entry.id, { read: false });
    onMarkedUnread();
  }

  const actions: MenuAction[] = [
    {
      icon: 'edit-note',
      title: t(fax.entry.note ? 'viewer.note.edit' : 'viewer.note.add'),
      onPress: onEditNote,
    },
  ];
  if (fax.direction === 'received') {
    actions.push(
      { icon: 'mark-as-unread', title: t('viewer.markUnread'), onPress: markUnread },
      { icon: 'file-present', title: t('viewer.shareOriginal'), onPress: () => shareOriginal(fax) },
    );
  }

  return (
    <>
      <IconButton
        icon="more-vert"
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      <ActionMenu
        isVisible={isOpen}
        title={t('common.moreActions')}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

import type { ReactNode } from 'react';

import { Toolbar, type ToolbarAction } from '@/components/ui/toolbar';
import { useLocale } from '@/contexts/locale-context';
import type { Fax } from '@/domain/models/fax';
import type { Rotation } from '@/domain/models/primitives';
import { useSharing } from '@/hooks/use-sharing';
import { useStartDraft } from '@/hooks/use-start-draft';

interface FaxActionsProps {
  fax: Fax;
  pageIndex: number;
  rotation: Rotation;
  isDeleting: boolean;
  onDelete(): void;
}

export function FaxActions({
  fax,
  pageIndex,
  rotation,
  isDeleting,
  onDelete,
}: FaxActionsProps): ReactNode {
  const { t } = useLocale();
  const { startReply, startForward, startSign } = useStartDraft();
  const { sharePdf, isSharing } = useSharing();
  // A quarter turn only helps reading: on the line it would shrink the page.
  const draftRotation = rotation === 180 ? rotation : 0;

  const replyAction: ToolbarAction = {
    icon: 'reply',
    label: t('viewer.reply'),
    onPress: () => void startReply(fax),
  };
  const forwardAction: ToolbarAction = {
    icon: 'shortcut',
    label: t('viewer.forward'),
    onPress: () => void startForward(fax, draftRotation),
  };
  const signAction: ToolbarAction = {
    icon: 'draw',
    label: t('viewer.sign'),
    onPress: () => void startSign(fax, pageIndex, draftRotation),
  };
  const shareAction: ToolbarAction = {
    icon: 'share',
    label: t('viewer.share'),
    accessibilityLabel: t('viewer.sharePdf'),
    isBusy: isSharing,
    onPress: () => sharePdf(fax),
  };
  const deleteAction: ToolbarAction = {
    icon: 'delete-outline',
    label: t('common.delete'),
    isDestructive: true,
    isBusy: isDeleting,
    onPress: onDelete,
  };

  // Job Detail deletes a sent fax.
  if (fax.direction === 'sent') return <Toolbar actions={[forwardAction, shareAction]} />;
  if (!fax.document) return <Toolbar actions={[replyAction, deleteAction]} />;
  return <Toolbar actions={[replyAction, forwardAction, signAction, shareAction, deleteAction]} />;
}

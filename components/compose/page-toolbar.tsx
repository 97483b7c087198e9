import { type ReactNode, useState } from 'react';

import { router } from 'expo-router';

import { Toolbar, type ToolbarAction } from '@/components/ui/toolbar';
import { useDraft, useDraftActions } from '@/contexts/draft-context';
import { useLocale } from '@/contexts/locale-context';
import type { PageView } from '@/services/drafts/page-views';

import { MovePageSheet } from './move-page-sheet';

interface PageToolbarProps {
  view: PageView;
  onRemove(): void;
}

export function PageToolbar({ view, onRemove }: PageToolbarProps): ReactNode {
  const { t } = useLocale();
  const { pages } = useDraft();
  const { rotatePage } = useDraftActions();
  const [isMoving, setIsMoving] = useState(false);
  const { id: pageId, source } = view;

  function openScreen(pathname: '/compose/text' | '/compose/adjust' | '/compose/edit'): void {
    router.navigate({ pathname, params: { pageId } });
  }

  const actions: ToolbarAction[] = [];
  if (!source || source.kind === 'text') {
    actions.push({
      icon: 'edit-note',
      label: t('compose.preview.editText'),
      onPress: () => openScreen('/compose/text'),
    });
  } else if (source.kind === 'photo' || (source.kind === 'file' && source.isImage)) {
    actions.push({
      icon: 'crop',
      label: t('compose.preview.adjust'),
      onPress: () => openScreen('/compose/adjust'),
    });
  }
  if (source) {
    actions.push(
      {
        icon: 'draw',
        label: t('compose.preview.sign'),
        onPress: () => openScreen('/compose/edit'),
      },
      {
        icon: 'rotate-right',
        label: t('compose.preview.rotate'),
        onPress: () => rotatePage(pageId),
      },
      {
        icon: 'swap-horiz',
        label: t('compose.preview.move'),
        isDisabled: pages.length < 2,
        onPress: () => setIsMoving(true),
      },
    );
  }
  actions.push({
    icon: 'delete-outline',
    label: t('compose.preview.remove'),
    isDestructive: true,
    onPress: onRemove,
  });

  return (
    <>
      <Toolbar actions={actions} />
      <MovePageSheet view={view} isVisible={isMoving} onClose={() => setIsMoving(false)} />
    </>
  );
}

import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Stepper } from '@/components/ui/stepper';
import { useDraft, useDraftActions } from '@/contexts/draft-context';
import { useLocale } from '@/contexts/locale-context';
import type { PageView } from '@/services/drafts/page-views';
import { localizeDigits } from '@/utils/format-number';

interface MovePageSheetProps {
  view: PageView;
  isVisible: boolean;
  onClose(): void;
}

export function MovePageSheet({ view, isVisible, onClose }: MovePageSheetProps): ReactNode {
  const { t, language } = useLocale();
  const { pages } = useDraft();
  const { movePage } = useDraftActions();

  function moveAndClose(toIndex: number): void {
    movePage(view.id, toIndex);
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('compose.move.title')}
      onClose={onClose}
      footer={<Button size="large" label={t('common.done')} onPress={onClose} />}
    >
      <Card>
        <Row
          title={t('compose.move.position')}
          trailing={
            <Stepper
              label={t('compose.move.position')}
              steps={[...pages.keys()]}
              value={pages.findIndex(({ id }) => id === view.id)}
              valueLabel={localizeDigits(view.pageNumber, language)}
              onValueChange={(toIndex) => movePage(view.id, toIndex)}
            />
          }
        />
        <Row
          icon="vertical-align-top"
          title={t('compose.move.first')}
          trailing={null}
          onPress={() => moveAndClose(0)}
        />
        <Row
          icon="vertical-align-bottom"
          title={t('compose.move.last')}
          trailing={null}
          onPress={() => moveAndClose(pages.length - 1)}
        />
      </Card>
    </Sheet>
  );
}

import type { ReactNode } from 'react';

import { router } from 'expo-router';

import { Screen } from '@/components/ui/screen';
import { useLocale } from '@/contexts/locale-context';

import { DraftPreview } from './draft-preview';

export function PreviewScreen({ pageId }: { pageId: string | undefined }): ReactNode {
  const { t } = useLocale();
  return (
    <Screen variant="back" layout="fill" title={t('compose.preview.title')}>
      <DraftPreview
        pageId={pageId}
        onPageIdChange={(nextPageId) => router.setParams({ pageId: nextPageId })}
      />
    </Screen>
  );
}

import { type ReactNode, useEffect, useState } from 'react';

import { router } from 'expo-router';
import type { TFunction } from 'i18next';

import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useDraft, useDraftState } from '@/contexts/draft-context';
import { useLocale } from '@/contexts/locale-context';
import { useServices } from '@/contexts/services-context';
import { type Draft, hasDraftContent } from '@/domain/draft/draft';
import { useComposeExit } from '@/hooks/use-compose-exit';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { usePageViews } from '@/hooks/use-page-views';
import { cachePreflight } from '@/services/api/preflight';
import { selectPageView } from '@/services/drafts/page-views';

import { DraftBanners } from './draft-banners';
import { DraftPreview } from './draft-preview';
import { DropOverlay } from './drop-overlay';
import { OptionsSection } from './options-section';
import { PagesSection } from './pages-section';
import { RecipientsSection } from './recipients-section';
import { SendBar } from './send-bar';

function getTitle(t: TFunction, { editedJob, replyToId }: Draft): string {
  if (editedJob) return t('compose.title.edit');
  return t(replyToId ? 'compose.title.reply' : 'common.newFax');
}

function openPreviewScreen(pageId: string): void {
  router.navigate({ pathname: '/compose/preview', params: { pageId } });
}

export function ComposeScreen(): ReactNode {
  const { t } = useLocale();
  const { apiUrl } = useServices();
  const draft = useDraft();
  const isSending = useDraftState((state) => state.isSending);
  const views = usePageViews();
  const isWide = useIsWideLayout();
  const { closeCompose, discardDraft } = useComposeExit();
  const [chosenPageId, setChosenPageId] = useState<string>();
  const selectedPageId = isWide ? selectPageView(views, chosenPageId)?.id : undefined;

  useEffect(() => cachePreflight(apiUrl, 'submitFax'), [apiUrl]);

  return (
    <>
      <Screen
        variant="close"
        title={getTitle(t, draft)}
        onExit={closeCompose}
        actions={
          hasDraftContent(draft) && (
            <IconButton
              icon="delete-outline"
              color="moss"
              label={t('compose.discard.action')}
              isDisabled={isSending}
              onPress={discardDraft}
            />
          )
        }
        banner={<DraftBanners />}
        footer={<SendBar />}
        aside={isWide && <DraftPreview pageId={selectedPageId} onPageIdChange={setChosenPageId} />}
      >
        {draft.editedJob && <Banner icon="schedule" message={t('compose.editNotice')} />}
        <RecipientsSection />
        <PagesSection
          views={views}
          selectedPageId={selectedPageId}
          onOpenPage={isWide ? setChosenPageId : openPreviewScreen}
        />
        <OptionsSection />
      </Screen>
      <DropOverlay />
    </>
  );
}

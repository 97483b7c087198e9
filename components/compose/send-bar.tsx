import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TFunction } from 'i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useDraftActions, useDraftState } from '@/contexts/draft-context';
import { useLocale } from '@/contexts/locale-context';
import { hasErrorCode, isTransientError } from '@/domain/api/errors';
import { type Draft, countPages } from '@/domain/draft/draft';
import { estimateLineSeconds, findReadyPages, findSendBlocker } from '@/domain/draft/draft-job';
import { listPendingKeys } from '@/domain/draft/render-steps';
import { SECOND_MS } from '@/domain/limits';
import type { Page } from '@/domain/models/document';
import { useIsOnline } from '@/hooks/use-is-online';
import { useServerTime } from '@/hooks/use-server-time';
import { getErrorMessage } from '@/utils/error-message';

const SCHEDULE_CHECK_INTERVAL_MS = 5 * SECOND_MS;

/** Returns "3 pages · about 2 minutes on the line". */
function formatSummary(t: TFunction, pages: Page[]): string {
  const seconds = Math.round(estimateLineSeconds(pages) / 10) * 10;
  const lineTime =
    seconds < 60
      ? t('compose.send.lineSeconds', { seconds })
      : t('compose.send.lineMinutes', { count: Math.round(seconds / 60) });
  return t('common.pageCount', { count: pages.length }) + t('common.separator') + lineTime;
}

function getSendLabel(t: TFunction, { editedJob, scheduledAt }: Draft): string {
  if (editedJob)
    return t(scheduledAt === null ? 'compose.send.sendEditNow' : 'compose.send.saveEdit');
  return t(scheduledAt === null ? 'compose.send.now' : 'compose.send.later');
}

function SendError({ error }: { error: unknown }): ReactNode {
  const { t } = useLocale();
  const { sendDraft, overwriteJob } = useDraftActions();
  const bannerProps = { variant: 'error', message: getErrorMessage(t, error) } as const;
  if (hasErrorCode(error, 'version_conflict')) {
    return (
      <Banner
        {...bannerProps}
        action={{ label: t('compose.conflict.overwrite'), onPress: overwriteJob }}
      />
    );
  }
  const retryAction = { label: t('common.retry'), onPress: sendDraft };
  return <Banner {...bannerProps} action={isTransientError(error) ? retryAction : undefined} />;
}

/** The Send button, under the fax's length or the reason that it cannot go yet. */
export function SendBar(): ReactNode {
  const { t } = useLocale();
  const state = useDraftState((draftState) => draftState);
  const { sendDraft } = useDraftActions();
  const isOnline = useIsOnline();
  const blocker = findSendBlocker(state, useServerTime(SCHEDULE_CHECK_INTERVAL_MS));
  const pages = findReadyPages(state) ?? [];
  const pageCount = countPages(state.draft);
  const readyPageCount = pageCount - listPendingKeys(state).length;
  const isSendUnconfirmed =
    !state.draft.editedJob && hasErrorCode(state.sendError, 'offline', 'timeout');
  const refusalCount = state.draft.refusals.length;
  const blockerMessage = isOnline
    ? blocker && t(`compose.send.blockers.${blocker}`)
    : t('errors.offline');

  return (
    <>
      {isOnline && state.sendError !== null && <SendError error={state.sendError} />}
      <View>
        {/* Outside the live region, which would announce every page. */}
        {readyPageCount > 0 && readyPageCount < pageCount && (
          <Text variant="detail" color="secondInk" isCentered>
            {t('compose.send.readyCount', { number: readyPageCount, total: pageCount })}
          </Text>
        )}
        <View aria-live="polite">
          {pages.length > 0 && (
            <Text variant="detail" color="secondInk" isCentered>
              {isSendUnconfirmed ? t('compose.send.unconfirmed') : formatSummary(t, pages)}
            </Text>
          )}
          {/* The refusal itself may be scrolled out of view. */}
          {refusalCount > 0 && (
            <Text variant="detailStrong" color="bad" isCentered>
              {t('compose.send.refused', { count: refusalCount })}
            </Text>
          )}
          {!!blockerMessage && (
            <Text variant="detailStrong" color={isOnline ? 'secondInk' : 'bad'} isCentered>
              {blockerMessage}
            </Text>
          )}
        </View>
      </View>
      <Button
        size="large"
        icon={state.draft.scheduledAt === null ? 'send' : 'schedule'}
        label={getSendLabel(t, state.draft)}
        isDisabled={!!blockerMessage}
        isBusy={state.isSending}
        onPress={sendDraft}
      />
    </>
  );
}

import { type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { type NativeStackNavigationProp, useIsFocused, useNavigation } from 'expo-router';
import type { ParamListBase } from 'expo-router/react-navigation';

import { Banner } from '@/components/ui/banner';
import { useDraft, useDraftActions } from '@/contexts/draft-context';
import { useLocale } from '@/contexts/locale-context';
import { ApiError } from '@/domain/api/errors';
import type { Refusal } from '@/domain/draft/draft';
import { findLimitError } from '@/domain/draft/draft-limits';
import { dismissRefusal } from '@/domain/draft/refusals';
import { MAX_PAGE_COUNT } from '@/domain/limits';
import type { PageView } from '@/services/drafts/page-views';
import { getErrorMessage } from '@/utils/error-message';
import { localizeDigits } from '@/utils/format-number';

import { PageRangeSheet } from './page-range-sheet';

function RefusalNotice({ id, fileName, reason, details }: Refusal): ReactNode {
  const { t } = useLocale();
  const { changeDraft } = useDraftActions();
  const cause =
    reason === 'copy_failed'
      ? t('compose.pages.copyFailed')
      : getErrorMessage(t, new ApiError(reason, fileName, details));
  return (
    <Banner
      variant="error"
      message={t('compose.pages.refusal', { fileName, cause })}
      onDismiss={() => changeDraft((draft) => dismissRefusal(draft, id))}
    />
  );
}

function LimitNotice(): ReactNode {
  const { t } = useLocale();
  const draft = useDraft();
  const isFocused = useIsFocused();
  const needsRange = draft.pages.length > MAX_PAGE_COUNT;
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();

  // A forward of a long fax opens with the question. iOS waits for the screen's transition, because
  // it cannot present a sheet while the dialog that replaced the previous draft is still closing.
  const [isChoosing, setIsChoosing] = useState(needsRange && Platform.OS !== 'ios');
  useEffect(() => {
    if (!needsRange || Platform.OS !== 'ios') return;
    const unsubscribe = navigation.addListener('transitionEnd', () => {
      unsubscribe();
      setIsChoosing(true);
    });
    return unsubscribe;
  }, [navigation, needsRange]);

  const limitError = findLimitError(draft);
  const chooseAction = {
    label: t('compose.range.title'),
    onPress: (): void => setIsChoosing(true),
  };
  if (!limitError) return null;
  return (
    <>
      <Banner
        variant="error"
        message={getErrorMessage(t, limitError)}
        action={needsRange ? chooseAction : undefined}
      />
      <PageRangeSheet isVisible={isChoosing && isFocused} onClose={() => setIsChoosing(false)} />
    </>
  );
}

/** Refused files, exceeded limits, failed pages and blank pages. */
export function PageNotices({ views }: { views: PageView[] }): ReactNode {
  const { t, language } = useLocale();
  const { refusals } = useDraft();
  const { retryRendering } = useDraftActions();
  const failedView = views.find(({ error }) => error !== undefined);
  const blankPageNumbers = views
    .filter(({ status }) => status === 'blank')
    .map(({ pageNumber }) => localizeDigits(pageNumber, language));

  return (
    <>
      {refusals.map((refusal) => (
        <RefusalNotice key={refusal.id} {...refusal} />
      ))}
      <LimitNotice />
      {failedView && (
        <Banner
          variant={failedView.status === 'failed' ? 'error' : 'warning'}
          title={t('compose.pages.failure', { number: failedView.pageNumber })}
          message={getErrorMessage(t, failedView.error)}
          action={{ label: t('common.retry'), onPress: retryRendering }}
        />
      )}
      {blankPageNumbers.length > 0 && (
        <Banner
          variant="warning"
          message={t('compose.pages.blank', {
            count: blankPageNumbers.length,
            numbers: blankPageNumbers.join(t('compose.pages.numberSeparator')),
          })}
        />
      )}
    </>
  );
}

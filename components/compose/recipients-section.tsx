import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Section } from '@/components/ui/section';
import { SPACE } from '@/constants/layout';
import { useDraft, useDraftActions, useDraftState } from '@/contexts/draft-context';
import { useLocale } from '@/contexts/locale-context';
import { resolveOptions } from '@/domain/draft/draft-job';
import {
  addRecipients,
  filterRecentNumbers,
  resolveRecipients,
} from '@/domain/draft/draft-recipients';
import { MAX_RECIPIENT_COUNT } from '@/domain/limits';
import { isLikelySwitchboard } from '@/domain/recipients';
import { useRecentRecipients } from '@/hooks/use-recent-recipients';

import { NumberChips } from './number-chips';
import { RecipientField } from './recipient-field';

/** Most faxes have one recipient, so fewer are offered after the first. */
const RECENT_COUNTS = { beforeFirst: 4, afterFirst: 2 };

export function RecipientsSection(): ReactNode {
  const { t } = useLocale();
  const draft = useDraft();
  const { changeDraft, setFields } = useDraftActions();
  const defaultCountry = useDraftState((state) => state.defaults.defaultCountry);
  const isTelefaxOn = useDraftState((state) => resolveOptions(state).telefaxMode);
  const recentNumbers = filterRecentNumbers(draft, useRecentRecipients());
  const recentCount = RECENT_COUNTS[draft.recipients.length > 0 ? 'afterFirst' : 'beforeFirst'];
  const { numbers } = resolveRecipients(draft, defaultCountry);
  const isReplyWithoutNumber =
    draft.replyToId !== null && draft.recipients.length === 0 && draft.recipientText === '';

  // The typed digits were a search for this number, so they are cleared.
  function addRecentNumber(number: string): void {
    changeDraft((current) =>
      addRecipients({ ...current, recipientText: '' }, [number], defaultCountry),
    );
  }

  return (
    <Section
      title={t('compose.recipients.title')}
      note={
        numbers.length > 1
          ? t('compose.recipients.count', { number: numbers.length, total: MAX_RECIPIENT_COUNT })
          : undefined
      }
    >
      <View>
        <RecipientField />
        <NumberChips
          kind="recent"
          numbers={recentNumbers.slice(0, recentCount)}
          onPress={addRecentNumber}
          style={styles.recents}
        />
      </View>
      {isReplyWithoutNumber && <Banner message={t('compose.recipients.replyNeedsNumber')} />}
      {!isTelefaxOn && numbers.some(isLikelySwitchboard) && (
        <Banner
          icon="support-agent"
          message={t('compose.recipients.switchboard')}
          action={{
            label: t('compose.recipients.useTelefax'),
            onPress: () => setFields({ options: { ...draft.options, telefaxMode: true } }),
          }}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  recents: { paddingTop: SPACE.xxs },
});

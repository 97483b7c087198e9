import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ChoiceRow } from '@/components/ui/choice-row';
import { Row } from '@/components/ui/row';
import { SCREEN_GUTTER } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import type { ContactNumber } from '@/domain/contacts';
import { parseRecipients } from '@/domain/recipients';
import { formatFaxNumber } from '@/utils/format-number';

const EXPLAINED_REASONS = ['mobile', 'premium', 'missing_area_code', 'extension'] as const;

interface ContactRowProps {
  contact: ContactNumber;
  country: string;
  selectedNumbers: string[];
  onToggle(number: string): void;
}

/** Parses its own number, so only the rows on screen pay for parsing. */
export function ContactRow({
  contact,
  country,
  selectedNumbers,
  onToggle,
}: ContactRowProps): ReactNode {
  const { t, language } = useLocale();
  const { numbers, problems } = parseRecipients(contact.numberText, country);
  const number = numbers.length === 1 && problems.length === 0 ? numbers[0] : null;
  const formattedNumber = formatFaxNumber(number ?? contact.numberText, language, country);
  const title = contact.name || formattedNumber;

  if (number === null) {
    const reason =
      EXPLAINED_REASONS.find((candidate) => candidate === problems[0]?.reason) ?? 'other';
    const detail = `${formattedNumber}\n${t(`contacts.problem.${reason}`)}`;
    return <Row icon="phone-disabled" title={title} detail={detail} style={styles.row} />;
  }
  return (
    <ChoiceRow
      role="checkbox"
      icon={contact.isFaxLabelled ? 'fax' : 'call'}
      title={title}
      detail={
        contact.isFaxLabelled
          ? [t('contacts.faxLabel'), formattedNumber].join(t('common.separator'))
          : formattedNumber
      }
      isChecked={selectedNumbers.includes(number)}
      onPress={() => onToggle(number)}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SCREEN_GUTTER },
});

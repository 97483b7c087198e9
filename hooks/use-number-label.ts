import { useLocale } from '@/contexts/locale-context';
import { findContactName } from '@/domain/contacts';
import { formatFaxNumber, isolateName } from '@/utils/format-number';

import { usePhonebook } from './use-phonebook';
import { useDefaultCountry } from './use-send-defaults';

export interface NumberLabel {
  contactName: string | null;
  formattedNumber: string;
  /** The contact's name, or else the number. */
  label: string;
}

/** An undefined `number` is an unknown sender. */
export function useNumberLabel(number: string | undefined): NumberLabel {
  const { t, language } = useLocale();
  const country = useDefaultCountry();
  const index = usePhonebook().data?.index;
  if (!number) return { contactName: null, formattedNumber: '', label: t('common.unknownSender') };

  const storedName = index && findContactName(index, number, country);
  const contactName = storedName ? isolateName(storedName) : null;
  const formattedNumber = formatFaxNumber(number, language, country);
  return { contactName, formattedNumber, label: contactName ?? formattedNumber };
}

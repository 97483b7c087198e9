import { type ReactNode, useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { ContactsPicker } from '@/components/contacts/contacts-picker';
import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { SPACE } from '@/constants/layout';
import { useDraft, useDraftActions, useDraftState } from '@/contexts/draft-context';
import { useLocale } from '@/contexts/locale-context';
import {
  acceptSuggestion,
  addRecipients,
  commitRecipientText,
  removeRecipient,
  resolveRecipients,
  setRecipientText,
} from '@/domain/draft/draft-recipients';
import { SECOND_MS } from '@/domain/limits';

import { CountryButton } from './country-button';
import { CountryPicker } from './country-picker';
import { NumberChips } from './number-chips';
import { RecipientProblems } from './recipient-problems';

/** Every number is invalid while it is half typed, so the error waits for a pause. */
const ERROR_DEBOUNCE_MS = 1.2 * SECOND_MS;
/** Many times the longest valid list. It bounds the parsing done on each keystroke. */
const MAX_TEXT_LENGTH = 4000;

export function RecipientField(): ReactNode {
  const { t } = useLocale();
  const draft = useDraft();
  const { changeDraft, setFields } = useDraftActions();
  const defaultCountry = useDraftState((state) => state.defaults.defaultCountry);
  const [openPicker, setOpenPicker] = useState<'country' | 'contacts' | null>(null);
  const { recipients, recipientText } = draft;
  const [settledText, setSettledText] = useState(recipientText);

  useEffect(() => {
    const timer = setTimeout(() => setSettledText(recipientText), ERROR_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [recipientText]);

  const country = draft.country ?? defaultCountry;
  const { numbers, problems } = resolveRecipients(draft, defaultCountry);
  const visibleProblems = settledText === recipientText ? problems : [];
  const numberProblems = visibleProblems.filter(({ reason }) => reason !== 'too_many');
  const errorKey =
    numberProblems.length > 0 ? 'errors.invalid_recipient' : 'compose.recipients.reasons.too_many';

  function commitText(): void {
    // Committing rewrites the text that stays in the field, and its error must show at once.
    setSettledText(commitRecipientText(draft, defaultCountry).recipientText);
    changeDraft((current) => commitRecipientText(current, defaultCountry));
  }

  return (
    <View>
      <Field
        isLabelHidden
        isLeftToRight
        label={t('compose.recipients.label')}
        placeholder={t(
          recipients.length > 0 ? 'compose.recipients.anotherNumber' : 'compose.recipients.label',
        )}
        value={recipientText}
        error={visibleProblems.length > 0 ? t(errorKey) : null}
        maxLength={MAX_TEXT_LENGTH}
        inputMode="tel"
        autoComplete="off"
        enterKeyHint="done"
        onChangeText={(text) =>
          changeDraft((current) => setRecipientText(current, text, defaultCountry))
        }
        // In a browser, Enter leads on to the next number. On a phone, Done closes the keypad.
        blurOnSubmit={Platform.OS !== 'web'}
        onSubmitEditing={commitText}
        header={
          <NumberChips
            kind="recipient"
            numbers={recipients}
            onPress={(number) => changeDraft((current) => removeRecipient(current, number))}
            style={styles.recipients}
          />
        }
        leading={<CountryButton country={country} onPress={() => setOpenPicker('country')} />}
        trailing={
          numbers.length > recipients.length ? (
            <IconButton
              icon="add-circle"
              color="moss"
              label={t('compose.recipients.add')}
              onPress={commitText}
            />
          ) : (
            <IconButton
              icon="contacts"
              color="moss"
              label={t('compose.recipients.contacts')}
              onPress={() => setOpenPicker('contacts')}
            />
          )
        }
      />
      <RecipientProblems
        problems={numberProblems}
        onAcceptSuggestion={({ text }, number) =>
          changeDraft((current) => acceptSuggestion(current, text, number, defaultCountry))
        }
      />
      <CountryPicker
        isVisible={openPicker === 'country'}
        country={country}
        onClose={() => setOpenPicker(null)}
        onPick={(pickedCountry) => setFields({ country: pickedCountry })}
      />
      <ContactsPicker
        isVisible={openPicker === 'contacts'}
        country={defaultCountry}
        onClose={() => setOpenPicker(null)}
        onPick={(picked) =>
          changeDraft((current) => addRecipients(current, picked, defaultCountry))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  recipients: { paddingTop: SPACE.xxs, paddingHorizontal: SPACE.sm },
});

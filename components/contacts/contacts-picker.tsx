import { type ReactNode, useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useMutation } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { LoadingState } from '@/components/ui/loading-state';
import { Sheet } from '@/components/ui/sheet';
import { SCREEN_GUTTER } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import { usePhonebook } from '@/hooks/use-phonebook';
import { phonebook } from '@/services/contacts/phonebook';

import { ContactList } from './contact-list';

interface ContactsPickerProps {
  isVisible: boolean;
  /** Applies to phonebook numbers in national form. */
  country: string;
  onClose(): void;
  /** Receives E.164 numbers. The picker then closes. */
  onPick(numbers: string[]): void;
}

function PickerContent({ country, onClose, onPick }: ContactsPickerProps): ReactNode {
  const { t } = useLocale();
  const { data, error, refetch } = usePhonebook();
  const {
    mutate: changeAccess,
    isIdle,
    isPending,
  } = useMutation({
    mutationFn: (showSystemPrompt: () => Promise<void>) => showSystemPrompt(),
    onSettled: () => refetch(),
  });
  useEffect(() => changeAccess(phonebook.requestAccess), [changeAccess]);

  if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  if (data?.access === 'granted' || data?.access === 'limited') {
    const chooseMoreAction = {
      label: t('contacts.chooseMore'),
      onPress: (): void => changeAccess(phonebook.extendAccess),
    };
    return (
      <ContactList
        index={data.index}
        country={country}
        banner={
          data.access === 'limited' && (
            <Banner message={t('contacts.limited')} action={chooseMoreAction} />
          )
        }
        onPick={(numbers) => {
          onPick(numbers);
          onClose();
        }}
      />
    );
  }
  if (!data || isIdle || isPending) return <LoadingState />;

  const noticeKey = data.access === 'unavailable' ? 'unavailable' : 'denied';
  return (
    <ScrollView contentContainerStyle={styles.notice}>
      <EmptyState
        icon="contacts"
        title={t(`contacts.${noticeKey}.title`)}
        message={t(`contacts.${noticeKey}.message`)}
        action={
          noticeKey === 'denied'
            ? { label: t('common.openSettings'), onPress: openSettings }
            : undefined
        }
      />
      <Button size="large" icon="dialpad" label={t('contacts.typeNumber')} onPress={onClose} />
    </ScrollView>
  );
}

export function ContactsPicker(props: ContactsPickerProps): ReactNode {
  const { t } = useLocale();
  return (
    <Sheet
      layout="fill"
      isVisible={props.isVisible}
      title={t('contacts.title')}
      onClose={props.onClose}
    >
      <PickerContent {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, padding: SCREEN_GUTTER },
});

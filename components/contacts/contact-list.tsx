import { type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FlashList } from '@shopify/flash-list';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchField } from '@/components/ui/search-field';
import { SCREEN_GUTTER, SPACE } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import { type ContactIndex, searchContacts } from '@/domain/contacts';

import { ContactRow } from './contact-row';

interface ContactListProps {
  index: ContactIndex;
  country: string;
  banner: ReactNode;
  onPick(numbers: string[]): void;
}

export function ContactList({ index, country, banner, onPick }: ContactListProps): ReactNode {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const [selectedNumbers, setSelectedNumbers] = useState<string[]>([]);
  const matches = searchContacts(index, useDeferredValue(query));
  const emptyKey = index.contacts.length === 0 ? 'empty' : 'noMatch';

  function toggleNumber(number: string): void {
    setSelectedNumbers((numbers) =>
      numbers.includes(number)
        ? numbers.filter((selected) => selected !== number)
        : [...numbers, number],
    );
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchField label={t('contacts.search')} value={query} onChangeText={setQuery} />
        {banner}
      </View>
      <FlashList
        data={matches}
        extraData={selectedNumbers}
        keyExtractor={(contact) => contact.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <ContactRow
            contact={item}
            country={country}
            selectedNumbers={selectedNumbers}
            onToggle={toggleNumber}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="person-search"
            title={t(`contacts.${emptyKey}.title`)}
            message={t(`contacts.${emptyKey}.message`)}
          />
        }
      />
      <View style={styles.controls}>
        <Button
          size="large"
          label={
            selectedNumbers.length === 0
              ? t('contacts.add')
              : t('contacts.addCount', { count: selectedNumbers.length })
          }
          isDisabled={selectedNumbers.length === 0}
          onPress={() => onPick(selectedNumbers)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: SPACE.sm,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.sm,
    paddingHorizontal: SCREEN_GUTTER,
  },
});

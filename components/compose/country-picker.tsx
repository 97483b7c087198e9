import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { SCREEN_GUTTER, SPACE } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import {
  formatCallingCode,
  getCountryName,
  listCountries,
  matchesCountry,
} from '@/utils/countries';

interface CountryPickerProps {
  isVisible: boolean;
  /** The current ISO 3166-1 alpha-2 code. */
  country: string;
  onClose(): void;
  /** The picker then closes. */
  onPick(country: string): void;
}

function CountryList({ country, onClose, onPick }: CountryPickerProps): ReactNode {
  const { t, language } = useLocale();
  const [query, setQuery] = useState('');
  const [countries] = useState(() => listCountries(language, country));
  const matches = countries.filter((candidate) => matchesCountry(candidate, query));

  function pickCountry(pickedCountry: string): void {
    onPick(pickedCountry);
    onClose();
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('compose.country.search')}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => matches.length === 1 && pickCountry(matches[0])}
        />
      </View>
      <FlatList
        data={matches}
        keyExtractor={(item) => item}
        initialNumToRender={15}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <Row
            title={getCountryName(item, language)}
            aria-current={item === country}
            onPress={() => pickCountry(item)}
            style={styles.row}
            trailing={
              <>
                {item === country && <Icon name="check" />}
                <Text color="secondInk">{formatCallingCode(item, language)}</Text>
              </>
            }
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="public"
            title={t('compose.country.noMatch.title')}
            message={t('compose.country.noMatch.message')}
          />
        }
      />
    </>
  );
}

export function CountryPicker(props: CountryPickerProps): ReactNode {
  const { t } = useLocale();
  return (
    <Sheet
      layout="fill"
      isVisible={props.isVisible}
      title={t('compose.country.title')}
      onClose={props.onClose}
    >
      <CountryList {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingVertical: SPACE.xs, paddingHorizontal: SCREEN_GUTTER },
  row: { paddingHorizontal: SCREEN_GUTTER },
});

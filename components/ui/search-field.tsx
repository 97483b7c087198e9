import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';

import { Field, type FieldProps } from './field';
import { Icon } from './icon';
import { IconButton } from './icon-button';

interface SearchFieldProps extends FieldProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useLocale();
  return (
    <Field
      isLabelHidden
      role="searchbox"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <View style={styles.icon}>
          <Icon name="search" color="secondInk" />
        </View>
      }
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close"
            label={t('common.clear')}
            color="secondInk"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  icon: { paddingStart: SPACE.md },
});

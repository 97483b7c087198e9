import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { FieldError } from '@/components/ui/field-error';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/layout';
import { useDraft, useDraftActions } from '@/contexts/draft-context';
import { useLocale } from '@/contexts/locale-context';
import { keepPageRange } from '@/domain/draft/page-changes';
import { parsePageRange } from '@/domain/draft/page-range';
import { MAX_PAGE_COUNT } from '@/domain/limits';
import { localizeDigits } from '@/utils/format-number';

interface PageRangeSheetProps {
  isVisible: boolean;
  onClose(): void;
}

/** Asks which pages to keep of a fax that has more than can be sent. */
export function PageRangeSheet({ isVisible, onClose }: PageRangeSheetProps): ReactNode {
  const { t, language } = useLocale();
  const { changeDraft } = useDraftActions();
  const total = useDraft().pages.length;
  const [texts, setTexts] = useState({
    first: localizeDigits(1, language),
    last: localizeDigits(MAX_PAGE_COUNT, language),
  });
  const range = parsePageRange(texts.first, texts.last, total);

  function keepRange(): void {
    if (range) changeDraft((draft) => keepPageRange(draft, range));
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('compose.range.title')}
      onClose={onClose}
      footer={
        <Button
          size="large"
          label={t('compose.range.confirm')}
          isDisabled={!range}
          onPress={keepRange}
        />
      }
    >
      <Text color="secondInk">{t('compose.range.message', { total })}</Text>
      <View style={styles.fields}>
        {(['first', 'last'] as const).map((bound) => (
          <View key={bound} style={styles.field}>
            <Field
              selectTextOnFocus
              inputMode="numeric"
              label={t(`compose.range.${bound}`)}
              value={texts[bound]}
              onChangeText={(text) => setTexts({ ...texts, [bound]: text })}
            />
          </View>
        ))}
      </View>
      {!range && <FieldError message={t('compose.range.invalid', { total })} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: SPACE.sm },
  field: { flex: 1 },
});

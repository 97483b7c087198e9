import type { Dispatch, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { MIN_TARGET_SIZE, SPACE } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import type { EditItem } from '@/domain/draft/draft';
import type { EditorAction } from '@/domain/editor/editor-state';
import { getItemSize, listItemSizes } from '@/domain/editor/items';

interface SelectionBarProps {
  item: EditItem | undefined;
  hasItems: boolean;
  dispatch: Dispatch<EditorAction>;
  onEditText(item: EditItem): void;
}

/** The selected item's controls, or a hint of the same height so that the page does not move. */
export function SelectionBar({
  item,
  hasItems,
  dispatch,
  onEditText,
}: SelectionBarProps): ReactNode {
  const { t } = useLocale();
  if (!item) {
    return (
      <View style={styles.bar}>
        <Text
          variant="detail"
          color="secondInk"
          isCentered
          maxFontSizeMultiplier={1.1}
          style={styles.hint}
        >
          {t(hasItems ? 'editor.selectionHint' : 'editor.hint')}
        </Text>
      </View>
    );
  }

  const size = Math.round(getItemSize(item));
  return (
    <View style={styles.bar}>
      <Stepper
        label={t('editor.size')}
        value={size}
        valueLabel={t(item.kind === 'text' ? 'editor.points' : 'editor.millimetres', { size })}
        steps={listItemSizes(item)}
        onValueChange={(value) => dispatch({ type: 'resize', id: item.id, size: value })}
      />
      {item.kind === 'text' && (
        <IconButton icon="edit" label={t('editor.editText')} onPress={() => onEditText(item)} />
      )}
      <IconButton
        icon="delete-outline"
        color="bad"
        label={t('common.delete')}
        onPress={() => dispatch({ type: 'remove', id: item.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACE.xs,
    minHeight: MIN_TARGET_SIZE,
  },
  hint: { flex: 1 },
});

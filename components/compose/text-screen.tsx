import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { SCREEN_GUTTER } from '@/constants/layout';
import { createThemedStyles, useColors } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';
import { COVER_SOURCE_ID } from '@/domain/draft/render-keys';
import { MAX_COVER_TEXT_LENGTH, MAX_TEXT_LENGTH } from '@/domain/limits';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { usePageText } from '@/hooks/use-page-text';
import { useTextStyle } from '@/hooks/use-text-style';
import { navigateBack } from '@/services/navigation';

import { DraftBanners } from './draft-banners';
import { DraftPreview } from './draft-preview';

const TEXT_KINDS = {
  page: {
    titleKey: 'compose.pages.text',
    placeholderKey: 'compose.text.placeholder',
    maxLength: MAX_TEXT_LENGTH,
  },
  cover: {
    titleKey: 'compose.cover.message',
    placeholderKey: 'compose.cover.placeholder',
    maxLength: MAX_COVER_TEXT_LENGTH,
  },
} as const;

/** Edits the cover's message, or the text behind `pageId`. A new id starts a new text page. */
export function TextScreen({ pageId }: { pageId: string }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { t, direction } = useLocale();
  const textStyle = useTextStyle('input');
  const isWide = useIsWideLayout();
  const [text, changeText] = usePageText(pageId);
  const [previewedPageId, setPreviewedPageId] = useState(pageId);
  const { titleKey, placeholderKey, maxLength } =
    TEXT_KINDS[pageId === COVER_SOURCE_ID ? 'cover' : 'page'];

  return (
    <Screen
      variant="back"
      layout="fill"
      title={t(titleKey)}
      actions={
        <Button variant="plain" size="compact" label={t('common.done')} onPress={navigateBack} />
      }
      banner={<DraftBanners />}
      aside={
        isWide && (
          <DraftPreview
            hasToolbar={false}
            pageId={previewedPageId}
            onPageIdChange={setPreviewedPageId}
          />
        )
      }
      footer={
        text.length >= maxLength ? (
          <FieldError message={t('compose.text.limitReached', { total: maxLength })} />
        ) : (
          <Text variant="detail" color="secondInk">
            {t('compose.text.length', { number: text.length, total: maxLength })}
          </Text>
        )
      }
    >
      <TextInput
        multiline
        autoFocus
        aria-label={t('compose.text.label')}
        placeholder={t(placeholderKey)}
        placeholderTextColor={colors.secondInk}
        cursorColor={colors.moss}
        maxLength={maxLength}
        value={text}
        onChangeText={changeText}
        style={[styles.input, textStyle, direction === 'rtl' && text === '' && styles.rightAligned]}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    input: {
      flex: 1,
      padding: SCREEN_GUTTER,
      textAlignVertical: 'top',
      color: colors.ink,
      // The caret shows focus, as in any full-screen editor.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    rightAligned: { textAlign: 'right' },
  }),
);

import { Platform, type TextStyle } from 'react-native';

import {
  FONT_FAMILY_BY_LANGUAGE,
  MIN_PERSIAN_LINE_HEIGHT_RATIO,
  TEXT_VARIANTS,
  type TextVariant,
} from '@/constants/typography';
import { useLocale } from '@/contexts/locale-context';

/** The font, size and line height of `variant` in the current language. */
export function useTextStyle(variant: TextVariant): TextStyle {
  const { language } = useLocale();
  const { role, fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const fontFamily = FONT_FAMILY_BY_LANGUAGE[language][role];
  return {
    // Phones take one family and use a system font for missing glyphs. Browsers take a list.
    fontFamily:
      Platform.OS === 'web'
        ? `${fontFamily}, ${FONT_FAMILY_BY_LANGUAGE.fa[role]}, sans-serif`
        : fontFamily,
    fontSize,
    lineHeight:
      language === 'fa' ? Math.ceil(fontSize * MIN_PERSIAN_LINE_HEIGHT_RATIO) : lineHeight,
  };
}

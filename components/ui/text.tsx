import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, Platform } from 'react-native';

import type { ColorName } from '@/constants/colors';
import type { TextVariant } from '@/constants/typography';
import { useColors } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';
import { useTextStyle } from '@/hooks/use-text-style';

const MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'ink',
  isCentered,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const { direction } = useLocale();
  const textStyle = useTextStyle(variant);
  // Phones mirror `left` in a right-to-left layout, and browsers do not.
  const startAlignment = Platform.OS === 'web' && direction === 'rtl' ? 'right' : 'left';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        textStyle,
        {
          color: colors[color],
          textAlign: isCentered ? 'center' : startAlignment,
          writingDirection: direction,
        },
        style,
      ]}
    />
  );
}

import { createContext, use } from 'react';

import { type ColorScheme, PALETTES, type Palette } from '@/constants/colors';

/** A screen that is always dark, such as the scanner, provides its own value. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Palette {
  return PALETTES[use(ColorSchemeContext)];
}

/** Builds a style sheet once for each color scheme, and returns the hook that selects one. */
export function createThemedStyles<Styles>(
  createStyles: (colors: Palette) => Styles,
): () => Styles {
  const stylesByScheme = { light: createStyles(PALETTES.light), dark: createStyles(PALETTES.dark) };
  return function useStyles() {
    return stylesByScheme[use(ColorSchemeContext)];
  };
}

import type { Language } from '@/domain/models/primitives';

export type FontRole = 'regular' | 'strong' | 'title';

export const FONT_FAMILY_BY_LANGUAGE = {
  en: { regular: 'Inter_400Regular', strong: 'Inter_600SemiBold', title: 'Fraunces_600SemiBold' },
  fa: {
    regular: 'Vazirmatn_400Regular',
    strong: 'Vazirmatn_600SemiBold',
    title: 'Vazirmatn_600SemiBold',
  },
} as const satisfies Record<Language, Record<FontRole, string>>;

/** Vazirmatn's ascenders and descenders are clipped below this multiple of the font size. */
export const MIN_PERSIAN_LINE_HEIGHT_RATIO = 1.6;

export const TEXT_VARIANTS = {
  display: { role: 'title', fontSize: 52, lineHeight: 64 },
  headline: { role: 'title', fontSize: 28, lineHeight: 36 },
  title: { role: 'title', fontSize: 20, lineHeight: 26 },
  section: { role: 'title', fontSize: 18, lineHeight: 24 },
  button: { role: 'strong', fontSize: 16, lineHeight: 22 },
  // iOS Safari zooms the page when an input under 16 px takes focus.
  input: { role: 'regular', fontSize: 16, lineHeight: 22 },
  label: { role: 'strong', fontSize: 15, lineHeight: 21 },
  body: { role: 'regular', fontSize: 15, lineHeight: 22 },
  detailStrong: { role: 'strong', fontSize: 13, lineHeight: 18 },
  detail: { role: 'regular', fontSize: 13, lineHeight: 18 },
  caption: { role: 'strong', fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, { role: FontRole; fontSize: number; lineHeight: number }>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

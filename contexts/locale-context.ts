import { createContext, use } from 'react';

import type { TFunction } from 'i18next';

import type { Language } from '@/domain/models/primitives';
import { i18n } from '@/utils/i18n';

export interface Locale {
  language: Language;
  direction: 'ltr' | 'rtl';
  t: TFunction;
}

export const LOCALES: Record<Language, Locale> = {
  en: { language: 'en', direction: 'ltr', t: i18n.getFixedT('en') },
  fa: { language: 'fa', direction: 'rtl', t: i18n.getFixedT('fa') },
};

export const LanguageContext = createContext<Language>('en');

export function useLocale(): Locale {
  return LOCALES[use(LanguageContext)];
}

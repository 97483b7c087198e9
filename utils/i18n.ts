import { createInstance } from 'i18next';

import { englishStrings } from '@/constants/strings/en';
import { persianStrings } from '@/constants/strings/fa';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishStrings };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: englishStrings }, fa: { translation: persianStrings } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show up literally.
  interpolation: { escapeValue: false },
});

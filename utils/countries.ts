import { getName, registerLocale } from 'i18n-iso-countries';
import englishNames from 'i18n-iso-countries/langs/en.json';
import persianNames from 'i18n-iso-countries/langs/fa.json';
import { getCountries, getCountryCallingCode, isSupportedCountry } from 'libphonenumber-js/max';

import { normalizeSearchText } from '@/domain/contacts';
import type { Language } from '@/domain/models/primitives';

import { isolateLeftToRight, localizeDigits } from './format-number';

/** People look for "Iran", not its official name. Other aliases are abbreviated or ambiguous. */
const COUNTRIES_KNOWN_BY_ALIAS = ['CN', 'GM', 'IR', 'MK', 'PS', 'RU', 'TW', 'TZ', 'US'];

// Hermes has no Intl.DisplayNames, so the names are bundled.
registerLocale(englishNames);
registerLocale(persianNames);

export function getCountryName(country: string, language: Language): string {
  const select = COUNTRIES_KNOWN_BY_ALIAS.includes(country) ? 'alias' : 'official';
  return getName(country, language, { select }) ?? country;
}

/** Returns "+98" for "IR". */
export function formatCallingCode(country: string, language: Language): string {
  const digits = isSupportedCountry(country) ? getCountryCallingCode(country) : '';
  return isolateLeftToRight(localizeDigits(`+${digits}`, language), language);
}

/** Returns ISO 3166-1 codes ordered by name, with `firstCountry` ahead of the rest. */
export function listCountries(language: Language, firstCountry: string): string[] {
  const { compare } = new Intl.Collator(language);
  const otherCountries = getCountries()
    .filter((country) => country !== firstCountry && getName(country, language))
    .sort((a, b) => compare(getCountryName(a, language), getCountryName(b, language)));
  return [firstCountry, ...otherCountries];
}

/** Matches part of a name in either language, the ISO code, or the start of the calling code. */
export function matchesCountry(country: string, query: string): boolean {
  const text = normalizeSearchText(query.trim());
  const digits = /^(?:\+|00)?(\d*)$/.exec(text)?.[1];
  if (digits !== undefined) return formatCallingCode(country, 'en').startsWith(`+${digits}`);
  const englishAliases = getName(country, 'en', { select: 'all' }) ?? [];
  const names = [country, getCountryName(country, 'fa'), ...englishAliases];
  return names.some((name) => normalizeSearchText(name).includes(text));
}

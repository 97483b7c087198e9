import { convertDigitsToAscii, extractDigits, parseRecipients } from './recipients';

/** Every written form of one number ends in the same digits. */
const NUMBER_SUFFIX_LENGTH = 6;

/** Arabic letters, and Persian variants, by the letter that a Persian keyboard types for them. */
const LETTER_VARIANTS = { ی: /[يىئ]/g, ک: /ك/g, ه: /[ةۀە]/g };
/** Accents, Arabic vowel marks, tatweel, invisible marks and spaces. */
const IGNORED_CHARACTERS =
  /[\u0300-\u036f\u064b-\u065f]|[\u0640\u200b-\u200f\u202a-\u202e\u2066-\u2069\s]/g;

/** One phone number of a device contact. */
export interface ContactNumber {
  id: string;
  name: string;
  /** As stored in the phonebook. */
  numberText: string;
  isFaxLabelled: boolean;
}

interface IndexedContactNumber extends ContactNumber {
  normalizedName: string;
  digits: string;
}

export interface ContactIndex {
  /** Fax-labelled numbers first, otherwise in phonebook order. */
  contacts: IndexedContactNumber[];
  contactsBySuffix: Map<string, IndexedContactNumber[]>;
}

/** Makes the forms of a name that people consider equal compare as equal. */
export function normalizeSearchText(text: string): string {
  const plainText = convertDigitsToAscii(text)
    .normalize('NFD')
    .replace(IGNORED_CHARACTERS, '')
    .toLowerCase();
  return Object.entries(LETTER_VARIANTS).reduce(
    (result, [letter, variants]) => result.replace(variants, letter),
    plainText,
  );
}

/** Parses no numbers, which would take seconds for a large phonebook on a phone. */
export function createContactIndex(contactNumbers: ContactNumber[]): ContactIndex {
  const contacts = [
    ...contactNumbers.filter((contact) => contact.isFaxLabelled),
    ...contactNumbers.filter((contact) => !contact.isFaxLabelled),
  ].map((contact) => ({
    ...contact,
    normalizedName: normalizeSearchText(contact.name),
    digits: extractDigits(contact.numberText),
  }));

  const contactsBySuffix: ContactIndex['contactsBySuffix'] = new Map();
  for (const contact of contacts) {
    const suffix = contact.digits.slice(-NUMBER_SUFFIX_LENGTH);
    const group = contactsBySuffix.get(suffix) ?? [];
    group.push(contact);
    contactsBySuffix.set(suffix, group);
  }
  return { contacts, contactsBySuffix };
}

export function searchContacts({ contacts }: ContactIndex, query: string): ContactNumber[] {
  const normalizedQuery = normalizeSearchText(query);
  const isNumberQuery = /^[\d+().-]+$/.test(normalizedQuery);
  // Without its trunk zero, a local number also matches its international form.
  const queryDigits = extractDigits(query).replace(/^0+/, '');
  return contacts.filter(
    ({ normalizedName, digits }) =>
      normalizedName.includes(normalizedQuery) || (isNumberQuery && digits.includes(queryDigits)),
  );
}

/** `country` applies to phonebook numbers that are stored in national form. */
export function findContactName(
  index: ContactIndex,
  e164Number: string,
  country: string,
): string | null {
  const candidates = index.contactsBySuffix.get(e164Number.slice(-NUMBER_SUFFIX_LENGTH)) ?? [];
  const contact = candidates.find(
    ({ name, numberText }) =>
      name !== '' && parseRecipients(numberText, country).numbers.includes(e164Number),
  );
  return contact?.name ?? null;
}

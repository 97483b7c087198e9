import {
  Contact,
  ContactField,
  ContactsSortOrder,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-contacts';

import type { Phonebook } from './phonebook.types';

const CONTACT_FIELDS = [ContactField.FULL_NAME, ContactField.COMPANY, ContactField.PHONES] as const;
/** Matches the system labels faxWork, faxHome and otherFax, and labels that users type. */
const FAX_LABEL_PATTERN = /fax|فا?[کك]س|نمابر|دورنگار/i;

export const phonebook: Phonebook = {
  async getAccess() {
    const { status, accessPrivileges } = await getPermissionsAsync();
    return accessPrivileges === 'limited' ? 'limited' : status;
  },
  async requestAccess() {
    await requestPermissionsAsync();
  },
  async extendAccess() {
    await Contact.presentAccessPicker();
  },
  async listContactNumbers() {
    const contacts = await Contact.getAllDetails(CONTACT_FIELDS, {
      sortOrder: ContactsSortOrder.GivenName,
    });
    return contacts.flatMap((contact) =>
      contact.phones
        .map((phone) => ({
          id: `${contact.id}/${phone.id}`,
          name: contact.fullName || contact.company || '',
          numberText: phone.number ?? '',
          isFaxLabelled: FAX_LABEL_PATTERN.test(phone.label ?? ''),
        }))
        .filter(({ numberText }) => numberText !== ''),
    );
  },
};

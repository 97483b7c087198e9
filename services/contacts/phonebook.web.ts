import type { Phonebook } from './phonebook.types';

interface PickedContact {
  name: string[];
  tel: string[];
}

/** The Contact Picker API, which only some phone browsers have. */
interface ContactsManager {
  select(
    properties: (keyof PickedContact)[],
    options: { multiple: boolean },
  ): Promise<PickedContact[]>;
}

const contactsManager = (navigator as { contacts?: ContactsManager }).contacts;
const pickedContacts: PickedContact[] = [];

export const phonebook: Phonebook = {
  getAccess: async () => (contactsManager ? 'limited' : 'unavailable'),
  // A browser has no standing permission: the user picks contacts each time.
  requestAccess: async () => {},
  async extendAccess() {
    pickedContacts.push(
      ...((await contactsManager?.select(['name', 'tel'], { multiple: true })) ?? []),
    );
  },
  clearPickedContacts() {
    pickedContacts.length = 0;
  },
  async listContactNumbers() {
    return pickedContacts.flatMap((contact, contactIndex) =>
      contact.tel.map((numberText, numberIndex) => ({
        id: `${contactIndex}/${numberIndex}`,
        name: contact.name[0] ?? '',
        numberText,
        isFaxLabelled: false,
      })),
    );
  },
};

import type { ContactNumber } from '@/domain/contacts';

/** With `limited`, the app sees only the contacts that the user has picked. */
export type PhonebookAccess = 'granted' | 'limited' | 'undetermined' | 'denied' | 'unavailable';

export interface Phonebook {
  getAccess(): Promise<PhonebookAccess>;
  /** Shows the system's permission prompt, if the system still allows one. */
  requestAccess(): Promise<void>;
  /** Under limited access, shows the system's picker for more contacts. */
  extendAccess(): Promise<void>;
  listContactNumbers(): Promise<ContactNumber[]>;
  /** Present where the app, and not the system, holds the contacts that the user has picked. */
  clearPickedContacts?(): void;
}

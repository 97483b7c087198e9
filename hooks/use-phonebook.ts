import { type UseQueryResult, useQuery } from '@tanstack/react-query';

import { type ContactIndex, createContactIndex } from '@/domain/contacts';
import { phonebook } from '@/services/contacts/phonebook';
import type { PhonebookAccess } from '@/services/contacts/phonebook.types';

interface PhonebookSnapshot {
  access: PhonebookAccess;
  index: ContactIndex;
}

async function readPhonebook(): Promise<PhonebookSnapshot> {
  const access = await phonebook.getAccess();
  const canRead = access === 'granted' || access === 'limited';
  return { access, index: createContactIndex(canRead ? await phonebook.listContactNumbers() : []) };
}

/** The device's contacts, held in memory only. Never prompts for permission. */
export function usePhonebook(): UseQueryResult<PhonebookSnapshot> {
  return useQuery({
    queryKey: ['phonebook'],
    queryFn: readPhonebook,
    networkMode: 'always',
    staleTime: Infinity,
    // Contacts and the permission change while the user is in another app.
    refetchOnWindowFocus: 'always',
    structuralSharing: false,
  });
}

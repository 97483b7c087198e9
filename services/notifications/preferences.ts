import type { DocumentReference } from 'firebase/firestore';
import * as z from 'zod/v3';

import type { AppServices } from '../app-services';
import { waitForBrowserIdle } from '../browser-idle';

export const preferencesSchema = z.object({ notificationsEnabled: z.boolean() });
export type Preferences = z.infer<typeof preferencesSchema>;

const INITIAL_PREFERENCES: Preferences = { notificationsEnabled: true };

async function getPreferencesRef(
  services: AppServices,
  accountId: string,
): Promise<DocumentReference> {
  const { doc } = await import('firebase/firestore');
  return doc(await services.loadFirestore(), 'accounts', accountId, 'settings', 'preferences');
}

export async function fetchPreferences(
  services: AppServices,
  accountId: string,
): Promise<Preferences> {
  // This runs at launch, where the Firestore SDK would delay the first screen.
  await waitForBrowserIdle();
  const { getDocFromServer } = await import('firebase/firestore');
  const snapshot = await getDocFromServer(await getPreferencesRef(services, accountId));
  return snapshot.exists() ? preferencesSchema.parse(snapshot.data()) : INITIAL_PREFERENCES;
}

/** The security rules let the owner write this document directly. */
export async function savePreferences(
  services: AppServices,
  accountId: string,
  preferences: Preferences,
): Promise<void> {
  const { setDoc } = await import('firebase/firestore');
  await setDoc(await getPreferencesRef(services, accountId), { schemaVersion: 1, ...preferences });
}

import { onlineManager } from '@tanstack/react-query';
import type { QueryDocumentSnapshot, Timestamp } from 'firebase/firestore';

import { type Entry, entrySchema } from '@/domain/models/entry';

import type { AppServices } from '../app-services';
import { waitForBrowserIdle } from '../browser-idle';
import type { EntryEdit } from './entry-store';

export const MICROS_PER_MS = 1000;

export interface ChangeObserver {
  /** `isCurrent` is true when no earlier change is still to be reported. */
  onChanges(entries: Entry[], isCurrent: boolean): void;
  /** The listener has ended. A lost connection is not an error: the SDK reconnects by itself. */
  onError(error: unknown): void;
}

/** The account's entries in Firestore. */
export interface EntryDatabase {
  /** Returns the unsubscribe function. */
  observeChanges(sinceMicros: number, observer: ChangeObserver): () => void;
  listUnreadEntries(maxCount: number): Promise<Entry[]>;
  /** Stays pending while offline. Resolves to false when the rules refuse, as for a deleted fax. */
  writeEdit(faxId: string, edit: EntryEdit): Promise<boolean>;
}

function convertToEntries(records: QueryDocumentSnapshot[]): Entry[] {
  // A record with a pending write has no `updatedAt` yet, and is reported again when it has one.
  return records
    .filter((record) => !record.metadata.hasPendingWrites)
    .flatMap((record) => {
      const { seconds, nanoseconds }: Timestamp = record.get('updatedAt');
      const updatedAtMicros = seconds * 1_000_000 + Math.floor(nanoseconds / 1000);
      return entrySchema.safeParse({ ...record.data(), updatedAtMicros }).data ?? [];
    });
}

export async function openEntryDatabase(
  services: AppServices,
  accountId: string,
): Promise<EntryDatabase> {
  const firestore = await services.loadFirestore();
  await waitForBrowserIdle();
  const sdk = await import('firebase/firestore');
  const entries = sdk.collection(firestore, 'accounts', accountId, 'entries');

  /** On a phone the SDK gets no connectivity events, and would wait out a backoff of up to 60 s. */
  async function restartConnection(): Promise<void> {
    await sdk.disableNetwork(firestore);
    await sdk.enableNetwork(firestore);
  }

  return {
    observeChanges(sinceMicros, { onChanges, onError }) {
      const since = sdk.Timestamp.fromMillis(Math.floor(sinceMicros / MICROS_PER_MS));
      const options = { includeMetadataChanges: true };
      const stopSnapshots = sdk.onSnapshot(
        sdk.query(entries, sdk.where('updatedAt', '>', since)),
        options,
        (snapshot) => {
          const { fromCache, hasPendingWrites } = snapshot.metadata;
          const changes = snapshot.docChanges(options).filter(({ type }) => type !== 'removed');
          onChanges(
            convertToEntries(changes.map(({ doc }) => doc)),
            !fromCache && !hasPendingWrites,
          );
        },
        onError,
      );
      const stopReconnecting = onlineManager.subscribe((isOnline) => {
        if (isOnline) void restartConnection();
      });
      return () => {
        stopSnapshots();
        stopReconnecting();
      };
    },
    async listUnreadEntries(maxCount) {
      const conditions = [sdk.where('read', '==', false), sdk.where('deleted', '==', false)];
      const { docs } = await sdk.getDocsFromServer(
        sdk.query(entries, ...conditions, sdk.limit(maxCount)),
      );
      return convertToEntries(docs);
    },
    async writeEdit(faxId, edit) {
      try {
        await sdk.updateDoc(sdk.doc(entries, faxId), { ...edit, updatedAt: sdk.serverTimestamp() });
        return true;
      } catch (error) {
        // After the session expires the edit is still valid, and is written at the next sign-in.
        const isSignedIn = services.auth.currentUser?.uid === accountId;
        if (isSignedIn && (error as { code?: unknown }).code === 'permission-denied') return false;
        throw error;
      }
    },
  };
}

import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';
import pLimit from 'p-limit';

import { SCHEMA_VERSION, getServerCollection } from '../platform/account-scope';
import { runIsolated } from '../platform/run-isolated';
import type { ServerContext } from '../platform/server-context';

export const BINARY_CONTENT_TYPE = 'application/octet-stream';
const MAX_CONCURRENT_FILE_OPERATIONS = 16;

/** Outlives the record that owned `directory`, so that a failed deletion is retried. */
interface DiscardedFilesRecord {
  schemaVersion: number;
  directory: string;
}

function getDiscardedFiles(firestore: Firestore): CollectionReference<DiscardedFilesRecord> {
  return getServerCollection(firestore, 'discardedFiles');
}

export function mapFileOperations<Item, Result>(
  items: Item[],
  operate: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  return pLimit(MAX_CONCURRENT_FILE_OPERATIONS).map(items, operate);
}

/** Marks `directory` for deletion by the sweep, if the transaction commits. */
export function discardDirectory(
  firestore: Firestore,
  transaction: Transaction,
  directory: string,
): void {
  transaction.create(getDiscardedFiles(firestore).doc(), {
    schemaVersion: SCHEMA_VERSION,
    directory,
  });
}

export async function deleteDiscardedFiles(
  { firestore, fileStore, logger }: ServerContext,
  maxCount: number,
): Promise<void> {
  const { docs } = await getDiscardedFiles(firestore).limit(maxCount).get();
  await mapFileOperations(docs, (snapshot) => {
    const { directory } = snapshot.data();
    return runIsolated(logger, 'Deleting discarded files failed', { directory }, async () => {
      await fileStore.deleteDirectory(directory);
      await snapshot.ref.delete();
    });
  });
}

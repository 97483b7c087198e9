import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';

/** Stored as `schemaVersion` on every Firestore record. */
export const SCHEMA_VERSION = 1;

/** Every collection under `accounts/<accountId>`. */
export const ACCOUNT_COLLECTION_NAMES = [
  'settings',
  'usage',
  'deviceTokens',
  'uploads',
  'pages',
  'annotations',
  'documents',
  'signatures',
  'outgoingFaxes',
  'deliveries',
  'attempts',
  'incomingFaxes',
  'entries',
] as const;

/** Every top-level collection other than `accounts`. No client can read or write them. */
export const SERVER_COLLECTION_NAMES = [
  'accountDeletions',
  'counters',
  'discardedFiles',
  'endedCalls',
  'faxNumbers',
  'formerUsers',
  'inboundLeases',
  'lines',
  'numberLocks',
  'unassignedFaxes',
] as const;

export function getServerCollection<StoredRecord>(
  firestore: Firestore,
  name: (typeof SERVER_COLLECTION_NAMES)[number],
): CollectionReference<StoredRecord> {
  return firestore.collection(name) as CollectionReference<StoredRecord>;
}

export function getAccountCollection<StoredRecord>(
  firestore: Firestore,
  accountId: string,
  name: (typeof ACCOUNT_COLLECTION_NAMES)[number],
): CollectionReference<StoredRecord> {
  const collection = firestore.collection('accounts').doc(accountId).collection(name);
  return collection as CollectionReference<StoredRecord>;
}

/** Returns the account id in the path `accounts/<accountId>/<collection>/<id>`. */
export function getOwnerId(recordRef: DocumentReference): string {
  return recordRef.path.split('/')[1];
}

/** The FileStore directory that holds all of an account's files. */
export function getAccountDirectory(accountId: string): string {
  return `accounts/${accountId}`;
}

import {
  type CollectionReference,
  type DocumentReference,
  FieldValue,
  type Firestore,
  type Precondition,
  type Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';

import { ApiError } from '@/domain/api/errors';
import { createSearchTokens } from '@/domain/archive/search-tokens';
import { type Entry, type ReceivedEntry, type SentEntry, entrySchema } from '@/domain/models/entry';

import { SCHEMA_VERSION, getAccountCollection } from '../platform/account-scope';

type EntryWithout<Field extends keyof Entry> = Omit<SentEntry, Field> | Omit<ReceivedEntry, Field>;

/** Stored at `entries/<faxId>`. */
export type EntryRecord = EntryWithout<'updatedAtMicros'> & {
  schemaVersion: number;
  updatedAt: Timestamp;
  searchTokens: string[];
  /** When the sweep purges a deleted fax. Present only while the fax can be restored. */
  purgeAt?: number;
};
export type EntryRef = DocumentReference<EntryRecord>;

export type NewEntry = EntryWithout<'id' | 'updatedAtMicros' | 'note' | 'deleted'>;
export type EntryChanges = Partial<
  Omit<SentEntry, 'id' | 'direction' | 'createdAt' | 'updatedAtMicros'>
> & { purgeAt?: number | FieldValue };

export function getEntryCollection(
  firestore: Firestore,
  accountId: string,
): CollectionReference<EntryRecord> {
  return getAccountCollection<EntryRecord>(firestore, accountId, 'entries');
}

export function getEntryRef(firestore: Firestore, accountId: string, faxId: string): EntryRef {
  return getEntryCollection(firestore, accountId).doc(faxId);
}

export function createEntry(transaction: Transaction, entryRef: EntryRef, entry: NewEntry): void {
  transaction.create(entryRef, {
    ...entry,
    id: entryRef.id,
    note: '',
    deleted: false,
    schemaVersion: SCHEMA_VERSION,
    searchTokens: createSearchTokens(entry.numbers),
    updatedAt: FieldValue.serverTimestamp(),
  });
}

/** Needs no prior read. Fields that `changes` omits, such as the owner's note, keep their values. */
export function updateEntry(
  transaction: Transaction,
  entryRef: EntryRef,
  changes: EntryChanges,
  precondition: Precondition = { exists: true },
): void {
  const fields = {
    ...changes,
    ...(changes.numbers && { searchTokens: createSearchTokens(changes.numbers) }),
    updatedAt: FieldValue.serverTimestamp(),
  };
  transaction.update(entryRef, fields, precondition);
}

export function convertToMicros(timestamp: Timestamp): number {
  return timestamp.seconds * 1_000_000 + Math.floor(timestamp.nanoseconds / 1000);
}

/** Returns the wire form, without the server's own fields. */
export function convertToEntry(record: EntryRecord): Entry {
  return entrySchema.parse({ ...record, updatedAtMicros: convertToMicros(record.updatedAt) });
}

export function createFaxNotFoundError(faxId: string): ApiError {
  return new ApiError('not_found', `No fax has the id ${faxId}`);
}

/** Call it after the transaction has committed, because `updatedAt` is unknown until then. */
export async function readSentEntry(entryRef: EntryRef): Promise<SentEntry> {
  const record = (await entryRef.get()).data();
  const entry = record && convertToEntry(record);
  if (entry?.direction !== 'sent') throw createFaxNotFoundError(entryRef.id);
  return entry;
}

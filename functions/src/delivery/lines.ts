import { randomBytes, randomInt } from 'node:crypto';

import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';

import { SCHEMA_VERSION, getServerCollection } from '../platform/account-scope';
import { hashValue } from './job-records';

/** The number of random lines to read before listing every line in use. */
const SAMPLE_SIZE = 4;

/** Stored at `lines/<index>` for the duration of a call. */
export interface LineRecord {
  schemaVersion: number;
  id: string;
  accountId: string;
  deliveryId: string;
  attemptId: string;
  toNumber: string;
  documentId: string;
  /** The secret part of the attempt's document URL. */
  documentToken: string;
  startedAt: number;
}

export function getLineCollection(firestore: Firestore): CollectionReference<LineRecord> {
  return getServerCollection<LineRecord>(firestore, 'lines');
}

/** A record exists at `endedCalls/<attemptId>` until the carrier has deleted the call's files. */
export function getEndedCallCollection(firestore: Firestore): CollectionReference<object> {
  return getServerCollection<object>(firestore, 'endedCalls');
}

/** The id is a hash because Firestore's error messages, which are logged, quote document paths. */
function getNumberLockRef(firestore: Firestore, toNumber: string): DocumentReference<object> {
  return getServerCollection<object>(firestore, 'numberLocks').doc(hashValue(toNumber));
}

export async function isNumberInCall(firestore: Firestore, toNumber: string): Promise<boolean> {
  return (await getNumberLockRef(firestore, toNumber).get()).exists;
}

/** The choice is random so that concurrent claims rarely collide. Null when every line is in use. */
export async function findFreeLineId(
  firestore: Firestore,
  lineCount: number,
): Promise<string | null> {
  const lines = getLineCollection(firestore);
  const firstIndex = randomInt(lineCount);
  const lineIds = Array.from({ length: lineCount }, (_, offset) =>
    String((firstIndex + offset) % lineCount),
  );
  const sample = await firestore.getAll(
    ...lineIds.slice(0, SAMPLE_SIZE).map((id) => lines.doc(id)),
  );
  const freeLine = sample.find((snapshot) => !snapshot.exists);
  if (freeLine) return freeLine.id;

  const usedLineIds = new Set((await lines.select().get()).docs.map(({ id }) => id));
  return lineIds.find((id) => !usedLineIds.has(id)) ?? null;
}

export async function findLine(
  firestore: Firestore,
  field: 'attemptId' | 'documentToken',
  value: string,
): Promise<LineRecord | null> {
  const { docs } = await getLineCollection(firestore).where(field, '==', value).limit(1).get();
  return docs[0]?.data() ?? null;
}

/** The commit fails with ALREADY_EXISTS when another call has taken the line or the number. */
export function acquireLine(
  firestore: Firestore,
  transaction: Transaction,
  line: Omit<LineRecord, 'schemaVersion' | 'documentToken'>,
): void {
  transaction.create(getLineCollection(firestore).doc(line.id), {
    ...line,
    schemaVersion: SCHEMA_VERSION,
    documentToken: randomBytes(32).toString('hex'),
  });
  transaction.create(getNumberLockRef(firestore, line.toNumber), {
    schemaVersion: SCHEMA_VERSION,
    lineId: line.id,
  });
}

export function releaseLine(
  firestore: Firestore,
  transaction: Transaction,
  { id, toNumber, attemptId }: Pick<LineRecord, 'id' | 'toNumber' | 'attemptId'>,
): void {
  transaction.delete(getLineCollection(firestore).doc(id));
  transaction.delete(getNumberLockRef(firestore, toNumber));
  transaction.set(getEndedCallCollection(firestore).doc(attemptId), {
    schemaVersion: SCHEMA_VERSION,
  });
}

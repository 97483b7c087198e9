import { randomBytes, randomInt } from 'node:crypto';

import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';

import { LINE_RESOURCE, getAccountLineResource } from '@/domain/delivery/delivery-state';

import { SCHEMA_VERSION, getServerCollection } from '../platform/account-scope';
import { hashValue } from './job-records';

/** The number of random lines to read before listing every line in use. */
const SAMPLE_SIZE = 4;
/** 50 pages take half an hour, so one fax to many recipients would otherwise block every account. */
const MAX_LINE_SHARE_PER_ACCOUNT = 2 / 3;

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

/** Selects a free line at random, so that concurrent claims rarely collide. Takes no locks. */
export async function selectLine(
  firestore: Firestore,
  lineCount: number,
  { accountId, toNumber }: Pick<LineRecord, 'accountId' | 'toNumber'>,
): Promise<{ lineId: string } | { blockingResource: string }> {
  const lines = getLineCollection(firestore);
  const firstIndex = randomInt(lineCount);
  const lineIds = Array.from({ length: lineCount }, (_, offset) =>
    String((firstIndex + offset) % lineCount),
  );
  const sampleRefs = lineIds.slice(0, SAMPLE_SIZE).map((id) => lines.doc(id));
  const [[numberLock, ...sample], accountLines] = await Promise.all([
    firestore.getAll(getNumberLockRef(firestore, toNumber), ...sampleRefs),
    lines.where('accountId', '==', accountId).select().get(),
  ]);
  if (numberLock.exists) return { blockingResource: toNumber };
  if (accountLines.size >= lineCount * MAX_LINE_SHARE_PER_ACCOUNT) {
    return { blockingResource: getAccountLineResource(accountId) };
  }
  const freeLine = sample.find((snapshot) => !snapshot.exists);
  if (freeLine) return { lineId: freeLine.id };

  const usedLineIds = new Set((await lines.select().get()).docs.map(({ id }) => id));
  const lineId = lineIds.find((id) => !usedLineIds.has(id));
  return lineId === undefined ? { blockingResource: LINE_RESOURCE } : { lineId };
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

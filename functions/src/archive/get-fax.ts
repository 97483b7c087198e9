import type { Firestore } from 'firebase-admin/firestore';

import { ApiError } from '@/domain/api/errors';
import type { Entry } from '@/domain/models/entry';
import type { Fax } from '@/domain/models/fax';

import { readSentFax } from '../delivery/sent-fax';
import { getStoredOriginalPath, readReceivedFax } from '../inbound/incoming-fax';
import type { ServerContext } from '../platform/server-context';
import { convertToEntry, createFaxNotFoundError, getEntryRef } from './entry-record';

async function requireVisibleEntry(
  firestore: Firestore,
  accountId: string,
  faxId: string,
): Promise<Entry> {
  const record = (await getEntryRef(firestore, accountId, faxId).get()).data();
  if (!record || record.deleted) throw createFaxNotFoundError(faxId);
  return convertToEntry(record);
}

export async function getFax(
  context: ServerContext,
  accountId: string,
  faxId: string,
): Promise<Fax> {
  const entry = await requireVisibleEntry(context.firestore, accountId, faxId);
  return entry.direction === 'sent'
    ? readSentFax(context, accountId, faxId)
    : readReceivedFax(context, accountId, entry);
}

/** Returns a received fax's file exactly as the carrier delivered it. */
export async function readOriginalFile(
  { firestore, fileStore }: ServerContext,
  accountId: string,
  faxId: string,
): Promise<Buffer> {
  await requireVisibleEntry(firestore, accountId, faxId);
  const bytes = await fileStore.readFile(getStoredOriginalPath(accountId, faxId));
  if (!bytes) throw new ApiError('not_found', `Fax ${faxId} has no original file`);
  return bytes;
}

import { isDeepStrictEqual } from 'node:util';

import { FieldPath, type Query } from 'firebase-admin/firestore';

import type { CallResponse, ParsedRequest } from '@/domain/api/calls';
import { ApiError } from '@/domain/api/errors';
import {
  type NormalizedFilters,
  STATUSES_BY_DIRECTION,
  normalizeFilters,
} from '@/domain/archive/filters';
import { decodeCursor, encodeCursor } from '@/domain/archive/paging';
import { ARCHIVE_PAGE_SIZE } from '@/domain/limits';
import { type EntryStatus, entryStatusSchema } from '@/domain/models/entry';

import type { ServerContext } from '../platform/server-context';
import {
  type EntryRecord,
  convertToEntry,
  convertToMicros,
  getEntryCollection,
} from './entry-record';

/** Firestore rejects an empty `in` list, as in `direction: 'sent', statuses: ['received']`. */
const UNMATCHED_STATUSES = ['none'];

/** Firestore runs one index scan for each value of an `in` filter, so it is the last resort. */
function applyStatusFilter(query: Query<EntryRecord>, statuses: EntryStatus[]): Query<EntryRecord> {
  if (isDeepStrictEqual(statuses, entryStatusSchema.options)) return query;
  const [direction] =
    Object.entries(STATUSES_BY_DIRECTION).find(([, directionStatuses]) =>
      isDeepStrictEqual(statuses, directionStatuses),
    ) ?? [];
  if (direction) return query.where('direction', '==', direction);
  return query.where('status', 'in', statuses.length > 0 ? statuses : UNMATCHED_STATUSES);
}

function applyFilters(
  entries: Query<EntryRecord>,
  { statuses, fromTime, toTime, searchToken }: NormalizedFilters,
): Query<EntryRecord> {
  let query = applyStatusFilter(entries.where('deleted', '==', false), statuses);
  if (searchToken !== null) query = query.where('searchTokens', 'array-contains', searchToken);
  if (fromTime !== null) query = query.where('createdAt', '>=', fromTime);
  if (toTime !== null) query = query.where('createdAt', '<', toTime);
  return query;
}

export async function listFaxes(
  { firestore }: ServerContext,
  accountId: string,
  { cursor, filters }: ParsedRequest<'listFaxes'>,
): Promise<CallResponse<'listFaxes'>> {
  const { fromTime = 0, toTime = Infinity } = filters;
  if (fromTime > toTime) {
    throw new ApiError(
      'invalid_request',
      `filters.fromTime (${fromTime}) is later than filters.toTime (${toTime})`,
    );
  }

  let query = applyFilters(getEntryCollection(firestore, accountId), normalizeFilters(filters))
    .orderBy('createdAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc');
  if (cursor) {
    const { createdAt, id } = decodeCursor(cursor, filters);
    query = query.startAfter(createdAt, id);
  }
  // The extra record shows whether another page follows.
  const snapshot = await query.limit(ARCHIVE_PAGE_SIZE + 1).get();

  const entries = snapshot.docs
    .slice(0, ARCHIVE_PAGE_SIZE)
    .map((record) => convertToEntry(record.data()));
  const hasNextPage = snapshot.size > ARCHIVE_PAGE_SIZE;
  return {
    entries,
    nextCursor: hasNextPage ? encodeCursor(entries[entries.length - 1], filters) : null,
    readTimeMicros: convertToMicros(snapshot.readTime),
  };
}

import fc from 'fast-check';

import { createEntryFilter } from '@/domain/archive/filters';
import { compareEntries, encodeCursor } from '@/domain/archive/paging';
import { ARCHIVE_PAGE_SIZE } from '@/domain/limits';
import { deliveryStatusSchema } from '@/domain/models/delivery';
import {
  type ArchiveFilters,
  type Entry,
  entryStatusSchema,
  receivedStatusSchema,
} from '@/domain/models/entry';
import {
  type NewEntry,
  convertToEntry,
  createEntry,
  getEntryCollection,
} from '@/functions/src/archive/entry-record';
import type { ApiUser } from '@/test/support/api-user';
import { listEntries } from '@/test/support/archive';
import { countFirestoreReads } from '@/test/support/firestore-spy';
import { type TestServer, startTestServer } from '@/test/support/test-server';

const ENTRY_COUNT = 4 * ARCHIVE_PAGE_SIZE;
/** Far fewer distinct times than entries, so that every page boundary falls inside a tie. */
const MAX_TIME = 9;
const NUMBERS = ['+982188776655', '+982188770012', '+983135556655', '+442079460123', '88776655'];
const SEARCHES = [
  '۰۲۱۸۸۷۷',
  '+98',
  '6655',
  '0012',
  '020 7946 0123',
  '\u202a8877',
  '999',
  'fax',
  '',
];

const COMMON_FIELDS = { pageCount: 1, thumbnailUrl: null, read: true };
const RECEIVED_FIELDS = { ...COMMON_FIELDS, direction: 'received' } as const;
const SENT_FIELDS = {
  ...COMMON_FIELDS,
  direction: 'sent',
  deliveredCount: 0,
  pagesSent: 0,
  nextAttemptAt: null,
  lastError: null,
  finishedAt: null,
} as const;

const entryArbitrary = fc
  .tuple(
    fc.constantFrom(
      ...deliveryStatusSchema.options.map((status) => ({ ...SENT_FIELDS, status })),
      ...receivedStatusSchema.options.map((status) => ({ ...RECEIVED_FIELDS, status })),
    ),
    fc.nat(MAX_TIME),
    fc.subarray(NUMBERS, { maxLength: 3 }),
  )
  .map(([fields, createdAt, numbers]) => ({ ...fields, createdAt, numbers }));

const filtersArbitrary = fc.record(
  {
    direction: fc.constantFrom('sent', 'received'),
    statuses: fc.shuffledSubarray(entryStatusSchema.options, { minLength: 1 }),
    fromTime: fc.nat(4),
    toTime: fc.integer({ min: 4, max: MAX_TIME + 1 }),
    search: fc.constantFrom(...SEARCHES),
  },
  { requiredKeys: [] },
);

let server: TestServer;
let user: ApiUser;
let sortedEntries: Entry[];

function addEntries({ accountId }: ApiUser, entriesById: [string, NewEntry][]) {
  const collection = getEntryCollection(server.context.firestore, accountId);
  return server.context.firestore.runTransaction(async (transaction) => {
    for (const [id, entry] of entriesById) createEntry(transaction, collection.doc(id), entry);
  });
}

async function createUserWithArchive() {
  const newUser = await server.createUser();
  const entries = fc.sample(entryArbitrary, { seed: 1, numRuns: ENTRY_COUNT });
  await addEntries(
    newUser,
    entries.map((entry, index) => [`${['a-', 'Z', '7_'][index % 3]}${index}`, entry]),
  );
  return newUser;
}

async function listAllIds(...parameters: Parameters<typeof listEntries>) {
  return (await listEntries(...parameters)).map((entry) => entry.id);
}

beforeAll(async () => {
  server = await startTestServer();
  user = await createUserWithArchive();
  const { docs } = await getEntryCollection(server.context.firestore, user.accountId).get();
  sortedEntries = docs.map((record) => convertToEntry(record.data())).sort(compareEntries);
});
afterAll(() => server.close());

test('a new account has an empty archive', async () => {
  const newUser = await server.createUser();
  expect(await newUser.call('listFaxes', {})).toMatchObject({ entries: [], nextCursor: null });
});

test('the first page holds the newest 30 entries', async () => {
  const { entries } = await user.call('listFaxes', {});
  expect(entries).toEqual(sortedEntries.slice(0, ARCHIVE_PAGE_SIZE));
});

test('readTimeMicros is no earlier than the writes that the page shows', async () => {
  const { entries, readTimeMicros } = await user.call('listFaxes', {});
  expect(readTimeMicros).toBeGreaterThanOrEqual(entries[0].updatedAtMicros);
});

test('a cursor built from a cached row continues after it, up to a full last page', async () => {
  const cursor = encodeCursor(sortedEntries[ENTRY_COUNT - ARCHIVE_PAGE_SIZE - 1], {});
  expect(await user.call('listFaxes', { cursor })).toMatchObject({
    entries: sortedEntries.slice(-ARCHIVE_PAGE_SIZE),
    nextCursor: null,
  });
});

test('every combination of filters returns what the in-memory filter selects', async () => {
  await fc.assert(
    fc.asyncProperty(filtersArbitrary, async (filters) => {
      const expectedIds = sortedEntries.filter(createEntryFilter(filters)).map(({ id }) => id);
      expect(await listAllIds(user, filters)).toEqual(expectedIds);
    }),
    {
      seed: 1,
      numRuns: 60,
      examples: [
        [{ direction: 'sent', statuses: ['received'] }],
        ...SEARCHES.map((search): [ArchiveFilters] => [{ search }]),
      ],
    },
  );
});

test.each<[ArchiveFilters, number]>([
  [{}, 0],
  [{}, 80],
  [{ search: '999' }, 0],
  [{ direction: 'sent', search: '6655', fromTime: 1, toTime: 9 }, 10],
])('a page of %j after row %i costs at most 32 reads', async (filters, rowIndex) => {
  const cursor = encodeCursor(sortedEntries[rowIndex], filters);
  const readCount = await countFirestoreReads(() => user.call('listFaxes', { cursor, filters }));
  expect(readCount).toBeGreaterThan(0);
  expect(readCount).toBeLessThanOrEqual(32);
});

test('no row is skipped or repeated while faxes arrive, change and go', async () => {
  const busyUser = await createUserWithArchive();
  const collection = getEntryCollection(server.context.firestore, busyUser.accountId);
  const arrival = { ...RECEIVED_FIELDS, status: 'received', createdAt: MAX_TIME + 1 } as const;

  const ids = await listAllIds(busyUser, {}, async (entries) => {
    await addEntries(busyUser, [[`new-${entries[0].id}`, { ...arrival, numbers: [] }]]);
    await collection.doc(entries[entries.length - 1].id).update({ deleted: true });
    const sentEntry = entries.find((entry) => entry.direction === 'sent')!;
    await collection.doc(sentEntry.id).update({ status: 'delivered' });
  });
  expect(ids).toEqual(sortedEntries.map((entry) => entry.id));
});

test('search finds the last of 20 recipients', async () => {
  const sender = await server.createUser();
  const numbers = Array.from({ length: 20 }, (_, index) => `+9821${30 + index}1234${10 + index}`);
  await addEntries(sender, [['fax', { ...SENT_FIELDS, status: 'queued', createdAt: 1, numbers }]]);
  expect(await listAllIds(sender, { search: '021-49123429' })).toEqual(['fax']);
});

test.each([
  ['malformed', 'not-a-cursor'],
  ['other filters', encodeCursor({ createdAt: 1, id: 'fax' }, { direction: 'sent' })],
])('a bad cursor is reported as: %s', async (expectedMessage, cursor) => {
  await expect(user.call('listFaxes', { cursor })).rejects.toMatchObject({
    code: 'invalid_cursor',
    message: expect.stringContaining(expectedMessage),
  });
});

test.each([
  ['fromTime', { fromTime: 2, toTime: 1 }],
  ['statuses', { statuses: ['lost'] }],
  ['sender', { sender: '021' }],
])('a bad filter is reported by name: %s', async (fieldName, filters) => {
  await expect(user.call('listFaxes', { filters: filters as never })).rejects.toMatchObject({
    code: 'invalid_request',
    message: expect.stringContaining(fieldName),
  });
});

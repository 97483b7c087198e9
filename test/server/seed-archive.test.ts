import { seedArchive } from '@/dev/seed/seed-archive';
import { DAY_MS, MINUTE_MS } from '@/domain/limits';
import { type Entry, entryStatusSchema } from '@/domain/models/entry';
import { listEntries } from '@/test/support/archive';
import { type Sender, createSender } from '@/test/support/sender';
import { type TestServer, startTestServer } from '@/test/support/test-server';

const FAX_COUNT = 40;

let server: TestServer;
let user: Sender;
let entries: Entry[];

beforeAll(async () => {
  server = await startTestServer();
  user = await createSender(server, 1);
  await seedArchive(server.context, user.accountId, FAX_COUNT / 2);
  await seedArchive(server.context, user.accountId, FAX_COUNT);
  entries = await listEntries(user);
});
afterAll(() => server.close());

test('a repeated call adds only the missing faxes', () => {
  expect(entries).toHaveLength(FAX_COUNT);
});

test('the archive has every status that exists outside a call', () => {
  const expectedStatuses = entryStatusSchema.exclude(['sending', 'awaiting_start']).options;
  expect(new Set(entries.map((entry) => entry.status))).toEqual(new Set(expectedStatuses));
});

test('every fax opens with the pages that its row counts', async () => {
  for (const entry of entries) {
    const { fax } = await user.call('getFax', { faxId: entry.id });
    expect(fax.document?.pages ?? []).toHaveLength(entry.pageCount);
  }
});

test('a failed job has its attempt history', async () => {
  const { attempts } = await user.getFax(entries.find((entry) => entry.status === 'failed')!.id);
  const results = attempts.map((attempt) => attempt.result).sort();
  expect(results).toEqual(['busy', 'busy', 'busy', 'line_error', 'ok', 'ok']);
});

test('a received fax can be forwarded', async () => {
  const { document } = await user.getFax(entries.find((entry) => entry.status === 'received')!.id);
  const faxId = await user.submitFax({ pageIds: document.pages.map((page) => page.id) });
  await server.advanceTime(5 * MINUTE_MS);
  expect((await user.getFax(faxId)).entry.status).toBe('delivered');
});

test('the sweep sends the waiting jobs when they fall due', async () => {
  const waitingIds = entries
    .filter((entry) => entry.direction === 'sent' && entry.finishedAt === null)
    .map((entry) => entry.id);
  server.clock.advanceBy(41 * DAY_MS);
  await server.runSweep();
  await server.runUntilIdle();
  const deliveredEntries = await listEntries(user, { statuses: ['delivered'] });
  expect(deliveredEntries.map((entry) => entry.id)).toEqual(expect.arrayContaining(waitingIds));
});

test.each(['failed', 'incomplete', 'unreadable'])('a deleted %s fax is purged', async (status) => {
  const { id } = entries.find((entry) => entry.status === status)!;
  await user.call('deleteItem', { kind: 'fax', id });
  server.clock.advanceBy(DAY_MS);
  await server.runSweep();

  const entry = await server.context.firestore
    .doc(`accounts/${user.accountId}/entries/${id}`)
    .get();
  expect(entry.get('numbers')).toEqual([]);
});

import { DAY_MS } from '@/domain/limits';
import { RESTORE_WINDOW_MS } from '@/functions/src/archive/delete-fax';
import { getEntryRef } from '@/functions/src/archive/entry-record';
import { UNUSED_PAGE_LIFETIME_MS } from '@/functions/src/documents/records';
import { listEntries, receiveFax } from '@/test/support/archive';
import { type Sender, createSender } from '@/test/support/sender';
import { readAccountData } from '@/test/support/stored-data';
import { type TestServer, startTestServer } from '@/test/support/test-server';

const NOT_FOUND = { code: 'not_found' };

let server: TestServer;
let user: Sender;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  user = await createSender(server, 1);
});
afterAll(() => server.close());

function deleteFax(id: string) {
  return user.call('deleteItem', { kind: 'fax', id });
}

async function createCancelledJob() {
  const faxId = await user.submitFax({ scheduledAt: server.clock.now() + DAY_MS });
  await user.call('cancelJob', { faxId });
  return user.getFax(faxId);
}

async function expireDeletedFaxes() {
  for (const durationMs of [RESTORE_WINDOW_MS, UNUSED_PAGE_LIFETIME_MS]) {
    server.clock.advanceBy(durationMs);
    await server.runSweep();
  }
}

describe('deleting a fax', () => {
  test('hides it from every endpoint', async () => {
    const { entry, originalUrl } = await receiveFax(server, user);
    await deleteFax(entry.id);

    expect(await listEntries(user)).toEqual([]);
    await expect(user.getFax(entry.id)).rejects.toMatchObject(NOT_FOUND);
    await expect(user.getFile(originalUrl)).rejects.toMatchObject(NOT_FOUND);
  });

  test('leaves a tombstone that a query for later changes finds', async () => {
    const { entry } = await createCancelledJob();
    const entryRef = getEntryRef(server.context.firestore, user.accountId, entry.id);
    const syncedAt = (await entryRef.get()).get('updatedAt');
    await deleteFax(entry.id);

    const { docs } = await entryRef.parent.where('updatedAt', '>', syncedAt).get();
    expect(docs.map((record) => record.data())).toMatchObject([{ id: entry.id, deleted: true }]);
  });

  test('can be repeated', async () => {
    const { entry } = await createCancelledJob();
    await deleteFax(entry.id);
    await expect(deleteFax(entry.id)).resolves.toEqual({});
  });

  test('is refused for a job that is not final', async () => {
    const faxId = await user.submitFax({ scheduledAt: server.clock.now() + 80 * DAY_MS });
    await expect(deleteFax(faxId)).rejects.toMatchObject({ code: 'job_not_final' });
  });
});

describe('restoring a fax', () => {
  test('cancels its purge', async () => {
    const { entry, document } = await receiveFax(server, user);
    await deleteFax(entry.id);
    await user.call('restoreFax', { faxId: entry.id });
    await expireDeletedFaxes();

    expect(await listEntries(user, { search: '6655' })).toMatchObject([{ id: entry.id }]);
    expect((await user.getFax(entry.id)).document).toEqual(document);
  });

  test('is refused after the restore window', async () => {
    const { entry } = await createCancelledJob();
    await deleteFax(entry.id);
    server.clock.advanceBy(RESTORE_WINDOW_MS);
    await expect(user.call('restoreFax', { faxId: entry.id })).rejects.toMatchObject(NOT_FOUND);
  });
});

describe('the purge', () => {
  test('leaves nothing of sent and received faxes but blank tombstones', async () => {
    const faxIds = [await user.submitFax(), (await receiveFax(server, user)).entry.id];
    await server.advanceTime(DAY_MS);
    await Promise.all(faxIds.map(deleteFax));
    await expireDeletedFaxes();

    const { records, files } = await readAccountData(server, user.accountId);
    const faxRecords = Object.entries(records)
      .filter(([path]) => !path.endsWith(user.accountId) && !path.includes('/usage/'))
      .map(([, record]) => record);
    const tombstone = { deleted: true, numbers: [], searchTokens: [], thumbnailUrl: null };
    expect(faxRecords).toMatchObject([tombstone, tombstone]);
    expect(files).toEqual([]);
  });

  test.each([
    ['an unchanged', false],
    ['a changed', true],
  ])('does not break %s forward', async (_description, hasExtraPage) => {
    const { entry, document } = await receiveFax(server, user);
    const faxId = await user.submitFax({
      pageIds: [...(hasExtraPage ? user.pageIds : []), ...document!.pages.map((page) => page.id)],
      scheduledAt: server.clock.now() + 10 * DAY_MS,
    });
    await deleteFax(entry.id);
    await expireDeletedFaxes();
    await server.advanceTime(10 * DAY_MS);

    expect((await user.getFax(faxId)).entry.status).toBe('delivered');
  });
});

describe('deleting a Document', () => {
  test('is refused while a fax uses it, and leaves its deleted faxes restorable', async () => {
    await createCancelledJob();
    const { entry, document } = await createCancelledJob();
    await deleteFax(entry.id);

    const deletion = user.call('deleteItem', { kind: 'document', id: document.id });
    await expect(deletion).rejects.toMatchObject({ code: 'item_in_use' });
    await expect(user.call('restoreFax', { faxId: entry.id })).resolves.toEqual({});
  });

  test('succeeds as soon as its last fax is deleted', async () => {
    const { entry, document } = await createCancelledJob();
    await deleteFax(entry.id);
    await user.call('deleteItem', { kind: 'document', id: document.id });

    await expect(user.getFile(document.pdfUrl)).rejects.toMatchObject(NOT_FOUND);
    await expect(user.call('restoreFax', { faxId: entry.id })).rejects.toMatchObject(NOT_FOUND);
  });
});

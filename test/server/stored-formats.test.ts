// The fixture is a snapshot of what version 1 stores. Never regenerate it: add one per new version.
import { Timestamp } from 'firebase-admin/firestore';

import type { CallName } from '@/domain/api/calls';
import { DAY_MS, MINUTE_MS } from '@/domain/limits';
import {
  ACCOUNT_COLLECTION_NAMES,
  SERVER_COLLECTION_NAMES,
} from '@/functions/src/platform/account-scope';
import expected from '@/test/fixtures/server-v1/expected.json';
import files from '@/test/fixtures/server-v1/files.json';
import records from '@/test/fixtures/server-v1/records.json';
import { type AccountHolder, listEntries, receiveFax } from '@/test/support/archive';
import { renderSource } from '@/test/support/documents';
import { createEndpointRequests } from '@/test/support/endpoint-requests';
import { readCollections } from '@/test/support/stored-data';
import { type TestServer, startTestServer } from '@/test/support/test-server';

const { ids } = expected;
const SNAPSHOT_TIME = records['accounts/ACCOUNT_ID/entries/sending-fax'].createdAt;

let server: TestServer;
let user: AccountHolder;

/** Substitutes the signed-in user's id, and restores Firestore timestamps. */
function reviveFixture<Value>(value: Value, accountId: string): Value {
  return JSON.parse(JSON.stringify(value).replaceAll('ACCOUNT_ID', accountId), (_key, field) =>
    field?.timestamp ? Timestamp.fromDate(new Date(field.timestamp)) : field,
  );
}

async function startServerFromFixture() {
  server = await startTestServer();
  const { firestore, fileStore } = server.context;
  const apiUser = await server.signInUser();
  const batch = firestore.batch();
  for (const [path, record] of Object.entries(reviveFixture(records, apiUser.accountId))) {
    batch.set(firestore.doc(path), record);
  }
  await batch.commit();
  for (const [path, base64] of Object.entries(reviveFixture(files, apiUser.accountId))) {
    await fileStore.writeFile(path, Buffer.from(base64, 'base64'), 'application/octet-stream');
  }
  server.clock.advanceBy(SNAPSHOT_TIME - server.clock.now());
  user = { ...apiUser, ...(await apiUser.call('createAccount', {})) };
}

test('the fixture has a record of every collection', () => {
  const collectionNames = Object.keys(records).map((path) => path.split('/').at(-2));
  expect(new Set(collectionNames)).toEqual(
    new Set(['accounts', ...ACCOUNT_COLLECTION_NAMES, ...SERVER_COLLECTION_NAMES]),
  );
});

test('every record carries its version', () => {
  expect(Object.values(records).filter((record) => record.schemaVersion !== 1)).toEqual([]);
});

describe('reading version 1', () => {
  beforeAll(startServerFromFixture);
  afterAll(() => server.close());

  test.each(expected.calls)('$name returns what it did', async ({ name, request, response }) => {
    expect(await user.call(name as CallName, request)).toMatchObject(
      reviveFixture(response, user.accountId),
    );
  });

  test.each(createEndpointRequests(ids).filter((request) => request.method === 'get'))(
    '$path returns a file of its type',
    async ({ path }) => {
      const signatures: Record<string, string> = { png: '\x89PNG', pdf: '%PDF', tif: 'II*\0' };
      const bytes = await user.getFile(path);
      expect(bytes.toString('latin1', 0, 4)).toBe(signatures[path.slice(-3)]);
    },
  );

  test('an upload renders', async () => {
    const pages = await renderSource(user, { kind: 'file', uploadId: ids.uploadId });
    expect(pages).toMatchObject([{ isBlank: false }]);
  });
});

describe('continuing from version 1', () => {
  beforeEach(startServerFromFixture);
  afterEach(() => server.close());

  test('a deleted fax is restored', async () => {
    await user.call('restoreFax', { faxId: ids.deletedFaxId });
    const entries = await listEntries(user, { statuses: ['unreadable'] });
    expect(entries).toMatchObject([{ id: ids.deletedFaxId }]);
  });

  test('an interrupted incoming fax is stored', async () => {
    const { entry } = await receiveFax(server, user, { inboundId: ids.interruptedInboundId });
    expect(entry.status).toBe('received');
  });

  test('unfinished jobs are delivered', async () => {
    for (const durationMs of [MINUTE_MS, DAY_MS]) {
      server.clock.advanceBy(durationMs);
      await server.runSweep();
      await server.runUntilIdle();
    }
    const entries = await listEntries(user, { statuses: ['delivered'] });
    expect(entries.map((entry) => entry.id)).toEqual(
      expect.arrayContaining([ids.sendingFaxId, ids.scheduledFaxId]),
    );
  });

  test('the sweep completes the pending clean-ups', async () => {
    server.clock.advanceBy(31 * DAY_MS);
    await server.runSweep();
    const names = ['accountDeletions', 'discardedFiles', 'endedCalls', 'unassignedFaxes'];
    const collections = names.map((name) => server.context.firestore.collection(name));
    expect(await readCollections(collections)).toEqual({});
  });
});

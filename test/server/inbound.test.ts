import { DAY_MS } from '@/domain/limits';
import { LEASE_DURATION_MS } from '@/functions/src/inbound/inbound-lease';
import { MAX_CONVERSION_COUNT, receiveInboundFaxes } from '@/functions/src/inbound/receive-faxes';
import { UNASSIGNED_FAX_LIFETIME_MS } from '@/functions/src/inbound/unassigned-faxes';
import {
  type AccountHolder,
  RECEIVED_TIFF,
  listEntries,
  pushInboundFax,
  receiveFax,
} from '@/test/support/archive';
import { listStoredFiles } from '@/test/support/stored-data';
import { type TestServer, startTestServer } from '@/test/support/test-server';

const UNASSIGNED_NUMBER = '+982144009999';
const OUTAGE = new Error('Unavailable');

let server: TestServer;
let user: AccountHolder;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  user = await server.createUser();
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.close());

describe('a received fax', () => {
  test('is listed unread after the callback', async () => {
    pushInboundFax(server, user, { callerId: '02188776655' });
    await server.postCallbacks();

    expect(await listEntries(user)).toMatchObject([
      {
        status: 'received',
        read: false,
        numbers: ['+982188776655'],
        createdAt: server.clock.now(),
      },
    ]);
  });

  test('is found by the sweep when the callback is lost', async () => {
    const id = pushInboundFax(server, user);
    await server.runSweep();
    expect(await listEntries(user)).toMatchObject([{ id }]);
  });

  test('is not fetched for a forged callback', async () => {
    const listInbound = jest.spyOn(server.carrier, 'listInbound');
    const callbackUrl = `${server.context.settings.carrierFunctionUrl}/callback/forged/inbound`;
    expect((await fetch(callbackUrl, { method: 'POST' })).status).toBe(401);
    expect(listInbound).not.toHaveBeenCalled();
  });

  test('has a row that agrees with its Document', async () => {
    const { entry, document } = await receiveFax(server, user);
    expect(entry).toMatchObject({
      pageCount: document!.pages.length,
      thumbnailUrl: document!.pages[0].thumbnailUrl,
    });
  });

  test('is never dated in the future', async () => {
    const { entry } = await receiveFax(server, user, { receivedAt: server.clock.now() + DAY_MS });
    expect(entry.createdAt).toBe(server.clock.now());
  });

  test('keeps its original byte for byte', async () => {
    const { originalUrl } = await receiveFax(server, user);
    expect(RECEIVED_TIFF.equals(await user.getFile(originalUrl))).toBe(true);
  });

  test.each(['', 'anonymous'])('with the caller ID %j has no sender', async (callerId) => {
    expect((await receiveFax(server, user, { callerId })).entry.numbers).toEqual([]);
  });

  test('that broke off keeps its pages', async () => {
    const { entry } = await receiveFax(server, user, { isComplete: false });
    expect(entry.status).toBe('incomplete');
    expect(entry.pageCount).toBeGreaterThan(0);
  });

  test.each(['not a TIFF', ''])('with the content %j is kept as unreadable', async (content) => {
    const fax = await receiveFax(server, user, { tiff: Buffer.from(content) });
    expect(fax).toMatchObject({ entry: { status: 'unreadable' }, document: null });
    expect(String(await user.getFile(fax.originalUrl))).toBe(content);
  });

  test('with the same content as an earlier one is a second fax', async () => {
    await receiveFax(server, user);
    await receiveFax(server, user);
    expect(await listEntries(user)).toHaveLength(2);
  });
});

describe('exactly once', () => {
  test('concurrent callbacks and sweeps fetch and store a fax once', async () => {
    const fetchInbound = jest.spyOn(server.carrier, 'fetchInbound');
    pushInboundFax(server, user);
    await Promise.all([server.postCallbacks(), server.postCallbacks(), server.runSweep()]);

    expect(await listEntries(user)).toHaveLength(1);
    expect(fetchInbound).toHaveBeenCalledTimes(1);
  });

  test('a stalled worker is replaced after its lease, and adds no copy when it resumes', async () => {
    pushInboundFax(server, user);
    jest.spyOn(server.carrier, 'fetchInbound').mockImplementationOnce(async () => {
      server.clock.advanceBy(LEASE_DURATION_MS);
      await receiveInboundFaxes(server.context);
      return RECEIVED_TIFF;
    });
    await receiveInboundFaxes(server.context);

    expect(server.carrier.fetchInbound).toHaveBeenCalledTimes(2);
    expect(await listEntries(user)).toHaveLength(1);
  });

  test.each<[string, () => jest.SpyInstance]>([
    ['download', () => jest.spyOn(server.carrier, 'fetchInbound')],
    ['file write', () => jest.spyOn(server.context.fileStore, 'writeFile')],
    ['conversion', () => jest.spyOn(server.context.renderer, 'runTask')],
    ['transaction', () => jest.spyOn(server.context.firestore, 'runTransaction')],
  ])('after a failed %s, the fax stays with the carrier and is retried', async (_step, spyOn) => {
    pushInboundFax(server, user);
    spyOn().mockRejectedValueOnce(OUTAGE);
    await receiveInboundFaxes(server.context);
    expect(await server.carrier.listInbound()).toHaveLength(1);

    await receiveInboundFaxes(server.context);
    expect(await listEntries(user)).toMatchObject([{ status: 'received' }]);
    expect(await server.carrier.listInbound()).toEqual([]);
  });

  test('a deleted fax does not return when its acknowledgement was lost', async () => {
    const acknowledge = jest.spyOn(server.carrier, 'acknowledgeInbound').mockRejectedValue(OUTAGE);
    const { entry } = await receiveFax(server, user);
    await user.call('deleteItem', { kind: 'fax', id: entry.id });
    server.clock.advanceBy(DAY_MS);
    await server.runSweep();
    acknowledge.mockRestore();
    await server.runSweep();

    expect(await listEntries(user)).toEqual([]);
    expect(await server.carrier.listInbound()).toEqual([]);
  });
});

test('a fax whose conversion keeps failing is finally listed as unreadable', async () => {
  jest.spyOn(server.context.renderer, 'runTask').mockRejectedValue(OUTAGE);
  const faxId = pushInboundFax(server, user);
  const lease = { expiresAt: 0, conversionCount: MAX_CONVERSION_COUNT - 1 };
  await server.context.firestore.doc(`inboundLeases/${faxId}`).set(lease);
  await receiveInboundFaxes(server.context);
  expect(await listEntries(user)).toEqual([]);

  await receiveInboundFaxes(server.context);
  expect(await listEntries(user)).toMatchObject([{ status: 'unreadable' }]);
});

describe('a fax to a number without an owner', () => {
  test.each([UNASSIGNED_NUMBER, '', 'a/b'])('(%j) does not block the others', async (toNumber) => {
    pushInboundFax(server, user, { toNumber });
    await receiveFax(server, user);
    expect(await listEntries(user)).toHaveLength(1);
    expect(await server.carrier.listInbound()).toEqual([]);
  });

  test('is kept for the operator until it expires', async () => {
    const faxId = pushInboundFax(server, user, { toNumber: UNASSIGNED_NUMBER });
    await server.runSweep();
    expect(await listStoredFiles(server, `unassigned/${faxId}`)).toHaveLength(1);

    server.clock.advanceBy(UNASSIGNED_FAX_LIFETIME_MS);
    await server.runSweep();
    expect(await listStoredFiles(server, `unassigned/${faxId}`)).toEqual([]);
  });
});

test('a fax that fails does not block the next one', async () => {
  jest.spyOn(server.carrier, 'fetchInbound').mockRejectedValueOnce(OUTAGE);
  pushInboundFax(server, user);
  pushInboundFax(server, user);
  await server.runSweep();
  expect(await listEntries(user)).toHaveLength(1);
});

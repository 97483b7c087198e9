import { DOCUMENT_URL_LIFETIME_MS } from '@/domain/delivery/timing';
import { MINUTE_MS } from '@/domain/limits';
import { readFixture } from '@/test/support/documents';
import { type Sender, createSender } from '@/test/support/sender';
import { type TestServer, startTestServer } from '@/test/support/test-server';

import { resetServer } from './reset-server';

let server: TestServer;
let sender: Sender;

beforeAll(async () => {
  server = await startTestServer();
  sender = await createSender(server);
});
afterEach(() => resetServer(server, sender));
afterAll(() => server.close());

async function startCall() {
  const faxId = await sender.submitFax();
  await server.advanceTime(0);
  return { faxId, call: server.carrier.calls[0] };
}

function postCallback(path: string, body = '') {
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  const { carrierFunctionUrl } = server.context.settings;
  return fetch(`${carrierFunctionUrl}/callback${path}`, { method: 'POST', headers, body });
}

describe('callbacks', () => {
  test('in the order delivered, sending, delivered change the job once', async () => {
    const { faxId, call } = await startCall();
    const path = server.carrier.getCallbackPath({ kind: 'outbound', attemptId: call.attemptId });
    server.clock.advanceBy(MINUTE_MS);
    await postCallback(path, 'status=delivered');
    const deliveredFax = await sender.getFax(faxId);
    expect(deliveredFax.entry.status).toBe('delivered');

    await postCallback(path, 'status=sending');
    await postCallback(path, 'status=delivered');
    expect(await sender.getFax(faxId)).toEqual(deliveredFax);
  });

  test('that the carrier does not recognize get status 401', async () => {
    expect((await postCallback('/wrong-token/inbound')).status).toBe(401);
  });

  test('reach readCallback with their path and raw body', async () => {
    const readCallback = jest.spyOn(server.carrier, 'readCallback');
    await postCallback('/token', 'a=1&b=%2B');
    expect(readCallback.mock.calls).toMatchObject([[{ path: '/token', body: 'a=1&b=%2B' }]]);
  });

  test('for an incoming fax put it in the inbox', async () => {
    const tiff = readFixture('received/fine-g4.tif');
    server.carrier.pushInboundFax({ toNumber: sender.account.incomingFaxNumber!, tiff });
    await server.postCallbacks();
    const { entries } = await sender.call('listFaxes', { filters: { direction: 'received' } });
    expect(entries).toHaveLength(1);
  });
});

describe('the document URL', () => {
  test('serves the TIFF during its attempt', async () => {
    const { call } = await startCall();
    const response = await fetch(call.documentUrl);
    expect(response.headers.get('content-type')).toBe('image/tiff');
    expect((await response.arrayBuffer()).byteLength).toBe(call.documentByteCount);
  });

  test('returns 404 once the attempt has ended', async () => {
    const { call } = await startCall();
    await server.runUntilIdle();
    expect((await fetch(call.documentUrl)).status).toBe(404);
  });

  test('returns 404 after its lifetime, even during the attempt', async () => {
    const { call } = await startCall();
    server.clock.advanceBy(DOCUMENT_URL_LIFETIME_MS);
    expect((await fetch(call.documentUrl)).status).toBe(404);
  });

  test.each([64, 4000])('returns 404 for an unknown token of %i characters', async (length) => {
    const { call } = await startCall();
    const url = call.documentUrl.replace(/[0-9a-f]{64}/, '0'.repeat(length));
    expect((await fetch(url)).status).toBe(404);
  });
});

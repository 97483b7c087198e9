import { MINUTE_MS } from '@/domain/limits';

import { startLoopbackServer } from '../support/loopback-server';
import { ManualClock } from '../support/manual-clock';
import { FakeCarrier } from './fake-carrier';
import { TEST_NUMBERS, getPoolNumber } from './fake-numbers';

const TIFF = Buffer.from('document bytes');
const clock = new ManualClock();
let server: Awaited<ReturnType<typeof startLoopbackServer>>;
let carrier: FakeCarrier;
let callbackCount: number;

beforeAll(async () => {
  server = await startLoopbackServer((request, response) => {
    if (request.method === 'POST') callbackCount++;
    response.end(TIFF);
  });
});
beforeEach(() => {
  carrier = new FakeCarrier({ clock });
  callbackCount = 0;
});
afterAll(() => server.close());

function sendCall(attemptId: string, toNumber = TEST_NUMBERS.ok.number) {
  return carrier.send({
    attemptId,
    toNumber,
    fromNumber: getPoolNumber(0),
    senderName: 'Sender',
    telefaxMode: false,
    pageCount: 1,
    documentUrl: server.origin,
    documentByteCount: TIFF.length,
  });
}

test('a number that is already in a call is busy', async () => {
  await sendCall('first');
  await sendCall('second');
  clock.advanceBy(MINUTE_MS);
  expect(await carrier.getStatus('second')).toMatchObject({ result: 'busy' });
});

test('a fax to a number of the pool arrives as an incoming fax', async () => {
  await sendCall('attempt', getPoolNumber(1));
  clock.advanceBy(MINUTE_MS);
  const [call] = await carrier.listInbound();
  expect(call).toMatchObject({ toNumber: getPoolNumber(1), callerId: getPoolNumber(0) });
  expect(await carrier.fetchInbound(call.inboundId)).toEqual(TIFF);
});

test('postCallbacks posts once for each change of status', async () => {
  await sendCall('attempt');
  await carrier.postCallbacks(server.origin);
  await carrier.postCallbacks(server.origin);
  clock.advanceBy(MINUTE_MS);
  await carrier.postCallbacks(server.origin);
  expect(callbackCount).toBe(2);
});

test('the state survives a round trip through JSON', async () => {
  await sendCall('attempt');
  const inboundId = carrier.pushInboundFax({ toNumber: getPoolNumber(0), tiff: TIFF });
  const restored = new FakeCarrier({ clock });
  restored.importState(JSON.parse(JSON.stringify(carrier.exportState())));
  expect(restored.calls).toEqual(carrier.calls);
  expect(await restored.fetchInbound(inboundId)).toEqual(TIFF);
});

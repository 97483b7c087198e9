import { apiCalls } from '@/domain/api/calls';
import { HOUR_MS } from '@/domain/limits';
import { submitJob } from '@/functions/src/delivery/submit-job';
import { handleWakeUp } from '@/functions/src/delivery/wake-up';
import { TEST_NUMBERS } from '@/test/carrier/fake-numbers';
import { type Sender, createSender, getOkNumber } from '@/test/support/sender';
import { type TestServer, startTestServer } from '@/test/support/test-server';

import { resetServer } from './reset-server';

let server: TestServer;
let sender: Sender;

beforeAll(async () => {
  server = await startTestServer({}, { lineCount: 2 });
  sender = await createSender(server);
});
afterEach(() => resetServer(server, sender));
afterAll(() => server.close());

/** A copy of the context shares no in-memory mutex, like a second instance of a function. */
function createInstance() {
  return { ...server.context };
}

function handleWakeUpsOnSeparateInstances(copyCount = 1) {
  const wakeUps = server.pendingWakeUps.flatMap(({ wakeUp }) => Array(copyCount).fill(wakeUp));
  return Promise.all(wakeUps.map((wakeUp) => handleWakeUp(createInstance(), wakeUp)));
}

/** Returns 'accepted' or the request's error code, and the numbers that were dialled. */
async function raceScheduledSend(sendRequest: (faxId: string) => Promise<unknown>) {
  const faxId = await sender.submitFax({ scheduledAt: server.clock.now() + HOUR_MS });
  server.clock.advanceBy(HOUR_MS);
  const [outcome] = await Promise.all([
    sendRequest(faxId).then(
      () => 'accepted',
      (error) => error.code,
    ),
    handleWakeUpsOnSeparateInstances(),
  ]);
  await server.runUntilIdle();
  return { outcome, dialledNumbers: server.carrier.calls.map(({ toNumber }) => toNumber) };
}

const SEND_WON = { outcome: 'job_already_started', dialledNumbers: [TEST_NUMBERS.ok.number] };

test('one submission on two instances at once makes one call', async () => {
  const content = apiCalls.submitFax.request.parse(sender.createRequest());
  await Promise.all([1, 2].map(() => submitJob(createInstance(), sender.accountId, content)));
  await server.runUntilIdle();
  expect(server.carrier.calls).toHaveLength(1);
});

test('one wake-up on two instances at once makes one call', async () => {
  await sender.submitFax();
  await handleWakeUpsOnSeparateInstances(2);
  await server.runUntilIdle();
  expect(server.carrier.calls).toHaveLength(1);
});

test('concurrent claims never exceed lineCount', async () => {
  for (const index of [1, 2, 3, 4, 5]) await sender.submitFax({ recipients: [getOkNumber(index)] });
  await handleWakeUpsOnSeparateInstances();
  expect(server.carrier.calls).toHaveLength(2);
});

test('concurrent claims for one number start one call', async () => {
  await Promise.all([sender.submitFax(), sender.submitFax(), sender.submitFax()]);
  await handleWakeUpsOnSeparateInstances();
  expect(server.carrier.calls).toHaveLength(1);
});

test("instances that end one job's calls at once leave a correct entry", async () => {
  const faxId = await sender.submitFax({ recipients: [getOkNumber(1), getOkNumber(2)] });
  await server.advanceTime(0);
  server.clock.advanceBy(HOUR_MS);
  await handleWakeUpsOnSeparateInstances(5);
  const { entry } = await sender.getFax(faxId);
  expect(entry).toMatchObject({ status: 'delivered', deliveredCount: 2 });
});

test('a cancel that commits after a claim has read the job prevents the call', async () => {
  const faxId = await sender.submitFax();
  const { firestore } = server.context;
  const getAll = firestore.getAll.bind(firestore);
  // A claim looks for a free line between its read of the job and its commit.
  jest.spyOn(firestore, 'getAll').mockImplementation(async (...refs) => {
    const isLineRead = refs.some((ref) => 'path' in ref && ref.path.startsWith('lines/'));
    if (isLineRead) await sender.call('cancelJob', { faxId });
    return getAll(...refs);
  });
  await handleWakeUpsOnSeparateInstances();
  expect((await sender.getFax(faxId)).entry.status).toBe('cancelled');
  expect(server.carrier.calls).toHaveLength(0);
});

test('a cancel that races the send has one winner, and the response says which', async () => {
  const result = await raceScheduledSend((faxId) => sender.call('cancelJob', { faxId }));
  expect([{ outcome: 'accepted', dialledNumbers: [] }, SEND_WON]).toContainEqual(result);
});

test('an edit that races the send has one winner, and the response says which', async () => {
  const recipients = [getOkNumber(1)];
  const result = await raceScheduledSend((faxId) =>
    sender.call('updateJob', { ...sender.createRequest({ faxId, recipients }), version: 1 }),
  );
  expect([{ outcome: 'accepted', dialledNumbers: recipients }, SEND_WON]).toContainEqual(result);
});

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/limits';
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

const FIVE_NUMBERS = [...Array(5).keys()].map(getOkNumber);

test('three jobs for one machine at one time are dialled in turn, with no try spent', async () => {
  const scheduledAt = server.clock.now() + HOUR_MS;
  const senders = [sender, sender, await createSender(server)];
  for (const { submitFax } of senders) await submitFax({ scheduledAt });
  await server.runUntilIdle();
  expect(server.carrier.calls.map(({ behavior }) => behavior)).toEqual(['ok', 'ok', 'ok']);
});

test('jobs that wait for one number proceed in the order they were queued', async () => {
  const attemptIds = [];
  const faxIds = [];
  for (let index = 0; index < 4; index++) {
    faxIds.push(await sender.submitFax());
    await server.advanceTime(1);
  }
  await server.runUntilIdle();
  for (const faxId of faxIds) attemptIds.push((await sender.getFax(faxId)).attempts[0].id);
  expect(server.carrier.calls.map(({ attemptId }) => attemptId)).toEqual(attemptIds);
});

test('a job that waits for its number does not hold a line', async () => {
  await sender.submitFax();
  await sender.submitFax();
  await sender.submitFax({ recipients: [getOkNumber(1)] });
  await server.advanceTime(0);
  const dialledNumbers = server.carrier.calls.map(({ toNumber }) => toNumber);
  expect(dialledNumbers.sort()).toEqual([TEST_NUMBERS.ok.number, getOkNumber(1)]);
});

test('deliveries beyond lineCount stay queued with no attempt spent', async () => {
  const faxId = await sender.submitFax({ recipients: FIVE_NUMBERS });
  await server.advanceTime(0);
  const { deliveries } = await sender.getFax(faxId);
  const queued = deliveries.filter(({ status }) => status === 'queued');
  expect(queued.map(({ attemptsMade }) => attemptsMade)).toEqual([0, 0, 0]);
});

test('every line is reused at the moment that its call is seen to end', async () => {
  const faxId = await sender.submitFax({ recipients: FIVE_NUMBERS });
  await server.runUntilIdle();
  const { attempts } = await sender.getFax(faxId);
  expect(attempts.slice(2).map(({ startedAt }) => startedAt)).toEqual(
    attempts.slice(0, 3).map(({ endedAt }) => endedAt),
  );
});

test('cancelJob stops the waiting recipients and counts those in a call', async () => {
  const faxId = await sender.submitFax({ recipients: FIVE_NUMBERS });
  await server.advanceTime(0);
  expect((await sender.call('cancelJob', { faxId })).inCallCount).toBe(2);
  await server.runUntilIdle();
  expect(server.carrier.calls).toHaveLength(2);
});

test('a call that outlasts cancelJob is not retried when it fails', async () => {
  const recipients = [TEST_NUMBERS.busy.number, TEST_NUMBERS.noAnswer.number];
  const faxId = await sender.submitFax({ recipients, options: { retryEnabled: true } });
  await server.advanceTime(5 * SECOND_MS);
  expect((await sender.call('cancelJob', { faxId })).inCallCount).toBe(1);
  await server.runUntilIdle();
  expect(server.carrier.calls.map(({ toNumber }) => toNumber).sort()).toEqual(recipients);
});

test('the sweep releases the lines of an account that was deleted during its calls', async () => {
  const deletedSender = await createSender(server);
  await deletedSender.submitFax({ recipients: FIVE_NUMBERS });
  await server.advanceTime(0);
  await deletedSender.call('deleteAccount', {});
  await server.advanceTime(MINUTE_MS);
  await server.runSweep();

  const faxId = await sender.submitFax({ recipients: FIVE_NUMBERS });
  await server.advanceTime(MINUTE_MS);
  expect((await sender.getFax(faxId)).entry.deliveredCount).toBe(5);
});

describe('with three lines, an account with five recipients', () => {
  let faxId: string;

  beforeEach(async () => {
    jest.replaceProperty(server.carrier, 'lineCount', 3);
    faxId = await sender.submitFax({ recipients: FIVE_NUMBERS });
    await server.advanceTime(0);
  });

  test("leaves a line for another account's fax", async () => {
    await (await createSender(server)).submitFax();
    await server.advanceTime(0);
    expect(server.carrier.getCallsTo(TEST_NUMBERS.ok.number)).toHaveLength(1);
  });

  test('starts its next call as soon as one of its own ends', async () => {
    await server.runUntilIdle();
    const { attempts } = await sender.getFax(faxId);
    expect(attempts.at(-1)?.startedAt).toBe(attempts[2].endedAt);
  });
});

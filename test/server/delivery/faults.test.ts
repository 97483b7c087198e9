import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/limits';
import { handleWakeUp } from '@/functions/src/delivery/wake-up';
import { TEST_NUMBERS } from '@/test/carrier/fake-numbers';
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

const RETRY_OPTIONS = { retryEnabled: true };
const TIMEOUT_ERROR = new Error('Timed out');

function dropWakeUps() {
  return server.pendingWakeUps.splice(0).map(({ wakeUp }) => wakeUp);
}

describe('wake-ups', () => {
  test('an early one neither dials nor enqueues another', async () => {
    await sender.submitFax({ scheduledAt: server.clock.now() + HOUR_MS });
    await handleWakeUp(server.context, server.pendingWakeUps[0].wakeUp);
    expect(server.carrier.calls).toHaveLength(0);
    expect(server.pendingWakeUps).toHaveLength(1);
  });

  test('a duplicate during a call does not start a second series of polls', async () => {
    await sender.submitFax();
    await server.advanceTime(SECOND_MS);
    await handleWakeUp(server.context, server.pendingWakeUps[0].wakeUp);
    expect(server.pendingWakeUps).toHaveLength(1);
  });

  test('a lost one is replaced by the sweep before the scheduled time', async () => {
    const scheduledAt = server.clock.now() + 40 * DAY_MS;
    await sender.submitFax({ scheduledAt });
    await server.advanceTime(40 * DAY_MS - MINUTE_MS);
    dropWakeUps();
    await server.runSweep();
    await server.runUntilIdle();
    expect(server.carrier.calls).toMatchObject([{ startedAt: scheduledAt + SECOND_MS }]);
  });

  test('with the queue down and no callback, sweeps alone deliver the fax in one call', async () => {
    jest.spyOn(server.context.wakeUpQueue, 'enqueueWakeUp').mockRejectedValue(TIMEOUT_ERROR);
    const faxId = await sender.submitFax({ options: RETRY_OPTIONS });
    await server.runSweep();
    await server.advanceTime(MINUTE_MS);
    await server.runSweep();
    expect((await sender.getFax(faxId)).entry.status).toBe('delivered');
    expect(server.carrier.calls).toHaveLength(1);
  });
});

describe('a failed send', () => {
  test('that the carrier never received is repeated within the same attempt', async () => {
    jest.spyOn(server.carrier, 'send').mockRejectedValueOnce(TIMEOUT_ERROR);
    const faxId = await sender.submitFax();
    await server.runUntilIdle();
    expect((await sender.getFax(faxId)).attempts).toMatchObject([{ result: 'ok' }]);
  });

  test('that the carrier accepted is not repeated', async () => {
    const sendCall = server.carrier.send.bind(server.carrier);
    const sendSpy = jest.spyOn(server.carrier, 'send').mockImplementation(async (call) => {
      await sendCall(call);
      throw TIMEOUT_ERROR;
    });
    const faxId = await sender.submitFax({ options: RETRY_OPTIONS });
    await server.runUntilIdle();
    expect((await sender.getFax(faxId)).entry.status).toBe('delivered');
    expect(sendSpy).toHaveBeenCalledTimes(1);
  });

  test('that keeps failing ends as carrier_unavailable', async () => {
    jest.spyOn(server.carrier, 'send').mockRejectedValue(TIMEOUT_ERROR);
    const faxId = await sender.submitFax();
    await server.advanceTime(10 * SECOND_MS);
    server.clock.advanceBy(HOUR_MS);
    await server.runUntilIdle();
    const { entry } = await sender.getFax(faxId);
    expect(entry).toMatchObject({ status: 'failed', lastError: 'carrier_unavailable' });
  });

  test('is logged with its fax and attempt ids, and without the number', async () => {
    const { number } = TEST_NUMBERS.ok;
    jest.spyOn(server.carrier, 'send').mockRejectedValueOnce(new Error(`No route to ${number}`));
    const faxId = await sender.submitFax();
    await server.runUntilIdle();
    const warning = server.logRecords.findLast(({ level }) => level === 'warn');
    expect(warning?.fields).toMatchObject({ faxId, attemptId: server.carrier.calls[0].attemptId });
    expect(JSON.stringify(server.logRecords)).not.toContain(number.slice(-8));
  });
});

describe('an unreachable carrier', () => {
  const startOutage = () =>
    jest.spyOn(server.carrier, 'getStatus').mockRejectedValue(TIMEOUT_ERROR);

  test.each([
    ['before the call', () => Promise.resolve()],
    ['during the call', () => server.advanceTime(0)],
  ])('%s costs no attempt when it recovers', async (_name, reachOutageStart) => {
    const faxId = await sender.submitFax();
    await reachOutageStart();
    const outage = startOutage();
    await server.advanceTime(MINUTE_MS);
    outage.mockRestore();
    await server.runUntilIdle();
    expect((await sender.getFax(faxId)).attempts).toMatchObject([{ result: 'ok' }]);
  });

  test('before the call ends as carrier_unavailable', async () => {
    startOutage();
    const faxId = await sender.submitFax();
    await server.runUntilIdle();
    expect((await sender.getFax(faxId)).entry.lastError).toBe('carrier_unavailable');
  });

  test('during the call ends as outcome_unknown, with no redial', async () => {
    const faxId = await sender.submitFax({ options: RETRY_OPTIONS });
    await server.advanceTime(0);
    startOutage();
    await server.advanceTime(10 * SECOND_MS);
    server.clock.advanceBy(HOUR_MS);
    await server.runUntilIdle();
    expect(await sender.getFax(faxId)).toMatchObject({
      entry: { status: 'failed' },
      attempts: [{ reason: 'outcome_unknown' }],
    });
  });
});

test('a call that the carrier lost is not retried', async () => {
  const faxId = await sender.submitFax({
    recipients: [TEST_NUMBERS.lost.number],
    options: RETRY_OPTIONS,
  });
  await server.runUntilIdle();
  expect((await sender.getFax(faxId)).entry.lastError).toBe('outcome_unknown');
  expect(server.carrier.calls).toHaveLength(1);
});

describe('the sweep', () => {
  test('repeats a releaseCall that failed', async () => {
    jest.spyOn(server.carrier, 'releaseCall').mockRejectedValueOnce(TIMEOUT_ERROR);
    await sender.submitFax();
    await server.runUntilIdle();
    expect(server.carrier.calls[0].isReleased).toBe(false);
    await server.runSweep();
    expect(server.carrier.calls[0].isReleased).toBe(true);
  });

  test('dials a due fax although another of its tasks fails', async () => {
    jest.spyOn(server.carrier, 'listInbound').mockRejectedValue(TIMEOUT_ERROR);
    await sender.submitFax();
    dropWakeUps();
    await server.runSweep();
    expect(server.carrier.calls).toHaveLength(1);
  });
});

import { MINUTE_MS, SECOND_MS } from '@/domain/limits';
import { FAKE_CALL_MS } from '@/test/carrier/fake-call-timeline';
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

const RETRY_OPTIONS = { retryEnabled: true, retryAttempts: 3, retryIntervalMin: 5 };
const { ok, busy, busyOnce, dropsOnce, noTone, pressesStart } = TEST_NUMBERS;

test.each([
  ['ok', 'ok'],
  ['busy', 'busy'],
  ['noAnswer', 'no_answer'],
  ['noTone', 'no_fax_tone'],
  ['drops', 'line_error'],
] as const)('a call to the %s number has the result %s', async (name, result) => {
  const faxId = await sender.submitFax({ recipients: [TEST_NUMBERS[name].number] });
  await server.runUntilIdle();
  expect((await sender.getFax(faxId)).attempts).toMatchObject([{ result }]);
});

describe('the entry', () => {
  test('shows page progress while sending', async () => {
    const faxId = await sender.submitFax();
    await server.advanceTime(FAKE_CALL_MS.dialing + FAKE_CALL_MS.page);
    await server.postCallbacks();
    expect((await sender.getFax(faxId)).entry).toMatchObject({ status: 'sending', pagesSent: 1 });
  });

  test("shows the next try's time and the last reason while waiting", async () => {
    const faxId = await sender.submitFax({ recipients: [busy.number], options: RETRY_OPTIONS });
    await server.advanceTime(MINUTE_MS);
    const { entry, attempts } = await sender.getFax(faxId);
    expect(entry).toMatchObject({
      status: 'retry_waiting',
      lastError: 'busy',
      nextAttemptAt: attempts[0].endedAt! + 5 * MINUTE_MS,
    });
  });

  test('becomes failed and unread when one recipient fails', async () => {
    const faxId = await sender.submitFax({ recipients: [ok.number, busy.number] });
    await server.runUntilIdle();
    const { entry } = await sender.getFax(faxId);
    expect(entry).toMatchObject({ status: 'failed', read: false, deliveredCount: 1 });
  });

  test('is not rewritten by a poll that finds no change', async () => {
    const options = { telefaxMode: true };
    const faxId = await sender.submitFax({ recipients: [noTone.number], options });
    await server.advanceTime(5 * SECOND_MS);
    const { entry } = await sender.getFax(faxId);
    await server.advanceTime(30 * SECOND_MS);
    expect((await sender.getFax(faxId)).entry.updatedAtMicros).toBe(entry.updatedAtMicros);
  });
});

describe('retry', () => {
  test('check 5: a busy line gets 3 attempts about 5 minutes apart, then fails', async () => {
    const faxId = await sender.submitFax({ recipients: [busy.number], options: RETRY_OPTIONS });
    await server.runUntilIdle();
    const { entry, attempts } = await sender.getFax(faxId);
    const startMinutes = attempts.map(({ startedAt }) =>
      Math.round((startedAt - entry.createdAt) / MINUTE_MS),
    );
    expect(startMinutes).toEqual([0, 5, 10]);
    expect(entry.status).toBe('failed');
  });

  test('a drop after page 7 of 12 is followed by a whole send', async () => {
    const longSender = await createSender(server, 12);
    const faxId = await longSender.submitFax({
      recipients: [dropsOnce.number],
      options: RETRY_OPTIONS,
    });
    await server.runUntilIdle();
    expect(await longSender.getFax(faxId)).toMatchObject({
      entry: { status: 'delivered' },
      attempts: [
        { result: 'line_error', pagesSent: 7 },
        { result: 'ok', pagesSent: 12 },
      ],
    });
  });

  test('stops when the job is cancelled', async () => {
    const faxId = await sender.submitFax({ recipients: [busy.number], options: RETRY_OPTIONS });
    await server.advanceTime(MINUTE_MS);
    await sender.call('cancelJob', { faxId });
    await server.runUntilIdle();
    expect(server.carrier.calls).toHaveLength(1);
  });

  test.each([
    [{ canSend: false }, 'cannot_send'],
    [{ dailyAllowance: { calls: 1 } }, 'allowance_exceeded'],
  ])('stops when the account changes to %j', async (changes, lastError) => {
    const faxId = await sender.submitFax({ recipients: [busy.number], options: RETRY_OPTIONS });
    await server.advanceTime(MINUTE_MS);
    await sender.updateAccount(changes);
    await server.runUntilIdle();
    const { deliveries } = await sender.getFax(faxId);
    expect(deliveries).toMatchObject([{ status: 'failed', lastError, attemptsMade: 1 }]);
  });
});

describe('Telefax mode', () => {
  const options = { telefaxMode: true };

  test('check 6: without a fax tone the attempt ends as start_timeout after 60 s', async () => {
    const faxId = await sender.submitFax({ recipients: [noTone.number], options });
    await server.advanceTime(FAKE_CALL_MS.dialing + 59 * SECOND_MS);
    await server.postCallbacks();
    expect((await sender.getFax(faxId)).entry.status).toBe('awaiting_start');

    await server.advanceTime(SECOND_MS);
    await server.postCallbacks();
    const { attempts } = await sender.getFax(faxId);
    expect(attempts).toMatchObject([{ result: 'start_timeout', durationSec: 60 }]);
  });

  test('pages are sent after start is pressed', async () => {
    const faxId = await sender.submitFax({ recipients: [pressesStart.number], options });
    const statuses = [];
    for (const durationMs of [0, FAKE_CALL_MS.dialing, FAKE_CALL_MS.pressingStart, MINUTE_MS]) {
      await server.advanceTime(durationMs);
      await server.postCallbacks();
      statuses.push((await sender.getFax(faxId)).entry.status);
    }
    expect(statuses).toEqual(['sending', 'awaiting_start', 'sending', 'delivered']);
  });
});

describe('resendNow', () => {
  async function sendUntilFinal(recipients: string[], options = {}) {
    const faxId = await sender.submitFax({ recipients, options });
    await server.runUntilIdle();
    return faxId;
  }

  test('makes one call that does not count as a try', async () => {
    const faxId = await sendUntilFinal([busy.number], RETRY_OPTIONS);
    await sender.call('resendNow', { faxId });
    await server.runUntilIdle();
    const { deliveries, attempts } = await sender.getFax(faxId);
    expect(attempts.map(({ isManual }) => isManual)).toEqual([false, false, false, true]);
    expect(deliveries[0].attemptsMade).toBe(3);
  });

  test('never calls a recipient that has the fax', async () => {
    const faxId = await sendUntilFinal([ok.number, busyOnce.number]);
    await sender.call('resendNow', { faxId });
    await server.runUntilIdle();
    expect((await sender.getFax(faxId)).entry.deliveredCount).toBe(2);
    expect(server.carrier.getCallsTo(ok.number)).toHaveLength(1);
  });

  test('for one recipient leaves the other failed', async () => {
    const faxId = await sendUntilFinal([busy.number, busyOnce.number]);
    const deliveryId = (await sender.getFax(faxId)).deliveries[1].id;
    await sender.call('resendNow', { faxId, deliveryId });
    const { deliveries } = await sender.getFax(faxId);
    expect(deliveries.map(({ status }) => status)).toEqual(['failed', 'queued']);
  });

  test('from two devices at once makes one call', async () => {
    const faxId = await sendUntilFinal([busy.number]);
    await Promise.all(
      ['phone', 'web'].map((requestId) => sender.call('resendNow', { faxId, requestId })),
    );
    await server.runUntilIdle();
    expect(server.carrier.calls).toHaveLength(2);
  });

  test('repeated after its call has failed queues nothing', async () => {
    const request = { faxId: await sendUntilFinal([busy.number]), requestId: 'tap' };
    await sender.call('resendNow', request);
    await server.runUntilIdle();
    expect((await sender.call('resendNow', request)).entry.status).toBe('failed');
  });

  test('of a delivered job returns job_not_failed', async () => {
    const faxId = await sendUntilFinal([ok.number]);
    await expect(sender.call('resendNow', { faxId })).rejects.toMatchObject({
      code: 'job_not_failed',
    });
  });

  test('of a deleted job returns not_found', async () => {
    const faxId = await sendUntilFinal([busy.number]);
    await sender.call('deleteItem', { kind: 'fax', id: faxId });
    await expect(sender.call('resendNow', { faxId })).rejects.toMatchObject({ code: 'not_found' });
  });

  test.each([
    [{ canSend: false }, 'cannot_send'],
    [{ dailyAllowance: { calls: 1 } }, 'allowance_exceeded'],
  ])('is refused when the account has %j', async (changes, code) => {
    const faxId = await sendUntilFinal([busy.number]);
    await sender.updateAccount(changes);
    await expect(sender.call('resendNow', { faxId })).rejects.toMatchObject({ code });
  });
});

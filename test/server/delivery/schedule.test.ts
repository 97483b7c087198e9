import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/limits';
import { type JobOverrides, type Sender, createSender, getOkNumber } from '@/test/support/sender';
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

function scheduleFax(leadMs: number, overrides: JobOverrides = {}) {
  return sender.submitFax({ scheduledAt: server.clock.now() + leadMs, ...overrides });
}

/** Returns an `updateJob` request that quotes the job's current version. */
async function createEdit(faxId: string, overrides: JobOverrides = {}) {
  const { version, scheduledAt } = await sender.getFax(faxId);
  return { ...sender.createRequest({ faxId, scheduledAt, ...overrides }), version };
}

describe('scheduling', () => {
  test.each([
    ['2 minutes', 2 * MINUTE_MS],
    ['31 days', 31 * DAY_MS],
    ['90 days', 90 * DAY_MS],
  ])('a fax %s ahead is dialled once, on time', async (_name, leadMs) => {
    const scheduledAt = server.clock.now() + leadMs;
    await sender.submitFax({ scheduledAt });
    await server.runUntilIdle();
    expect(server.carrier.calls.map(({ startedAt }) => startedAt)).toEqual([scheduledAt]);
  });

  test.each([
    ['1 minute', MINUTE_MS, 'schedule_too_soon'],
    ['90 days and a minute', 90 * DAY_MS + MINUTE_MS, 'schedule_too_far'],
  ])('a fax %s ahead is refused', async (_name, leadMs, code) => {
    await expect(scheduleFax(leadMs)).rejects.toMatchObject({ code });
  });

  test("no wake-up is enqueued past Cloud Tasks' 30-day limit", async () => {
    await scheduleFax(90 * DAY_MS);
    await server.advanceTime(30 * DAY_MS);
    expect(server.pendingWakeUps).toHaveLength(1);
    expect(server.pendingWakeUps[0].dueAt - server.clock.now()).toBeLessThan(30 * DAY_MS);
  });

  test('an account suspended meanwhile fails with cannot_send and no call', async () => {
    const faxId = await scheduleFax(HOUR_MS);
    await sender.updateAccount({ canSend: false });
    await server.runUntilIdle();
    const { entry } = await sender.getFax(faxId);
    expect(entry).toMatchObject({ status: 'failed', lastError: 'cannot_send' });
    expect(server.carrier.calls).toHaveLength(0);
  });
});

describe('cancelJob', () => {
  test('check 4: a cancelled scheduled fax never reaches the carrier', async () => {
    const faxId = await scheduleFax(5 * MINUTE_MS);
    expect((await sender.getFax(faxId)).entry.status).toBe('scheduled');

    expect((await sender.call('cancelJob', { faxId })).entry.status).toBe('cancelled');
    await server.advanceTime(HOUR_MS);
    await server.runSweep();
    expect(server.carrier.calls).toHaveLength(0);
  });

  test('for one recipient leaves the others scheduled', async () => {
    const faxId = await scheduleFax(HOUR_MS, { recipients: [getOkNumber(1), getOkNumber(2)] });
    const { deliveries } = await sender.getFax(faxId);
    await sender.call('cancelJob', { faxId, deliveryId: deliveries[0].id });
    await server.runUntilIdle();
    expect(server.carrier.calls).toMatchObject([{ toNumber: getOkNumber(2) }]);
  });

  test('repeated returns the same response', async () => {
    const faxId = await scheduleFax(HOUR_MS);
    const firstResponse = await sender.call('cancelJob', { faxId });
    expect(await sender.call('cancelJob', { faxId })).toEqual(firstResponse);
  });

  test('during the call returns job_already_started', async () => {
    const faxId = await scheduleFax(HOUR_MS);
    await server.advanceTime(HOUR_MS);
    await expect(sender.call('cancelJob', { faxId })).rejects.toMatchObject({
      code: 'job_already_started',
    });
  });

  test('for all, too late, is refused although one recipient was cancelled earlier', async () => {
    const faxId = await scheduleFax(HOUR_MS, { recipients: [getOkNumber(1), getOkNumber(2)] });
    const { deliveries } = await sender.getFax(faxId);
    await sender.call('cancelJob', { faxId, deliveryId: deliveries[0].id });
    await server.runUntilIdle();
    await expect(sender.call('cancelJob', { faxId })).rejects.toMatchObject({
      code: 'job_already_started',
    });
  });

  test("with another job's deliveryId returns not_found", async () => {
    const { deliveries } = await sender.getFax(await scheduleFax(HOUR_MS));
    const request = { faxId: await scheduleFax(HOUR_MS), deliveryId: deliveries[0].id };
    await expect(sender.call('cancelJob', request)).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('sendNow', () => {
  test('dials at once, and not again at the scheduled time', async () => {
    const faxId = await scheduleFax(DAY_MS);
    const startedAt = server.clock.now();
    await sender.call('sendNow', { faxId });
    await server.runUntilIdle();
    expect(server.carrier.calls).toMatchObject([{ startedAt }]);
  });

  test('repeated after delivery succeeds', async () => {
    const faxId = await scheduleFax(DAY_MS);
    await sender.call('sendNow', { faxId });
    await server.advanceTime(MINUTE_MS);
    expect((await sender.call('sendNow', { faxId })).entry.status).toBe('delivered');
  });

  test('for a suspended account returns cannot_send', async () => {
    const faxId = await scheduleFax(HOUR_MS);
    await sender.updateAccount({ canSend: false });
    await expect(sender.call('sendNow', { faxId })).rejects.toMatchObject({ code: 'cannot_send' });
  });

  test('after the scheduled time returns job_already_started', async () => {
    const faxId = await scheduleFax(HOUR_MS);
    await server.advanceTime(HOUR_MS);
    await expect(sender.call('sendNow', { faxId })).rejects.toMatchObject({
      code: 'job_already_started',
    });
  });

  test('after a cancel returns job_cancelled', async () => {
    const faxId = await scheduleFax(HOUR_MS);
    await sender.call('cancelJob', { faxId });
    await expect(sender.call('sendNow', { faxId })).rejects.toMatchObject({
      code: 'job_cancelled',
    });
  });
});

describe('updateJob', () => {
  test('replaces the time, recipients, pages and options', async () => {
    const faxId = await scheduleFax(HOUR_MS);
    const scheduledAt = server.clock.now() + 2 * HOUR_MS;
    const edit = await createEdit(faxId, {
      scheduledAt,
      recipients: [getOkNumber(1)],
      pageIds: sender.pageIds.slice(1),
      options: { telefaxMode: true },
    });
    await sender.call('updateJob', edit);
    await server.runUntilIdle();
    expect(server.carrier.calls).toMatchObject([
      { startedAt: scheduledAt, toNumber: getOkNumber(1), pageCount: 1, telefaxMode: true },
    ]);
  });

  test.each([
    ['an earlier time', 10 * MINUTE_MS],
    ['a later time', 40 * DAY_MS],
  ])('to %s dials once, at that time', async (_name, leadMs) => {
    const faxId = await scheduleFax(HOUR_MS);
    const scheduledAt = server.clock.now() + leadMs;
    await sender.call('updateJob', await createEdit(faxId, { scheduledAt }));
    await server.runUntilIdle();
    expect(server.carrier.calls).toMatchObject([{ startedAt: scheduledAt }]);
  });

  test('with a null scheduledAt queues the job', async () => {
    const edit = await createEdit(await scheduleFax(HOUR_MS), { scheduledAt: null });
    expect((await sender.call('updateJob', edit)).entry.status).toBe('queued');
  });

  test('that keeps the time is accepted in the last minute', async () => {
    const edit = await createEdit(await scheduleFax(HOUR_MS), { recipients: [getOkNumber(1)] });
    await server.advanceTime(HOUR_MS - MINUTE_MS);
    expect((await sender.call('updateJob', edit)).entry.numbers).toEqual([getOkNumber(1)]);
  });

  test('charges only what the edit adds', async () => {
    await sender.updateAccount({ dailyAllowance: { calls: 2, pages: 4 } });
    const recipients = [getOkNumber(1), getOkNumber(2)];
    const edit = await createEdit(await scheduleFax(HOUR_MS), { recipients });
    expect((await sender.call('updateJob', edit)).entry.numbers).toEqual(recipients);
  });

  test('repeated after delivery succeeds', async () => {
    const edit = await createEdit(await scheduleFax(HOUR_MS), { scheduledAt: null });
    await sender.call('updateJob', edit);
    await server.runUntilIdle();
    expect((await sender.call('updateJob', edit)).entry.status).toBe('delivered');
  });

  test("after another device's edit returns version_conflict", async () => {
    const edit = await createEdit(await scheduleFax(HOUR_MS));
    await sender.call('updateJob', { ...edit, recipients: [getOkNumber(1)] });
    await expect(sender.call('updateJob', edit)).rejects.toMatchObject({
      code: 'version_conflict',
    });
  });

  test('cannot restore a recipient that another device has cancelled', async () => {
    const recipients = [getOkNumber(1), getOkNumber(2)];
    const faxId = await scheduleFax(HOUR_MS, { recipients });
    const edit = await createEdit(faxId, { recipients });
    const { deliveries } = await sender.getFax(faxId);
    await sender.call('cancelJob', { faxId, deliveryId: deliveries[0].id });
    await expect(sender.call('updateJob', edit)).rejects.toMatchObject({
      code: 'version_conflict',
    });
  });

  test('after the job has started returns job_already_started', async () => {
    const edit = await createEdit(await scheduleFax(HOUR_MS));
    await server.advanceTime(HOUR_MS);
    await expect(sender.call('updateJob', edit)).rejects.toMatchObject({
      code: 'job_already_started',
    });
  });

  test('after a cancel returns job_cancelled', async () => {
    const edit = await createEdit(await scheduleFax(HOUR_MS));
    await sender.call('cancelJob', { faxId: edit.faxId });
    await expect(sender.call('updateJob', edit)).rejects.toMatchObject({ code: 'job_cancelled' });
  });
});

import { DAY_MS, MINUTE_MS } from '@/domain/limits';
import { TEST_NUMBERS } from '@/test/carrier/fake-numbers';
import { type Sender, createSender, getOkNumber } from '@/test/support/sender';
import { type TestServer, startTestServer } from '@/test/support/test-server';

import { resetServer } from './reset-server';

let server: TestServer;
let sender: Sender;

beforeAll(async () => {
  server = await startTestServer({ ALLOWED_COUNTRIES: 'IR' });
  sender = await createSender(server);
});
afterEach(() => resetServer(server, sender));
afterAll(() => server.close());

test('check 3: a fax moves from queued to sending to delivered', async () => {
  const { entry } = await sender.call('submitFax', sender.createRequest());
  expect(entry.status).toBe('queued');

  await server.advanceTime(0);
  expect((await sender.getFax(entry.id)).entry.status).toBe('sending');

  await server.runUntilIdle();
  expect((await sender.getFax(entry.id)).entry).toMatchObject({
    status: 'delivered',
    deliveredCount: 1,
    finishedAt: server.clock.now(),
    read: true,
  });
});

test("the carrier gets the sender's name and number for the header line", async () => {
  await sender.submitFax();
  await server.runUntilIdle();
  expect(server.carrier.calls).toMatchObject([
    { senderName: sender.account.displayName, fromNumber: sender.account.incomingFaxNumber },
  ]);
});

test('recipients are normalized with the default country, and duplicates removed', async () => {
  const recipients = ['021 5555 0100', '+982155550100', '۰۲۱۵۵۵۵۰۱۰۰'];
  const { entry } = await sender.call('submitFax', sender.createRequest({ recipients }));
  expect(entry.numbers).toEqual([TEST_NUMBERS.ok.number]);
});

describe('a repeated submission', () => {
  test('run twice at once makes one call', async () => {
    const request = sender.createRequest();
    await Promise.all([sender.call('submitFax', request), sender.call('submitFax', request)]);
    await server.runUntilIdle();
    expect(server.carrier.calls).toHaveLength(1);
  });

  test('after delivery returns the delivered job', async () => {
    const faxId = await sender.submitFax();
    await server.runUntilIdle();
    const { entry } = await sender.call('submitFax', sender.createRequest({ faxId }));
    expect(entry.status).toBe('delivered');
  });

  test('succeeds when its scheduled time has since come too close', async () => {
    const request = sender.createRequest({ scheduledAt: server.clock.now() + 3 * MINUTE_MS });
    const firstResponse = await sender.call('submitFax', request);
    await server.advanceTime(2.5 * MINUTE_MS);
    expect(await sender.call('submitFax', request)).toEqual(firstResponse);
  });

  test('is not charged again', async () => {
    await sender.updateAccount({ dailyAllowance: { calls: 1 } });
    const faxId = await sender.submitFax();
    await expect(sender.submitFax({ faxId })).resolves.toBe(faxId);
  });

  test('with other content returns already_submitted', async () => {
    const faxId = await sender.submitFax();
    const submission = sender.submitFax({ faxId, recipients: [getOkNumber(1)] });
    await expect(submission).rejects.toMatchObject({ code: 'already_submitted' });
  });

  test('after the job is deleted and purged returns already_submitted', async () => {
    const faxId = await sender.submitFax();
    await server.runUntilIdle();
    await sender.call('deleteItem', { kind: 'fax', id: faxId });
    await server.advanceTime(60 * DAY_MS);
    await server.runSweep();
    await expect(sender.submitFax({ faxId })).rejects.toMatchObject({ code: 'already_submitted' });
  });
});

describe('a submission is refused', () => {
  test.each([
    ['a short number', { recipients: ['12'] }, 'invalid_recipient'],
    ['an empty recipient', { recipients: [' '] }, 'invalid_recipient'],
    ['a mobile number', { recipients: [getOkNumber(1), '09121234567'] }, 'invalid_recipient'],
    ['a country that is not allowed', { recipients: ['+493012345678'] }, 'destination_not_allowed'],
    ['21 recipients', { recipients: [...Array(21).keys()].map(getOkNumber) }, 'invalid_request'],
    ['an unknown page', { pageIds: ['unknown'] }, 'page_missing'],
  ])('for %s', async (_name, overrides, code) => {
    await expect(sender.submitFax(overrides)).rejects.toMatchObject({ code });
  });

  test.each([
    [{ canSend: false }, 'cannot_send'],
    [{ dailyAllowance: { pages: 3 } }, 'allowance_exceeded'],
    [{ dailyAllowance: { calls: 1 } }, 'allowance_exceeded'],
  ])('for two recipients of two pages when the account has %j', async (changes, code) => {
    await sender.updateAccount(changes);
    const submission = sender.submitFax({ recipients: [getOkNumber(1), getOkNumber(2)] });
    await expect(submission).rejects.toMatchObject({ code });
  });

  test('without using up its faxId', async () => {
    await expect(sender.submitFax({ faxId: 'draft', recipients: ['12'] })).rejects.toThrow();
    await expect(sender.submitFax({ faxId: 'draft' })).resolves.toBe('draft');
  });
});

test('20 recipients each receive 50 pages once', async () => {
  const bulkSender = await createSender(server, 50);
  const recipients = [...Array(20).keys()].map(getOkNumber);
  const faxId = await bulkSender.submitFax({ recipients });
  await server.advanceTime(0);
  server.clock.advanceBy(30 * MINUTE_MS);
  await server.runUntilIdle();

  const { deliveries } = await bulkSender.getFax(faxId);
  expect(deliveries).toMatchObject(
    recipients.map((toNumber) => ({ toNumber, status: 'delivered', pagesSent: 50 })),
  );
  expect(server.carrier.calls.map(({ toNumber }) => toNumber).sort()).toEqual(recipients);
});

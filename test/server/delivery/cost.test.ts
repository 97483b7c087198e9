import { DAY_MS, SECOND_MS } from '@/domain/limits';
import { sweepDeliveries } from '@/functions/src/delivery/sweep-deliveries';
import { handleWakeUp } from '@/functions/src/delivery/wake-up';
import { countFirestoreReads } from '@/test/support/firestore-spy';
import { type Sender, createSender, getOkNumber } from '@/test/support/sender';
import { type TestServer, startTestServer } from '@/test/support/test-server';

const recipients = [...Array(5).keys()].map(getOkNumber);
let server: TestServer;
let sender: Sender;

beforeAll(async () => {
  server = await startTestServer();
  sender = await createSender(server);
});
afterAll(() => server.close());

test('the sweep reads no delivery that is not due', async () => {
  await sender.submitFax({ recipients, scheduledAt: server.clock.now() + DAY_MS });
  expect(await countFirestoreReads(() => sweepDeliveries(server.context))).toBe(1);
});

test("a poll that finds no change reads none of the job's other deliveries", async () => {
  const faxId = await sender.submitFax({ recipients });
  await server.advanceTime(SECOND_MS / 2);
  const [{ id: deliveryId }] = (await sender.getFax(faxId)).deliveries;
  const wakeUp = { accountId: sender.accountId, deliveryId };
  expect(await countFirestoreReads(() => handleWakeUp(server.context, wakeUp))).toBeLessThan(
    recipients.length,
  );
});

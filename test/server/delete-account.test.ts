import { DAY_MS, HOUR_MS } from '@/domain/limits';
import { FINAL_PURGE_DELAY_MS, PURGE_BATCH_SIZE } from '@/functions/src/accounts/delete-account';
import {
  MAX_QUARANTINED_NUMBER_COUNT,
  findFormerUser,
} from '@/functions/src/accounts/former-users';
import { NUMBER_QUARANTINE_MS } from '@/functions/src/accounts/number-pool';
import { type AccountHolder, listEntries, pushInboundFax } from '@/test/support/archive';
import { createPopulatedAccount } from '@/test/support/populated-account';
import { type Sender, createSender, getOkNumber } from '@/test/support/sender';
import { readAccountData } from '@/test/support/stored-data';
import { type TestServer, startTestServer } from '@/test/support/test-server';

const NO_DATA = { records: {}, files: [] };

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.close());

async function addRecords(accountId: string, recordCount: number) {
  const batch = server.context.firestore.batch();
  const attempts = server.context.firestore.collection(`accounts/${accountId}/attempts`);
  for (let index = 0; index < recordCount; index++) batch.set(attempts.doc(), {});
  await batch.commit();
}

test('removes every record and file', async () => {
  const user = await createPopulatedAccount(server);
  await user.call('deleteAccount', {});
  expect(await readAccountData(server, user.accountId)).toEqual(NO_DATA);
});

test("leaves other accounts' data alone", async () => {
  const [user, otherUser] = [await createSender(server, 1), await createSender(server, 1)];
  const otherData = await readAccountData(server, otherUser.accountId);
  await user.call('deleteAccount', {});
  expect(await readAccountData(server, otherUser.accountId)).toEqual(otherData);
});

test('removes the sign-in, so that the same Google user starts a new account', async () => {
  const user = await server.createUser();
  await user.call('deleteAccount', {});

  const { account } = await (await server.signInUser(user.identity)).call('createAccount', {});
  expect(account.id).not.toBe(user.accountId);
});

test('a waiting job is never dialled, even when the purge is interrupted', async () => {
  const user = await createSender(server, 1);
  await user.submitFax({ recipients: [getOkNumber(1)], scheduledAt: server.clock.now() + HOUR_MS });
  jest.spyOn(server.context.auth, 'deleteUser').mockRejectedValue(new Error('Unavailable'));
  await user.call('deleteAccount', {});
  await server.advanceTime(DAY_MS);

  expect(server.carrier.getCallsTo(getOkNumber(1))).toEqual([]);
});

test('the sweep finishes an interrupted purge', async () => {
  const user = await createSender(server, 1);
  jest
    .spyOn(server.context.fileStore, 'deleteDirectory')
    .mockRejectedValueOnce(new Error('Unavailable'));
  await user.call('deleteAccount', {});
  expect(await readAccountData(server, user.accountId)).not.toEqual(NO_DATA);

  await server.runSweep();
  expect(await readAccountData(server, user.accountId)).toEqual(NO_DATA);
});

test('the sweep finishes the purge of a large account', async () => {
  const user = await server.createUser();
  await addRecords(user.accountId, 2 * PURGE_BATCH_SIZE + 1);
  await user.call('deleteAccount', {});
  await server.runSweep();

  expect(await readAccountData(server, user.accountId)).toEqual(NO_DATA);
});

test('the final purge removes late writes and the deletion record', async () => {
  const user = await server.createUser();
  await user.call('deleteAccount', {});
  await addRecords(user.accountId, 1);
  server.clock.advanceBy(FINAL_PURGE_DELAY_MS);
  await server.runSweep();

  expect(await readAccountData(server, user.accountId)).toEqual(NO_DATA);
  expect((await server.context.firestore.collection('accountDeletions').get()).size).toBe(0);
});

describe('the number of a deleted account', () => {
  let singleNumberServer: TestServer;
  let formerOwner: AccountHolder;

  beforeEach(async () => {
    singleNumberServer = await startTestServer({}, { poolSize: 1 });
    formerOwner = await singleNumberServer.createUser();
    await formerOwner.call('deleteAccount', {});
  });
  afterEach(() => singleNumberServer.close());

  test('is not reassigned during the quarantine', async () => {
    singleNumberServer.clock.advanceBy(NUMBER_QUARANTINE_MS - 1);
    expect((await singleNumberServer.createUser()).account.incomingFaxNumber).toBeNull();
  });

  test('goes to exactly one account after the quarantine', async () => {
    singleNumberServer.clock.advanceBy(NUMBER_QUARANTINE_MS);
    const users = await Promise.all([1, 2, 3].map(() => singleNumberServer.createUser()));
    const numbers = users.flatMap((user) => user.account.incomingFaxNumber ?? []);
    expect(numbers).toEqual([formerOwner.account.incomingFaxNumber]);
  });

  test("does not bring the former owner's faxes to the next owner", async () => {
    pushInboundFax(singleNumberServer, formerOwner);
    await singleNumberServer.runSweep();
    singleNumberServer.clock.advanceBy(NUMBER_QUARANTINE_MS);
    const nextOwner = await singleNumberServer.createUser();
    await singleNumberServer.runSweep();

    expect(await listEntries(nextOwner)).toEqual([]);
  });
});

describe('a Google user who deletes the account and signs in again', () => {
  let user: Sender;

  beforeEach(async () => {
    user = await createSender(server, 1);
  });

  async function recreateAccount() {
    await user.call('deleteAccount', {});
    user = await createSender(server, 1, user.identity);
  }

  test('stays suspended', async () => {
    await user.updateAccount({ canSend: false });
    await recreateAccount();
    await expect(user.submitFax()).rejects.toMatchObject({ code: 'cannot_send' });
  });

  test('gets no new allowance on the same day', async () => {
    await user.updateAccount({ dailyAllowance: { calls: 1 } });
    await user.submitFax();
    await recreateAccount();
    await expect(user.submitFax()).rejects.toMatchObject({ code: 'allowance_exceeded' });
  });

  test('cannot exhaust the number pool', async () => {
    for (let index = 0; index < MAX_QUARANTINED_NUMBER_COUNT; index++) {
      expect(user.account.incomingFaxNumber).not.toBeNull();
      await recreateAccount();
    }
    expect(user.account.incomingFaxNumber).toBeNull();
  });

  test('has no record of the deletion after the quarantine', async () => {
    await recreateAccount();
    server.clock.advanceBy(NUMBER_QUARANTINE_MS);
    await server.runSweep();
    expect(await findFormerUser(server.context.firestore, user.identity.sub)).toBeNull();
  });
});

import { DAY_MS } from '@/domain/limits';
import { INITIAL_SEND_DEFAULTS } from '@/domain/models/account';
import { getAccountRef, requireAccount } from '@/functions/src/accounts/account-record';
import {
  type AllowanceName,
  chargeAllowance,
  readAllowance,
} from '@/functions/src/accounts/allowance';
import { MAX_DEVICE_TOKEN_COUNT } from '@/functions/src/accounts/device-tokens';
import { getAccountCollection } from '@/functions/src/platform/account-scope';
import type { ApiUser } from '@/test/support/api-user';
import { countFirestoreReads } from '@/test/support/firestore-spy';
import { type TestServer, startTestServer } from '@/test/support/test-server';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ DAILY_PAGE_ALLOWANCE: '10' });
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.close());

async function createAccount(user: ApiUser) {
  return (await user.call('createAccount', {})).account;
}

describe('createAccount', () => {
  test('returns the Google identity and an incoming number', async () => {
    const user = await server.signInUser();
    expect(await createAccount(user)).toEqual({
      id: user.accountId,
      googleSub: user.identity.sub,
      displayName: user.identity.name,
      incomingFaxNumber: expect.stringMatching(/^\+98/),
      createdAt: server.clock.now(),
    });
  });

  test('concurrent first calls take one number from the pool', async () => {
    const user = await server.signInUser();
    const accounts = await Promise.all([user, user, user].map(createAccount));

    const numbers = server.context.firestore.collection('faxNumbers');
    const { docs } = await numbers.where('accountId', '==', user.accountId).get();
    expect(docs).toHaveLength(1);
    expect(accounts.map((account) => account.incomingFaxNumber)).toEqual(Array(3).fill(docs[0].id));
  });

  test('concurrent users get different numbers', async () => {
    const users = await Promise.all(Array.from({ length: 10 }, () => server.createUser()));
    const numbers = users.map((user) => user.account.incomingFaxNumber).filter(Boolean);
    expect(new Set(numbers).size).toBe(10);
  });

  test('a repeated call costs one read', async () => {
    const user = await server.createUser();
    expect(await countFirestoreReads(() => createAccount(user))).toBe(1);
  });

  test.each([
    ['the pool is empty', () => Promise.resolve(null)],
    ['the carrier is unreachable', () => Promise.reject(new Error('ECONNREFUSED'))],
  ])('when %s, the account gets its number on a later call', async (_condition, assignNumber) => {
    jest.spyOn(server.carrier, 'assignNumber').mockImplementationOnce(assignNumber);
    const user = await server.createUser();
    expect(user.account.incomingFaxNumber).toBeNull();

    expect(await createAccount(user)).toEqual({
      ...user.account,
      incomingFaxNumber: expect.any(String),
    });
  });

  test('skips a pool number that already has an owner', async () => {
    const takenNumber = (await server.createUser()).account.incomingFaxNumber;
    jest.spyOn(server.carrier, 'assignNumber').mockResolvedValueOnce(takenNumber);

    const { account } = await server.createUser();
    expect([null, takenNumber]).not.toContain(account.incomingFaxNumber);
  });
});

describe('send defaults', () => {
  test('a new account has the initial defaults', async () => {
    const user = await server.createUser();
    expect(await user.call('getDefaults', {})).toEqual({ sendDefaults: INITIAL_SEND_DEFAULTS });
  });

  test('saved defaults apply on another device', async () => {
    const user = await server.createUser();
    const sendDefaults = { ...INITIAL_SEND_DEFAULTS, retryEnabled: true, defaultCountry: 'DE' };
    await user.call('saveDefaults', { sendDefaults });

    const otherDevice = await server.signInUser(user.identity);
    await createAccount(otherDevice);
    expect(await otherDevice.call('getDefaults', {})).toEqual({ sendDefaults });
  });

  test.each([
    ['defaultCountry', 'ZZ'],
    ['retryAttempts', 6],
    ['retryIntervalMin', 4],
  ])('%s = %s is rejected by name', async (field, value) => {
    const user = await server.createUser();
    const sendDefaults = { ...INITIAL_SEND_DEFAULTS, [field]: value };
    await expect(user.call('saveDefaults', { sendDefaults })).rejects.toMatchObject({
      code: 'invalid_request',
      message: expect.stringContaining(field),
    });
  });
});

describe('device tokens', () => {
  async function registerToken(user: ApiUser, pushToken: string) {
    server.clock.advanceBy(1);
    await user.call('registerDeviceToken', { pushToken, platform: 'ios' });
  }

  async function listTokens({ accountId }: ApiUser) {
    const tokens = getAccountCollection(server.context.firestore, accountId, 'deviceTokens');
    return (await tokens.orderBy('registeredAt').get()).docs.map((token) => token.get('pushToken'));
  }

  test('a token registered twice is stored once', async () => {
    const user = await server.createUser();
    await registerToken(user, 'a/token');
    await registerToken(user, 'a/token');
    expect(await listTokens(user)).toEqual(['a/token']);
  });

  test('a token that moves to another account leaves the first', async () => {
    const [firstUser, secondUser] = [await server.createUser(), await server.createUser()];
    await registerToken(firstUser, 'shared');
    await registerToken(secondUser, 'shared');
    expect([await listTokens(firstUser), await listTokens(secondUser)]).toEqual([[], ['shared']]);
  });

  test('the oldest token is evicted past the limit', async () => {
    const user = await server.createUser();
    const tokens = Array.from({ length: MAX_DEVICE_TOKEN_COUNT + 1 }, (_, index) => `t${index}`);
    for (const token of tokens) await registerToken(user, token);
    expect(await listTokens(user)).toEqual(tokens.slice(1));
  });

  test('unregistering removes only that token', async () => {
    const user = await server.createUser();
    await registerToken(user, 'phone');
    await registerToken(user, 'tablet');
    await user.call('unregisterDeviceToken', { pushToken: 'phone' });
    expect(await listTokens(user)).toEqual(['tablet']);
  });
});

describe('daily allowances', () => {
  function charge({ accountId }: ApiUser, name: AllowanceName, amount: number) {
    const { firestore } = server.context;
    return firestore.runTransaction(async (transaction) => {
      const account = await requireAccount(firestore, accountId, transaction);
      const allowance = await readAllowance(server.context, transaction, account, name);
      chargeAllowance(transaction, allowance, amount);
    });
  }

  let user: ApiUser;
  beforeEach(async () => {
    user = await server.createUser();
    await charge(user, 'pages', 4);
    await charge(user, 'pages', 6);
  });

  test('a charge past the limit names the allowance', async () => {
    await expect(charge(user, 'pages', 1)).rejects.toMatchObject({
      code: 'allowance_exceeded',
      details: { allowance: 'pages', limit: 10 },
    });
  });

  test('each allowance is counted separately', async () => {
    await expect(charge(user, 'calls', 300)).resolves.toBeUndefined();
  });

  test('usage resets at midnight UTC', async () => {
    server.clock.advanceBy(DAY_MS - (server.clock.now() % DAY_MS));
    await expect(charge(user, 'pages', 10)).resolves.toBeUndefined();
  });

  test("the operator's override replaces the server's limit", async () => {
    const accountRef = getAccountRef(server.context.firestore, user.accountId);
    await accountRef.update({ dailyAllowance: { pages: 11 } });
    await expect(charge(user, 'pages', 1)).resolves.toBeUndefined();
  });
});

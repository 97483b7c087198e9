import { apiCalls } from '@/domain/api/calls';
import { fileRoutes } from '@/functions/src/http/routes';
import {
  UNKNOWN_IDS,
  createEndpointRequests,
  sendEndpointRequest,
} from '@/test/support/endpoint-requests';
import {
  type PopulatedAccount,
  type ResourceIds,
  createPopulatedAccount,
} from '@/test/support/populated-account';
import { readAccountData } from '@/test/support/stored-data';
import { type TestServer, startTestServer } from '@/test/support/test-server';

const REQUEST_CASES = createEndpointRequests(UNKNOWN_IDS).map((request, index) => ({
  ...request,
  index,
}));
const ENDPOINTS = [
  ...Object.keys(apiCalls).map((name) => ({ method: 'post', path: `/${name}` })),
  ...fileRoutes,
];

let server: TestServer;
let owner: PopulatedAccount;
let ownerData: unknown;

beforeAll(async () => {
  server = await startTestServer();
  owner = await createPopulatedAccount(server);
  ownerData = await readAccountData(server, owner.accountId);
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.close());

/** Returns the response with each of `ids` replaced by its name, so that responses compare. */
async function sendRequest(idToken: string | null, ids: ResourceIds, requestIndex: number) {
  const request = createEndpointRequests(ids)[requestIndex];
  const response = await sendEndpointRequest(server.apiUrl, idToken, request);
  for (const [name, id] of Object.entries(ids)) response.text = response.text.replaceAll(id, name);
  return response;
}

/** The Auth emulator's tokens are unsigned, so a test can change their claims. */
function changeClaims(idToken: string, changes: object) {
  const [header, payload] = idToken.split('.');
  const claims = { ...JSON.parse(Buffer.from(payload, 'base64url').toString()), ...changes };
  return `${header}.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.`;
}

test.each(ENDPOINTS)('the request table covers $method $path', ({ method, path }) => {
  const pathPattern = new RegExp(`^${path.replace(/:\w+/g, '[^/]+')}$`);
  expect(REQUEST_CASES).toContainEqual(
    expect.objectContaining({ method, path: expect.stringMatching(pathPattern) }),
  );
});

describe.each(REQUEST_CASES)('request $index, $method $path,', ({ index }) => {
  test.each([
    ['no token', () => null],
    ['a malformed token', () => 'not.a.token'],
    ['an expired token', () => changeClaims(owner.idToken, { exp: 1 })],
    ["another project's token", () => changeClaims(owner.idToken, { aud: 'demo-other' })],
  ])('is refused with %s', async (_description, getToken) => {
    expect((await sendRequest(getToken(), owner.ids, index)).status).toBe(401);
  });
});

test.each(REQUEST_CASES.filter((request) => JSON.stringify(request).includes('unknown')))(
  "request $index, $method $path, answers another account's ids as it does unknown ids",
  async ({ index }) => {
    const { idToken } = await server.createUser();
    const unknownIdResponse = await sendRequest(idToken, UNKNOWN_IDS, index);
    expect(await sendRequest(idToken, owner.ids, index)).toEqual(unknownIdResponse);
  },
);

test("another account's requests change none of the owner's data", async () => {
  const otherUser = await server.createUser();
  for (const { index } of REQUEST_CASES) await sendRequest(otherUser.idToken, owner.ids, index);
  expect(await readAccountData(server, owner.accountId)).toEqual(ownerData);
});

test('the unexpired token of a deleted account creates no data', async () => {
  const user = await createPopulatedAccount(server);
  // Production verifies a token offline, whereas the emulator also looks up its user.
  const claims = await server.context.auth.verifyIdToken(user.idToken);
  jest.spyOn(server.context.auth, 'verifyIdToken').mockResolvedValue(claims);
  await user.call('deleteAccount', {});

  for (const { index } of REQUEST_CASES.slice(0, -1))
    await sendRequest(user.idToken, user.ids, index);
  expect(await readAccountData(server, user.accountId)).toEqual({ records: {}, files: [] });
});

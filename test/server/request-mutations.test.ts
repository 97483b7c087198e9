import fc from 'fast-check';

import {
  type EndpointRequest,
  UNKNOWN_IDS,
  createEndpointRequests,
  sendEndpointRequest,
} from '@/test/support/endpoint-requests';
import { type PopulatedAccount, createPopulatedAccount } from '@/test/support/populated-account';
import { type TestServer, startTestServer } from '@/test/support/test-server';

const MUTATIONS_PER_REQUEST = 25;
const REQUEST_CASES = createEndpointRequests(UNKNOWN_IDS).map((request, index) => ({
  ...request,
  index,
}));

const WRONG_TYPES = [undefined, null, true, 1, 'text', [], [[]], {}];
const UNUSUAL_NUMBERS = [0, -1, 0.5, 1e-300, 2 ** 31, 8.64e15, Number.MAX_SAFE_INTEGER, 1e308];
const UNUSUAL_STRINGS = [
  '',
  ' ',
  '..',
  'a/b',
  '__name__',
  'constructor',
  '<b>&',
  '\u0000',
  '\ud800',
  '۰۲۱\u200f',
  '9'.repeat(64),
  'a'.repeat(128),
  'ی'.repeat(2000),
];
const UNUSUAL_SEGMENTS = ['%00', '%E0%A4', '..%2F..', '__name__', '-1', '1e9', 'a'.repeat(2000)];
const UNUSUAL_QUERIES = ['timeZone=Mars', 'timeZone=', 'language=xx', 'language=en&language=fa'];

/** Returns every JSON value that differs from `value` in one node. */
function listMutations(value: unknown): unknown[] {
  if (typeof value === 'string') return [...WRONG_TYPES, ...UNUSUAL_STRINGS];
  if (typeof value === 'number') return [...WRONG_TYPES, ...UNUSUAL_NUMBERS];
  if (value === null) return [...WRONG_TYPES, ...UNUSUAL_STRINGS, ...UNUSUAL_NUMBERS];
  if (typeof value !== 'object') return WRONG_TYPES;
  if (Array.isArray(value)) {
    const repeatedItems = [2, 20, 5000].map((length) => Array(length).fill(value[0]));
    const changedItems = value.flatMap((item, index) =>
      listMutations(item).map((mutation) => value.with(index, mutation)),
    );
    return [...WRONG_TYPES, ...repeatedItems, ...changedItems];
  }
  const changedFields = Object.entries(value).flatMap(([key, field]) =>
    listMutations(field).map((mutation) => ({ ...value, [key]: mutation })),
  );
  return [...WRONG_TYPES, { ...value, canSend: true, accountId: 'other' }, ...changedFields];
}

function listRequestMutations(request: EndpointRequest): EndpointRequest[] {
  if (request.method === 'post') {
    return listMutations(request.body).map((body) => ({ ...request, body }));
  }
  const segments = request.path.split('/').slice(1);
  const paths = segments.flatMap((_segment, index) =>
    UNUSUAL_SEGMENTS.map((segment) => `/${segments.with(index, segment).join('/')}`),
  );
  const pathsWithQuery = UNUSUAL_QUERIES.map((query) => `${request.path}?${query}`);
  return [...paths, ...pathsWithQuery].map((path) => ({ ...request, path }));
}

/** A used id would be answered as a repeat, before the rest of the body is looked at. */
function makeNewIdsUnique(request: EndpointRequest, suffix: number): EndpointRequest {
  if (request.method !== 'post') return request;
  return JSON.parse(JSON.stringify(request).replace(/"(new[A-Z]\w+)"/g, `"$1${suffix}"`));
}

let server: TestServer;
let user: PopulatedAccount;

beforeAll(async () => {
  server = await startTestServer();
  user = await createPopulatedAccount(server);
});
afterAll(() => server.close());

test('half of an emoji is stored as the replacement character', async () => {
  const faxId = await user.submitFax({ coverText: 'Thanks 🙂'.slice(0, -1) });
  expect((await user.getFax(faxId)).coverText).toBe('Thanks \ufffd');
});

test.each(REQUEST_CASES)(
  'no mutation of request $index, $method $path, causes a server error',
  async ({ index }) => {
    const mutations = listRequestMutations(createEndpointRequests(user.ids)[index]);
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...mutations.map(makeNewIdsUnique)), async (request) => {
        const { status } = await sendEndpointRequest(server.apiUrl, user.idToken, request);
        expect(status).toBeLessThan(500);
      }),
      { seed: index, numRuns: MUTATIONS_PER_REQUEST, ignoreEqualValues: true },
    );
  },
);

import { SERVER_TIME_HEADER } from '@/domain/api/calls';
import { type TestServer, startTestServer } from '@/test/support/test-server';

const WEBSITE_ORIGIN = 'https://fax.example.com';
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ ALLOWED_ORIGINS: WEBSITE_ORIGIN });
});
afterAll(() => server.close());

function postJson(path: string, body: string, headers = {}) {
  return fetch(`${server.apiUrl}${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body,
  });
}

test('an unknown path returns not_found', async () => {
  const user = await server.signInUser();
  await expect(user.getFile('/unknown')).rejects.toMatchObject({ code: 'not_found' });
});

test('malformed JSON returns invalid_request', async () => {
  const response = await postJson('/listFaxes', '{"cursor":');
  expect((await response.json()).error.code).toBe('invalid_request');
});

test('a body over 1 MB returns request_too_large', async () => {
  const response = await postJson('/listFaxes', JSON.stringify({ cursor: 'x'.repeat(2 ** 20) }));
  expect((await response.json()).error.code).toBe('request_too_large');
});

test('the response to a call carries the server time', async () => {
  const { idToken } = await server.signInUser();
  const response = await postJson('/createAccount', '{}', { authorization: `Bearer ${idToken}` });
  expect(response.headers.get(SERVER_TIME_HEADER)).toBe(String(server.clock.now()));
});

test.each([
  [WEBSITE_ORIGIN, WEBSITE_ORIGIN],
  ['https://other.example.com', null],
])('CORS answers origin %s with %s', async (origin, expectedHeader) => {
  const response = await postJson('/listFaxes', '{}', { origin });
  expect(response.headers.get('access-control-allow-origin')).toBe(expectedHeader);
});

test.each([
  'Error fetching public keys for Google certs: Service Unavailable',
  'Error while making request: socket hang up. Error code: ECONNRESET',
])('"%s" during token verification does not end the session', async (message) => {
  const user = await server.signInUser();
  const error = Object.assign(new Error(message), { code: 'auth/argument-error' });
  jest.spyOn(server.context.auth, 'verifyIdToken').mockRejectedValueOnce(error);
  await expect(user.call('listFaxes', {})).rejects.toMatchObject({ code: 'internal' });
});

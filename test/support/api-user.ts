import { randomUUID } from 'node:crypto';

import { type CallName, type CallRequest, type CallResponse, apiCalls } from '@/domain/api/calls';
import { ApiError, errorResponseSchema } from '@/domain/api/errors';

export interface GoogleIdentity {
  sub: string;
  name: string;
  email: string;
}

/** A signed-in user that calls the API over HTTP. Failed requests reject with an ApiError. */
export interface ApiUser {
  accountId: string;
  idToken: string;
  identity: GoogleIdentity;
  call<Name extends CallName>(name: Name, request: CallRequest<Name>): Promise<CallResponse<Name>>;
  getFile(path: string): Promise<Buffer>;
  putFile(path: string, bytes: Uint8Array): Promise<void>;
}

function createGoogleIdentity(name = 'Test User'): GoogleIdentity {
  const sub = randomUUID();
  return { sub, name, email: `${sub}@example.com` };
}

async function signInToEmulator(
  authEmulatorHost: string,
  identity: GoogleIdentity,
): Promise<{ idToken: string; localId: string }> {
  const endpoint = 'identitytoolkit.googleapis.com/v1/accounts:signInWithIdp?key=emulator';
  // The Auth emulator accepts plain JSON claims in place of a Google ID token.
  const postBody = new URLSearchParams({
    providerId: 'google.com',
    id_token: JSON.stringify(identity),
  }).toString();
  const response = await fetch(`http://${authEmulatorHost}/${endpoint}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ postBody, requestUri: 'http://localhost', returnSecureToken: true }),
  });
  if (!response.ok) throw new Error(`signInWithIdp failed: ${await response.text()}`);
  return response.json();
}

export async function signInApiUser(
  { apiUrl, authEmulatorHost }: { apiUrl: string; authEmulatorHost: string },
  identity: GoogleIdentity = createGoogleIdentity(),
): Promise<ApiUser> {
  const { idToken, localId } = await signInToEmulator(authEmulatorHost, identity);

  async function sendRequest(path: string, init: RequestInit = {}): Promise<Response> {
    const headers = { authorization: `Bearer ${idToken}`, ...init.headers };
    const response = await fetch(`${apiUrl}${path}`, { ...init, headers });
    if (response.ok) return response;
    const { error } = errorResponseSchema.parse(JSON.parse(await response.text()));
    throw new ApiError(error.code, error.message, error.details);
  }

  return {
    accountId: localId,
    idToken,
    identity,
    async call(name, request) {
      const response = await sendRequest(`/${name}`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(request),
      });
      const body: unknown = JSON.parse(await response.text());
      return apiCalls[name].response.parse(body) as CallResponse<typeof name>;
    },
    async getFile(path) {
      return Buffer.from(await (await sendRequest(path)).arrayBuffer());
    },
    async putFile(path, bytes) {
      await sendRequest(path, {
        method: 'PUT',
        headers: { 'content-type': 'application/octet-stream' },
        body: Buffer.from(bytes),
      });
    },
  };
}

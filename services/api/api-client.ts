import axios, { type AxiosRequestConfig, type AxiosResponse, isAxiosError } from 'axios';
import { type Auth, AuthErrorCodes } from 'firebase/auth';

import {
  type CallName,
  type CallRequest,
  type CallResponse,
  SERVER_TIME_HEADER,
  apiCalls,
} from '@/domain/api/calls';
import { ApiError, errorResponseSchema, hasErrorCode } from '@/domain/api/errors';
import { API_TIMEOUT_MS } from '@/domain/limits';

import { recordServerTime } from '../server-clock';

/** Every method rejects with an ApiError. */
export interface ApiClient {
  call<Name extends CallName>(name: Name, request: CallRequest<Name>): Promise<CallResponse<Name>>;
  downloadFile(path: string): Promise<Uint8Array>;
  uploadBytes(path: string, bytes: Uint8Array): Promise<void>;
}

/** Token refresh errors that end the session. Any other is an outage, which must not sign out. */
const SESSION_ENDED_CODES: unknown[] = [
  AuthErrorCodes.TOKEN_EXPIRED,
  AuthErrorCodes.USER_DISABLED,
  AuthErrorCodes.INVALID_AUTH,
  'auth/invalid-refresh-token',
];

function convertTokenError(error: unknown): ApiError {
  const { code } = error as { code?: unknown };
  const message = `Refreshing the ID token failed: ${String(code)}`;
  if (SESSION_ENDED_CODES.includes(code)) return new ApiError('unauthenticated', message);
  const isOffline = code === AuthErrorCodes.NETWORK_REQUEST_FAILED;
  return new ApiError(isOffline ? 'offline' : 'service_unavailable', message);
}

function convertTransportError(error: unknown): ApiError {
  const isTimeout = isAxiosError(error) && error.code === 'ETIMEDOUT';
  return new ApiError(isTimeout ? 'timeout' : 'offline', String(error));
}

/** A response without the API's error body comes from a proxy or the platform, whatever its status. */
function convertErrorResponse({ data, status, config }: AxiosResponse): ApiError {
  try {
    const isBinary = config.responseType === 'arraybuffer';
    const body: unknown = isBinary ? JSON.parse(new TextDecoder().decode(data)) : data;
    const { error } = errorResponseSchema.parse(body);
    return new ApiError(error.code, error.message, error.details);
  } catch {
    return new ApiError('service_unavailable', `Unexpected response with status ${status}`);
  }
}

export function createApiClient(apiUrl: string, auth: Auth, accountId: string): ApiClient {
  const http = axios.create({
    baseURL: apiUrl,
    timeout: API_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });

  async function getIdToken(forceRefresh: boolean): Promise<string> {
    await auth.authStateReady();
    // Work left over from one account must never run with the next account's token.
    if (auth.currentUser?.uid !== accountId) {
      throw new ApiError('unauthenticated', `Account ${accountId} is not signed in`);
    }
    return auth.currentUser.getIdToken(forceRefresh).catch((error: unknown) => {
      throw convertTokenError(error);
    });
  }

  async function sendOnce(config: AxiosRequestConfig, forceRefresh: boolean): Promise<unknown> {
    const headers = {
      ...config.headers,
      Authorization: `Bearer ${await getIdToken(forceRefresh)}`,
    };
    const response = await http.request({ ...config, headers }).catch((error: unknown) => {
      throw convertTransportError(error);
    });
    const serverTime = Number(response.headers[SERVER_TIME_HEADER]);
    // A download's header is stale by the time that its body has arrived.
    if (serverTime && config.method === 'post') recordServerTime(serverTime);
    if (response.status >= 300) throw convertErrorResponse(response);
    return response.data;
  }

  /** On a 401, refreshes the token once. A second 401 signs out and keeps the local data. */
  async function sendRequest(config: AxiosRequestConfig, forceRefresh = false): Promise<unknown> {
    try {
      return await sendOnce(config, forceRefresh);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthenticated')) throw error;
      if (!forceRefresh) return sendRequest(config, true);
      if (auth.currentUser?.uid === accountId) await auth.signOut();
      throw error;
    }
  }

  return {
    async call(name, request) {
      const body = await sendRequest({ method: 'post', url: `/${name}`, data: request });
      const result = apiCalls[name].response.safeParse(body);
      if (result.success) return result.data as CallResponse<typeof name>;
      throw new ApiError('service_unavailable', `The ${name} response does not match its schema`);
    },
    async downloadFile(path) {
      const body = await sendRequest({ method: 'get', url: path, responseType: 'arraybuffer' });
      return new Uint8Array(body as ArrayBuffer);
    },
    async uploadBytes(path, bytes) {
      await sendRequest({
        method: 'put',
        url: path,
        // axios sends a view's whole backing buffer, so the view is copied first.
        data: bytes.slice().buffer,
        headers: { 'Content-Type': 'application/octet-stream' },
      });
    },
  };
}

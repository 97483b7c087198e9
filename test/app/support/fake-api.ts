import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { type CallName, type CallResponse, type ParsedRequest, apiCalls } from '@/domain/api/calls';
import { ApiError, HTTP_STATUS_BY_ERROR_CODE } from '@/domain/api/errors';
import { type Account, INITIAL_SEND_DEFAULTS } from '@/domain/models/account';

/** A handler may throw an ApiError. The transport codes simulate their network failure. */
export type FakeApiHandlers = {
  [Name in CallName]?: (
    request: ParsedRequest<Name>,
  ) => CallResponse<Name> | Promise<CallResponse<Name>>;
} & {
  downloadFile?(path: string): Uint8Array;
  uploadBytes?(path: string, bytes: Uint8Array): void | Promise<void>;
};

const TEST_ACCOUNT: Account = {
  id: 'account-1',
  googleSub: 'google-1',
  displayName: 'Test User',
  incomingFaxNumber: '+982144000001',
  createdAt: Date.UTC(2027, 0, 1),
};

const DEFAULT_HANDLERS: FakeApiHandlers = {
  createAccount: () => ({ account: TEST_ACCOUNT }),
  getDefaults: () => ({ sendDefaults: INITIAL_SEND_DEFAULTS }),
  listFaxes: () => ({ entries: [], nextCursor: null, readTimeMicros: 1 }),
  listSignatures: () => ({ signatures: [] }),
  downloadFile: () => Uint8Array.of(1, 2, 3),
  uploadBytes: () => {},
};

async function dispatchRequest(
  handlers: FakeApiHandlers,
  { method, url = '', data }: InternalAxiosRequestConfig,
) {
  if (method === 'get') return handlers.downloadFile!(url).slice().buffer;
  if (method === 'put') return handlers.uploadBytes!(url, new Uint8Array(data));
  const name = url.slice(1) as CallName;
  const handleCall = handlers[name] as ((request: unknown) => unknown) | undefined;
  if (!handleCall) throw new ApiError('not_found', `The fake API has no handler for ${name}`);
  return handleCall(apiCalls[name].request.parse(JSON.parse(data)));
}

function createErrorResponse(
  { code, message, details }: ApiError,
  { responseType }: InternalAxiosRequestConfig,
) {
  if (code === 'offline') throw new AxiosError(message, AxiosError.ERR_NETWORK);
  if (code === 'timeout') throw new AxiosError(message, AxiosError.ETIMEDOUT);
  if (code === 'service_unavailable') return { status: 403, data: '<html>Forbidden</html>' };
  const json = JSON.stringify({ error: { code, message, details } });
  const data = responseType === 'arraybuffer' ? Uint8Array.from(Buffer.from(json)).buffer : json;
  return { status: HTTP_STATUS_BY_ERROR_CODE[code], data };
}

/** Answers the requests of every API client created afterwards. Returns the list of requests. */
export function installFakeApi(handlers: FakeApiHandlers = {}): InternalAxiosRequestConfig[] {
  const requests: InternalAxiosRequestConfig[] = [];
  axios.defaults.adapter = async (config) => {
    requests.push(config);
    const response = await dispatchRequest({ ...DEFAULT_HANDLERS, ...handlers }, config).then(
      (data) => ({ status: 200, data }),
      (error) => createErrorResponse(error, config),
    );
    return { ...response, statusText: '', headers: {}, config };
  };
  return requests;
}

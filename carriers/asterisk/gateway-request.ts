import { SECOND_MS } from '@/domain/limits';

/** The user of ari.conf and manager.conf. */
export const GATEWAY_USERNAME = 'hoopoe';

const DEFAULT_TIMEOUT_MS = 5 * SECOND_MS;

export interface GatewayRequest extends Pick<RequestInit, 'method' | 'body'> {
  headers?: Record<string, string>;
  /** An error status that is an answer, not a failure. */
  allowedStatus?: number;
  timeoutMs?: number;
}

export interface GatewayResponse {
  isOk: boolean;
  headers: Headers;
  body: Buffer;
}

/** Makes one request. The timeout covers the response body too. */
export async function requestGateway(
  url: URL,
  { allowedStatus, timeoutMs = DEFAULT_TIMEOUT_MS, method = 'GET', ...init }: GatewayRequest,
): Promise<GatewayResponse> {
  try {
    const signal = AbortSignal.timeout(timeoutMs);
    const response = await fetch(url, { ...init, method, signal, redirect: 'error' });
    const body = Buffer.from(await response.arrayBuffer());
    if (!response.ok && response.status !== allowedStatus) {
      throw new Error(`status ${response.status}`);
    }
    return { isOk: response.ok, headers: response.headers, body };
  } catch (error) {
    // `fetch` reports every network error as "fetch failed", with the reason in `cause`.
    const { message } = ((error as Error).cause ?? error) as Error;
    throw new Error(`Asterisk ${method} ${url.pathname} failed: ${message}`, { cause: error });
  }
}

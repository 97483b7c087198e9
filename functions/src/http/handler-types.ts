import type { CallName, CallResponse, ParsedRequest } from '@/domain/api/calls';

import type { ServerContext } from '../platform/server-context';

/** The identity in a verified ID token. */
export interface Caller {
  accountId: string;
  googleSub: string;
  displayName: string;
}

export type CallHandler<Name extends CallName> = (
  context: ServerContext,
  caller: Caller,
  request: ParsedRequest<Name>,
) => Promise<CallResponse<Name>>;

export type CallHandlers<Names extends CallName = CallName> = {
  [Name in Names]: CallHandler<Name>;
};

export interface FileRequest {
  /** Path parameters, each already validated against `idSchema`. */
  params: Record<string, string>;
  query: unknown;
  body: Buffer;
}

export interface FileResponse {
  bytes: Uint8Array;
  contentType: string;
}

/** An authenticated endpoint that transfers bytes. A null response is sent as status 204. */
export interface FileRoute {
  method: 'get' | 'put';
  /** An Express pattern, such as `getPageImagePath(':pageId')`. */
  path: string;
  handleRequest(
    context: ServerContext,
    caller: Caller,
    request: FileRequest,
  ): Promise<FileResponse | null>;
}

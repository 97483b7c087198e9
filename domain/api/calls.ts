import type * as z from 'zod/v3';

import { accountCalls } from './account-calls';
import { archiveCalls } from './archive-calls';
import { deliveryCalls } from './delivery-calls';
import { documentCalls } from './document-calls';

/** Each call is `POST /<name>` with a JSON body and a Firebase ID token as the Bearer header. */
export const apiCalls = { ...accountCalls, ...archiveCalls, ...deliveryCalls, ...documentCalls };

export type CallName = keyof typeof apiCalls;
export type CallRequest<Name extends CallName> = z.input<(typeof apiCalls)[Name]['request']>;
export type ParsedRequest<Name extends CallName> = z.output<(typeof apiCalls)[Name]['request']>;
export type CallResponse<Name extends CallName> = z.output<(typeof apiCalls)[Name]['response']>;

/** Response header with the server's time in epoch milliseconds; device clocks can be wrong. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** Answers 204 without a token; the app's reachability probe. */
export const HEALTH_PATH = '/health';

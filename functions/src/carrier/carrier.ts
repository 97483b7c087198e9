import type { CallStatus } from '@/domain/delivery/call-status';

export type { CallStatus };

export interface OutgoingCall {
  /** The idempotency key. Matches `[A-Za-z0-9_]{1,100}` and is unique across accounts. */
  attemptId: string;
  toNumber: string;
  /** Null when the account has no incoming number yet. */
  fromNumber: string | null;
  /** Untrusted text for the header line. */
  senderName: string;
  telefaxMode: boolean;
  pageCount: number;
  /** Serves the Group 4 TIFF for a short time, to this attempt only. Has no query string. */
  documentUrl: string;
  documentByteCount: number;
}

/** A request to `<carrier function URL>/callback/...`. */
export interface CallbackRequest {
  /** The part of the path after `/callback`, such as `/abc123`. */
  path: string;
  headers: Record<string, string | string[] | undefined>;
  body: string;
}

/** A hint to ask the carrier. The server never takes an outcome from a callback. */
export type CallbackHint = { kind: 'outbound'; attemptId: string } | { kind: 'inbound' };

export interface InboundCall {
  /** Stable, and unique over the carrier's lifetime. */
  inboundId: string;
  /** E.164. */
  toNumber: string;
  /** The caller ID as received: untrusted, in any format, and possibly empty. */
  callerId: string;
  receivedAt: number;
  /** False when the call broke off. */
  isComplete: boolean;
}

/** A fax network. Each method rejects when the carrier is unreachable, and retries nothing. */
export interface Carrier {
  /** The most outgoing calls that may be in progress at once. */
  readonly lineCount: number;

  /** Starts a call and returns without waiting for it. One `attemptId` never dials twice. */
  send(call: OutgoingCall): Promise<void>;
  getStatus(attemptId: string): Promise<CallStatus>;
  /** Deletes the carrier's copy of a finished call's document. Idempotent. */
  releaseCall(attemptId: string): Promise<void>;

  /** Returns null when the request is not an authentic callback. */
  readCallback(request: CallbackRequest): CallbackHint | null;

  /** Lists the finished incoming calls that are not acknowledged yet. */
  listInbound(): Promise<InboundCall[]>;
  /** Returns the received TIFF. */
  fetchInbound(inboundId: string): Promise<Uint8Array>;
  /** Deletes the carrier's copy of an incoming fax. Idempotent. */
  acknowledgeInbound(inboundId: string): Promise<void>;

  /** Returns the E.164 number at `poolIndex` of the number pool, or null past its end. */
  assignNumber(poolIndex: number): Promise<string | null>;
}

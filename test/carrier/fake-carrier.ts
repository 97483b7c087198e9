import { randomUUID } from 'node:crypto';

import { isCallInProgress } from '@/domain/delivery/call-status';
import type {
  CallStatus,
  CallbackHint,
  CallbackRequest,
  Carrier,
  InboundCall,
  OutgoingCall,
} from '@/functions/src/carrier/carrier';
import type { Clock } from '@/functions/src/platform/server-context';

import { getFakeCallStatus } from './fake-call-timeline';
import {
  type CallBehavior,
  MAX_POOL_SIZE,
  getCallBehavior,
  getPoolNumber,
  isPoolNumber,
} from './fake-numbers';

const CALLBACK_TOKEN = 'fake-carrier-token';
const CALLBACK_PATH_PATTERN = new RegExp(`^/${CALLBACK_TOKEN}/(?:inbound|outbound/(\\w+))$`);

export interface FakeCarrierOptions {
  clock: Clock;
  lineCount?: number;
  poolSize?: number;
}

export interface FakeCall extends OutgoingCall {
  behavior: CallBehavior;
  startedAt: number;
  /** The document as downloaded from `documentUrl`. */
  tiff: Buffer;
  isReleased: boolean;
}

export interface FakeInboundFax extends InboundCall {
  tiff: Buffer;
  isAcknowledged: boolean;
}

type Serialized<Item> = Omit<Item, 'tiff'> & { tiff: string };

/** JSON-safe: each `tiff` is base64. */
export interface FakeCarrierState {
  calls: Serialized<FakeCall>[];
  inboundFaxes: Serialized<FakeInboundFax>[];
}

/** An in-memory fax network. A call's status depends only on the number dialled and the clock. */
export class FakeCarrier implements Carrier {
  readonly lineCount: number;
  /** Every call dialled, oldest first. */
  calls: FakeCall[] = [];

  private readonly clock: Clock;
  private readonly poolSize: number;
  private inboundFaxes: FakeInboundFax[] = [];
  /** The state that the last accepted callback announced, by callback path. */
  private readonly announcedStates = new Map<string, string>();

  constructor({ clock, lineCount = 30, poolSize = MAX_POOL_SIZE }: FakeCarrierOptions) {
    this.clock = clock;
    this.lineCount = lineCount;
    this.poolSize = poolSize;
  }

  async send(call: OutgoingCall): Promise<void> {
    if (this.findCall(call.attemptId)) return;
    const tiff = await downloadDocument(call);
    // A concurrent `send` of the same attempt may have finished its download first.
    if (this.findCall(call.attemptId)) return;

    const earlierCalls = this.getCallsTo(call.toNumber);
    const behavior = earlierCalls.some((earlierCall) => this.isCallActive(earlierCall))
      ? 'busy'
      : getCallBehavior(call.toNumber, earlierCalls.length);
    this.calls.push({ ...call, behavior, startedAt: this.clock.now(), tiff, isReleased: false });
  }

  async getStatus(attemptId: string): Promise<CallStatus> {
    const call = this.findCall(attemptId);
    return call ? this.getCallStatus(call) : { state: 'not_found' };
  }

  async releaseCall(attemptId: string): Promise<void> {
    const call = this.findCall(attemptId);
    if (call) call.isReleased = true;
  }

  readCallback({ path }: CallbackRequest): CallbackHint | null {
    const match = CALLBACK_PATH_PATTERN.exec(path);
    if (!match) return null;
    return match[1] ? { kind: 'outbound', attemptId: match[1] } : { kind: 'inbound' };
  }

  async listInbound(): Promise<InboundCall[]> {
    this.receiveCallsToPool();
    return this.inboundFaxes
      .filter((fax) => !fax.isAcknowledged)
      .map(({ tiff: _tiff, isAcknowledged: _isAcknowledged, ...call }) => call);
  }

  async fetchInbound(inboundId: string): Promise<Uint8Array> {
    const fax = this.findInboundFax(inboundId);
    if (!fax || fax.isAcknowledged) throw new Error(`No inbound fax has inboundId ${inboundId}`);
    return fax.tiff;
  }

  async acknowledgeInbound(inboundId: string): Promise<void> {
    const fax = this.findInboundFax(inboundId);
    if (fax) fax.isAcknowledged = true;
  }

  async assignNumber(poolIndex: number): Promise<string | null> {
    return poolIndex < this.poolSize ? getPoolNumber(poolIndex) : null;
  }

  getCallsTo(toNumber: string): FakeCall[] {
    return this.calls.filter((call) => call.toNumber === toNumber);
  }

  getCallStatus(call: FakeCall): CallStatus {
    return getFakeCallStatus(call, this.clock.now() - call.startedAt);
  }

  isCallActive(call: FakeCall): boolean {
    return isCallInProgress(this.getCallStatus(call));
  }

  /** Adds a finished incoming call, and returns its `inboundId`. */
  pushInboundFax(fax: Partial<InboundCall> & { toNumber: string; tiff: Uint8Array }): string {
    const inboundId = fax.inboundId ?? randomUUID();
    this.inboundFaxes.push({
      inboundId,
      toNumber: fax.toNumber,
      callerId: fax.callerId ?? '',
      receivedAt: fax.receivedAt ?? this.clock.now(),
      isComplete: fax.isComplete ?? true,
      tiff: Buffer.from(fax.tiff),
      isAcknowledged: false,
    });
    return inboundId;
  }

  /** Returns the `CallbackRequest.path` that `readCallback` reads as `hint`. */
  getCallbackPath(hint: CallbackHint): string {
    const subject = hint.kind === 'outbound' ? `outbound/${hint.attemptId}` : 'inbound';
    return `/${CALLBACK_TOKEN}/${subject}`;
  }

  /**
   * POSTs a callback for each call whose status has changed since its last accepted callback, and
   * one when the unacknowledged incoming faxes have changed. Rejects when the URL is unreachable.
   */
  async postCallbacks(carrierFunctionUrl: string): Promise<void> {
    const postIfChanged = async (hint: CallbackHint, state: unknown): Promise<void> => {
      const path = this.getCallbackPath(hint);
      const serializedState = JSON.stringify(state);
      if (this.announcedStates.get(path) === serializedState) return;
      const response = await fetch(`${carrierFunctionUrl}/callback${path}`, { method: 'POST' });
      await response.body?.cancel();
      if (response.ok) this.announcedStates.set(path, serializedState);
    };

    // In sequence, because the Functions emulator starts a process for each concurrent request.
    for (const call of this.calls.filter(({ isReleased }) => !isReleased)) {
      await postIfChanged(
        { kind: 'outbound', attemptId: call.attemptId },
        this.getCallStatus(call),
      );
    }
    const inboundCalls = await this.listInbound();
    if (inboundCalls.length > 0) await postIfChanged({ kind: 'inbound' }, inboundCalls);
  }

  exportState(): FakeCarrierState {
    return { calls: this.calls.map(encodeTiff), inboundFaxes: this.inboundFaxes.map(encodeTiff) };
  }

  importState(state: FakeCarrierState): void {
    this.calls = state.calls.map(decodeTiff);
    this.inboundFaxes = state.inboundFaxes.map(decodeTiff);
  }

  private findCall(attemptId: string): FakeCall | undefined {
    return this.calls.find((call) => call.attemptId === attemptId);
  }

  private findInboundFax(inboundId: string): FakeInboundFax | undefined {
    return this.inboundFaxes.find((fax) => fax.inboundId === inboundId);
  }

  /** A fax delivered to a number of the carrier's own pool arrives as an incoming fax. */
  private receiveCallsToPool(): void {
    for (const call of this.calls.filter(({ toNumber }) => isPoolNumber(toNumber))) {
      const status = this.getCallStatus(call);
      const isDelivered = status.state === 'ended' && status.result === 'ok';
      if (!isDelivered || this.findInboundFax(call.attemptId)) continue;
      this.pushInboundFax({
        inboundId: call.attemptId,
        toNumber: call.toNumber,
        callerId: call.fromNumber ?? '',
        tiff: call.tiff,
      });
    }
  }
}

async function downloadDocument({ documentUrl, documentByteCount }: OutgoingCall): Promise<Buffer> {
  const response = await fetch(documentUrl);
  const tiff = Buffer.from(await response.arrayBuffer());
  if (!response.ok) throw new Error(`documentUrl returned status ${response.status}`);
  if (tiff.length !== documentByteCount) {
    throw new Error(`Downloaded ${tiff.length} bytes; documentByteCount is ${documentByteCount}`);
  }
  return tiff;
}

function encodeTiff<Item extends { tiff: Buffer }>(item: Item): Serialized<Item> {
  return { ...item, tiff: item.tiff.toString('base64') };
}

function decodeTiff<Item extends { tiff: string }>(
  item: Item,
): Omit<Item, 'tiff'> & { tiff: Buffer } {
  return { ...item, tiff: Buffer.from(item.tiff, 'base64') };
}
